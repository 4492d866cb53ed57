import { z } from 'zod';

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
  return [cause.title, INCOMPLETE_REASONS[cause.state]].filter(Boolean).join(' ');
}

/** Finds the addresses in pasted text, such as a spreadsheet column or "Dana Whitfield <dana@example.com>". */
export function parseEmailList(text: string): { emails: string[]; invalidEntries: string[] } {
  const entries = text.split(/[\r\n]+/).flatMap((line) => {
    const addressLikeWords = line.split(/[\s,;<>()"]+/).filter((word) => /@|\w\.[a-z]{2,}$/.test(word));
    return addressLikeWords.length > 0 ? addressLikeWords : line.trim() || [];
  });
  const isValid = (entry: string): boolean => z.email().safeParse(entry).success;
  return {
    emails: [...new Set(entries.filter(isValid).map((email) => email.toLowerCase()))],
    invalidEntries: entries.filter((entry) => !isValid(entry)),
  };
}
