import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FacilityAssignment, Shift, ShiftRisk } from '@/api/schema.gen';
import { Avatar } from '@/components/ui/Avatar';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/UserContext';
import { useToday } from '@/hooks/useToday';
import { formatPeriod } from '@/utils/periods';
import { joinDetails } from '@/utils/text';

import { AT_RISK_PILL, describeRisk, describeShiftHours, getLocationName, getShiftPill, isAtRisk } from '../shiftRules';

interface ShiftRowProps extends Partial<ListRowProps> {
  shift: Shift;
  /** The line under the hours. The default is the shift's label. */
  details?: string;
}

/** A shift under its date and facility. Other row props replace those defaults. */
export function ShiftRow({ shift, details = shift.label, ...rowProps }: ShiftRowProps): ReactNode {
  const pill = getShiftPill(shift);
  return (
    <ListRow
      leading={<DateTile date={shift.date} tone={shift.state === 'cancelled' ? 'neutral' : 'primary'} />}
      title={getLocationName(shift)}
      subtitle={describeShiftHours(shift, useCurrentUser().timeZone)}
      trailing={pill && <StatusPill {...pill} />}
      {...rowProps}
    >
      {details !== '' && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </Text>
      )}
      <RiskReasons reasons={shift.riskReasons} />
    </ListRow>
  );
}

/** A shift under its member's name, for admins. */
export function MemberShiftRow({ shift, details }: Pick<ShiftRowProps, 'shift' | 'details'>): ReactNode {
  const navigation = useNavigation();
  return (
    <ShiftRow
      shift={shift}
      leading={<Avatar name={shift.memberName} />}
      title={shift.memberName}
      onPress={() => navigation.navigate('ManagedShift', { shiftId: shift.id })}
    />
  );
}

export function ShiftRiskRow({ risk }: { risk: ShiftRisk }): ReactNode {
  const navigation = useNavigation();
  const { memberId, memberName, date, riskReasons } = risk.firstShift;
  return (
    <ListRow
      leading={<Avatar name={memberName} />}
      title={memberName}
      subtitle={describeRisk(risk)}
      onPress={() => navigation.navigate('WeekShifts', { title: memberName, memberId, date })}
    >
      <RiskReasons reasons={riskReasons} />
    </ListRow>
  );
}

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
        subtitle: `${facilityName}\n${joinDetails(dates, label)}`,
      }
    : {
        icon: assignment.isRotation ? 'school' : 'briefcase',
        title: facilityName,
        subtitle: joinDetails(dates, label),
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

function RiskReasons({ reasons }: { reasons: string[] }): ReactNode {
  if (reasons.length === 0) return null;
  return (
    <Text variant="caption" color="danger" numberOfLines={2}>
      {`Not ready: ${reasons.join(', ')}`}
    </Text>
  );
}
