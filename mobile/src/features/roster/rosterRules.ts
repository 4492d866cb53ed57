import type { ComplianceState, ComplianceSummary, Profession, RequirementState } from '@/api/schema.gen';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { STATUS_PILLS } from '@/features/wallet/presentation';
import { type CalendarDate, countDaysBetween } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

export interface RosterFilter {
  complianceState?: ComplianceState;
  profession?: Profession;
  licensedState?: string;
  facilityId?: string;
  eligibleOn?: CalendarDate;
}

export const COMPLIANCE_PILLS: Record<ComplianceState, StatusPillProps> = {
  compliant: { label: 'Compliant', icon: 'checkmark-circle', tone: 'success' },
  expiring: STATUS_PILLS.expiring,
  expired: STATUS_PILLS.expired,
  incomplete: { label: 'Incomplete', icon: 'ellipse-outline', tone: 'neutral' },
  not_sharing: { label: 'Not sharing', icon: 'lock-closed', tone: 'neutral' },
};

const MAX_LISTED_GAP_COUNT = 2;

const INCOMPLETE_REASONS: Partial<Record<RequirementState, string>> = {
  missing: 'missing',
  submitted: 'to review',
  rejected: 'rejected',
};

/** Returns why a member is in their state, such as "ACLS · 12 days". */
export function describeCompliance(
  { state, cause, metCount, requiredCount }: ComplianceSummary,
  today: CalendarDate,
): string {
  if (state === 'not_sharing') return '';
  if (!cause) return requiredCount === 0 ? 'Nothing shared yet' : `${metCount} approved`;
  if (state === 'expiring' && cause.endsOn) {
    const dayCount = countDaysBetween(today, cause.endsOn);
    return joinDetails(cause.title, dayCount > 0 ? formatCount(dayCount, 'day') : 'today');
  }
  if (state === 'incomplete' && requiredCount - metCount > 1) return `${metCount} of ${requiredCount} approved`;
  // A missing item has an end date only when its credential falls short of the item's horizon.
  if (cause.state === 'missing' && cause.endsOn) return `${cause.title} expires too soon`;
  return [cause.title, INCOMPLETE_REASONS[cause.state]].filter(Boolean).join(' ');
}

/** Returns the first few titles, such as "ACLS, BLS and 4 more". */
export function describeGaps(gapTitles: string[]): string {
  if (gapTitles.length <= MAX_LISTED_GAP_COUNT + 1) return gapTitles.join(', ');
  return `${gapTitles.slice(0, MAX_LISTED_GAP_COUNT).join(', ')} and ${gapTitles.length - MAX_LISTED_GAP_COUNT} more`;
}
