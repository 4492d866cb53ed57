import { isPending, type QueuedWrite } from './queue/queuedWrite';
import type { Resource, StoredRecord } from './resource';

/** Returns the server's `records` as they will be once the queued writes of `resource` have been applied. */
export function applyQueuedWrites<Item extends StoredRecord>(
  resource: Resource<Item>,
  records: Item[],
  writes: readonly QueuedWrite[],
): Item[] {
  const visibleWrites = writes.filter((write) => write.resourceName === resource.name && isVisible(write));
  if (visibleWrites.length === 0) return records;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const write of visibleWrites) {
    const id = write.recordId;
    const previous = recordsById.get(id);
    if (write.kind === 'delete') {
      recordsById.delete(id);
    } else if (write.kind === 'put' && resource.isCreatedByUpload) {
      if (previous) recordsById.set(id, { ...previous, ...write.values, updatedAt: write.editedAt });
    } else {
      const draft = { ...(write.kind === 'put' ? write.values : write.file), id, updatedAt: write.editedAt } as Item;
      recordsById.set(id, resource.completeDraft?.(draft, previous) ?? draft);
    }
  }
  return [...recordsById.values()];
}

/** A refused record stays on screen, so that the user can correct it. */
function isVisible(write: QueuedWrite): boolean {
  return isPending(write) || (write.state === 'failed' && write.kind !== 'delete');
}
