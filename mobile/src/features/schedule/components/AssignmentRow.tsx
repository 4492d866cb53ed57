import type { ReactNode } from 'react';

import type { FacilityAssignment } from '@/api/schema.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { useToday } from '@/hooks/useToday';
import { formatPeriod } from '@/utils/periods';

import { RiskReasons } from './RiskNotices';
import { AT_RISK_PILL, isAtRisk } from '../shiftRules';

interface AssignmentRowProps {
  assignment: FacilityAssignment;
  /** Titles the row with the member instead of the facility. */
  showsMember?: boolean;
  onPress?: () => void;
}

export function AssignmentRow({ assignment, showsMember, onPress }: AssignmentRowProps): ReactNode {
  const { facilityName, label } = assignment;
  const dates = formatPeriod({ from: assignment.startsOn, to: assignment.endsOn }, useToday());
  const content: ListRowProps = showsMember
    ? {
        leading: <Avatar name={assignment.memberName} />,
        title: assignment.memberName,
        subtitle: `${facilityName}\n${dates}\n${label}`.trim(),
      }
    : {
        icon: assignment.isRotation ? 'school' : 'briefcase',
        title: facilityName,
        subtitle: `${dates}\n${label}`.trim(),
      };
  return (
    <ListRow
      {...content}
      trailing={isAtRisk(assignment) ? <StatusPill {...AT_RISK_PILL} /> : undefined}
      onPress={onPress}
    >
      <RiskReasons reasons={assignment.riskReasons} />
    </ListRow>
  );
}
