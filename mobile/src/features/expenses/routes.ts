import type { FeatureRoutes } from '@/config/routes';

import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { TaxSummaryScreen } from './screens/TaxSummaryScreen';

declare global {
  interface RouteParams {
    Expenses: undefined;
    TaxSummary: undefined;
    ExpenseForm: { entryId: string } | undefined;
  }
}

export const expenseRoutes: FeatureRoutes = {
  lists: { Expenses: ExpensesScreen },
  details: { TaxSummary: TaxSummaryScreen },
  forms: { ExpenseForm: ExpenseFormScreen },
};
