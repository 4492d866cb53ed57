import { formatPeriod, getAdjacentPeriod, getWeek } from './periods';

it('starts a week on Sunday, also across a daylight saving change', () => {
  expect(getWeek('2027-03-20')).toEqual({ from: '2027-03-14', to: '2027-03-20' });
});

it.each([
  ['2027-01-03', '2027-01-16', 1, { from: '2027-01-17', to: '2027-01-30' }],
  ['2027-01-01', '2027-01-31', 1, { from: '2027-02-01', to: '2027-02-28' }],
  ['2027-02-01', '2027-02-28', -1, { from: '2027-01-01', to: '2027-01-31' }],
  ['2027-01-01', '2027-01-15', 1, { from: '2027-01-16', to: '2027-01-31' }],
  ['2027-03-01', '2027-03-15', -1, { from: '2027-02-16', to: '2027-02-28' }],
] as const)('moves %s to %s by %d', (from, to, direction, expected) => {
  expect(getAdjacentPeriod({ from, to }, direction)).toEqual(expected);
});

it.each([
  ['2027-01-03', '2027-01-09', 'January 3 to 9'],
  ['2027-01-31', '2027-02-06', 'Jan 31 to Feb 6'],
  ['2026-12-06', '2026-12-12', 'December 6 to 12, 2026'],
])('formats %s to %s as %s', (from, to, expected) => {
  expect(formatPeriod({ from, to }, '2027-01-09')).toBe(expected);
});
