import { type Page, test } from '@playwright/test';

import { createAccount, generateEmail, PASSWORD, waitForCode } from '../support/api';
import { confirmDialog, expectText, fillField, findRow, openApp, pressButton, selectOption } from '../support/app';
import { openSetting } from '../support/settings';

async function typeCode(page: Page, code: string) {
  await page.getByLabel('Code digit').first().click();
  await page.keyboard.type(code);
}

async function openSignIn(page: Page) {
  const { email } = (await createAccount()).session.user;
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  return email;
}

test('a trainee signs up and sets up a profile', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await page.getByRole('radio', { name: 'Student or resident' }).click();
  await fillField(page, 'Email', email);
  await pressButton(page, 'Continue');
  await typeCode(page, await waitForCode(email));
  await fillField(page, 'Full name', 'Marcus Ellery');
  await page.getByRole('radio', { name: 'SRNA' }).click();
  await selectOption(page, 'Home state', 'Alaska');
  await pressButton(page, 'Open my wallet');

  await expectText(page, 'Most SRNAs start with');
});

test('a user signs in with a password', async ({ page }) => {
  await openSignIn(page);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');

  await expectText(page, 'Your wallet is empty');
});

test('a user signs in with a pasted code', async ({ page }) => {
  const email = await openSignIn(page);
  await findRow(page, 'Email me a code').click();
  await pressButton(page, 'Send code');
  await page
    .getByLabel('Code digit')
    .first()
    .fill(await waitForCode(email, 2));

  await expectText(page, 'Your wallet is empty');
});

test('a user replaces a forgotten password', async ({ page }) => {
  const email = await openSignIn(page);
  await findRow(page, 'I forgot my password').click();
  await pressButton(page, 'Send code');
  await typeCode(page, await waitForCode(email, 2));
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Save and sign in');

  await expectText(page, 'Your wallet is empty');
});

test('signing out survives a restart', async ({ page }) => {
  await openApp(page, await createAccount());
  await openSetting(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expectText(page, 'Create an account');
  await page.reload();

  await expectText(page, 'Create an account');
});
