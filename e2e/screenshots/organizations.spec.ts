import { type Page, test } from '@playwright/test';

import { logIn } from '../support/api';
import { confirmDialog, expectText, fillField, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

async function openMoreTab(page: Page, email: string) {
  await openApp(page, await logIn(email));
  await openTab(page, 'More');
}

test('the vault and the reports', async ({ page }) => {
  await openMoreTab(page, 'agency@example.com');
  await saveRequestStates(page, 'admin-vault', /organizations\/.*\/files\?/, () => findRow(page, 'Vault').click());
  await saveScreenshot(page, 'admin-vault');
  await findRow(page, '.pdf').click();
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await saveScreenshot(page, 'admin-vault-file');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('passport');
  await expectText(page, 'No matches');
  await saveScreenshot(page, 'admin-vault-no-results');
  await pressButton(page, 'Back');
  for (const [tile, name] of [
    ['Export to Excel', 'reports'],
    ['Who did what', 'activity'],
  ]) {
    await findRow(page, tile).click();
    await saveScreenshot(page, `admin-${name}`);
    await pressButton(page, 'Back');
  }
  await findRow(page, 'Sent for members').click();
  await saveScreenshot(page, 'admin-packets');
  await findRow(page, 'Hill Country Memorial packet').click();
  await saveScreenshot(page, 'admin-packet');
});

test('facilities and requirement sets', async ({ page }) => {
  await openMoreTab(page, 'agency@example.com');
  await findRow(page, 'Facilities').click();
  await saveScreenshot(page, 'admin-facilities');
  await findRow(page, 'Front Range Medical').click();
  await saveScreenshot(page, 'admin-facility-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await findRow(page, 'Requirement sets').click();
  await saveScreenshot(page, 'admin-sets');
  await findRow(page, 'Locum requirements').click();
  await saveScreenshot(page, 'admin-set-editor');
  await findRow(page, 'APRN license').click();
  await saveScreenshot(page, 'admin-set-item');
});

test('settings and ownership', async ({ page }) => {
  await openMoreTab(page, 'admin@example.com');
  await findRow(page, 'Details and admins').click();
  await saveScreenshot(page, 'admin-settings');
  await findRow(page, 'Invitations').click();
  await saveScreenshot(page, 'admin-people');
  await findRow(page, 'kim.tran@example.com').click();
  await saveScreenshot(page, 'admin-member-invited');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await findRow(page, 'Transfer ownership').click();
  await saveScreenshot(page, 'admin-transfer');
  await page.getByRole('radio', { name: 'Aisha Rahman' }).click();
  await saveScreenshot(page, 'admin-transfer-confirmation');
  await confirmDialog(page, 'Cancel');
  await findRow(page, 'Close organization').click();
  await saveScreenshot(page, 'admin-closure');
  await fillField(page, 'Type CLOSE to confirm', 'CLOSE');
  await pressButton(page, 'Close for good');
  await expectText(page, /^Some hours aren’t approved/);
  await saveScreenshot(page, 'admin-closure-refused');
});

test('a new organization', async ({ page }) => {
  const organization = await createOrganization({ name: 'Northern Panhandle Regional Anesthesia and Pain Associates' });
  await openApp(page, organization.admin);
  await expectText(page, 'Let’s get you set up');
  await saveScreenshot(page, 'admin-dashboard-new');
  await pressButton(page, '0 To review');
  await saveScreenshot(page, 'admin-review-queue-empty');
  await pressButton(page, 'Done');
  await findRow(page, 'Add your facilities').click();
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'admin-facility-form-errors');
  await pressButton(page, 'Close');
  await openTab(page, 'Roster');
  await saveScreenshot(page, 'admin-roster-empty');
  await openTab(page, 'More');
  await saveScreenshot(page, 'admin-more');
  for (const [tile, name] of [
    ['Every document', 'vault'],
    ['Sent for members', 'packets'],
    ['Where people work', 'facilities'],
    ['Requirement sets', 'sets'],
  ]) {
    await findRow(page, tile).click();
    await saveScreenshot(page, `admin-${name}-empty`);
    await pressButton(page, 'Back');
  }
  await findRow(page, 'Details and admins').click();
  await findRow(page, '60-day warning').click();
  await saveScreenshot(page, 'admin-organization-form');
});
