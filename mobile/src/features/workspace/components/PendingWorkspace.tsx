import type { ReactNode } from 'react';

import { PendingContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/contexts/UserContext';

import { useMemberships } from '../hooks/useMemberships';
import { useWorkspace } from '../hooks/useWorkspace';

/** Stands in for the tabs until an admin's organizations have loaded. The wallet opens without a connection. */
export function PendingWorkspace(): ReactNode {
  const query = useMemberships();
  const { id: userId } = useCurrentUser();
  const { selectWorkspace } = useWorkspace();
  return (
    <Screen header={<Header title="Capnora" />}>
      <ScrollBody>
        <PendingContent query={query} />
        {query.error ? (
          <Button label="Open my wallet" variant="secondary" onPress={() => selectWorkspace(userId)} />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
