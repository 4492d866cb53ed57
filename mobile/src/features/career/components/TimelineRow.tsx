import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SyncStatus } from '@/components/ui/SyncStatus';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { formatPeriod, type TimelineEntry } from '../timeline';

export const TIMELINE_MARKERS: Record<TimelineEntry['kind'], { icon: IconName; tone: Tone }> = {
  position: { icon: 'briefcase', tone: 'primary' },
  education: { icon: 'school', tone: 'primary' },
  break: { icon: 'pause', tone: 'neutral' },
  gap: { icon: 'alert-circle', tone: 'warning' },
};

interface TimelineRowProps {
  entry: TimelineEntry;
  isFirst: boolean;
  isLast: boolean;
}

export function TimelineRow({ entry, isFirst, isLast }: TimelineRowProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const styles = useStyles();
  const { id, kind, start, end } = entry;

  function openForm(): void {
    if (kind === 'education') navigation.navigate('EducationForm', { entryId: id });
    else navigation.navigate('WorkHistoryForm', kind === 'gap' ? { gap: { start, end } } : { entryId: id });
  }

  return (
    <ListRow
      leading={
        <View style={styles.marker}>
          <View style={[styles.connector, isFirst && styles.hidden]} />
          <IconTile {...TIMELINE_MARKERS[kind]} />
          <View style={[styles.connector, isLast && styles.hidden]} />
        </View>
      }
      title={entry.title}
      subtitle={entry.subtitle}
      trailing={
        kind === 'gap' ? (
          <Text variant="strong" color="primary">
            Explain
          </Text>
        ) : undefined
      }
      onPress={openForm}
    >
      <Text variant="label" color={TIMELINE_MARKERS[kind].tone} style={styles.period}>
        {formatPeriod(entry, today)}
      </Text>
      <SyncStatus recordId={id} />
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { alignSelf: 'stretch', alignItems: 'center', marginVertical: -spacing.md },
  connector: { flex: 1, width: 2, backgroundColor: colors.inputBorder, opacity: 0.35 },
  hidden: { opacity: 0 },
  period: { marginTop: 2 },
}));
