import { useEffect } from 'react';

import { useDocuments } from '@/features/documents/hooks/useDocuments';
import { credentialResource } from '@/features/wallet/hooks/useCredentials';
import { useSyncEngine } from '@/sync/SyncProvider';
import { useQueuedWrites } from '@/sync/useQueuedWrites';
import { useRecords } from '@/sync/useRecords';

import { listOfflineImagePaths } from '../attachmentRules';

/** Keeps the pages of the current credentials' attachments on the device. */
export function useOfflineAttachments(): void {
  const { imageCache, runtime } = useSyncEngine();
  const { data: credentials } = useRecords(credentialResource);
  const { data: documents } = useDocuments();
  const uploads = useQueuedWrites(({ kind }) => kind === 'upload');

  useEffect(() => {
    if (!credentials || !documents) return;
    const uploadedDocuments = documents.filter(({ id }) => !uploads.some(({ recordId }) => recordId === id));
    const retainImages = (): void =>
      void imageCache.retainImages(listOfflineImagePaths(credentials, uploadedDocuments));
    retainImages();
    runtime.resumeListeners.add(retainImages);
    return () => void runtime.resumeListeners.delete(retainImages);
  }, [imageCache, runtime, credentials, documents, uploads]);
}
