import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift } from '@/api/schema.gen';
import { Avatar } from '@/components/ui/Avatar';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';

import { RiskReasons } from './RiskNotices';
import { describeShiftHours, describeShiftWork, getLocationName, getShiftPill } from '../shiftRules';

interface ShiftRowProps extends Partial<ListRowProps> {
  shift: Shift;
  /** The line under the hours. The default is the shift's kind and label. */
  details?: string;
}

/** A shift under its date and facility. Other row props replace those defaults. */
export function ShiftRow({ shift, details = describeShiftWork(shift), ...rowProps }: ShiftRowProps): ReactNode {
  const pill = getShiftPill(shift);
  return (
    <ListRow
      leading={<DateTile date={shift.date} tone={shift.state === 'cancelled' ? 'neutral' : 'primary'} />}
      title={getLocationName(shift)}
      subtitle={describeShiftHours(shift)}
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
export function MemberShiftRow({ shift, ...rowProps }: ShiftRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ShiftRow
      {...rowProps}
      shift={shift}
      leading={<Avatar name={shift.memberName} />}
      title={shift.memberName}
      onPress={() => navigation.navigate('ManagedShift', { shiftId: shift.id })}
    />
  );
}
