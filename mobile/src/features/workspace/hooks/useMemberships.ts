import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { type Api, readBody } from '@/api/client';
import type { Membership, SharingPatch } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useWaitForWrites } from '@/sync/useWaitForWrites';
import { findLoadedRecord, type Loadable } from '@/utils/loadable';

const MEMBERSHIPS_KEY = ['memberships'];

/** Returns the user's active memberships and open invitations. */
export function useMemberships(): Loadable<Membership[]> {
  return useQuery(buildMembershipsQuery(useApi()));
}

/** Always asks the server, since a link can name an invitation that is newer than the cached list. */
export function useMembership(memberId: string): Loadable<Membership | null> {
  const query = useQuery({ ...buildMembershipsQuery(useApi()), staleTime: 0 });
  const found = findLoadedRecord(query, memberId);
  return found.data === null && query.isFetching ? { ...found, data: undefined } : found;
}

/** Returns a function that resolves once the memberships are current. */
export function useRefreshMemberships(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
}

export function useUpdateSharing(memberId: string): (patch: SharingPatch) => Promise<unknown> {
  const api = useApi();
  const waitForWrites = useWaitForWrites();
  return useMutation({
    async mutationFn(body: SharingPatch) {
      await waitForWrites(body.grantCredentialIds ?? []);
      await api.PATCH('/memberships/{id}', { params: { path: { id: memberId } }, body });
    },
    onSuccess: useRefreshMemberships(),
  }).mutateAsync;
}

function buildMembershipsQuery(api: Api): { queryKey: string[]; queryFn: () => Promise<Membership[]> } {
  return { queryKey: MEMBERSHIPS_KEY, queryFn: async () => (await readBody(api.GET('/memberships'))).items };
}
