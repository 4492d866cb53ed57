import { formatISO } from 'date-fns/formatISO';

import { buildLocalInstant, buildShift } from '@test/schedules';

import {
  describeClockChange,
  describeShiftHours,
  describeShiftTotal,
  selectClockShifts,
  summarizeRiskReasons,
} from './shiftRules';

const FALL_NIGHT = buildShift({
  startsAt: '2027-11-06T19:00:00-04:00',
  endsAt: '2027-11-07T07:00:00-05:00',
  startZoneAbbreviation: 'EDT',
  zoneAbbreviation: 'EST',
});
const SPRING_NIGHT = buildShift({ startsAt: '2027-03-13T19:00:00-05:00', endsAt: '2027-03-14T07:00:00-04:00' });

it('omits the time zone when the device’s clock shows the same times', () => {
  const shift = buildShift({
    startsAt: formatISO(new Date(2027, 0, 9, 7)),
    endsAt: formatISO(new Date(2027, 0, 9, 15)),
  });

  expect(describeShiftHours(shift)).toMatch(/^7:00\sAM to 3:00\sPM$/);
});

it('names both time zones when the clocks change during a shift', () => {
  expect(describeShiftHours(FALL_NIGHT)).toMatch(/^7:00\sPM\sEDT to Sun\s7:00\sAM\sEST$/);
});

it.each([
  ['in the fall', FALL_NIGHT, 'The clocks go back during this shift, so it’s 1 h longer.'],
  ['in the spring', SPRING_NIGHT, 'The clocks go forward during this shift, so it’s 1 h shorter.'],
  ['on an ordinary day', buildShift(), undefined],
])('describes the clock change %s', (_name, shift, expected) => {
  expect(describeClockChange(shift)).toBe(expected);
});

it.each([
  [1, '1 shift · 7.5 h'],
  [15, '15 shifts · 113 h'],
])('totals %d shifts of 450 minutes as %s', (length, expected) => {
  expect(describeShiftTotal(Array.from({ length }, () => buildShift({ minuteCount: 450 })))).toBe(expected);
});

it.each([
  [['ACLS', 'PALS'], 'ACLS, PALS'],
  [['ACLS', 'PALS', 'BLS', 'MMR'], 'ACLS, PALS and 2 more'],
])('summarizes the risk reasons %j', (reasons, expected) => {
  expect(summarizeRiskReasons(reasons)).toBe(expected);
});

it.each([
  ['14:29', 1],
  ['14:30', 2],
])('at %s, gives a clock card to %d of two adjacent shifts', (time, expected) => {
  const shifts = [buildShift(), buildShift({ clockInOpensAt: buildLocalInstant('14:30') })];

  expect(selectClockShifts({ shifts, serverTime: buildLocalInstant(time) })).toHaveLength(expected);
});
