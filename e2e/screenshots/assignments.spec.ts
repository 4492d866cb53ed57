import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { expectText, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { createAssignment, createIneligiblePlacement } from '../support/schedules';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

test('an agency member’s schedule and assignment', async ({ page }) => {
  await openApp(page, await logIn('agency@example.com'));
  await openTab(page, 'Roster');
  await findRow(page, 'Brooke Sandoval').click();
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await saveScreenshot(page, 'scheduler-member-detail');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await findRow(page, 'Who is placed where').click();
  await saveScreenshot(page, 'assignments');
  await findRow(page, 'Brooke Sandoval').click();
  await saveScreenshot(page, 'assignment');
  await pressButton(page, 'Delete assignment');
  await saveScreenshot(page, 'assignment-delete');
});

test('an assignment without shifts, with long text', async ({ page }) => {
  const { organization, member, fields } = await createIneligiblePlacement();
  await createAssignment(organization, member, fields);
  await openApp(page, organization.admin);
  await openTab(page, 'More');
  await findRow(page, 'Who is placed where').click();
  await saveScreenshot(page, 'assignments-long-text');
  await saveRequestStates(page, 'assignment', /\/assignments\?/, () => findRow(page, 'Not ready').click());
  await expectText(page, 'Nothing scheduled');
  await saveScreenshot(page, 'assignment-long-text');
  await findRow(page, 'Create weekly shifts').click();
  await saveScreenshot(page, 'assignment-edit');
});

test('rotations', async ({ page }) => {
  await openApp(page, await logIn('program@example.com'));
  await saveRequestStates(page, 'rotations', /\/assignments\?/, () => openTab(page, 'Rotations'));
  await expectText(page, 'Upcoming');
  await saveScreenshot(page, 'rotations');
  await pressButton(page, 'Shift schedule');
  await page.getByRole('radio', { name: 'People' }).click();
  await saveScreenshot(page, 'rotations-shifts');
  await pressButton(page, 'Back');
  await page.getByLabel('Search people and facilities').fill('Burn unit');
  await saveScreenshot(page, 'rotations-no-results');
  await pressButton(page, 'New rotation');
  await saveScreenshot(page, 'rotations-form');
  await pressButton(page, 'Save rotation');
  await saveScreenshot(page, 'rotations-form-invalid');
});

test('a program without rotations or facilities', async ({ page }) => {
  await openApp(page, (await createOrganization({ type: 'program' })).admin);
  await openTab(page, 'Rotations');
  await saveScreenshot(page, 'rotations-empty');
  await pressButton(page, 'New rotation');
  await saveScreenshot(page, 'rotations-form-no-facilities');
});
