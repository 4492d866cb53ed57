import { useMutation } from '@tanstack/react-query';

import { type Resource, type StoredRecord, updateCachedRecord } from './resource';
import { useSyncEngine } from './SyncProvider';
import { submitWrite } from './writeCommands';

/** Returns the function that deletes a record. It rejects when the deletion was neither applied nor queued. */
export function useDeleteRecord<Item extends StoredRecord>(resource: Resource<Item>): (id: string) => Promise<void> {
  const engine = useSyncEngine();
  const { api, queryClient } = engine.runtime;
  return useMutation({
    async mutationFn(id: string) {
      if (engine.hasResource(resource)) {
        return submitWrite(engine, { resourceName: resource.name, recordId: id }, { kind: 'delete' });
      }
      await resource.requestDelete(api, id);
      await updateCachedRecord(queryClient, resource, id, null);
    },
  }).mutateAsync;
}
