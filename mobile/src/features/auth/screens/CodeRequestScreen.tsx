import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/config/routes';

import { StepIntroduction } from '../components/StepIntroduction';
import { useAuthentication } from '../hooks/useAuthentication';
import { emailSchema } from '../schemas';

const schema = z.object({ email: emailSchema });

const TITLES = { signIn: 'Sign in with a code', passwordReset: 'Reset your password' };

export function CodeRequestScreen({ navigation, route }: ScreenProps<'CodeRequest'>): ReactNode {
  const { purpose, email } = route.params;
  const { requestCode } = useAuthentication();
  const form = useZodForm(schema, { email });

  async function sendCode(values: z.infer<typeof schema>): Promise<void> {
    const request = { purpose, ...values };
    navigation.navigate('CodeEntry', { request, challengeId: await requestCode(request) });
  }

  return (
    <FormScreen isStep title={TITLES[purpose]} form={form} submitLabel="Send code" onSubmit={sendCode}>
      <StepIntroduction icon="mail" title="What’s your email?" message="We’ll send you a 6-digit code." />
      <TextField form={form} name="email" kind="email" label="Email" submitsForm />
    </FormScreen>
  );
}
