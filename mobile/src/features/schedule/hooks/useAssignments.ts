import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { FacilityAssignment, FacilityAssignmentInput } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { compareCodeUnits } from '@/utils/aggregates';
import { combineLoadables, findLoadedRecord, type Loadable } from '@/utils/loadable';
import { compareText } from '@/utils/text';

interface AssignmentOperations {
  saveAssignment: (input: FacilityAssignmentInput) => Promise<unknown>;
  deleteAssignment: () => Promise<unknown>;
  /** Fills a packet from the member's shared credentials for the facility's requirements. */
  buildPacket: (assignment: FacilityAssignment) => Promise<{ id: string }>;
}

/** Returns what the organization's users call a facility assignment. */
export function useAssignmentTerms(): { noun: string; title: string } {
  return useOrganization().type === 'program'
    ? { noun: 'rotation', title: 'Rotation' }
    : { noun: 'assignment', title: 'Assignment' };
}

/** Returns assignments by start: the latest first for those that have ended, and otherwise the earliest. */
export function useAssignments(selection: { hasEnded?: boolean; memberId?: string }): Loadable<FacilityAssignment[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'assignments', selection],
    async queryFn() {
      const assignments = await fetchAllPages((page) =>
        api.GET('/organizations/{id}/assignments', { params: { path: { id }, query: { ...page, ...selection } } }),
      );
      const direction = selection.hasEnded ? -1 : 1;
      return assignments.sort(
        (first, second) =>
          direction * compareCodeUnits(first.startsOn, second.startsOn) ||
          compareText(first.memberName, second.memberName),
      );
    },
  });
}

export function useAssignment(assignmentId: string, memberId: string): Loadable<FacilityAssignment | null> {
  const query = combineLoadables(useAssignments({ memberId }), useAssignments({ memberId, hasEnded: true }));
  return findLoadedRecord({ ...query, data: query.data?.flat() }, assignmentId);
}

export function useAssignmentOperations(assignmentId: string): AssignmentOperations {
  const api = useApi();
  const { id } = useOrganization();
  const route = '/organizations/{id}/assignments/{assignmentId}';
  const params = { path: { id, assignmentId } };
  return {
    saveAssignment: useMutation({ mutationFn: (body: FacilityAssignmentInput) => api.PUT(route, { params, body }) })
      .mutateAsync,
    deleteAssignment: useMutation({ mutationFn: () => api.DELETE(route, { params }) }).mutateAsync,
    buildPacket: useMutation({
      mutationFn: ({ memberId, facilityId }: FacilityAssignment) =>
        readBody(
          api.POST('/organizations/{id}/members/{memberId}/packets', {
            params: { path: { id, memberId } },
            body: { facilityId },
          }),
        ),
    }).mutateAsync,
  };
}
