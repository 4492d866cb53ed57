import { type ReactNode, useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/config/routes';

import { CodeStep } from '../components/CodeStep';
import { StepIntroduction } from '../components/StepIntroduction';
import { useAuthentication } from '../hooks/useAuthentication';
import { twoStepCodeFormSchema } from '../schemas';

const TITLE = 'Two-step sign-in';

interface StepProps {
  onSubmit: (values: { code: string }) => Promise<void>;
  onSwitchMethod: () => void;
}

export function SecondStepScreen({ navigation, route }: ScreenProps<'SecondStep'>): ReactNode {
  const { twoStepToken, isPasswordReset } = route.params;
  const { verifySecondStep, startSession } = useAuthentication();
  const [usesRecoveryCode, setUsesRecoveryCode] = useState(false);

  async function submitCode({ code }: { code: string }): Promise<void> {
    const session = await verifySecondStep(twoStepToken, code);
    if (isPasswordReset) navigation.replace('NewPassword', { session });
    else await startSession(session);
  }

  const Step = usesRecoveryCode ? RecoveryCodeStep : AuthenticatorStep;
  return <Step onSubmit={submitCode} onSwitchMethod={() => setUsesRecoveryCode(!usesRecoveryCode)} />;
}

function AuthenticatorStep({ onSubmit, onSwitchMethod }: StepProps): ReactNode {
  return (
    <CodeStep
      title={TITLE}
      introduction={{
        icon: 'shield-checkmark',
        title: 'Open your authenticator',
        message: 'Enter the code it shows for Capnora.',
      }}
      submitLabel="Continue"
      onSubmit={onSubmit}
      alternative={{ label: 'Use a recovery code', onPress: onSwitchMethod }}
    />
  );
}

function RecoveryCodeStep({ onSubmit, onSwitchMethod }: StepProps): ReactNode {
  const form = useZodForm(twoStepCodeFormSchema, { code: '' });
  return (
    <FormScreen isStep title={TITLE} form={form} submitLabel="Continue" onSubmit={onSubmit}>
      <StepIntroduction
        icon="key"
        title="Enter a recovery code"
        message="You saved ten of them during setup. Each works once."
      />
      <TextField
        form={form}
        name="code"
        kind="identifier"
        label="Recovery code"
        placeholder="XXXX-XXXX-XXXX"
        autoFocus
        submitsForm
      />
      <TextButton label="Use my authenticator app" onPress={onSwitchMethod} />
    </FormScreen>
  );
}
