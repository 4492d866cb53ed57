import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Shift } from '@/api/schema.gen';
import { Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CardHeading } from '@/features/timeclock/components/CardHeading';
import { OverlongBanner } from '@/features/timeclock/components/PunchCard';
import { type TimeclockState, useServerMinute } from '@/features/timeclock/hooks/useTimeclock';
import { toCalendarDate } from '@/utils/dates';
import { formatDuration, formatLocalTime, formatWeekday, formatZoneSuffix, MS_PER_MINUTE } from '@/utils/localTime';
import { joinDetails } from '@/utils/text';

import { ClockButton } from './ClockButton';
import { describeShiftHours, describeShiftWork, getLocationName, getShiftPill } from '../shiftRules';

interface ClockCardProps {
  shift: Shift;
  timeclock: TimeclockState;
  onOpenShift: () => void;
}

/** Clock in for a current or imminent shift, or the running punch with Clock out. All times are the server's. */
export function ClockCard({ shift, timeclock, onOpenShift }: ClockCardProps): ReactNode {
  const { openPunch, clockOffsetMs } = timeclock;
  const nowMs = useServerMinute(clockOffsetMs);
  const today = toCalendarDate(new Date(nowMs));
  const minutesSinceStart = (nowMs - Date.parse(shift.startsAt)) / MS_PER_MINUTE;

  return (
    <Card>
      <Touchable onPress={onOpenShift}>
        <CardHeading
          title={joinDetails(shift.date !== today && formatWeekday(shift.date), getLocationName(shift))}
          subtitle={`${describeShiftHours(shift, 'always')}\n${describeShiftWork(shift)}`.trim()}
          pill={getShiftPill(shift)}
        />
      </Touchable>
      {openPunch ? (
        <>
          <Duration
            minuteCount={Math.max(0, nowMs - Date.parse(openPunch.inAt)) / MS_PER_MINUTE}
            caption={`since ${formatLocalTime(openPunch.inAt, today)}${formatZoneSuffix(openPunch.inAt, openPunch.zoneAbbreviation)}`}
          />
          <ProgressBar label="Shift progress" fraction={minutesSinceStart / shift.minuteCount} />
          <OverlongBanner punch={openPunch} />
        </>
      ) : (
        minutesSinceStart < 0 && <Duration minuteCount={-minutesSinceStart} caption="until it starts" />
      )}
      <ClockButton shift={shift} timeclock={timeclock} />
    </Card>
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

const styles = StyleSheet.create({
  duration: { alignItems: 'baseline', rowGap: 0, marginTop: -4 },
  figure: { fontSize: 34, lineHeight: 40 },
});
