import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { PeriodButtons } from '@/components/layout/PeriodButtons';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ScreenProps } from '@/config/routes';
import { useToday } from '@/hooks/useToday';
import { groupBy, sumBy } from '@/utils/aggregates';
import { formatDay, formatDuration } from '@/utils/localTime';
import { addCalendarDays, DAYS_PER_WEEK, formatPeriod, getWeek } from '@/utils/periods';
import { formatCount } from '@/utils/text';

import { MemberShiftRow, ShiftRow } from '../components/ShiftRow';
import { useShifts } from '../hooks/useShifts';
import { filterShifts, toFacilityId } from '../weekRows';

/** One member's or one facility's week. */
export function WeekShiftsScreen({ navigation, route }: ScreenProps<'WeekShifts'>): ReactNode {
  const today = useToday();
  const { title, memberId, facilityId, date = today } = route.params;
  const week = getWeek(date);
  const query = useShifts({ ...week, memberId, facilityId: toFacilityId(facilityId) });
  const shifts = filterShifts(query.data ?? [], { facilityId });
  const addShift = (): void => navigation.navigate('ShiftForm', { date, memberId, facilityId });
  const moveWeek = (direction: number): void =>
    navigation.setParams({ date: addCalendarDays(date, direction * DAYS_PER_WEEK) });
  const groups = memberId
    ? [
        {
          header: {
            title: formatCount(shifts.length, 'shift'),
            summary: formatDuration(sumBy(shifts, (shift) => shift.minuteCount)),
          },
          items: shifts,
        },
      ]
    : groupBy(shifts, (shift) => shift.date).map(([day, items]) => ({
        header: { title: formatDay(day), summary: items.length },
        items,
      }));

  return (
    <Screen
      header={
        <Header
          eyebrow={formatPeriod(week, today)}
          title={title}
          actions={<PeriodButtons isBesideBack unit="week" onMove={moveWeek} />}
        />
      }
    >
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            groups={groups}
            renderRow={(shift) =>
              memberId ? (
                <ShiftRow shift={shift} onPress={() => navigation.navigate('ManagedShift', { shiftId: shift.id })} />
              ) : (
                <MemberShiftRow shift={shift} />
              )
            }
            emptyState={
              <EmptyState
                icon="calendar"
                title="No shifts this week"
                message="Add one shift, or repeat it on the days you choose."
                action={{ label: 'Add a shift', icon: 'add', onPress: addShift }}
              />
            }
          />
        )}
      </LoadedContent>
      {shifts.length > 0 && <FloatingButton label="New shift" onPress={addShift} />}
    </Screen>
  );
}
