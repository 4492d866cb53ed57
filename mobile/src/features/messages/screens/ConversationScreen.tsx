import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Conversation } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useBottomInset } from '@/hooks/useBottomInset';

import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { useConversation, useMessages } from '../hooks/useConversations';

export function ConversationScreen({ route }: { route: { params: { memberId: string } } }): ReactNode {
  return (
    <LoadedContent query={useConversation(route.params.memberId)} fallbackHeader={<Header title="Messages" />}>
      {(conversation) => <ConversationThread key={conversation.id} conversation={conversation} />}
    </LoadedContent>
  );
}

function ConversationThread({ conversation }: { conversation: Conversation }): ReactNode {
  const query = useMessages(conversation.id);
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      <Screen header={<Header eyebrow="Messages" title={conversation.title} />}>
        <LoadedContent query={query}>
          {(messages) => (
            <MessageList conversation={conversation} messages={messages} onEndReached={query.loadNextPage} />
          )}
        </LoadedContent>
        <Composer conversationId={conversation.id} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
