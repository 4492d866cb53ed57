import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { expectText, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization, createOrganizationWithMember, openMemberDetail } from '../support/organizations';
import { createShift } from '../support/schedules';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

/** Returns the Saturday before the first Sunday of last year's November, when US clocks went back. */
function getFallBackEve() {
  const date = new Date(Date.UTC(new Date().getFullYear() - 1, 10, 7));
  date.setUTCDate(date.getUTCDate() - date.getUTCDay() - 1);
  return date.toISOString().slice(0, 10);
}

test('timesheets', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await saveRequestStates(page, 'timesheets', /\/timesheets\?/, () => pressButton(page, /^\d+ Timesheets?$/));
  await expectText(page, 'Needs review');
  await saveScreenshot(page, 'timesheets');
  for (const index of [0, 1]) {
    await page.getByRole('button', { name: '1 flag' }).nth(index).click();
    await saveScreenshot(page, `timesheets-member-${index + 1}`);
    await page
      .getByRole('button', { name: /Over 16 h|Pending/ })
      .first()
      .click();
    await saveScreenshot(page, `timesheets-punch-${index + 1}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^Approve \d+$/);
  await saveScreenshot(page, 'timesheets-approve');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Export payroll');
  await saveScreenshot(page, 'timesheets-export');
});

test('empty timesheets', async ({ page }) => {
  await openApp(page, (await createOrganization()).admin);
  await openTab(page, 'More');
  await findRow(page, 'Hours and payroll').click();
  await saveScreenshot(page, 'timesheets-empty');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await saveScreenshot(page, 'timesheets-period');
});

test('a member’s empty timesheet', async ({ page }) => {
  await openMemberDetail(page, (await createOrganizationWithMember()).organization);
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await saveRequestStates(page, 'timesheets-member', /\/timesheets\//, () =>
    findRow(page, 'Hours, corrections').click(),
  );
  await expectText(page, 'No punches in this period');
  await saveScreenshot(page, 'timesheets-member-empty');
});

test('a correction in another time zone, on the night that the clocks went back', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  const facility = await organization.createFacility({ state: 'NY', timeZone: 'America/New_York' });
  const date = getFallBackEve();
  const hours = { kind: 'call', startTime: '19:00', endTime: '07:00' };
  const shiftId = await createShift(organization, member, 0, { facilityId: facility.id, date, hours });
  const { endsAt } = await member.account.sendRequest('GET', `/shifts/${shiftId}`);
  const times = { inDate: date, inTime: '19:00', outDate: endsAt.slice(0, 10), outTime: '01:30' };
  await organization.sendRequest('POST', `/shifts/${shiftId}/corrections`, { ...times, reason: 'From the paper log' });
  const [punch] = await member.account.listItems('/punches');
  await member.account.sendRequest('POST', `/shifts/${shiftId}/correction-requests`, {
    ...times,
    punchId: punch.id,
    outTime: '07:10',
    reason: 'I stayed until the morning team came in.',
  });
  await openApp(page, organization.admin);
  await openTab(page, 'Schedule');
  await pressButton(page, 'More actions');
  await findRow(page, 'Go to a date').click();
  await page.getByLabel('Pick a date').fill(date);
  await pressButton(page, 'Done');

  await findRow(page, 'Dana Whitfield').click();
  await saveScreenshot(page, 'timesheets-clock-change');
  await findRow(page, 'Add a missed punch').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'timesheets-request');
  await pressButton(page, 'Correct');
  await expectText(page, 'Out after the clocks went back');
  await saveScreenshot(page, 'timesheets-correct');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit shift');
  await saveScreenshot(page, 'scheduler-form-recorded-time');
  await pressButton(page, 'Close');
  await pressButton(page, 'Decline');
  await saveScreenshot(page, 'timesheets-decline');
});
