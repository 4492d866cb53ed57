import { expect, test } from '@playwright/test';

import { createAccount, getDateFromToday } from '../support/api';
import {
  confirmDialog,
  expectText,
  fillField,
  findRow,
  openApp,
  openTab,
  pickDate,
  pressButton,
  readDownload,
  selectOption,
} from '../support/app';
import { buildPdf } from '../support/files';
import { createOrganization } from '../support/organizations';
import { createCase, createTrainee, openMemberRecord, openTile } from '../support/professionalRecord';

test('a trainee logs a case', async ({ page }) => {
  const account = await createTrainee();
  await openApp(page, account);
  await openTab(page, 'Cases');
  await pressButton(page, 'Log your first case');
  await selectOption(page, 'Procedure', 'Cesarean delivery');
  await fillField(page, 'Hours', '1.25');
  await page.getByRole('radio', { name: 'Neuraxial' }).click();
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await selectOption(page, 'Patient age', '18 to 64');
  await page.getByRole('checkbox', { name: 'Spinal' }).click();
  await pressButton(page, 'Save');

  await expectText(page, 'Case saved');
  expect(await account.listItems('/case-logs')).toMatchObject([
    { date: getDateFromToday(0), procedureType: 'Cesarean delivery', asaClass: 2, hours: 1.25, techniques: ['spinal'] },
  ]);
});

test('a case that is repeated offline reaches the server on reconnect', async ({ page, context }) => {
  const account = await createAccount();
  await createCase(account);
  await openTile(page, account, 'Case log');
  await pressButton(page, 'Repeat last');
  await context.setOffline(true);
  await pressButton(page, 'Save');
  await expectText(page, 'Waiting to sync');

  await context.setOffline(false);

  await expect.poll(() => account.listItems('/case-logs')).toHaveLength(2);
});

test('the case log is exported as CSV', async ({ page }) => {
  const account = await createAccount();
  await createCase(account, { date: '2026-03-04' });
  await openTile(page, account, 'Case log');
  await pressButton(page, 'Export');

  const csv = await readDownload(page, () => pressButton(page, 'Share CSV'));

  expect(csv.toString()).toContain('2026-03-04,Intra-abdominal,General,3,No,65 and over,Primary,2.5');
});

test('a resume is saved to Documents as a one-page PDF', async ({ page }) => {
  const account = await createAccount();
  await openTile(page, account, 'Career');
  await pressButton(page, 'Add work or education');
  await findRow(page, 'Position').click();
  await fillField(page, 'Title', 'Staff CRNA');
  await fillField(page, 'Employer', 'Lakeside Anesthesia');
  await pickDate(page, 'Started', '2023-09-01');
  await pressButton(page, 'Save');
  await findRow(page, 'Your resume').click();

  await pressButton(page, 'Save to Documents');

  await expect
    .poll(() => account.listItems('/files'))
    .toMatchObject([{ name: 'Dana Whitfield resume.pdf', pageCount: 1 }]);
});

test('graduation leaves every record unchanged', async ({ page }) => {
  const account = await createTrainee();
  const transcript = await account.uploadDocument(await buildPdf(page, 'Transcript'));
  const fieldsByPath = {
    '/credentials': { category: 'transcript', title: 'Official transcript', fileIds: [transcript.id] },
    '/packets': { name: 'Portfolio', sections: ['case_totals'] },
    '/resumes': { headline: 'Student nurse anesthetist' },
    '/work-history': { title: 'ICU nurse', employer: 'Mercy Regional', start: '2020-06-01', end: '2023-12-31' },
    '/education': { degree: 'DNP', institution: 'Riverbend University', start: '2024-01-08' },
    '/expenses': { date: '2026-03-04', kind: 'expense', amountCents: 28500, taxCategory: 'Education' },
    '/milestones': { title: 'Take the SEE', doneOn: '2026-03-04' },
    '/target-sets': { standard: 'coa', minimums: [{ key: 'total', minimum: 700 }] },
  };
  await createCase(account);
  for (const [path, fields] of Object.entries(fieldsByPath)) await account.putRecord(path, fields);
  await expect.poll(() => account.listItems('/files')).toMatchObject([{ processingState: 'ready' }]);
  const listRecords = () =>
    Promise.all(['/case-logs', '/files', ...Object.keys(fieldsByPath)].map((path) => account.listItems(path)));
  const expected = await listRecords();
  await openApp(page, account);
  await openTab(page, 'Progress');

  await findRow(page, 'Graduate').click();
  await confirmDialog(page, 'Graduate');

  await expect.poll(() => account.sendRequest('GET', '/me')).toMatchObject({ accountType: 'provider' });
  expect(await listRecords()).toEqual(expected);
  await openTile(page, account, 'Case log');
  await expectText(page, 'Intra-abdominal');
});

test('a program assigns a milestone and sees it checked', async ({ page }) => {
  const program = await createOrganization({ type: 'program' });
  const trainee = await program.addMember(await createTrainee());
  await trainee.updateSharing({ sharesMilestones: true });
  await openMemberRecord(page, program.admin, 'Dana Whitfield');
  await findRow(page, 'Assign a milestone').click();
  await fillField(page, 'Milestone', 'Take the SEE');
  await pressButton(page, 'Assign');
  await expectText(page, 'Assigned to 1 trainee');

  await openApp(page, trainee.account);
  await openTab(page, 'Progress');
  await page.getByRole('checkbox', { name: 'Take the SEE' }).click();
  await expectText(page, '1 of 1');

  await openMemberRecord(page, program.admin, 'Dana Whitfield');
  await findRow(page, 'Milestones').click();
  await expectText(page, /^Done \w+\s\d+/);
});

test('a trainee shares the portfolio with the program', async ({ page }) => {
  const program = await createOrganization({ type: 'program' });
  const { account } = await program.addMember(await createTrainee());
  const transcript = await account.createCredential({ category: 'transcript', title: 'Official transcript' });
  await account.createCredential({ category: 'immunization', title: 'MMR' });
  await openApp(page, account);
  await openTab(page, 'Progress');

  await findRow(page, 'Share with your program').click();
  await pressButton(page, 'Share 1 credential');

  await expect.poll(() => account.listItems('/memberships')).toMatchObject([{ credentialIds: [transcript.id] }]);
});
