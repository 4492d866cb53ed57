import type { StatusPillProps } from '@/components/ui/StatusPill';

import { isConflict, type WriteState } from './queue/queuedWrite';
import { useQueuedWrites } from './useQueuedWrites';

export const SYNC_PILLS: Record<WriteState, StatusPillProps> = {
  pending: { label: 'Waiting to sync', icon: 'cloud-upload', tone: 'primary' },
  failed: { label: 'Not synced', icon: 'alert-circle', tone: 'danger' },
  overwritten: { label: 'Overwritten', icon: 'swap-horizontal', tone: 'warning' },
  orphaned: { label: 'Deleted', icon: 'trash', tone: 'warning' },
};

/** Returns the pill of a record that has a change the server lacks. */
export function useSyncPill(recordId: string): StatusPillProps | undefined {
  const lastWrite = useQueuedWrites((write) => write.recordId === recordId && !isConflict(write)).at(-1);
  return lastWrite && SYNC_PILLS[lastWrite.state];
}
