import { type ReactNode, useMemo } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { ScreenProps } from '@/config/routes';

import { describeCaseFilter, filterCases } from '../caseFilter';
import { computeCaseTotals } from '../caseTotals';
import { CaseTotalsView } from '../components/CaseTotalsView';
import { useCaseLogs } from '../hooks/useCaseLogs';

export function CaseTotalsScreen({ route }: ScreenProps<'CaseTotals'>): ReactNode {
  const { filter } = route.params;
  const query = useCaseLogs();
  const totals = useMemo(() => query.data && computeCaseTotals(filterCases(query.data, filter)), [query.data, filter]);
  const filterDescription = describeCaseFilter(filter);
  return (
    <CaseTotalsView
      query={{ ...query, data: totals }}
      notice={filterDescription !== '' && <Banner tone="primary" icon="options" message={filterDescription} />}
    />
  );
}
