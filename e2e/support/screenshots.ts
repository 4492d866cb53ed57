import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type Route, test } from '@playwright/test';

import { expectText, findText, pressButton } from './app';

export const SMALL_VIEWPORT = { width: 360, height: 780 };
const LARGE_VIEWPORT = { width: 430, height: 900 };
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
    const outputDirectory = path.join(__dirname, '../../screenshots', `${colorScheme}-${viewport.width}`);
    await captureWhenStable(page, path.join(outputDirectory, `${name}.png`));
    if (viewport === SMALL_VIEWPORT) {
      expect.soft(await listSeriousViolations(page), `accessibility violations in ${colorScheme} ${name}`).toEqual([]);
    }
  }
  // React Navigation sets the document title to the name of the focused screen.
  test.info().annotations.push({ type: 'screen', description: await page.title() });
}

export async function pressAndCapture(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await saveScreenshot(page, name);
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

  await page.unroute(urlPattern);
  // A live event can refetch the query, and so remove the button, before it is pressed.
  const retryButton = findText(page, 'Retry').first();
  await expect(async () => {
    if (await retryButton.isVisible()) await retryButton.click({ timeout: RETRY_CLICK_TIMEOUT_MS });
  }).toPass();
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

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`);
}
