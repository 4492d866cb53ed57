import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedWrite } from './queue/queuedWrite';
import { useSyncEngine } from './SyncProvider';

/** Returns the queued writes that match `predicate`, except those whose form is still waiting for the server. */
export function useQueuedWrites(predicate: (write: QueuedWrite) => boolean = () => true): QueuedWrite[] {
  return useStore(
    useSyncEngine().queue.store,
    useShallow(({ writes, awaitedIds }) =>
      writes.filter((write) => predicate(write) && !awaitedIds.includes(write.id)),
    ),
  );
}
