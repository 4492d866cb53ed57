import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChipField } from '@/components/form/ChipField';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useServices } from '@/contexts/RuntimeContext';

import { useCreateShareLink } from '../hooks/useShareLinks';
import { encodePasscode } from '../packetRules';
import type { ReadyLink } from './LinkReadySheet';

const SUGGESTED_PASSCODE_LENGTH = 6;
const MAX_DAYS = 90;
const CUSTOM_DURATION = 'custom';

const DURATION_OPTIONS = [
  { value: '1', label: '1 day' },
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: CUSTOM_DURATION, label: 'Other' },
];

const schema = z
  .object({
    label: z.string().trim(),
    duration: z.string(),
    customDays: z.string().trim(),
    hasPasscode: z.boolean(),
    passcode: z.string().trim(),
  })
  .refine(
    ({ duration, customDays }) =>
      duration !== CUSTOM_DURATION || z.int().min(1).max(MAX_DAYS).safeParse(Number(customDays)).success,
    {
      path: ['customDays'],
      message: `Enter 1 to ${MAX_DAYS} days.`,
    },
  )
  .refine(({ hasPasscode, passcode }) => !hasPasscode || passcode.length >= 6, {
    path: ['passcode'],
    message: 'Use at least 6 characters.',
  });

interface CreateLinkSheetProps {
  packetId: string;
  onCreated: (link: ReadyLink) => void;
  onClose: () => void;
}

export function CreateLinkSheet({ packetId, onCreated, onClose }: CreateLinkSheetProps): ReactNode {
  const { random } = useServices();
  const createShareLink = useCreateShareLink(packetId);
  const form = useZodForm(schema, {
    label: '',
    duration: '7',
    customDays: String(MAX_DAYS),
    hasPasscode: true,
    passcode: encodePasscode(random.generateBytes(SUGGESTED_PASSCODE_LENGTH)),
  });
  const [duration, hasPasscode] = useWatch({ control: form.control, name: ['duration', 'hasPasscode'] });

  async function createLink(values: z.infer<typeof schema>): Promise<void> {
    const passcode = values.hasPasscode ? values.passcode : undefined;
    const expiresInDays = Number(values.duration === CUSTOM_DURATION ? values.customDays : values.duration);
    const link = await createShareLink({ label: values.label, expiresInDays, passcode });
    onClose();
    onCreated({ ...link, passcode });
  }

  return (
    <FormSheet
      title="Create a link"
      subtitle="It always shows current credentials."
      form={form}
      submitLabel="Create link"
      onSubmit={createLink}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="label"
        label="Who is it for? (optional)"
        placeholder="Such as Medical staff office"
        maxLength={100}
      />
      <ChipField form={form} name="duration" label="Works for" options={DURATION_OPTIONS} />
      {duration === CUSTOM_DURATION && (
        <TextField form={form} name="customDays" kind="integer" label="Number of days" />
      )}
      <SwitchField form={form} name="hasPasscode" label="Require a passcode" />
      {hasPasscode && <TextField form={form} name="passcode" kind="verbatim" label="Passcode" />}
    </FormSheet>
  );
}
