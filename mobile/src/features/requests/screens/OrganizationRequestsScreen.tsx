import { type ReactNode, useState } from 'react';

import type { MemberRequestState } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ScreenProps } from '@/config/routes';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { toOptions } from '@/utils/collections';
import { joinDetails } from '@/utils/text';

import { RequestRow } from '../components/RequestRow';
import { useOrganizationRequests, useRequestCounts } from '../hooks/useRequests';

const STATE_LABELS: Record<MemberRequestState, string> = {
  open: 'Open',
  completed: 'Completed',
  cancelled: 'Canceled',
};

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
