import type { ReadEventStream } from '@/api/eventStream';
import type { LiveTopic } from '@/api/schema.gen';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Reopens the stream whenever it ends or fails, with exponential backoff. Returns the function that closes it. */
export function maintainConnection(readEventStream: ReadEventStream, onTopic: (topic: LiveTopic) => void): () => void {
  const controller = new AbortController();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openStream(): void {
    readEventStream((topic) => {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      onTopic(topic);
    }, controller.signal).then(scheduleRetry, scheduleRetry);
  }

  function scheduleRetry(): void {
    if (controller.signal.aborted) return;
    // Jitter spreads out the clients that one server restart disconnects together.
    retryTimer = setTimeout(openStream, retryDelayMs * (0.5 + Math.random()));
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  openStream();
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
