import type { ReactNode } from 'react';

import type { MemberRequestDetail } from '@/api/schema.gen';
import { Footer } from '@/components/layout/Footer';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MessageButton } from '@/features/messages/components/MessageButton';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatDateTime } from '@/utils/dates';

import { RequestCard } from './RequestCard';
import { SentCredentialRow } from './SentCredentialRow';
import { SubmissionSummary } from './SubmissionSummary';
import { useRequestOperations } from '../hooks/useRequests';
import { getRequestPill } from '../requestRules';

interface RequestSummaryProps {
  detail: MemberRequestDetail;
  isModal?: boolean;
  onRefresh: () => Promise<unknown>;
}

/** A request that the user cannot answer here: a closed one, or an open one that an admin can cancel. */
export function RequestSummary({ detail, isModal, onRefresh }: RequestSummaryProps): ReactNode {
  const { request, submission, isRecipient } = detail;
  const { title, createdAt, dueOn, followUpAt, closedAt } = request;
  const pill = getRequestPill(request, useToday());
  const { cancelRequest } = useRequestOperations(request.id);
  const onboardingNotice = submission ? ' If it’s part of their onboarding, that step goes on hold.' : '';
  const cancellation = useConfirmedAction(
    {
      title: 'Cancel this request?',
      message: `${request.memberName} will no longer be asked for ${title}.${onboardingNotice}`,
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep it',
      successMessage: 'Request canceled',
    },
    cancelRequest,
  );

  return (
    <Screen
      header={
        <Header
          isModal={isModal}
          title={title}
          actions={detail.isMemberActive && <MessageButton memberId={request.memberId} />}
        />
      }
    >
      <ScrollBody onRefresh={onRefresh}>
        <RequestCard request={request} isRecipient={isRecipient} />
        {submission?.state === 'signed' && <SubmissionSummary submission={submission} />}
        {request.kind === 'upload' && request.state === 'completed' && (
          <RowGroup>
            <SentCredentialRow detail={detail} />
          </RowGroup>
        )}
        <SectionHeader title="History" />
        <RowGroup>
          <DetailRow label="Requested" value={formatDateTime(createdAt)} />
          {dueOn && <DetailRow label="Due" value={formatDate(dueOn)} />}
          {followUpAt && detail.isMemberActive && <DetailRow label="Next reminder" value={formatDate(followUpAt)} />}
          {closedAt && <DetailRow label={pill.label} value={formatDateTime(closedAt)} />}
          {submission?.signerName && <DetailRow label="By" value={submission.signerName} />}
        </RowGroup>
      </ScrollBody>
      {request.state === 'open' && (
        <Footer>
          <Button
            isFlexible
            label="Cancel request"
            variant="danger"
            isLoading={cancellation.isRunning}
            onPress={cancellation.run}
          />
        </Footer>
      )}
    </Screen>
  );
}
