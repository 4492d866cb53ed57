import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { Application, ApplicationAnswers, Document, RecentApplication } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { documentResource } from '@/features/documents/hooks/useDocuments';
import { credentialResource } from '@/features/wallet/hooks/useCredentials';
import { updateCachedRecord } from '@/sync/resource';
import { useWaitForWrites } from '@/sync/useWaitForWrites';
import type { Loadable } from '@/utils/loadable';

interface ApplicationOperations {
  saveAnswers: (answers: ApplicationAnswers) => Promise<unknown>;
  fillApplication: (answers: ApplicationAnswers) => Promise<Document>;
  deleteAnswers: () => Promise<unknown>;
}

export function useRecentApplications(): Loadable<RecentApplication[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['applications'],
    queryFn: async () => (await readBody(api.GET('/applications'))).items,
  });
}

/** Loads once for each visit, since the answers are then edited on the device. */
export function useApplication(id: string): Loadable<Application> {
  const api = useApi();
  const waitForWrites = useWaitForWrites();
  return useQuery({
    queryKey: ['applications', id],
    async queryFn() {
      await waitForWrites([id], [credentialResource.name]);
      return readBody(api.GET('/files/{id}/application', { params: { path: { id } } }));
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useApplicationOperations(id: string): ApplicationOperations {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };
  return {
    saveAnswers: useMutation({
      mutationFn: (body: ApplicationAnswers) => api.PUT('/files/{id}/application', { params, body }),
    }).mutateAsync,
    fillApplication: useMutation({
      mutationFn: (body: ApplicationAnswers) => readBody(api.POST('/files/{id}/application', { params, body })),
      onSuccess: (filled) => updateCachedRecord(queryClient, documentResource, filled.id, filled),
    }).mutateAsync,
    deleteAnswers: useMutation({ mutationFn: () => api.DELETE('/files/{id}/application', { params }) }).mutateAsync,
  };
}
