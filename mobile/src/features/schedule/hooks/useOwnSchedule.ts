import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { CalendarFeed, CreatedCalendarFeed, FacilityAssignment, Shift, ShiftRisk } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';
import type { Period } from '@/utils/periods';

export interface OwnSchedule {
  /** The shifts of the requested week. Risks and assignments are not limited to it. */
  shifts: Shift[];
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
      const [shifts, risks, assignments] = await Promise.all([
        fetchAllPages((page) => api.GET('/shifts', { params: { query: { ...page, ...week } } })),
        readBody(api.GET('/shift-risks')),
        readBody(api.GET('/assignments')),
      ]);
      return { shifts, risks: risks.items, assignments: assignments.items };
    },
    staleTime: 0,
  });
}

export function useShift(id: string): Loadable<Shift> {
  const api = useApi();
  return useQuery({
    queryKey: ['shifts', id],
    queryFn: () => readBody(api.GET('/shifts/{id}', { params: { path: { id } } })),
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
