import { useNavigation } from '@react-navigation/native';

import { readBody } from '@/api/client';
import { ConnectionError, hasStatus } from '@/api/errors';
import { RECORDS_KEY } from '@/api/queryClient';
import type { Document, DocumentReference } from '@/api/schema.gen';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { useRuntime } from '@/contexts/RuntimeContext';
import { type Action, useAction } from '@/hooks/useAction';
import { useDeleteRecord } from '@/sync/useDeleteRecord';
import { useWaitForWrites } from '@/sync/useWaitForWrites';

import { describeDeletion } from '../documentRules';
import { documentResource } from './useDocuments';

export function useDocumentActions({ id, name }: Document): { download: Action; deletion: Action } {
  const { api, connectivity, queryClient, services } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const deleteRecord = useDeleteRecord(documentResource);
  const waitForWrites = useWaitForWrites();

  /** Resolves to null when the server is unreachable or has not received the file. */
  async function listReferences(): Promise<DocumentReference[] | null> {
    if (!connectivity.isOnline) return null;
    try {
      return (await readBody(api.GET('/files/{id}/references', { params: { path: { id } } }))).items;
    } catch (error) {
      if (error instanceof ConnectionError || hasStatus(error, 404)) return null;
      throw error;
    }
  }

  return {
    download: useAction(async () => {
      await waitForWrites([id]);
      await services.sharing.shareFile(await api.downloadFile(`/files/${id}`, { name }));
    }),

    deletion: useAction(async () => {
      const message = describeDeletion(await listReferences());
      if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', isDestructive: true }))) return;
      await deleteRecord(id);
      // The server also removes the document from the records that refer to it.
      void queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
      navigation.goBack();
      showToast('Document deleted');
    }),
  };
}
