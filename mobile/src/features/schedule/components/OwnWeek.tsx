import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { type CalendarDate, formatMonthAndDay } from '@/utils/dates';
import { formatDay } from '@/utils/localTime';

import { RowSection } from './RowSection';
import { ShiftRow } from './ShiftRow';

interface OwnWeekProps {
  shifts: Shift[];
  /** The shifts that already have a ClockCard. */
  clockShifts: Shift[];
  /** The first shift of a later week, which is shown when this week has no later one. */
  nextShift: Shift | undefined;
  selectedDate: CalendarDate;
  isToday: boolean;
  onShowToday: () => void;
}

/** A member's shifts around the selected day. Earlier shifts with punches are left to the timesheet. */
export function OwnWeek({
  shifts,
  clockShifts,
  nextShift,
  selectedDate,
  isToday,
  onShowToday,
}: OwnWeekProps): ReactNode {
  const navigation = useNavigation();
  const hasClockCard = ({ id }: Shift): boolean => clockShifts.some((shift) => shift.id === id);
  const listed = shifts.filter((shift) => !hasClockCard(shift));
  const onSelectedDay = listed.filter(({ date }) => date === selectedDate);
  const hasClockShift = clockShifts.some(({ date }) => (isToday ? date <= selectedDate : date === selectedDate));
  const todayAction = isToday ? undefined : { label: 'Go to today', onPress: onShowToday };
  const later = listed.filter(({ date }) => date > selectedDate);
  const earlier = listed.filter(({ date, attendance }) => date < selectedDate && attendance !== 'clocked_out');
  const hasLaterShift = shifts.some(({ date, state }) => date > selectedDate && state !== 'cancelled');
  const nextShiftSection = nextShift && !hasLaterShift && !hasClockCard(nextShift) && (
    <RowSection title="Next shift" summary={formatMonthAndDay(nextShift.date)}>
      {renderRow(nextShift)}
    </RowSection>
  );

  function renderRow(shift: Shift): ReactNode {
    return (
      <ShiftRow key={shift.id} shift={shift} onPress={() => navigation.navigate('OwnShift', { shiftId: shift.id })} />
    );
  }

  if (shifts.length === 0 && clockShifts.length === 0) {
    return (
      <>
        <EmptyState
          icon="calendar"
          title="No shifts this week"
          message={
            nextShift
              ? 'We’ll let you know if that changes.'
              : 'When an organization you belong to schedules you, the shift shows up here and we let you know.'
          }
          action={todayAction && { ...todayAction, variant: 'secondary' }}
        />
        {nextShiftSection}
      </>
    );
  }
  return (
    <>
      {(onSelectedDay.length > 0 || !hasClockShift) && (
        <RowSection title={isToday ? 'Today' : formatDay(selectedDate)} action={todayAction}>
          {onSelectedDay.length > 0 ? (
            onSelectedDay.map(renderRow)
          ) : (
            <ListRow icon="cafe" tone="neutral" title="No shift starts this day" />
          )}
        </RowSection>
      )}
      {later.length > 0 && <RowSection title="Later this week">{later.map(renderRow)}</RowSection>}
      {nextShiftSection}
      {earlier.length > 0 && <RowSection title="Earlier this week">{earlier.map(renderRow)}</RowSection>}
    </>
  );
}
