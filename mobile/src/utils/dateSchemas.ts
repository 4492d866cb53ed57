import { z } from 'zod';

import type { CalendarDate } from './dates';

/** The rule of a date field that records something that has happened. It admits an empty field. */
export function buildPastDateSchema(today: CalendarDate): z.ZodString {
  return z.string().refine((date) => date <= today, 'This date is in the future.');
}
