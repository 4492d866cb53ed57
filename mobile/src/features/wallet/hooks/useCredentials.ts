import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Api, readBody } from '@/api/client';
import type { Credential, CredentialInput } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useCurrentUser } from '@/contexts/UserContext';
import { useToday } from '@/hooks/useToday';
import type { ValuesOf, WritableResource } from '@/sync/resource';
import { useRecords } from '@/sync/useRecords';
import type { Loadable } from '@/utils/loadable';
import { compareText } from '@/utils/text';

import { computeCredentialStatus } from '../credentialStatus';
import { formatCredentialTitle } from '../presentation';

export const credentialResource: WritableResource<Credential, ValuesOf<CredentialInput>> = {
  name: 'credentials',
  requestPage: (api, query) => api.GET('/credentials', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/credentials/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/credentials/{id}', { params: { path: { id } } }),
  getTitle: formatCredentialTitle,
  completeDraft(draft, previous) {
    const versionId = draft.versionId ?? previous?.versionId;
    const isNewVersion = !previous || versionId !== previous.versionId;
    const versionNumber = (previous?.versionNumber ?? 0) + (isNewVersion ? 1 : 0);
    return { ...draft, versionId, versionNumber, fileIds: draft.fileIds ?? [], archived: draft.archived ?? false };
  },
  // Values of another term become a renewal, which keeps the current term as an earlier version.
  prepareReapply: (values, current, generateId) =>
    values.versionId === current?.versionId ? values : { ...values, versionId: generateId() },
};

/** Returns the user's credentials in title order, with each status computed for the device's date. */
export function useCredentials(): Loadable<Credential[]> {
  const { data, error, refetch } = useRecords(credentialResource);
  const { leadTimeDays } = useCurrentUser();
  const today = useToday();
  const credentials = useMemo(
    () =>
      data
        ?.map((credential) => ({
          ...credential,
          status: computeCredentialStatus(credential.expiresOn, today, leadTimeDays),
        }))
        .sort(
          (first, second) =>
            compareText(first.title, second.title) || compareText(first.state ?? '', second.state ?? ''),
        ),
    [data, today, leadTimeDays],
  );
  return { data: credentials, error, refetch };
}

export function useEarlierVersions(credentialId: string): Loadable<Credential[]> {
  return useQuery(buildVersionsQuery(useApi(), credentialId));
}

export function usePrefetchEarlierVersions(credentialId: string): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return () => void queryClient.prefetchQuery(buildVersionsQuery(api, credentialId));
}

function buildVersionsQuery(api: Api, id: string): { queryKey: string[]; queryFn: () => Promise<Credential[]> } {
  return {
    queryKey: ['credentials', id, 'versions'],
    queryFn: async () => (await readBody(api.GET('/credentials/{id}/versions', { params: { path: { id } } }))).items,
  };
}
