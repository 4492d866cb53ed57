import { startOfWeek } from 'date-fns/startOfWeek';

import type { CaseCounts, CaseLog, CaseTotals } from '@/api/schema.gen';
import { compareCodeUnits, groupBy, sumBy, sumDecimalsBy } from '@/utils/aggregates';
import { type CalendarDate, parseCalendarDate, toCalendarDate } from '@/utils/dates';

import { AGE_BAND_LABELS, ANESTHESIA_TYPE_LABELS, ASA_CLASS_OPTIONS, TECHNIQUE_LABELS } from './presentation';

const ASA_CLASS_LABELS = Object.fromEntries(ASA_CLASS_OPTIONS.map(({ label }) => [label, `ASA ${label}`]));

export interface Breakdown {
  title: string;
  rows: { label: string; count: number }[];
}

export function computeCaseTotals(cases: CaseLog[]): CaseTotals {
  return {
    caseCount: cases.length,
    hours: sumDecimalsBy(cases, ({ hours }) => hours),
    emergencyCount: cases.filter(({ emergency }) => emergency).length,
    byAnesthesiaType: countKeys(cases.map(({ anesthesiaType }) => anesthesiaType)),
    byAsaClass: countKeys(cases.map(({ asaClass }) => String(asaClass))),
    byAgeBand: countKeys(cases.map(({ ageBand }) => ageBand)),
    byTechnique: countKeys(cases.flatMap(({ techniques }) => techniques)),
    byProcedureType: countKeys(cases.map(({ procedureType }) => procedureType)),
  };
}

/** Returns the breakdowns that have a row, labeled and in display order. */
export function listBreakdowns(totals: CaseTotals): Breakdown[] {
  return [
    { title: 'Anesthesia type', rows: applyLabels(totals.byAnesthesiaType, ANESTHESIA_TYPE_LABELS) },
    { title: 'ASA class', rows: applyLabels(totals.byAsaClass, ASA_CLASS_LABELS) },
    { title: 'Patient age', rows: applyLabels(totals.byAgeBand, AGE_BAND_LABELS) },
    { title: 'Techniques', rows: applyLabels(totals.byTechnique, TECHNIQUE_LABELS) },
    { title: 'Procedures', rows: totals.byProcedureType.map(({ key, count }) => ({ label: key, count })) },
  ].filter(({ rows }) => rows.length > 0);
}

/** The week starts on Sunday. */
export function countCasesThisWeek(cases: CaseLog[], today: CalendarDate): number {
  const weekStart = toCalendarDate(startOfWeek(parseCalendarDate(today)));
  return cases.filter(({ date }) => date >= weekStart && date <= today).length;
}

/** Ignores letter case, and names each count by the spelling that sorts first. */
function countKeys(keys: string[]): CaseCounts {
  const countsBySpelling = new Map<string, number>();
  for (const key of keys) countsBySpelling.set(key, (countsBySpelling.get(key) ?? 0) + 1);
  const spellings = [...countsBySpelling].sort(([first], [second]) => compareCodeUnits(first, second));
  return groupBy(spellings, ([spelling]) => spelling.toLowerCase())
    .map(([, variants]) => ({ key: variants[0][0], count: sumBy(variants, ([, count]) => count) }))
    .sort((first, second) => second.count - first.count || compareCodeUnits(first.key, second.key));
}

function applyLabels(counts: CaseCounts, labels: Record<string, string>): Breakdown['rows'] {
  return Object.entries(labels).flatMap(([labelKey, label]) =>
    counts.filter(({ key }) => key === labelKey).map(({ count }) => ({ label, count })),
  );
}
