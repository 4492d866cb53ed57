import type { ReactNode } from 'react';
import { z } from 'zod';

import type { FormField, FormPrefillSource } from '@/api/schema.gen';
import { ChipField } from '@/components/form/ChipField';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { toOptions } from '@/utils/collections';

import { FIELD_TYPES, PREFILL_LABELS } from '../templateRules';

const fieldSchema = z.object({
  label: z.string().trim().min(1, 'Enter a label.'),
  required: z.boolean(),
  multiline: z.boolean(),
  prefill: z.custom<FormPrefillSource | 'none'>(),
});

const PREFILL_OPTIONS = toOptions({ none: 'Nothing', ...PREFILL_LABELS });

interface FieldSheetProps {
  field: FormField;
  onSave: (field: FormField) => void;
  onClose: () => void;
}

export function FieldSheet({ field, onSave, onClose }: FieldSheetProps): ReactNode {
  const form = useZodForm(fieldSchema, {
    label: field.label,
    required: field.required,
    multiline: field.multiline ?? false,
    prefill: field.prefill ?? 'none',
  });
  const { label, description } = FIELD_TYPES[field.type];

  async function saveField({ prefill, ...values }: z.infer<typeof fieldSchema>): Promise<void> {
    onSave({ ...field, ...values, prefill: prefill === 'none' ? undefined : prefill });
    onClose();
  }

  return (
    <FormSheet
      title={`${label} field`}
      subtitle={description}
      form={form}
      submitLabel="Done"
      onSubmit={saveField}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="label"
        label="Label"
        kind={field.type === 'check' ? 'paragraph' : 'text'}
        maxLength={500}
      />
      {field.type === 'text' && (
        <>
          <ChipField form={form} name="prefill" label="Fill from the member’s profile" options={PREFILL_OPTIONS} />
          <SwitchField form={form} name="multiline" label="Long answer" hint="Room for several lines." />
        </>
      )}
      <SwitchField form={form} name="required" label="Required" hint="The form can’t be submitted without it." />
    </FormSheet>
  );
}
