import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

import { applyQueuedWrites } from './localRecords';
import { buildRecordsQuery, type Resource, type StoredRecord } from './resource';
import { useSyncEngine } from './SyncProvider';
import { useQueuedWrites } from './useQueuedWrites';

const POLL_INTERVAL_MS = 1500;

/**
 * Returns every record of a resource with queued writes applied, in no particular order.
 * It refetches while `shouldPoll` holds for the server's records.
 */
export function useRecords<Item extends StoredRecord>(
  resource: Resource<Item>,
  shouldPoll?: (records: Item[]) => boolean,
): Loadable<Item[]> {
  const isRestored = useStore(useSyncEngine().recordCache.store, (state) => state.isRestored);
  const writes = useQueuedWrites((write) => write.resourceName === resource.name);
  const { data, error, refetch } = useQuery({
    ...buildRecordsQuery(useApi(), resource),
    enabled: isRestored,
    refetchInterval: ({ state }) => (state.data && !state.error && shouldPoll?.(state.data) ? POLL_INTERVAL_MS : false),
  });
  const records = useMemo(() => data && applyQueuedWrites(resource, data, writes), [resource, data, writes]);
  return { data: records, error, refetch };
}
