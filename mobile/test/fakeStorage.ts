import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/services/cipher';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 ** 2;
const ANDROID_TOTAL_LIMIT_BYTES = 6 * 1024 ** 2;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const fakeCipher: Cipher = {
  async encrypt(key, plaintext) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt(key, ciphertext) {
    const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, NONCE_BYTE_COUNT));
    decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
    const body = ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(body), decipher.final()]));
  },
};

/** Enforces the default limits of AsyncStorage on Android. */
export function createInMemoryKeyValueStore() {
  const rows = new Map<string, string>();
  return {
    rows,
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: jest.fn(async (key: string, value: string) => {
      const totalBytes = [...rows.values()].reduce((total, row) => total + row.length, value.length);
      if (value.length > ANDROID_ROW_LIMIT_BYTES || totalBytes > ANDROID_TOTAL_LIMIT_BYTES) {
        throw new Error(`row ${key} of ${value.length} bytes exceeds a storage limit`);
      }
      rows.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => void rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
  };
}

export function createInMemoryBlobStore() {
  const blobs = new Map<string, Uint8Array>();
  const listEntries = (directory: string) => [...blobs].filter(([path]) => path.startsWith(`${directory}/`));
  return {
    blobs,
    readBlob: async (path: string) => blobs.get(path) ?? null,
    writeBlob: jest.fn(async (path: string, content: Uint8Array) => void blobs.set(path, content)),
    deleteBlob: async (path: string) => void blobs.delete(path),
    listBlobs: async (directory: string) =>
      listEntries(directory).map(([path, { length }]) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: length,
      })),
    deleteDirectory: async (directory: string) => listEntries(directory).forEach(([path]) => blobs.delete(path)),
  };
}
