import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './api';
import type { TestFile } from './files';
import { SESSION_STORAGE_KEY } from '../../mobile/src/store/sessionStore';

/** Opens the app with a saved session, as after an earlier sign-in. */
export async function openApp(page: Page, account: Account) {
  await page.goto('/metadata.json');
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SESSION_STORAGE_KEY, JSON.stringify(account.session)],
  );
  await page.goto('/');
}

/** Screens under the current one stay in the page, so text is matched only where it is visible. */
export function findText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses the topmost button with exactly this name, so a sheet or a dialog wins over the screen under it. */
export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).last().click();
}

/** Returns the pressable row whose text contains `text`. */
export function findRow(scope: Page | Locator, text: string) {
  return scope.getByRole('button', { name: text }).first();
}

export function openTab(page: Page, label: string) {
  return page.getByRole('tab', { name: label }).click();
}

export async function confirmDialog(page: Page, label: string) {
  await pressButton(page.getByRole('alertdialog'), label);
}

export function fillField(page: Page, label: string, value: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

export async function selectOption(page: Page, label: string, option: string) {
  await findRow(page, `${label}: `).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).first().click();
}

export async function pickDate(page: Page, label: string, date: string) {
  await findRow(page, `${label}: `).click();
  await page.getByLabel('Pick a date').fill(date);
  await pressButton(page, 'Done');
}

export async function pickFile(page: Page, buttonName: string, file: TestFile) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles(file);
}

/** Resolves to the content of the file that `startDownload` saves or shares. */
export async function readDownload(page: Page, startDownload: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path());
}

export async function expectText(scope: Page | Locator, text: string | RegExp) {
  await expect(findText(scope, text).first()).toBeVisible();
}
