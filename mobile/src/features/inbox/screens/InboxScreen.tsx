import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderTabs } from '@/components/layout/HeaderTabs';
import { Screen } from '@/components/layout/Screen';
import { HeaderButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/config/routes';
import { InvitationBanners, useInvitations } from '@/features/workspace/components/InvitationBanners';
import { WorkspaceSwitcher } from '@/features/workspace/components/WorkspaceSwitcher';
import { useWorkspace } from '@/features/workspace/hooks/useWorkspace';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';

import { InboxTaskList } from '../components/InboxTaskList';
import { NotificationRow } from '../components/NotificationRow';
import { useInboxTasks } from '../hooks/useInboxTasks';
import { useMarkAllRead, useNotifications, useUnreadCount } from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { groupByAge } from '../inboxRules';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const { organization, organizations } = useWorkspace();
  const query = useNotifications(filter === 'unread');
  const unreadCount = useUnreadCount();
  const markAllRead = useAction(useMarkAllRead());
  const openNotification = useOpenNotification();
  const invitations = useInvitations();
  const tasks = useInboxTasks();
  const hasTasks = tasks.onboardings.length + tasks.requests.length > 0;
  const showsTaskList = filter === 'all' && (hasTasks || tasks.canMessage || Boolean(tasks.error));
  const today = useToday();
  const openSettings = (): void => navigation.navigate('ReminderSettings');

  const header = (
    <Header
      eyebrow={organizations.length > 0 && <WorkspaceSwitcher />}
      title="Inbox"
      actions={
        <>
          {unreadCount > 0 && <HeaderButton icon="checkmark-done" label="Mark all as read" onPress={markAllRead.run} />}
          <HeaderButton icon="options-outline" label="Notification preferences" onPress={openSettings} />
        </>
      }
    >
      <HeaderTabs
        options={[
          { value: 'all', label: 'All' },
          { value: 'unread', label: unreadCount > 0 ? `Unread · ${unreadCount}` : 'Unread' },
        ]}
        selectedValue={filter}
        onSelect={setFilter}
      />
    </Header>
  );

  const emptyState =
    filter === 'unread' ? (
      <EmptyState
        icon="checkmark-done"
        title="You’re all caught up"
        message="Nothing here is unread."
        action={{ label: 'Show everything', variant: 'secondary', onPress: () => setFilter('all') }}
      />
    ) : (
      <EmptyState
        icon="file-tray"
        title="Nothing here yet"
        message={
          organization
            ? 'Updates about your members will arrive here.'
            : 'Expiry reminders and updates from your organizations will arrive here.'
        }
        action={{ label: 'Choose how you’re notified', variant: 'secondary', onPress: openSettings }}
      />
    );

  return (
    <Screen header={header}>
      <LoadedContent query={query}>
        {(entries) => (
          <GroupedList
            header={
              (showsTaskList || invitations.length > 0) && (
                <>
                  <InvitationBanners invitations={invitations} />
                  {showsTaskList && <InboxTaskList tasks={tasks} />}
                </>
              )
            }
            groups={groupByAge(entries, today)}
            renderRow={(entry) => (
              <NotificationRow
                entry={entry}
                today={today}
                onPress={() => openNotification({ notificationId: entry.id, path: entry.path })}
              />
            )}
            emptyState={filter === 'all' && hasTasks ? null : emptyState}
            onRefresh={() => Promise.all([query.refetch(), tasks.refetch()])}
            onEndReached={query.loadNextPage}
          />
        )}
      </LoadedContent>
    </Screen>
  );
}
