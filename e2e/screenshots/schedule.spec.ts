import { test } from '@playwright/test';

import { createAccount, getDateFromToday, logIn } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganizationWithMember } from '../support/organizations';
import { createAssignment, createIneligiblePlacement, createShift } from '../support/schedules';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

test('a member’s schedule and hours', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await saveRequestStates(page, 'schedule', /\/timeclock$/, () => openTab(page, 'Schedule'));
  await expectText(page, 'Clock out');
  await saveScreenshot(page, 'schedule-clocked-in');
  await findRow(page, 'Clocked in').click();
  await saveScreenshot(page, 'schedule-shift-clocked-in');
  await pressButton(page, 'Back');
  await pressButton(page, 'Next week');
  await saveScreenshot(page, 'schedule-next-week');
  await saveRequestStates(page, 'schedule-history', /\/punches\?/, () => findRow(page, 'Timesheet history').click());
  await expectText(page, 'Approved');
  await saveScreenshot(page, 'schedule-history');
  await saveRequestStates(page, 'schedule-shift', /\/timecard$/, () => findRow(page, 'Call').click());
  await expectText(page, 'Your time');
  await saveScreenshot(page, 'schedule-shift');
  await pressButton(page, 'Request a correction');
  await saveScreenshot(page, 'schedule-correction');
  await pressButton(page, 'Send request');
  await saveScreenshot(page, 'schedule-correction-invalid');
});

test('an empty schedule and the calendar feed', async ({ page }) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Schedule');
  await saveScreenshot(page, 'schedule-empty');
  await findRow(page, 'Timesheet history').click();
  await saveScreenshot(page, 'schedule-history-empty');
  await pressButton(page, 'Back');
  await saveRequestStates(page, 'schedule-feed', /\/calendar-feed$/, () => findRow(page, 'Calendar feed').click());
  await expectText(page, 'Create private link');
  await saveScreenshot(page, 'schedule-feed');
  await pressButton(page, 'Create private link');
  await expectText(page, 'Copy link');
  await saveScreenshot(page, 'schedule-feed-link');
  await pressButton(page, 'Turn off');
  await saveScreenshot(page, 'schedule-feed-turn-off');
});

test('a member’s shift at risk, with long text', async ({ page }) => {
  const { organization, member, fields } = await createIneligiblePlacement();
  await createShift(organization, member, 95, fields);
  await openApp(page, member.account);
  await openTab(page, 'Schedule');
  await saveScreenshot(page, 'schedule-at-risk');
  await findRow(page, 'At risk').click();
  await saveScreenshot(page, 'schedule-shift-at-risk');
});

test('a missed punch that is requested and declined', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  const shiftId = await createShift(organization, member, -7 * 24 * 60);
  await openApp(page, member.account);
  await openTab(page, 'Schedule');
  await pressButton(page, 'Previous week');
  await findRow(page, 'No punch').click();
  await findRow(page, 'Report a missed punch').click();
  await fillField(page, 'Reason', 'My phone was in my locker all day.');
  await pressButton(page, 'Send request');
  await expectText(page, 'Requested');
  await saveScreenshot(page, 'schedule-shift-requested');

  const { requests } = await member.account.sendRequest('GET', `/shifts/${shiftId}/timecard`);
  await organization.sendRequest('POST', `/correction-requests/${requests[0].id}/decision`, {
    isAccepted: false,
    note: 'The board shows that you left early. Please send it again.',
  });
  await expectText(page, 'Declined');
  await saveScreenshot(page, 'schedule-shift-declined');
});

test('a trainee’s rotation', async ({ page }) => {
  const { organization } = await createOrganizationWithMember({ type: 'program' });
  const trainee = await organization.addMember(await createAccount({ accountType: 'trainee', profession: 'srna' }));
  await createAssignment(organization, trainee, {
    facilityId: (await organization.createFacility()).id,
    startsOn: getDateFromToday(8),
    label: 'Cardiac',
    shifts: { weekdays: [1, 3], hours: { kind: 'regular', startTime: '06:30', endTime: '15:00' } },
  });
  await openApp(page, trainee.account);
  await openTab(page, 'More');
  await findRow(page, 'Rotations and shifts').click();
  await saveScreenshot(page, 'schedule-trainee');
});
