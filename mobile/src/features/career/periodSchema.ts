import { z } from 'zod';

/** The fields that work history and education share. Extend it with `safeExtend`, which keeps the date check. */
export const periodSchema = z
  .object({ start: z.string().min(1, 'Enter the start date.'), end: z.string(), notes: z.string().trim() })
  .refine(({ start, end }) => end === '' || end >= start, {
    path: ['end'],
    message: 'The end date is before the start date.',
  });
