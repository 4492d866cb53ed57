import { test } from '@playwright/test';

import { createAccount } from '../support/api';
import { expectText, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';
import { openSetting } from '../support/settings';
import { enableTwoStep, finishSetup, generateCode, startSetup, submitPassword } from '../support/twoStep';

test('setup and the policy for admins', async ({ page }) => {
  const organization = await createOrganization();
  const { admin } = organization;
  await openApp(page, admin);
  await openTab(page, 'More');
  await pressButton(page, /^Organization/);
  await saveRequestStates(page, 'two-step-policy', '**/two-step-policy', () => findRow(page, 'Admin sign-in').click());
  await expectText(page, /your own account first/);
  await saveScreenshot(page, 'two-step-policy');
  await pressButton(page, 'Set it up');
  await expectText(page, 'Add a second step');
  await saveScreenshot(page, 'two-step-off');
  const secret = await startSetup(page);
  await saveScreenshot(page, 'two-step-setup');
  await finishSetup(page, secret);
  await saveScreenshot(page, 'two-step-recovery-codes');
  await pressButton(page, 'I’ve saved them');
  await expectText(page, 'Two-step sign-in is on');
  await saveScreenshot(page, 'two-step-on');
  await findRow(page, 'Turn off').click();
  await saveScreenshot(page, 'two-step-turn-off');
  await organization.sendRequest('PUT', '/two-step-policy', { isRequired: true });
  await admin.sendRequest('POST', '/me/two-step/disable', { code: generateCode(secret, 1) });
  await page.reload();
  await expectText(page, 'Two-step sign-in is required');
  await saveScreenshot(page, 'two-step-required');
});

test('the request states of the setting', async ({ page }) => {
  await openApp(page, await createAccount());
  await saveRequestStates(page, 'two-step', '**/me/two-step', () => openSetting(page, 'Two-step sign-in'));
});

test('the second step of a sign-in', async ({ page }) => {
  const account = await createAccount();
  await enableTwoStep(account);
  await submitPassword(page, account);
  await saveScreenshot(page, 'two-step-sign-in');
  await pressButton(page, 'Use a recovery code');
  await saveScreenshot(page, 'two-step-sign-in-recovery');
});
