import type { CorrectionInput, Shift, TimePunch } from '@/api/schema.gen';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { formatLocalTime, formatTimeRange, getLocalDate, getLocalTime } from '@/utils/localTime';

export const CLOCKED_IN_PILL: StatusPillProps = { label: 'Clocked in', icon: 'checkmark-circle', tone: 'success' };
const APPROVED_PILL: StatusPillProps = { label: 'Approved', icon: 'checkmark-circle', tone: 'success' };
export const REQUESTED_PILL: StatusPillProps = { label: 'Requested', icon: 'create', tone: 'warning' };

export function getPunchPill(punch: TimePunch): StatusPillProps {
  if (punch.hasPendingRequest) return REQUESTED_PILL;
  if (punch.approved) return APPROVED_PILL;
  if (punch.isOverlong) return { label: 'Over 16 h', icon: 'flag', tone: punch.isWithinShift ? 'neutral' : 'danger' };
  return punch.outAt ? { label: 'Pending', icon: 'hourglass', tone: 'primary' } : CLOCKED_IN_PILL;
}

export function describePunchTimes({ inAt, outAt, date }: TimePunch): string {
  return outAt ? formatTimeRange(inAt, outAt) : `Since ${formatLocalTime(inAt, date)}`;
}

export function describeOverlongPunch({ isWithinShift }: TimePunch): string {
  return isWithinShift
    ? 'It’s inside the scheduled shift.'
    : 'It runs outside the scheduled shift, so it needs a closer look.';
}

/** Says what the clock recorded for a corrected punch. */
export function describeOriginalTimes({ originalInAt, originalOutAt, date }: TimePunch): string {
  if (!originalInAt) return 'Added by a correction';
  if (!originalOutAt) return `Originally ${formatLocalTime(originalInAt, date)}, with no clock-out`;
  return `Originally ${formatTimeRange(originalInAt, originalOutAt)}`;
}

/** Starts from the punch's times, and from the shift's where it has none. */
export function buildCorrectionValues(shift: Shift, punch?: TimePunch): CorrectionInput {
  const inAt = punch?.inAt ?? shift.startsAt;
  const outAt = punch?.outAt ?? shift.endsAt;
  return {
    punchId: punch?.id,
    inDate: getLocalDate(inAt),
    inTime: getLocalTime(inAt),
    outDate: getLocalDate(outAt),
    outTime: getLocalTime(outAt),
    reason: '',
  };
}
