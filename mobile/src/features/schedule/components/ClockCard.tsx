import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Shift, TimePunch } from '@/api/schema.gen';
import { Row } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CardHeading, OverlongBanner } from '@/features/timeclock/components/TimeCards';
import { type TimeclockState, usePunchActions, useServerMinute } from '@/features/timeclock/hooks/useTimeclock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDuration, formatLocalTime, MS_PER_MINUTE } from '@/utils/localTime';

import { describeShiftHours, getShiftPill, getShiftTitle } from '../shiftRules';

interface ClockCardProps {
  shift: Shift;
  timeclock: TimeclockState;
  onOpenShift: () => void;
}

/** Clock in for a current or imminent shift, or the running punch with Clock out. All times are the server's. */
export function ClockCard({ shift, timeclock: { openPunch, clockOffsetMs }, onOpenShift }: ClockCardProps): ReactNode {
  const nowMs = useServerMinute(clockOffsetMs);
  const isOnline = useIsOnline();
  const { clockIn, clockOut } = usePunchActions(shift.id);
  const opensAt = shift.clockInOpensAt ?? shift.startsAt;
  const hasOpened = nowMs >= Date.parse(opensAt);
  const minutesUntilStart = (Date.parse(shift.startsAt) - nowMs) / MS_PER_MINUTE;

  return (
    <Card>
      <Touchable onPress={onOpenShift}>
        <CardHeading title={getShiftTitle(shift)} subtitle={describeShiftHours(shift)} pill={getShiftPill(shift)} />
      </Touchable>
      {openPunch ? (
        <>
          <RunningPunch shift={shift} punch={openPunch} nowMs={nowMs} />
          <Button label="Clock out" icon="stop-circle" isLoading={clockOut.isRunning} onPress={clockOut.run} />
        </>
      ) : (
        <>
          {minutesUntilStart > 0 && <Duration minuteCount={minutesUntilStart} caption="until it starts" />}
          <Button
            label="Clock in"
            icon="play-circle"
            variant={hasOpened ? 'primary' : 'secondary'}
            isDisabled={!hasOpened || nowMs >= Date.parse(shift.endsAt)}
            isLoading={clockIn.isRunning}
            onPress={clockIn.run}
          />
          {!hasOpened && <Note text={`Clock-in opens at ${formatLocalTime(opensAt, shift.date)}`} />}
        </>
      )}
      {!isOnline && <Note text="The timeclock needs a connection." />}
    </Card>
  );
}

function RunningPunch({ shift, punch, nowMs }: { shift: Shift; punch: TimePunch; nowMs: number }): ReactNode {
  const minuteCount = Math.max(0, nowMs - Date.parse(punch.inAt)) / MS_PER_MINUTE;
  const minutesSinceStart = (nowMs - Date.parse(shift.startsAt)) / MS_PER_MINUTE;
  return (
    <>
      <Duration minuteCount={minuteCount} caption={`since ${formatLocalTime(punch.inAt, shift.date)}`} />
      <ProgressBar label="Shift progress" fraction={minutesSinceStart / shift.minuteCount} />
      <OverlongBanner punch={punch} />
    </>
  );
}

function Duration({ minuteCount, caption }: { minuteCount: number; caption: string }): ReactNode {
  return (
    <Row accessible canWrap gap="sm" style={styles.duration}>
      <Text variant="display" style={styles.figure}>
        {formatDuration(minuteCount)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Row>
  );
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  duration: { alignItems: 'baseline', rowGap: 0, marginTop: -4 },
  figure: { fontSize: 34, lineHeight: 40 },
});
