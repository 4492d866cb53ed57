import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/contexts/RuntimeContext';
import { usePhotoRecovery } from '@/features/documents/hooks/usePhotoRecovery';
import { useExternalLinks } from '@/features/inbox/hooks/useExternalLinks';
import { useUnreadCount } from '@/features/inbox/hooks/useNotifications';
import { PendingWorkspace } from '@/features/workspace/components/PendingWorkspace';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { spacing } from '@/theme/metrics';
import { fonts } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { collectScreens } from './routes';
import { renderScreens, Stack, useStackOptions } from './stack';
import { WORKSPACE_TABS } from './tabs';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { bottom } = useSafeAreaInsets();
  const stackOptions = useStackOptions('slide_from_right');
  const { kind, organization, isResolved } = useWorkspace();
  const unreadCount = useUnreadCount();
  useExternalLinks();
  usePhotoRecovery();
  if (!isResolved) return <PendingWorkspace />;

  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: haptics.playTap }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 11 },
        tabBarBadgeStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          boxShadow: `0 0 0 2px ${colors.surface}`,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: spacing.xs / 2 },
      }}
    >
      {WORKSPACE_TABS[kind].map(({ label, firstScreen, icon, selectedIcon }) => (
        <Tabs.Screen
          key={firstScreen}
          // Discards the tab's stack when the workspace changes.
          navigationKey={organization?.id ?? 'wallet'}
          name={`${firstScreen}Tab`}
          options={{
            title: label,
            tabBarAccessibilityLabel: `${label} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? selectedIcon : icon} color={focused ? 'primary' : 'secondaryText'} size={25} />
            ),
            ...(firstScreen === 'Inbox' && buildBadgeOptions(label, unreadCount)),
          }}
        >
          {() => (
            <Stack.Navigator initialRouteName={firstScreen} screenOptions={stackOptions}>
              {renderScreens(collectScreens('lists'))}
            </Stack.Navigator>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function buildBadgeOptions(label: string, unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `${label} tab, ${unreadCount} unread`,
  };
}
