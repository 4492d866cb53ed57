import type { Milestone, MilestoneInput } from '@/api/schema.gen';
import type { ValuesOf, WritableResource } from '@/sync/resource';
import { useRecords } from '@/sync/useRecords';
import type { Loadable } from '@/utils/loadable';

export const milestoneResource: WritableResource<Milestone, ValuesOf<MilestoneInput>> = {
  name: 'milestones',
  completeDraft: (draft, previous) => ({ ...draft, assignedBy: previous?.assignedBy }),
  requestPage: (api, query) => api.GET('/milestones', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/milestones/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/milestones/{id}', { params: { path: { id } } }),
};

export function useMilestones(): Loadable<Milestone[]> {
  return useRecords(milestoneResource);
}
