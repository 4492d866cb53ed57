import type { CredentialStatus } from '@/api/schema.gen';
import { type CalendarDate, countDaysBetween } from '@/utils/dates';

/** A credential is expiring from `leadTimeDays` before `expiresOn` through that day. */
export function computeCredentialStatus(
  expiresOn: CalendarDate | undefined,
  today: CalendarDate,
  leadTimeDays: number,
): CredentialStatus {
  if (expiresOn === undefined) return 'valid';
  if (expiresOn < today) return 'expired';
  return countDaysBetween(today, expiresOn) <= leadTimeDays ? 'expiring' : 'valid';
}
