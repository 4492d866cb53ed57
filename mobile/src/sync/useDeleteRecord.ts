import { useSyncEngine } from './SyncProvider';
import { submitWrite } from './writeCommands';

/** Returns the function that deletes a record. It rejects when the deletion was neither applied nor queued. */
export function useDeleteRecord(resource: { name: string }): (id: string) => Promise<void> {
  const engine = useSyncEngine();
  return (id) => submitWrite(engine, { resourceName: resource.name, recordId: id }, { kind: 'delete' });
}
