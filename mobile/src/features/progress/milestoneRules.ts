import { z } from 'zod';

import type { Milestone } from '@/api/schema.gen';
import type { ListGroup } from '@/components/layout/GroupedList';
import { compareCodeUnits } from '@/utils/aggregates';
import { type CalendarDate, countDaysBetween, formatDate } from '@/utils/dates';
import { compareText, formatCount } from '@/utils/text';

const DUE_SOON_DAYS = 30;
const LATEST_DATE = '9999-12-31';

export const milestoneSchema = z.object({ title: z.string().trim().min(1, 'Name the milestone.'), dueOn: z.string() });

export function isOverdue({ dueOn, doneOn }: Milestone, today: CalendarDate): boolean {
  return doneOn === undefined && dueOn !== undefined && dueOn < today;
}

/** Earliest due date first, and undated milestones last. */
export function sortByDueDate(milestones: Milestone[]): Milestone[] {
  return [...milestones].sort(
    (first, second) =>
      compareCodeUnits(first.dueOn ?? LATEST_DATE, second.dueOn ?? LATEST_DATE) ||
      compareText(first.title, second.title),
  );
}

export function groupMilestones(milestones: Milestone[]): ListGroup<Milestone>[] {
  const open = sortByDueDate(milestones.filter(({ doneOn }) => !doneOn));
  const done = milestones
    .filter(({ doneOn }) => doneOn)
    .sort((first, second) => compareCodeUnits(second.doneOn ?? '', first.doneOn ?? ''));
  return [
    { header: { title: 'To do', summary: open.length }, items: open },
    { header: { title: 'Done', summary: done.length }, items: done },
  ];
}

export function describeMilestone({ dueOn, doneOn }: Milestone, today: CalendarDate): string {
  if (doneOn) return `Done ${formatDate(doneOn)}`;
  if (!dueOn) return 'No due date';
  const dayCount = countDaysBetween(today, dueOn);
  if (dayCount === 0) return 'Due today';
  return dayCount > 0 && dayCount <= DUE_SOON_DAYS
    ? `Due in ${formatCount(dayCount, 'day')}`
    : `Due ${formatDate(dueOn)}`;
}

/** Returns, for example, "3 of 7". */
export function formatCompletion(milestones: Milestone[]): string {
  return `${milestones.filter(({ doneOn }) => doneOn).length} of ${milestones.length}`;
}
