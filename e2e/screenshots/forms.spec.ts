import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { confirmDialog, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { pressAndCapture, saveRequestStates, saveScreenshot } from '../support/screenshots';

test('templates and the builder', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await openTab(page, 'More');
  await saveRequestStates(page, 'forms-list', '**/form-templates', () => pressButton(page, /^Forms/));
  await findRow(page, 'Privacy agreement').waitFor();
  await saveScreenshot(page, 'forms-list');
  await pressAndCapture(page, /^Privacy agreement/, 'forms-detail');
  await pressButton(page, 'More actions');
  await pressAndCapture(page, 'Delete', 'forms-delete');
  await confirmDialog(page, 'Cancel');
  await pressAndCapture(page, 'Edit', 'forms-builder');
  await pressAndCapture(page, 'Preview', 'forms-preview');
  await pressButton(page, 'Close');
  await pressAndCapture(page, 'Options for Full name', 'forms-builder-field-menu');
  await pressButton(page, 'Move down');
  await pressAndCapture(page, 'Add a field', 'forms-builder-field-types');
  await pressAndCapture(page, /A typed answer/, 'forms-builder-field');
});

test('an organization without forms', async ({ page }) => {
  await openApp(page, (await createOrganization()).admin);
  await openTab(page, 'More');
  await pressAndCapture(page, /^Forms/, 'forms-list-empty');
  await pressButton(page, 'Build your first form');
  await pressAndCapture(page, 'Save form', 'forms-builder-errors');
});
