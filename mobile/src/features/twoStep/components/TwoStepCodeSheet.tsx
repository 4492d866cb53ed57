import type { ReactNode } from 'react';

import type { TwoStepAnswer } from '@/api/schema.gen';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { twoStepCodeFormSchema } from '@/features/auth/schemas';

const SETUP_FIELD = { kind: 'integer', label: '6-digit code' } as const;
const ANY_CODE_FIELD = { kind: 'identifier', label: 'Authenticator or recovery code' } as const;

interface TwoStepCodeSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  /** During setup the user has no recovery codes yet. */
  isSetup?: boolean;
  onSubmit: (answer: TwoStepAnswer) => Promise<unknown>;
  onClose: () => void;
}

export function TwoStepCodeSheet({ isSetup, ...sheet }: TwoStepCodeSheetProps): ReactNode {
  const form = useZodForm(twoStepCodeFormSchema, { code: '' });
  return (
    <FormSheet {...sheet} form={form}>
      <TextField
        form={form}
        name="code"
        autoComplete="one-time-code"
        submitsForm
        {...(isSetup ? SETUP_FIELD : ANY_CODE_FIELD)}
      />
    </FormSheet>
  );
}
