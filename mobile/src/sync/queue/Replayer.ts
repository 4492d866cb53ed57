import { ConnectionError, type HttpError } from '@/api/errors';

import type { QueuedWrite } from './queuedWrite';
import {
  computeRetryDelayMs,
  confirmWrite,
  findNextWrite,
  isRefusal,
  refuseWrite,
  removeWrite,
  replaceWrite,
} from './queueRules';
import type { WriteResult } from './sendWrite';
import type { WriteQueue } from './WriteQueue';

type ProgressListener = (fraction: number) => void;

interface ReplayerOptions {
  queue: WriteQueue;
  sessionSignal: AbortSignal;
  /** Sends the write and puts the server's answer in the record cache. */
  applyWrite: (write: QueuedWrite, signal: AbortSignal, onProgress: ProgressListener) => Promise<WriteResult>;
  onConflict: (write: QueuedWrite) => void;
  /** Called after a replay in which the server answered at least one write. */
  onReplayed: () => void;
}

export interface WaitOptions {
  /** Ends the wait. The write stays in the queue. */
  signal: AbortSignal;
  onProgress?: ProgressListener;
}

interface Waiter extends Pick<WaitOptions, 'onProgress'> {
  resolve: () => void;
  reject: (error: HttpError) => void;
}

/** Sends the queue's writes one at a time, and schedules a retry with backoff for those that could not be sent. */
export class Replayer {
  private readonly waiters = new Map<string, Waiter>();
  private activeReplay: Promise<void> | null = null;
  private activeRequest: { writeId: string; controller: AbortController } | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: ReplayerOptions) {
    options.sessionSignal.addEventListener('abort', () => {
      clearTimeout(this.retryTimer);
      this.activeRequest?.controller.abort();
      this.waiters.forEach(({ resolve }) => resolve());
    });
  }

  /** Resolves once every write has been answered or deferred. It never rejects. */
  replayWrites(): Promise<void> {
    this.activeReplay ??= this.runReplay();
    return this.activeReplay;
  }

  /** Resolves once the write is confirmed or deferred, and rejects with the server's refusal. */
  waitForAnswer(writeId: string, { signal, onProgress }: WaitOptions): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      this.waiters.set(writeId, { resolve, reject, onProgress });
      if (signal.aborted) resolve();
      signal.addEventListener('abort', () => resolve());
      void this.replayWrites().then(resolve);
    }).finally(() => this.waiters.delete(writeId));
  }

  abortRequest(writeId: string): void {
    if (this.activeRequest?.writeId === writeId) this.activeRequest.controller.abort();
  }

  private async runReplay(): Promise<void> {
    const { queue, sessionSignal, onReplayed } = this.options;
    const deferredIds = new Set<string>();
    let answerCount = 0;
    clearTimeout(this.retryTimer);
    const [restoration] = await Promise.allSettled([queue.restoreWrites()]);

    while (!sessionSignal.aborted) {
      const write = findNextWrite(queue.writes, deferredIds);
      if (!write) break;
      try {
        await this.replayWrite(write);
        answerCount += 1;
      } catch (error) {
        deferredIds.add(write.id);
        if (error instanceof ConnectionError) break;
      }
    }

    this.activeReplay = null;
    if (sessionSignal.aborted) return;
    if (answerCount > 0) onReplayed();
    this.failureCount = deferredIds.size > 0 || restoration.status === 'rejected' ? this.failureCount + 1 : 0;
    if (this.failureCount > 0) {
      this.retryTimer = setTimeout(() => this.replayWrites(), computeRetryDelayMs(this.failureCount));
    }
  }

  private async replayWrite(write: QueuedWrite): Promise<void> {
    const { queue, applyWrite } = this.options;
    const controller = new AbortController();
    this.activeRequest = { writeId: write.id, controller };
    try {
      const onProgress: ProgressListener = (fraction) => this.waiters.get(write.id)?.onProgress?.(fraction);
      const { saved, overwritten } = await applyWrite(write, controller.signal, onProgress);
      await queue.updateWrites((writes) => confirmWrite(writes, write, saved, overwritten));
      this.waiters.get(write.id)?.resolve();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await this.recordRefusal(refuseWrite(write, error), error);
    } finally {
      this.activeRequest = null;
    }
  }

  private async recordRefusal(refused: QueuedWrite, error: HttpError): Promise<void> {
    const { queue, onConflict } = this.options;
    await queue.updateWrites((writes) => replaceWrite(writes, refused));
    if (refused.state !== 'failed') onConflict(refused);
    const waiter = this.waiters.get(refused.id);
    if (!waiter) return;
    // A waiting form shows the refusal and keeps the input, unless it closes because its record is gone.
    if (refused.state !== 'orphaned') await queue.updateWrites((writes) => removeWrite(writes, refused.id));
    waiter.reject(error);
  }
}
