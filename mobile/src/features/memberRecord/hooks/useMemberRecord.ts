import { useMutation, useQuery } from '@tanstack/react-query';

import { type Api, readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { Career, CaseTotals, Member, Milestone, MilestoneAssignment } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

export function useMemberCareer(member: Member): Loadable<Career> {
  return useGrantedPart(member, 'career', (api, path) =>
    readBody(api.GET('/organizations/{id}/members/{memberId}/career', { params: { path } })),
  );
}

export function useMemberCaseTotals(member: Member): Loadable<CaseTotals> {
  return useGrantedPart(member, 'caseTotals', (api, path) =>
    readBody(api.GET('/organizations/{id}/members/{memberId}/case-totals', { params: { path } })),
  );
}

export function useMemberMilestones(member: Member): Loadable<Milestone[]> {
  return useGrantedPart(member, 'milestones', (api, path) =>
    fetchAllPages((query) => api.GET('/organizations/{id}/members/{memberId}/milestones', { params: { path, query } })),
  );
}

export function useAssignMilestone(): (assignment: MilestoneAssignment) => Promise<unknown> {
  const api = useApi();
  const { id } = useOrganization();
  return useMutation({
    mutationFn: (body: MilestoneAssignment) =>
      api.POST('/organizations/{id}/milestone-assignments', { params: { path: { id } }, body }),
  }).mutateAsync;
}

/** Keeps nothing after the screen closes, since the member can withdraw the grant at any time. */
function useGrantedPart<Data>(
  { id: memberId, orgId }: Member,
  partName: string,
  fetchPart: (api: Api, path: { id: string; memberId: string }) => Promise<Data>,
): Loadable<Data> {
  const api = useApi();
  return useQuery({
    queryKey: ['organizations', orgId, 'memberRecord', memberId, partName],
    queryFn: () => fetchPart(api, { id: orgId, memberId }),
    gcTime: 0,
  });
}
