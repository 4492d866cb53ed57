import { add } from 'date-fns/add';

import type { AgeBand, AnesthesiaType, CaseLog, Technique } from '@/api/schema.gen';
import { type CalendarDate, formatDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';
import { joinDetails, matchesSearch } from '@/utils/text';

import { AGE_BAND_LABELS, ANESTHESIA_TYPE_LABELS, TECHNIQUE_LABELS } from './presentation';

/** An empty text or list does not restrict. */
export interface CaseFilter {
  procedureText: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  anesthesiaTypes: AnesthesiaType[];
  asaClasses: number[];
  ageBands: AgeBand[];
  techniques: Technique[];
  isEmergencyOnly: boolean;
}

export const EMPTY_CASE_FILTER: CaseFilter = {
  procedureText: '',
  startDate: '',
  endDate: '',
  anesthesiaTypes: [],
  asaClasses: [],
  ageBands: [],
  techniques: [],
  isEmergencyOnly: false,
};

/** Returns the start dates of the periods that facilities usually ask for. */
export function listPeriodOptions(today: CalendarDate): { value: CalendarDate; label: string }[] {
  const periods = [12, 24].map((monthCount) => ({
    value: toCalendarDate(add(parseCalendarDate(today), { months: -monthCount, days: 1 })),
    label: `${monthCount} months`,
  }));
  return [{ value: '', label: 'All time' }, ...periods];
}

export function filterCases(cases: CaseLog[], filter: CaseFilter): CaseLog[] {
  return cases.filter(
    (caseLog) =>
      caseLog.date >= filter.startDate &&
      (filter.endDate === '' || caseLog.date <= filter.endDate) &&
      (caseLog.emergency || !filter.isEmergencyOnly) &&
      matchesSelection(filter.anesthesiaTypes, [caseLog.anesthesiaType]) &&
      matchesSelection(filter.asaClasses, [caseLog.asaClass]) &&
      matchesSelection(filter.ageBands, [caseLog.ageBand]) &&
      matchesSelection(filter.techniques, caseLog.techniques) &&
      matchesSearch(filter.procedureText, [caseLog.procedureType]),
  );
}

/** Returns an empty string for a filter that does not restrict. */
export function describeCaseFilter(filter: CaseFilter): string {
  const procedureText = filter.procedureText.trim();
  return joinDetails(
    procedureText && `“${procedureText}”`,
    filter.startDate && `From ${formatDate(filter.startDate)}`,
    filter.endDate && `Through ${formatDate(filter.endDate)}`,
    filter.anesthesiaTypes.map((type) => ANESTHESIA_TYPE_LABELS[type]).join(' or '),
    filter.asaClasses.length > 0 && `ASA ${[...filter.asaClasses].sort().join(' or ')}`,
    filter.ageBands.map((band) => AGE_BAND_LABELS[band]).join(' or '),
    filter.techniques.map((technique) => TECHNIQUE_LABELS[technique]).join(' or '),
    filter.isEmergencyOnly && 'Emergency',
  );
}

function matchesSelection<Value>(selectedValues: Value[], values: Value[]): boolean {
  return selectedValues.length === 0 || values.some((value) => selectedValues.includes(value));
}
