import { type ReactNode, useState } from 'react';

import { getUserMessage, isRetryable } from '@/api/errors';
import { CodeField } from '@/components/form/CodeField';
import { FieldMessage } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { Column } from '@/components/layout/Stack';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';

import { codeFormSchema } from '../schemas';
import { StepIntroduction, type StepIntroductionProps } from './StepIntroduction';

interface CodeStepProps {
  title: string;
  introduction: StepIntroductionProps;
  submitLabel: string;
  onSubmit: (answer: { code: string }) => Promise<void>;
  /** The way forward for a user who has no code. */
  alternative: TextButtonProps;
}

/** A screen that asks for a 6-digit code. A refused code is cleared, and one that can be retried is kept. */
export function CodeStep({ onSubmit, ...props }: CodeStepProps): ReactNode {
  const [refusalMessages, setRefusalMessages] = useState<string[]>([]);

  async function submitCode(answer: { code: string }): Promise<void> {
    try {
      await onSubmit(answer);
    } catch (error) {
      if (!isRetryable(error)) setRefusalMessages([...refusalMessages, getUserMessage(error)]);
      throw error;
    }
  }

  return (
    <CodeForm key={refusalMessages.length} {...props} refusalMessage={refusalMessages.at(-1)} onSubmit={submitCode} />
  );
}

function CodeForm({
  introduction,
  alternative,
  refusalMessage,
  ...screen
}: CodeStepProps & { refusalMessage?: string }): ReactNode {
  const form = useZodForm(codeFormSchema, { code: '' });
  const { isDirty, isSubmitted } = form.formState;
  return (
    <FormScreen isStep form={form} {...screen}>
      <StepIntroduction {...introduction} />
      <Column gap="xs">
        <CodeField form={form} name="code" label="6-digit code" />
        {!isDirty && !isSubmitted && <FieldMessage error={refusalMessage} />}
      </Column>
      <TextButton {...alternative} />
    </FormScreen>
  );
}
