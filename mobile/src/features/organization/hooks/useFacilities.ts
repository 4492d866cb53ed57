import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { EligibilityCount, Facility, FacilityInput } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

interface FacilityOperations {
  saveFacility: (input: FacilityInput) => Promise<unknown>;
  deleteFacility: () => Promise<unknown>;
}

export function useFacilities(): Loadable<Facility[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'facilities'],
    queryFn: async () =>
      (await readBody(api.GET('/organizations/{id}/facilities', { params: { path: { id } } }))).items,
  });
}

export function useEligibilityCounts(): Loadable<EligibilityCount[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'eligibilityCounts'],
    queryFn: async () =>
      (await readBody(api.GET('/organizations/{id}/eligibility-counts', { params: { path: { id } } }))).items,
  });
}

export function useFacilityOperations(facilityId: string): FacilityOperations {
  const api = useApi();
  const route = '/organizations/{id}/facilities/{facilityId}';
  const params = { path: { id: useOrganization().id, facilityId } };
  return {
    saveFacility: useMutation({ mutationFn: (body: FacilityInput) => api.PUT(route, { params, body }) }).mutateAsync,
    deleteFacility: useMutation({ mutationFn: () => api.DELETE(route, { params }) }).mutateAsync,
  };
}
