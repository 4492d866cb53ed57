import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';
import { useCurrentUser } from '@/contexts/UserContext';
import { StepIntroduction } from '@/features/auth/components/StepIntroduction';
import { emailSchema } from '@/features/auth/schemas';

import { ConfirmIdentitySheet } from '../components/ConfirmIdentitySheet';
import { useAccountSecurity } from '../hooks/useAccountSecurity';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { email } = useCurrentUser();
  const schema = z.object({
    newEmail: emailSchema.refine((value) => value.toLowerCase() !== email, 'That’s already your email address.'),
  });
  const form = useZodForm(schema, { newEmail: '' });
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
      <StepIntroduction
        icon="mail"
        title="Change your address"
        message={`Codes and reminders currently go to ${email}.`}
      />
      <TextField
        form={form}
        name="newEmail"
        kind="email"
        label="New email"
        hint="A personal address outlasts a school or a job."
        submitsForm
      />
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
