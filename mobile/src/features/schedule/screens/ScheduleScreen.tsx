import type { ReactNode } from 'react';
import { z } from 'zod';

import { PendingContent } from '@/components/feedback/LoadedContent';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ScreenProps } from '@/config/routes';
import { PunchRow } from '@/features/timeclock/components/PunchRow';
import { useOwnPunches } from '@/features/timeclock/hooks/usePunches';
import { useTimeclock } from '@/features/timeclock/hooks/useTimeclock';
import { useToday } from '@/hooks/useToday';
import { type CalendarDate, toCalendarDate } from '@/utils/dates';
import { combineLoadables } from '@/utils/loadable';
import { getWeek, isSamePeriod } from '@/utils/periods';

import { AssignmentRow } from '../components/AssignmentRow';
import { ClockCard } from '../components/ClockCard';
import { OwnWeek } from '../components/OwnWeek';
import { OwnRiskBanner } from '../components/RiskNotices';
import { RowSection } from '../components/RowSection';
import { WeekHeader } from '../components/WeekHeader';
import { useOwnSchedule } from '../hooks/useOwnSchedule';
import { describeRisk, selectClockShifts } from '../shiftRules';

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>): ReactNode {
  const timeclockQuery = useTimeclock();
  const timeclock = timeclockQuery.data;
  const deviceDate = useToday();
  const today = timeclock ? toCalendarDate(new Date(timeclock.serverTime)) : deviceDate;
  // The parameter can come from a deep link.
  const selectedDate = z.iso.date().catch(today).parse(route.params?.date);
  const week = getWeek(selectedDate);
  const weekQuery = combineLoadables(useOwnSchedule(week), useOwnPunches(week));
  const query = combineLoadables(weekQuery, timeclockQuery);
  const [schedule, punches = []] = weekQuery.data ?? [];
  const closedPunches = punches.filter(({ outAt }) => outAt !== undefined);
  const clockShifts = timeclock && (selectedDate === today || timeclock.openPunch) ? selectClockShifts(timeclock) : [];
  const openShift = (shiftId: string): void => navigation.navigate('OwnShift', { shiftId });

  /** Another week opens on today if it has it, and otherwise on its first day, so that it reads in order. */
  function selectDate(date: CalendarDate): void {
    const target = getWeek(date);
    const openingDate = isSamePeriod(target, getWeek(today)) ? today : target.from;
    const selected = isSamePeriod(target, week) ? date : openingDate;
    navigation.setParams({ date: selected === today ? undefined : selected });
  }

  return (
    <Screen
      header={
        <WeekHeader selectedDate={selectedDate} today={today} shifts={schedule?.shifts ?? []} onSelect={selectDate} />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        {timeclock &&
          clockShifts.map((shift) => (
            <ClockCard key={shift.id} shift={shift} timeclock={timeclock} onOpenShift={() => openShift(shift.id)} />
          ))}
        {schedule && timeclock ? (
          <>
            {schedule.risks.map((risk) => (
              <OwnRiskBanner
                key={risk.firstShift.id}
                title={`At risk: ${describeRisk(risk)}.`}
                reasons={risk.firstShift.riskReasons}
              />
            ))}
            <OwnWeek
              shifts={schedule.shifts}
              clockShifts={clockShifts}
              nextShift={week.to >= today ? schedule.nextShift : undefined}
              selectedDate={selectedDate}
              isToday={selectedDate === today}
              onShowToday={() => selectDate(today)}
            />
            {schedule.assignments.length > 0 && (
              <RowSection
                title={schedule.assignments.every(({ isRotation }) => isRotation) ? 'Rotations' : 'Assignments'}
              >
                {schedule.assignments.map((assignment) => (
                  <AssignmentRow key={assignment.id} assignment={assignment} />
                ))}
              </RowSection>
            )}
            {closedPunches.length > 0 && (
              <RowSection
                title="Timesheet"
                action={{ label: 'History', onPress: () => navigation.navigate('PunchHistory') }}
              >
                {closedPunches.map((punch) => (
                  <PunchRow key={punch.id} punch={punch} onPress={() => openShift(punch.shiftId)} />
                ))}
              </RowSection>
            )}
            <RowGroup>
              {closedPunches.length === 0 && (
                <ListRow
                  icon="stopwatch"
                  title="Timesheet history"
                  subtitle="Your hours, week by week"
                  onPress={() => navigation.navigate('PunchHistory')}
                />
              )}
              <ListRow
                icon="calendar-number"
                title="Calendar feed"
                subtitle="See shifts in your own calendar"
                onPress={() => navigation.navigate('CalendarFeed')}
              />
            </RowGroup>
          </>
        ) : (
          <PendingContent query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
