import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { OnboardingPlan, OnboardingPlanInput } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

interface PlanOperations {
  savePlan: (input: OnboardingPlanInput) => Promise<unknown>;
  deletePlan: () => Promise<unknown>;
}

export function useOnboardingPlans(): Loadable<OnboardingPlan[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'onboardingPlans'],
    queryFn: async () =>
      (await readBody(api.GET('/organizations/{id}/onboarding-plans', { params: { path: { id } } }))).items,
  });
}

export function usePlanOperations(planId: string): PlanOperations {
  const api = useApi();
  const route = '/organizations/{id}/onboarding-plans/{planId}';
  const params = { path: { id: useOrganization().id, planId } };
  return {
    savePlan: useMutation({ mutationFn: (body: OnboardingPlanInput) => api.PUT(route, { params, body }) }).mutateAsync,
    deletePlan: useMutation({ mutationFn: () => api.DELETE(route, { params }) }).mutateAsync,
  };
}
