import { useMutation } from '@tanstack/react-query';

import type { OrganizationInput } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useRefreshMemberships } from '@/features/workspace/hooks/useMemberships';

interface OrganizationOperations {
  saveOrganization: (input: OrganizationInput) => Promise<unknown>;
  transferOwnership: (memberId: string) => Promise<unknown>;
  closeOrganization: () => Promise<unknown>;
}

interface MembershipChanges {
  acceptInvitation: (memberId: string) => Promise<unknown>;
  /** Declines the invitation or leaves the organization. */
  endMembership: (memberId: string) => Promise<unknown>;
}

export function useOrganizationOperations(id: string): OrganizationOperations {
  const api = useApi();
  const params = { path: { id } };
  return {
    saveOrganization: useMutation({
      mutationFn: (body: OrganizationInput) => api.PUT('/organizations/{id}', { params, body }),
      onSuccess: useRefreshMemberships(),
    }).mutateAsync,
    transferOwnership: useMutation({
      mutationFn: (memberId: string) => api.PUT('/organizations/{id}/owner', { params, body: { memberId } }),
    }).mutateAsync,
    closeOrganization: useMutation({ mutationFn: () => api.DELETE('/organizations/{id}', { params }) }).mutateAsync,
  };
}

export function useMembershipChanges(): MembershipChanges {
  const api = useApi();
  return {
    acceptInvitation: useMutation({
      mutationFn: (id: string) => api.POST('/memberships/{id}/accept', { params: { path: { id } } }),
      onSuccess: useRefreshMemberships(),
    }).mutateAsync,
    endMembership: useMutation({
      mutationFn: (id: string) => api.DELETE('/memberships/{id}', { params: { path: { id } } }),
    }).mutateAsync,
  };
}
