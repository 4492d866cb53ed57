import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { createAccount, getDateFromToday, logIn } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pressButton, readDownload } from '../support/app';
import { createCase, openMemberRecord, openTile } from '../support/professionalRecord';
import { saveScreenshot } from '../support/screenshots';

/** Saves screenshots/<name>.pdf. It is the same in every theme and at every width. */
function savePdf(name: string, content: Buffer) {
  return writeFile(path.join(__dirname, '../../screenshots', `${name}.pdf`), content);
}

async function saveSharedPdf(page: Page, name: string) {
  await savePdf(name, await readDownload(page, () => pressButton(page, 'Share PDF')));
}

test('case log', async ({ page }) => {
  await openApp(page, await logIn('marcus@example.com'));
  await openTab(page, 'Cases');
  await expectText(page, 'Toward your targets');
  await saveScreenshot(page, 'cases');
  await pressButton(page, 'Repeat last');
  await saveScreenshot(page, 'cases-form');
  await findRow(page, 'Procedure: ').click();
  await saveScreenshot(page, 'cases-procedures');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Close');
  await findRow(page, 'Totals').click();
  await saveScreenshot(page, 'cases-totals');
  await pressButton(page, 'Back');
  await pressButton(page, 'See all case targets');
  await saveScreenshot(page, 'cases-targets');
  await pressButton(page, 'Edit targets');
  await saveScreenshot(page, 'cases-targets-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Export');
  await saveScreenshot(page, 'cases-export');
  await saveSharedPdf(page, 'case-log-long');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Neuraxial' }).click();
  await saveScreenshot(page, 'cases-filter');
  await pressButton(page, 'Apply');
  await saveScreenshot(page, 'cases-filtered');
});

test('progress', async ({ page }) => {
  await openApp(page, await logIn('marcus@example.com'));
  await openTab(page, 'Progress');
  await expectText(page, 'Next milestones');
  await saveScreenshot(page, 'progress');
  await pressButton(page, 'See all milestones');
  await saveScreenshot(page, 'progress-milestones');
  await findRow(page, 'Take the SEE').click();
  await saveScreenshot(page, 'progress-milestone-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await findRow(page, 'Graduate').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'progress-portfolio');
  await findRow(page, 'Start a portfolio packet').click();
  await saveScreenshot(page, 'progress-portfolio-packet');
});

test('continuing education', async ({ page }) => {
  await openTile(page, await logIn('dana@example.com'), 'Continuing education');
  await saveScreenshot(page, 'credits');
  await pressButton(page, 'Edit targets');
  await saveScreenshot(page, 'credits-targets-form');
});

test('career', async ({ page }) => {
  await openTile(page, await logIn('dana@example.com'), 'Career');
  await saveScreenshot(page, 'career');
  for (const [row, name] of [
    ['Resume details', 'details'],
    ['Staff CRNA', 'position'],
    ['day gap', 'gap'],
    ['DNP', 'education'],
  ]) {
    await findRow(page, row).click();
    await saveScreenshot(page, `career-${name}-form`);
    await pressButton(page, 'Close');
  }
  await findRow(page, 'Your resume').click();
  await saveScreenshot(page, 'career-resume');
  await saveSharedPdf(page, 'resume-short');
});

test('expenses', async ({ page }) => {
  await openTile(page, await logIn('dana@example.com'), 'Expenses');
  await saveScreenshot(page, 'expenses');
  await findRow(page, 'Tax summary').click();
  await saveScreenshot(page, 'expenses-tax-summary');
  await pressButton(page, 'Back');
  await findRow(page, 'Hotel').click();
  await saveScreenshot(page, 'expenses-form');
  await pressButton(page, 'Close');
  await page.getByRole('checkbox', { name: 'Still owed to you' }).click();
  await saveScreenshot(page, 'expenses-owed');
  await findRow(page, 'Mark all as repaid').click();
  await saveScreenshot(page, 'expenses-mark-repaid');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Log a trip or expense');
  await fillField(page, 'Miles', '120');
  await saveScreenshot(page, 'expenses-trip-form');
});

test('long expenses and credits', async ({ page }) => {
  const account = await createAccount();
  const date = getDateFromToday(0);
  const title = 'Ultrasound-guided regional anesthesia and point-of-care echocardiography workshop, San Antonio';
  await account.createCredential({ category: 'ceu', title, ceuHours: 127.25, creditType: 'class_a', issuedOn: date });
  await account.createCredential({ category: 'ceu', title, ceuHours: 2 });
  await account.putRecord('/expenses', {
    date,
    kind: 'expense',
    purpose: title,
    amountCents: 12_345_678,
    taxCategory: 'Professional services',
    reimbursable: true,
  });
  await openTile(page, account, 'Expenses');
  await saveScreenshot(page, 'expenses-long-text');
  await findRow(page, title).click();
  await saveScreenshot(page, 'expenses-form-long-text');
  await openTile(page, account, 'Continuing education');
  await saveScreenshot(page, 'credits-long-text');
});

test('a long career and procedure', async ({ page }) => {
  const account = await createAccount({ name: 'María Fernanda Nguyễn-Okonkwo' });
  await createCase(account, {
    procedureType: 'Robot-assisted laparoscopic pancreaticoduodenectomy with portal vein reconstruction',
    ageBand: 'months_3_to_2_years',
    emergency: true,
  });
  for (let year = 2004; year < 2026; year++) {
    await account.putRecord('/work-history', {
      title: 'Locum tenens nurse anesthetist, cardiothoracic and transplant services',
      employer: 'Sisters of Charity Regional Medical Center & Children’s Hospital',
      start: `${year}-01-01`,
      end: `${year}-12-31`,
      notes:
        'Covered four operating rooms, the catheterization laboratory and overnight obstetric call for a Level II trauma center\nPrecepted students',
    });
  }
  await openTile(page, account, 'Career');
  await saveScreenshot(page, 'career-long-text');
  await findRow(page, 'Your resume').click();
  await saveSharedPdf(page, 'resume-long');
  await openTile(page, account, 'Case log');
  await saveScreenshot(page, 'cases-long-text');
  await pressButton(page, 'Export');
  await saveSharedPdf(page, 'case-log-short');
});

test('a program’s view of a trainee', async ({ page }) => {
  await openMemberRecord(page, await logIn('program@example.com'), 'Marcus Ellery');
  await saveScreenshot(page, 'member-record');
  await findRow(page, 'Case totals').click();
  await saveScreenshot(page, 'member-record-case-totals');
  await pressButton(page, 'Back');
  await findRow(page, 'Milestones').click();
  await saveScreenshot(page, 'member-record-milestones');
  await pressButton(page, 'Assign a milestone');
  await saveScreenshot(page, 'member-record-assign-milestone');
});

test('an employer’s view of a resume', async ({ page }) => {
  await openMemberRecord(page, await logIn('admin@example.com'), 'Dana Whitfield');
  await findRow(page, 'Resume').click();
  await saveScreenshot(page, 'member-record-resume');
});

test('a portfolio', async ({ page }) => {
  const account = await logIn('marcus@example.com');
  await openApp(page, account);
  await expectText(page, 'Portfolio');
  await saveScreenshot(page, 'portfolio-wallet');
  const packet = await account.putRecord('/packets', {
    name: 'Professional portfolio',
    credentialIds: (await account.listItems('/credentials')).slice(0, 2).map(({ id }) => id),
    sections: ['summary', 'work_history', 'education', 'case_totals'],
  });
  const link = await account.sendRequest('POST', `/packets/${packet.id}/share-links`, { expiresInDays: 1 });
  await page.goto(link.url);
  await page.getByText('ASA class').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'portfolio-share-page');
  await savePdf('portfolio-packet', await (await page.request.get(`${link.url}/packet.pdf`)).body());
  await account.sendRequest('DELETE', `/packets/${packet.id}`);
});
