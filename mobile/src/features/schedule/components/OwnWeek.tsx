import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import type { CalendarDate } from '@/utils/dates';
import { formatDay } from '@/utils/localTime';

import { ShiftRow } from './Rows';
import { RowSection } from './RowSection';

interface OwnWeekProps {
  shifts: Shift[];
  /** The shifts that already have a ClockCard. */
  clockShifts: Shift[];
  selectedDate: CalendarDate;
  isToday: boolean;
  onShowToday: () => void;
}

/** A member's shifts around the selected day. Earlier shifts with punches are left to the timesheet. */
export function OwnWeek({ shifts, clockShifts, selectedDate, isToday, onShowToday }: OwnWeekProps): ReactNode {
  const navigation = useNavigation();
  const listed = shifts.filter(({ id }) => !clockShifts.some((shift) => shift.id === id));
  const onSelectedDay = listed.filter(({ date }) => date === selectedDate);
  const hasClockShift = clockShifts.some(({ date }) => (isToday ? date <= selectedDate : date === selectedDate));
  const todayAction = isToday ? undefined : { label: 'Go to today', onPress: onShowToday };
  const sections = [
    { title: 'Later this week', items: listed.filter(({ date }) => date > selectedDate) },
    {
      title: 'Earlier this week',
      items: listed.filter(({ date, attendance }) => date < selectedDate && attendance !== 'clocked_out'),
    },
  ];

  function renderRow(shift: Shift): ReactNode {
    return (
      <ShiftRow key={shift.id} shift={shift} onPress={() => navigation.navigate('OwnShift', { shiftId: shift.id })} />
    );
  }

  if (shifts.length === 0 && clockShifts.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title="No shifts this week"
        message="When an organization you belong to schedules you, the shift shows up here and we let you know."
        action={todayAction && { ...todayAction, variant: 'secondary' }}
      />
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
      {sections.map(
        ({ title, items }) =>
          items.length > 0 && (
            <RowSection key={title} title={title}>
              {items.map(renderRow)}
            </RowSection>
          ),
      )}
    </>
  );
}
