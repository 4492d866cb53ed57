import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonthlyExpirations } from '@/api/schema.gen';
import { Column, Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { countDaysBetween, parseCalendarDate } from '@/utils/dates';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

/** Expirations by month. A month that starts within the organization's lead time has the expiring color. */
export function ExpirationChart({ months }: { months: MonthlyExpirations[] }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { leadTimeDays } = useOrganization();
  const today = useToday();
  const maxCount = Math.max(...months.map(({ count }) => count));

  function getBarColor({ month, count }: MonthlyExpirations): string {
    if (count === 0) return colors.divider;
    return countDaysBetween(today, month) <= leadTimeDays ? colors.chartWarning : colors.chartPrimary;
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title="Expirations ahead"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all expirations',
          onPress: () => navigation.navigate('Expirations'),
        }}
      />
      <Row gap="sm" style={styles.bars}>
        {months.map((entry) => (
          <Column
            key={entry.month}
            accessible
            role="img"
            aria-label={`${entry.count} in ${format(parseCalendarDate(entry.month), 'MMMM')}`}
            gap="xs"
            isFlexible
          >
            <Text variant="chip" align="center" maxFontSizeMultiplier={1.4}>
              {entry.count}
            </Text>
            <View
              style={[
                styles.bar,
                { height: (MAX_BAR_HEIGHT * entry.count) / maxCount, backgroundColor: getBarColor(entry) },
              ]}
            />
            <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
              {format(parseCalendarDate(entry.month), 'MMM')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  bars: { alignItems: 'flex-end', paddingHorizontal: spacing.xs },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: spacing.sm },
});
