import type { ReactNode } from 'react';

import { useCurrentUser } from '@/contexts/UserContext';
import { useProfileRefresh } from '@/features/account/hooks/useProfile';
import { ProfileSetupScreen } from '@/features/account/screens/ProfileSetupScreen';
import { OrganizationSetupScreen } from '@/features/organization/screens/OrganizationSetupScreen';

import { collectScreens } from './routes';
import { renderScreens, Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactNode {
  const user = useCurrentUser();
  const detailOptions = useStackOptions('slide_from_right');
  const formOptions = useStackOptions('slide_from_bottom');
  useProfileRefresh();

  return (
    <Stack.Navigator screenOptions={detailOptions}>
      {user.name === '' ? (
        <Stack.Screen
          name="ProfileSetup"
          component={user.accountType === 'admin' ? OrganizationSetupScreen : ProfileSetupScreen}
        />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* Lists are here too, so that a detail screen can open one. */}
          {renderScreens({ ...collectScreens('lists'), ...collectScreens('details') })}
          <Stack.Group screenOptions={formOptions}>{renderScreens(collectScreens('forms'))}</Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
