import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';

import { type CodeRequest, useAuthentication } from '../hooks/useAuthentication';
import { emailSchema, optionalPasswordSchema, PASSWORD_HINT } from '../schemas';

const ACCOUNT_TYPES = [
  { value: 'provider', icon: 'medkit', title: 'Practicing clinician', subtitle: 'CRNA, anesthesiologist or CAA' },
  { value: 'trainee', icon: 'school', title: 'Student or resident', subtitle: 'Free, and your records carry over' },
  { value: 'admin', icon: 'business', title: 'Organization admin', subtitle: 'Group, agency or program' },
] as const;

const schema = z.object({
  accountType: z.enum(ACCOUNT_TYPES.map(({ value }) => value)),
  email: emailSchema,
  password: optionalPasswordSchema,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const { requestCode } = useAuthentication();
  const form = useZodForm(schema, { accountType: 'provider', email: '', password: '' });
  const accountType = useWatch({ control: form.control, name: 'accountType' });

  async function signUp(values: z.infer<typeof schema>): Promise<void> {
    const request: CodeRequest = { purpose: 'signUp', ...values, password: values.password || undefined };
    navigation.navigate('CodeEntry', { request, challengeId: await requestCode(request) });
  }

  return (
    <FormScreen isStep title="Create an account" form={form} submitLabel="Continue" onSubmit={signUp}>
      <SectionHeader title="Which describes you?" />
      <RowGroup>
        {ACCOUNT_TYPES.map(({ value, ...row }) => (
          <ListRow
            key={value}
            {...row}
            selection={{ role: 'radio', isSelected: value === accountType }}
            onPress={() => form.setValue('accountType', value)}
          />
        ))}
      </RowGroup>
      <TextField
        form={form}
        name="email"
        kind="email"
        label="Email"
        hint="Use an address you’ll keep when you change jobs."
        nextField="password"
      />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label="Password (optional)"
        hint={`${PASSWORD_HINT} Without one, you sign in with an emailed code.`}
        submitsForm
      />
    </FormScreen>
  );
}
