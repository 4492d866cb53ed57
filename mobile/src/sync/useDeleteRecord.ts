import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/contexts/RuntimeContext';

import { type Resource, type StoredRecord, updateCachedRecord } from './resource';

/** Returns the function that deletes a record. It rejects when the record was not deleted. */
export function useDeleteRecord<Item extends StoredRecord>(resource: Resource<Item>): (id: string) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(id: string) {
      await resource.requestDelete(api, id);
      await updateCachedRecord(queryClient, resource, id, null);
    },
  }).mutateAsync;
}
