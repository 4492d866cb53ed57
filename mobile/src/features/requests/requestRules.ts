import type { MemberRequest, MemberRequestKind } from '@/api/schema.gen';
import type { IconName } from '@/components/ui/Icon';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { type CalendarDate, formatDate } from '@/utils/dates';
import { compareText, formatCount } from '@/utils/text';

export const REQUEST_KINDS: Record<MemberRequestKind, { icon: IconName; openLabel: string; completedLabel: string }> = {
  upload: { icon: 'cloud-upload', openLabel: 'To upload', completedLabel: 'Uploaded' },
  fill_form: { icon: 'reader', openLabel: 'To fill in', completedLabel: 'Submitted' },
  sign_form: { icon: 'create', openLabel: 'To sign', completedLabel: 'Signed' },
};

export const OVERDUE_PILL: StatusPillProps = { label: 'Overdue', icon: 'alert-circle', tone: 'danger' };

export function getRequestPill({ kind, state, dueOn }: MemberRequest, today: CalendarDate): StatusPillProps {
  const { icon, openLabel, completedLabel } = REQUEST_KINDS[kind];
  if (state === 'completed') return { label: completedLabel, icon: 'checkmark-circle', tone: 'success' };
  if (state === 'cancelled') return { label: 'Canceled', icon: 'close-circle', tone: 'neutral' };
  return dueOn && dueOn < today ? OVERDUE_PILL : { label: openLabel, icon, tone: 'primary' };
}

export function describeRequestDate({ dueOn, createdAt, closedAt }: MemberRequest): string {
  if (closedAt) return formatDate(closedAt);
  return dueOn ? `Due ${formatDate(dueOn)}` : `Sent ${formatDate(createdAt)}`;
}

/** Returns the requests by due date, and then those without one, oldest first. */
export function sortByUrgency(requests: MemberRequest[]): MemberRequest[] {
  const getSortKey = ({ dueOn = '9999-12-31', createdAt }: MemberRequest): string => dueOn + createdAt;
  return [...requests].sort((first, second) => compareText(getSortKey(first), getSortKey(second)));
}

/** Reports a send that skipped the members who already had what was sent. */
export function describeDelivery(sentCount: number, selectedCount: number): string {
  if (sentCount === 0) return 'Everyone you chose already has this';
  const sent = `Sent to ${formatCount(sentCount, 'person', 'people')}`;
  return sentCount < selectedCount ? `${sent}. ${selectedCount - sentCount} already had it.` : sent;
}
