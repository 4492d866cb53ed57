import type { ReactNode } from 'react';

import type { ExpenseEntry } from '@/api/schema.gen';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/useAction';
import { useSaveRecord } from '@/sync/useSaveRecord';
import { formatCents } from '@/utils/numbers';
import { formatCount } from '@/utils/text';

import { toExpenseFormValues, toExpenseValues } from '../expenseForm';
import { sumAmountCents } from '../expenseRules';
import { expenseResource } from '../hooks/useExpenses';

/** Marks every one of `owedEntries` as reimbursed, for a payment that covers them all. */
export function ReimbursementRow({ owedEntries }: { owedEntries: ExpenseEntry[] }): ReactNode {
  const confirm = useConfirm();
  const showToast = useToast();
  const saveRecord = useSaveRecord(expenseResource);
  const entryCountText = formatCount(owedEntries.length, 'entry', 'entries');

  const reimbursement = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Were you repaid ${formatCents(sumAmountCents(owedEntries))}?`,
      message: `${entryCountText} will no longer count as owed or as out of pocket.`,
      confirmLabel: 'Mark repaid',
    });
    if (!isConfirmed) return;
    for (const entry of owedEntries) {
      const values = toExpenseValues({ ...toExpenseFormValues(entry, entry.date), reimbursed: true });
      await saveRecord({ id: entry.id, values, baseUpdatedAt: entry.updatedAt });
    }
    showToast(`${entryCountText} marked repaid`);
  });

  return (
    <ListRow
      icon="checkmark-done"
      title="Mark all as repaid"
      subtitle="Or open one entry to mark it"
      onPress={reimbursement.run}
    />
  );
}
