import { useMutation, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { RECORDS_KEY } from '@/api/queryClient';
import type { Document, DocumentPatch, DocumentReference } from '@/api/schema.gen';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { type Resource, updateCachedRecord } from '@/sync/resource';
import { useDeleteRecord } from '@/sync/useDeleteRecord';
import { useRecords } from '@/sync/useRecords';
import type { Loadable } from '@/utils/loadable';

export const documentResource: Resource<Document> = {
  name: 'documents',
  requestPage: (api, query) => api.GET('/files', { params: { query } }),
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
};

interface DocumentOperations {
  updateDocument: (patch: DocumentPatch) => Promise<unknown>;
  unlockDocument: (password: string) => Promise<unknown>;
  listReferences: () => Promise<DocumentReference[]>;
  deleteDocument: () => Promise<void>;
  shareOriginal: () => Promise<void>;
}

export function useDocuments(): Loadable<Document[]> {
  return useRecords(documentResource, (documents) =>
    documents.some(({ processingState }) => processingState === 'pending'),
  );
}

export function useDocumentOperations({ id, name }: Document): DocumentOperations {
  const api = useApi();
  const { sharing } = useServices();
  const queryClient = useQueryClient();
  const deleteRecord = useDeleteRecord(documentResource);
  const params = { path: { id } };
  const onSuccess = (updated: Document): Promise<void> =>
    updateCachedRecord(queryClient, documentResource, id, updated);

  return {
    updateDocument: useMutation({
      mutationFn: (body: DocumentPatch) => readBody(api.PATCH('/files/{id}', { params, body })),
      onSuccess,
    }).mutateAsync,
    unlockDocument: useMutation({
      mutationFn: (password: string) => readBody(api.POST('/files/{id}/unlock', { params, body: { password } })),
      onSuccess,
    }).mutateAsync,
    listReferences: async () => (await readBody(api.GET('/files/{id}/references', { params }))).items,
    async deleteDocument() {
      await deleteRecord(id);
      // The server also removes the document from the records that refer to it.
      void queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
    },
    shareOriginal: async () => sharing.shareFile(await api.downloadFile(`/files/${id}`, { name })),
  };
}
