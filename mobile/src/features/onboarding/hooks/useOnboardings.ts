import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { Onboarding, OnboardingDetail, OnboardingInput, StartedOnboardings } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';
import { compareText } from '@/utils/text';

/** Returns the organization's onboardings in name order, or one member's. */
export function usePipeline(memberId?: string): Loadable<Onboarding[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'onboardings', memberId],
    async queryFn() {
      const onboardings = await fetchAllPages((page) =>
        api.GET('/organizations/{id}/onboardings', { params: { path: { id }, query: { ...page, memberId } } }),
      );
      return onboardings.sort((first, second) => compareText(first.memberName, second.memberName));
    },
  });
}

export function useOwnOnboardings(): Loadable<Onboarding[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['onboardings', 'list'],
    queryFn: async () => (await readBody(api.GET('/onboardings'))).items,
  });
}

export function useOnboarding(id: string): Loadable<OnboardingDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['onboardings', id],
    queryFn: () => readBody(api.GET('/onboardings/{id}', { params: { path: { id } } })),
  });
}

export function useStartOnboardings(): (input: OnboardingInput) => Promise<StartedOnboardings> {
  const api = useApi();
  const params = { path: { id: useOrganization().id } };
  return useMutation({
    mutationFn: (body: OnboardingInput) => readBody(api.POST('/organizations/{id}/onboardings', { params, body })),
  }).mutateAsync;
}

export function useWaiveStep(id: string, stepId: string): () => Promise<unknown> {
  const api = useApi();
  const params = { path: { id, stepId } };
  return useMutation({ mutationFn: () => api.DELETE('/onboardings/{id}/blocked-steps/{stepId}', { params }) })
    .mutateAsync;
}

export function useDeleteOnboarding(id: string): () => Promise<unknown> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.DELETE('/onboardings/{id}', { params: { path: { id } } }) }).mutateAsync;
}
