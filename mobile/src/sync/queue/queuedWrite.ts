import type { LocalFile } from '@/services/files';

export type UploadedFile = Required<Omit<LocalFile, 'uri'>>;

export type WriteOperation =
  /** `baseUpdatedAt` is the server's updatedAt of the edited record, and is absent for a new record. */
  { kind: 'put'; values: object; baseUpdatedAt?: string } | { kind: 'delete' } | { kind: 'upload'; file: UploadedFile };

/**
 * - pending: waits to be sent.
 * - failed: the server refused it.
 * - overwritten: it lost to a later edit.
 * - orphaned: its record was deleted on another device.
 */
export type WriteState = 'pending' | 'failed' | 'overwritten' | 'orphaned';

export type QueuedWrite = WriteOperation & {
  id: string;
  /** The replay order. */
  sequence: number;
  resourceName: string;
  recordId: string;
  /** Names the record on the Sync screen. */
  title: string;
  /** On the server's clock. A PUT sends it as updatedAt. */
  editedAt: string;
  state: WriteState;
  /** Tells the user why the write is not pending. */
  message?: string;
};

/** A conflict is kept only for the user to reapply or discard. It has no effect on what screens show. */
export function isConflict({ state }: QueuedWrite): boolean {
  return state === 'overwritten' || state === 'orphaned';
}

export function isPending({ state }: QueuedWrite): boolean {
  return state === 'pending';
}
