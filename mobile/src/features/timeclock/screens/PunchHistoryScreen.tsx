import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { useToday } from '@/hooks/useToday';
import { groupBy, sumBy } from '@/utils/aggregates';
import { formatDuration } from '@/utils/localTime';
import { formatPeriod, getWeek } from '@/utils/periods';

import { PunchRow } from '../components/PunchRow';
import { usePunchHistory } from '../hooks/usePunches';

export function PunchHistoryScreen({ navigation }: ScreenProps<'PunchHistory'>): ReactNode {
  const query = usePunchHistory();
  const today = useToday();
  const groups = groupBy(query.data ?? [], (punch) => getWeek(punch.date).from).map(([weekStart, items]) => ({
    header: {
      title: formatPeriod(getWeek(weekStart), today),
      summary: formatDuration(sumBy(items, (punch) => punch.minuteCount)),
    },
    items,
  }));

  return (
    <Screen header={<Header title="Timesheet history" />}>
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            groups={groups}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
            renderRow={(punch) => (
              <PunchRow punch={punch} onPress={() => navigation.navigate('OwnShift', { shiftId: punch.shiftId })} />
            )}
            emptyState={
              <EmptyState
                icon="stopwatch"
                title="No hours yet"
                message="Clock in to a shift, and your hours are kept here week by week."
              />
            }
          />
        )}
      </LoadedContent>
    </Screen>
  );
}
