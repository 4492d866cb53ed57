import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readBody } from '@/api/client';
import type { Notification } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';

/** Keeps the badge current on a phone that receives no push. */
const UNREAD_POLL_INTERVAL_MS = 60_000;

/** Returns the current workspace's entries, newest first. */
export function useNotifications(unreadOnly: boolean): PagedQuery<Notification> {
  const api = useApi();
  const organizationId = useWorkspace().organization?.id;
  const unreadCount = useUnreadCount();
  const entries = usePagedQuery(['notifications', organizationId, 'list', unreadOnly], (page) =>
    api.GET('/notifications', { params: { query: { ...page, organizationId, unreadOnly } } }),
  );
  const { refetch } = entries;
  useEffect(() => void refetch(), [refetch, unreadCount]);
  return entries;
}

export function useUnreadCount(): number {
  const api = useApi();
  const organizationId = useWorkspace().organization?.id;
  const { data } = useQuery({
    queryKey: ['notifications', organizationId, 'unreadCount'],
    queryFn: () => readBody(api.GET('/notifications/unread-count', { params: { query: { organizationId } } })),
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkAllRead(): () => Promise<unknown> {
  const api = useApi();
  const organizationId = useWorkspace().organization?.id;
  return useMutation({ mutationFn: () => api.POST('/notifications/read', { params: { query: { organizationId } } }) })
    .mutateAsync;
}
