import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '@/api/paging';
import type { DeviceSession } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

/** Returns the user's sessions, the most recently active first. */
export function useDeviceSessions(): Loadable<DeviceSession[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['account', 'sessions'],
    staleTime: 0,
    async queryFn() {
      const sessions = await fetchAllPages((query) => api.GET('/me/sessions', { params: { query } }));
      return sessions.sort((first, second) => Date.parse(second.lastActiveAt) - Date.parse(first.lastActiveAt));
    },
  });
}

export function useEndDeviceSession(): (id: string) => Promise<unknown> {
  const api = useApi();
  return useMutation({ mutationFn: (id: string) => api.DELETE('/me/sessions/{id}', { params: { path: { id } } }) })
    .mutateAsync;
}
