import { z } from 'zod';

import { CODE_LENGTH } from '@/components/form/CodeField';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export const codeFormSchema = z.object({ code: z.string().trim().length(CODE_LENGTH, 'Enter all 6 digits.') });

export const twoStepCodeFormSchema = z.object({ code: z.string().trim().min(1, 'Enter the code.') });

export const PASSWORD_HINT = 'At least 8 characters.';

export const emailSchema = z.string().trim().pipe(z.email('Enter an email address, like you@example.com.'));

const boundedPasswordSchema = z
  .string()
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'That’s too long. Use at most 72 characters, or fewer with accents or emoji.',
  );

export const newPasswordSchema = boundedPasswordSchema.refine(hasMinimumLength, 'Use at least 8 characters.');

export const optionalPasswordSchema = boundedPasswordSchema.refine(
  (password) => password === '' || hasMinimumLength(password),
  'Use at least 8 characters, or leave it empty.',
);

/** Counts code points, as the server does. */
function hasMinimumLength(password: string): boolean {
  return [...password].length >= MIN_PASSWORD_LENGTH;
}
