import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { CalendarFeed, CreatedCalendarFeed, FacilityAssignment, Shift, ShiftRisk } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';
import { addCalendarDays, type Period } from '@/utils/periods';

const NEXT_SHIFT_SEARCH_DAYS = 90;

export interface OwnSchedule {
  /** The shifts of the requested week. Risks and assignments are not limited to it. */
  shifts: Shift[];
  /** The first shift after that week that is still to be worked. */
  nextShift: Shift | undefined;
  risks: ShiftRisk[];
  assignments: FacilityAssignment[];
}

interface CalendarFeedOperations {
  createFeed: () => Promise<CreatedCalendarFeed>;
  revokeFeed: () => Promise<unknown>;
}

export function useOwnSchedule(week: Period): Loadable<OwnSchedule> {
  const api = useApi();
  return useQuery({
    queryKey: ['schedule', week],
    async queryFn() {
      const period = { from: week.from, to: addCalendarDays(week.to, NEXT_SHIFT_SEARCH_DAYS) };
      const [shifts, risks, assignments] = await Promise.all([
        fetchAllPages((page) => api.GET('/shifts', { params: { query: { ...page, ...period } } })),
        readBody(api.GET('/shift-risks')),
        readBody(api.GET('/assignments')),
      ]);
      return {
        shifts: shifts.filter(({ date }) => date <= week.to),
        nextShift: shifts.find(({ date, state }) => date > week.to && state === 'scheduled'),
        risks: risks.items,
        assignments: assignments.items,
      };
    },
    staleTime: 0,
  });
}

export function useCalendarFeed(): Loadable<CalendarFeed> {
  const api = useApi();
  return useQuery({ queryKey: ['calendarFeed'], queryFn: () => readBody(api.GET('/calendar-feed')) });
}

export function useCalendarFeedOperations(): CalendarFeedOperations {
  const api = useApi();
  return {
    createFeed: useMutation({ mutationFn: () => readBody(api.POST('/calendar-feed')) }).mutateAsync,
    revokeFeed: useMutation({ mutationFn: () => api.DELETE('/calendar-feed') }).mutateAsync,
  };
}
