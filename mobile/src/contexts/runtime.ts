import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createApi, type SessionApi } from '@/api/client';
import { Connectivity } from '@/api/connectivity';
import { createQueryClient } from '@/api/queryClient';
import { ServerClock } from '@/api/serverClock';
import type { Services } from '@/services/services';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';

/** The long-lived objects of one run of the app. */
export interface Runtime {
  services: Services;
  sessionStore: SessionStore;
  api: SessionApi;
  queryClient: QueryClient;
  connectivity: Connectivity;
  serverClock: ServerClock;
  /** Called when the app reconnects or returns to the foreground. */
  resumeListeners: Set<() => void>;
}

export function createRuntime(services: Services): Runtime {
  const sessionStore = createSessionStore(services);
  const connectivity = new Connectivity(services);
  const serverClock = new ServerClock(services);
  const api = createApi(services, sessionStore, connectivity, serverClock);
  return {
    services,
    sessionStore,
    api,
    queryClient: createQueryClient(),
    connectivity,
    serverClock,
    resumeListeners: new Set(),
  };
}

/** Restores the session and follows the app's lifecycle. Returns the function that stops doing so. */
export function startRuntime(runtime: Runtime): () => void {
  const { services, sessionStore, queryClient, connectivity, resumeListeners } = runtime;
  services.files.deleteTemporaryFiles({ keepsRecoverablePhoto: true });
  void sessionStore.getState().synchronizeStorage();

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    void sessionStore.getState().synchronizeStorage();
    resumeListeners.forEach((listener) => listener());
  });
  const stopMonitoring = connectivity.startMonitoring(() => {
    resumeListeners.forEach((listener) => listener());
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  });
  const unsubscribeFromSession = sessionStore.subscribe((state, previous) => {
    if (previous.session && state.session?.user.id !== previous.session.user.id) {
      queryClient.clear();
      services.files.deleteTemporaryFiles();
      services.notifications.unregisterDevice().catch(services.reporter.reportError);
    }
  });

  return () => {
    appStateSubscription.remove();
    stopMonitoring();
    unsubscribeFromSession();
    queryClient.clear();
  };
}
