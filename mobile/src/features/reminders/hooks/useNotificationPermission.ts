import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/RuntimeContext';
import type { NotificationPermission } from '@/services/notifications';

interface LivePermission {
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** Reads the permission again whenever the app returns to the foreground, as from the phone's Settings. */
export function useNotificationPermission(): LivePermission {
  const { notifications } = useServices();
  const { data } = useQuery({
    queryKey: ['reminders', 'permission'],
    queryFn: notifications.getPermission,
    staleTime: 0,
  });
  return { permission: data, requestPermission: useMutation({ mutationFn: notifications.requestPermission }).mutate };
}
