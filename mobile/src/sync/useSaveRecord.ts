import { useMutation, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { useApi, useServices } from '@/contexts/RuntimeContext';

import { type StoredRecord, updateCachedRecord, type WritableResource } from './resource';

export interface RecordWrite<Values> {
  /** From useRecordId, so that a retry cannot create a second record. */
  id: string;
  values: Values;
  /** The updatedAt of the record that the user edited. Omitted for a new record. */
  baseUpdatedAt?: string;
}

/** Returns the function that creates or replaces a record. It rejects when the record was not saved. */
export function useSaveRecord<Item extends StoredRecord, Values>(
  resource: WritableResource<Item, Values>,
): (write: RecordWrite<Values>) => Promise<void> {
  const api = useApi();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ id, values, baseUpdatedAt }: RecordWrite<Values>) {
      const updatedAt = computeEditTime(clock.getCurrentTime(), baseUpdatedAt);
      const saved = await readBody(resource.requestPut(api, id, { ...values, updatedAt, baseUpdatedAt }));
      await updateCachedRecord(queryClient, resource, id, saved);
    },
  }).mutateAsync;
}

/** An edit is later than the record that it is based on, even when the device's clock is slow. */
export function computeEditTime(now: Date, baseUpdatedAt: string | undefined): string {
  return new Date(Math.max(now.getTime(), baseUpdatedAt ? Date.parse(baseUpdatedAt) + 1 : 0)).toISOString();
}
