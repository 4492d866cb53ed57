import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';

import { SubmitContext } from './SubmitContext';
import { useConfirmDiscard } from './useDiscardGuard';
import { type SubmissionOptions, useSubmission } from './useSubmission';

interface FormSheetProps<Values extends FieldValues> extends SubmissionOptions<Values> {
  title: string;
  subtitle?: string;
  submitVariant?: 'primary' | 'danger';
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, with the behavior of FormScreen. */
export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactNode {
  const { title, subtitle, submitVariant, form, onClose, children } = props;
  const submission = useSubmission(props);
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = form.formState;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={title} subtitle={subtitle} canSwipeToClose={!isDirty} onClose={requestClose}>
      <SubmitContext value={submission.submit}>{children}</SubmitContext>
      {submission.errorMessage ? <Banner tone="danger" message={submission.errorMessage} /> : null}
      <Button
        label={submission.buttonLabel}
        variant={submitVariant}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Sheet>
  );
}
