import type { ReactNode } from 'react';

import type { IdentityProof } from '@/api/schema.gen';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { NewPasswordFields, newPasswordFormSchema } from '@/features/auth/components/NewPasswordFields';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ConfirmIdentitySheet } from '../components/ConfirmIdentitySheet';
import { useAccountSecurity } from '../hooks/useAccountSecurity';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const form = useZodForm(newPasswordFormSchema, { newPassword: '' });
  const { changePassword } = useAccountSecurity();
  const identitySheet = useDisclosure();
  const showToast = useToast();

  async function savePassword(proof: IdentityProof): Promise<void> {
    await changePassword({ newPassword: form.getValues('newPassword'), proof });
    showToast('Password changed');
    navigation.goBack();
  }

  return (
    <FormScreen isStep title="Password" form={form} submitLabel="Continue" onSubmit={async () => identitySheet.open()}>
      <NewPasswordFields form={form} />
      {identitySheet.isOpen && (
        <ConfirmIdentitySheet submitLabel="Save password" onConfirm={savePassword} onClose={identitySheet.close} />
      )}
    </FormScreen>
  );
}
