import { test } from '@playwright/test';

import { generateEmail, waitForCode } from '../support/api';
import { expectText, fillField, findRow, openTab, pressButton, selectOption } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expectText(page, 'Capnora');
  await saveScreenshot(page, 'accounts-welcome');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', 'nobody@example.com');
  await fillField(page, 'Password', 'not my password');
  await pressButton(page, 'Sign in');
  await expectText(page, /don’t match/);
  await saveScreenshot(page, 'accounts-sign-in-refused');
  await findRow(page, 'I forgot my password').click();
  await saveScreenshot(page, 'accounts-code-request');
});

test('a new account', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await saveScreenshot(page, 'accounts-sign-up');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Continue');
  const code = await waitForCode(email);
  await page.getByLabel('Code digit').first().fill(code.slice(0, 3));
  await saveScreenshot(page, 'accounts-code');
  await page.keyboard.type(code.slice(3));
  await fillField(page, 'Full name', 'Dana Whitfield');
  await page.getByRole('radio', { name: 'CRNA' }).click();
  await fillField(page, 'NPI (optional)', '1234567890');
  await selectOption(page, 'Home state', 'Alaska');
  await saveScreenshot(page, 'accounts-profile-setup');
  await pressButton(page, 'Open my wallet');
  await expectText(page, 'Most CRNAs start with');
  await saveScreenshot(page, 'wallet-empty');
  await openTab(page, 'Packets');
  await saveScreenshot(page, 'packets-empty');
  await openTab(page, 'More');
  await saveScreenshot(page, 'more');
  await findRow(page, 'Documents').click();
  await saveScreenshot(page, 'documents-empty');
});
