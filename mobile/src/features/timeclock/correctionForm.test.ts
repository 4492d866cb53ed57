import { buildPunch, buildShift } from '@test/schedules';

import { buildCorrectionDraft, isRepeatedTime } from './correctionForm';

const REPEATED_HOUR_STARTS_AT = '2027-11-07T01:00:00-05:00';

it.each([
  ['2027-11-07', '00:59', false],
  ['2027-11-07', '01:00', true],
  ['2027-11-07', '01:59', true],
  ['2027-11-07', '02:00', false],
  ['2027-11-06', '01:30', false],
])('reports %s at %s as repeated: %s', (date, time, expected) => {
  expect(isRepeatedTime(date, time, REPEATED_HOUR_STARTS_AT)).toBe(expected);
});

it('keeps the occurrence of each clocked time in the repeated hour', () => {
  const punch = buildPunch({ inAt: '2027-11-07T01:45:00-04:00', outAt: '2027-11-07T01:15:00-05:00' });
  const timecard = { punches: [punch], requests: [], repeatedHourStartsAt: REPEATED_HOUR_STARTS_AT };

  const actual = buildCorrectionDraft(buildShift(), timecard, punch).initialValues;

  expect(actual).toMatchObject({
    inTime: '01:45',
    isInAfterClockChange: false,
    outTime: '01:15',
    isOutAfterClockChange: true,
  });
});
