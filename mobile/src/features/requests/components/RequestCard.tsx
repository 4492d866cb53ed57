import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MemberRequestDetail } from '@/api/schema.gen';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';

import { describeRequestDate, getRequestPill } from '../requestRules';

/** A longer title may not fit in the screen's header, so the card repeats it. */
const MAX_HEADER_TITLE_LENGTH = 40;

/** The other side of a request, with its date, state and note. */
export function RequestCard({ request, isRecipient }: Pick<MemberRequestDetail, 'request' | 'isRecipient'>): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {request.title.length > MAX_HEADER_TITLE_LENGTH && (
        <Text variant="strong" style={{ paddingVertical: spacing.md }}>
          {request.title}
        </Text>
      )}
      <ListRow
        leading={isRecipient ? <IconTile icon="business" /> : <Avatar name={request.memberName} />}
        title={isRecipient ? request.organizationName : request.memberName}
        subtitle={describeRequestDate(request)}
        trailing={<StatusPill {...getRequestPill(request, useToday())} />}
        onPress={isRecipient ? undefined : () => navigation.navigate('MemberDetail', { memberId: request.memberId })}
      />
      {request.note !== '' && <Text style={{ paddingVertical: spacing.md }}>{request.note}</Text>}
    </RowGroup>
  );
}
