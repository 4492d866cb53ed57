import { type ReactNode, useState } from 'react';

import { CodeField } from '@/components/form/CodeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Introduction } from '@/components/layout/Introduction';
import { TextButton } from '@/components/ui/TextButton';
import type { ScreenProps } from '@/config/routes';

import { useAuthentication } from '../hooks/useAuthentication';
import { codeFormSchema, twoStepCodeFormSchema } from '../schemas';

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
  const form = useZodForm(codeFormSchema, { code: '' });
  return (
    <FormScreen isStep title={TITLE} form={form} submitLabel="Continue" onSubmit={onSubmit}>
      <Introduction title="Open your authenticator app" message="Enter the code it shows for Capnora." />
      <CodeField form={form} name="code" label="6-digit code" />
      <TextButton label="Use a recovery code" onPress={onSwitchMethod} />
    </FormScreen>
  );
}

function RecoveryCodeStep({ onSubmit, onSwitchMethod }: StepProps): ReactNode {
  const form = useZodForm(twoStepCodeFormSchema, { code: '' });
  return (
    <FormScreen isStep title={TITLE} form={form} submitLabel="Continue" onSubmit={onSubmit}>
      <Introduction title="Enter a recovery code" message="You saved ten of them during setup. Each works once." />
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
