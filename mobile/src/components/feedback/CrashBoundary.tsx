import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { HeaderSurface } from '@/components/layout/HeaderSurface';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useServices, useSession } from '@/contexts/RuntimeContext';
import { useReportError } from '@/hooks/useReportError';
import { SyncContext } from '@/sync/SyncProvider';

import { EmptyState } from './EmptyState';

/** Reports unexpected errors of rendering and of queries, and offers a way back after a rendering error. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { reporter } = useServices();
  const userId = useSession((state) => state.session?.user.id);
  const queryCache = useQueryClient().getQueryCache();
  const reportError = useReportError();

  useEffect(() => {
    reporter.setUserId(userId);
  }, [reporter, userId]);
  useEffect(
    () =>
      queryCache.subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'error') reportError(event.action.error);
      }),
    [queryCache, reportError],
  );

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => reporter.reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const header = (
    <HeaderSurface>
      <Text variant="title" color="onBrand">
        Capnora
      </Text>
    </HeaderSurface>
  );
  // The sync banner needs the navigator, which is gone.
  return (
    <SyncContext value={null}>
      <Screen header={header}>
        <ScrollBody>
          <EmptyState
            icon="bandage"
            title="Something went wrong"
            message="Your saved records are safe, and we’ve made a note of the problem."
            action={{ label: 'Back to the start', icon: 'refresh', onPress: resetErrorBoundary }}
          />
        </ScrollBody>
      </Screen>
    </SyncContext>
  );
}
