import { z } from 'zod';

import type { FormDefinition, FormField, FormFieldType, FormPrefillSource } from '@/api/schema.gen';
import type { IconName } from '@/components/ui/Icon';
import { formatCount, joinDetails } from '@/utils/text';

export const MAX_FIELD_COUNT = 60;
export const MAX_TITLE_LENGTH = 200;

export const FIELD_TYPES: Record<FormFieldType, { label: string; description: string; icon: IconName }> = {
  text: { label: 'Text', description: 'A typed answer', icon: 'text' },
  date: { label: 'Date', description: 'A day from the calendar', icon: 'calendar' },
  check: { label: 'Check box', description: 'A statement to agree to', icon: 'checkbox' },
  signature: { label: 'Signature', description: 'Drawn with a finger, or typed', icon: 'create' },
};

export const PREFILL_LABELS: Record<FormPrefillSource, string> = {
  name: 'Name',
  email: 'Email',
  profession: 'Profession',
  npi: 'NPI',
  homeState: 'Home state',
};

export const templateSchema = z.object({
  title: z.string().trim().min(1, 'Enter a title.'),
  introduction: z.string().trim(),
  fields: z.array(z.custom<FormField>()).min(1, 'Add at least one field.'),
});

export type TemplateFormValues = z.infer<typeof templateSchema>;

export function hasSignatureField(fields: FormField[]): boolean {
  return fields.some(({ type }) => type === 'signature');
}

export function describeTemplate({ fields }: FormDefinition): string {
  return joinDetails(
    formatCount(fields.length, 'field'),
    hasSignatureField(fields) ? 'With signature' : 'No signature',
  );
}

export function describeField({ type, required, prefill }: FormField): string {
  return joinDetails(FIELD_TYPES[type].label, required ? 'Required' : 'Optional', prefill && 'Prefilled');
}

/** A key must start with a letter, which `id` may not. */
export function buildField(type: FormFieldType, id: string): FormField {
  return { key: `field-${id}`, type, label: type === 'signature' ? 'Signature' : '', required: true };
}

/** Replaces the field with the same key. A new field goes last, but above a closing signature. */
export function upsertField(fields: FormField[], field: FormField): FormField[] {
  if (fields.some(({ key }) => key === field.key))
    return fields.map((other) => (other.key === field.key ? field : other));
  return insertField(fields, field, fields.at(-1)?.type === 'signature' ? fields.length - 1 : fields.length);
}

/** Puts `field` at `index`, which moves it if it is already present. */
export function insertField(fields: FormField[], field: FormField, index: number): FormField[] {
  const otherFields = fields.filter(({ key }) => key !== field.key);
  return [...otherFields.slice(0, index), field, ...otherFields.slice(index)];
}
