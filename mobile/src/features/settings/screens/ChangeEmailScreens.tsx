import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { useToast } from '@/components/feedback/ToastProvider';
import { CodeField } from '@/components/form/CodeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/contexts/UserContext';
import { codeFormSchema, emailSchema } from '@/features/auth/schemas';

import { ConfirmIdentitySheet } from '../components/ConfirmIdentitySheet';
import { useAccountSecurity } from '../hooks/useAccountSecurity';

const emailFormSchema = z.object({ newEmail: emailSchema });

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { email } = useCurrentUser();
  const form = useZodForm(emailFormSchema, { newEmail: '' });
  const { requestEmailChange } = useAccountSecurity();
  /** Set while the user confirms their identity. */
  const [newEmail, setNewEmail] = useState<string>();

  return (
    <FormScreen
      isStep
      title="Email address"
      form={form}
      submitLabel="Continue"
      onSubmit={async (values) => setNewEmail(values.newEmail)}
    >
      <Introduction
        title="Use an address you’ll keep"
        message={`Codes and reminders now go to ${email}. A personal address outlasts a school or a job.`}
      />
      <TextField form={form} name="newEmail" kind="email" label="New email" submitsForm />
      {newEmail !== undefined && (
        <ConfirmIdentitySheet
          submitLabel="Confirm"
          onClose={() => setNewEmail(undefined)}
          onConfirm={async (proof) => {
            const challengeId = await requestEmailChange(newEmail, proof);
            setNewEmail(undefined);
            navigation.navigate('ConfirmEmail', { newEmail, challengeId });
          }}
        />
      )}
    </FormScreen>
  );
}

export function ConfirmEmailScreen({ navigation, route }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { newEmail, challengeId } = route.params;
  const form = useZodForm(codeFormSchema, { code: '' });
  const { confirmEmailChange } = useAccountSecurity();
  const showToast = useToast();

  async function submitCode({ code }: z.infer<typeof codeFormSchema>): Promise<void> {
    await confirmEmailChange({ challengeId, code });
    showToast('Email address changed');
    navigation.pop(2);
  }

  return (
    <FormScreen isStep title="Email address" form={form} submitLabel="Change email" onSubmit={submitCode}>
      <Introduction
        title="Check your new inbox"
        message={`We sent a message to ${newEmail}. Its code works for 10 minutes.`}
      />
      <CodeField form={form} name="code" label="6-digit code" />
      <TextButton label="No code? Go back and try again" onPress={() => navigation.goBack()} />
    </FormScreen>
  );
}
