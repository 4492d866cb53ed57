import type { Page } from '@playwright/test';

/** Writes a row of loops on the signature pad with touch input, which would scroll the page if the pad let it. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.click({ trial: true });
  const { x, y, width, height } = await pad.evaluate((element) => element.getBoundingClientRect().toJSON());
  const session = await page.context().newCDPSession(page);
  const sampleCount = 60;
  for (let index = 0; index <= sampleCount; index++) {
    const progress = index / sampleCount;
    const angle = 11 * Math.PI * progress;
    const point = {
      x: x + width * (0.12 + 0.74 * progress + 0.06 * Math.sin(angle)),
      y: y + height * (0.55 + (0.36 - 0.26 * progress) * Math.cos(angle)),
    };
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('img', { name: 'Signature pad, signed' }).waitFor();
}
