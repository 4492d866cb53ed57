import { formatEntryTime } from './inboxRules';

it.each([
  ['2027-01-09T08:05', '8:05 AM'],
  ['2027-01-08T23:59', 'Friday at 11:59 PM'],
  ['2027-01-03T08:00', 'Sunday at 8:00 AM'],
  ['2027-01-02T08:00', 'Jan 2, 2027'],
])('formats the local time %s as %s on Saturday, January 9', (localTime, expected) => {
  expect(formatEntryTime(new Date(localTime).toISOString(), '2027-01-09')).toBe(expected);
});
