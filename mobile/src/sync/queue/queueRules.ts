import { HttpError } from '@/api/errors';

import { computeEditTime } from '../editTime';
import type { StoredRecord } from '../resource';
import { isConflict, isPending, type QueuedWrite, type WriteState } from './queuedWrite';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;
const TRANSIENT_STATUSES = [401, 408, 429];
const CONFLICT_STATES: Record<string, WriteState> = { stale_write: 'overwritten', record_deleted: 'orphaned' };

type Writes = readonly QueuedWrite[];

/** Adds `write` at the end. An edit of an unsent edit inherits its base, the last version seen from the server. */
export function appendWrite(writes: Writes, write: QueuedWrite): Writes {
  const appended = { ...write, sequence: (writes.at(-1)?.sequence ?? 0) + 1 };
  if (appended.kind === 'put') {
    const { recordId, baseUpdatedAt } = appended;
    const parent = writes.find(
      (other) => other.recordId === recordId && other.editedAt === baseUpdatedAt && !isConflict(other),
    );
    if (parent?.kind === 'put') appended.baseUpdatedAt = parent.baseUpdatedAt;
  }
  return [...writes, appended];
}

export function removeWrite(writes: Writes, id: string): Writes {
  return writes.filter((write) => write.id !== id);
}

export function replaceWrite(writes: Writes, replacement: QueuedWrite): Writes {
  return writes.map((write) => (write.id === replacement.id ? replacement : write));
}

/** Returns the first pending write that is not in `deferredIds` and depends on no unsent write. */
export function findNextWrite(writes: Writes, deferredIds: ReadonlySet<string>): QueuedWrite | undefined {
  const blockedRecordIds: string[] = [];
  for (const write of writes) {
    const isBlocked = deferredIds.has(write.id) || blockedRecordIds.some((id) => dependsOnRecord(write, id));
    if (isPending(write) && !isBlocked) return write;
    if (isPending(write) || write.kind === 'upload') blockedRecordIds.push(write.recordId);
  }
  return undefined;
}

/** Ids are UUIDs, so an occurrence anywhere in the values is a reference, whatever the field is called. */
function dependsOnRecord(write: QueuedWrite, recordId: string): boolean {
  return write.kind === 'put' && (write.recordId === recordId || JSON.stringify(write.values).includes(recordId));
}

/** Removes `sent` with the earlier writes that it supersedes, and bases later edits of its record on `saved`. */
export function confirmWrite(
  writes: Writes,
  sent: QueuedWrite,
  saved: StoredRecord | null,
  overwritten?: StoredRecord,
): Writes {
  return writes.flatMap((write): QueuedWrite[] => {
    if (write.id === sent.id) return overwritten ? [buildOverwrittenWrite(sent, overwritten)] : [];
    if (write.recordId !== sent.recordId || isConflict(write)) return [write];
    if (write.sequence < sent.sequence) return [];
    if (write.kind !== 'put' || !saved) return [write];
    // The server dates an upload by its arrival, which would make an edit that waited for it stale.
    const editedAt =
      sent.kind === 'upload' ? computeEditTime(new Date(write.editedAt), saved.updatedAt) : write.editedAt;
    return [{ ...write, editedAt, baseUpdatedAt: saved.updatedAt }];
  });
}

/** Keeps the other device's edit that `sent` replaced. */
function buildOverwrittenWrite(sent: QueuedWrite, { id, updatedAt, ...values }: StoredRecord): QueuedWrite {
  const message = 'Your later edit on this phone replaced this one from another device.';
  return { ...sent, kind: 'put', recordId: id, values, editedAt: updatedAt, state: 'overwritten', message };
}

export function refuseWrite(write: QueuedWrite, error: HttpError): QueuedWrite {
  const conflictState = write.kind === 'put' ? CONFLICT_STATES[error.code] : undefined;
  return { ...write, state: conflictState ?? 'failed', message: error.userMessage };
}

/** An upload that a queued record refers to becomes a delete, whose tombstone makes the server drop the reference. */
export function discardWrite(writes: Writes, id: string): Writes {
  const write = writes.find((candidate) => candidate.id === id);
  if (write?.kind !== 'upload' || !writes.some((other) => dependsOnRecord(other, write.recordId))) {
    return removeWrite(writes, id);
  }
  return replaceWrite(writes, { ...write, kind: 'delete', state: 'pending', message: undefined });
}

/** Reports whether the API itself rejected the write. A proxy's or a captive portal's reply has no problem code. */
export function isRefusal(error: unknown): error is HttpError {
  return (
    error instanceof HttpError &&
    error.status < 500 &&
    error.code !== 'unknown' &&
    !TRANSIENT_STATUSES.includes(error.status)
  );
}

export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
