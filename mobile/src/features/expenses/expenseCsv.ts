import type { ExpenseEntry } from '@/api/schema.gen';
import { buildCsv } from '@/utils/csv';

import { KIND_LABELS } from './expenseRules';

export function buildExpenseCsv(entries: ExpenseEntry[]): string {
  return buildCsv(entries, {
    Date: ({ date }) => date,
    Type: ({ kind }) => KIND_LABELS[kind],
    'Tax category': ({ taxCategory }) => taxCategory,
    Destination: ({ destination }) => destination,
    Purpose: ({ purpose }) => purpose,
    Miles: ({ miles }) => miles,
    'Cents per mile': ({ ratePerMileCents }) => ratePerMileCents,
    Amount: ({ amountCents }) => (amountCents / 100).toFixed(2),
    Reimbursable: ({ reimbursable }) => reimbursable,
    Reimbursed: ({ reimbursed }) => reimbursed,
    Receipt: ({ receiptFileId }) => receiptFileId !== undefined,
  });
}
