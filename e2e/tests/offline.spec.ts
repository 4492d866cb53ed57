import { expect, type Page, test } from '@playwright/test';

import { createAccount } from '../support/api';
import {
  confirmDialog,
  expectText,
  findRow,
  findText,
  openApp,
  pickFile,
  pressButton,
  selectOption,
} from '../support/app';
import { buildPdf, buildPhoto } from '../support/files';
import { editCredentialNumber, openSetting, restartOffline } from '../support/offline';

async function openWalletOffline(page: Page) {
  const account = await createAccount();
  const credential = await account.createCredential();
  await openApp(page, account);
  await expectText(page, 'Certifications');
  await page.context().setOffline(true);
  await expectText(page, 'You’re offline.');
  return { account, credential };
}

test('acceptance check 12: shows the cached wallet offline and queues a new credential', async ({ page }) => {
  const { account } = await openWalletOffline(page);
  await pressButton(page, 'Add credential');
  await selectOption(page, 'Title', 'PALS');
  await page.getByRole('switch', { name: 'Does not expire' }).click();
  await pickFile(page, 'Camera', await buildPhoto(page, 'Card'));
  await expectText(page, 'Waiting to sync');
  await pressButton(page, 'Save');
  await expectText(page, 'Certifications');

  await restartOffline(page);

  await expect(findRow(page, 'ACLS')).toContainText('Valid');
  await expect(findRow(page, 'PALS')).toContainText('Waiting to sync');
  expect(await account.listItems('/credentials')).toHaveLength(1);

  await page.context().setOffline(false);

  await expect(findRow(page, 'PALS')).not.toContainText('Waiting to sync');
  await expect(findText(page, 'You’re offline.')).toHaveCount(0);
  const added = (await account.listItems('/credentials')).find(({ title }) => title === 'PALS');
  expect(await account.listItems('/files')).toMatchObject([{ id: added.fileIds[0], mimeType: 'image/jpeg' }]);
});

test('an attachment that was never opened can be viewed after a cold start offline', async ({ page }) => {
  const account = await createAccount();
  const document = await account.uploadDocument(await buildPdf(page, 'Card'));
  await account.createCredential({ fileIds: [document.id] });
  await openApp(page, account);
  await page.waitForResponse(`**/files/${document.id}/pages/1`);
  await openSetting(page, 'Sync');
  await expectText(page, /open without signal/);
  await restartOffline(page);

  await findRow(page, 'ACLS').click();
  await findRow(page, 'Card.pdf').click();

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('an edit that another device overwrote can be reapplied', async ({ page }) => {
  const { account, credential } = await openWalletOffline(page);
  await editCredentialNumber(page, 'ACLS', 'PHONE-1');
  await account.sendRequest('PUT', `/credentials/${credential.id}`, {
    ...credential,
    number: 'TABLET-2',
    updatedAt: new Date(),
  });
  await page.context().setOffline(false);
  await expectText(page, '1 change needs your review.');
  await pressButton(page, 'View unsynced changes');
  await findRow(page, 'Overwritten').click();

  await pressButton(page, 'Reapply this edit');

  await expectText(page, 'Nothing waiting to sync');
  expect(await account.listItems('/credentials')).toMatchObject([{ number: 'PHONE-1', versionNumber: 1 }]);
});

test('another device’s edit that the queue overwrote can be reapplied', async ({ page }) => {
  const { account, credential } = await openWalletOffline(page);
  await account.sendRequest('PUT', `/credentials/${credential.id}`, {
    ...credential,
    number: 'TABLET-1',
    updatedAt: new Date(),
  });
  await editCredentialNumber(page, 'ACLS', 'PHONE-2');
  await pressButton(page, 'View unsynced changes');
  await page.context().setOffline(false);
  await findRow(page, 'Overwritten').click();

  await pressButton(page, 'Reapply this edit');

  await expectText(page, 'Nothing waiting to sync');
  expect(await account.listItems('/credentials')).toMatchObject([{ number: 'TABLET-1', versionNumber: 1 }]);
});

test('an edit of a credential that was deleted elsewhere can be added again', async ({ page }) => {
  const { account, credential } = await openWalletOffline(page);
  await editCredentialNumber(page, 'ACLS', 'PHONE-1');
  await account.sendRequest('DELETE', `/credentials/${credential.id}`);
  await pressButton(page, 'View unsynced changes');
  await page.context().setOffline(false);
  await findRow(page, 'Deleted').click();

  await pressButton(page, 'Add again as new');

  await expectText(page, 'Nothing waiting to sync');
  expect(await account.listItems('/credentials')).toMatchObject([{ number: 'PHONE-1' }]);
});

test('signing out warns about an unsent change, then erases the device’s data', async ({ page }) => {
  const { account } = await openWalletOffline(page);
  await editCredentialNumber(page, 'ACLS', 'PHONE-1');
  await openSetting(page, 'Sign out');
  await expectText(page, 'Sign out and lose 1 change?');

  await confirmDialog(page, 'Sign out anyway');

  await expectText(page, 'Create an account');
  const storedKeys = await page.evaluate(async () => [
    ...Object.keys(localStorage),
    ...(await (await caches.open('blobs')).keys()).map(({ url }) => url),
  ]);
  expect(storedKeys.filter((key) => key.includes(account.session.user.id))).toEqual([]);
});
