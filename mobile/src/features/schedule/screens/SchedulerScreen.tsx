import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { useFacilities } from '@/features/organization/hooks/useFacilities';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { toOptions } from '@/utils/collections';
import { formatDay } from '@/utils/localTime';
import { getWeek, isSamePeriod } from '@/utils/periods';
import { joinDetails } from '@/utils/text';

import { SchedulerMenu } from '../components/SchedulerMenu';
import { AttendanceSummary, ShiftRiskBanner } from '../components/SchedulerNotices';
import { ShiftFilterSheet } from '../components/ShiftFilterSheet';
import { MemberShiftRow } from '../components/ShiftRow';
import { WeekGridRow } from '../components/WeekGridRow';
import { WeekHeader } from '../components/WeekHeader';
import { useShifts } from '../hooks/useShifts';
import { SHIFT_KIND_LABELS } from '../shiftRules';
import { filterShifts, groupByFacility, groupByMember, type ShiftFilter, type WeekRow } from '../weekRows';

const VIEW_LABELS = { day: 'Day', facilities: 'Facilities', members: 'People' };

export function SchedulerScreen({ navigation }: ScreenProps<'Scheduler'>): ReactNode {
  const today = useToday();
  const hasTimeclock = useWorkspace().kind !== 'program';
  const [date, setDate] = useState(today);
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('day');
  const [filter, setFilter] = useState<ShiftFilter>({});
  const filterSheet = useDisclosure();
  const week = getWeek(date);
  const query = useShifts({ ...week, facilityId: filter.facilityId });
  const shifts = filterShifts(query.data ?? [], filter);
  const facilities = useFacilities().data ?? [];
  const facility = facilities.find(({ id }) => id === filter.facilityId);
  const filterText = joinDetails(
    facility?.name,
    filter.kind && SHIFT_KIND_LABELS[filter.kind],
    filter.isAtRiskOnly && 'At risk',
  );
  const addShift = (): void => navigation.navigate('ShiftForm', { date, facilityId: filter.facilityId });

  /** A day of the shown week opens in the day view. Another week keeps the current view. */
  function selectDate(selected: string): void {
    if (isSamePeriod(getWeek(selected), week)) setView('day');
    setDate(selected);
  }

  function openRow({ id, name }: WeekRow): void {
    navigation.navigate('WeekShifts', {
      title: name,
      date,
      ...(view === 'members' ? { memberId: id } : { facilityId: id }),
    });
  }

  function renderEmptyState(): ReactNode {
    if (!query.data) return <PendingContent query={query} />;
    const nextStep =
      view === 'day' ? `Add a shift for ${formatDay(date)}.` : 'Add a shift, or copy the week before from the menu.';
    return (
      <EmptyState
        icon={filterText ? 'funnel' : 'calendar'}
        title={filterText ? 'No matching shifts' : 'Nobody is scheduled'}
        message={filterText ? 'Clear the filter to see every shift, or add one.' : nextStep}
        action={{ label: 'Add a shift', icon: 'add', onPress: addShift }}
      />
    );
  }

  const menu = <SchedulerMenu date={date} hasShifts={shifts.length > 0} facility={facility} onSelectDate={setDate} />;
  const listProps = {
    hasFloatingButton: true,
    onRefresh: query.refetch,
    header: (
      <>
        {hasTimeclock && <AttendanceSummary />}
        <ShiftRiskBanner />
        <Row gap="none">
          <Column isFlexible>
            <ChipGroup options={toOptions(VIEW_LABELS)} selectedValues={[view]} onPress={setView} />
          </Column>
          <IconButton icon="options-outline" label="Filter shifts" onPress={filterSheet.open} />
        </Row>
        {filterText !== '' && (
          <Banner
            tone="primary"
            icon="funnel"
            message={filterText}
            action={{ label: 'Clear', accessibilityLabel: 'Clear filter', onPress: () => setFilter({}) }}
          />
        )}
      </>
    ),
    emptyState: renderEmptyState(),
  };
  const rows =
    view === 'members'
      ? groupByMember(shifts)
      : groupByFacility(shifts.filter((shift) => view !== 'day' || shift.date === date));

  return (
    <Screen header={<WeekHeader selectedDate={date} today={today} shifts={shifts} menu={menu} onSelect={selectDate} />}>
      {view === 'day' ? (
        <GroupedList
          {...listProps}
          key={view}
          groups={rows.map((row) => ({ header: { title: row.name, summary: row.shifts.length }, items: row.shifts }))}
          renderRow={(shift) => <MemberShiftRow shift={shift} />}
        />
      ) : (
        <GroupedList
          {...listProps}
          key={view}
          groups={[{ items: rows }]}
          renderRow={(row) => (
            <WeekGridRow row={row} week={week} showsCounts={view === 'facilities'} onPress={() => openRow(row)} />
          )}
        />
      )}
      {rows.length > 0 && <FloatingButton label="New shift" onPress={addShift} />}
      {filterSheet.isOpen && (
        <ShiftFilterSheet facilities={facilities} filter={filter} onApply={setFilter} onClose={filterSheet.close} />
      )}
    </Screen>
  );
}
