import { type Page, test } from '@playwright/test';

import { type Account, createAccount, logIn } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pickFile, pressButton } from '../support/app';
import { buildPdf } from '../support/files';
import { buildDamagedPdf, buildProtectedPdf } from '../support/packets';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

async function openDocuments(page: Page, account: Account) {
  await openApp(page, account);
  await openTab(page, 'More');
  await findRow(page, 'Documents').click();
}

test('documents', async ({ page }) => {
  await openDocuments(page, await logIn('dana@example.com'));
  await saveScreenshot(page, 'documents');
  await page.getByRole('searchbox').fill('Passport');
  await saveScreenshot(page, 'documents-no-results');
  await pressButton(page, 'Show everything');
  await pressButton(page, 'Filter by tag');
  await page.getByRole('checkbox', { name: 'Licenses' }).click();
  await saveScreenshot(page, 'documents-filter');
  await pressButton(page, 'Apply');
  await saveScreenshot(page, 'documents-filtered');
  await findRow(page, 'TX RN license').click();
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await saveScreenshot(page, 'documents-preview');
  await pressButton(page, 'More actions');
  await saveScreenshot(page, 'documents-menu');
  await pressButton(page, 'Delete');
  await page.getByRole('alertdialog').waitFor();
  await saveScreenshot(page, 'documents-delete-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Rename or tag');
  await saveScreenshot(page, 'documents-form');
});

test('a first upload', async ({ page }) => {
  const account = await createAccount();
  await saveRequestStates(page, 'documents', '**/files?*', () => openDocuments(page, account));
  await pressButton(page, 'Upload your first document');
  await saveScreenshot(page, 'documents-sources');
  const pdf = await buildPdf(page, 'Scan');
  await pickFile(page, 'Files', { ...pdf, buffer: Buffer.concat([pdf.buffer], 21 * 1024 ** 2) });
  await expectText(page, /over the 20 MB limit/);
  await saveScreenshot(page, 'documents-upload-refused');
});

test('documents without a preview', async ({ page }) => {
  const account = await createAccount();
  const longName = 'Certificate of professional liability insurance with the prior acts endorsement for 2026 and 2027';
  await account.uploadDocument(await buildDamagedPdf(page, longName));
  await account.uploadDocument(await buildProtectedPdf(account, 'Immunization record.pdf', 'open-sesame'));
  await openDocuments(page, account);
  await expectText(page, 'Locked');
  await expectText(page, 'Can’t open');
  await saveScreenshot(page, 'documents-problems');
  await findRow(page, longName).click();
  await saveScreenshot(page, 'documents-damaged');
  await pressButton(page, 'Back');
  await findRow(page, 'Immunization record').click();
  await pressButton(page, 'Enter password');
  await fillField(page, 'PDF password', 'guess');
  await pressButton(page, 'Unlock');
  await expectText(page, 'That password didn’t open the PDF.');
  await saveScreenshot(page, 'documents-unlock');
});
