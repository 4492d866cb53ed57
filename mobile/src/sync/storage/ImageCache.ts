import { createStore } from 'zustand';

import type { Api } from '@/api/client';
import { HttpError } from '@/api/errors';
import { formatDataUri } from '@/utils/dataUri';
import { createMutex } from '@/utils/mutex';

import { StorageError, type UserStorage } from './UserStorage';

export const IMAGE_CACHE_LIMIT_BYTES = 200 * 1024 ** 2;

const DIRECTORY = 'images';

export interface ImageCacheState {
  status: 'downloading' | 'complete' | 'interrupted' | 'limitReached' | 'storageFailed';
  usedBytes: number;
}

/** Keeps chosen thumbnails and page images on the device, by their API path. */
export class ImageCache {
  readonly store = createStore<ImageCacheState>(() => ({ status: 'interrupted', usedBytes: 0 }));
  private readonly runExclusive = createMutex();
  private latestPaths: readonly string[] = [];

  constructor(
    private readonly storage: UserStorage,
    private readonly api: Api,
    private readonly limitBytes = IMAGE_CACHE_LIMIT_BYTES,
  ) {}

  /** Resolves to a data URI, or to null when the image has to be downloaded. */
  async readImage(path: string): Promise<string | null> {
    const content = await this.storage.readBlob(DIRECTORY, toBlobName(path)).catch(() => null);
    return content && formatDataUri('image/jpeg', content);
  }

  /** Deletes every other image, then downloads `paths` in order up to the limit. The outcome is in `store`. */
  retainImages(paths: readonly string[]): Promise<void> {
    this.latestPaths = paths;
    return this.runExclusive(async () => {
      try {
        this.store.setState({ status: await this.downloadMissingImages(paths) });
      } catch (error) {
        this.store.setState({ status: error instanceof StorageError ? 'storageFailed' : 'interrupted' });
      }
    });
  }

  private async downloadMissingImages(paths: readonly string[]): Promise<ImageCacheState['status']> {
    const blobs = await this.storage.retainBlobs(DIRECTORY, paths.map(toBlobName));
    const storedNames = new Set(blobs.map(({ name }) => name));
    let usedBytes = blobs.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    let hasSkippedImage = false;
    this.store.setState({ status: 'downloading', usedBytes });

    for (const path of paths.filter((candidate) => !storedNames.has(toBlobName(candidate)))) {
      if (paths !== this.latestPaths) return 'downloading';
      try {
        const { content } = await this.api.downloadBytes(path);
        usedBytes += content.length;
        if (usedBytes > this.limitBytes) return 'limitReached';
        await this.storage.writeBlob(DIRECTORY, toBlobName(path), content);
        this.store.setState({ usedBytes });
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        hasSkippedImage = true;
      }
    }
    return hasSkippedImage ? 'interrupted' : 'complete';
  }
}

function toBlobName(path: string): string {
  return path.replace(/[^\w-]/g, '_');
}
