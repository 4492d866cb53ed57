import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { FormField } from '@/api/schema.gen';
import { TextField } from '@/components/form/TextField';
import { useCurrentUser } from '@/contexts/UserContext';

import { type FormAnswers, getPrefillValue } from '../answerRules';

const MAX_ANSWER_LENGTH = 2000;
const PREFILL_INPUT_KINDS = {
  name: 'name',
  email: 'email',
  profession: 'text',
  npi: 'integer',
  homeState: 'identifier',
} as const;

interface TextAnswerFieldProps {
  form: UseFormReturn<FormAnswers>;
  label: string;
  field: FormField;
  nextField: FormField | undefined;
}

export function TextAnswerField({ form, label, field, nextField }: TextAnswerFieldProps): ReactNode {
  const name = `values.${field.key}` as const;
  const answer = useWatch({ control: form.control, name });
  const prefillValue = getPrefillValue(field, useCurrentUser());
  const singleLineKind = field.prefill && PREFILL_INPUT_KINDS[field.prefill];
  return (
    <TextField
      form={form}
      name={name}
      label={label}
      kind={field.multiline ? 'paragraph' : singleLineKind}
      maxLength={MAX_ANSWER_LENGTH}
      hint={answer !== '' && answer === prefillValue ? 'Filled from your profile' : undefined}
      nextField={!field.multiline && nextField?.type === 'text' ? `values.${nextField.key}` : undefined}
    />
  );
}
