import { format } from 'date-fns/format';

import type { Notification } from '@/api/schema.gen';
import type { ListGroup } from '@/components/layout/GroupedList';
import type { IconName } from '@/components/ui/Icon';
import { type CalendarDate, countDaysBetween, formatDate, toCalendarDate } from '@/utils/dates';

const DAYS_PER_WEEK = 7;
const GROUP_TITLES = ['Today', 'Past week', 'Earlier'] as const;

/** Keyed by the first word of an entry's kind. */
const KIND_ICONS: Record<string, IconName> = {
  reminder: 'alarm',
  invitation: 'mail-open',
  member: 'people',
  request: 'cloud-upload',
  review: 'shield-checkmark',
  form: 'create',
  message: 'chatbubble',
  milestone: 'flag',
  shift: 'calendar',
  timesheet: 'time',
  packet: 'folder-open',
  security: 'lock-closed',
};

export function getKindIcon(kind: string): IconName {
  return KIND_ICONS[kind.replace(/_.*/, '')] ?? 'notifications';
}

export function groupByAge(entries: Notification[], today: CalendarDate): ListGroup<Notification>[] {
  const titles = entries.map(({ createdAt }) => getGroupTitle(createdAt, today));
  return GROUP_TITLES.map((title) => ({
    header: { title },
    items: entries.filter((_entry, index) => titles[index] === title),
  }));
}

/** Leaves out what the title of the entry's group already says. */
export function formatEntryTime(createdAt: string, today: CalendarDate): string {
  const groupTitle = getGroupTitle(createdAt, today);
  if (groupTitle === 'Earlier') return formatDate(createdAt);
  return format(createdAt, groupTitle === 'Today' ? 'h:mm a' : "EEEE 'at' h:mm a");
}

function getGroupTitle(createdAt: string, today: CalendarDate): (typeof GROUP_TITLES)[number] {
  const ageDays = countDaysBetween(toCalendarDate(new Date(createdAt)), today);
  if (ageDays <= 0) return 'Today';
  return ageDays < DAYS_PER_WEEK ? 'Past week' : 'Earlier';
}
