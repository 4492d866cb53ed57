import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { confirmDialog, expectText, findRow, openApp, openTab, pressButton, selectOption } from '../support/app';
import { createOrganization } from '../support/organizations';
import { createIneligiblePlacement, createShift } from '../support/schedules';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

test('the scheduler', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await saveRequestStates(page, 'scheduler', /\/shifts\?/, () => openTab(page, 'Schedule'));
  await expectText(page, 'Clocked in');
  await saveScreenshot(page, 'scheduler-day');
  await findRow(page, 'scheduled · ').click();
  await saveScreenshot(page, 'scheduler-today');
  await pressButton(page, 'Back');
  for (const view of ['People', 'Facilities']) {
    await page.getByRole('radio', { name: view }).click();
    await saveScreenshot(page, `scheduler-${view.toLowerCase()}`);
  }
  await saveRequestStates(page, 'scheduler-facility-week', /\/shifts\?/, () => findRow(page, 'Mercy Regional').click());
  await expectText(page, /^Sunday, /);
  await saveScreenshot(page, 'scheduler-facility-week');
  await pressButton(page, 'Back');
  await pressButton(page, 'Filter shifts');
  await saveScreenshot(page, 'scheduler-filter');
});

test('shifts at risk', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await page.getByRole('heading', { name: 'Shifts at risk' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'scheduler-dashboard');
  await pressButton(page, 'See all shifts at risk');
  await saveScreenshot(page, 'scheduler-risks');
  await page
    .getByRole('button', { name: / shifts from .*Not ready/ })
    .last()
    .click();
  await saveScreenshot(page, 'scheduler-member-week');
  await page.getByRole('button', { name: 'Not ready' }).last().click();
  await saveScreenshot(page, 'scheduler-shift');
  await pressButton(page, 'Cancel shift');
  await saveScreenshot(page, 'scheduler-cancel-series');
});

test('the shift form', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await openTab(page, 'Schedule');
  await pressButton(page, 'New shift');
  await pressButton(page, 'Schedule');
  await saveScreenshot(page, 'scheduler-form-invalid');
  await selectOption(page, 'Facility', 'Mercy Regional');
  await findRow(page, 'Person: ').click();
  await expectText(page, /Not ready: /);
  await saveScreenshot(page, 'scheduler-picker');
  await page.getByRole('radio', { name: 'Ready through' }).first().click();
  await saveScreenshot(page, 'scheduler-form');
  await selectOption(page, 'Person', 'Not ready');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByText('The member sees this').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'scheduler-override');
});

test('an empty scheduler', async ({ page }) => {
  await openApp(page, (await createOrganization()).admin);
  await saveRequestStates(page, 'scheduler-today', /\/attendance\?/, async () => {
    await openTab(page, 'Schedule');
    await findRow(page, 'Who’s in and who’s late').click();
  });
  await expectText(page, 'Nobody is scheduled today');
  await saveScreenshot(page, 'scheduler-today-empty');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'scheduler-empty');
  await pressButton(page, 'Add a shift');
  await expectText(page, 'Invite');
  await saveScreenshot(page, 'scheduler-form-no-people');
});

test('the scheduler with long text', async ({ page }) => {
  const { organization, member, fields } = await createIneligiblePlacement();
  await createShift(organization, member, 2, fields);
  await openApp(page, organization.admin);
  await openTab(page, 'Schedule');
  await saveScreenshot(page, 'scheduler-long-text');
  await pressButton(page, 'More actions');
  await saveScreenshot(page, 'scheduler-menu');
  await findRow(page, 'Copy this week').click();
  await saveScreenshot(page, 'scheduler-copy');
  await pressButton(page, 'Copy shifts');
  await expectText(page, /shifts copied/);
  await saveScreenshot(page, 'scheduler-copy-result');
  await pressButton(page, 'Done');
  await pressButton(page, 'Filter shifts');
  await page.getByRole('radio', { name: 'Call' }).click();
  await pressButton(page, 'Apply');
  await saveScreenshot(page, 'scheduler-no-results');
});

test('canceling the only shift at risk', async ({ page }) => {
  const { organization, member, fields } = await createIneligiblePlacement();
  await createShift(organization, member, 95, fields);
  await openApp(page, organization.admin);
  await openTab(page, 'Schedule');
  await pressButton(page, 'Review shifts at risk');
  await pressButton(page, /1 shift from /);
  await pressButton(page, /Pediatric cardiac/);
  await saveScreenshot(page, 'scheduler-shift-long-text');
  await pressButton(page, 'Cancel shift');
  await saveScreenshot(page, 'scheduler-cancel');
  await confirmDialog(page, 'Cancel shift');
  await expectText(page, 'No shifts this week');
  await saveScreenshot(page, 'scheduler-member-week-empty');
  await pressButton(page, 'Back');
  await expectText(page, 'No shifts at risk');
  await saveScreenshot(page, 'scheduler-risks-empty');
});
