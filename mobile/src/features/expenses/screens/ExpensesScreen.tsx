import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useCsvExport } from '@/features/documents/hooks/useExports';
import { useToday } from '@/hooks/useToday';
import { groupBy } from '@/utils/aggregates';
import { parseCalendarDate } from '@/utils/dates';
import { formatCents } from '@/utils/numbers';

import { ExpenseRow } from '../components/ExpenseRow';
import { ReimbursementRow } from '../components/ReimbursementRow';
import { buildExpenseCsv } from '../expenseCsv';
import { computeTaxSummary, filterByPeriod, getMonth, getYear, isOwed, sumAmountCents } from '../expenseRules';
import { useExpenses } from '../hooks/useExpenses';

export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>): ReactNode {
  const query = useExpenses();
  const today = useToday();
  const [isOwedOnly, setIsOwedOnly] = useState(false);
  const entries = query.data ?? [];
  const hasEntries = entries.length > 0;
  const owedEntries = entries.filter(isOwed);
  const shownEntries = isOwedOnly ? owedEntries : entries;
  const shareCsv = useCsvExport(isOwedOnly ? 'Expenses to reimburse' : 'Expenses', () => buildExpenseCsv(shownEntries));
  const { outOfPocketCents } = computeTaxSummary(filterByPeriod(entries, getYear(today)));
  const groups = groupBy(shownEntries, ({ date }) => getMonth(date)).map(([month, items]) => ({
    header: {
      title: format(parseCalendarDate(`${month}-01`), 'MMMM yyyy'),
      summary: formatCents(sumAmountCents(items)),
    },
    items,
  }));
  const stats = [
    { label: 'This month', value: formatCents(sumAmountCents(filterByPeriod(entries, getMonth(today)))) },
    {
      label: 'Still owed to you',
      value: formatCents(sumAmountCents(owedEntries)),
      isSelected: isOwedOnly,
      onPress: () => setIsOwedOnly(!isOwedOnly),
    },
  ];
  const addEntry = (): void => navigation.navigate('ExpenseForm');

  const header = (
    <Header
      title="Expenses"
      actions={
        shownEntries.length > 0 && <HeaderButton icon="download-outline" label="Export CSV" onPress={shareCsv.run} />
      }
    >
      {hasEntries && <HeaderStats stats={stats} />}
    </Header>
  );

  const listHeader = shownEntries.length > 0 && (
    <RowGroup>
      {isOwedOnly ? (
        <ReimbursementRow owedEntries={owedEntries} />
      ) : (
        <ListRow
          icon="pie-chart"
          title="Tax summary"
          subtitle={`${formatCents(outOfPocketCents)} out of pocket in ${getYear(today)}`}
          onPress={() => navigation.navigate('TaxSummary')}
        />
      )}
    </RowGroup>
  );

  const emptyState = hasEntries ? (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title="Nothing is owed to you"
      message="Reimbursable entries appear here until you mark them repaid."
      action={{ label: 'Show everything', variant: 'secondary', onPress: () => setIsOwedOnly(false) }}
    />
  ) : (
    <EmptyState
      icon="receipt"
      title="No expenses yet"
      message="Log mileage and receipts as you go, and your summary is ready at tax time."
      action={{ label: 'Log a trip or expense', icon: 'add', onPress: addEntry }}
    />
  );

  return (
    <Screen header={header}>
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            header={listHeader}
            groups={groups}
            renderRow={(entry) => <ExpenseRow entry={entry} />}
            emptyState={emptyState}
          />
        )}
      </LoadedContent>
      {hasEntries && <FloatingButton label="Log a trip or expense" onPress={addEntry} />}
    </Screen>
  );
}
