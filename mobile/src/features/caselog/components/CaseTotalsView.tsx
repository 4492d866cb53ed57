import type { ReactNode } from 'react';

import type { CaseTotals } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { type Meter, MeterCard } from '@/components/ui/MeterCard';
import { sumBy } from '@/utils/aggregates';
import type { Loadable } from '@/utils/loadable';
import { formatNumber } from '@/utils/numbers';

import { type Breakdown, listBreakdowns } from '../caseTotals';
import { formatTotalHours } from '../presentation';

const MAX_BAR_COUNT = 30;

/** The screen of case totals as charts, for the owner and for an organization. */
export function CaseTotalsView({
  query,
  ownerName,
  notice,
}: {
  query: Loadable<CaseTotals | null>;
  ownerName?: string;
  notice?: ReactNode;
}): ReactNode {
  const title = 'Case totals';
  return (
    <LoadedContent query={query} fallbackHeader={<Header eyebrow={ownerName} title={title} />}>
      {(totals) => (
        <Screen
          header={
            <Header eyebrow={ownerName} title={title}>
              <HeaderStats
                stats={[
                  { label: 'Cases', singularLabel: 'Case', value: totals.caseCount },
                  { label: 'Hours', value: formatTotalHours(totals.hours) },
                  { label: 'Emergency', value: totals.emergencyCount },
                ]}
              />
            </Header>
          }
        >
          <ScrollBody onRefresh={query.refetch}>
            {notice}
            {totals.caseCount === 0 && (
              <EmptyState icon="stats-chart" title="No cases yet" message="Totals appear once a case is logged." />
            )}
            {listBreakdowns(totals).map((breakdown) => (
              <MeterCard
                key={breakdown.title}
                title={breakdown.title}
                meters={buildBars(breakdown, totals.caseCount)}
              />
            ))}
          </ScrollBody>
        </Screen>
      )}
    </LoadedContent>
  );
}

function buildBars({ rows }: Breakdown, caseCount: number): Meter[] {
  const remainder = { label: 'All others', count: sumBy(rows.slice(MAX_BAR_COUNT), ({ count }) => count) };
  const bars = [...rows.slice(0, MAX_BAR_COUNT), remainder].filter(({ count }) => count > 0);
  return bars.map(({ label, count }) => ({
    label,
    value: formatNumber(count),
    suffix: `· ${Math.round((100 * count) / caseCount) || '<1'}%`,
    fraction: count / caseCount,
  }));
}
