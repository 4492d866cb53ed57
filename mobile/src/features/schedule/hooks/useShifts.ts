import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type {
  Shift,
  ShiftCandidate,
  ShiftRisk,
  ShiftSeriesInput,
  WeekCopyInput,
  WeekCopyResult,
} from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { CalendarDate } from '@/utils/dates';
import type { Loadable } from '@/utils/loadable';
import { MS_PER_MINUTE } from '@/utils/localTime';
import type { Period } from '@/utils/periods';

import { compareShifts } from '../shiftRules';

/** Returns the organization's uncancelled shifts by start. */
export function useShifts(selection: Period & { facilityId?: string; memberId?: string }): Loadable<Shift[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'shifts', selection],
    queryFn: () =>
      fetchAllPages((page) =>
        api.GET('/organizations/{id}/shifts', { params: { path: { id }, query: { ...page, ...selection } } }),
      ),
    select: sortShifts,
  });
}

/** Returns a shift to its member or to an admin. */
export function useShift(id: string): Loadable<Shift> {
  const api = useApi();
  return useQuery({
    queryKey: ['shifts', id],
    queryFn: () => readBody(api.GET('/shifts/{id}', { params: { path: { id } } })),
    staleTime: 0,
  });
}

/** Returns the organization's current date with its shifts, and polls while the screen is focused. */
export function useAttendance(): Loadable<{ date: CalendarDate; shifts: Shift[] }> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'attendance'],
    async queryFn() {
      let date = '';
      const shifts = await fetchAllPages(async (query) => {
        const page = await readBody(api.GET('/organizations/{id}/attendance', { params: { path: { id }, query } }));
        date = page.date;
        return { data: page };
      });
      return { date, shifts: sortShifts(shifts) };
    },
    refetchInterval: useIsFocused() && MS_PER_MINUTE,
  });
}

/** Returns the organization's risks, soonest first. */
export function useShiftRisks(): Loadable<ShiftRisk[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'shiftRisks'],
    async queryFn() {
      const risks = await fetchAllPages((query) =>
        api.GET('/organizations/{id}/shift-risks', { params: { path: { id }, query } }),
      );
      return risks.sort((first, second) => compareShifts(first.firstShift, second.firstShift));
    },
  });
}

/** A new `attemptCount` reloads the list, so that a refused save shows the eligibility that caused it. */
export function useShiftCandidates(
  selection: { facilityId?: string; through: CalendarDate },
  attemptCount: number,
): Loadable<ShiftCandidate[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'shiftCandidates', selection, attemptCount],
    queryFn: () =>
      fetchAllPages((page) =>
        api.GET('/organizations/{id}/shift-candidates', { params: { path: { id }, query: { ...page, ...selection } } }),
      ),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** Edits the shift with `shiftId`, or else creates shifts. Resolves to the number of shifts saved. */
export function useSaveShifts(shiftId: string | undefined): (input: ShiftSeriesInput) => Promise<number> {
  const api = useApi();
  const { id } = useOrganization();
  return useMutation({
    async mutationFn(body: ShiftSeriesInput) {
      if (!shiftId)
        return (await readBody(api.POST('/organizations/{id}/shifts', { params: { path: { id } }, body }))).ids.length;
      await api.PUT('/organizations/{id}/shifts/{shiftId}', { params: { path: { id, shiftId } }, body: body.shift });
      return 1;
    },
  }).mutateAsync;
}

export function useCancelShift(shiftId: string): (includesLater: boolean) => Promise<unknown> {
  const api = useApi();
  const path = { id: useOrganization().id, shiftId };
  return useMutation({
    mutationFn: (includesLater: boolean) =>
      api.DELETE('/organizations/{id}/shifts/{shiftId}', { params: { path, query: { includesLater } } }),
  }).mutateAsync;
}

export function useCopyWeek(): (input: WeekCopyInput) => Promise<WeekCopyResult> {
  const api = useApi();
  const params = { path: { id: useOrganization().id } };
  return useMutation({
    mutationFn: (body: WeekCopyInput) => readBody(api.POST('/organizations/{id}/week-copies', { params, body })),
  }).mutateAsync;
}

function sortShifts(shifts: Shift[]): Shift[] {
  return [...shifts].sort(compareShifts);
}
