import { useApi, useServices } from '@/contexts/RuntimeContext';

/** Returns the function that downloads the document at `documentPath` and opens the share sheet. */
export function useSharedDownload(documentPath: string, name: string): () => Promise<void> {
  const api = useApi();
  const { sharing } = useServices();
  return async () => sharing.shareFile(await api.downloadFile(`${documentPath}/download`, { name }));
}
