import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateDerivedQueries } from '@/api/queryClient';
import { useServices } from '@/contexts/RuntimeContext';
import { useOpenPath } from '@/hooks/useOpenPath';

import { useOpenNotification } from './useOpenNotification';

/**
 * Opens tapped notifications and capnora:// URLs, including one that arrived before sign-in.
 * Call it in a screen, so that the navigator is ready.
 */
export function useExternalLinks(): void {
  const { notifications, incomingLinks } = useServices();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const openPath = useOpenPath();
  useEffect(
    () =>
      notifications.subscribe({
        onOpen: openNotification,
        onReceive: () => void invalidateDerivedQueries(queryClient),
      }),
    [notifications, openNotification, queryClient],
  );
  useEffect(() => incomingLinks.subscribe(openPath), [incomingLinks, openPath]);
}
