import { test } from '@playwright/test';

import { createAccount, getDateFromToday } from '../support/api';
import { expectText, findRow, openApp, openTab, pickFile, pressButton } from '../support/app';
import { buildPhoto } from '../support/files';
import { editCredentialNumber, openSetting, restartOffline } from '../support/offline';
import { saveScreenshot } from '../support/screenshots';

test('offline changes and the Sync screen', async ({ page }) => {
  const account = await createAccount();
  const acls = await account.createCredential({ expiresOn: getDateFromToday(45) });
  await account.createCredential({ category: 'immunization', title: 'TB screening', expiresOn: getDateFromToday(-1) });
  for (const title of ['APRN license', 'RN license']) {
    await account.createCredential({ category: 'license', title, state: 'TX', expiresOn: getDateFromToday(440) });
  }
  await openApp(page, account);
  await openSetting(page, 'Sync');
  await expectText(page, /open without signal/);
  await saveScreenshot(page, 'offline-sync-empty');

  await page.reload();
  await expectText(page, 'Needs attention');
  await page.context().setOffline(true);
  await editCredentialNumber(page, 'ACLS', '2701-4482');
  await findRow(page, 'APRN license').click();
  await pressButton(page, 'Edit');
  await pickFile(page, 'Photos', await buildPhoto(page, 'License front'));
  await findRow(page, 'Waiting to sync').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'offline-form');
  await pressButton(page, 'Save');
  await expectText(page, 'Renew');
  await restartOffline(page);
  await saveScreenshot(page, 'offline-wallet');
  await openTab(page, 'Packets');
  await saveScreenshot(page, 'offline-online-only');
  await pressButton(page, 'View unsynced changes');
  await saveScreenshot(page, 'offline-sync-pending');

  const otherEdit = { ...acls, number: '2701-4428', expiresOn: getDateFromToday(50), updatedAt: new Date() };
  await account.sendRequest('PUT', `/credentials/${acls.id}`, otherEdit);
  const detail = 'This file would put you over your 2 GB of storage. Delete documents you no longer need.';
  await page.route('**/files', (route) => route.fulfill({ status: 413, json: { code: 'quota_exceeded', detail } }));
  await page.context().setOffline(false);
  await expectText(page, 'Not synced');
  await saveScreenshot(page, 'offline-sync-review');
  await findRow(page, 'Not synced').click();
  await saveScreenshot(page, 'offline-sync-failed');
  await pressButton(page, 'Close sheet');
  await findRow(page, 'Overwritten').click();
  await expectText(page, '2701-4428');
  await saveScreenshot(page, 'offline-sync-overwritten');
});

test('the app lock', async ({ page }) => {
  await openApp(page, await createAccount());
  await openSetting(page, 'App lock');
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch', { name: 'Lock Capnora' }).click();
  await expectText(page, 'When to lock');
  await saveScreenshot(page, 'offline-lock-settings');
  await page.reload();
  await expectText(page, 'Capnora is locked');
  await saveScreenshot(page, 'offline-locked');
});
