import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { type CalendarDate, parseCalendarDate } from '@/utils/dates';
import { formatWeekday } from '@/utils/localTime';

import { IconTile } from './IconTile';
import { Text } from './Text';

/** A weekday above its day of the month, as the leading element of a row. */
export function DateTile({ date, tone = 'primary' }: { date: CalendarDate; tone?: Tone }): ReactNode {
  return (
    <IconTile tone={tone}>
      <Text variant="chip" color={tone} maxFontSizeMultiplier={1.3} style={styles.weekday}>
        {formatWeekday(date)}
      </Text>
      <Text variant="heading" color={tone} maxFontSizeMultiplier={1.3} style={styles.day}>
        {parseCalendarDate(date).getDate()}
      </Text>
    </IconTile>
  );
}

const styles = StyleSheet.create({
  weekday: { paddingTop: 5, fontSize: 10, lineHeight: 13, textTransform: 'uppercase' },
  day: { paddingBottom: 4, lineHeight: 20 },
});
