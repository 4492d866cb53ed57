import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import { CodeField } from '@/components/form/CodeField';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/config/routes';
import { useAction } from '@/hooks/useAction';

import { useAuthentication } from '../hooks/useAuthentication';
import { codeFormSchema } from '../schemas';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { request, challengeId } = route.params;
  const { requestCode, verifyCode, startSession } = useAuthentication();
  const showToast = useToast();
  const form = useZodForm(codeFormSchema, { code: '' });

  const resendCode = useAction(async () => {
    navigation.setParams({ challengeId: await requestCode(request) });
    form.reset();
    showToast('We sent a new code');
  });

  async function submitCode({ code }: { code: string }): Promise<void> {
    const result = await verifyCode(challengeId, code);
    const isPasswordReset = request.purpose === 'passwordReset';
    if ('twoStepToken' in result) navigation.replace('SecondStep', { ...result, isPasswordReset });
    else if (isPasswordReset) navigation.replace('NewPassword', { session: result });
    else await startSession(result);
  }

  return (
    <FormScreen
      key={challengeId}
      isStep
      title="Enter your code"
      form={form}
      submitLabel="Continue"
      onSubmit={submitCode}
    >
      <Introduction
        title="Check your email"
        message={`We sent a message to ${request.email}. Its code works for 10 minutes.`}
      />
      <CodeField form={form} name="code" label="6-digit code" />
      <TextButton label="Send a new code" onPress={resendCode.run} />
    </FormScreen>
  );
}
