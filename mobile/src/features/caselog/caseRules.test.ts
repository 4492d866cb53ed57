import type { AgeBand, AnesthesiaType, CaseLog } from '@/api/schema.gen';
import { getStandard } from '@/features/targets/targetRules';
import { sumBy } from '@/utils/aggregates';
import { buildCase, TODAY } from '@test/professionalRecord';

import { buildCaseLogCsv, buildCaseLogHtml } from './caseExports';
import { EMPTY_CASE_FILTER, filterCases, listPeriodOptions } from './caseFilter';
import { findLatestRole, listProcedureOptions } from './caseOptions';
import { CASE_STANDARDS, measureCaseTargets } from './caseTargets';
import { computeCaseTotals, listBreakdowns } from './caseTotals';
import { AGE_BAND_LABELS, ANESTHESIA_TYPE_LABELS } from './presentation';
import vectors from '../../../../server/internal/feature/caselog/testdata/totals.json';

const AGE_BANDS = Object.keys(AGE_BAND_LABELS) as AgeBand[];

/** Uses the Park–Miller generator, so that a seed always gives the same log. */
function generateCases(seed: number) {
  let state = seed;
  const generateInteger = (bound: number) => (state = (state * 48271) % 2147483647) % bound;
  const pickValue = <Value>(values: Value[]) => values[generateInteger(values.length)];
  return Array.from({ length: 1 + generateInteger(200) }, () =>
    buildCase({
      procedureType: pickValue(['Cardiac', 'cardiac', 'Eye', 'constructor', '__proto__']),
      anesthesiaType: pickValue(Object.keys(ANESTHESIA_TYPE_LABELS) as AnesthesiaType[]),
      asaClass: 1 + generateInteger(6),
      ageBand: pickValue(AGE_BANDS),
    }),
  );
}

it.each(vectors)('agrees with the server on the totals of $name', ({ cases, expected }) => {
  expect(computeCaseTotals(cases as CaseLog[])).toEqual(expected);
});

it('reconciles anesthesia type, ASA class, age and procedure with the case count for any log', () => {
  for (let seed = 1; seed <= 200; seed++) {
    const cases = generateCases(seed);

    const sums = listBreakdowns(computeCaseTotals(cases)).map(({ rows }) => sumBy(rows, ({ count }) => count));

    expect({ seed, sums }).toEqual({ seed, sums: Array(4).fill(cases.length) });
  }
});

it.each([
  ['coa', 'Under 2 years', '3'],
  ['coa', 'Age 2 to 12', '3'],
  ['coa', 'Age 65 and over', '1'],
  ['acgme', 'Under 3 months', '2'],
  ['acgme', 'Under 3 years', '4'],
  ['acgme', 'Under 12 years', '5'],
] as const)('builds the %s group "%s" from %s age bands', (standard, label, value) => {
  const cases = AGE_BANDS.map((ageBand) => buildCase({ ageBand }));

  expect(measureCaseTargets(getStandard(CASE_STANDARDS, standard), cases)).toContainEqual(
    expect.objectContaining({ label, value }),
  );
});

it.each([
  ['Repeat C-section', ['Cesarean delivery']],
  ['Labor epidural', ['Vaginal delivery']],
  ['CABG x3', ['Cardiac']],
  ['Cardiac catheterization', []],
])('counts the procedure "%s" toward %j', (procedureType, expected) => {
  const meters = measureCaseTargets(getStandard(CASE_STANDARDS, 'acgme'), [buildCase({ procedureType })]);

  expect(meters.filter(({ fraction }) => fraction > 0).map(({ label }) => label)).toEqual(expected);
});

it('skips imported cases without a role when it finds the latest role', () => {
  expect(findLatestRole([buildCase({ role: 'Not recorded' }), buildCase({ role: 'Supervised' })])).toBe('Supervised');
});

it('starts the last 12 months on the day after this date last year', () => {
  expect(listPeriodOptions(TODAY)).toContainEqual({ value: '2026-01-10', label: '12 months' });
});

it('lists recent procedures first, once each', () => {
  const cases = ['Trauma', 'Whipple', 'trauma'].map((procedureType) => buildCase({ procedureType }));

  expect(
    listProcedureOptions(cases)
      .slice(0, 3)
      .map(({ label }) => label),
  ).toEqual(['Trauma', 'Whipple', 'Breast']);
});

it('includes both ends of a date range', () => {
  const cases = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'].map((date) => buildCase({ date }));

  expect(filterCases(cases, { ...EMPTY_CASE_FILTER, startDate: '2026-12-31', endDate: '2027-01-01' })).toEqual(
    cases.slice(1, 3),
  );
});

it('exports a case to CSV in clinicians’ words', () => {
  const csv = buildCaseLogCsv([
    buildCase({ anesthesiaType: 'mac', emergency: true, techniques: ['spinal', 'arterial_line'] }),
  ]);

  expect(csv.split('\r\n')[1]).toBe('2027-01-08,Intra-abdominal,MAC,2,Yes,18 to 64,Primary,2,Spinal; Arterial line');
});

it('prints typed markup as text', () => {
  const text = '<img src=x>';

  const html = buildCaseLogHtml([buildCase({ procedureType: text, role: text })], {
    clinicianName: text,
    filterDescription: text,
    today: TODAY,
  });

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain(text);
});
