const BYTES_PER_KB = 1024;

type OptionalText = string | false | null | undefined;

export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KB);
  if (kilobytes < BYTES_PER_KB) return `${kilobytes} KB`;
  const megabytes = kilobytes / BYTES_PER_KB;
  if (megabytes < BYTES_PER_KB) return `${Number(megabytes.toFixed(1))} MB`;
  return `${Number((megabytes / BYTES_PER_KB).toFixed(2))} GB`;
}

/** Joins the parts that are present, as in "2 pages · 212 KB". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const initials = name.match(/\p{L}\S*/gu)?.map(([initial]) => initial) ?? [];
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

export const compareText = new Intl.Collator('en-US', { sensitivity: 'base', numeric: true }).compare;

/** Reports whether every word of `query` occurs in one of `fields`, ignoring case and accents. */
export function matchesSearch(query: string, fields: OptionalText[]): boolean {
  if (query === '') return true;
  const searchableText = normalizeForSearch(fields.filter(Boolean).join(' '));
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
