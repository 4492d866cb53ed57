import { screen, waitFor } from '@testing-library/react-native';

import { buildFacility, buildMembership, ORGANIZATION, renderAdminApp } from '@test/organizations';
import { fillField, openTab, pressControl } from '@test/renderApp';
import { buildAssignment, buildShift, buildTimesheet } from '@test/schedules';
import { buildProblem } from '@test/server/InMemoryServer';

const CREATE_ROUTE = 'POST /organizations/{id}/shifts';
const FACILITY = buildFacility();
const PROGRAM_MEMBERSHIP = buildMembership({ role: 'admin', organization: { ...ORGANIZATION, type: 'program' } });
const CANDIDATES = [
  { id: 'jonas', name: 'Jonas Lindqvist', isEligible: false, gapTitles: ['PALS'] },
  { id: 'maya', name: 'Maya Okafor', isEligible: true, eligibleUntil: '2027-02-23', gapTitles: [] },
];

async function openScheduler(records = {}) {
  const app = await renderAdminApp({ '/facilities': [FACILITY], '/shift-candidates': CANDIDATES, ...records });
  await openTab('Schedule');
  return app;
}

async function openMemberPicker() {
  const app = await openScheduler();
  await pressControl('Add a shift');
  await pressControl(/^Person: /);
  return app;
}

it('shows in the picker who is ready for the facility', async () => {
  await openMemberPicker();

  expect(await screen.findByText('Ready through Feb 23, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Not ready: PALS')).toBeOnTheScreen();
});

it('sends the override reason for someone who is not ready', async () => {
  const { server } = await openMemberPicker();
  await pressControl(/Jonas Lindqvist/, 'radio');

  await fillField('Reason to schedule anyway', 'Class is booked');
  await pressControl('Schedule');

  await screen.findByText('1 shift scheduled');
  expect(server.listRequestBodies(CREATE_ROUTE)).toMatchObject([
    { shift: { memberId: 'jonas', facilityId: FACILITY.id, date: '2027-01-09', overrideReason: 'Class is booked' } },
  ]);
});

it('keeps the form and names an overlap', async () => {
  const { server } = await openMemberPicker();
  await pressControl(/Maya Okafor/, 'radio');
  server.failOnce(CREATE_ROUTE, buildProblem(409, 'shift_overlap', 'Maya Okafor already works then.'));

  await pressControl('Schedule');

  expect(await screen.findByText('Maya Okafor already works then.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Person: Maya Okafor' })).toBeVisible();
});

it('totals each member’s week and marks a risk', async () => {
  await openScheduler({
    '/shifts': [
      buildShift({ memberId: 'maya', date: '2027-01-08' }),
      buildShift({ memberId: 'maya', riskReasons: ['ACLS'] }),
    ],
  });

  await pressControl('People', 'radio');

  expect(
    await screen.findByRole('button', { name: 'Maya Okafor · 2 shifts · 16 h · Fri, Sat · At risk' }),
  ).toBeVisible();
});

it('filters the schedule to call shifts', async () => {
  await openScheduler({ '/shifts': [buildShift(), buildShift({ memberName: 'Jonas Lindqvist', kind: 'call' })] });
  await pressControl('Filter shifts');

  await pressControl('Call', 'radio');
  await pressControl('Apply');

  expect(await screen.findByText('Jonas Lindqvist')).toBeVisible();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

it('lists who is late today', async () => {
  await openScheduler({ '/shifts': [buildShift({ attendance: 'late' })] });

  await pressControl(/1 late/);

  expect(await screen.findByRole('heading', { name: 'Late' })).toBeVisible();
});

it('shows where and how late someone clocked in today', async () => {
  await openScheduler({ '/shifts': [buildShift({ attendance: 'clocked_in', lateMinuteCount: 20 })] });

  await pressControl(/1 clocked in/);

  expect(await screen.findByText('Mercy Regional · 20 min late')).toBeVisible();
});

it('names the shifts that a week copy left out', async () => {
  const { server } = await openScheduler({ '/shifts': [buildShift()] });
  const conflicts = [{ code: 'not_eligible', detail: 'Jonas Lindqvist isn’t ready.' } as const];
  server.setRoute('post', '/organizations/{id}/week-copies', () => ({
    createdCount: 4,
    existingCount: 0,
    conflictCount: 1,
    ineligibleCount: 1,
    conflicts,
  }));
  await pressControl('More actions');
  await pressControl('Copy this week');

  await pressControl('Copy shifts');

  expect(await screen.findByText('4 shifts copied. 1 left out:')).toBeOnTheScreen();
  expect(screen.getByText('Jonas Lindqvist isn’t ready.')).toBeOnTheScreen();
});

it('builds a packet for an assignment’s facility', async () => {
  const facility = buildFacility({ requirementSetId: 'set' });
  const { server } = await renderAdminApp({
    '/facilities': [facility],
    '/assignments': [buildAssignment({ facilityId: facility.id })],
  });
  server.setRoute('post', '/organizations/{id}/members/{memberId}/packets', () => ({ id: 'packet' }));
  await openTab('More');
  await pressControl(/Who is placed where/);
  await pressControl(/Maya Okafor/);

  await pressControl('Build packet');

  await waitFor(() =>
    expect(server.listRequestBodies('POST /organizations/{id}/members/{memberId}/packets')).toEqual([
      { facilityId: facility.id },
    ]),
  );
});

it('keeps timesheets for a program that has recorded hours', async () => {
  await renderAdminApp({ '/memberships': [PROGRAM_MEMBERSHIP], '/timesheets': [buildTimesheet()] });
  await openTab('Rotations');
  await pressControl('Shift schedule');
  await pressControl('More actions');

  await pressControl('Timesheets');

  expect(await screen.findByRole('button', { name: 'Export payroll' })).toBeVisible();
});

it('shows a program’s assignments as rotations', async () => {
  await renderAdminApp({
    '/memberships': [PROGRAM_MEMBERSHIP],
    '/assignments': [buildAssignment({ isRotation: true })],
  });

  await openTab('Rotations');

  expect(await screen.findByText(/January 4 to 29/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'New rotation' })).toBeVisible();
});
