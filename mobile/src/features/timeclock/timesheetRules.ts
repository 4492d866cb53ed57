import type { TimesheetSummary } from '@/api/schema.gen';
import type { ListGroup } from '@/components/layout/GroupedList';
import { sumBy } from '@/utils/aggregates';
import type { CalendarDate } from '@/utils/dates';
import { formatDuration } from '@/utils/localTime';
import { addCalendarDays, DAYS_PER_WEEK, getWeek, type Period } from '@/utils/periods';
import { joinDetails } from '@/utils/text';

/** The most whole weeks that fit the server's limit on a period. */
const MAX_PERIOD_DAYS = 52 * DAYS_PER_WEEK;

const GROUP_TITLES = ['Needs review', 'Ready to approve', 'Clocked in', 'Approved'] as const;

export function groupTimesheets(timesheets: TimesheetSummary[]): ListGroup<TimesheetSummary>[] {
  return GROUP_TITLES.map((title) => {
    const items = timesheets.filter((timesheet) => getGroupTitle(timesheet) === title);
    return { header: { title, summary: items.length }, items };
  });
}

export function describeHours({ regularMinuteCount, callMinuteCount }: TimesheetSummary): string {
  const details = joinDetails(
    regularMinuteCount > 0 && `${formatDuration(regularMinuteCount)}${callMinuteCount > 0 ? ' regular' : ''}`,
    callMinuteCount > 0 && `${formatDuration(callMinuteCount)} call`,
  );
  return details || 'No hours yet';
}

export function countApprovablePunches(timesheets: TimesheetSummary[]): number {
  return sumBy(timesheets, ({ canReview, approvableCount }) => (canReview ? approvableCount : 0));
}

/** Returns the whole weeks from the earliest date that awaits an admin through today. */
export function getBacklogPeriod(earliestDate: CalendarDate, today: CalendarDate): Period {
  const { from } = getWeek(earliestDate < today ? earliestDate : today);
  const { to } = getWeek(today);
  const latestTo = addCalendarDays(from, MAX_PERIOD_DAYS - 1);
  return { from, to: to < latestTo ? to : latestTo };
}

function getGroupTitle({ reviewCount, approvableCount, openCount }: TimesheetSummary): (typeof GROUP_TITLES)[number] {
  if (reviewCount > 0) return 'Needs review';
  if (approvableCount > 0) return 'Ready to approve';
  return openCount > 0 ? 'Clocked in' : 'Approved';
}
