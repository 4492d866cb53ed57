import type { ReactNode } from 'react';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import type { ScreenProps } from '@/config/routes';

import { useAuthentication } from '../hooks/useAuthentication';
import { newPasswordSchema, PASSWORD_HINT } from '../schemas';

const schema = z.object({ newPassword: newPasswordSchema });

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>): ReactNode {
  const { resetPassword } = useAuthentication();
  const showToast = useToast();
  const form = useZodForm(schema, { newPassword: '' });

  async function savePassword({ newPassword }: z.infer<typeof schema>): Promise<void> {
    await resetPassword(route.params.session, newPassword);
    showToast('Password changed');
  }

  return (
    <FormScreen isStep title="Reset your password" form={form} submitLabel="Save and sign in" onSubmit={savePassword}>
      <Introduction title="Choose a new password" message="Your other devices will be signed out." />
      <TextField
        form={form}
        name="newPassword"
        kind="newPassword"
        label="New password"
        hint={PASSWORD_HINT}
        submitsForm
      />
    </FormScreen>
  );
}
