import { z } from 'zod';

import { CODE_LENGTH } from '@/components/form/CodeField';

export const codeFormSchema = z.object({ code: z.string().trim().length(CODE_LENGTH, 'Enter all 6 digits.') });

export const twoStepCodeFormSchema = z.object({ code: z.string().trim().min(1, 'Enter the code.') });

export const PASSWORD_HINT = 'At least 8 characters.';

export const emailSchema = z.string().trim().pipe(z.email('Enter an email address, like you@example.com.'));

export const newPasswordSchema = z.string().min(8, 'Use at least 8 characters.');
