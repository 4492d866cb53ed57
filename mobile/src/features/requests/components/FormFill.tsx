import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import type { FormSubmission, FormSubmissionInput, MemberRequest } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { useServices } from '@/contexts/RuntimeContext';
import { type FormAnswers, isSigned, type SignatureDraft } from '@/features/forms/answerRules';
import { AnswerFields } from '@/features/forms/components/AnswerFields';

import { RequestCard } from './RequestCard';
import { useFormDraft } from '../hooks/useFormDraft';
import { useRequestOperations } from '../hooks/useRequests';

export function FormFill({ request, submission }: { request: MemberRequest; submission: FormSubmission }): ReactNode {
  const { viewCapture } = useServices();
  const showToast = useToast();
  const { submitForm } = useRequestOperations(request.id);
  const { form, isDraftSaved } = useFormDraft(submission);
  const padRef = useRef<View>(null);

  async function exportSignature(signature: SignatureDraft): Promise<Partial<FormSubmissionInput>> {
    if (!isSigned(signature)) return {};
    return signature.method === 'typed'
      ? { typedSignature: signature.typedName }
      : { signaturePng: await viewCapture.capturePng(padRef) };
  }

  async function submitAnswers({ values, signature }: FormAnswers): Promise<void> {
    await submitForm({ values, ...(await exportSignature(signature)) });
    showToast(isSigned(signature) ? 'Form signed' : 'Form submitted');
  }

  return (
    <FormScreen
      title={request.title}
      form={form}
      submitLabel={request.kind === 'sign_form' ? 'Sign and submit' : 'Submit'}
      onSubmit={submitAnswers}
      canDiscardRef={{ current: isDraftSaved }}
    >
      <RequestCard request={request} isRecipient />
      <AnswerFields definition={submission.form} form={form} padRef={padRef} />
    </FormScreen>
  );
}
