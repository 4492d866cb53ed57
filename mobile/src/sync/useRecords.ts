import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '@/api/paging';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

import { getRecordsKey, type Resource, type StoredRecord } from './resource';

const POLL_INTERVAL_MS = 1500;

/** Returns every record of a resource, in no particular order. It refetches while `shouldPoll` holds. */
export function useRecords<Item extends StoredRecord>(
  resource: Resource<Item>,
  shouldPoll?: (records: Item[]) => boolean,
): Loadable<Item[]> {
  const api = useApi();
  return useQuery({
    queryKey: getRecordsKey(resource),
    queryFn: () => fetchAllPages((query) => resource.requestPage(api, query)),
    refetchInterval: ({ state }) => (state.data && shouldPoll?.(state.data) ? POLL_INTERVAL_MS : false),
  });
}
