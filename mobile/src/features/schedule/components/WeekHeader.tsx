import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Shift } from '@/api/schema.gen';
import { Header } from '@/components/layout/Header';
import { PeriodButtons } from '@/components/layout/PeriodButtons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { type CalendarDate, parseCalendarDate } from '@/utils/dates';
import { formatDay, formatWeekday } from '@/utils/localTime';
import { addCalendarDays, DAYS_PER_WEEK, formatPeriod, getWeek, listDates } from '@/utils/periods';
import { formatCount } from '@/utils/text';

interface WeekHeaderProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  /** The week's shifts, which mark their days with a dot. */
  shifts: Shift[];
  menu?: ReactNode;
  onSelect: (date: CalendarDate) => void;
}

export function WeekHeader({ selectedDate, today, shifts, menu, onSelect }: WeekHeaderProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { key } = useRoute();
  const hasBackButton = useNavigationState((state) => state.routes[0]?.key !== key);
  const week = getWeek(selectedDate);
  const actions = (
    <>
      <PeriodButtons
        unit="week"
        isBesideBack={hasBackButton}
        onMove={(direction) => onSelect(addCalendarDays(selectedDate, direction * DAYS_PER_WEEK))}
      />
      {menu}
    </>
  );

  return (
    <Header eyebrow={formatPeriod(week, today)} title="Schedule" actions={actions}>
      <View role="radiogroup" style={styles.strip}>
        {listDates(week).map((date) => {
          const isSelected = date === selectedDate;
          const color = isSelected ? 'onPaper' : 'onBrand';
          const shiftCount = shifts.filter((shift) => shift.date === date && shift.state !== 'cancelled').length;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDay(date)}, ${formatCount(shiftCount, 'shift')}`}
              style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
              onPress={() => onSelect(date)}
            >
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {formatWeekday(date).charAt(0)}
              </Text>
              <Text variant="heading" color={color} maxFontSizeMultiplier={1.3}>
                {parseCalendarDate(date).getDate()}
              </Text>
              <View style={[styles.dot, shiftCount > 0 && { backgroundColor: colors[color] }]} />
            </Touchable>
          );
        })}
      </View>
    </Header>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.input },
  today: { backgroundColor: colors.onBrandSurface },
  selected: { backgroundColor: colors.paper },
  dot: { width: 5, height: 5, marginTop: 1, borderRadius: radii.round },
}));
