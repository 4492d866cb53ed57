import type { ExpenseEntry } from '@/api/schema.gen';
import type { WritableResource } from '@/sync/resource';
import { useRecordsNewestFirst } from '@/sync/useRecordsNewestFirst';
import type { Loadable } from '@/utils/loadable';

import { formatExpenseTitle } from '../expenseRules';

/** Mileage carries amountCents too, so that an entry shows its amount before the server has computed it. */
export type ExpenseValues = Omit<ExpenseEntry, 'id' | 'ownerId' | 'updatedAt' | 'overwrittenRecord'>;

export const expenseResource: WritableResource<ExpenseEntry, ExpenseValues> = {
  name: 'expenses',
  getTitle: formatExpenseTitle,
  requestPage: (api, query) => api.GET('/expenses', { params: { query } }),
  requestPut: (api, id, body) => api.PUT('/expenses/{id}', { params: { path: { id } }, body }),
  requestDelete: (api, id) => api.DELETE('/expenses/{id}', { params: { path: { id } } }),
};

export function useExpenses(): Loadable<ExpenseEntry[]> {
  return useRecordsNewestFirst(expenseResource);
}
