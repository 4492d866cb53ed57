import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';

import { ShiftRiskRow } from '../components/ShiftRiskRow';
import { useShiftRisks } from '../hooks/useShifts';

export function ShiftRisksScreen(): ReactNode {
  const query = useShiftRisks();
  return (
    <Screen header={<Header eyebrow="Soonest first" title="Shifts at risk" />}>
      <LoadedContent query={query}>
        {(risks) => (
          <GroupedList
            onRefresh={query.refetch}
            groups={[{ items: risks.map((risk) => ({ ...risk, id: risk.firstShift.id })) }]}
            renderRow={(risk) => <ShiftRiskRow risk={risk} />}
            emptyState={
              <EmptyState
                icon="shield-checkmark"
                tone="success"
                title="No shifts at risk"
                message="Everyone on the schedule meets their facility’s requirements."
              />
            }
          />
        )}
      </LoadedContent>
    </Screen>
  );
}
