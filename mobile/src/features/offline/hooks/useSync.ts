import { useStore } from 'zustand';

import { ConnectionError } from '@/api/errors';
import { RECORDS_KEY } from '@/api/queryClient';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { type Action, useAction } from '@/hooks/useAction';
import { isConflict, type QueuedWrite } from '@/sync/queue/queuedWrite';
import type { ImageCacheState } from '@/sync/storage/ImageCache';
import { useSyncEngine } from '@/sync/SyncProvider';
import { useRecords } from '@/sync/useRecords';
import { cancelWrite, reapplyWrite, retryWrite } from '@/sync/writeCommands';

import { type FieldDifference, listDifferences } from '../presentation';

interface StorageStatus {
  images: ImageCacheState;
  hasUnsavedRecords: boolean;
  unreadableCount: number;
}

export function useStorageStatus(): StorageStatus {
  const { imageCache, recordCache, queue } = useSyncEngine();
  return {
    images: useStore(imageCache.store),
    hasUnsavedRecords: useStore(recordCache.store, (state) => state.unsavedNames.length > 0),
    unreadableCount: useStore(queue.store, (state) => state.unreadableCount),
  };
}

export function useManualSync(): Action {
  const engine = useSyncEngine();
  const { connectivity, queryClient, resumeListeners } = engine.runtime;
  return useAction(async () => {
    await queryClient.invalidateQueries({ queryKey: [RECORDS_KEY], refetchType: 'none' });
    resumeListeners.forEach((listener) => listener());
    await Promise.all([engine.replayer.replayWrites(), engine.fetchStaleCollections()]);
    if (!connectivity.isOnline) throw new ConnectionError();
  });
}

/** Returns how an overwritten edit differs from the record as it is now. */
export function useDifferences(write: QueuedWrite): FieldDifference[] {
  const { data: records } = useRecords(useSyncEngine().getResource(write.resourceName));
  const current = records?.find(({ id }) => id === write.recordId);
  return write.kind === 'put' && write.state === 'overwritten' && current ? listDifferences(write.values, current) : [];
}

export function useWriteActions(write: QueuedWrite, onDone: () => void): { resend: Action; discard: Action } {
  const engine = useSyncEngine();
  const confirm = useConfirm();
  const showToast = useToast();
  return {
    resend: useAction(async () => {
      await (isConflict(write) ? reapplyWrite(engine, write) : retryWrite(engine, write));
      onDone();
    }),
    discard: useAction(async () => {
      const message =
        write.kind === 'upload'
          ? `${write.title} will be removed from this phone and from anything it’s attached to.`
          : `This change to ${write.title} will be lost.`;
      if (!(await confirm({ title: 'Discard this change?', message, confirmLabel: 'Discard', isDestructive: true })))
        return;
      await cancelWrite(engine, write.id);
      onDone();
      showToast('Change discarded');
    }),
  };
}
