import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { ChipGroup } from '@/components/ui/ChipGroup';

const schema = z.object({ reason: z.string().trim().min(1, 'Give a reason.') });

interface ReasonSheetProps {
  title: string;
  submitLabel: string;
  submitVariant?: 'danger';
  suggestions: string[];
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonSheet({ suggestions, onSubmit, ...sheetProps }: ReasonSheetProps): ReactNode {
  const form = useZodForm(schema, { reason: '' });
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <FormSheet
      {...sheetProps}
      subtitle="The member sees your reason."
      form={form}
      onSubmit={(values) => onSubmit(values.reason).then(sheetProps.onClose)}
    >
      <ChipGroup
        options={suggestions.map((value) => ({ value, label: value }))}
        selectedValues={[reason]}
        onPress={(value) => form.setValue('reason', value, { shouldValidate: true })}
      />
      <TextField form={form} name="reason" kind="paragraph" label="Reason" maxLength={500} />
    </FormSheet>
  );
}
