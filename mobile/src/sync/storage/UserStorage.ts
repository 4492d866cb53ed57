import { fromByteArray, toByteArray } from 'base64-js';

import { UserFacingError } from '@/api/errors';
import type { BlobInfo } from '@/services/blobStore';
import type { Services } from '@/services/services';

import { decodeValue, encodeValue } from './format';

const KEY_BYTE_COUNT = 32;

export class StorageError extends UserFacingError {
  constructor(cause: unknown) {
    super('device storage failed', 'This phone couldn’t save that. Free up some space and try again.', { cause });
  }
}

/** Returns a key-value store key or a blob path that is erased with the user's storage. */
export function getUserPath(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

/** One user's rows and blobs on this device, encrypted with a key that never leaves its secure store. */
export class UserStorage {
  private readonly keyName: string;
  private key: Promise<Uint8Array> | null = null;
  private isErased = false;

  constructor(
    private readonly services: Services,
    private readonly userId: string,
  ) {
    this.keyName = `capnora.storageKey.v1.${userId}`;
  }

  /** Resolves to every row of `table`. A row that is damaged or has an unknown format is undefined. */
  async readRows<Row>(table: string): Promise<(Row | undefined)[]> {
    const { cipher, keyValueStore } = this.services;
    const key = await this.getKey();
    const rowKeys = await this.listRowKeys(`${table}/`);
    const storedRows = await Promise.all(rowKeys.map((rowKey) => keyValueStore.getItem(rowKey)));
    const results = await Promise.allSettled(
      storedRows.map(async (stored) => decodeValue<Row>(await cipher.decrypt(key, toByteArray(stored ?? '')))),
    );
    return results.map((result) => (result.status === 'fulfilled' ? result.value : undefined));
  }

  writeRow(table: string, id: string, row: unknown): Promise<void> {
    return this.writeEncrypted(encodeValue(row), (ciphertext) =>
      this.services.keyValueStore.setItem(this.getPath(`${table}/${id}`), fromByteArray(ciphertext)),
    );
  }

  deleteRow(table: string, id: string): Promise<void> {
    return this.services.keyValueStore.removeItem(this.getPath(`${table}/${id}`));
  }

  async readBlob(directory: string, name: string): Promise<Uint8Array | null> {
    const key = await this.getKey();
    const ciphertext = await this.services.blobStore.readBlob(this.getPath(`${directory}/${name}`));
    return ciphertext && this.services.cipher.decrypt(key, ciphertext);
  }

  writeBlob(directory: string, name: string, content: Uint8Array): Promise<void> {
    return this.writeEncrypted(content, (ciphertext) =>
      this.services.blobStore.writeBlob(this.getPath(`${directory}/${name}`), ciphertext),
    );
  }

  deleteBlob(directory: string, name: string): Promise<void> {
    return this.services.blobStore.deleteBlob(this.getPath(`${directory}/${name}`));
  }

  /** Deletes every blob of `directory` that is not in `names`, and resolves to those that remain. */
  async retainBlobs(directory: string, names: readonly string[]): Promise<BlobInfo[]> {
    const retainedNames = new Set(names);
    const blobs = await this.services.blobStore.listBlobs(this.getPath(directory));
    const unusedBlobs = blobs.filter(({ name }) => !retainedNames.has(name));
    await Promise.all(unusedBlobs.map(({ name }) => this.deleteBlob(directory, name)));
    return blobs.filter(({ name }) => retainedNames.has(name));
  }

  /** Deletes the key and the data, and refuses every later write. */
  async eraseAll(): Promise<void> {
    this.isErased = true;
    await Promise.all([this.services.secureStore.deleteItem(this.keyName), this.deleteData()]);
  }

  private async writeEncrypted(plaintext: Uint8Array, write: (ciphertext: Uint8Array) => Promise<void>): Promise<void> {
    try {
      const ciphertext = await this.services.cipher.encrypt(await this.getKey(), plaintext);
      if (this.isErased) throw new Error(`storage of userId ${this.userId} is erased`);
      await write(ciphertext);
    } catch (error) {
      throw new StorageError(error);
    }
  }

  private getKey(): Promise<Uint8Array> {
    this.key ??= this.loadKey().catch((error: unknown) => {
      // The secure store rejects while the phone is locked, so the next call tries again.
      this.key = null;
      throw new StorageError(error);
    });
    return this.key;
  }

  private async loadKey(): Promise<Uint8Array> {
    const { random, secureStore } = this.services;
    const storedKey = await secureStore.getItem(this.keyName);
    if (storedKey !== null) return toByteArray(storedKey);
    // Data without a key was restored from a backup of another device and cannot be decrypted.
    await this.deleteData();
    const key = random.generateBytes(KEY_BYTE_COUNT);
    await secureStore.setItem(this.keyName, fromByteArray(key));
    return key;
  }

  private async deleteData(): Promise<void> {
    const { blobStore, keyValueStore } = this.services;
    await Promise.all((await this.listRowKeys('')).map((rowKey) => keyValueStore.removeItem(rowKey)));
    await blobStore.deleteDirectory(`users/${this.userId}`);
  }

  private async listRowKeys(prefix: string): Promise<string[]> {
    return (await this.services.keyValueStore.getAllKeys()).filter((key) => key.startsWith(this.getPath(prefix)));
  }

  private getPath(name: string): string {
    return getUserPath(this.userId, name);
  }
}
