import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import type { CatalogEntry } from '@/api/schema.gen';
import { STATE_NAMES } from '@/config/states';
import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

const STATE_PLACEHOLDER = '{state}';

export function findCatalogEntry(catalog: CatalogEntry[], title: string): CatalogEntry | undefined {
  const foldedTitle = title.trim().toLowerCase();
  return catalog.find((entry) =>
    [entry.title, ...(entry.aliases ?? [])].some((name) => name.toLowerCase() === foldedTitle),
  );
}

/** Returns an empty string when the catalog has no issuer, or when it depends on a state that is not chosen yet. */
export function suggestIssuer(entry: CatalogEntry | undefined, state: string): string {
  const issuer = entry?.issuer ?? '';
  if (!issuer.includes(STATE_PLACEHOLDER)) return issuer;
  const stateName = STATE_NAMES[state];
  return stateName ? issuer.replace(STATE_PLACEHOLDER, stateName) : '';
}

export function suggestExpiry(entry: CatalogEntry | undefined, issuedOn: CalendarDate): CalendarDate | undefined {
  if (!entry?.termMonths || issuedOn === '') return undefined;
  const termEnd = addMonths(parseCalendarDate(issuedOn), entry.termMonths);
  return toCalendarDate(entry.expiresAtMonthEnd ? endOfMonth(termEnd) : termEnd);
}
