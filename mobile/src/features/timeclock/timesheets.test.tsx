import { screen, waitFor } from '@testing-library/react-native';

import { NOW } from '@test/factories';
import { renderAdminApp } from '@test/organizations';
import { openTab, pressControl } from '@test/renderApp';
import { buildLocalInstant, buildPunch, buildShift, buildTimesheet } from '@test/schedules';

async function openTimesheets(records = {}) {
  const app = await renderAdminApp({ '/timesheets': [buildTimesheet()], ...records });
  await openTab('More');
  await pressControl(/Hours and payroll/);
  return app;
}

it('approves only what the admin has seen and may review', async () => {
  const { server } = await openTimesheets({ '/timesheets': [buildTimesheet(), buildTimesheet({ canReview: false })] });

  await pressControl('Approve 1');
  await pressControl('Approve');

  await screen.findByText('1 punch approved');
  expect(server.listRequestBodies('POST /organizations/{id}/timesheet-approvals')).toEqual([
    { from: '2027-01-03', to: '2027-01-09', baseUpdatedAt: NOW },
  ]);
});

it('warns that payroll leaves out unapproved hours', async () => {
  await openTimesheets();

  await pressControl('Export payroll');

  expect(await screen.findByText('Export approved hours only?')).toBeOnTheScreen();
});

it('exports payroll for the chosen period', async () => {
  const { services } = await openTimesheets({
    '/timesheets': [buildTimesheet({ approvableCount: 0, approvedCount: 1 })],
  });
  await pressControl('2 weeks', 'radio');

  await pressControl('Export payroll');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Payroll 2026-12-27 to 2027-01-09.csv' }),
    ),
  );
});

it('says that a flagged punch is inside its call shift', async () => {
  const shift = buildShift({ attendance: 'clocked_out' });
  await openTimesheets({ '/shifts': [shift], '/punches': [buildPunch({ shiftId: shift.id, isOverlong: true })] });

  await pressControl(/Maya Okafor/);
  await pressControl(/Over 16 h/);

  expect(await screen.findByText('Over 16 hours. It’s inside the scheduled shift.')).toBeVisible();
});

it('needs a reason to decline a correction', async () => {
  const request = {
    id: 'request',
    inAt: buildLocalInstant('07:00'),
    outAt: buildLocalInstant('15:00'),
    minuteCount: 480,
    reason: 'Forgot',
    state: 'pending',
  };
  await openTimesheets({ '/correction-requests': [request] });
  await pressControl(/Maya Okafor/);

  await pressControl('Decline');
  await pressControl('Decline request');

  expect(await screen.findByText('Say why you’re declining it.')).toBeOnTheScreen();
});
