import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { OrganizationInput } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useRefreshMemberships } from '@/features/workspace/hooks/useMemberships';

interface ClosureOptions {
  discardsUnapprovedHours: boolean;
}

interface OrganizationOperations {
  saveOrganization: (input: OrganizationInput) => Promise<unknown>;
  transferOwnership: (memberId: string) => Promise<unknown>;
  closeOrganization: (options: ClosureOptions) => Promise<unknown>;
}

interface MembershipChanges {
  acceptInvitation: (memberId: string) => Promise<unknown>;
  /** Declines the invitation or leaves the organization. */
  endMembership: (memberId: string) => Promise<unknown>;
}

export function useOrganizationOperations(id: string): OrganizationOperations {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };
  return {
    saveOrganization: useMutation({
      mutationFn: (body: OrganizationInput) => api.PUT('/organizations/{id}', { params, body }),
      onSuccess: useRefreshMemberships(),
    }).mutateAsync,
    transferOwnership: useMutation({
      mutationFn: (memberId: string) => api.PUT('/organizations/{id}/owner', { params, body: { memberId } }),
    }).mutateAsync,
    closeOrganization: useMutation({
      mutationFn: (query: ClosureOptions) => api.DELETE('/organizations/{id}', { params: { ...params, query } }),
      // A refusal can mean that someone clocked in after the closure summary was loaded.
      onError: () => void queryClient.invalidateQueries({ queryKey: ['organizations', id] }),
    }).mutateAsync,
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
