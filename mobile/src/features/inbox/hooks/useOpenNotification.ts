import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { invalidateDerivedQueries } from '@/api/queryClient';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { useOpenPath } from '@/hooks/useOpenPath';
import type { NotificationTarget } from '@/services/notifications';

/** Returns a function that opens a notification's screen. Without a connection, its entry stays unread. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const api = useApi();
  const openPath = useOpenPath();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => api.POST('/notifications/{id}/read', { params: { path: { id } } }),
  });
  return useCallback(
    ({ notificationId, path }) => {
      if (notificationId) markRead(notificationId);
      if (path) openPath(path);
    },
    [markRead, openPath],
  );
}

/** Opens tapped notifications and capnora:// URLs. Call it in a screen, so that the navigator is ready. */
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
