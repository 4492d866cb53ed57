import { test } from '@playwright/test';

import { createAccount, getDateFromToday, logIn } from '../support/api';
import { expectText, findRow, openApp, openTab, pickFile, pressButton } from '../support/app';
import { buildPdf } from '../support/files';
import { buildCertificate, buildCsv, openImport, openRosterImport, pickCertificates } from '../support/imports';
import { createOrganization } from '../support/organizations';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

test('roster import', async ({ page }) => {
  const member = await createAccount();
  await openRosterImport(page, (await createOrganization()).admin);
  await saveScreenshot(page, 'imports-file');
  await pickFile(
    page,
    'Choose a file',
    buildCsv('Lakeside roster.csv', [
      'Name,Email,Phone,ACLS exp,TX APRN exp',
      `José Peña,jose@example.com,555-0142,${getDateFromToday(20)},${getDateFromToday(140)}`,
      `Lee Park,lee@example.com,,pending,${getDateFromToday(75)}`,
      'Ana Ruiz,ana.example.com',
      `Dana Whitfield,${member.session.user.email},,${getDateFromToday(45)},${getDateFromToday(200)}`,
    ]),
  );
  await expectText(page, 'Will be added');
  await saveScreenshot(page, 'imports-preview');
  await page.getByRole('checkbox', { name: 'Problem' }).click();
  await saveScreenshot(page, 'imports-problems');
  await findRow(page, 'columns matched').click();
  await saveScreenshot(page, 'imports-columns');
  await pressButton(page, 'Close');
  await pressButton(page, /^Add 3 invitations/);
  await expectText(page, 'Import complete');
  await saveScreenshot(page, 'imports-done');
  await pressButton(page, 'Done');
  await openTab(page, 'Dashboard');
  await pressButton(page, 'See all expirations');
  await saveScreenshot(page, 'imports-expirations');

  const [invitation] = await member.listItems('/memberships');
  await member.sendRequest('POST', `/memberships/${invitation.id}/accept`);
  await openApp(page, member);
  await pressButton(page, 'Review');
  await saveScreenshot(page, 'imports-offers');
  const declinedIds = (await member.listItems('/credential-offers')).map(({ id }: { id: string }) => id);
  await member.sendRequest('POST', '/credential-offers', { acceptedIds: [], declinedIds });
  // An answer from another device sends no live event, so a reconnection refetches the offers.
  await page.context().setOffline(true);
  await expectText(page, 'You’re offline.');
  await page.context().setOffline(false);
  await expectText(page, 'Nothing left to review');
  await saveScreenshot(page, 'imports-offers-empty');
});

test('case import', async ({ page }) => {
  const pickCases = (...rows: string[]) =>
    pickFile(page, 'Choose a file', buildCsv('Case export.csv', ['Date,Case,Type,ASA,Age', ...rows]));
  await openImport(page, await createAccount(), 'Import cases');
  await saveScreenshot(page, 'imports-cases-file');
  await saveRequestStates(page, 'imports-preview', '**/imports/*', () => pickCases('1/4/26,"CABG,GA,4,71', '1/5/26'));
  await expectText(page, 'Nothing was imported');
  await saveScreenshot(page, 'imports-unreadable');
  await pressButton(page, 'Choose another file');
  await pickCases('1/4/26,CABG,GA,7,adult');
  await expectText(page, 'Will be left out');
  await saveScreenshot(page, 'imports-nothing-new');
  await pressButton(page, 'Choose another file');
  await pickCases('31/1/26,CABG,GA,4,71');
  await expectText(page, 'Help us read this file');
  await saveScreenshot(page, 'imports-date-order');
});

test('a file that is being read', async ({ page }) => {
  await openImport(page, await createAccount(), 'Import cases');
  await page.route(/\/imports\/[\w-]+$/, async (route) => {
    const current = await (await route.fetch()).json();
    await route.fulfill({ json: { ...current, state: 'reading' } });
  });
  await pickFile(page, 'Choose a file', buildCsv('Case export.csv', ['Date,Case,Type,ASA,Age', '1/4/26,CABG,GA,4,71']));
  await expectText(page, /^Reading your file/);
  await saveScreenshot(page, 'imports-reading', { isLoading: true });
  await page.unrouteAll({ behavior: 'wait' });
});

test('reading certificates', async ({ page }) => {
  const license = await buildCertificate(page, 'Ohio license.pdf', [
    'Ohio Board of Nursing',
    'Registered Nurse',
    'License No. RN.404471',
    'Expires 10/31/2029',
  ]);
  const card = await buildCertificate(page, 'eCard.pdf', [
    'ACLS Provider',
    'Renew by 02/2029',
    'eCard code 255418803127',
  ]);
  const scan = await buildPdf(page, 'Scan 0042');
  await openImport(page, await createAccount(), 'Read certificates');
  await saveScreenshot(page, 'imports-drafts-empty');
  await pickCertificates(page, [license, card, scan]);
  await expectText(page, /^Nothing to suggest/);
  await expectText(page, 'RN license · OH');
  await saveScreenshot(page, 'imports-drafts');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'imports-start');
  await openTab(page, 'Wallet');
  await pressButton(page, 'Add your first credential');
  await pickFile(page, 'Files', license);
  await findRow(page, 'Fill empty fields').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'imports-suggestions');
});

test('applications', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'More');
  await findRow(page, 'Applications').click();
  await saveScreenshot(page, 'imports-applications');
  await findRow(page, 'Mercy application').click();
  await expectText(page, /fields filled$/);
  await saveScreenshot(page, 'imports-application-form');
  await findRow(page, 'State license number').click();
  await findRow(page, 'The field on page 1').waitFor();
  await saveScreenshot(page, 'imports-application-field');
});

test('an application without fields', async ({ page }) => {
  await openImport(page, await createAccount(), 'Fill an application');
  await pickFile(page, 'Choose a PDF', await buildPdf(page, 'Scanned application'));
  await expectText(page, /has no fields/);
  await saveScreenshot(page, 'imports-application-no-fields');
});
