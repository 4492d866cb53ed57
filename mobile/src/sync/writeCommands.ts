import { ConnectionError, UserFacingError } from '@/api/errors';
import { formatIdentifier } from '@/utils/identifiers';

import { computeEditTime } from './editTime';
import { isConflict, type QueuedWrite, type UploadedFile, type WriteOperation } from './queue/queuedWrite';
import { appendWrite, discardWrite, removeWrite, replaceWrite } from './queue/queueRules';
import type { WaitOptions } from './queue/Replayer';
import type { StoredRecord, SyncedResource } from './resource';
import type { SyncEngine } from './SyncEngine';

/** Limits how long a form waits behind earlier writes, such as a large upload. */
const ANSWER_TIMEOUT_MS = 10_000;

interface WriteTarget {
  resourceName: string;
  recordId: string;
}

/** Resolves once the write is on the server or in the queue. It rejects with a refusal or a StorageError. */
export async function submitWrite(engine: SyncEngine, target: WriteTarget, operation: WriteOperation): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ANSWER_TIMEOUT_MS);
  try {
    await enqueueWrite(engine, await buildWrite(engine, target, operation), { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

/** Like submitWrite, for content already given to `queue.writeUploadContent`. The write's id is the document's. */
export async function submitUpload(
  engine: SyncEngine,
  target: WriteTarget,
  file: UploadedFile,
  options: WaitOptions,
): Promise<void> {
  const write = await buildWrite(engine, target, { kind: 'upload', file });
  await enqueueWrite(engine, { ...write, id: target.recordId }, options);
}

export async function retryWrite({ queue, replayer }: SyncEngine, write: QueuedWrite): Promise<void> {
  await queue.updateWrites((writes) => replaceWrite(writes, { ...write, state: 'pending', message: undefined }));
  void replayer.replayWrites();
}

/** Queues the values of a conflict as a new edit, or as a new record when its record has been deleted. */
export async function reapplyWrite(engine: SyncEngine, conflict: QueuedWrite): Promise<void> {
  if (conflict.kind !== 'put') throw new Error(`write ${conflict.id} of kind ${conflict.kind} cannot be reapplied`);
  const { generateId } = engine.runtime.services.random;
  const resource = engine.getResource(conflict.resourceName);
  const recordId = conflict.state === 'orphaned' ? generateId() : conflict.recordId;
  const current = engine.findLocalRecord(resource, recordId);
  const values = resource.prepareReapply?.(conflict.values, current, generateId) ?? conflict.values;
  const target = { resourceName: resource.name, recordId };
  const write = await buildWrite(engine, target, { kind: 'put', values, baseUpdatedAt: current?.updatedAt });
  // Reusing the id replaces the conflict's row in one storage write.
  await engine.queue.updateWrites((writes) =>
    appendWrite(removeWrite(writes, conflict.id), { ...write, id: conflict.id }),
  );
  void engine.replayer.replayWrites();
}

export async function cancelWrite({ queue, replayer }: SyncEngine, writeId: string): Promise<void> {
  await queue.updateWrites((writes) => discardWrite(writes, writeId));
  replayer.abortRequest(writeId);
  void replayer.replayWrites();
}

/** Resolves once the server has every queued write of the records and resources, and rejects when one cannot be sent. */
export async function waitForWrites(
  { queue, replayer, runtime }: SyncEngine,
  recordIds: readonly string[],
  resourceNames: readonly string[] = [],
): Promise<void> {
  const findUnsentWrite = (): QueuedWrite | undefined =>
    queue.writes.find(
      (write) =>
        (recordIds.includes(write.recordId) || resourceNames.includes(write.resourceName)) && !isConflict(write),
    );
  if (findUnsentWrite()) await replayer.replayWrites();
  const unsent = findUnsentWrite();
  if (!unsent) return;
  if (!runtime.connectivity.isOnline) throw new ConnectionError();
  throw new UserFacingError(
    `write ${unsent.id} is ${unsent.state}`,
    `Your change to ${unsent.title} hasn’t synced yet. Check it in Settings, under Sync, then try again.`,
  );
}

async function enqueueWrite(
  { queue, replayer, runtime }: SyncEngine,
  write: QueuedWrite,
  options: WaitOptions,
): Promise<void> {
  const { isOnline } = runtime.connectivity;
  queue.setAwaited(write.id, true);
  try {
    await queue.updateWrites((writes) => appendWrite(writes, write));
    if (isOnline) await replayer.waitForAnswer(write.id, options);
    else void replayer.replayWrites();
  } finally {
    queue.setAwaited(write.id, false);
  }
}

async function buildWrite(engine: SyncEngine, target: WriteTarget, operation: WriteOperation): Promise<QueuedWrite> {
  const { serverClock, services } = engine.runtime;
  const resource = engine.getResource(target.resourceName);
  const baseUpdatedAt = operation.kind === 'put' ? operation.baseUpdatedAt : undefined;
  const editedAt = computeEditTime(await serverClock.getCurrentTime(), baseUpdatedAt);
  const record =
    operation.kind === 'delete'
      ? engine.findLocalRecord(resource, target.recordId)
      : { ...(operation.kind === 'put' ? operation.values : operation.file), id: target.recordId, updatedAt: editedAt };
  const title = (record && getRecordTitle(resource, record)) ?? formatIdentifier(resource.name);
  return { ...operation, ...target, id: services.random.generateId(), sequence: 0, title, editedAt, state: 'pending' };
}

function getRecordTitle(
  resource: SyncedResource,
  record: StoredRecord & { title?: string; name?: string },
): string | undefined {
  return resource.getTitle?.(record) ?? record.title ?? record.name;
}
