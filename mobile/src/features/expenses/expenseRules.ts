import type { ExpenseEntry, ExpenseKind } from '@/api/schema.gen';
import { groupBy, sumBy, sumDecimalsBy } from '@/utils/aggregates';
import type { CalendarDate } from '@/utils/dates';

export const KIND_LABELS: Record<ExpenseKind, string> = { mileage: 'Mileage', expense: 'Expense' };

export interface TaxSummary {
  totalCents: number;
  reimbursedCents: number;
  /** The total without reimbursed amounts, which are not deductible. `categories` sum to it. */
  outOfPocketCents: number;
  owedCents: number;
  miles: number;
  /** Largest first. */
  categories: { taxCategory: string; amountCents: number }[];
}

/** Multiplies hundredths of a mile by tenths of a cent, so that no floating-point error decides a half cent. */
export function computeMileageCents(miles: number, ratePerMileCents: number): number {
  return Math.floor((Math.round(miles * 100) * Math.round(ratePerMileCents * 10) + 500) / 1000);
}

/** Years and months are prefixes of the date's text, so no time zone can move an entry between them. */
export function getYear(date: CalendarDate): string {
  return date.slice(0, 'YYYY'.length);
}

export function getMonth(date: CalendarDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** `period` comes from getYear or getMonth. */
export function filterByPeriod(entries: ExpenseEntry[], period: string): ExpenseEntry[] {
  return entries.filter(({ date }) => date.startsWith(period));
}

/** Returns the current year and every year with an entry, latest first. */
export function listYears(entries: ExpenseEntry[], today: CalendarDate): string[] {
  return [...new Set([today, ...entries.map(({ date }) => date)].map(getYear))].sort().reverse();
}

export function formatExpenseTitle({ destination, purpose, kind }: ExpenseEntry): string {
  return destination ?? purpose ?? KIND_LABELS[kind];
}

export function isOwed({ reimbursable, reimbursed }: ExpenseEntry): boolean {
  return reimbursable && !reimbursed;
}

export function sumAmountCents(entries: ExpenseEntry[]): number {
  return sumBy(entries, ({ amountCents }) => amountCents);
}

export function computeTaxSummary(entries: ExpenseEntry[]): TaxSummary {
  const unreimbursedEntries = entries.filter(({ reimbursed }) => !reimbursed);
  return {
    totalCents: sumAmountCents(entries),
    reimbursedCents: sumAmountCents(entries.filter(({ reimbursed }) => reimbursed)),
    outOfPocketCents: sumAmountCents(unreimbursedEntries),
    owedCents: sumAmountCents(entries.filter(isOwed)),
    miles: sumDecimalsBy(entries, ({ miles = 0 }) => miles),
    categories: groupBy(unreimbursedEntries, ({ taxCategory }) => taxCategory)
      .map(([taxCategory, categoryEntries]) => ({ taxCategory, amountCents: sumAmountCents(categoryEntries) }))
      .sort((first, second) => second.amountCents - first.amountCents),
  };
}
