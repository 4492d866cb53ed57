import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { CorrectionInput, Timecard, TimePunch } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { Loadable } from '@/utils/loadable';
import type { Period } from '@/utils/periods';

export function useOwnPunches(period: Period): Loadable<TimePunch[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['punches', period],
    queryFn: () => fetchAllPages((page) => api.GET('/punches', { params: { query: { ...page, ...period } } })),
  });
}

export function usePunchHistory(): PagedQuery<TimePunch> {
  const api = useApi();
  return usePagedQuery(['punches', 'history'], (query) => api.GET('/punches', { params: { query } }));
}

export function useTimecard(shiftId: string): Loadable<Timecard> {
  const api = useApi();
  return useQuery({
    queryKey: ['shifts', shiftId, 'timecard'],
    queryFn: () => readBody(api.GET('/shifts/{id}/timecard', { params: { path: { id: shiftId } } })),
    staleTime: 0,
  });
}

export function useRequestCorrection(shiftId: string): (input: CorrectionInput) => Promise<unknown> {
  const api = useApi();
  const params = { path: { id: shiftId } };
  return useMutation({
    mutationFn: (body: CorrectionInput) => api.POST('/shifts/{id}/correction-requests', { params, body }),
  }).mutateAsync;
}
