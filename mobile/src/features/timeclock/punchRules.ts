import type { Timecard, TimePunch } from '@/api/schema.gen';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { formatLocalTime, formatTimeRange, formatZoneSuffix } from '@/utils/localTime';

export const CLOCKED_IN_PILL: StatusPillProps = { label: 'Clocked in', icon: 'checkmark-circle', tone: 'success' };
const APPROVED_PILL: StatusPillProps = { label: 'Approved', icon: 'checkmark-circle', tone: 'success' };
export const REQUESTED_PILL: StatusPillProps = { label: 'Requested', icon: 'create', tone: 'warning' };

export function getPunchPill(punch: TimePunch): StatusPillProps {
  if (punch.hasPendingRequest) return REQUESTED_PILL;
  if (punch.approved) return APPROVED_PILL;
  if (punch.isOverlong) return { label: 'Over 16 h', icon: 'flag', tone: punch.isWithinShift ? 'neutral' : 'danger' };
  return punch.outAt ? { label: 'Pending', icon: 'hourglass', tone: 'primary' } : CLOCKED_IN_PILL;
}

export function describePunchTimes(punch: TimePunch): string {
  const { inAt, outAt, date, zoneAbbreviation } = punch;
  if (outAt) return formatTimeRange(inAt, outAt, punch);
  return `Since ${formatLocalTime(inAt, date)}${formatZoneSuffix(inAt, zoneAbbreviation)}`;
}

/** Says what the clock recorded for a corrected punch. */
export function describeOriginalTimes({ originalInAt, originalOutAt, date }: TimePunch): string {
  if (!originalInAt) return 'Added by a correction';
  const ending = originalOutAt ? ` to ${formatLocalTime(originalOutAt, date)}` : ', with no clock-out';
  return `Originally ${formatLocalTime(originalInAt, date)}${ending}`;
}

/** Reports whether the shift has a punch or a pending request, which fixes its member, facility and date. */
export function hasRecordedTime({ punches, requests }: Timecard): boolean {
  return punches.length > 0 || requests.some(({ state }) => state === 'pending');
}
