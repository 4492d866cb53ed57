import type { ComplianceSummary } from '@/api/schema.gen';

import { describeCompliance, describeGaps } from './rosterRules';

it.each<[string, Partial<ComplianceSummary>]>([
  ['Nothing shared yet', { requiredCount: 0 }],
  ['ACLS missing', { cause: { title: 'ACLS', state: 'missing' } }],
  ['2 of 11 approved', { metCount: 2, requiredCount: 11, cause: { title: 'ACLS', state: 'missing' } }],
  ['ACLS expires too soon', { cause: { title: 'ACLS', state: 'missing', endsOn: '2027-01-21' } }],
  ['ACLS to review', { cause: { title: 'ACLS', state: 'submitted', endsOn: '2028-01-21' } }],
  ['ACLS · 12 days', { state: 'expiring', cause: { title: 'ACLS', state: 'approved', endsOn: '2027-01-21' } }],
])('describes a member as "%s"', (expected, overrides) => {
  expect(describeCompliance({ state: 'incomplete', metCount: 0, requiredCount: 1, ...overrides }, '2027-01-09')).toBe(
    expected,
  );
});

it.each([
  ['ACLS, BLS, NRP', ['ACLS', 'BLS', 'NRP']],
  ['ACLS, BLS and 2 more', ['ACLS', 'BLS', 'NRP', 'PALS']],
])('describes gaps as "%s"', (expected, gapTitles) => {
  expect(describeGaps(gapTitles)).toBe(expected);
});
