import type { Page } from '@playwright/test';

import { findRow, openTab, pressButton } from './app';

export async function openSettings(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
}

export async function openSetting(page: Page, title: string) {
  await openSettings(page);
  await findRow(page, title).click();
}

/** Sets the notification permission that the app finds when it starts. */
export function setNotificationPermission(page: Page, permission: 'default' | 'granted') {
  return page.addInitScript((value) => Object.defineProperty(Notification, 'permission', { value }), permission);
}
