import { expect, type Page, test } from '@playwright/test';

import { type Account, createAccount } from '../support/api';
import { expectText, findRow, openApp, openTab, pickFile, pressButton, readDownload } from '../support/app';
import { buildPdf, type TestFile } from '../support/files';

async function uploadInApp(page: Page, account: Account, file: TestFile) {
  await openApp(page, account);
  await openTab(page, 'More');
  await findRow(page, 'Documents').click();
  await pressButton(page, 'Upload your first document');
  await pickFile(page, 'Files', file);
}

test('acceptance check 4: refuses a 25 MB PDF and stores nothing', async ({ page }) => {
  const account = await createAccount();
  const pdf = await buildPdf(page, 'Scan');
  await uploadInApp(page, account, { ...pdf, buffer: Buffer.concat([pdf.buffer], 25 * 1024 ** 2) });

  await expectText(page, 'This file is 25 MB, over the 20 MB limit.');
  expect(await account.listItems('/files')).toEqual([]);
});

test('an uploaded PDF gets a preview', async ({ page }) => {
  await uploadInApp(page, await createAccount(), await buildPdf(page, 'Diploma'));
  await pressButton(page, /^Diploma\.pdf/);

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('a download has the original bytes', async ({ page }) => {
  const pdf = await buildPdf(page, 'Diploma');
  await uploadInApp(page, await createAccount(), pdf);
  await pressButton(page, /^Diploma\.pdf/);

  expect(await readDownload(page, () => pressButton(page, 'Download original'))).toEqual(pdf.buffer);
});

test('a truncated PDF says that it is damaged', async ({ page }) => {
  const pdf = await buildPdf(page, 'Diploma');
  await uploadInApp(page, await createAccount(), { ...pdf, buffer: pdf.buffer.subarray(0, 400) });
  await pressButton(page, /^Diploma\.pdf/);

  await expectText(page, /This file is damaged/);
});
