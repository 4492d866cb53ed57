import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MemberRequest } from '@/api/schema.gen';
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
  return (
    <ListRow
      icon={REQUEST_KINDS[request.kind].icon}
      title={request.title}
      subtitle={counterpartName}
      trailing={<StatusPill {...getRequestPill(request, useToday())} />}
      onPress={() => navigation.navigate(detailScreen, { requestId: request.id })}
    >
      <Text variant="caption" color="secondaryText">
        {describeRequestDate(request)}
      </Text>
    </ListRow>
  );
}
