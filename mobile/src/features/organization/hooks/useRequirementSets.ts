import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { RequirementSet, RequirementSetInput } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

interface RequirementSetOperations {
  saveSet: (input: RequirementSetInput) => Promise<unknown>;
  deleteSet: () => Promise<unknown>;
}

export function useRequirementSets(): Loadable<RequirementSet[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'requirementSets'],
    queryFn: async () =>
      (await readBody(api.GET('/organizations/{id}/requirement-sets', { params: { path: { id } } }))).items,
  });
}

export function useRequirementSetOperations(setId: string): RequirementSetOperations {
  const api = useApi();
  const route = '/organizations/{id}/requirement-sets/{setId}';
  const params = { path: { id: useOrganization().id, setId } };
  return {
    saveSet: useMutation({ mutationFn: (body: RequirementSetInput) => api.PUT(route, { params, body }) }).mutateAsync,
    deleteSet: useMutation({ mutationFn: () => api.DELETE(route, { params }) }).mutateAsync,
  };
}
