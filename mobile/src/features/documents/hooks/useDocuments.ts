import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readBody } from '@/api/client';
import type { Document } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { updateCachedRecord, type WritableResource } from '@/sync/resource';
import { useRecords } from '@/sync/useRecords';
import type { Loadable } from '@/utils/loadable';

import { sortByUploadTime } from '../documentRules';

export const documentResource: WritableResource<Document, Pick<Document, 'name' | 'tags'>> = {
  name: 'documents',
  isCreatedByUpload: true,
  requestPage: (api, query) => api.GET('/files', { params: { query } }),
  requestPut: (api, id, body) => api.PATCH('/files/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/files/{id}', { params: { path: { id } } }),
  completeDraft(draft) {
    // A queued photo is its own preview. Only the server can render a PDF.
    const isImage = draft.mimeType.startsWith('image/');
    return {
      ...draft,
      tags: [],
      uploadedAt: draft.updatedAt,
      pageCount: isImage ? 1 : 0,
      processingState: isImage ? 'ready' : 'pending',
      processingMessage: 'This file is saved on your phone. The preview will appear once it has synced.',
    };
  },
  prepareReapply: ({ name, tags }) => ({ name, tags }),
};

/** Returns the user's documents, newest first. */
export function useDocuments(): Loadable<Document[]> {
  const { data, error, refetch } = useRecords(documentResource, (documents) =>
    documents.some(({ processingState }) => processingState === 'pending'),
  );
  return { data: useMemo(() => data && sortByUploadTime(data), [data]), error, refetch };
}

export function useUnlockDocument(id: string): (password: string) => Promise<unknown> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (password: string) =>
      readBody(api.POST('/files/{id}/unlock', { params: { path: { id } }, body: { password } })),
    onSuccess: (unlocked) => updateCachedRecord(queryClient, documentResource, id, unlocked),
  }).mutateAsync;
}
