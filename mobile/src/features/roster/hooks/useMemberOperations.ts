import { useMutation } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type {
  ChecklistInput,
  FilledPacket,
  Member,
  MemberRole,
  PacketSourceInput,
  RequirementStatus,
} from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';

interface MemberOperations {
  changeRole: (role: MemberRole) => Promise<unknown>;
  removeMember: () => Promise<unknown>;
  resendInvitation: () => Promise<unknown>;
  buildPacket: (source: PacketSourceInput) => Promise<FilledPacket>;
}

interface ChecklistOperations {
  assignChecklist: (input: ChecklistInput) => Promise<unknown>;
  deleteChecklist: (checklistId: string) => Promise<unknown>;
}

interface WaiverOperations {
  waiveItem: (reason: string) => Promise<unknown>;
  deleteWaiver: () => Promise<unknown>;
}

export function useMemberOperations({ id: memberId, orgId }: Member): MemberOperations {
  const api = useApi();
  const route = '/organizations/{id}/members/{memberId}';
  const params = { path: { id: orgId, memberId } };
  return {
    changeRole: useMutation({ mutationFn: (role: MemberRole) => api.PATCH(route, { params, body: { role } }) })
      .mutateAsync,
    removeMember: useMutation({ mutationFn: () => api.DELETE(route, { params }) }).mutateAsync,
    resendInvitation: useMutation({ mutationFn: () => api.POST(`${route}/resend`, { params }) }).mutateAsync,
    buildPacket: useMutation({
      mutationFn: (body: PacketSourceInput) => readBody(api.POST(`${route}/packets`, { params, body })),
    }).mutateAsync,
  };
}

export function useChecklistOperations(): ChecklistOperations {
  const api = useApi();
  const { id } = useOrganization();
  return {
    assignChecklist: useMutation({
      mutationFn: (body: ChecklistInput) =>
        api.POST('/organizations/{id}/checklists', { params: { path: { id } }, body }),
    }).mutateAsync,
    deleteChecklist: useMutation({
      mutationFn: (checklistId: string) =>
        api.DELETE('/organizations/{id}/checklists/{checklistId}', { params: { path: { id, checklistId } } }),
    }).mutateAsync,
  };
}

export function useWaiverOperations(memberId: string, { itemId, requiredState }: RequirementStatus): WaiverOperations {
  const api = useApi();
  const route = '/organizations/{id}/members/{memberId}/waivers/{itemId}';
  const params = { path: { id: useOrganization().id, memberId, itemId }, query: { requiredState } };
  return {
    waiveItem: useMutation({ mutationFn: (reason: string) => api.PUT(route, { params, body: { reason } }) })
      .mutateAsync,
    deleteWaiver: useMutation({ mutationFn: () => api.DELETE(route, { params }) }).mutateAsync,
  };
}
