import type { ReactNode } from 'react';

import type { ReviewDecision, SharedCredential } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { Button } from '@/components/ui/Button';
import { formatCredentialTitle } from '@/features/wallet/presentation';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ReasonSheet } from './ReasonSheet';
import { useSubmitReview } from '../hooks/useReviews';

const DOCUMENT_REASONS = ['Hard to read', 'Dates don’t match', 'Wrong document', 'A page is missing'];
const NO_DOCUMENT_REASONS = ['No file attached'];

interface ReviewButtonsProps {
  credential: SharedCredential;
  approveLabel?: string;
  isCompact?: boolean;
  onReviewed?: () => void;
}

/** The decisions that would change a credential's review, for use in a Row or a Footer. */
export function ReviewButtons({
  credential,
  approveLabel = 'Approve',
  isCompact,
  onReviewed,
}: ReviewButtonsProps): ReactNode {
  const showToast = useToast();
  const reasonSheet = useDisclosure();
  const submitReview = useSubmitReview(credential);

  async function decideReview(decision: ReviewDecision, note?: string): Promise<void> {
    await submitReview({ decision, note });
    showToast(`${credential.title} ${decision}`);
    onReviewed?.();
  }
  const approval = useAction(() => decideReview('approved'));

  return (
    <>
      {credential.reviewState !== 'rejected' && (
        <Button isFlexible isCompact={isCompact} label="Reject" variant="danger" onPress={reasonSheet.open} />
      )}
      {credential.reviewState !== 'approved' && (
        <Button
          isFlexible
          isCompact={isCompact}
          label={approveLabel}
          isLoading={approval.isRunning}
          onPress={approval.run}
        />
      )}
      {reasonSheet.isOpen && (
        <ReasonSheet
          title={`Reject ${formatCredentialTitle(credential)}`}
          submitLabel="Reject"
          submitVariant="danger"
          suggestions={credential.documents.length > 0 ? DOCUMENT_REASONS : NO_DOCUMENT_REASONS}
          onSubmit={(reason) => decideReview('rejected', reason)}
          onClose={reasonSheet.close}
        />
      )}
    </>
  );
}
