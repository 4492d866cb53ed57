import { createStore } from 'zustand';

import { createMutex } from '@/utils/mutex';

import type { QueuedWrite } from './queuedWrite';
import type { UserStorage } from '../storage/UserStorage';

const TABLE = 'queue';
const UPLOAD_DIRECTORY = 'uploads';

export interface QueueState {
  /** In replay order. A write is here only once it is on the device. */
  writes: readonly QueuedWrite[];
  /** The writes whose form is waiting for the server's answer. Screens do not show them yet. */
  awaitedIds: readonly string[];
  /** Rows that are damaged or that a newer version of the app wrote. They stay on the device. */
  unreadableCount: number;
}

/** The durable list of writes: one row for each, and one blob for the content of each upload. */
export class WriteQueue {
  readonly store = createStore<QueueState>(() => ({ writes: [], awaitedIds: [], unreadableCount: 0 }));
  private readonly runExclusive = createMutex();
  private isRestored = false;

  constructor(private readonly storage: UserStorage) {}

  get writes(): readonly QueuedWrite[] {
    return this.store.getState().writes;
  }

  /** Reads the stored writes, unless an earlier call has. */
  restoreWrites(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.isRestored) return;
      const rows = await this.storage.readRows<QueuedWrite>(TABLE);
      const writes = rows.filter((row) => row !== undefined).sort((first, second) => first.sequence - second.sequence);
      const unreadableCount = rows.length - writes.length;
      // A restart between writing an upload's content and its row leaves content that no write refers to.
      if (unreadableCount === 0)
        await this.storage.retainBlobs(
          UPLOAD_DIRECTORY,
          writes.map(({ recordId }) => recordId),
        );
      this.isRestored = true;
      this.store.setState({ writes, unreadableCount });
    });
  }

  /** Stores the difference that `transform` makes. Rows are deleted last, so an interruption can only repeat a write. */
  async updateWrites(transform: (writes: readonly QueuedWrite[]) => readonly QueuedWrite[]): Promise<void> {
    await this.restoreWrites();
    await this.runExclusive(async () => {
      const previousWrites = new Set(this.writes);
      const writes = transform(this.writes);
      const retainedIds = new Set(writes.map(({ id }) => id));
      for (const write of writes) {
        if (!previousWrites.has(write)) await this.storage.writeRow(TABLE, write.id, write);
      }
      const removedWrites = this.writes.filter(({ id }) => !retainedIds.has(id));
      for (const { id } of removedWrites) await this.storage.deleteRow(TABLE, id);
      this.store.setState({ writes });
      for (const { kind, recordId } of removedWrites) {
        if (kind !== 'put') await this.storage.deleteBlob(UPLOAD_DIRECTORY, recordId);
      }
    });
  }

  setAwaited(id: string, isAwaited: boolean): void {
    this.store.setState(({ awaitedIds }) => ({
      awaitedIds: isAwaited ? [...awaitedIds, id] : awaitedIds.filter((other) => other !== id),
    }));
  }

  async writeUploadContent(recordId: string, content: Uint8Array): Promise<void> {
    await this.restoreWrites();
    await this.storage.writeBlob(UPLOAD_DIRECTORY, recordId, content);
  }

  readUploadContent(recordId: string): Promise<Uint8Array | null> {
    return this.storage.readBlob(UPLOAD_DIRECTORY, recordId);
  }
}
