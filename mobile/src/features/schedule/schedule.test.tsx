import { screen } from '@testing-library/react-native';

import type { Timeclock } from '@/api/schema.gen';
import { fillField, openTab, pressControl, renderApp, setConnection } from '@test/renderApp';
import { buildLocalInstant, buildPunch, buildShift } from '@test/schedules';
import { buildProblem } from '@test/server/InMemoryServer';

const CLOCK_IN_ROUTE = 'POST /shifts/{id}/clock-in';
const OPEN_PUNCH = buildPunch({ outAt: undefined, minuteCount: 0 });

/** Opens the schedule with one 07:00 shift, on a phone whose clock is years off. */
async function openTimeclock(serverTime: string, overrides: Partial<Timeclock> = {}) {
  const app = await renderApp();
  const timeclock: Timeclock = { serverTime: buildLocalInstant(serverTime), shifts: [buildShift()], ...overrides };
  app.services.clock.getCurrentTime.mockReturnValue(new Date(2031, 5, 1));
  app.server.setRoute('get', '/timeclock', () => timeclock);
  app.server.setRoute('post', '/shifts/{id}/clock-in', () => (timeclock.openPunch = OPEN_PUNCH));
  await openTab('Schedule');
  return { ...app, timeclock };
}

it('says so when the week has no shifts', async () => {
  await renderApp();
  await openTab('Schedule');

  expect(await screen.findByText('No shifts this week')).toBeVisible();
});

it('offers a retry when the week fails to load', async () => {
  const { server } = await renderApp({ records: { '/shifts': [buildShift()] } });
  server.failOnce('GET /shifts', buildProblem(500, 'internal_error', 'Something went wrong.'));
  await openTab('Schedule');

  await pressControl('Retry');

  expect(await screen.findByText('Mercy Regional')).toBeVisible();
});

it('shows a shift in its facility’s time zone', async () => {
  const times = { startsAt: '2027-01-09T19:00:00-11:00', endsAt: '2027-01-10T07:00:00-11:00' };
  await renderApp({
    records: {
      '/shifts': [buildShift({ ...times, timeZone: 'Pacific/Pago_Pago', zoneAbbreviation: 'SST' })],
    },
  });
  await openTab('Schedule');

  expect(await screen.findByText('7:00 PM to Sun 7:00 AM SST')).toBeVisible();
});

it('shows the next shift when the week has none left', async () => {
  await renderApp({ records: { '/shifts': [buildShift({ date: '2027-01-25' })] } });
  await openTab('Schedule');

  expect(await screen.findByRole('heading', { name: 'Next shift' })).toBeVisible();
  expect(screen.getByText('Jan 25')).toBeVisible();
});

it('warns about shifts at risk in a later week', async () => {
  const risk = { id: 'risk', shiftCount: 3, firstShift: buildShift({ date: '2027-02-01', riskReasons: ['ACLS'] }) };
  await renderApp({ records: { '/shift-risks': [risk] } });
  await openTab('Schedule');

  expect(await screen.findByText('At risk: 3 shifts at Mercy Regional from Feb 1. Needs ACLS.')).toBeVisible();
});

it('disables Clock in until it opens by the server’s clock', async () => {
  await openTimeclock('06:29');

  expect(await screen.findByText(/^Clock-in opens at 6:30 AM/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
});

it('clocks in from 30 minutes before the start', async () => {
  await openTimeclock('06:30');

  await pressControl('Clock in');

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeVisible();
});

it('measures the running punch by the server’s clock', async () => {
  await openTimeclock('09:41', { openPunch: OPEN_PUNCH });

  expect(await screen.findByText('2 h 49 min')).toBeVisible();
});

it('shows the open punch after a second clock-in is refused', async () => {
  const { server, timeclock } = await openTimeclock('06:55');
  await screen.findByRole('button', { name: 'Clock in' });
  timeclock.openPunch = OPEN_PUNCH;
  server.failOnce(CLOCK_IN_ROUTE, buildProblem(409, 'already_clocked_in', 'You’re already clocked in.'));

  await pressControl('Clock in');

  expect(await screen.findByText(/^since 6:52 AM/)).toBeVisible();
});

it('never sends an offline clock-in later', async () => {
  const app = await openTimeclock('06:55');
  await screen.findByRole('button', { name: 'Clock in' });
  await setConnection(app, false);
  await pressControl('Clock in');
  expect(await screen.findByText('The timeclock needs a connection.')).toBeVisible();

  await setConnection(app, true);

  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeEnabled();
  expect(app.server.listRequestBodies(CLOCK_IN_ROUTE)).toHaveLength(0);
});

it('requests a missed punch with the shift’s times', async () => {
  const { server } = await renderApp({ records: { '/shifts': [buildShift({ attendance: 'missed' })] } });
  await openTab('Schedule');
  await pressControl(/Mercy Regional/);
  await pressControl(/Report a missed punch/);

  await fillField('Reason', 'Phone was in my locker');
  await pressControl('Send request');

  await screen.findByText('Request sent');
  expect(server.listRequestBodies('POST /shifts/{id}/correction-requests')).toEqual([
    {
      inDate: '2027-01-09',
      inTime: '07:00',
      outDate: '2027-01-09',
      outTime: '15:00',
      reason: 'Phone was in my locker',
    },
  ]);
});

it('offers no correction for a punch that is still open', async () => {
  await renderApp({ records: { '/shifts': [buildShift({ attendance: 'clocked_in' })], '/punches': [OPEN_PUNCH] } });
  await openTab('Schedule');

  await pressControl(/Mercy Regional/);

  expect(await screen.findByText('Not clocked out yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Request a correction' })).toBeNull();
});

it('creates a calendar link to copy', async () => {
  const { services } = await renderApp();
  await openTab('Schedule');
  await pressControl(/Calendar feed/);

  await pressControl('Create private link');
  await pressControl('Copy link');

  expect(services.sharing.copyText).toHaveBeenCalledWith('https://capnora.example/calendar/token/shifts.ics');
});
