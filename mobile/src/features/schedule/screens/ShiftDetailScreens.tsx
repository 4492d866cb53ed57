import type { ReactNode } from 'react';

import type { Shift } from '@/api/schema.gen';
import { Banner } from '@/components/feedback/Banner';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header, HeaderSummary } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StatusPill } from '@/components/ui/StatusPill';
import type { ScreenProps } from '@/config/routes';
import { ManagedTimecard } from '@/features/timeclock/components/ManagedTimecard';
import { OwnTimecard } from '@/features/timeclock/components/OwnTimecard';
import { useTimecard } from '@/features/timeclock/hooks/usePunches';
import { combineLoadables } from '@/utils/loadable';
import { formatDay, formatDuration, formatLocalTime } from '@/utils/localTime';

import { ShiftActions } from '../components/ShiftActions';
import { useShift } from '../hooks/useOwnSchedule';
import { describeLateness, describeShiftHours, getLocationName, getShiftPill, isAtRisk } from '../shiftRules';

export function OwnShiftScreen({ route }: ScreenProps<'OwnShift'>): ReactNode {
  return <ShiftDetail shiftId={route.params.shiftId} isManaged={false} />;
}

export function ManagedShiftScreen({ route }: ScreenProps<'ManagedShift'>): ReactNode {
  return <ShiftDetail shiftId={route.params.shiftId} isManaged />;
}

function ShiftDetail({ shiftId, isManaged }: { shiftId: string; isManaged: boolean }): ReactNode {
  const query = combineLoadables(useShift(shiftId), useTimecard(shiftId));
  const Timecard = isManaged ? ManagedTimecard : OwnTimecard;
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Shift" />}>
      {([shift, timecard]) => (
        <Screen header={<ShiftHeader shift={shift} title={isManaged ? shift.memberName : getLocationName(shift)} />}>
          <ScrollBody onRefresh={query.refetch}>
            <ShiftFacts shift={shift} isManaged={isManaged} />
            {shift.attendance !== undefined && shift.attendance !== 'upcoming' && (
              <Timecard shift={shift} timecard={timecard} />
            )}
          </ScrollBody>
          {isManaged && shift.state !== 'cancelled' && (
            <ShiftActions shift={shift} canCancel={timecard.punches.length === 0} />
          )}
        </Screen>
      )}
    </LoadedContent>
  );
}

function ShiftHeader({ shift, title }: { shift: Shift; title: string }): ReactNode {
  const pill = getShiftPill(shift) ?? {
    label: shift.state === 'done' ? 'Ended' : 'Scheduled',
    icon: 'calendar',
    tone: 'primary',
  };
  return (
    <Header>
      <HeaderSummary eyebrow={formatDay(shift.date)} title={title}>
        <StatusPill {...pill} />
      </HeaderSummary>
    </Header>
  );
}

function ShiftFacts({ shift, isManaged }: { shift: Shift; isManaged: boolean }): ReactNode {
  const { clockInOpensAt, attendance, overrideReason } = shift;
  const facts = {
    Hours: describeShiftHours(shift),
    Length: formatDuration(shift.minuteCount),
    Facility: isManaged && shift.facilityName,
    'Room or service': shift.label,
    'Scheduled by': !isManaged && shift.organizationName,
    'Clock-in opens': attendance === 'upcoming' && clockInOpensAt && formatLocalTime(clockInOpensAt, shift.date),
    Arrived: describeLateness(shift),
  };
  return (
    <>
      {isAtRisk(shift) && (
        <Banner tone="danger" title="Not ready for this shift:" message={shift.riskReasons.join(', ')} />
      )}
      {overrideReason ? (
        <Banner tone="neutral" icon="shield-half" title="Scheduled with an override:" message={overrideReason} />
      ) : null}
      <RowGroup>
        {Object.entries(facts).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
    </>
  );
}
