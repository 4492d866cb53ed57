import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** YYYY-MM-DD. It names a day, not an instant, and sorts as text. */
export type CalendarDate = string;

/** Returns the day that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(date)` would be midnight in UTC, which is the previous day in the US. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(end), parseCalendarDate(start));
}

/** Formats a calendar date or an RFC 3339 instant as "Jan 9, 2027". */
export function formatDate(dateOrInstant: string): string {
  return format(parseISO(dateOrInstant), 'MMM d, yyyy');
}

export function formatMonthAndDay(dateOrInstant: string): string {
  return format(parseISO(dateOrInstant), 'MMM d');
}

export function formatDateTime(instant: string): string {
  return format(parseISO(instant), "MMM d, yyyy 'at' h:mm a");
}
