/** An edit is later than the record that it is based on, even when the device's clock is slow. */
export function computeEditTime(now: Date, baseUpdatedAt: string | undefined): string {
  return new Date(Math.max(now.getTime(), baseUpdatedAt ? Date.parse(baseUpdatedAt) + 1 : 0)).toISOString();
}
