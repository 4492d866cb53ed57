import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { hasOpenCameraSession, IMAGE_PICKER_DIRECTORY } from './cameraSession';
import { nativeRandom } from './random';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes?: number;
}

interface FileWriter {
  write: (chunk: Uint8Array) => void;
  close: () => LocalFile;
}

interface FileUpload {
  url: string;
  file: LocalFile;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Files {
  /** Creates a plaintext file for another app to read. `name` must be a valid file name. */
  createTemporaryFile: (name: string, mimeType: string) => FileWriter;
  readFile: (file: LocalFile) => Promise<Uint8Array>;
  deleteFile: (file: LocalFile) => void;
  /** Deletes temporary files and the copies that pickers made, optionally except what `recoverPhoto` needs. */
  deleteTemporaryFiles: (options?: { keepsRecoverablePhoto: boolean }) => void;
  /** Sends a multipart request and resolves for any HTTP status. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
}

const EXPORT_DIRECTORY = 'exports';
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'DocumentPicker', IMAGE_PICKER_DIRECTORY, 'ImageManipulator', 'Print'];

export const nativeFiles: Files = {
  createTemporaryFile(name, mimeType) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, nativeRandom.generateId(), name);
    file.create({ intermediates: true });
    const handle = file.open();
    return {
      write: (chunk) => handle.writeBytes(chunk),
      close() {
        handle.close();
        return { uri: file.uri, name, mimeType, sizeBytes: file.size };
      },
    };
  },

  readFile: ({ uri }) => new File(uri).bytes(),

  deleteFile({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  deleteTemporaryFiles(options) {
    for (const name of TEMPORARY_DIRECTORIES) {
      if (name === IMAGE_PICKER_DIRECTORY && options?.keepsRecoverablePhoto && hasOpenCameraSession()) continue;
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },

  uploadFile: ({ url, file, fields, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session waits for a connection instead of failing.
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
