import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { isPending } from '@/sync/queue/queuedWrite';
import { SyncContext } from '@/sync/SyncProvider';
import { useQueuedWrites } from '@/sync/useQueuedWrites';
import { readableWidth, spacing } from '@/theme/metrics';
import { formatCount } from '@/utils/text';

import { Banner } from './Banner';

const OFFLINE_PROPS = { tone: 'warning', icon: 'cloud-offline', title: 'You’re offline.' } as const;

/** Says that the app is offline, or else that a change needs the user's decision. Screen shows it under every header. */
export function SyncBanner(): ReactNode {
  const isOnline = useIsOnline();
  if (useContext(SyncContext)) return <QueueBanner isOnline={isOnline} />;
  if (isOnline) return null;
  return (
    <View style={styles.frame}>
      <Banner {...OFFLINE_PROPS} message="Reconnect to continue." />
    </View>
  );
}

function QueueBanner({ isOnline }: { isOnline: boolean }): ReactNode {
  const navigation = useNavigation();
  const isSyncScreen = useRoute().name === 'Sync';
  const writes = useQueuedWrites();
  const pendingCount = writes.filter(isPending).length;
  const unresolvedCount = writes.length - pendingCount;
  if (isOnline && (unresolvedCount === 0 || isSyncScreen)) return null;

  const action =
    writes.length > 0 && !isSyncScreen
      ? { label: 'View', accessibilityLabel: 'View unsynced changes', onPress: () => navigation.navigate('Sync') }
      : undefined;
  const offlineMessage =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will sync when you reconnect.`
      : 'Your own records still work.';
  return (
    <View style={styles.frame}>
      {isOnline ? (
        <Banner
          tone="warning"
          message={`${formatCount(unresolvedCount, 'change needs', 'changes need')} your review.`}
          action={action}
        />
      ) : (
        <Banner {...OFFLINE_PROPS} message={offlineMessage} action={action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...readableWidth, paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
