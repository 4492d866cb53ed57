import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ParamList, RouteName, ScreenMap } from '@/config/routes';

export const Stack = createNativeStackNavigator<ParamList>();

export function renderScreens(screens: ScreenMap): ReactNode {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as RouteName} component={component as ComponentType} />
  ));
}

export function useStackOptions(animation: 'slide_from_right' | 'slide_from_bottom'): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : animation };
}
