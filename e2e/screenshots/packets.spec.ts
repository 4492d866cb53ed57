import { test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { logIn } from '../support/api';
import { expectText, findRow, openApp, openTab, pressButton } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('packets', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Packets');
  await saveScreenshot(page, 'packets');
  await findRow(page, 'Mercy Regional packet').click();
  await expectText(page, /3 items · \d+ pages/);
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
  await pressButton(page, 'Back');
  await pressButton(page, 'Create link');
  await saveScreenshot(page, 'packets-create-link');
  await pressButton(page, 'Create link');
  await expectText(page, 'Your link is ready');
  await saveScreenshot(page, 'packets-link-ready');
});

test('the public page', async ({ page }) => {
  const account = await logIn('dana@example.com');
  const packet = (await account.listItems('/packets')).find(({ name }) => name === 'Mercy Regional packet');
  const link = await account.sendRequest('POST', `/packets/${packet.id}/share-links`, {
    expiresInDays: 7,
    passcode: '482913',
  });
  await page.goto(`${API_URL}/share/unknown`);
  await saveScreenshot(page, 'share-unavailable');
  await page.goto(link.url);
  for (const [passcode, name] of [
    ['000000', 'share-wrong-passcode'],
    ['482913', 'share-contents'],
  ]) {
    await page.getByLabel('Passcode').fill(passcode);
    await pressButton(page, 'Open packet');
    await saveScreenshot(page, name);
  }
  await page.setViewportSize({ width: 1000, height: 780 });
  await saveScreenshot(page, 'share-desktop');
});
