import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import type { ScreenProps } from '@/config/routes';
import { useAction } from '@/hooks/useAction';

import { CodeStep } from '../components/CodeStep';
import { useAuthentication } from '../hooks/useAuthentication';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { request, challengeId } = route.params;
  const { requestCode, verifyCode, startSession } = useAuthentication();
  const showToast = useToast();

  const resendCode = useAction(async () => {
    navigation.setParams({ challengeId: await requestCode(request) });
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
    <CodeStep
      key={challengeId}
      title="Enter your code"
      introduction={{
        icon: 'mail-unread',
        title: 'Check your email',
        message: `We sent a message to ${request.email}. Its code works for 10 minutes.`,
      }}
      submitLabel="Continue"
      onSubmit={submitCode}
      alternative={{ label: 'Send a new code', onPress: resendCode.run }}
    />
  );
}
