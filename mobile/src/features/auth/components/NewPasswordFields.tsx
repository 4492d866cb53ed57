import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';

import { newPasswordSchema, PASSWORD_HINT } from '../schemas';
import { StepIntroduction } from './StepIntroduction';

export const newPasswordFormSchema = z.object({ newPassword: newPasswordSchema });

export type NewPasswordValues = z.infer<typeof newPasswordFormSchema>;

export function NewPasswordFields({ form }: { form: UseFormReturn<NewPasswordValues> }): ReactNode {
  return (
    <>
      <StepIntroduction icon="key" title="Choose a new password" message="Your other devices will be signed out." />
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label="New password"
        hint={PASSWORD_HINT}
        submitsForm
      />
    </>
  );
}
