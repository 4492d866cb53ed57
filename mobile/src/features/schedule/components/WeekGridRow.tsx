import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Shift } from '@/api/schema.gen';
import { Row } from '@/components/layout/Stack';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import type { CalendarDate } from '@/utils/dates';
import { formatWeekday } from '@/utils/localTime';
import { listDates, type Period } from '@/utils/periods';
import { joinDetails } from '@/utils/text';

import { describeShiftTotal, isAtRisk, SHIFT_KIND_ICONS } from '../shiftRules';
import type { WeekRow } from '../weekRows';

interface WeekGridRowProps {
  row: WeekRow;
  week: Period;
  /** Shows the number of shifts even for one, instead of its kind. */
  showsCounts: boolean;
  onPress: () => void;
}

/** One facility's or member's week, with a cell for each day. */
export function WeekGridRow({ row: { name, shifts }, week, showsCounts, onPress }: WeekGridRowProps): ReactNode {
  const total = describeShiftTotal(shifts);
  const weekdays = [...new Set(shifts.map(({ date }) => formatWeekday(date)))].join(', ');
  return (
    <Touchable
      aria-label={joinDetails(name, total, weekdays, shifts.some(isAtRisk) && 'At risk')}
      style={styles.row}
      onPress={onPress}
    >
      <Row gap="sm">
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {total}
        </Text>
      </Row>
      <Row gap="xs" style={styles.cells}>
        {listDates(week).map((date) => (
          <DayCell
            key={date}
            date={date}
            shifts={shifts.filter((shift) => shift.date === date)}
            showsCount={showsCounts}
          />
        ))}
      </Row>
    </Touchable>
  );
}

function DayCell({
  date,
  shifts,
  showsCount,
}: {
  date: CalendarDate;
  shifts: Shift[];
  showsCount: boolean;
}): ReactNode {
  const { colors, tints } = useTheme();
  const [first] = shifts;
  const hasRisk = shifts.some(isAtRisk);
  const tone = hasRisk ? 'danger' : 'primary';
  const hasCount = shifts.length > (showsCount ? 0 : 1);
  return (
    <View style={[styles.cell, { backgroundColor: first ? tints[tone] : colors.background }]}>
      <Text variant="caption" color={first ? tone : 'secondaryText'} maxFontSizeMultiplier={1.2} style={styles.weekday}>
        {formatWeekday(date)}
      </Text>
      <Row gap="none" style={styles.value}>
        {hasRisk && <Icon name="alert-circle" color={tone} size={15} />}
        {first && !hasRisk && !hasCount && <Icon name={SHIFT_KIND_ICONS[first.kind]} size={16} />}
        {hasCount && (
          <Text variant="strong" color={tone} maxFontSizeMultiplier={1.2}>
            {shifts.length}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  name: { flex: 1 },
  cells: { alignItems: 'stretch' },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: 10 },
  weekday: { fontSize: 11, lineHeight: 14 },
  value: { minHeight: 22 },
});
