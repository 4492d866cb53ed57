import { type ReactNode, useState } from 'react';

import type { MemberRequestState } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { HeaderTabs } from '@/components/layout/HeaderTabs';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { toOptions } from '@/utils/collections';
import { joinDetails } from '@/utils/text';

import { RequestRow } from '../components/RequestRow';
import { useOrganizationRequests, useOwnRequests, useRequestCounts } from '../hooks/useRequests';

const STATE_LABELS: Record<MemberRequestState, string> = {
  open: 'Open',
  completed: 'Completed',
  cancelled: 'Canceled',
};

export function RequestsScreen(): ReactNode {
  const [state, setState] = useState<'open' | 'completed'>('open');
  const tabs = (
    <HeaderTabs options={toOptions({ open: 'To do', completed: 'Done' })} selectedValue={state} onSelect={setState} />
  );
  return (
    <Screen header={<Header title="Requests and forms">{tabs}</Header>}>
      <PagedList
        query={useOwnRequests(state)}
        renderRow={(request) => <RequestRow request={request} counterpartName={request.organizationName} />}
        emptyState={
          state === 'open' ? (
            <EmptyState
              icon="checkmark-done"
              title="Nothing to do"
              message="When an organization needs a document or a signature, you’ll find it here and in your Inbox."
              action={{ label: 'See what you’ve sent', variant: 'secondary', onPress: () => setState('completed') }}
            />
          ) : (
            <EmptyState
              icon="create"
              title="Nothing sent yet"
              message="Your copy of every form you sign is kept here."
            />
          )
        }
      />
    </Screen>
  );
}

export function OrganizationRequestsScreen({ navigation }: ScreenProps<'OrganizationRequests'>): ReactNode {
  const [state, setState] = useState<MemberRequestState>('open');
  const query = useOrganizationRequests({ state });
  const { data: counts } = useRequestCounts();
  const openForm = (): void => navigation.navigate('SendRequest');
  const stats = toOptions(STATE_LABELS).map(({ value, label }) => ({
    label,
    value: counts?.[`${value}Count`] ?? '–',
    isSelected: value === state,
    onPress: () => setState(value),
  }));
  const eyebrow = joinDetails(
    useOrganization().name,
    counts && counts.overdueCount > 0 && `${counts.overdueCount} overdue`,
  );

  return (
    <Screen
      header={
        <Header eyebrow={eyebrow} title="Requests">
          <HeaderStats stats={stats} />
        </Header>
      }
    >
      <PagedList
        hasFloatingButton
        query={query}
        renderRow={(request) => <RequestRow request={request} counterpartName={request.memberName} />}
        emptyState={
          <EmptyState
            icon="paper-plane"
            title={`No ${STATE_LABELS[state].toLowerCase()} requests`}
            message="Ask one person or the whole roster for a form or a document. Reminders go out by themselves."
            action={{ label: 'Send a request', icon: 'add', onPress: openForm }}
          />
        }
      />
      {Boolean(query.data?.length) && <FloatingButton label="New request" onPress={openForm} />}
    </Screen>
  );
}
