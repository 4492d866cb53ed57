import { test } from '@playwright/test';

import { Account, createAccount, generateEmail, getDateFromToday, logIn, PASSWORD } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';
import { openSetting, openSettings, setNotificationPermission } from '../support/settings';

test('settings', async ({ page }) => {
  await setNotificationPermission(page, 'granted');
  await openApp(page, await logIn('marcus@example.com'));
  await openSettings(page);
  await saveScreenshot(page, 'settings');
  await findRow(page, 'Appearance').click();
  await saveScreenshot(page, 'settings-appearance');
  await pressButton(page, 'Close sheet');
  await findRow(page, 'Time zone').click();
  await saveScreenshot(page, 'settings-time-zone');
  await pressButton(page, 'Close sheet');
  await findRow(page, 'Graduate').click();
  await saveScreenshot(page, 'settings-graduate');
  await pressButton(page, 'Not yet');
  await saveRequestStates(page, 'settings-reminders', '**/me/reminder-settings', () => pressButton(page, /^Reminders/));
  await expectText(page, 'Allowed on this phone');
  await saveScreenshot(page, 'settings-reminders');
  await pressButton(page, 'Back');
  await page.getByText(/^Capnora \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');
  await pressButton(page, 'Sign out');
  await saveScreenshot(page, 'settings-sign-out');
});

test('a long name', async ({ page }) => {
  const name = 'María de los Ángeles Featherstonehaugh-Wojciechowska Ramasubramanian';
  await openApp(page, await createAccount({ name, profession: 'anesthesiologist', homeState: 'DC' }));
  await openTab(page, 'More');
  await saveScreenshot(page, 'more-long-text');
  await pressButton(page, /^Settings/);
  await saveScreenshot(page, 'settings-long-text');
  await findRow(page, name).click();
  await saveScreenshot(page, 'settings-profile');
});

test('deletion by the owner of an organization', async ({ page }) => {
  await openApp(page, (await createOrganization()).admin);
  await openSetting(page, 'Delete account');
  await saveScreenshot(page, 'settings-delete-owner');
});

test('export and deletion', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openSetting(page, 'Delete account');
  await saveScreenshot(page, 'settings-delete');
  await pressButton(page, 'Delete my account');
  await expectText(page, 'Confirm it’s you');
  await saveScreenshot(page, 'settings-delete-confirm');
  await pressButton(page, 'Close sheet');
  await saveRequestStates(page, 'settings-export', '**/me/export/summary', () =>
    findRow(page, 'Export your data first').click(),
  );
  await expectText(page, 'Download ZIP');
  await saveScreenshot(page, 'settings-export');
  await page.route('**/me/export', () => undefined);
  await pressButton(page, 'Download ZIP');
  await saveScreenshot(page, 'settings-export-progress');
  await pressButton(page, 'Cancel');
  await page.unroute('**/me/export');
  await pressButton(page, 'Download ZIP');
  await expectText(page, 'Your export is ready.');
  await saveScreenshot(page, 'settings-export-ready');
});

test('security', async ({ page }) => {
  const account = await createAccount();
  const { email } = account.session.user;
  const signIn = (deviceName: string) =>
    account.sendRequest('POST', '/auth/login', { email, password: PASSWORD, deviceName });
  const [session] = await Promise.all(['iPhone 17', 'iPad Air', 'Pixel 9 Pro'].map(signIn));
  await account.sendRequest('POST', '/auth/logout');
  await openApp(page, new Account(session));
  await saveRequestStates(page, 'settings-devices', '**/me/sessions?*', () => openSetting(page, 'Signed-in devices'));
  await expectText(page, 'Other devices');
  await saveScreenshot(page, 'settings-devices');
  await pressButton(page, 'Sign out iPad Air');
  await saveScreenshot(page, 'settings-devices-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await findRow(page, 'Password').click();
  await saveScreenshot(page, 'settings-password');
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Email me a code instead');
  await expectText(page, 'Send a new code');
  await saveScreenshot(page, 'settings-password-code');
  await pressButton(page, 'Close sheet');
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
