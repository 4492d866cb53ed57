import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { maintainConnection } from './connection';
import { createRefetcher } from './refetcher';

/** Keeps the screens current while the app is in the foreground and online. */
export function LiveUpdates(): ReactNode {
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (isOnline && isInForeground) return maintainConnection(api.readEventStream, createRefetcher(queryClient));
  }, [api, queryClient, isOnline, isInForeground]);

  return null;
}
