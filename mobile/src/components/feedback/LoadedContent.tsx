import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ConnectionError, getUserMessage, hasStatus } from '@/api/errors';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useAction } from '@/hooks/useAction';
import type { Loadable } from '@/utils/loadable';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface LoadedContentProps<Data> {
  /** Null data means that the record no longer exists. */
  query: Loadable<Data | null>;
  /** The header of the other states, when the content is a whole screen with a header of its own. */
  fallbackHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with Retry, a notice that the record is gone, or the content. */
export function LoadedContent<Data>({ query, fallbackHeader, children }: LoadedContentProps<Data>): ReactNode {
  // A 404 outranks cached data: the record was deleted, or access to it was withdrawn.
  const data = hasStatus(query.error, 404) ? null : query.data;
  if (data !== undefined && data !== null) return children(data);
  const body = <ScrollBody>{data === null ? <MissingRecord /> : <PendingContent query={query} />}</ScrollBody>;
  return fallbackHeader ? <Screen header={fallbackHeader}>{body}</Screen> : body;
}

/** The skeleton or the error of a query without data, for one section of a screen. */
export function PendingContent({ query }: { query: Loadable<unknown> }): ReactNode {
  const retry = useAction(() => query.refetch());
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone={query.error instanceof ConnectionError ? 'neutral' : 'danger'}
      title="We couldn’t load this"
      message={getUserMessage(query.error)}
      action={{ label: 'Retry', icon: 'refresh', isLoading: retry.isRunning, onPress: retry.run }}
    />
  );
}

function MissingRecord(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="help-circle"
      tone="neutral"
      title="This is no longer here"
      message="It was deleted, or it isn’t shared with you anymore."
      action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}
