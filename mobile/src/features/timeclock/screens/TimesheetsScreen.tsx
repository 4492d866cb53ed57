import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Screen } from '@/components/layout/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { useToday } from '@/hooks/useToday';
import { formatMonthAndDay } from '@/utils/dates';
import { getWeek, type Period } from '@/utils/periods';
import { formatCount } from '@/utils/text';

import { PeriodChips } from '../components/PeriodChips';
import { TimesheetFooter } from '../components/TimesheetFooter';
import { TimesheetHeader } from '../components/TimesheetHeader';
import { useTimesheetBacklog, useTimesheets } from '../hooks/useTimesheets';
import { describeHours, getBacklogPeriod, groupTimesheets } from '../timesheetRules';

export function TimesheetsScreen({ navigation, route }: ScreenProps<'Timesheets'>): ReactNode {
  const today = useToday();
  const period = route.params?.period ?? getWeek(today);
  const setPeriod = (selected: Period): void => navigation.setParams({ period: selected });
  const query = useTimesheets(period);
  const timesheets = query.data ?? [];
  const earliestDate = useTimesheetBacklog().data?.earliestDate;

  return (
    <Screen
      header={<TimesheetHeader title="Timesheets" period={period} timesheets={query.data} onChange={setPeriod} />}
    >
      <GroupedList
        onRefresh={query.refetch}
        header={
          <>
            <PeriodChips period={period} onChange={setPeriod} />
            {earliestDate !== undefined && earliestDate < period.from && (
              <Banner
                tone="primary"
                icon="hourglass"
                message={`Hours since ${formatMonthAndDay(earliestDate)} are still waiting.`}
                action={{ label: 'Show', onPress: () => setPeriod(getBacklogPeriod(earliestDate, today)) }}
              />
            )}
          </>
        }
        groups={groupTimesheets(timesheets)}
        renderRow={(timesheet) => (
          <ListRow
            leading={<Avatar name={timesheet.name} />}
            title={timesheet.name}
            subtitle={describeHours(timesheet)}
            trailing={
              timesheet.reviewCount > 0 ? (
                <StatusPill icon="flag" tone="warning" label={formatCount(timesheet.reviewCount, 'flag')} />
              ) : undefined
            }
            onPress={() => navigation.navigate('MemberTimesheet', { memberId: timesheet.id, period })}
          />
        )}
        emptyState={
          query.data ? (
            <EmptyState
              icon="stopwatch"
              title="No hours in this period"
              message="Hours appear here when people clock in to their shifts. Try an earlier period."
            />
          ) : (
            <PendingContent query={query} />
          )
        }
      />
      {timesheets.length > 0 && <TimesheetFooter period={period} timesheets={timesheets} />}
    </Screen>
  );
}
