import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RosterEntry } from '@/api/schema.gen';
import { StatusPill } from '@/components/ui/StatusPill';
import { MemberRow } from '@/features/organization/components/MemberRow';
import { describeMember } from '@/features/organization/memberRules';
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
  // A reason or a date is too long to share a line with the profession.
  const separator = summary.cause || eligibleUntil ? '\n' : ' · ';
  return (
    <MemberRow
      member={member}
      subtitle={[describeMember(member), detail].filter(Boolean).join(separator)}
      trailing={<StatusPill {...COMPLIANCE_PILLS[summary.state]} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );
}
