import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { type Api, createApi } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import type { Services } from '@/services/services';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';

/** The long-lived objects of one run of the app. */
export interface Runtime {
  services: Services;
  sessionStore: SessionStore;
  api: Api;
  queryClient: QueryClient;
}

export function createRuntime(services: Services): Runtime {
  const sessionStore = createSessionStore(services.secureStore);
  return { services, sessionStore, api: createApi(services, sessionStore), queryClient: createQueryClient() };
}

/** Restores the session and follows the app's lifecycle. Returns the function that stops doing so. */
export function startRuntime({ services, sessionStore, queryClient }: Runtime): () => void {
  services.files.deleteTemporaryFiles();
  void sessionStore.getState().synchronizeStorage();

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') void sessionStore.getState().synchronizeStorage();
  });
  const unsubscribeFromSession = sessionStore.subscribe((state, previous) => {
    if (previous.session && state.session?.user.id !== previous.session.user.id) {
      queryClient.clear();
      services.files.deleteTemporaryFiles();
    }
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromSession();
    queryClient.clear();
  };
}
