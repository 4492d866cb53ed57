import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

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

/** Refetches whenever the screen gains focus, since a program can assign a milestone at any time. */
export function useMilestones(): Loadable<Milestone[]> {
  const query = useRecords(milestoneResource);
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}
