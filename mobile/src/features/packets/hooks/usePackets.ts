import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type { Packet, PacketContents, PacketInput } from '@/api/schema.gen';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import type { LocalFile } from '@/services/files';
import { computeEditTime } from '@/sync/editTime';
import type { ValuesOf } from '@/sync/resource';
import type { RecordWrite } from '@/sync/useSaveRecord';
import type { Loadable } from '@/utils/loadable';

import { useWaitForItems } from './useWaitForItems';

const LIST_KEY = ['packets', 'list'];
const PENDING_POLL_INTERVAL_MS = 1000;

/** Returns the user's packets, newest first. */
export function usePackets(): Loadable<Packet[]> {
  const api = useApi();
  return useQuery({
    queryKey: LIST_KEY,
    async queryFn() {
      const packets = await fetchAllPages((query) => api.GET('/packets', { params: { query } }));
      return packets.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    },
  });
}

export function usePacket(id: string): Loadable<Packet> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['packets', id],
    queryFn: () => readBody(api.GET('/packets/{id}', { params: { path: { id } } })),
    placeholderData: () => queryClient.getQueryData<Packet[]>(LIST_KEY)?.find((packet) => packet.id === id),
  });
}

export function usePacketContents(id: string): Loadable<PacketContents> {
  const api = useApi();
  return useQuery({
    queryKey: ['packets', id, 'contents'],
    queryFn: () => readBody(api.GET('/packets/{id}/contents', { params: { path: { id } } })),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.hasPendingFiles ? PENDING_POLL_INTERVAL_MS : false),
  });
}

/** A packet can be behind a live link, so it is saved only while online. */
export function useSavePacket(): (write: RecordWrite<ValuesOf<PacketInput>>) => Promise<unknown> {
  const api = useApi();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const waitForItems = useWaitForItems();
  return useMutation({
    async mutationFn({ id, values, baseUpdatedAt }: RecordWrite<ValuesOf<PacketInput>>) {
      await waitForItems(values);
      const body = { ...values, updatedAt: computeEditTime(clock.getCurrentTime(), baseUpdatedAt) };
      return readBody(api.PUT('/packets/{id}', { params: { path: { id } }, body }));
    },
    onSuccess: (packet) => queryClient.setQueryData(['packets', packet.id], packet),
  }).mutateAsync;
}

export function useDeletePacket(): (id: string) => Promise<unknown> {
  const api = useApi();
  return useMutation({ mutationFn: (id: string) => api.DELETE('/packets/{id}', { params: { path: { id } } }) })
    .mutateAsync;
}

export function useDownloadPacket({ id, name }: Packet): (password?: string) => Promise<LocalFile> {
  const api = useApi();
  return (password) =>
    api.downloadFile(`/packets/${id}/pdf`, { name, headers: password ? { 'Capnora-Pdf-Password': password } : {} });
}
