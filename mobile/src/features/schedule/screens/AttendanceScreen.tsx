import type { ReactNode } from 'react';

import type { Attendance } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { toOptions } from '@/utils/collections';
import { formatMonthAndDay } from '@/utils/dates';
import { formatDay } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

import { MemberShiftRow } from '../components/ShiftRow';
import { useAttendance } from '../hooks/useShifts';
import { describeLateness, describeShiftWork, selectByAttendance } from '../shiftRules';

const GROUP_TITLES: Record<Attendance, string> = {
  late: 'Late',
  clocked_in: 'Clocked in',
  upcoming: 'Later today',
  missed: 'Ended without a punch',
  clocked_out: 'Clocked out',
};

export function AttendanceScreen({ navigation }: ScreenProps<'Attendance'>): ReactNode {
  const query = useAttendance();
  const shifts = query.data?.shifts ?? [];
  const stats = [
    { label: 'Scheduled', value: shifts.length },
    { label: 'Clocked in', value: selectByAttendance(shifts, 'clocked_in').length },
    { label: 'Late', value: selectByAttendance(shifts, 'late').length },
  ];

  return (
    <Screen
      header={
        <Header eyebrow={query.data && formatDay(query.data.date)} title="Today">
          {query.data && <HeaderStats stats={stats} />}
        </Header>
      }
    >
      <LoadedContent query={query}>
        {({ date }) => (
          <GroupedList
            onRefresh={query.refetch}
            groups={toOptions(GROUP_TITLES).map(({ value, label }) => ({
              header: { title: label },
              items: selectByAttendance(shifts, value),
            }))}
            renderRow={(shift) => (
              <MemberShiftRow
                shift={shift}
                // The group's title already gives the status.
                trailing={undefined}
                details={joinDetails(
                  shift.facilityName,
                  describeShiftWork(shift),
                  shift.date < date && `Since ${formatMonthAndDay(shift.date)}`,
                  describeLateness(shift),
                )}
              />
            )}
            emptyState={
              <EmptyState
                icon="pulse"
                title="Nobody is scheduled today"
                message="Once there are shifts, you’ll see who’s in and who’s late."
                action={{
                  label: 'Add a shift',
                  icon: 'add',
                  onPress: () => navigation.navigate('ShiftForm', { date }),
                }}
              />
            }
          />
        )}
      </LoadedContent>
    </Screen>
  );
}
