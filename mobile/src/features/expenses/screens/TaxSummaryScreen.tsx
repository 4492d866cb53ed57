import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DetailRow } from '@/components/ui/DetailRow';
import { MeterCard } from '@/components/ui/MeterCard';
import type { ScreenProps } from '@/config/routes';
import { useCsvExport } from '@/features/documents/hooks/useExports';
import { useToday } from '@/hooks/useToday';
import { formatCents, formatNumber } from '@/utils/numbers';

import { buildExpenseCsv } from '../expenseCsv';
import { computeTaxSummary, filterByPeriod, getYear, listYears, type TaxSummary } from '../expenseRules';
import { useExpenses } from '../hooks/useExpenses';

export function TaxSummaryScreen({ navigation }: ScreenProps<'TaxSummary'>): ReactNode {
  const query = useExpenses();
  const today = useToday();
  const [year, setYear] = useState(getYear(today));
  const entries = filterByPeriod(query.data ?? [], year);
  const summary = computeTaxSummary(entries);
  const shareCsv = useCsvExport(`Expenses ${year}`, () => buildExpenseCsv(entries));
  const eyebrow = year === getYear(today) ? 'Out of pocket, year to date' : `Out of pocket in ${year}`;

  return (
    <Screen
      header={
        <Header title="Tax summary">
          {query.data && <HeaderSummary eyebrow={eyebrow} title={formatCents(summary.outOfPocketCents)} />}
        </Header>
      }
    >
      <LoadedContent query={query}>
        {(allEntries) => (
          <ScrollBody onRefresh={query.refetch}>
            <ChipGroup
              isScrollable
              options={listYears(allEntries, today).map((value) => ({ value, label: value }))}
              selectedValues={[year]}
              onPress={setYear}
            />
            {entries.length > 0 ? (
              <SummaryCards summary={summary} />
            ) : (
              <EmptyState
                icon="receipt"
                title={`Nothing in ${year} yet`}
                message="Choose another year, or log this year’s first entry."
                action={{
                  label: 'Log a trip or expense',
                  icon: 'add',
                  onPress: () => navigation.navigate('ExpenseForm'),
                }}
              />
            )}
          </ScrollBody>
        )}
      </LoadedContent>
      {entries.length > 0 && (
        <Footer>
          <Button
            isFlexible
            label={`Export ${year} as CSV`}
            icon="download-outline"
            isLoading={shareCsv.isRunning}
            onPress={shareCsv.run}
          />
        </Footer>
      )}
    </Screen>
  );
}

function SummaryCards({ summary }: { summary: TaxSummary }): ReactNode {
  return (
    <>
      <RowGroup>
        <DetailRow label="Total logged" value={formatCents(summary.totalCents)} />
        <DetailRow label="Repaid" value={formatCents(summary.reimbursedCents)} />
        <DetailRow label="Still owed to you" value={formatCents(summary.owedCents)} />
        <DetailRow label="Business miles" value={formatNumber(summary.miles)} />
      </RowGroup>
      <MeterCard
        title="Out of pocket by category"
        meters={summary.categories.map(({ taxCategory, amountCents }) => ({
          label: taxCategory,
          value: formatCents(amountCents),
          fraction: amountCents / Math.max(summary.outOfPocketCents, 1),
        }))}
        footnote="Repaid amounts aren’t deductible, so they are left out. Amounts still owed count until you are repaid. Ask a tax professional what you can deduct."
      />
    </>
  );
}
