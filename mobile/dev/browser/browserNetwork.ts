import type { Network } from '@/services/network';

/** In Chromium, NetInfo takes the 204 of /healthz for an outage and does not listen to these events. */
export const browserNetwork: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
