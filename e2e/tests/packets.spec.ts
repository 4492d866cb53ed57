import { type Browser, expect, type Page, test } from '@playwright/test';

import { createAccount } from '../support/api';
import { confirmDialog, expectText, fillField, openApp, openTab, pressButton, readDownload } from '../support/app';
import { buildPdf } from '../support/files';

const PASSCODE = 'mercy-2027';

async function buildPacket(page: Page) {
  const account = await createAccount();
  for (const title of ['ACLS', 'BLS', 'PALS']) {
    const document = await account.uploadDocument(await buildPdf(page, title));
    await account.createCredential({ title, fileIds: [document.id] });
  }
  await openApp(page, account);
  await openTab(page, 'Packets');
  await pressButton(page, 'Build your first packet');
  await fillField(page, 'Packet name', 'Mercy Regional packet');
  await pressButton(page, 'Select all current');
  await pressButton(page, 'Save packet');
}

async function openLinkAsRecipient(page: Page, browser: Browser) {
  await buildPacket(page);
  await pressButton(page, 'Create link');
  await page.getByRole('radio', { name: '7 days' }).click();
  await fillField(page, 'Passcode', PASSCODE);
  await pressButton(page, 'Create link');
  await pressButton(page, 'Copy link');
  await expectText(page, 'Link copied');
  const url = await page.evaluate(() => navigator.clipboard.readText());
  await pressButton(page, 'Close sheet');

  const recipient = await browser.newPage({ javaScriptEnabled: false });
  page.on('close', () => void recipient.close());
  await recipient.goto(url);
  await recipient.getByLabel('Passcode').fill(PASSCODE);
  await pressButton(recipient, 'Open packet');
  return recipient;
}

test('acceptance check 5: a passcode link shows 3 items and a PDF', async ({ page, browser }) => {
  const recipient = await openLinkAsRecipient(page, browser);

  await expect(recipient.getByRole('rowheader')).toHaveText(['ACLS', 'BLS', 'PALS']);
  const pdf = await readDownload(recipient, () => recipient.getByRole('link', { name: 'Download PDF' }).click());
  expect(pdf.toString('latin1')).toMatch(/^%PDF-/);
});

test('acceptance check 6: a revoked link is no longer available', async ({ page, browser }) => {
  const recipient = await openLinkAsRecipient(page, browser);
  await pressButton(page, /^Revoke Link from/);
  await confirmDialog(page, 'Revoke');
  await expectText(page, /Revoked/);
  await recipient.reload();

  await expectText(recipient, 'This link is no longer available.');
});

test('a packet is exported with a password', async ({ page }) => {
  await buildPacket(page);
  await pressButton(page, 'Generate PDF');
  await pressButton(page, 'Export with a password');
  await fillField(page, 'PDF password', PASSCODE);

  const pdf = await readDownload(page, () => pressButton(page, 'Export PDF'));

  expect(pdf.includes('/Encrypt')).toBe(true);
});
