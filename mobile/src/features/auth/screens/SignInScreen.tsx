import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';

import { useAuthentication } from '../hooks/useAuthentication';
import { emailSchema } from '../schemas';

const schema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { verifyPassword, startSession } = useAuthentication();
  const form = useZodForm(schema, { email: '', password: '' });

  async function logIn(credentials: z.infer<typeof schema>): Promise<void> {
    const result = await verifyPassword(credentials);
    if ('twoStepToken' in result) navigation.navigate('SecondStep', { ...result, isPasswordReset: false });
    else await startSession(result);
  }

  function openCodeRequest(purpose: RouteParams['CodeRequest']['purpose']): void {
    navigation.navigate('CodeRequest', { purpose, email: form.getValues('email') });
  }

  return (
    <FormScreen isStep title="Sign in" form={form} submitLabel="Sign in" onSubmit={logIn}>
      <Introduction title="Welcome back" message="Everything is right where you left it." />
      <TextField form={form} name="email" kind="email" autoComplete="username" label="Email" nextField="password" />
      <TextField form={form} name="password" kind="password" label="Password" submitsForm />
      <SectionHeader title="Other ways in" />
      <RowGroup>
        <ListRow
          icon="mail"
          title="Email me a code"
          subtitle="No password needed"
          onPress={() => openCodeRequest('signIn')}
        />
        <ListRow
          icon="key"
          title="I forgot my password"
          subtitle="Choose a new one"
          onPress={() => openCodeRequest('passwordReset')}
        />
      </RowGroup>
    </FormScreen>
  );
}
