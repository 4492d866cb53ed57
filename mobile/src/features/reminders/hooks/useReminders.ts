import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { useApi } from '@/contexts/RuntimeContext';
import type { CalendarDate } from '@/utils/dates';
import type { Loadable } from '@/utils/loadable';

/** Returns the days of a credential's upcoming reminders, soonest first. */
export function useReminderDates(credentialId: string): Loadable<CalendarDate[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['reminders', 'dates', credentialId],
    async queryFn() {
      const { items } = await readBody(api.GET('/reminders', { params: { query: { credentialId } } }));
      return [...new Set(items.map((reminder) => reminder.sendOn))];
    },
  });
}
