import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { DialogProvider } from '@/components/feedback/DialogProvider';
import { ToastProvider } from '@/components/feedback/ToastProvider';
import { createRuntime, startRuntime } from '@/contexts/runtime';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { AppLockProvider } from '@/features/appLock/components/AppLockProvider';
import { AppearanceProvider } from '@/features/settings/components/AppearanceProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { SyncProvider } from '@/sync/SyncProvider';
import { SYNCED_RESOURCES } from '@/syncedResources';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const isSessionRestored = useStore(runtime.sessionStore, (state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => startRuntime(runtime), [runtime]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <StatusBar style="light" />
              <SyncProvider resources={SYNCED_RESOURCES}>
                <AppearanceProvider>
                  <AppLockProvider>
                    <ToastProvider>
                      <CrashBoundary>
                        <DialogProvider>{isReady && <RootNavigator />}</DialogProvider>
                      </CrashBoundary>
                    </ToastProvider>
                  </AppLockProvider>
                </AppearanceProvider>
              </SyncProvider>
            </QueryClientProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
