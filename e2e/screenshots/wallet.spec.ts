import { test } from '@playwright/test';

import { createAccount, getDateFromToday, logIn } from '../support/api';
import { expectText, findRow, openApp, openTab, pickDate, pickFile, pressButton, selectOption } from '../support/app';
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

test('documents', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'More');
  await findRow(page, 'Documents').click();
  await saveScreenshot(page, 'documents');
  await pressButton(page, 'Filter by tag');
  await page.getByRole('checkbox', { name: 'Licenses' }).click();
  await saveScreenshot(page, 'documents-filter');
  await pressButton(page, 'Apply');
  await findRow(page, 'TX RN license').click();
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await saveScreenshot(page, 'documents-preview');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Rename or tag');
  await saveScreenshot(page, 'documents-form');
});
