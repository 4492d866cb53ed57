import { type Page, test } from '@playwright/test';

import { type Account, createAccount, logIn } from '../support/api';
import { confirmDialog, expectText, findRow, openApp, openTab, pressButton } from '../support/app';
import { createLinkUrl, createPacketWithGaps } from '../support/packets';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

async function openPackets(page: Page, account: Account) {
  await openApp(page, account);
  await openTab(page, 'Packets');
}

test('packets', async ({ page }) => {
  await openPackets(page, await logIn('dana@example.com'));
  await saveScreenshot(page, 'packets');
  await findRow(page, 'Mercy Regional packet').click();
  await expectText(page, /3 items\s· \d+ pages/);
  await saveScreenshot(page, 'packets-detail');
  await pressButton(page, 'Add or remove');
  await saveScreenshot(page, 'packets-builder');
  await pressButton(page, 'Close');
  await findRow(page, 'Medical staff office').click();
  await saveScreenshot(page, 'packets-link-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Generate PDF');
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await saveScreenshot(page, 'packets-preview');
  await pressButton(page, 'Export with a password');
  await pressButton(page, 'Export PDF');
  await saveScreenshot(page, 'packets-password');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Back');
  await pressButton(page, 'Create link');
  await saveScreenshot(page, 'packets-create-link');
  await pressButton(page, 'Create link');
  await expectText(page, 'Your link is ready');
  await saveScreenshot(page, 'packets-link-ready');
});

test('a first packet', async ({ page }) => {
  const account = await createAccount();
  await saveRequestStates(page, 'packets', '**/packets?*', () => openPackets(page, account));
  await pressButton(page, 'Build your first packet');
  await pressButton(page, 'Save packet');
  await saveScreenshot(page, 'packets-builder-invalid');
});

test('a packet with gaps', async ({ page }) => {
  const account = await createAccount();
  const label = 'Credentials verification office of the Mercy Regional Medical Center and its surgery centers';
  await createLinkUrl(account, (await createPacketWithGaps(page, account)).id, { label });
  await openPackets(page, account);
  await pressButton(page, 'New packet');
  await saveScreenshot(page, 'packets-sources');
  await pressButton(page, 'Close sheet');
  await findRow(page, 'Mercy Regional packet').click();
  await expectText(page, '3 of 4 filled from your wallet');
  await saveScreenshot(page, 'packets-gaps');
  await findRow(page, label).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'packets-warnings');
  await findRow(page, label).click();
  await pressButton(page, 'Revoke link');
  await saveScreenshot(page, 'packets-revoke-dialog');
  await confirmDialog(page, 'Revoke');
  await expectText(page, 'Revoked');
  await saveScreenshot(page, 'packets-link-revoked');
});
