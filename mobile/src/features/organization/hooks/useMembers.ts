import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { InvitationInput, InvitationResult, Member, MembershipStatus } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

/** Returns every member in one status, admins included, in name order. */
export function useMembers(status: MembershipStatus = 'active'): Loadable<Member[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'members', status],
    queryFn: () =>
      fetchAllPages((page) =>
        api.GET('/organizations/{id}/members', { params: { path: { id }, query: { ...page, status } } }),
      ),
  });
}

export function useInviteMembers(): (input: InvitationInput) => Promise<InvitationResult> {
  const api = useApi();
  const params = { path: { id: useOrganization().id } };
  return useMutation({
    mutationFn: (body: InvitationInput) => readBody(api.POST('/organizations/{id}/invitations', { params, body })),
  }).mutateAsync;
}
