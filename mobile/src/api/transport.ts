import type { Services } from '@/services/services';

import { ConnectionError, HttpError } from './errors';

const JSON_TIMEOUT_MS = 10_000;

export type RequestHeaders = Record<string, string>;

export interface JsonRequest {
  url: string;
  method: string;
  headers: RequestHeaders;
  body?: string;
}

/**
 * Runs a network operation and turns a timeout or a failed connection into a ConnectionError.
 * A transfer calls `resetTimeout` as it progresses, so that only a stall times out.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
  cancellation?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  cancellation?.addEventListener('abort', abort);
  try {
    if (cancellation?.aborted) throw new Error('request was canceled before it started');
    return await operation(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    });
  } catch (error) {
    throw error instanceof HttpError || cancellation?.aborted ? error : new ConnectionError(error);
  } finally {
    clearTimeout(timer);
    cancellation?.removeEventListener('abort', abort);
  }
}

/** Resolves to a successful response whose body has been read in full within the timeout. */
export function sendJsonRequest(fetch: Services['fetch'], { url, ...options }: JsonRequest): Promise<Response> {
  return runWithTimeout(JSON_TIMEOUT_MS, async (signal) => {
    const response = await fetch(url, { ...options, signal });
    const body = await response.text();
    if (!response.ok) throw new HttpError(response.status, body);
    const contentType = response.headers.get('Content-Type');
    const isJson = contentType?.includes('json');
    // A captive portal answers 200 with its own page.
    if (body !== '' && !isJson) throw new Error(`Content-Type ${contentType} is not JSON`);
    // On Android, expo/fetch resolves to a truncated body when the connection fails. Parsing it throws.
    if (isJson && response.status !== 204) JSON.parse(body);
    return new Response(body || null, { status: response.status, headers: Object.fromEntries(response.headers) });
  });
}
