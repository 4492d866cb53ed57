import { type ReactNode, useState } from 'react';

import type { MemberRequest } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderTabs } from '@/components/layout/HeaderTabs';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { toOptions } from '@/utils/collections';

import { RequestRow } from '../components/RequestRow';
import { useCompletedRequests, useOpenRequests } from '../hooks/useRequests';

export function RequestsScreen(): ReactNode {
  const [state, setState] = useState<'open' | 'completed'>('open');
  const tabs = (
    <HeaderTabs options={toOptions({ open: 'To do', completed: 'Done' })} selectedValue={state} onSelect={setState} />
  );
  return (
    <Screen header={<Header title="Requests">{tabs}</Header>}>
      {state === 'open' ? <OpenRequests onShowCompleted={() => setState('completed')} /> : <CompletedRequests />}
    </Screen>
  );
}

function OpenRequests({ onShowCompleted }: { onShowCompleted: () => void }): ReactNode {
  const query = useOpenRequests();
  return (
    <LoadedContent query={query}>
      {(items) => (
        <GroupedList
          groups={[{ items }]}
          renderRow={renderRow}
          onRefresh={query.refetch}
          emptyState={
            <EmptyState
              icon="checkmark-done"
              title="Nothing to do"
              message="When an organization needs a document or a signature, you’ll find it here and in your Inbox."
              action={{ label: 'See what you’ve sent', variant: 'secondary', onPress: onShowCompleted }}
            />
          }
        />
      )}
    </LoadedContent>
  );
}

function CompletedRequests(): ReactNode {
  return (
    <PagedList
      query={useCompletedRequests()}
      renderRow={renderRow}
      emptyState={
        <EmptyState icon="create" title="Nothing sent yet" message="Your copy of every form you sign is kept here." />
      }
    />
  );
}

function renderRow(request: MemberRequest): ReactNode {
  return <RequestRow request={request} counterpartName={request.organizationName} />;
}
