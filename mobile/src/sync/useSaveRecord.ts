import { useMutation } from '@tanstack/react-query';

import { readBody } from '@/api/client';

import { computeEditTime } from './editTime';
import { type StoredRecord, updateCachedRecord, type WritableResource } from './resource';
import { useSyncEngine } from './SyncProvider';
import { submitWrite } from './writeCommands';

export { computeEditTime };

export interface RecordWrite<Values> {
  /** From useRecordId, so that a retry cannot create a second record. */
  id: string;
  values: Values;
  /** The updatedAt of the record that the user edited. Omitted for a new record. */
  baseUpdatedAt?: string;
}

/**
 * Returns the function that creates or replaces a record. It rejects when the record was neither saved nor queued.
 * A resource that is not registered is never stored on the device, so its writes need a connection.
 */
export function useSaveRecord<Item extends StoredRecord, Values>(
  resource: WritableResource<Item, Values>,
): (write: RecordWrite<Values>) => Promise<void> {
  const engine = useSyncEngine();
  const { api, queryClient, serverClock } = engine.runtime;
  return useMutation({
    async mutationFn({ id, values, baseUpdatedAt }: RecordWrite<Values>) {
      if (engine.hasResource(resource)) {
        const target = { resourceName: resource.name, recordId: id };
        return submitWrite(engine, target, { kind: 'put', values: values as object, baseUpdatedAt });
      }
      const updatedAt = computeEditTime(await serverClock.getCurrentTime(), baseUpdatedAt);
      const saved = await readBody(resource.requestPut(api, id, { ...values, updatedAt, baseUpdatedAt }));
      await updateCachedRecord(queryClient, resource, id, saved);
    },
  }).mutateAsync;
}
