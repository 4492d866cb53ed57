import { z } from 'zod';

import type { FormField, FormFieldType, FormValues, User } from '@/api/schema.gen';
import { PROFESSION_LABELS } from '@/features/account/professions';

export interface SignatureDraft {
  method: 'drawn' | 'typed';
  /** SVG paths in the coordinates of the pad's view box. */
  strokes: string[];
  typedName: string;
}

export interface FormAnswers {
  values: FormValues;
  signature: SignatureDraft;
}

const MISSING_VALUE_MESSAGES: Record<FormFieldType, string> = {
  text: 'Fill in this field.',
  date: 'Choose a date.',
  check: 'Check this box to continue.',
  signature: 'Sign the form to submit it.',
};

export function getPrefillValue({ prefill }: FormField, user: User): string {
  if (prefill === 'profession') return user.profession ? PROFESSION_LABELS[user.profession] : '';
  return (prefill && user[prefill]) ?? '';
}

export function buildInitialAnswers(fields: FormField[], user: User): FormAnswers {
  const entries = fields
    .filter(({ type }) => type !== 'signature')
    .map((field) => [field.key, field.type === 'check' ? false : getPrefillValue(field, user)] as const);
  return { values: Object.fromEntries(entries), signature: { method: 'drawn', strokes: [], typedName: '' } };
}

export function isSigned({ method, strokes, typedName }: SignatureDraft): boolean {
  return method === 'drawn' ? strokes.length > 0 : typedName.trim() !== '';
}

export function buildAnswerSchema(fields: FormField[]): z.ZodType<FormAnswers, FormAnswers> {
  return z.custom<FormAnswers>().superRefine((answers, context) => {
    for (const field of fields.filter(({ required }) => required)) {
      if (isAnswered(field, answers)) continue;
      const path = field.type === 'signature' ? ['signature'] : ['values', field.key];
      context.addIssue({ code: 'custom', path, message: MISSING_VALUE_MESSAGES[field.type] });
    }
  });
}

function isAnswered({ key, type }: FormField, { values, signature }: FormAnswers): boolean {
  if (type === 'signature') return isSigned(signature);
  const value = values[key];
  return typeof value === 'string' ? value.trim() !== '' : value === true;
}
