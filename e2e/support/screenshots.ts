import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

/** Saves screenshots/<theme>-<width>/<name>.png once the page has loaded and stopped moving, and audits the page. */
export async function saveScreenshot(page: Page, name: string, { isLoading = false } = {}) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(isLoading ? 1 : 0);
  const variant = test.info().project.name.replace('screenshots-', '');
  const outputPath = path.join(__dirname, '../../screenshots', variant, `${name}.png`);
  let previous = await page.screenshot();
  await expect(async () => {
    const current = await page.screenshot({ path: outputPath, animations: 'disabled' });
    const isStable = current.equals(previous);
    previous = current;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [100] });
  expect.soft(await listSeriousViolations(page), `accessibility violations in ${name}`).toEqual([]);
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
