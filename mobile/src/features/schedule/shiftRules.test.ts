import { formatISO } from 'date-fns/formatISO';

import { buildShift } from '@test/schedules';

import { describeClockChange, describeShiftHours } from './shiftRules';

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
  expect(describeShiftHours(FALL_NIGHT)).toMatch(/^7:00\sPM\sEDT to Sun 7:00\sAM\sEST$/);
});

it.each([
  ['in the fall', FALL_NIGHT, 'The clocks go back during this shift, so it’s 1 h longer.'],
  ['in the spring', SPRING_NIGHT, 'The clocks go forward during this shift, so it’s 1 h shorter.'],
  ['on an ordinary day', buildShift(), undefined],
])('describes the clock change %s', (_name, shift, expected) => {
  expect(describeClockChange(shift)).toBe(expected);
});
