import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { CreatedShareLink, ShareLink, ShareLinkEvent, ShareLinkInput } from '@/api/schema.gen';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { useApi } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { Loadable } from '@/utils/loadable';

import { useWaitForItems } from './useWaitForItems';

export function useShareLinks(packetId: string): Loadable<ShareLink[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['packets', packetId, 'shareLinks'],
    queryFn: async () =>
      (await readBody(api.GET('/packets/{id}/share-links', { params: { path: { id: packetId } } }))).items,
    staleTime: 0,
  });
}

export function useShareLinkEvents(id: string): PagedQuery<ShareLinkEvent> {
  const api = useApi();
  return usePagedQuery(['shareLinks', id, 'events'], (query) =>
    api.GET('/share-links/{id}/events', { params: { path: { id }, query } }),
  );
}

export function useCreateShareLink(packetId: string): (input: ShareLinkInput) => Promise<CreatedShareLink> {
  const api = useApi();
  const waitForItems = useWaitForItems();
  const params = { path: { id: packetId } };
  return useMutation({
    async mutationFn(body: ShareLinkInput) {
      await waitForItems(await readBody(api.GET('/packets/{id}', { params })));
      return readBody(api.POST('/packets/{id}/share-links', { params, body }));
    },
  }).mutateAsync;
}

export function useRevokeShareLink(): Action<[linkId: string]> {
  const api = useApi();
  const confirm = useConfirm();
  const showToast = useToast();
  const revocation = useMutation({
    mutationFn: (id: string) => api.DELETE('/share-links/{id}', { params: { path: { id } } }),
  });

  return useAction(async (linkId: string) => {
    const isConfirmed = await confirm({
      title: 'Revoke this link?',
      message: 'It stops working for everyone right away. Copies they already downloaded stay with them.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revocation.mutateAsync(linkId);
    showToast('Link revoked');
  });
}
