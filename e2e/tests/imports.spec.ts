import { expect, test } from '@playwright/test';

import { createAccount, generateEmail, getDateFromToday } from '../support/api';
import { expectText, fillField, findRow, openTab, pickFile, pressButton, selectOption } from '../support/app';
import {
  buildCertificate,
  buildCsv,
  buildFillableForm,
  openImport,
  openRosterImport,
  pickCertificates,
} from '../support/imports';
import { createOrganization } from '../support/organizations';

test('a remapped spreadsheet reaches the wallet', async ({ page }) => {
  await openImport(page, await createAccount(), 'Import credentials');
  await pickFile(
    page,
    'Choose a file',
    buildCsv('Mine.csv', ['My cards', '', 'What;State;Exp', 'rn license;Texas;3/31/2098']),
  );
  await pressButton(page, 'Match columns');
  await selectOption(page, 'What', 'Credential');
  await pressButton(page, 'Update preview');
  await pressButton(page, 'Add 1 credential');
  await pressButton(page, 'Done');
  await openTab(page, 'Wallet');

  await expect(findRow(page, 'RN license · TX')).toContainText('Expires Mar 31, 2098');
});

test('an imported case reaches the case log', async ({ page }) => {
  const account = await createAccount();
  await openImport(page, account, 'Import cases');
  await pickFile(
    page,
    'Choose a file',
    buildCsv('Cases.csv', ['Date,Procedure,Type,ASA,Age', '1/4/2026,CABG,GA,III E,71']),
  );
  await pressButton(page, 'Add 1 case');
  await expectText(page, 'Added 1 case.');

  expect(await account.listItems('/case-logs')).toMatchObject([{ date: '2026-01-04', asaClass: 3, emergency: true }]);
});

test('a roster’s dates show under expirations, marked as imported', async ({ page }) => {
  await openRosterImport(page, (await createOrganization()).admin);
  await pickFile(
    page,
    'Choose a file',
    buildCsv('Roster.csv', ['Name,Email,ACLS exp', `José Peña,${generateEmail()},${getDateFromToday(20)}`]),
  );
  await pressButton(page, 'Add 1 invitation and 1 credential');
  await pressButton(page, 'Done');
  await openTab(page, 'Dashboard');
  await pressButton(page, 'See all expirations');

  await expect(findRow(page, 'José Peña')).toContainText('Imported');
});

test('several certificates become drafts, and only the confirmed one is saved', async ({ page }) => {
  const account = await createAccount();
  const license = await buildCertificate(page, 'a.pdf', [
    'Ohio Board of Nursing',
    'Registered Nurse',
    'License No. 004471',
    'Expires 10/31/2098',
  ]);
  const card = await buildCertificate(page, 'b.pdf', ['ACLS Provider', 'Renew by 02/2098']);
  await openImport(page, account, 'Read certificates');
  await pickCertificates(page, [license, card]);
  await findRow(page, 'RN license · OH').click();
  await pressButton(page, 'Save');

  await expectText(page, 'Credential added');
  await expectText(page, 'Expires Feb 28, 2098');
  expect(await account.listItems('/credentials')).toMatchObject([
    { title: 'RN license', state: 'OH', number: '004471', expiresOn: '2098-10-31' },
  ]);
});

test('an application is filled and its answers are remembered', async ({ page }) => {
  await openImport(page, await createAccount(), 'Fill an application');
  await pickFile(page, 'Choose a PDF', buildFillableForm(['Last name', 'Home address']));
  await expectText(page, 'Whitfield');
  await findRow(page, 'Home address').click();
  await fillField(page, 'Answer', '12 Elm St');
  await pressButton(page, 'Done');
  await pressButton(page, 'Create filled PDF');

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await pressButton(page, 'Back');
  await findRow(page, 'Mercy.pdf').click();
  await expectText(page, '12 Elm St');
});
