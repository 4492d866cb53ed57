import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { expectText, fillField, findRow, openTab, pressButton } from './app';

/** Restarts the app in airplane mode. Only the bundle, which a phone has installed, still loads. */
export async function restartOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expectText(page, 'You’re offline.');
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await page.unroute(`${API_URL}/**`);
}

/** Starts and ends on the Wallet. */
export async function editCredentialNumber(page: Page, title: string, number: string) {
  await findRow(page, title).click();
  await pressButton(page, 'Edit');
  await fillField(page, 'Number', number);
  await pressButton(page, 'Save');
  await expectText(page, number);
  await pressButton(page, 'Back');
}

export async function openSetting(page: Page, title: string) {
  await openTab(page, 'More');
  await findRow(page, 'Settings').click();
  await findRow(page, title).click();
}
