import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import { useSyncPill } from '@/sync/useSyncPill';
import { type CalendarDate, formatDate, formatMonthAndDay } from '@/utils/dates';
import type { Loadable } from '@/utils/loadable';
import { joinDetails } from '@/utils/text';

import { useReminderDates } from '../hooks/useReminders';

export function ReminderRow({ credentialId }: { credentialId: string }): ReactNode {
  const navigation = useNavigation();
  const description = describeDates(useReminderDates(credentialId), useToday());
  const hasUnsentChange = useSyncPill(credentialId) !== undefined;
  return (
    <ListRow
      icon="notifications"
      title="Reminders"
      subtitle={hasUnsentChange ? 'Scheduled once your change syncs' : description}
      onPress={() => navigation.navigate('ReminderSettings')}
    />
  );
}

/** Names the year only where it differs from that of the date before, or of today. */
function describeDates({ data: dates, error }: Loadable<CalendarDate[]>, today: CalendarDate): string {
  if (!dates) return error ? 'We couldn’t load the dates' : 'Checking the dates…';
  if (dates.length === 0) return 'None left for this expiry date';
  const labels = dates.map((date, index) => {
    const previousYear = (dates[index - 1] ?? today).slice(0, 4);
    return date.startsWith(previousYear) ? formatMonthAndDay(date) : formatDate(date);
  });
  return joinDetails(...labels);
}
