import type { StoredRecord, WritableResource } from './resource';
import { useSyncEngine } from './SyncProvider';
import { submitWrite } from './writeCommands';

export interface RecordWrite<Values> {
  /** From useRecordId, so that a retry cannot create a second record. */
  id: string;
  values: Values;
  /** The updatedAt of the record that the user edited. Omitted for a new record. */
  baseUpdatedAt?: string;
}

/** Returns the function that creates or replaces a record. It rejects when the record was neither saved nor queued. */
export function useSaveRecord<Item extends StoredRecord, Values>({
  name: resourceName,
}: WritableResource<Item, Values>): (write: RecordWrite<Values>) => Promise<void> {
  const engine = useSyncEngine();
  return ({ id, values, baseUpdatedAt }) =>
    submitWrite(engine, { resourceName, recordId: id }, { kind: 'put', values: values as object, baseUpdatedAt });
}
