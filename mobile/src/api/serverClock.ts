import type { Services } from '@/services/services';

const OFFSET_STORAGE_KEY = 'capnora.clockOffset.v1';
/** The Date header has whole seconds and arrives late, so a smaller difference is measurement error. */
const TOLERANCE_MS = 3000;

/** The device's clock, corrected by its last measured offset from the server's. */
export class ServerClock {
  private offsetMs: number | undefined;

  constructor(private readonly services: Services) {}

  async getCurrentTime(): Promise<Date> {
    const { clock, keyValueStore } = this.services;
    const offsetMs = this.offsetMs ?? Number(await keyValueStore.getItem(OFFSET_STORAGE_KEY));
    return new Date(clock.getCurrentTime().getTime() + offsetMs);
  }

  measureOffset(response: Response): void {
    const { clock, keyValueStore } = this.services;
    const measuredMs = Date.parse(response.headers.get('Date') ?? '') - clock.getCurrentTime().getTime();
    if (Number.isNaN(measuredMs)) return;
    if (this.offsetMs !== undefined && Math.abs(measuredMs - this.offsetMs) < TOLERANCE_MS) return;
    this.offsetMs = Math.abs(measuredMs) < TOLERANCE_MS ? 0 : measuredMs;
    // Clearing the offset after a failed write makes the next response measure and store it again.
    keyValueStore.setItem(OFFSET_STORAGE_KEY, String(this.offsetMs)).catch(() => (this.offsetMs = undefined));
  }
}
