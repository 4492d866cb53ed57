import { test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { expectText, findRow, openApp, openTab } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('the Inbox', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Inbox');
  await expectText(page, 'Earlier');
  await saveScreenshot(page, 'inbox');
  await findRow(page, 'ACLS expires in 60 days').click();
  await expectText(page, 'Reminders');
  await saveScreenshot(page, 'inbox-opened-credential');
});

test('Inbox states', async ({ page }) => {
  await openApp(page, await createAccount());
  await openTab(page, 'Inbox');
  await expectText(page, 'Nothing here yet');
  await saveScreenshot(page, 'inbox-empty');
  await page.route('**/notifications?*', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expectText(page, 'Retry');
  await saveScreenshot(page, 'inbox-error');
});
