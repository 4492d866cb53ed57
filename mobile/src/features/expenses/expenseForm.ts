import { z } from 'zod';

import type { ExpenseEntry, ExpenseKind } from '@/api/schema.gen';
import type { CalendarDate } from '@/utils/dates';
import { parseCents, parseDecimal } from '@/utils/numbers';

import { computeMileageCents } from './expenseRules';
import type { ExpenseValues } from './hooks/useExpenses';
import { MILEAGE_CATEGORY } from './taxCategories';

const MAX_MILES = 10_000;
const MAX_RATE_CENTS = 1000;
const MAX_AMOUNT_CENTS = 100_000_000;

export const expenseSchema = z
  .object({
    kind: z.custom<ExpenseKind>(),
    date: z.string(),
    miles: z.string(),
    ratePerMileCents: z.string(),
    amount: z.string(),
    destination: z.string().trim(),
    purpose: z.string().trim(),
    taxCategory: z.string(),
    reimbursable: z.boolean(),
    reimbursed: z.boolean(),
    receiptFileIds: z.array(z.string()).max(1, 'An entry holds one receipt. Remove the others.'),
  })
  .refine(({ kind, miles }) => kind !== 'mileage' || isPositiveUpTo(parseDecimal(miles, 2), MAX_MILES), {
    path: ['miles'],
    message: 'Enter up to 10,000 miles, like 42.5.',
  })
  .refine(({ kind, ratePerMileCents }) => kind !== 'mileage' || isValidRate(parseRateCents(ratePerMileCents)), {
    path: ['ratePerMileCents'],
    message: 'Enter 1 to 1,000 cents, with at most one decimal.',
  })
  .refine(({ kind, amount }) => kind !== 'expense' || isPositiveUpTo(parseCents(amount), MAX_AMOUNT_CENTS), {
    path: ['amount'],
    message: 'Enter an amount up to $1,000,000, like 24.50.',
  })
  .refine(({ kind, taxCategory }) => kind !== 'expense' || taxCategory !== '', {
    path: ['taxCategory'],
    message: 'Choose a category.',
  });

export type ExpenseFormValues = z.infer<typeof expenseSchema>;

export function toExpenseFormValues(entry: Partial<ExpenseEntry>, today: CalendarDate): ExpenseFormValues {
  return {
    kind: entry.kind ?? 'mileage',
    date: entry.date ?? today,
    miles: entry.miles?.toString() ?? '',
    ratePerMileCents: entry.ratePerMileCents?.toString() ?? '',
    amount: entry.amountCents === undefined ? '' : `$${(entry.amountCents / 100).toFixed(2)}`,
    destination: entry.destination ?? '',
    purpose: entry.purpose ?? '',
    taxCategory: entry.taxCategory ?? '',
    reimbursable: entry.reimbursable ?? false,
    reimbursed: entry.reimbursed ?? false,
    receiptFileIds: entry.receiptFileId ? [entry.receiptFileId] : [],
  };
}

export function toExpenseValues(values: ExpenseFormValues): ExpenseValues {
  const { kind, date, reimbursable } = values;
  const commonValues = {
    kind,
    date,
    purpose: values.purpose || undefined,
    taxCategory: values.taxCategory || MILEAGE_CATEGORY,
    reimbursable,
    reimbursed: reimbursable && values.reimbursed,
    receiptFileId: values.receiptFileIds.at(0),
  };
  if (kind === 'expense') return { ...commonValues, amountCents: parseCents(values.amount) };
  return {
    ...commonValues,
    ...parseMileage(values.miles, values.ratePerMileCents),
    destination: values.destination || undefined,
  };
}

/** amountCents is NaN unless both texts are numbers. */
export function parseMileage(
  milesText: string,
  rateText: string,
): Required<Pick<ExpenseEntry, 'miles' | 'ratePerMileCents' | 'amountCents'>> {
  const miles = parseDecimal(milesText, 2);
  const ratePerMileCents = parseRateCents(rateText);
  return { miles, ratePerMileCents, amountCents: computeMileageCents(miles, ratePerMileCents) };
}

/** Returns the cents that a rate below 1 would be if it was meant as dollars, such as 70 for "0.70". */
export function suggestRateInCents(rateText: string): number | undefined {
  const rateCents = parseDollarRate(rateText);
  return isValidRate(rateCents) && rateCents < 100 ? rateCents : undefined;
}

/** Reads "72.5", "72.5¢" or "$0.725" as cents, and anything else as NaN. */
function parseRateCents(rateText: string): number {
  const text = rateText.trim();
  return text.startsWith('$') ? parseDollarRate(text.slice(1)) : parseDecimal(text.replace(/¢$/, ''), 1);
}

function parseDollarRate(text: string): number {
  return Math.round(parseDecimal(text, 3) * 1000) / 10;
}

function isValidRate(rateCents: number): boolean {
  return rateCents >= 1 && rateCents <= MAX_RATE_CENTS;
}

function isPositiveUpTo(value: number, maximum: number): boolean {
  return value > 0 && value <= maximum;
}
