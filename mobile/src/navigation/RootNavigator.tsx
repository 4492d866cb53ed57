import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinksContext } from '@/contexts/LinksContext';
import { useSession } from '@/contexts/RuntimeContext';
import { UserContext } from '@/contexts/UserContext';
import { WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { signedOutScreens } from '@/features/auth/routes';
import { LiveUpdates } from '@/features/live/LiveUpdates';
import { OfflineDownloader } from '@/features/offline/components/OfflineDownloader';
import { NotificationSetup } from '@/features/reminders/components/NotificationSetup';
import type { Theme } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { featureLinks } from './routes';
import { SignedInNavigator } from './SignedInNavigator';
import { renderScreens, Stack, useStackOptions } from './stack';

export function RootNavigator(): ReactNode {
  const user = useSession((state) => state.session?.user ?? null);
  const stackOptions = useStackOptions('slide_from_right');

  // The key discards every screen and sheet of one user before the next state is shown.
  return (
    <NavigationContainer key={user?.id} theme={buildNavigationTheme(useTheme())}>
      <UserContext value={user}>
        <LinksContext value={featureLinks}>
          {user && <OfflineDownloader />}
          {user && <LiveUpdates />}
          <WorkspaceProvider>
            <PortalProvider>
              {user ? (
                <SignedInNavigator />
              ) : (
                <Stack.Navigator screenOptions={stackOptions}>{renderScreens(signedOutScreens)}</Stack.Navigator>
              )}
              {user && <NotificationSetup />}
            </PortalProvider>
          </WorkspaceProvider>
        </LinksContext>
      </UserContext>
    </NavigationContainer>
  );
}

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.brand,
    },
  };
}
