import type { TargetSet, TargetSetInput } from '@/api/schema.gen';
import type { ValuesOf, WritableResource } from '@/sync/resource';
import { useRecords } from '@/sync/useRecords';
import type { Loadable } from '@/utils/loadable';

export const targetSetResource: WritableResource<TargetSet, ValuesOf<TargetSetInput>> = {
  name: 'targetSets',
  getTitle: ({ standard }) => `${standard.toUpperCase()} targets`,
  requestPage: (api, query) => api.GET('/target-sets', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/target-sets/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/target-sets/{id}', { params: { path: { id } } }),
};

export function useTargetSets(): Loadable<TargetSet[]> {
  return useRecords(targetSetResource);
}
