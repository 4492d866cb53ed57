import { test } from '@playwright/test';

import { Account, createAccount, generateEmail, getDateFromToday, logIn, PASSWORD } from '../support/api';
import { expectText, fillField, findRow, openApp, pressButton } from '../support/app';
import { saveScreenshot } from '../support/screenshots';
import { openSetting, openSettings, setNotificationPermission } from '../support/settings';

test('settings', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  await openApp(page, await logIn('marcus@example.com'));
  await openSettings(page);
  await saveScreenshot(page, 'settings');
  await findRow(page, 'Appearance').click();
  await saveScreenshot(page, 'settings-appearance');
  await pressButton(page, 'Close sheet');
  await pressButton(page, /^Reminders/);
  await expectText(page, 'Allowed on this phone');
  await saveScreenshot(page, 'settings-reminders');
  await pressButton(page, 'Back');
  await findRow(page, 'Sign out').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');
});

test('export and deletion', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openSetting(page, 'Delete account');
  await saveScreenshot(page, 'settings-delete');
  await pressButton(page, 'Delete my account');
  await expectText(page, 'Confirm it’s you');
  await saveScreenshot(page, 'settings-delete-confirm');
  await pressButton(page, 'Close sheet');
  await findRow(page, 'Export your data first').click();
  await page.route('**/me/export', () => undefined);
  await pressButton(page, 'Download ZIP');
  await saveScreenshot(page, 'settings-export');
});

test('security', async ({ page }) => {
  const account = await createAccount();
  const { email } = account.session.user;
  const signIn = (deviceName: string) =>
    account.sendRequest('POST', '/auth/login', { email, password: PASSWORD, deviceName });
  const [session] = await Promise.all(['iPhone 17', 'iPad Air', 'Pixel 9 Pro'].map(signIn));
  await account.sendRequest('POST', '/auth/logout');
  await openApp(page, new Account(session));
  await openSetting(page, 'Signed-in devices');
  await saveScreenshot(page, 'settings-devices');
  await pressButton(page, 'Back');
  await findRow(page, 'Email address').click();
  await saveScreenshot(page, 'settings-email');
  await fillField(page, 'New email', generateEmail());
  await pressButton(page, 'Continue');
  await fillField(page, 'Current password', PASSWORD);
  await pressButton(page, 'Confirm');
  await expectText(page, 'Check your new inbox');
  await saveScreenshot(page, 'settings-email-code');
});

test('the notification permission', async ({ page }) => {
  const account = await createAccount();
  await account.createCredential({ expiresOn: getDateFromToday(45) });
  await setNotificationPermission(page, 'default');
  await openApp(page, account);
  await expectText(page, 'Never miss a renewal');
  await saveScreenshot(page, 'settings-permission');
  await pressButton(page, 'Email only for now');
  await openSetting(page, 'Lead times');
  await saveScreenshot(page, 'settings-reminders-not-allowed');
});

test('a rendering error', async ({ page }) => {
  await page.route('**/me/sessions?*', (route) => route.fulfill({ json: { items: [{ id: '1', lastActiveAt: '' }] } }));
  await openApp(page, await createAccount());
  await openSetting(page, 'Signed-in devices');
  await expectText(page, 'Something went wrong');
  await saveScreenshot(page, 'crash');
});
