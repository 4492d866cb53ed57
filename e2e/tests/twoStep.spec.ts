import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import { expectText, fillField, openApp, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { enableTwoStep, finishSetup, generateCode, startSetup, submitPassword } from '../support/twoStep';

test('a user signs in with a password and an authenticator code', async ({ page }) => {
  const account = await createAccount();
  const { secret } = await enableTwoStep(account);
  await submitPassword(page, account);

  await page.getByLabel('Code digit').first().click();
  await page.keyboard.type(generateCode(secret, 1));

  await expectText(page, 'Your wallet is empty');
});

test('a user signs in with a recovery code', async ({ page }) => {
  const account = await createAccount();
  const { recoveryCodes } = await enableTwoStep(account);
  await submitPassword(page, account);

  await pressButton(page, 'Use a recovery code');
  await fillField(page, 'Recovery code', recoveryCodes[0]);
  await pressButton(page, 'Continue');

  await expectText(page, 'Your wallet is empty');
});

test('an admin regains the dashboard by setting up the required second step', async ({ page }) => {
  const organization = await createOrganization();
  const { admin } = organization;
  const { recoveryCodes } = await enableTwoStep(admin);
  await organization.sendRequest('PUT', '/two-step-policy', { isRequired: true });
  await admin.sendRequest('POST', '/me/two-step/disable', { code: recoveryCodes[0] });
  await openApp(page, admin);

  await pressButton(page, 'Set it up');
  await finishSetup(page, await startSetup(page));
  await pressButton(page, 'I’ve saved them');
  await pressButton(page, 'Back');

  await page.getByRole('heading', { name: 'Dashboard' }).waitFor();
});
