import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Facility } from '@/api/schema.gen';
import { HeaderMenu } from '@/components/feedback/ActionSheet';
import { useDatePicker } from '@/components/form/useDatePicker';
import { useHasTimesheets } from '@/features/timeclock/hooks/useTimesheets';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';
import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';
import { addCalendarDays, DAYS_PER_WEEK, getWeek } from '@/utils/periods';

import { CopyWeekSheet } from './CopyWeekSheet';

interface SchedulerMenuProps {
  date: CalendarDate;
  /** The week of `date` has a shift to copy. */
  hasShifts: boolean;
  /** Limits a copy to one facility. */
  facility: Facility | undefined;
  onSelectDate: (date: CalendarDate) => void;
}

export function SchedulerMenu({ date, hasShifts, facility, onSelectDate }: SchedulerMenuProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const hasTimesheets = useHasTimesheets();
  const isProgram = useWorkspace().kind === 'program';
  const [copySourceDate, setCopySourceDate] = useState<CalendarDate>();
  const datePicker = useDatePicker({
    title: 'Go to a date',
    mode: 'date',
    value: parseCalendarDate(date),
    onSelect: (value) => onSelectDate(toCalendarDate(value)),
  });

  return (
    <>
      <HeaderMenu
        title="Schedule"
        actions={[
          date !== today && { icon: 'today', title: 'Go to today', onPress: () => onSelectDate(today) },
          { icon: 'calendar', title: 'Go to a date', onPress: datePicker.open },
          hasShifts && { icon: 'copy', title: 'Copy this week', onPress: () => setCopySourceDate(date) },
          {
            icon: 'duplicate',
            title: 'Copy the week before',
            onPress: () => setCopySourceDate(addCalendarDays(date, -DAYS_PER_WEEK)),
          },
          hasTimesheets && { icon: 'stopwatch', title: 'Timesheets', onPress: () => navigation.navigate('Timesheets') },
          !isProgram && { icon: 'briefcase', title: 'Assignments', onPress: () => navigation.navigate('Assignments') },
        ]}
      />
      {datePicker.sheet}
      {copySourceDate !== undefined && (
        <CopyWeekSheet
          week={getWeek(copySourceDate)}
          facility={facility}
          onCopied={(dayOffset) => onSelectDate(addCalendarDays(copySourceDate, dayOffset))}
          onClose={() => setCopySourceDate(undefined)}
        />
      )}
    </>
  );
}
