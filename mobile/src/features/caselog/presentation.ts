import { format } from 'date-fns/format';

import type { AgeBand, AnesthesiaType, CaseLog, Technique } from '@/api/schema.gen';
import { type CalendarDate, countDaysBetween, formatDate, parseCalendarDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';

export const ANESTHESIA_TYPE_LABELS: Record<AnesthesiaType, string> = {
  general: 'General',
  regional: 'Regional',
  mac: 'MAC',
  neuraxial: 'Neuraxial',
  other: 'Other',
};

export const ASA_CLASS_OPTIONS = [1, 2, 3, 4, 5, 6].map((value) => ({ value, label: String(value) }));

/** From youngest to oldest. */
export const AGE_BAND_LABELS: Record<AgeBand, string> = {
  under_4_weeks: 'Under 4 weeks',
  weeks_4_to_3_months: '4 weeks to under 3 months',
  months_3_to_2_years: '3 months to under 2 years',
  years_2: '2 years',
  years_3_to_11: '3 to 11',
  years_12: '12 years',
  years_13_to_17: '13 to 17',
  years_18_to_64: '18 to 64',
  years_65_and_over: '65 and over',
};

export const TECHNIQUE_LABELS: Record<Technique, string> = {
  spinal: 'Spinal',
  epidural: 'Epidural',
  peripheral_block: 'Peripheral block',
  arterial_line: 'Arterial line',
  central_line: 'Central line',
};

export const TARGET_ADVICE = 'Minimums depend on the year you enrolled, so confirm yours with your program.';

export function formatAsaClass({ asaClass, emergency }: CaseLog): string {
  return `${asaClass}${emergency ? 'E' : ''}`;
}

export function formatDayTitle(date: CalendarDate, today: CalendarDate): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return ageInDays < 7 ? format(parseCalendarDate(date), 'EEEE, MMM d') : formatDate(date);
}

/** From 100 hours on, decimals would not fit a header tile. */
export function formatTotalHours(hours: number): string {
  return formatNumber(hours >= 100 ? Math.floor(hours) : hours);
}
