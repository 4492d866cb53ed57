import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

import { UnreadBadge } from './UnreadBadge';
import { useUnreadMessageCount } from '../hooks/useConversations';

/** The way into the current workspace's conversations, with their unread count. */
export function MessagesRow(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount();
  return (
    <ListRow
      icon="chatbubbles"
      title="Messages"
      trailing={unreadCount > 0 ? <UnreadBadge count={unreadCount} /> : undefined}
      onPress={() => navigation.navigate('Conversations')}
    />
  );
}
