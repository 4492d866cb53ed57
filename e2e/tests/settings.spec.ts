import { expect, test } from '@playwright/test';

import { createAccount, generateEmail, logIn, PASSWORD, waitForCode } from '../support/api';
import { confirmDialog, expectText, fillField, openApp, openTab, pressButton, readDownload } from '../support/app';
import { buildPdf } from '../support/files';
import { openSetting } from '../support/settings';

test('a user exports their original files', async ({ page }) => {
  const account = await createAccount();
  const file = await buildPdf(page, 'ACLS card');
  await account.uploadDocument(file);
  await openApp(page, account);
  await openSetting(page, 'Export your data');

  const archive = await readDownload(page, () => pressButton(page, 'Download ZIP'));

  expect(archive.includes(file.buffer)).toBe(true);
});

test('a user deletes their account with an emailed code', async ({ page }) => {
  const account = await createAccount();
  const { email } = account.session.user;
  await openApp(page, account);
  await openSetting(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Email me a code instead');
  await fillField(page, '6-digit code', await waitForCode(email, 2));
  await pressButton(page, 'Delete permanently');

  await expectText(page, 'Create an account');
  await expect(logIn(email)).rejects.toThrow('wrong_credentials');
});

test('a user signs in with a changed email address', async ({ page }) => {
  const newEmail = generateEmail();
  const account = await createAccount();
  await openApp(page, account);
  await openSetting(page, 'Email address');
  await fillField(page, 'New email', newEmail);
  await pressButton(page, 'Continue');
  await fillField(page, 'Current password', PASSWORD);
  await pressButton(page, 'Confirm');
  await page
    .getByLabel('Code digit')
    .first()
    .fill(await waitForCode(newEmail));
  await expectText(page, newEmail);

  expect((await logIn(newEmail)).session.user.id).toBe(account.session.user.id);
});

test('a password change leaves only this device signed in', async ({ page }) => {
  await openApp(page, await logIn((await createAccount()).session.user.email));
  await openSetting(page, 'Password');
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Continue');
  await fillField(page, 'Current password', PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, /^Signed-in devices/);

  await expectText(page, 'You aren’t signed in anywhere else.');
});

test('a user signs out another device', async ({ page }) => {
  const otherDevice = await createAccount();
  await openApp(page, await logIn(otherDevice.session.user.email));
  await openSetting(page, 'Signed-in devices');
  await pressButton(page, 'Sign out Unknown device');
  await confirmDialog(page, 'Sign out');
  await expectText(page, 'You aren’t signed in anywhere else.');

  await expect(otherDevice.sendRequest('GET', '/me')).rejects.toThrow('unauthenticated');
});

test('a trainee graduates and keeps the wallet', async ({ page }) => {
  const account = await createAccount({ accountType: 'trainee', profession: 'srna' });
  await account.createCredential({ title: 'PALS' });
  await openApp(page, account);
  await openSetting(page, 'Graduate');
  await confirmDialog(page, 'Graduate');
  await page.getByRole('radio', { name: 'CRNA' }).click();
  await pressButton(page, 'Save');
  await openTab(page, 'Wallet');

  await expectText(page, 'PALS');
  expect(await account.sendRequest('GET', '/me')).toMatchObject({ accountType: 'provider', profession: 'crna' });
});
