import type { Files } from '@/services/files';
import type { Sharing } from '@/services/sharing';

/** Files are object URLs. */
export const browserFiles: Files = {
  createTemporaryFile(name, mimeType) {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      write: (chunk) => void chunks.push(chunk.slice()),
      close() {
        const blob = new Blob(chunks, { type: mimeType });
        return { uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
      },
    };
  },

  readFile: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  deleteFile: ({ uri }) => URL.revokeObjectURL(uri),

  deleteTemporaryFiles: () => undefined,

  async uploadFile({ url, file, fields, headers, signal, onProgress }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await (await fetch(file.uri)).blob(), file.name);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.addEventListener('progress', (event) => onProgress(event.loaded / event.total));
      request.addEventListener('load', () => resolve({ status: request.status, body: request.responseText }));
      request.addEventListener('loadend', () => reject(new Error(`upload to ${url} ended without a response`)));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};

/** Sharing a file downloads it, and sharing text copies it. */
export const browserSharing: Pick<Sharing, 'shareFile' | 'shareText'> = {
  shareFile: async (file) =>
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click(),
  shareText: (text) => navigator.clipboard.writeText(text),
};
