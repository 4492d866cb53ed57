import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { type CalendarDate, countDaysBetween, formatMonthAndDay, parseCalendarDate, toCalendarDate } from './dates';

export const DAYS_PER_WEEK = 7;
const DAYS_IN_FIRST_HALF_MONTH = 15;

/** A range of dates that includes both ends. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Returns the week from Sunday to Saturday that contains `date`. */
export function getWeek(date: CalendarDate): Period {
  const from = toCalendarDate(startOfWeek(parseCalendarDate(date)));
  return { from, to: addCalendarDays(from, DAYS_PER_WEEK - 1) };
}

export function getMonth(date: CalendarDate): Period {
  const day = parseCalendarDate(date);
  return { from: toCalendarDate(startOfMonth(day)), to: toCalendarDate(endOfMonth(day)) };
}

/** Returns the 1st to the 15th, or the 16th to the last day, of the month of `date`. */
function getHalfMonth(date: CalendarDate): Period {
  const { from, to } = getMonth(date);
  const secondHalfStart = addCalendarDays(from, DAYS_IN_FIRST_HALF_MONTH);
  return date < secondHalfStart ? { from, to: addCalendarDays(secondHalfStart, -1) } : { from: secondHalfStart, to };
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return first.from === second.from && first.to === second.to;
}

export function listDates({ from, to }: Period): CalendarDate[] {
  return eachDayOfInterval({ start: parseCalendarDate(from), end: parseCalendarDate(to) }).map(toCalendarDate);
}

/** Returns the adjacent month or half month for one of those, and otherwise the adjacent period of equal length. */
export function getAdjacentPeriod(period: Period, direction: 1 | -1): Period {
  const { from, to } = period;
  const getCalendarPeriod = [getMonth, getHalfMonth].find((getPeriod) => isSamePeriod(period, getPeriod(from)));
  if (getCalendarPeriod) return getCalendarPeriod(addCalendarDays(direction === 1 ? to : from, direction));
  const dayCount = direction * (countDaysBetween(from, to) + 1);
  return { from: addCalendarDays(from, dayCount), to: addCalendarDays(to, dayCount) };
}

/** Returns "January 3 to 9" or "Jan 31 to Feb 6", with the year when the period does not end in that of `today`. */
export function formatPeriod({ from, to }: Period, today: CalendarDate): string {
  const [start, end] = [parseCalendarDate(from), parseCalendarDate(to)];
  const yearSuffix = end.getFullYear() === parseCalendarDate(today).getFullYear() ? '' : format(end, ', yyyy');
  if (to <= getMonth(from).to) return `${format(start, 'MMMM d')} to ${end.getDate()}${yearSuffix}`;
  return `${formatMonthAndDay(from)} to ${formatMonthAndDay(to)}${yearSuffix}`;
}
