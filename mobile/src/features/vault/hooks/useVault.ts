import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readBody } from '@/api/client';
import type { VaultEntry, VaultEntryKind } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { checkFileSize } from '@/features/documents/hooks/useUploads';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { LocalFile } from '@/services/files';
import type { Loadable } from '@/utils/loadable';

const PENDING_POLL_INTERVAL_MS = 1000;

/** Returns the route under which admins read documents. */
export function useVaultPath(): string {
  return `/organizations/${useOrganization().id}/files`;
}

export function useVaultEntries(filter: {
  search?: string;
  memberId?: string;
  kind?: VaultEntryKind;
}): PagedQuery<VaultEntry> {
  const api = useApi();
  const { id } = useOrganization();
  const query = usePagedQuery(['organizations', id, 'vault', filter], (page) =>
    api.GET('/organizations/{id}/files', { params: { path: { id }, query: { ...page, ...filter } } }),
  );
  const { data, refetch } = query;
  const hasPendingFiles = data?.some(({ document }) => document.processingState === 'pending');
  useEffect(() => {
    if (!hasPendingFiles) return;
    const timer = setInterval(() => void refetch(), 2 * PENDING_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPendingFiles, refetch]);
  return query;
}

export function useVaultEntry(fileId: string): Loadable<VaultEntry> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'files', fileId],
    queryFn: () => readBody(api.GET('/organizations/{id}/files/{fileId}', { params: { path: { id, fileId } } })),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.document.processingState === 'pending' ? PENDING_POLL_INTERVAL_MS : false,
  });
}

export function useUploadMemberFile(memberId: string): (file: LocalFile) => Promise<unknown> {
  const api = useApi();
  const path = `/organizations/${useOrganization().id}/members/${memberId}/files`;
  return useMutation({
    mutationFn(file: LocalFile) {
      checkFileSize(file.sizeBytes ?? 0);
      return api.uploadFile(path, file, { fields: { name: file.name } });
    },
  }).mutateAsync;
}

export function useDeleteVaultFile(fileId: string): () => Promise<unknown> {
  const api = useApi();
  const params = { path: { id: useOrganization().id, fileId } };
  return useMutation({ mutationFn: () => api.DELETE('/organizations/{id}/files/{fileId}', { params }) }).mutateAsync;
}
