import type { ReactNode } from 'react';

import { useToast } from '@/components/feedback/ToastProvider';
import type { ScreenProps } from '@/config/routes';
import { CodeStep } from '@/features/auth/components/CodeStep';

import { useAccountSecurity } from '../hooks/useAccountSecurity';

export function ConfirmEmailScreen({ navigation, route }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { newEmail, challengeId } = route.params;
  const { confirmEmailChange } = useAccountSecurity();
  const showToast = useToast();

  async function submitCode({ code }: { code: string }): Promise<void> {
    await confirmEmailChange({ challengeId, code });
    showToast('Email address changed');
    navigation.pop(2);
  }

  return (
    <CodeStep
      title="Email address"
      introduction={{
        icon: 'mail-unread',
        title: 'Check your new inbox',
        message: `We sent a message to ${newEmail}. Its code works for 10 minutes.`,
      }}
      submitLabel="Change email"
      onSubmit={submitCode}
      alternative={{ label: 'No code? Go back and try again', onPress: () => navigation.goBack() }}
    />
  );
}
