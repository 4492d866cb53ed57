import { createParser } from 'eventsource-parser';

import type { Services } from '@/services/services';

import type { Authorize } from './authorization';
import { HttpError } from './errors';
import type { LiveTopic } from './schema.gen';
import { runWithTimeout } from './transport';

/** Longer than two of the server's heartbeat intervals. */
const STALL_TIMEOUT_MS = 60_000;

/** Reports each topic until the server ends the stream. It rejects when the stream fails or stalls. */
export type ReadEventStream = (onTopic: (topic: LiveTopic) => void, cancellation: AbortSignal) => Promise<void>;

export function createEventStreamReader({ apiUrl, fetch }: Services, authorize: Authorize): ReadEventStream {
  return (onTopic, cancellation) =>
    authorize((headers) => {
      async function readEvents(signal: AbortSignal, resetTimeout: () => void): Promise<void> {
        const response = await fetch(`${apiUrl}/events`, {
          method: 'GET',
          headers: { ...headers, Accept: 'text/event-stream' },
          signal,
        });
        if (!response.ok || !response.body) throw new HttpError(response.status, await response.text());
        const parser = createParser({ onEvent: ({ data }) => onTopic(data as LiveTopic) });
        const decoder = new TextDecoder();
        const reader = response.body.getReader();
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          resetTimeout();
          parser.feed(decoder.decode(chunk.value, { stream: true }));
        }
      }
      return runWithTimeout(STALL_TIMEOUT_MS, readEvents, cancellation);
    });
}
