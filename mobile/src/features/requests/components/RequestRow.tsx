import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MemberRequest } from '@/api/schema.gen';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';

import { describeRequestDate, getRequestPill, REQUEST_KINDS } from '../requestRules';

interface RequestRowProps {
  request: MemberRequest;
  /** The other side, where the screen does not already name it. */
  counterpartName?: string;
}

export function RequestRow({ request, counterpartName }: RequestRowProps): ReactNode {
  const navigation = useNavigation();
  const detailScreen = useWorkspace().organization ? 'OrganizationRequest' : 'Request';
  const pill = <StatusPill {...getRequestPill(request, useToday())} />;
  // In a row of three lines the pill joins the last, which leaves the full width to the title and the name.
  const hasThreeLines = counterpartName !== undefined;
  return (
    <ListRow
      icon={REQUEST_KINDS[request.kind].icon}
      title={request.title}
      subtitle={counterpartName}
      trailing={hasThreeLines ? null : pill}
      onPress={() => navigation.navigate(detailScreen, { requestId: request.id })}
    >
      <Row gap="xs" canWrap style={{ justifyContent: 'space-between' }}>
        <Text variant="caption" color="secondaryText">
          {describeRequestDate(request)}
        </Text>
        {hasThreeLines && pill}
      </Row>
    </ListRow>
  );
}
