import { hashKey } from '@tanstack/react-query';

import { type Api, readBody } from '@/api/client';
import { hasStatus } from '@/api/errors';
import type { UploadOptions } from '@/api/transfers';
import type { Files } from '@/services/files';
import { buildFileName } from '@/utils/fileNames';

import type { StoredRecord, SyncedResource } from '../resource';
import type { QueuedWrite } from './queuedWrite';
import type { WriteQueue } from './WriteQueue';

/** The base of a new record precedes every version, so the server reports whichever one the write replaces. */
const NEW_RECORD_BASE = new Date(0).toISOString();

export interface WriteResult {
  /** Null when the record no longer exists. */
  saved: StoredRecord | null;
  /** Another device's version, which this device never saw and the write replaced. */
  overwritten?: StoredRecord;
}

interface SendContext extends Pick<UploadOptions, 'signal' | 'onProgress'> {
  api: Api;
  files: Files;
  queue: WriteQueue;
  resource: SyncedResource;
}

export async function sendWrite(write: QueuedWrite, context: SendContext): Promise<WriteResult> {
  try {
    if (write.kind === 'put') return await sendPut(write, context);
    if (write.kind === 'upload') return await sendUpload(write, context);
    await context.resource.requestDelete(context.api, write.recordId);
    return { saved: null };
  } catch (error) {
    // The user has since deleted the file, so neither a repeated upload nor an edit has anything to restore.
    if (context.resource.isCreatedByUpload && hasStatus(error, 410)) return { saved: null };
    throw error;
  }
}

async function sendPut(write: QueuedWrite & { kind: 'put' }, { api, resource }: SendContext): Promise<WriteResult> {
  if (!resource.requestPut) throw new Error(`resource ${resource.name} has no requestPut`);
  const body = { ...write.values, updatedAt: write.editedAt, baseUpdatedAt: write.baseUpdatedAt ?? NEW_RECORD_BASE };
  const { overwrittenRecord, ...saved } = await readBody(resource.requestPut(api, write.recordId, body));
  // A replay can replace its own first attempt, which differs only in updatedAt.
  const isUnchanged = hashKey([{ ...overwrittenRecord, updatedAt: saved.updatedAt }]) === hashKey([saved]);
  return { saved, overwritten: isUnchanged ? undefined : overwrittenRecord };
}

async function sendUpload(
  { recordId, file: { name, mimeType } }: QueuedWrite & { kind: 'upload' },
  { api, files, queue, signal, onProgress }: SendContext,
): Promise<WriteResult> {
  const content = await queue.readUploadContent(recordId);
  if (!content) throw new Error(`upload of recordId ${recordId} has no stored content`);
  const writer = files.createTemporaryFile(buildFileName(recordId, mimeType), mimeType);
  writer.write(content);
  const file = writer.close();
  try {
    return { saved: await api.uploadFile('/files', file, { fields: { id: recordId, name }, signal, onProgress }) };
  } finally {
    files.deleteFile(file);
  }
}
