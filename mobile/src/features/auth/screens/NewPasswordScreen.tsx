import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';

import { NewPasswordFields, newPasswordFormSchema, type NewPasswordValues } from '../components/NewPasswordFields';
import { useAuthentication } from '../hooks/useAuthentication';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>): ReactNode {
  const { resetPassword } = useAuthentication();
  const showToast = useToast();
  const form = useZodForm(newPasswordFormSchema, { newPassword: '' });

  async function savePassword({ newPassword }: NewPasswordValues): Promise<void> {
    await resetPassword(route.params.session, newPassword);
    showToast('Password changed');
  }

  return (
    <FormScreen isStep title="Reset your password" form={form} submitLabel="Save and sign in" onSubmit={savePassword}>
      <NewPasswordFields form={form} />
    </FormScreen>
  );
}
