import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { HeaderTabs } from '@/components/layout/HeaderTabs';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { toOptions } from '@/utils/collections';

import { RequestRow } from '../components/RequestRow';
import { useOwnRequests } from '../hooks/useRequests';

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
