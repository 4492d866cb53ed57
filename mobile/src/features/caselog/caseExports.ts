import type { CaseLog } from '@/api/schema.gen';
import { groupBy } from '@/utils/aggregates';
import { buildCsv } from '@/utils/csv';
import { type CalendarDate, formatDate } from '@/utils/dates';
import { markup, type Markup } from '@/utils/html';
import { formatNumber } from '@/utils/numbers';
import { buildPrintDocument } from '@/utils/printDocument';
import { joinDetails } from '@/utils/text';

import { type Breakdown, computeCaseTotals, listBreakdowns } from './caseTotals';
import { AGE_BAND_LABELS, ANESTHESIA_TYPE_LABELS, formatAsaClass, TECHNIQUE_LABELS } from './presentation';

/** A breakdown with more rows takes the page's width and has two columns of its own. */
const MAX_HALF_WIDTH_ROW_COUNT = 9;
const COLUMN_WIDTH_PERCENTAGES = [13, 25, 24, 6, 13.5, 12.5, 6];

interface CaseLogHeading {
  clinicianName: string;
  filterDescription: string;
  today: CalendarDate;
}

export function buildCaseLogCsv(cases: CaseLog[]): string {
  return buildCsv(cases, {
    Date: ({ date }) => date,
    Procedure: ({ procedureType }) => procedureType,
    'Anesthesia type': ({ anesthesiaType }) => ANESTHESIA_TYPE_LABELS[anesthesiaType],
    'ASA class': ({ asaClass }) => asaClass,
    Emergency: ({ emergency }) => emergency,
    'Patient age': ({ ageBand }) => AGE_BAND_LABELS[ageBand],
    Role: ({ role }) => role,
    Hours: ({ hours }) => hours,
    Techniques: formatTechniques,
  });
}

/** `cases` are newest first. */
export function buildCaseLogHtml(
  cases: CaseLog[],
  { clinicianName, filterDescription, today }: CaseLogHeading,
): string {
  const totals = computeCaseTotals(cases);
  const breakdowns = listBreakdowns(totals);
  const isWide = ({ rows }: Breakdown): boolean => rows.length > MAX_HALF_WIDTH_ROW_COUNT;
  const body = markup`
    <header>
      <p class="secondary">Anesthesia case log</p>
      <h1>${clinicianName}</h1>
      <p class="secondary">${joinDetails(formatDateRange(cases), 'Self-reported')}</p>
      ${filterDescription && markup`<p class="secondary">Filtered: ${filterDescription}</p>`}
    </header>
    <div class="figures">
      <div class="figure"><b>${formatNumber(totals.caseCount)}</b>${totals.caseCount === 1 ? 'Case' : 'Cases'}</div>
      <div class="figure"><b>${formatNumber(totals.hours)}</b>Case hours</div>
      <div class="figure"><b>${formatNumber(totals.emergencyCount)}</b>Emergency</div>
    </div>
    <div class="columns">${breakdowns.filter((breakdown) => !isWide(breakdown)).map((breakdown) => renderBreakdown(breakdown, ''))}</div>
    ${breakdowns.filter(isWide).map((breakdown) => renderBreakdown(breakdown, 'columns'))}
    <h2 class="table-title">Cases</h2>
    <table>
      <colgroup>${COLUMN_WIDTH_PERCENTAGES.map((width) => markup`<col style="width: ${width}%">`)}</colgroup>
      <thead>
        <tr><th>Date</th><th>Procedure</th><th>Anesthesia</th><th>ASA</th><th>Age</th><th>Role</th><th class="numeric">Hours</th></tr>
      </thead>
      <tbody>${groupBy(cases, ({ date }) => date).flatMap(([date, dayCases]) => renderDay(formatDate(date), dayCases))}</tbody>
    </table>`;
  return buildPrintDocument(joinDetails(clinicianName, 'Case log'), today, body);
}

function formatDateRange(cases: CaseLog[]): string {
  const dates = [cases.at(-1), cases.at(0)].flatMap((caseLog) => caseLog?.date ?? []);
  return [...new Set(dates)].map((date) => formatDate(date)).join(' to ');
}

function renderBreakdown({ title, rows }: Breakdown, className: string): Markup {
  const lines = rows.map(
    ({ label, count }) => markup`<div class="split">${label}<b class="numeric">${formatNumber(count)}</b></div>`,
  );
  return markup`<section><h2>${title}</h2><div class="${className}">${lines}</div></section>`;
}

function renderDay(dateText: string, cases: CaseLog[]): Markup[] {
  return cases.map(
    (caseLog) => markup`<tr>
      <td class="unbroken">${dateText}</td>
      <td>${caseLog.procedureType}</td>
      <td>${joinDetails(ANESTHESIA_TYPE_LABELS[caseLog.anesthesiaType], formatTechniques(caseLog))}</td>
      <td>${formatAsaClass(caseLog)}</td>
      <td>${AGE_BAND_LABELS[caseLog.ageBand]}</td>
      <td>${caseLog.role}</td>
      <td class="numeric">${caseLog.hours > 0 && caseLog.hours.toFixed(2)}</td>
    </tr>`,
  );
}

function formatTechniques({ techniques }: CaseLog): string {
  return techniques.map((technique) => TECHNIQUE_LABELS[technique]).join('; ');
}
