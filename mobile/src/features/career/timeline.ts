import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import type { Career } from '@/api/schema.gen';
import { compareCodeUnits } from '@/utils/aggregates';
import { type CalendarDate, countDaysBetween, parseCalendarDate, toCalendarDate } from '@/utils/dates';

const MAX_UNEXPLAINED_DAYS = 30;

/** Both dates are inclusive. A period without an end is ongoing. */
export interface Period {
  start: CalendarDate;
  end?: CalendarDate;
}

export interface TimelineEntry extends Period {
  id: string;
  kind: 'position' | 'break' | 'education' | 'gap';
  title: string;
  subtitle?: string;
}

/** Returns each run of more than 30 days, from the first period until today, that no period covers. */
export function findGaps(periods: Period[], today: CalendarDate): (Period & { dayCount: number })[] {
  const [earliest, ...others] = periods
    .filter(({ start }) => start <= today)
    .sort((first, second) => compareCodeUnits(first.start, second.start));
  if (!earliest) return [];
  const uncovered: Period[] = [];
  let coveredThrough = earliest.end ?? today;
  for (const { start, end = today } of others) {
    uncovered.push({ start: shiftDate(coveredThrough, 1), end: shiftDate(start, -1) });
    if (end > coveredThrough) coveredThrough = end;
  }
  uncovered.push({ start: shiftDate(coveredThrough, 1) });
  return uncovered
    .map((gap) => ({ ...gap, dayCount: countDaysBetween(gap.start, gap.end ?? today) + 1 }))
    .filter(({ dayCount }) => dayCount > MAX_UNEXPLAINED_DAYS);
}

/** Returns positions, breaks, education and the gaps between them, latest start first. */
export function buildTimeline({ workHistory, education }: Career, today: CalendarDate): TimelineEntry[] {
  const startDates = [...workHistory, ...education].map(({ start }) => start).sort();
  const entries = [
    ...workHistory.map((entry): TimelineEntry =>
      entry.isBreak
        ? { ...entry, kind: 'break', subtitle: 'Time away', end: findBreakEnd(entry, startDates) }
        : { ...entry, kind: 'position', subtitle: entry.employer },
    ),
    ...education.map((entry): TimelineEntry => ({
      ...entry,
      kind: 'education',
      title: entry.degree,
      subtitle: entry.institution,
    })),
  ];
  const gaps = findGaps(entries, today).map(({ start, end, dayCount }): TimelineEntry => ({
    id: `gap:${start}`,
    kind: 'gap',
    title: `${dayCount.toLocaleString('en-US')}-day gap`,
    start,
    end,
  }));
  return [...entries, ...gaps].sort((first, second) => compareCodeUnits(second.start, first.start));
}

export function formatMonth(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'MMM yyyy');
}

export function formatPeriod({ start, end }: Period, today: CalendarDate): string {
  const startMonth = formatMonth(start);
  if (!end) return start > today ? `Starts ${startMonth}` : `${startMonth} to present`;
  const endMonth = formatMonth(end);
  return endMonth === startMonth ? startMonth : `${startMonth} to ${endMonth}`;
}

/** A break without an end date lasts until the next entry, so that it cannot hide later gaps. `startDates` ascend. */
function findBreakEnd({ start, end }: Period, startDates: CalendarDate[]): CalendarDate | undefined {
  const nextStart = startDates.find((date) => date > start);
  return end ?? (nextStart && shiftDate(nextStart, -1));
}

function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}
