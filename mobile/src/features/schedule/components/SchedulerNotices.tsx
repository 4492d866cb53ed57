import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { sumBy } from '@/utils/aggregates';
import { formatCount, joinDetails } from '@/utils/text';

import { useAttendance, useShiftRisks } from '../hooks/useShifts';
import { selectByAttendance } from '../shiftRules';

/** Today's attendance in one row, which opens the Today view. */
export function AttendanceSummary(): ReactNode {
  const navigation = useNavigation();
  const shifts = useAttendance().data?.shifts;
  const lateCount = selectByAttendance(shifts ?? [], 'late').length;
  return (
    <RowGroup>
      <ListRow
        icon="pulse"
        title="Today"
        subtitle={
          shifts
            ? joinDetails(`${shifts.length} scheduled`, `${selectByAttendance(shifts, 'clocked_in').length} clocked in`)
            : 'Who’s in and who’s late'
        }
        trailing={lateCount > 0 ? <StatusPill icon="time" tone="warning" label={`${lateCount} late`} /> : undefined}
        onPress={() => navigation.navigate('Attendance')}
      />
    </RowGroup>
  );
}

export function ShiftRiskBanner(): ReactNode {
  const navigation = useNavigation();
  const shiftCount = sumBy(useShiftRisks().data ?? [], (risk) => risk.shiftCount);
  if (shiftCount === 0) return null;
  return (
    <Banner
      tone="danger"
      message={`${formatCount(shiftCount, 'upcoming shift is', 'upcoming shifts are')} at risk.`}
      action={{
        label: 'Review',
        accessibilityLabel: 'Review shifts at risk',
        onPress: () => navigation.navigate('ShiftRisks'),
      }}
    />
  );
}
