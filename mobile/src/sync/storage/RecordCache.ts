import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { RECORDS_KEY } from '@/api/queryClient';
import { createMutex } from '@/utils/mutex';

import { getRecordsKey } from '../resource';
import { decodeValue, encodeValue } from './format';
import type { UserStorage } from './UserStorage';

const DIRECTORY = 'records';

/** Keeps the named collections of the query cache on the device. Each is a blob, since it can outgrow a row. */
export class RecordCache {
  /** `unsavedNames` lists the collections whose last write to the device failed. */
  readonly store = createStore(() => ({ isRestored: false, unsavedNames: [] as string[] }));
  private readonly savedCollections = new Map<string, unknown>();
  private readonly runExclusive = createMutex();

  constructor(
    private readonly storage: UserStorage,
    private readonly queryClient: QueryClient,
    private readonly names: readonly string[],
    private readonly sessionSignal: AbortSignal,
  ) {}

  /** Loads the stored collections as stale data, and saves every later change. */
  async restoreCollections(): Promise<void> {
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      const [root, name] = event.query.queryKey as string[];
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && root === RECORDS_KEY && name && this.names.includes(name)) void this.saveCollection(name);
    });
    this.sessionSignal.addEventListener('abort', unsubscribe);
    // A collection that cannot be read is fetched again, like one that was never stored.
    await Promise.allSettled(this.names.map((name) => this.restoreCollection(name)));
    this.store.setState({ isRestored: true });
  }

  /** Never rejects: the server has these records, so a failure is only reported in `unsavedNames`. */
  saveCollection(name: string): Promise<void> {
    return this.runExclusive(async () => {
      const records = this.queryClient.getQueryData(getRecordsKey({ name }));
      if (this.sessionSignal.aborted || records === undefined || records === this.savedCollections.get(name)) return;
      const otherNames = this.store.getState().unsavedNames.filter((other) => other !== name);
      try {
        await this.storage.writeBlob(DIRECTORY, name, encodeValue(records));
        this.savedCollections.set(name, records);
        this.store.setState({ unsavedNames: otherNames });
      } catch {
        this.store.setState({ unsavedNames: [...otherNames, name] });
      }
    });
  }

  async deleteCollections(): Promise<void> {
    await this.runExclusive(() => this.storage.retainBlobs(DIRECTORY, []));
  }

  private async restoreCollection(name: string): Promise<void> {
    const queryKey = getRecordsKey({ name });
    const content = await this.storage.readBlob(DIRECTORY, name);
    if (!content || this.sessionSignal.aborted || this.queryClient.getQueryData(queryKey) !== undefined) return;
    this.savedCollections.set(name, this.queryClient.setQueryData(queryKey, decodeValue<unknown[]>(content)));
    void this.queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}
