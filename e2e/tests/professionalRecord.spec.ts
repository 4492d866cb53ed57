import { expect, test } from '@playwright/test';

import { createAccount, getDateFromToday } from '../support/api';
import {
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
import { createCase, openTile } from '../support/professionalRecord';

function createTrainee() {
  return createAccount({ accountType: 'trainee', profession: 'srna' });
}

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
