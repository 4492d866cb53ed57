import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type Route, test } from '@playwright/test';

import type { Account } from './api';
import { expectText, findRow, findText, openApp, openTab, pressButton } from './app';

export const SMALL_VIEWPORT = { width: 360, height: 780 };
const LARGE_VIEWPORT = { width: 430, height: 900 };
const DESKTOP_VIEWPORT = { width: 1024, height: 768 };
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const RETRY_CLICK_TIMEOUT_MS = 5000;

/** The last variant is the one in which a test runs. */
const VARIANTS = [
  { colorScheme: 'light', viewport: LARGE_VIEWPORT },
  { colorScheme: 'dark', viewport: LARGE_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT },
] as const;

/** Saves screenshots/<theme>-<width>/<name>.png for each variant, and audits the page in both themes. */
export async function saveScreenshot(page: Page, name: string, { isLoading = false } = {}) {
  const skeleton = page.getByRole('progressbar', { name: 'Loading', exact: true }).first();
  await expect(skeleton).toBeVisible({ visible: isLoading });

  for (const { colorScheme, viewport } of process.env.SINGLE_VARIANT ? VARIANTS.slice(-1) : VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await captureWhenStable(page, path.join(OUTPUT_DIRECTORY, `${colorScheme}-${viewport.width}`, `${name}.png`));
    if (viewport === SMALL_VIEWPORT) await expectNoSeriousViolations(page, `${colorScheme} ${name}`);
  }
  await annotateScreen(page, 'screen');
}

/** Audits a web page at desktop width in both themes, and saves all of it as screenshots/desktop/<name>.png. */
export async function saveDesktopScreenshot(page: Page, name: string) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoSeriousViolations(page, `desktop ${colorScheme} ${name}`);
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'desktop', `${name}.png`), fullPage: true });
}

export async function pressAndCapture(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await saveScreenshot(page, name);
}

/** Starts the app as `account`, opens the tab, and presses each row in turn. */
export async function openScreenPath(page: Page, account: Account, [tabLabel, ...rowTexts]: string[]) {
  await openApp(page, account);
  await openTab(page, tabLabel);
  for (const rowText of rowTexts) await findRow(page, rowText).click();
}

/** Opens a screen and saves its skeleton and its error, by stalling and then failing the requests to `urlPattern`. */
export async function saveRequestStates(
  page: Page,
  name: string,
  urlPattern: string | RegExp,
  openScreen: () => Promise<unknown>,
) {
  const stalledRoutes: Route[] = [];
  await page.route(urlPattern, (route) => void stalledRoutes.push(route));
  await openScreen();
  await saveScreenshot(page, `${name}-loading`, { isLoading: true });

  await page.route(urlPattern, failRequest);
  await Promise.all(stalledRoutes.map(failRequest));
  await expectText(page, 'Retry');
  await saveScreenshot(page, `${name}-error`);
  await annotateScreen(page, 'requestStates');

  await page.unroute(urlPattern);
  // A live event can refetch the query, and so remove the button, before it is pressed.
  const retryButton = findText(page, 'Retry').first();
  await expect(async () => {
    if (await retryButton.isVisible()) await retryButton.click({ timeout: RETRY_CLICK_TIMEOUT_MS });
  }).toPass();
}

/** Tells the coverage reporter which screen was captured. React Navigation sets the document title to its name. */
async function annotateScreen(page: Page, type: 'screen' | 'requestStates') {
  test.info().annotations.push({ type, description: await page.title() });
}

function failRequest(route: Route) {
  return route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
}

async function captureWhenStable(page: Page, outputPath: string) {
  let previous = await page.screenshot();
  await expect(async () => {
    const current = await page.screenshot({ path: outputPath, animations: 'disabled' });
    const isStable = current.equals(previous);
    previous = current;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [100] });
}

async function expectNoSeriousViolations(page: Page, label: string) {
  expect.soft(await listSeriousViolations(page), `accessibility violations in ${label}`).toEqual([]);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`);
}
