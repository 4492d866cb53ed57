import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Conversation, Message } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { readableWidth, spacing } from '@/theme/metrics';

import { MessageBubble } from './MessageBubble';
import { describeSentDate, getSentDate } from '../messageRules';

interface MessageListProps {
  conversation: Conversation;
  /** Newest first. */
  messages: Message[];
  onEndReached: () => void;
}

export function MessageList({ conversation, messages, onEndReached }: MessageListProps): ReactNode {
  const today = useToday();
  const lastOutgoingId = messages.find(({ isOutgoing }) => isOutgoing)?.id;

  if (messages.length === 0) {
    const audience = conversation.isOwn
      ? `you and the admins of ${conversation.title}`
      : `${conversation.title} and your admins`;
    return (
      <ScrollBody>
        <EmptyState
          icon="chatbubbles"
          title="No messages yet"
          message={`Write the first one. Only ${audience} can see this conversation.`}
        />
      </ScrollBody>
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item: message, index }) => {
        const previous = messages[index + 1];
        const date = getSentDate(message);
        return (
          <Column>
            {(!previous || getSentDate(previous) !== date) && (
              <Text variant="label" color="secondaryText" align="center">
                {describeSentDate(date, today)}
              </Text>
            )}
            <MessageBubble message={message} conversation={conversation} showsReceipt={message.id === lastOutgoingId} />
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ content: { ...readableWidth, gap: spacing.md, padding: spacing.lg } });
