import type { Api } from '@/api/client';
import { invalidateDerivedQueries } from '@/api/queryClient';
import type { Runtime } from '@/contexts/runtime';
import { formatDataUri } from '@/utils/dataUri';

import { applyQueuedWrites } from './localRecords';
import { Replayer } from './queue/Replayer';
import { sendWrite } from './queue/sendWrite';
import { WriteQueue } from './queue/WriteQueue';
import {
  buildRecordsQuery,
  getRecordsKey,
  type Resource,
  type StoredRecord,
  type SyncedResource,
  updateCachedRecord,
} from './resource';
import { DraftStore } from './storage/DraftStore';
import { ImageCache } from './storage/ImageCache';
import { RecordCache } from './storage/RecordCache';
import { UserStorage } from './storage/UserStorage';

/** The stored collections that the user does not edit. */
const READ_ONLY_NAMES = ['catalog', 'missingItems'];

/** The caches and the write queue of one session. Once stopped, it sends nothing and leaves the query cache alone. */
export class SyncEngine {
  readonly queue: WriteQueue;
  readonly replayer: Replayer;
  readonly recordCache: RecordCache;
  readonly imageCache: ImageCache;
  readonly draftStore: DraftStore;
  private readonly api: Api;
  private readonly storage: UserStorage;
  private readonly sessionController = new AbortController();

  constructor(
    readonly runtime: Runtime,
    private readonly resources: readonly SyncedResource[],
    private readonly userId: string,
  ) {
    const { services, queryClient } = runtime;
    const sessionSignal = this.sessionController.signal;
    const cachedNames = [...READ_ONLY_NAMES, ...resources.map(({ name }) => name)];
    this.api = runtime.api.restrictToUser(userId);
    this.storage = new UserStorage(services, userId);
    this.queue = new WriteQueue(this.storage);
    this.recordCache = new RecordCache(this.storage, queryClient, cachedNames, sessionSignal);
    this.imageCache = new ImageCache(this.storage, this.api);
    this.draftStore = new DraftStore(this.storage);
    this.replayer = new Replayer({
      queue: this.queue,
      sessionSignal,
      applyWrite: async (write, signal, onProgress) => {
        const { api, queue } = this;
        const resource = this.getResource(write.resourceName);
        const result = await sendWrite(write, { api, queue, resource, files: services.files, signal, onProgress });
        if (sessionSignal.aborted) throw new Error(`session ended before write ${write.id} was confirmed`);
        await updateCachedRecord(queryClient, resource, write.recordId, result.saved);
        await this.recordCache.saveCollection(resource.name);
        return result;
      },
      onConflict: ({ resourceName: name }) => void queryClient.invalidateQueries({ queryKey: getRecordsKey({ name }) }),
      onReplayed: () => void invalidateDerivedQueries(queryClient),
    });
  }

  /** Restores what the device holds, then replays the queue now and whenever the app resumes. */
  async start(): Promise<void> {
    const { sessionStore, resumeListeners } = this.runtime;
    const replayWrites = (): void => void this.replayer.replayWrites();
    resumeListeners.add(replayWrites);
    const unsubscribeFromSession = sessionStore.subscribe(({ session }) => {
      if (session?.user.id === this.userId) return;
      this.stop();
      // The session may have been revoked, so only the queue and the drafts stay: the server has everything else.
      void Promise.allSettled([this.recordCache.deleteCollections(), this.imageCache.retainImages([])]);
    });
    this.sessionController.signal.addEventListener('abort', () => {
      resumeListeners.delete(replayWrites);
      unsubscribeFromSession();
    });
    // The replayer repeats a restoration of the queue that fails here.
    await Promise.allSettled([this.queue.restoreWrites(), this.recordCache.restoreCollections()]);
    await this.replayer.replayWrites();
  }

  stop(): void {
    this.sessionController.abort();
  }

  async fetchStaleCollections(): Promise<void> {
    if (this.sessionController.signal.aborted) return;
    const { queryClient, api } = this.runtime;
    await Promise.all(this.resources.map((resource) => queryClient.prefetchQuery(buildRecordsQuery(api, resource))));
  }

  /** Stops, and erases everything that the device holds for the user, unsent writes included. */
  eraseStorage(): Promise<void> {
    this.stop();
    return this.storage.eraseAll();
  }

  getResource(name: string): SyncedResource {
    const resource = this.resources.find((candidate) => candidate.name === name);
    if (!resource) throw new Error(`resource ${name} is not registered`);
    return resource;
  }

  /** Returns the record as screens show it, with queued writes applied. */
  findLocalRecord<Item extends StoredRecord>(resource: Resource<Item>, id: string): Item | undefined {
    const records = this.runtime.queryClient.getQueryData<Item[]>(getRecordsKey(resource)) ?? [];
    return applyQueuedWrites(resource, records, this.queue.writes).find((record) => record.id === id);
  }

  /** Resolves to the data URI of an image that the device holds. A queued photo is its own thumbnail and page. */
  async readLocalImage(path: string): Promise<string | null> {
    const upload = this.queue.writes.find(({ recordId }) => path.startsWith(`/files/${recordId}/`));
    if (upload?.kind !== 'upload') return this.imageCache.readImage(path);
    const content = await this.queue.readUploadContent(upload.recordId);
    return content && formatDataUri(upload.file.mimeType, content);
  }
}
