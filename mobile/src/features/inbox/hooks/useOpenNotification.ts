import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '@/contexts/RuntimeContext';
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
