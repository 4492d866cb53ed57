import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Notification } from '@/api/schema.gen';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import type { CalendarDate } from '@/utils/dates';

import { formatEntryTime, getKindIcon } from '../inboxRules';

interface NotificationRowProps {
  entry: Notification;
  today: CalendarDate;
  onPress: () => void;
}

export function NotificationRow({ entry, today, onPress }: NotificationRowProps): ReactNode {
  const styles = useStyles();
  const isUnread = entry.readAt === undefined;
  return (
    <ListRow
      icon={getKindIcon(entry.kind)}
      tone={isUnread ? 'primary' : 'neutral'}
      title={entry.title}
      subtitle={entry.body}
      trailing={isUnread ? <View role="img" aria-label="Unread" style={styles.unreadDot} /> : null}
      onPress={onPress}
    >
      <Text variant="chip" color={isUnread ? 'primary' : 'secondaryText'} style={styles.time}>
        {formatEntryTime(entry.createdAt, today)}
      </Text>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unreadDot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.primary },
  time: { marginTop: spacing.xs },
}));
