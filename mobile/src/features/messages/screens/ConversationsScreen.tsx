import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { HeaderButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useToday } from '@/hooks/useToday';

import { ComposeButton } from '../components/ComposeButton';
import { ConversationRow } from '../components/ConversationRow';
import { useConversations } from '../hooks/useConversations';

export function ConversationsScreen({ navigation }: ScreenProps<'Conversations'>): ReactNode {
  const { organization } = useWorkspace();
  const query = useConversations();
  const today = useToday();
  const openAnnouncement = (): void => navigation.navigate('Announcement');
  const actions = organization && (
    <HeaderButton icon="megaphone-outline" label="New announcement" onPress={openAnnouncement} />
  );

  return (
    <Screen header={<Header eyebrow={organization?.name} title="Messages" actions={actions} />}>
      <LoadedContent query={query}>
        {(conversations) => (
          <GroupedList
            hasFloatingButton={organization !== undefined}
            groups={[{ items: conversations }]}
            renderRow={(conversation) => <ConversationRow conversation={conversation} today={today} />}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
            emptyState={
              <EmptyState
                icon="chatbubbles"
                title="No conversations yet"
                message={
                  organization
                    ? 'Write to one member, or tell everyone at once.'
                    : 'Once you join an organization, you can message its admins here.'
                }
                action={organization && { label: 'Send an announcement', icon: 'megaphone', onPress: openAnnouncement }}
              />
            }
          />
        )}
      </LoadedContent>
      {organization && <ComposeButton />}
    </Screen>
  );
}
