import { z } from 'zod';

export const PASSWORD_HINT = 'At least 8 characters.';

export const emailSchema = z.string().trim().pipe(z.email('Enter an email address, like you@example.com.'));

export const newPasswordSchema = z.string().min(8, 'Use at least 8 characters.');
