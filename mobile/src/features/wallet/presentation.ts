import type { Credential, CredentialCategory, CredentialStatus, CreditType } from '@/api/schema.gen';
import type { IconName } from '@/components/ui/Icon';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { type CalendarDate, countDaysBetween, formatDate, formatMonthAndDay } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

/** In display order. */
export const CATEGORIES: Record<CredentialCategory, { label: string; groupTitle: string; icon: IconName }> = {
  license: { label: 'License', groupTitle: 'Licenses', icon: 'id-card' },
  dea: { label: 'DEA', groupTitle: 'Controlled substances', icon: 'shield-checkmark' },
  certification: { label: 'Certification', groupTitle: 'Certifications', icon: 'ribbon' },
  ceu: { label: 'CE credit', groupTitle: 'Continuing education', icon: 'book' },
  immunization: { label: 'Immunization', groupTitle: 'Immunizations', icon: 'medkit' },
  transcript: { label: 'Transcript', groupTitle: 'Transcripts', icon: 'school' },
  evaluation: { label: 'Evaluation', groupTitle: 'Evaluations', icon: 'clipboard' },
  other: { label: 'Other', groupTitle: 'Other records', icon: 'document-text' },
};

export const CATEGORY_OPTIONS = (Object.keys(CATEGORIES) as CredentialCategory[]).map((value) => ({
  value,
  ...CATEGORIES[value],
}));

export const STATUS_PILLS: Record<CredentialStatus | 'archived', StatusPillProps> = {
  valid: { label: 'Valid', icon: 'checkmark-circle', tone: 'success' },
  expiring: { label: 'Expiring', icon: 'time', tone: 'warning' },
  expired: { label: 'Expired', icon: 'alert-circle', tone: 'danger' },
  archived: { label: 'Archived', icon: 'archive', tone: 'neutral' },
};

export const CREDIT_TYPE_LABELS: Record<CreditType, string> = {
  class_a: 'Class A',
  class_b: 'Class B',
  category_1: 'Category 1',
  category_1_anesthesia: 'Category 1, anesthesia',
  other: 'Other credit',
};

export function getCredentialIcon({ category, title }: Pick<Credential, 'category' | 'title'>): IconName {
  return /\b(BLS|ACLS|PALS|NRP)\b/i.test(title) ? 'heart' : CATEGORIES[category].icon;
}

export function getStatusPill({ archived, status }: Credential): StatusPillProps {
  return STATUS_PILLS[archived ? 'archived' : status];
}

export function formatCredentialTitle({ title, state }: Pick<Credential, 'title' | 'state'>): string {
  return joinDetails(title, state);
}

/** Returns the line under a credential's title in a list. */
export function describeExpiry({ expiresOn, issuedOn, ceuHours, status }: Credential, today: CalendarDate): string {
  if (expiresOn === undefined) {
    return ceuHours === undefined
      ? 'Does not expire'
      : joinDetails(formatCount(ceuHours, 'hour'), issuedOn && formatDate(issuedOn));
  }
  const dayCount = countDaysBetween(today, expiresOn);
  if (dayCount < -1) return `Expired ${formatDate(expiresOn)}`;
  if (dayCount <= 1) return describeTimeLeft(dayCount);
  return status === 'expiring'
    ? `In ${dayCount} days · ${formatMonthAndDay(expiresOn)}`
    : `Expires ${formatDate(expiresOn)}`;
}

export function describeTimeLeft(dayCount: number): string {
  if (dayCount < -1) return `Expired ${formatCount(-dayCount, 'day')} ago`;
  if (dayCount === -1) return 'Expired yesterday';
  if (dayCount === 0) return 'Expires today';
  return dayCount === 1 ? 'Expires tomorrow' : `${formatCount(dayCount, 'day')} left`;
}
