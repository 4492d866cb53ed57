import { QueryClient } from '@tanstack/react-query';

import { invalidateDerivedQueries } from '@/api/queryClient';
import type { LiveTopic } from '@/api/schema.gen';
import { CONVERSATIONS_KEY } from '@/features/messages/hooks/useConversations';

/** Returns the function that refetches a topic. Events that arrive during a refetch share the next one. */
export function createRefetcher(queryClient: QueryClient): (topic: LiveTopic) => void {
  const pendingTopics = new Set<LiveTopic>();
  let isRefetching = false;

  async function refetchPendingTopics(): Promise<void> {
    isRefetching = true;
    while (pendingTopics.size > 0) {
      // A notification or a member's change can concern any screen.
      const isOnlyMessages = pendingTopics.size === 1 && pendingTopics.has('messages');
      pendingTopics.clear();
      await (isOnlyMessages
        ? queryClient.invalidateQueries({ queryKey: [CONVERSATIONS_KEY] })
        : invalidateDerivedQueries(queryClient));
    }
    isRefetching = false;
  }

  return (topic) => {
    pendingTopics.add(topic);
    if (!isRefetching) void refetchPendingTopics();
  };
}
