import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { CredentialOffer } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { getRecordsKey } from '@/sync/resource';
import type { Loadable } from '@/utils/loadable';

import { credentialResource } from './useCredentials';

interface OfferAnswers {
  acceptedIds: string[];
  declinedIds: string[];
}

/** Returns what organizations' rosters hold about the user and the wallet lacks. */
export function useCredentialOffers(): Loadable<CredentialOffer[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['credentialOffers'],
    queryFn: async () => (await readBody(api.GET('/credential-offers'))).items,
  });
}

export function useAnswerOffers(): (answers: OfferAnswers) => Promise<unknown> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: OfferAnswers) => api.POST('/credential-offers', { body }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getRecordsKey(credentialResource) }),
  }).mutateAsync;
}
