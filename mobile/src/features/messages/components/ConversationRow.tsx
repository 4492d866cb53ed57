import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Conversation } from '@/api/schema.gen';
import { Column } from '@/components/layout/Stack';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/UserContext';
import type { CalendarDate } from '@/utils/dates';

import { UnreadBadge } from './UnreadBadge';
import { describeSentDate, formatSentTime, getSentDate } from '../messageRules';

export function ConversationRow({
  conversation,
  today,
}: {
  conversation: Conversation;
  today: CalendarDate;
}): ReactNode {
  const { id, title, isOwn, lastMessage } = conversation;
  const navigation = useNavigation();
  const sender = lastMessage?.senderId === useCurrentUser().id ? 'You' : 'Admin';
  const preview = lastMessage?.isOutgoing ? `${sender}: ${lastMessage.text}` : lastMessage?.text;
  return (
    <ListRow
      leading={isOwn ? <IconTile icon="business" /> : <Avatar name={title} />}
      title={title}
      trailing={
        lastMessage && (
          <Column gap="xs" style={{ alignItems: 'flex-end', alignSelf: 'flex-start', paddingTop: 2 }}>
            <Text variant="caption" color="secondaryText">
              {getSentDate(lastMessage) === today
                ? formatSentTime(lastMessage)
                : describeSentDate(getSentDate(lastMessage), today)}
            </Text>
            <UnreadBadge count={lastMessage.unreadCount} />
          </Column>
        )
      }
      onPress={() => navigation.navigate('Conversation', { memberId: id })}
    >
      <Text variant="caption" color={lastMessage?.unreadCount ? 'text' : 'secondaryText'} numberOfLines={2}>
        {preview ?? 'Ask a question or send a document'}
      </Text>
    </ListRow>
  );
}
