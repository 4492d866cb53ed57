import type { QueryClient } from '@tanstack/react-query';

import type { Api } from '@/api/client';
import type { PageQuery, PageRequest } from '@/api/paging';
import { RECORDS_KEY } from '@/api/queryClient';

export interface StoredRecord {
  id: string;
  updatedAt: string;
}

/** The fields of a PUT that decide which write wins. useSaveRecord supplies them. */
export interface WriteTimes {
  updatedAt: string;
  baseUpdatedAt?: string;
}

/** A PUT body without its WriteTimes. */
export type ValuesOf<Input extends WriteTimes> = Omit<Input, keyof WriteTimes>;

/** A collection of the user's own records, which the app holds whole. */
export interface Resource<Item extends StoredRecord> {
  name: string;
  requestPage: (api: Api, query: PageQuery) => PageRequest<Item>;
  requestDelete: (api: Api, id: string) => Promise<unknown>;
}

export interface WritableResource<Item extends StoredRecord, Values> extends Resource<Item> {
  requestPut: (api: Api, id: string, body: Values & WriteTimes) => Promise<{ data?: Item }>;
}

export function getRecordsKey(resource: { name: string }): readonly string[] {
  return [RECORDS_KEY, resource.name];
}

/** Puts a record that the server confirmed into the cached collection, or removes it when `record` is null. */
export async function updateCachedRecord<Item extends StoredRecord>(
  queryClient: QueryClient,
  resource: Resource<Item>,
  id: string,
  record: Item | null,
): Promise<void> {
  const queryKey = getRecordsKey(resource);
  // A fetch that started before the write would restore the old collection, so it starts over.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  const updated = queryClient.setQueryData<Item[]>(queryKey, (records) =>
    records?.filter((other) => other.id !== id).concat(record ?? []),
  );
  if (wasFetching || !updated) void queryClient.invalidateQueries({ queryKey });
}
