import { expect, test } from '@playwright/test';

import { createAccount, getDateFromToday } from '../support/api';
import {
  expectText,
  fillField,
  findRow,
  findText,
  openApp,
  pickDate,
  pickFile,
  pressButton,
  selectOption,
} from '../support/app';
import { buildPhoto } from '../support/files';

test('acceptance check 1: a new provider sees the empty wallet', async ({ page }) => {
  await openApp(page, await createAccount());

  await expectText(page, 'Your wallet is empty');
  await expect(page.getByRole('button', { name: 'Add your first credential' })).toBeVisible();
});

test('acceptance check 2: pins a license that expires in 45 days as expiring, with three reminders', async ({
  page,
}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Add your first credential');
  await selectOption(page, 'Title', 'APRN license');
  await pickDate(page, 'Expires', getDateFromToday(45));
  await pressButton(page, 'Save');

  await expectText(page, 'Needs attention');
  await expect(findRow(page, 'APRN license · TX')).toContainText(/In 45\sdays.*Expiring/);
  await findRow(page, 'APRN license · TX').click();
  const dayFormat = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' });
  const expectedDays = [30, 7, 0].map((daysBefore) => dayFormat.format(new Date(getDateFromToday(45 - daysBefore))));
  const pattern = expectedDays.map((day) => `${day}(, \\d{4})?`).join(' · ');
  // A row prints dates with no-break spaces.
  await expectText(page, new RegExp(`^${pattern.replaceAll(' ', '\\s')}$`));
});

test('acceptance check 3: shows a red chip on a credential that expired yesterday', async ({ page }) => {
  const account = await createAccount();
  await account.createCredential({ expiresOn: getDateFromToday(-1) });
  await openApp(page, account);

  await expect(findText(findRow(page, 'ACLS'), 'Expired')).toHaveCSS('color', 'rgb(185, 28, 28)');
});

test('a camera photo is attached as a JPEG', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await findRow(page, 'ACLS').click();
  await page.getByRole('switch', { name: 'Does not expire' }).click();
  await pickFile(page, 'Camera', await buildPhoto(page, 'Card'));
  await expectText(page, /^Photo .*\.jpg$/);
  await pressButton(page, 'Save');
  await expectText(page, 'Certifications');

  const [credential] = await account.listItems('/credentials');
  expect(await account.listItems('/files')).toMatchObject([{ id: credential.fileIds[0], mimeType: 'image/jpeg' }]);
});

test('renewing keeps the earlier version', async ({ page }) => {
  const account = await createAccount();
  await account.createCredential({ expiresOn: '2025-02-28' });
  await openApp(page, account);
  await findRow(page, 'ACLS').click();
  await pressButton(page, 'Renew');
  await pickDate(page, 'Expires', getDateFromToday(700));
  await pressButton(page, 'Save');
  await findRow(page, 'Earlier versions').click();

  await expectText(page, 'Feb 28, 2025');
});

test('an expiry date edited in Honolulu reads the same in Guam', async ({ browser }) => {
  const account = await createAccount();
  await account.createCredential({ expiresOn: '2031-01-15' });
  const honolulu = await browser.newPage({ timezoneId: 'Pacific/Honolulu' });
  await openApp(honolulu, account);
  await findRow(honolulu, 'ACLS').click();
  await pressButton(honolulu, 'Edit');
  await pickDate(honolulu, 'Expires', '2031-03-31');
  await fillField(honolulu, 'Number', 'A-42');
  await pressButton(honolulu, 'Save');
  await expectText(honolulu, 'A-42');

  const guam = await browser.newPage({ timezoneId: 'Pacific/Guam' });
  await openApp(guam, account);

  await expectText(guam, 'Expires Mar 31, 2031');
  await Promise.all([honolulu.close(), guam.close()]);
});
