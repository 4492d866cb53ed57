import { test } from '@playwright/test';

import { createAccount, getDateFromToday, logIn } from '../support/api';
import { expectText, findRow, openApp, pickDate, pickFile, pressButton, selectOption } from '../support/app';
import { buildPhoto } from '../support/files';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

test('the wallet and a credential', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await expectText(page, 'Needs attention');
  await saveScreenshot(page, 'wallet');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Ohio');
  await saveScreenshot(page, 'wallet-no-results');
  await pressButton(page, 'Show everything');
  await findRow(page, 'ACLS').click();
  await saveScreenshot(page, 'wallet-credential');
  await findRow(page, 'Shared with').click();
  await saveScreenshot(page, 'wallet-shared-with');
  await pressButton(page, 'Close sheet');
  for (const action of ['Edit', 'Renew']) {
    await pressButton(page, action);
    await saveScreenshot(page, `wallet-${action.toLowerCase()}`);
    await pressButton(page, 'Close');
  }
  await findRow(page, 'Earlier versions').click();
  await saveScreenshot(page, 'wallet-earlier-versions');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await saveScreenshot(page, 'wallet-credential-menu');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'wallet-delete-dialog');
});

test('the credential form', async ({ page }) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Add your first credential');
  await findRow(page, 'Title: ').click();
  await saveScreenshot(page, 'wallet-title-sheet');
  await pressButton(page, 'Close sheet');
  await selectOption(page, 'Title', 'APRN license');
  await pickDate(page, 'Issued', '2026-04-01');
  await saveScreenshot(page, 'wallet-form');
  await pickDate(page, 'Expires', '2026-03-31');
  await page.route('**/files', () => undefined);
  await pickFile(page, 'Photos', await buildPhoto(page, 'License front'));
  await expectText(page, 'License front.png');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'wallet-form-invalid');
});

test('wallet states', async ({ page }) => {
  const account = await createAccount({ name: 'Maximiliana-Guadalupe Featherstonehaugh-Nguyễn' });
  const title = 'Advanced perioperative transesophageal echocardiography certification with pediatric endorsement';
  await account.createCredential({ title, issuer: title, number: '8'.repeat(40), expiresOn: getDateFromToday(12) });
  await saveRequestStates(page, 'wallet', '**/credentials?*', () => openApp(page, account));
  await findRow(page, title).click();
  await saveScreenshot(page, 'wallet-long-text');
});

test('a credit that does not expire', async ({ page }) => {
  const account = await createAccount();
  const title = 'Difficult airway workshop';
  await account.createCredential({
    category: 'ceu',
    title,
    issuer: 'AANA',
    ceuHours: 6.5,
    creditType: 'class_a',
    issuedOn: '2026-03-04',
  });
  await openApp(page, account);
  await findRow(page, title).click();
  await saveScreenshot(page, 'wallet-credit');
  await pressButton(page, 'Edit');
  await saveScreenshot(page, 'wallet-credit-form');
});
