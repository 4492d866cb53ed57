import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RosterEntry } from '@/api/schema.gen';
import { StatusPill } from '@/components/ui/StatusPill';
import { MemberRow } from '@/features/organization/components/MemberRow';
import { describeMember } from '@/features/organization/memberRules';
import { type CalendarDate, formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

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
  const subtitle = summary.cause || eligibleUntil ? detail : joinDetails(describeMember(member), detail);
  return (
    <MemberRow
      member={member}
      subtitle={subtitle}
      trailing={<StatusPill {...COMPLIANCE_PILLS[summary.state]} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );
}
