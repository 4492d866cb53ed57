import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';
import { formatDataUri } from '@/utils/dataUri';
import { buildFileName } from '@/utils/fileNames';

import type { Authorize } from './authorization';
import { HttpError } from './errors';
import { type RequestHeaders, runWithTimeout } from './transport';

/** Longer than the server waits for a packet's pending files. */
const STALL_TIMEOUT_MS = 40_000;

export interface UploadOptions {
  fields?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface DownloadOptions {
  /** Any text. It is made safe and given the extension of the response's type. */
  name: string;
  headers?: RequestHeaders;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export interface Transfers {
  uploadFile: <Reply>(path: string, file: LocalFile, options?: UploadOptions) => Promise<Reply>;
  /** Streams the response into a temporary file. */
  downloadFile: (path: string, options: DownloadOptions) => Promise<LocalFile>;
  downloadImageBytes: (path: string) => Promise<{ mimeType: string; content: Uint8Array }>;
  /** Resolves to a data URI, so that the image is never written to disk as plaintext. */
  downloadImage: (path: string) => Promise<string>;
}

export function createTransfers({ apiUrl, fetch, files }: Services, authorize: Authorize): Transfers {
  async function startDownload(path: string, headers: RequestHeaders, signal: AbortSignal): Promise<Response> {
    const response = await fetch(apiUrl + path, { method: 'GET', headers, signal });
    if (!response.ok) throw new HttpError(response.status, await response.text());
    return response;
  }

  function runTransfer<Result>(
    cancellation: AbortSignal | undefined,
    transfer: (headers: RequestHeaders, signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
  ): Promise<Result> {
    return authorize((headers) =>
      runWithTimeout(STALL_TIMEOUT_MS, (signal, resetTimeout) => transfer(headers, signal, resetTimeout), cancellation),
    );
  }

  const downloadImageBytes: Transfers['downloadImageBytes'] = (path) =>
    runTransfer(undefined, async (headers, signal) => {
      const response = await startDownload(path, headers, signal);
      const mimeType = response.headers.get('Content-Type') ?? '';
      // A captive portal answers 200 with its own page.
      if (!mimeType.startsWith('image/')) throw new Error(`Content-Type ${mimeType} is not an image`);
      const content = new Uint8Array(await response.arrayBuffer());
      // On Android, expo/fetch resolves to a truncated body when the connection fails.
      const expectedBytes = Number(response.headers.get('Content-Length'));
      if (content.length < expectedBytes)
        throw new Error(`body has ${content.length} bytes, expected ${expectedBytes}`);
      return { mimeType, content };
    });

  return {
    downloadImageBytes,

    uploadFile: <Reply>(path: string, file: LocalFile, options: UploadOptions = {}) =>
      runTransfer(options.signal, async (headers, signal, resetTimeout) => {
        const { status, body } = await files.uploadFile({
          url: apiUrl + path,
          file,
          fields: options.fields ?? {},
          headers,
          signal,
          onProgress(fraction) {
            resetTimeout();
            options.onProgress?.(fraction);
          },
        });
        if (status >= 300) throw new HttpError(status, body);
        return JSON.parse(body) as Reply;
      }),

    downloadFile: (path, options) =>
      runTransfer(options.signal, async (headers, signal, resetTimeout) => {
        const response = await startDownload(path, { ...options.headers, ...headers }, signal);
        if (!response.body) throw new Error('download response has no body');
        const mimeType = response.headers.get('Content-Type')?.split(';')[0] ?? '';
        const writer = files.createTemporaryFile(buildFileName(options.name, mimeType), mimeType);
        const reader = response.body.getReader();
        let receivedBytes = 0;
        try {
          for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
            resetTimeout();
            writer.write(chunk.value);
            receivedBytes += chunk.value.length;
            options.onProgress?.(receivedBytes);
          }
        } catch (error) {
          writer.close();
          throw error;
        }
        return writer.close();
      }),

    async downloadImage(path) {
      const { mimeType, content } = await downloadImageBytes(path);
      return formatDataUri(mimeType, content);
    },
  };
}
