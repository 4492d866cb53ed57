import type { ReactNode } from 'react';

import type { Shift } from '@/api/schema.gen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { type TimeclockState, usePunchActions, useServerMinute } from '@/features/timeclock/hooks/useTimeclock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatLocalTime, formatZoneSuffix } from '@/utils/localTime';

/** Clock in or Clock out for one of the timeclock's shifts, with the reason while it is unavailable. */
export function ClockButton({ shift, timeclock }: { shift: Shift; timeclock: TimeclockState }): ReactNode {
  const nowMs = useServerMinute(timeclock.clockOffsetMs);
  const isOnline = useIsOnline();
  const { clockIn, clockOut } = usePunchActions(shift.id);
  const opensAt = shift.clockInOpensAt ?? shift.startsAt;
  const hasOpened = nowMs >= Date.parse(opensAt);
  const zoneSuffix = formatZoneSuffix(opensAt, shift.startZoneAbbreviation ?? shift.zoneAbbreviation);
  const hasClockedOut = shift.attendance === 'clocked_out';

  return (
    <>
      {timeclock.openPunch ? (
        <Button label="Clock out" icon="stop-circle" isLoading={clockOut.isRunning} onPress={clockOut.run} />
      ) : (
        <>
          <Button
            label={hasClockedOut ? 'Clock in again' : 'Clock in'}
            icon="play-circle"
            variant={hasOpened && !hasClockedOut ? 'primary' : 'secondary'}
            isDisabled={!hasOpened || nowMs >= Date.parse(shift.endsAt)}
            isLoading={clockIn.isRunning}
            onPress={clockIn.run}
          />
          {!hasOpened && <Note text={`Clock-in opens at ${formatLocalTime(opensAt, shift.date)}${zoneSuffix}`} />}
        </>
      )}
      {!isOnline && <Note text="The timeclock needs a connection." />}
    </>
  );
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {text}
    </Text>
  );
}
