import type { Page } from '@playwright/test';

import type { Account } from './api';
import { findRow, openApp, openTab, pressButton } from './app';
import { buildPdf, type TestFile } from './files';

export function buildCsv(name: string, lines: string[]): TestFile {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

export async function buildCertificate(page: Page, name: string, lines: string[]): Promise<TestFile> {
  return { ...(await buildPdf(page, lines.join('<br>'))), name };
}

/** Returns a one-page form of text fields. PDF readers rebuild the omitted cross-reference table. */
export function buildFillableForm(fieldNames: string[]): TestFile {
  const references = fieldNames.map((_, index) => `${index + 4} 0 R`).join(' ');
  const objects = [
    `/Type /Catalog /Pages 2 0 R /AcroForm << /Fields [${references}] >>`,
    '/Type /Pages /Kids [3 0 R] /Count 1',
    `/Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Annots [${references}]`,
    ...fieldNames.map(
      (name, index) => `/Subtype /Widget /FT /Tx /T (${name}) /Rect [50 ${700 - 40 * index} 300 ${720 - 40 * index}]`,
    ),
  ];
  const body = objects.map((entries, index) => `${index + 1} 0 obj\n<< ${entries} >>\nendobj\n`).join('');
  return {
    name: 'Mercy.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(`%PDF-1.7\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`),
  };
}

/** Starts from the empty wallet of a new account. */
export async function openImport(page: Page, account: Account, title: string) {
  await openApp(page, account);
  await findRow(page, 'Start from your files').click();
  await findRow(page, title).click();
}

export async function pickCertificates(page: Page, files: TestFile[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose PDFs')]);
  await chooser.setFiles(files);
}

export async function openRosterImport(page: Page, admin: Account) {
  await openApp(page, admin);
  await openTab(page, 'Roster');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Import a roster');
}
