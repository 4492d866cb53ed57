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
    const storedSizes = await this.deleteOtherImages(paths);
    let retainedBytes = 0;
    let hasSkippedImage = false;

    for (const [index, path] of paths.entries()) {
      if (paths !== this.latestPaths) return 'downloading';
      try {
        retainedBytes += storedSizes.get(toBlobName(path)) ?? (await this.downloadImage(path));
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        hasSkippedImage = true;
      }
      if (retainedBytes > this.limitBytes) {
        await this.deleteOtherImages(paths.slice(0, index));
        return 'limitReached';
      }
    }
    return hasSkippedImage ? 'interrupted' : 'complete';
  }

  /** Resolves to the size of each remaining image, by blob name. */
  private async deleteOtherImages(paths: readonly string[]): Promise<Map<string, number>> {
    const blobs = await this.storage.retainBlobs(DIRECTORY, paths.map(toBlobName));
    this.store.setState({ usedBytes: blobs.reduce((total, { sizeBytes }) => total + sizeBytes, 0) });
    return new Map(blobs.map(({ name, sizeBytes }) => [name, sizeBytes]));
  }

  /** Resolves to the image's size in bytes. */
  private async downloadImage(path: string): Promise<number> {
    this.store.setState({ status: 'downloading' });
    const { content } = await this.api.downloadImageBytes(path);
    await this.storage.writeBlob(DIRECTORY, toBlobName(path), content);
    this.store.setState(({ usedBytes }) => ({ usedBytes: usedBytes + content.length }));
    return content.length;
  }
}

function toBlobName(path: string): string {
  return path.replace(/[^\w-]/g, '_');
}
