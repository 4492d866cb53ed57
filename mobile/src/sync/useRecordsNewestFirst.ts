import { useMemo } from 'react';

import { sortNewestFirst } from '@/utils/aggregates';
import type { Loadable } from '@/utils/loadable';

import type { Resource, StoredRecord } from './resource';
import { useRecords } from './useRecords';

/** Returns every record of a resource by descending `date`, if it has one, and then by descending `updatedAt`. */
export function useRecordsNewestFirst<Item extends StoredRecord>(resource: Resource<Item>): Loadable<Item[]> {
  const { data, error, refetch } = useRecords(resource);
  return { data: useMemo(() => data && sortNewestFirst(data), [data]), error, refetch };
}
