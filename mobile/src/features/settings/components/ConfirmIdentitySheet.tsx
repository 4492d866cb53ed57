import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import type { IdentityProof } from '@/api/schema.gen';
import { Sheet } from '@/components/feedback/Sheet';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useCurrentUser } from '@/contexts/UserContext';
import { codeFormSchema } from '@/features/auth/schemas';
import { useAction } from '@/hooks/useAction';

import { useAccountSecurity } from '../hooks/useAccountSecurity';

const TITLE = 'Confirm it’s you';

const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

interface ConfirmIdentitySheetProps {
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  /** Makes the change. A rejection is shown in the sheet. */
  onConfirm: (proof: IdentityProof) => Promise<unknown>;
  onClose: () => void;
}

type StepProps = ConfirmIdentitySheetProps & { onRequestCode: () => void };

/** Asks for the password or an emailed code before a change to the account. */
export function ConfirmIdentitySheet(props: ConfirmIdentitySheetProps): ReactNode {
  const { email, hasPassword } = useCurrentUser();
  const { requestIdentityCode } = useAccountSecurity();
  const [challengeId, setChallengeId] = useState<string>();
  const codeRequest = useAction(async () => setChallengeId(await requestIdentityCode()));

  if (challengeId) {
    return <EmailedCodeStep key={challengeId} {...props} challengeId={challengeId} onRequestCode={codeRequest.run} />;
  }
  if (hasPassword) return <PasswordStep {...props} onRequestCode={codeRequest.run} />;
  return (
    <Sheet title={TITLE} subtitle={`We’ll send a code to ${email}.`} onClose={props.onClose}>
      <Button label="Email me a code" isLoading={codeRequest.isRunning} onPress={codeRequest.run} />
    </Sheet>
  );
}

function PasswordStep({ onConfirm, onRequestCode, ...sheet }: StepProps): ReactNode {
  const form = useZodForm(passwordFormSchema, { password: '' });
  return (
    <FormSheet {...sheet} title={TITLE} form={form} onSubmit={onConfirm}>
      <TextField form={form} name="password" kind="password" label="Current password" submitsForm />
      <TextButton label="Email me a code instead" onPress={onRequestCode} />
    </FormSheet>
  );
}

function EmailedCodeStep({
  challengeId,
  onConfirm,
  onRequestCode,
  ...sheet
}: StepProps & { challengeId: string }): ReactNode {
  const form = useZodForm(codeFormSchema, { code: '' });
  const subtitle = `We sent a code to ${useCurrentUser().email}.`;
  return (
    <FormSheet
      {...sheet}
      title={TITLE}
      subtitle={subtitle}
      form={form}
      onSubmit={({ code }) => onConfirm({ challengeId, code })}
    >
      <TextField form={form} name="code" kind="integer" autoComplete="one-time-code" label="6-digit code" />
      <TextButton label="Send a new code" onPress={onRequestCode} />
    </FormSheet>
  );
}
