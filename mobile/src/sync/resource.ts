import type { QueryClient } from '@tanstack/react-query';

import type { Api } from '@/api/client';
import { fetchAllPages, type PageQuery, type PageRequest } from '@/api/paging';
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
  /** Its writes then change only the fields that they hold, and cannot create a record. */
  isCreatedByUpload?: boolean;
  requestPage: (api: Api, query: PageQuery) => PageRequest<Item>;
  requestDelete: (api: Api, id: string) => Promise<unknown>;
  /** Names a record on the Sync screen. The default is its `title` or `name`, or else the resource's name. */
  getTitle?(record: Item): string;
  /** Adds the fields that the server derives to `draft`, a queued write as `{id, ...values, updatedAt}`. */
  completeDraft?(draft: Item, previous: Item | undefined): Item;
}

export interface WritableResource<Item extends StoredRecord, Values> extends Resource<Item> {
  requestPut: (api: Api, id: string, body: Values & WriteTimes) => Promise<{ data?: Item }>;
  /** Adjusts the values of a conflict before they are written over `current`, or as a new record without it. */
  prepareReapply?(values: Values, current: Item | undefined, generateId: () => string): Values;
}

/** Any resource, as the write queue uses it. Method syntax lets a resource of specific types be assigned to it. */
export interface SyncedResource extends Resource<StoredRecord> {
  requestPut?(
    api: Api,
    id: string,
    body: WriteTimes,
  ): Promise<{ data?: StoredRecord & { overwrittenRecord?: StoredRecord } }>;
  prepareReapply?(values: object, current: StoredRecord | undefined, generateId: () => string): object;
}

export function buildRecordsQuery<Item extends StoredRecord>(
  api: Api,
  resource: Resource<Item>,
): { queryKey: readonly string[]; queryFn: () => Promise<Item[]> } {
  return {
    queryKey: getRecordsKey(resource),
    queryFn: () => fetchAllPages((query) => resource.requestPage(api, query)),
  };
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
