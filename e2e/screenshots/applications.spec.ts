import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pickFile, pressButton } from '../support/app';
import { buildFillableForm } from '../support/imports';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

test('a first application', async ({ page }) => {
  await openApp(page, await createAccount());
  await openTab(page, 'More');
  await saveRequestStates(page, 'applications', '**/applications', () => findRow(page, 'Applications').click());
  await saveScreenshot(page, 'applications-empty');
  await saveRequestStates(page, 'applications-form', '**/files/*/application', () =>
    pickFile(page, 'Choose a PDF', buildFillableForm(['Name', 'Email', 'Home address'])),
  );
  await findRow(page, 'Home address').click();
  await findRow(page, 'From your records: ').click();
  await saveScreenshot(page, 'applications-sources');
  await pressButton(page, 'Close sheet');
  await fillField(page, 'Answer', '1200 West Magnolia Avenue, Apartment 14B, Fort Worth, Texas 76104. '.repeat(3));
  await pressButton(page, 'Done');
  await pressButton(page, 'Create filled PDF');
  await expectText(page, /too long for the box/);
  await saveScreenshot(page, 'applications-refused');
});
