import type { ReactNode } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import type { ScreenProps } from '@/config/routes';

import { FormFill } from '../components/FormFill';
import { RequestSummary } from '../components/RequestSummary';
import { UploadAnswer } from '../components/UploadAnswer';
import { useRequest } from '../hooks/useRequests';

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const query = useRequest(route.params.requestId);
  // The key keeps one request's answers out of another that a notification opens over it.
  return (
    <LoadedContent key={route.params.requestId} query={query} fallbackHeader={<Header isModal title="Request" />}>
      {(detail) => {
        const { request, submission, isRecipient } = detail;
        if (request.state !== 'open' || !isRecipient)
          return <RequestSummary isModal detail={detail} onRefresh={query.refetch} />;
        return submission ? <FormFill request={request} submission={submission} /> : <UploadAnswer request={request} />;
      }}
    </LoadedContent>
  );
}
