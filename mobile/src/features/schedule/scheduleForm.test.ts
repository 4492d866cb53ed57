import { buildShift } from '@test/schedules';

import { buildDefaultValues, buildShiftSeriesInput, computeLastShiftDate, convertShiftToValues } from './scheduleForm';

it.each([
  ['a day shift', {}, '2027-01-11'],
  ['an overnight shift', { startTime: '19:00', endTime: '07:00' }, '2027-01-12'],
  ['a shift that ends at midnight', { endTime: '00:00' }, '2027-01-11'],
  ['a 48-hour call', { endTime: '07:00', extraDayCount: 1 }, '2027-01-13'],
  ['a series', { isRepeating: true, weekdays: [1, 3], until: '2027-01-24' }, '2027-01-20'],
])('finds the last day of %s', (_name, overrides, expected) => {
  expect(computeLastShiftDate({ ...buildDefaultValues('2027-01-11'), ...overrides })).toBe(expected);
});

it('edits a weekend call in the facility’s local time', () => {
  const shift = buildShift({
    date: '2027-11-05',
    startsAt: '2027-11-05T15:00:00-04:00',
    endsAt: '2027-11-08T07:00:00-05:00',
    kind: 'call',
  });

  const actual = buildShiftSeriesInput(convertShiftToValues(shift)).shift.hours;

  expect(actual).toEqual({ kind: 'call', startTime: '15:00', endTime: '07:00', extraDayCount: 2 });
});
