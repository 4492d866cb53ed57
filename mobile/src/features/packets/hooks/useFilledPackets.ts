import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { Packet, PacketRequirements, PacketSourceInput, RequirementSource } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useCurrentUser } from '@/contexts/UserContext';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { type Action, useAction } from '@/hooks/useAction';
import type { Loadable } from '@/utils/loadable';

import { useSavePacket } from './usePackets';

export function usePacketRequirements(id: string): Loadable<PacketRequirements> {
  const api = useApi();
  return useQuery({
    queryKey: ['packets', id, 'requirements'],
    queryFn: () => readBody(api.GET('/packets/{id}/requirements', { params: { path: { id } } })),
    staleTime: 0,
  });
}

/** Adds one credential, so that others which the owner left out stay out. */
export function useIncludeCredential(packet: Packet): Action<[credentialId: string]> {
  const { id, name, credentialIds, documentIds, sections, updatedAt } = packet;
  const api = useApi();
  const savePacket = useSavePacket();
  const { mutateAsync: fillPacket } = useMutation({
    mutationFn: () => api.POST('/packets/{id}/fill', { params: { path: { id } } }),
  });
  return useAction((credentialId: string) => {
    // An organization's packet cannot be edited, only filled again from what the member shares.
    if (packet.organizationName) return fillPacket();
    const values = { name, credentialIds: [...new Set([...credentialIds, credentialId])], documentIds, sections };
    return savePacket({ id, values, baseUpdatedAt: updatedAt });
  });
}

/** Fills a new packet from the user's wallet, and opens it. */
export function useBuildOwnPacket(): Action<[memberId: string, source: RequirementSource]> {
  const api = useApi();
  const navigation = useNavigation();
  const { mutateAsync } = useMutation({
    mutationFn: ({ id, body }: { id: string; body: PacketSourceInput }) =>
      readBody(api.POST('/memberships/{id}/packets', { params: { path: { id } }, body })),
  });
  return useAction(async (memberId: string, { facilityId, requirementSetId }: RequirementSource) => {
    const packet = await mutateAsync({ id: memberId, body: { facilityId, requirementSetId } });
    navigation.navigate('PacketDetail', { packetId: packet.id });
  });
}

/** Returns the function with which an admin deletes a member's packet, or undefined for the user's own. */
export function useDeleteMemberPacket({ id: packetId, ownerId }: Packet): (() => Promise<unknown>) | undefined {
  const api = useApi();
  const isOwn = useCurrentUser().id === ownerId;
  const { organization } = useWorkspace();
  const { mutateAsync } = useMutation({
    mutationFn: (id: string) =>
      api.DELETE('/organizations/{id}/packets/{packetId}', { params: { path: { id, packetId } } }),
  });
  return organization && !isOwn ? () => mutateAsync(organization.id) : undefined;
}
