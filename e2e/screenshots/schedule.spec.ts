import { test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { expectText, findRow, openApp, openTab, pressButton, selectOption } from '../support/app';
import { createOrganization } from '../support/organizations';
import { createShift } from '../support/schedules';
import { saveScreenshot } from '../support/screenshots';

test('a member’s schedule', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Schedule');
  await expectText(page, 'Clock out');
  await saveScreenshot(page, 'schedule-clocked-in');
  await pressButton(page, 'Next week');
  await saveScreenshot(page, 'schedule-next-week');
  await findRow(page, 'Timesheet history').click();
  await saveScreenshot(page, 'schedule-history');
  await findRow(page, 'Call').click();
  await saveScreenshot(page, 'schedule-shift');
  await pressButton(page, 'Request a correction');
  await saveScreenshot(page, 'schedule-correction');
});

test('an empty schedule and the calendar feed', async ({ page }) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Schedule');
  await saveScreenshot(page, 'schedule-empty');
  await findRow(page, 'Calendar feed').click();
  await saveScreenshot(page, 'schedule-feed');
  await pressButton(page, 'Create private link');
  await expectText(page, 'Copy link');
  await saveScreenshot(page, 'schedule-feed-link');
});

test('a shift at risk', async ({ page }) => {
  const organization = await createOrganization();
  const member = await organization.addMember();
  const { id: requirementSetId } = await organization.createRequirementSet(['PALS']);
  const facility = await organization.createFacility({
    name: 'Saint Catherine of Siena Children’s Medical Center',
    requirementSetId,
  });
  await createShift(organization, member, 95, { facilityId: facility.id, overrideReason: 'Class is booked' });
  await openApp(page, member.account);
  await openTab(page, 'Schedule');
  await saveScreenshot(page, 'schedule-at-risk');
  await openApp(page, organization.admin);
  await openTab(page, 'Schedule');
  await pressButton(page, 'More actions');
  await findRow(page, 'Copy this week').click();
  await saveScreenshot(page, 'scheduler-copy');
  await pressButton(page, 'Copy shifts');
  await expectText(page, /shifts copied/);
  await saveScreenshot(page, 'scheduler-copy-result');
});

test('the scheduler', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await openTab(page, 'Schedule');
  await expectText(page, /clocked in$/);
  await saveScreenshot(page, 'scheduler-day');
  await findRow(page, 'scheduled · ').click();
  await saveScreenshot(page, 'scheduler-today');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review shifts at risk');
  await saveScreenshot(page, 'scheduler-risks');
  await findRow(page, 'Not ready').click();
  await saveScreenshot(page, 'scheduler-member-week');
  await findRow(page, 'Not ready').click();
  await saveScreenshot(page, 'scheduler-shift');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  for (const view of ['Facilities', 'People']) {
    await page.getByRole('radio', { name: view }).click();
    await saveScreenshot(page, `scheduler-${view.toLowerCase()}`);
  }
  await pressButton(page, 'Filter shifts');
  await saveScreenshot(page, 'scheduler-filter');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'New shift');
  await selectOption(page, 'Facility', 'Mercy Regional');
  await saveScreenshot(page, 'scheduler-form');
  await findRow(page, 'Person: ').click();
  await expectText(page, /Not ready: /);
  await saveScreenshot(page, 'scheduler-picker');
  await page.getByRole('radio', { name: 'Not ready' }).first().click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByText('The member sees this').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'scheduler-override');
});

test('timesheets', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await expectText(page, 'Shifts at risk');
  await saveScreenshot(page, 'scheduler-dashboard');
  await pressButton(page, /^\d+ Timesheets$/);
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
});

test('a member’s schedule for admins', async ({ page }) => {
  await openApp(page, await logIn('agency@example.com'));
  await openTab(page, 'Roster');
  await findRow(page, 'Brooke Sandoval').click();
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await saveScreenshot(page, 'scheduler-member-detail');
});

test('rotations', async ({ page }) => {
  await openApp(page, await logIn('program@example.com'));
  await openTab(page, 'Rotations');
  await saveScreenshot(page, 'rotations');
  await pressButton(page, 'New rotation');
  await saveScreenshot(page, 'rotations-form');
});
