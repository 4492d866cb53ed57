import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import type { ScreenProps } from '@/config/routes';

import { RequestSummary } from '../components/RequestSummary';
import { useRequest } from '../hooks/useRequests';

export function OrganizationRequestScreen({ route }: ScreenProps<'OrganizationRequest'>): ReactNode {
  const query = useRequest(route.params.requestId);
  return (
    <LoadedContent query={query} fallbackHeader={<Header title="Request" />}>
      {(detail) => <RequestSummary detail={detail} onRefresh={query.refetch} />}
    </LoadedContent>
  );
}
