import type { Attendance, FacilityAssignment, Shift, ShiftKind, ShiftRisk, Timeclock } from '@/api/schema.gen';
import type { IconName } from '@/components/ui/Icon';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { CLOCKED_IN_PILL } from '@/features/timeclock/punchRules';
import { sumBy } from '@/utils/aggregates';
import { type CalendarDate, formatMonthAndDay } from '@/utils/dates';
import {
  formatDuration,
  formatTimeRange,
  formatDecimalHours,
  getUtcOffsetMinutes,
  type ZoneDisplay,
} from '@/utils/localTime';
import { compareText, formatCount, joinDetails } from '@/utils/text';

export const SHIFT_KIND_LABELS: Record<ShiftKind, string> = { regular: 'Regular', call: 'Call' };
export const SHIFT_KIND_ICONS: Record<ShiftKind, IconName> = { regular: 'sunny', call: 'moon' };
export const AT_RISK_PILL: StatusPillProps = { label: 'At risk', icon: 'alert-circle', tone: 'danger' };

const MAX_LISTED_REASON_COUNT = 2;

const ATTENDANCE_PILLS: Record<Attendance, StatusPillProps | undefined> = {
  upcoming: undefined,
  late: { label: 'Late', icon: 'time', tone: 'warning' },
  clocked_in: CLOCKED_IN_PILL,
  clocked_out: { label: 'Worked', icon: 'checkmark-done', tone: 'neutral' },
  missed: { label: 'No punch', icon: 'help-circle', tone: 'warning' },
};

export function isAtRisk({ riskReasons }: { riskReasons: string[] }): boolean {
  return riskReasons.length > 0;
}

export function getShiftPill(shift: Shift): StatusPillProps | undefined {
  if (shift.state === 'cancelled') return { label: 'Canceled', icon: 'close-circle', tone: 'neutral' };
  return ATTENDANCE_PILLS[shift.attendance ?? 'upcoming'] ?? (isAtRisk(shift) ? AT_RISK_PILL : undefined);
}

export function getAssignmentPill(assignment: FacilityAssignment, today: CalendarDate): StatusPillProps {
  if (isAtRisk(assignment)) return AT_RISK_PILL;
  if (assignment.endsOn < today) return { label: 'Ended', icon: 'checkmark-done', tone: 'neutral' };
  return { label: 'Ready', icon: 'shield-checkmark', tone: 'success' };
}

export function getLocationName(shift: Shift): string {
  return shift.facilityName ?? shift.organizationName;
}

export function describeShiftHours(shift: Shift, zoneDisplay?: ZoneDisplay): string {
  return formatTimeRange(shift.startsAt, shift.endsAt, shift, zoneDisplay);
}

/** Returns text such as "Call · OB". It is empty for a regular shift without a label. */
export function describeShiftWork({ kind, label }: Shift): string {
  return joinDetails(kind === 'call' && SHIFT_KIND_LABELS.call, label);
}

/** Explains why a shift's length differs from what its local times suggest. */
export function describeClockChange({ startsAt, endsAt }: Shift): string | undefined {
  const addedMinutes = getUtcOffsetMinutes(startsAt) - getUtcOffsetMinutes(endsAt);
  if (addedMinutes === 0) return undefined;
  return addedMinutes > 0
    ? `The clocks go back during this shift, so it’s ${formatDuration(addedMinutes)} longer.`
    : `The clocks go forward during this shift, so it’s ${formatDuration(-addedMinutes)} shorter.`;
}

/** Returns text such as "3 shifts · 24 h". */
export function describeShiftTotal(shifts: Shift[]): string {
  return joinDetails(
    formatCount(shifts.length, 'shift'),
    formatDecimalHours(sumBy(shifts, (shift) => shift.minuteCount)),
  );
}

export function describeLateness({ lateMinuteCount }: Shift): string | undefined {
  return lateMinuteCount > 0 ? `${formatDuration(lateMinuteCount)} late` : undefined;
}

/** Returns text such as "3 shifts at Mercy Regional from Jan 13". */
export function describeRisk({ firstShift, shiftCount }: ShiftRisk): string {
  const [location, date] = [getLocationName(firstShift), formatMonthAndDay(firstShift.date).replace(' ', '\u00A0')];
  return shiftCount === 1 ? `1 shift at ${location} on ${date}` : `${shiftCount} shifts at ${location} from ${date}`;
}

/** Returns text such as "ACLS, PALS" or "ACLS, PALS and 9 more". */
export function summarizeRiskReasons(reasons: string[]): string {
  const listed = reasons.slice(0, MAX_LISTED_REASON_COUNT).join(', ');
  const omittedCount = reasons.length - MAX_LISTED_REASON_COUNT;
  return omittedCount > 0 ? `${listed} and ${omittedCount} more` : listed;
}

/** Returns the timeclock's first shift, and any later one whose clock-in has opened. */
export function selectClockShifts({ shifts, serverTime }: Timeclock): Shift[] {
  return shifts.filter(
    ({ clockInOpensAt, startsAt }, index) =>
      index === 0 || Date.parse(clockInOpensAt ?? startsAt) <= Date.parse(serverTime),
  );
}

export function compareShifts(first: Shift, second: Shift): number {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt) || compareText(first.memberName, second.memberName);
}

export function selectByAttendance(shifts: Shift[], attendance: Attendance): Shift[] {
  return shifts.filter((shift) => shift.attendance === attendance);
}
