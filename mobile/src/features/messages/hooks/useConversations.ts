import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { readBody } from '@/api/client';
import type { Conversation, Message } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { Loadable } from '@/utils/loadable';

export const CONVERSATIONS_KEY = 'conversations';

/** Returns the current workspace's conversations, the most recently active first. */
export function useConversations(): PagedQuery<Conversation> {
  const api = useApi();
  const organizationId = useWorkspace().organization?.id;
  return usePagedQuery([CONVERSATIONS_KEY, 'list', organizationId], (page) =>
    api.GET('/conversations', { params: { query: { ...page, organizationId } } }),
  );
}

export function useUnreadMessageCount(): number {
  const api = useApi();
  const query = { organizationId: useWorkspace().organization?.id };
  const { data } = useQuery({
    queryKey: [CONVERSATIONS_KEY, 'unreadCount', query],
    queryFn: () => readBody(api.GET('/unread-message-count', { params: { query } })),
  });
  return data?.unreadCount ?? 0;
}

export function useConversation(id: string): Loadable<Conversation> {
  const api = useApi();
  return useQuery({
    queryKey: [CONVERSATIONS_KEY, id],
    queryFn: () => readBody(api.GET('/conversations/{id}', { params: { path: { id } } })),
  });
}

/** Returns the messages, newest first, and marks them as read while their screen is in front. */
export function useMessages(id: string): PagedQuery<Message> {
  const api = useApi();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const messages = usePagedQuery([CONVERSATIONS_KEY, id, 'messages'], (query) =>
    api.GET('/conversations/{id}/messages', { params: { path: { id }, query } }),
  );
  const { mutate: markRead } = useMutation({
    mutationFn: (lastMessageId: string) =>
      api.POST('/conversations/{id}/read', { params: { path: { id } }, body: { lastMessageId } }),
  });
  const lastUnreadId = messages.data?.find(({ isOutgoing, readAt }) => !isOutgoing && !readAt)?.id;

  useEffect(() => {
    if (isFocused && isOnline && lastUnreadId) markRead(lastUnreadId);
  }, [isFocused, isOnline, lastUnreadId, markRead]);

  return messages;
}
