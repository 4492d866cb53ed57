import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';
import { formatDataUri } from '@/utils/dataUri';
import { buildFileName } from '@/utils/fileNames';

import type { Authorize } from './authorization';
import { CompletenessCheck } from './completeness';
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
    // A captive portal answers 200 with its own page.
    if (getMimeType(response) === 'text/html') throw new Error('download has Content-Type text/html');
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
      const content = new Uint8Array(await response.arrayBuffer());
      const completeness = new CompletenessCheck(response.headers);
      completeness.addChunk(content);
      completeness.assertComplete();
      return { mimeType: getMimeType(response), content };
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
        const mimeType = getMimeType(response);
        const writer = files.createTemporaryFile(buildFileName(options.name, mimeType), mimeType);
        const reader = response.body.getReader();
        const completeness = new CompletenessCheck(response.headers);
        try {
          for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
            resetTimeout();
            writer.write(chunk.value);
            completeness.addChunk(chunk.value);
            options.onProgress?.(completeness.receivedBytes);
          }
          completeness.assertComplete();
        } catch (error) {
          files.deleteFile(writer.close());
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

function getMimeType(response: Response): string {
  return response.headers.get('Content-Type')?.split(';')[0] ?? '';
}
