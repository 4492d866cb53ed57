import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { IdentityProof, RecoveryCodes, TwoStepAnswer, TwoStepPolicy, TwoStepSetup } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

interface TwoStepActions {
  startSetup: (proof: IdentityProof) => Promise<TwoStepSetup>;
  enableTwoStep: (answer: TwoStepAnswer) => Promise<RecoveryCodes>;
  disableTwoStep: (answer: TwoStepAnswer) => Promise<unknown>;
  replaceRecoveryCodes: (answer: TwoStepAnswer) => Promise<RecoveryCodes>;
}

export function useTwoStepActions(): TwoStepActions {
  const api = useApi();
  return {
    startSetup: (body) => readBody(api.POST('/me/two-step/setup', { body })),
    enableTwoStep: useMutation({
      mutationFn: (body: TwoStepAnswer) => readBody(api.POST('/me/two-step/enable', { body })),
    }).mutateAsync,
    disableTwoStep: useMutation({
      mutationFn: (body: TwoStepAnswer) => api.POST('/me/two-step/disable', { body }),
    }).mutateAsync,
    replaceRecoveryCodes: useMutation({
      mutationFn: (body: TwoStepAnswer) => readBody(api.POST('/me/two-step/recovery-codes', { body })),
    }).mutateAsync,
  };
}

export function useTwoStepPolicy(): Loadable<TwoStepPolicy> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'twoStepPolicy'],
    queryFn: () => readBody(api.GET('/organizations/{id}/two-step-policy', { params: { path: { id } } })),
  });
}

export function useSaveTwoStepPolicy(): (isRequired: boolean) => Promise<unknown> {
  const api = useApi();
  const { id } = useOrganization();
  return useMutation({
    mutationFn: (isRequired: boolean) =>
      api.PUT('/organizations/{id}/two-step-policy', { params: { path: { id } }, body: { isRequired } }),
  }).mutateAsync;
}
