import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { useToday } from '@/hooks/useToday';
import { formatDuration } from '@/utils/localTime';
import { getWeek, type Period } from '@/utils/periods';

import { PeriodChips } from '../components/PeriodChips';
import { PunchRow } from '../components/PunchRow';
import { RequestCard } from '../components/RequestCard';
import { RequestReview } from '../components/RequestReview';
import { TimesheetFooter } from '../components/TimesheetFooter';
import { TimesheetHeader } from '../components/TimesheetHeader';
import { useTimesheet } from '../hooks/useTimesheets';

export function MemberTimesheetScreen({ navigation, route }: ScreenProps<'MemberTimesheet'>): ReactNode {
  const today = useToday();
  const { memberId, period = getWeek(today) } = route.params;
  const setPeriod = (selected: Period): void => navigation.setParams({ period: selected });
  const query = useTimesheet(memberId, period);
  const header = (
    <TimesheetHeader
      title={query.data?.summary.name ?? 'Timesheet'}
      period={period}
      timesheets={query.data && [query.data.summary]}
      onChange={setPeriod}
    />
  );

  return (
    <Screen header={header}>
      <LoadedContent query={query}>
        {({ summary, punches, requests }) => (
          <>
            <GroupedList
              onRefresh={query.refetch}
              header={
                <>
                  <PeriodChips period={period} onChange={setPeriod} />
                  {!summary.canReview && (
                    <Banner tone="neutral" icon="lock-closed" message="Another admin has to review your own hours." />
                  )}
                  {requests.map((request) =>
                    summary.canReview ? (
                      <RequestReview key={request.id} request={request} punches={punches} />
                    ) : (
                      <RequestCard key={request.id} request={request} punches={punches} />
                    ),
                  )}
                </>
              }
              groups={[
                {
                  header: {
                    title: 'Punches',
                    summary: formatDuration(summary.regularMinuteCount + summary.callMinuteCount),
                  },
                  items: punches,
                },
              ]}
              renderRow={(punch) => (
                <PunchRow
                  punch={punch}
                  onPress={() => navigation.navigate('ManagedShift', { shiftId: punch.shiftId })}
                />
              )}
              emptyState={
                <EmptyState
                  icon="stopwatch"
                  title="No punches in this period"
                  message="Hours appear here when they clock in to a shift."
                />
              }
              footer={
                <RowGroup>
                  <ListRow
                    icon="calendar"
                    title="Scheduled shifts"
                    subtitle="Open one to add a missed punch"
                    onPress={() =>
                      navigation.navigate('WeekShifts', { title: summary.name, memberId, date: period.from })
                    }
                  />
                </RowGroup>
              }
            />
            {punches.length > 0 && <TimesheetFooter period={period} timesheets={[summary]} memberId={memberId} />}
          </>
        )}
      </LoadedContent>
    </Screen>
  );
}
