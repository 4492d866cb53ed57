import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shift, Timecard } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Column } from '@/components/layout/Stack';
import { HeaderButton } from '@/components/ui/IconButton';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { ManagedTimecard } from '@/features/timeclock/components/ManagedTimecard';
import { OwnTimecard } from '@/features/timeclock/components/OwnTimecard';
import { useTimecard } from '@/features/timeclock/hooks/usePunches';
import { useTimeclock } from '@/features/timeclock/hooks/useTimeclock';
import { hasRecordedTime } from '@/features/timeclock/punchRules';
import { combineLoadables } from '@/utils/loadable';
import { formatDay, formatDuration, formatLocalTime } from '@/utils/localTime';

import { ClockButton } from '../components/ClockButton';
import { FactList } from '../components/FactList';
import { MemberRiskBanner, OverrideBanner, OwnRiskBanner } from '../components/RiskNotices';
import { ShiftActions } from '../components/ShiftActions';
import { useShift } from '../hooks/useShifts';
import {
  describeClockChange,
  describeLateness,
  describeShiftHours,
  getLocationName,
  getShiftPill,
  SHIFT_KIND_LABELS,
} from '../shiftRules';

export function OwnShiftScreen({ route: { params } }: ScreenProps<'OwnShift'>): ReactNode {
  const query = combineLoadables(useShift(params.shiftId), useTimecard(params.shiftId));
  const { data: timeclock } = useTimeclock();
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Shift" />}>
      {([shift, timecard]) => (
        <Screen header={<ShiftHeader shift={shift} title={getLocationName(shift)} />}>
          <ScrollBody onRefresh={query.refetch}>
            <OwnRiskBanner title="You aren’t ready for this shift." reasons={shift.riskReasons} />
            <ShiftFacts shift={shift} otherFacts={{ 'Scheduled by': shift.organizationName }} />
            {showsTimecard(shift, timecard) && <OwnTimecard shift={shift} timecard={timecard} />}
          </ScrollBody>
          {timeclock?.shifts.some(({ id }) => id === shift.id) && (
            <Footer>
              <Column isFlexible gap="sm">
                <ClockButton shift={shift} timeclock={timeclock} />
              </Column>
            </Footer>
          )}
        </Screen>
      )}
    </LoadedContent>
  );
}

export function ManagedShiftScreen({ route: { params } }: ScreenProps<'ManagedShift'>): ReactNode {
  const query = combineLoadables(useShift(params.shiftId), useTimecard(params.shiftId));
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Shift" />}>
      {([shift, timecard]) => (
        <Screen
          header={<ShiftHeader shift={shift} title={shift.memberName} actions={<MemberButton shift={shift} />} />}
        >
          <ScrollBody onRefresh={query.refetch}>
            <MemberRiskBanner record={shift} />
            <ShiftFacts shift={shift} otherFacts={{ Facility: shift.facilityName }} />
            {showsTimecard(shift, timecard) && <ManagedTimecard shift={shift} timecard={timecard} />}
          </ScrollBody>
          {shift.state !== 'cancelled' && <ShiftActions shift={shift} hasRecordedTime={hasRecordedTime(timecard)} />}
        </Screen>
      )}
    </LoadedContent>
  );
}

function ShiftHeader({ shift, title, actions }: { shift: Shift; title: string; actions?: ReactNode }): ReactNode {
  const pill = getShiftPill(shift) ?? {
    label: shift.state === 'done' ? 'Ended' : 'Scheduled',
    icon: 'calendar',
    tone: 'primary',
  };
  return (
    <Header actions={actions}>
      <HeaderSummary eyebrow={formatDay(shift.date)} title={title}>
        <StatusPill {...pill} />
      </HeaderSummary>
    </Header>
  );
}

function MemberButton({ shift: { memberId, memberName } }: { shift: Shift }): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="person-outline"
      label={`Open ${memberName}`}
      onPress={() => navigation.navigate('MemberDetail', { memberId })}
    />
  );
}

function ShiftFacts({
  shift,
  otherFacts,
}: {
  shift: Shift;
  otherFacts: Record<string, string | undefined>;
}): ReactNode {
  const { clockInOpensAt, attendance } = shift;
  const clockChange = describeClockChange(shift);
  return (
    <>
      <OverrideBanner reason={shift.overrideReason} />
      {clockChange !== undefined && <Banner tone="primary" icon="time" message={clockChange} />}
      <FactList
        facts={{
          Hours: describeShiftHours(shift, 'always'),
          Length: formatDuration(shift.minuteCount),
          Type: shift.kind === 'call' && SHIFT_KIND_LABELS.call,
          ...otherFacts,
          'Room or service': shift.label,
          'Clock-in opens': attendance === 'upcoming' && clockInOpensAt && formatLocalTime(clockInOpensAt, shift.date),
          Arrived: describeLateness(shift),
        }}
      />
    </>
  );
}

function showsTimecard({ attendance }: Shift, { requests }: Timecard): boolean {
  return attendance !== undefined && (attendance !== 'upcoming' || requests.length > 0);
}
