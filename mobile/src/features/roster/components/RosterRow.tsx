import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RosterEntry } from '@/api/schema.gen';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { MemberRow } from '@/features/organization/components/MemberRow';
import { type CalendarDate, formatDate } from '@/utils/dates';

import { COMPLIANCE_PILLS, describeCompliance } from '../rosterRules';

export function RosterRow({
  entry: { member, summary, eligibleUntil },
  today,
}: {
  entry: RosterEntry;
  today: CalendarDate;
}): ReactNode {
  const navigation = useNavigation();
  const detail = eligibleUntil ? `Ready through ${formatDate(eligibleUntil)}` : describeCompliance(summary, today);
  return (
    <MemberRow
      member={member}
      trailing={<StatusPill {...COMPLIANCE_PILLS[summary.state]} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    >
      {detail !== '' && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      )}
    </MemberRow>
  );
}
