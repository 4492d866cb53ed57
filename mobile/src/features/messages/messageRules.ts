import { format } from 'date-fns/format';
import { z } from 'zod';

import { type CalendarDate, countDaysBetween, formatDate, formatMonthAndDay, toCalendarDate } from '@/utils/dates';

export const MAX_BODY_LENGTH = 4000;

export const memberIdsSchema = z.array(z.string()).min(1, 'Choose at least one person.');

export const messageSchema = z.object({
  body: z.string(),
  fileIds: z.array(z.string()).max(1, 'A message can carry one document.'),
});

export type MessageFormValues = z.infer<typeof messageSchema>;

export function getSentDate({ sentAt }: { sentAt: string }): CalendarDate {
  return toCalendarDate(new Date(sentAt));
}

export function formatSentTime({ sentAt }: { sentAt: string }): string {
  return format(new Date(sentAt), 'h:mm a');
}

export function describeSentDate(date: CalendarDate, today: CalendarDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays <= 1) return ageDays === 1 ? 'Yesterday' : 'Today';
  return date.startsWith(today.slice(0, 4)) ? formatMonthAndDay(date) : formatDate(date);
}
