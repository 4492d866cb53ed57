import type { Page } from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Prints a one-page PDF with the browser. */
export async function buildPdf(page: Page, title: string): Promise<TestFile> {
  return {
    name: `${title}.pdf`,
    mimeType: 'application/pdf',
    buffer: await renderTitle(page, title, (sheet) => sheet.pdf()),
  };
}

export async function buildPhoto(page: Page, title: string): Promise<TestFile> {
  const buffer = await renderTitle(page, title, (sheet) => sheet.screenshot({ type: 'png' }));
  return { name: `${title}.png`, mimeType: 'image/png', buffer };
}

async function renderTitle(page: Page, title: string, capture: (sheet: Page) => Promise<Buffer>) {
  const sheet = await page.context().newPage();
  await sheet.setContent(`<h1>${title}</h1>`);
  const buffer = await capture(sheet);
  await sheet.close();
  return buffer;
}
