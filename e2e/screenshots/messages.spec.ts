import { test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { fillField, findRow, openApp, openTab, pressButton } from '../support/app';
import { LONG_NAME, LONG_TEXT } from '../support/forms';
import { createOrganization } from '../support/organizations';
import { pressAndCapture, saveRequestStates, saveScreenshot } from '../support/screenshots';

test('a member’s messages', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Inbox');
  await pressAndCapture(page, /^Messages/, 'messages-member');
  await saveRequestStates(page, 'messages-conversation', /\/messages/, () => pressButton(page, /^Lakeside/));
  await findRow(page, 'Orientation.pdf').waitFor();
  await saveScreenshot(page, 'messages-conversation');
  await pressAndCapture(page, 'Attach a document', 'messages-conversation-attach');
});

test('an admin’s messages', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await openTab(page, 'Inbox');
  await saveRequestStates(page, 'messages-admin', /\/conversations\?/, () => pressButton(page, /^Messages/));
  await findRow(page, 'Elena Vasquez').waitFor();
  await saveScreenshot(page, 'messages-admin');
  await pressAndCapture(page, 'New announcement', 'messages-announcement');
  await pressAndCapture(page, 'Send announcement', 'messages-announcement-errors');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressAndCapture(page, /New message from Elena/, 'messages-admin-conversation');
});

test('a first message', async ({ page }) => {
  const organization = await createOrganization();
  await organization.addMember(await createAccount({ name: LONG_NAME }));
  await openApp(page, organization.admin);
  await openTab(page, 'Inbox');
  await pressAndCapture(page, /^Messages/, 'messages-admin-empty');
  await pressAndCapture(page, 'New message', 'messages-recipients');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await page.getByText('No messages yet').waitFor();
  await saveScreenshot(page, 'messages-conversation-empty');

  await page.route(/\/messages$/, (route) => route.abort(), { times: 1 });
  await fillField(page, 'Message', `${LONG_TEXT} https://example.com/${'handbook'.repeat(8)}`);
  await pressButton(page, 'Send');
  await findRow(page, 'Retry').waitFor();
  await saveScreenshot(page, 'messages-conversation-unsent');
  await pressButton(page, 'Retry');
  await page.getByText('· Sent').waitFor();
  await saveScreenshot(page, 'messages-conversation-long');
});
