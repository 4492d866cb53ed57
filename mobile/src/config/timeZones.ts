const TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
  'America/Puerto_Rico': 'Atlantic Time',
  'Pacific/Guam': 'Guam Time',
  'Pacific/Pago_Pago': 'Samoa Time',
};

/** Returns the zones of the United States, plus `currentZone` and the device's zone when they are others. */
export function listTimeZoneOptions(currentZone: string): { value: string; label: string }[] {
  const zones = new Set([
    ...Object.keys(TIME_ZONE_LABELS),
    currentZone,
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  ]);
  return [...zones].map((value) => ({ value, label: formatTimeZone(value) }));
}

export function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}
