import { createStore } from 'zustand';

import type { Services } from '@/services/services';

import { ConnectionError, HttpError } from './errors';
import { sendJsonRequest } from './transport';

const PROBE_INTERVAL_MS = 5000;

/** Tracks whether the server is reachable, from the device's network state and from the outcome of each request. */
export class Connectivity {
  readonly store = createStore(() => ({ isOnline: true }));

  constructor(private readonly services: Services) {}

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  async observeRequest<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      this.store.setState({ isOnline: true });
      return result;
    } catch (error) {
      if (error instanceof HttpError) this.store.setState({ isOnline: true });
      if (error instanceof ConnectionError) this.store.setState({ isOnline: false });
      throw error;
    }
  }

  /** Calls `onReconnect` at the end of each outage. Returns the function that stops monitoring. */
  startMonitoring(onReconnect: () => void): () => void {
    const { apiUrl, fetch, network } = this.services;
    let probeTimer: ReturnType<typeof setInterval> | undefined;

    const stopProbing = (): void => {
      clearInterval(probeTimer);
      probeTimer = undefined;
    };
    const reportReachability = (isOnline: boolean): void => {
      this.store.setState({ isOnline });
      if (!isOnline || probeTimer === undefined) return;
      stopProbing();
      onReconnect();
    };
    const probeServer = (): Promise<void> =>
      sendJsonRequest(fetch, { url: `${apiUrl}/healthz`, method: 'GET', headers: {} }).then(
        () => reportReachability(true),
        () => reportReachability(false),
      );

    // A request can time out while the network state stays the same, so only a probe detects the end of that outage.
    const unsubscribeFromStore = this.store.subscribe(({ isOnline }) => {
      if (!isOnline) probeTimer ??= setInterval(probeServer, PROBE_INTERVAL_MS);
    });
    const unsubscribeFromNetwork = network.subscribe(reportReachability);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      stopProbing();
    };
  }
}
