import { Directory, File, Paths } from 'expo-file-system';

export interface BlobInfo {
  name: string;
  sizeBytes: number;
}

/** Files in the app's private directory, which the system never clears. Paths are relative and use "/". */
export interface BlobStore {
  readBlob: (path: string) => Promise<Uint8Array | null>;
  /** An interrupted write never leaves partial content at `path`. */
  writeBlob: (path: string, content: Uint8Array) => Promise<void>;
  deleteBlob: (path: string) => Promise<void>;
  listBlobs: (directory: string) => Promise<BlobInfo[]>;
  deleteDirectory: (directory: string) => Promise<void>;
}

export const nativeBlobStore: BlobStore = {
  async readBlob(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },

  async writeBlob(path, content) {
    const partialFile = new File(Paths.document, `${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    await partialFile.move(new File(Paths.document, path), { overwrite: true });
  },

  async deleteBlob(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async listBlobs(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name, size }) => ({ name, sizeBytes: size ?? 0 })) : [];
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
