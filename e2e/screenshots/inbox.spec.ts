import { test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { expectText, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

test('the Inbox', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Inbox');
  await expectText(page, 'Today');
  await saveScreenshot(page, 'inbox');
  await page.getByRole('radio', { name: 'Unread' }).click();
  await saveScreenshot(page, 'inbox-unread');
});

test('Inbox states', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await saveRequestStates(page, 'inbox', '**/notifications?*', () => openTab(page, 'Inbox'));
  await expectText(page, 'Nothing here yet');
  await saveScreenshot(page, 'inbox-empty');
  const organization = await createOrganization({
    name: 'Greater Southwestern Regional Anesthesia and Perioperative Medicine Associates, PLLC',
  });
  await organization.sendRequest('POST', '/invitations', { emails: [account.session.user.email] });
  await findRow(page, 'Nothing is shared until').waitFor();
  await saveScreenshot(page, 'inbox-long-text');
  await page.getByRole('radio', { name: 'Unread' }).click();
  await pressButton(page, 'Mark all as read');
  await expectText(page, 'You’re all caught up');
  await saveScreenshot(page, 'inbox-all-read');
});
