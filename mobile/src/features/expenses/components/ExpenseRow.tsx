import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ExpenseEntry } from '@/api/schema.gen';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { SyncStatus } from '@/components/ui/SyncStatus';
import { Text } from '@/components/ui/Text';
import { formatMonthAndDay } from '@/utils/dates';
import { formatCents, formatNumber } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { formatExpenseTitle, isOwed } from '../expenseRules';
import { getCategoryIcon } from '../taxCategories';

export function ExpenseRow({ entry }: { entry: ExpenseEntry }): ReactNode {
  const navigation = useNavigation();
  const { date, miles, ratePerMileCents, taxCategory } = entry;
  const isMileage = miles !== undefined;
  return (
    <ListRow
      icon={isMileage ? 'car' : getCategoryIcon(taxCategory)}
      title={formatExpenseTitle(entry)}
      subtitle={joinDetails(
        formatMonthAndDay(date),
        isMileage ? `${formatNumber(miles)} mi at ${ratePerMileCents}¢` : taxCategory,
      )}
      trailing={
        <Column gap="none" style={{ alignItems: 'flex-end' }}>
          <Text variant="strong">{formatCents(entry.amountCents)}</Text>
          {isOwed(entry) && <StatusPill label="Owed" icon="time" tone="warning" />}
          {entry.reimbursed && <StatusPill label="Repaid" icon="checkmark-circle" tone="success" />}
        </Column>
      }
      onPress={() => navigation.navigate('ExpenseForm', { entryId: entry.id })}
    >
      <SyncStatus recordId={entry.id} />
    </ListRow>
  );
}
