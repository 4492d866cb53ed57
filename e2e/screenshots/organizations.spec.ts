import { type Page, test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { saveScreenshot } from '../support/screenshots';

function selectChip(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('the dashboard and the roster', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await expectText(page, 'Expirations ahead');
  await saveScreenshot(page, 'admin-dashboard');
  await pressButton(page, /^Switch workspace/);
  await saveScreenshot(page, 'admin-workspaces');
  await pressButton(page, 'Close sheet');
  await pressButton(page, /To review$/);
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await saveScreenshot(page, 'admin-review-queue');
  await pressButton(page, 'Reject');
  await saveScreenshot(page, 'admin-review-rejection');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite people');
  await saveScreenshot(page, 'admin-invite');
  await pressButton(page, 'Close');
  await pressButton(page, 'See all expirations');
  await saveScreenshot(page, 'admin-expirations');
  await openTab(page, 'Roster');
  await saveScreenshot(page, 'admin-roster');
  await pressButton(page, 'Filter');
  await saveScreenshot(page, 'admin-roster-filter');
});

test('member detail', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await openTab(page, 'Roster');
  await page.getByRole('searchbox').fill('dana');
  await findRow(page, 'Dana Whitfield').click();
  for (const tab of ['Credentials', 'Checklists', 'Files', 'Activity']) {
    await selectChip(page, tab);
    await saveScreenshot(page, `admin-member-${tab.toLowerCase()}`);
  }
  await pressButton(page, 'Build packet');
  await saveScreenshot(page, 'admin-member-packet-source');
});

test('the tools of an organization', async ({ page }) => {
  await openApp(page, await logIn('agency@example.com'));
  await openTab(page, 'More');
  for (const [tile, name] of [
    ['Vault', 'vault'],
    ['Facilities', 'facilities'],
    ['Export to Excel', 'reports'],
    ['Details and admins', 'settings'],
  ]) {
    await findRow(page, tile).click();
    await saveScreenshot(page, `admin-${name}`);
    await pressButton(page, 'Back');
  }
  await findRow(page, 'Sent for members').click();
  await saveScreenshot(page, 'admin-packets');
  await findRow(page, 'Hill Country Memorial packet').click();
  await saveScreenshot(page, 'admin-packet');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await findRow(page, 'Requirement sets').click();
  await saveScreenshot(page, 'admin-sets');
  await findRow(page, 'Locum requirements').click();
  await saveScreenshot(page, 'admin-set-editor');
  await findRow(page, 'APRN license').click();
  await saveScreenshot(page, 'admin-set-item');
});

test('a new organization', async ({ page }) => {
  const organization = await createOrganization({ name: 'Northern Panhandle Regional Anesthesia and Pain Associates' });
  await openApp(page, organization.admin);
  await expectText(page, 'Let’s get you set up');
  await saveScreenshot(page, 'admin-dashboard-new');
  await findRow(page, 'Add your facilities').click();
  await pressButton(page, 'Add a facility');
  await saveScreenshot(page, 'admin-facility-form');
  await pressButton(page, 'Close');
  await openTab(page, 'More');
  await saveScreenshot(page, 'admin-more');
  await findRow(page, 'Details and admins').click();
  await findRow(page, '60-day warning').click();
  await fillField(page, 'Organization name', 'Panhandle Anesthesia');
  await saveScreenshot(page, 'admin-organization-form');
});

test('a member’s side', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await expectText(page, /^Asked for by/);
  await saveScreenshot(page, 'membership-wallet');
  await findRow(page, 'ACLS').click();
  await findRow(page, 'Shared with').click();
  await saveScreenshot(page, 'membership-shared-with');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await findRow(page, 'Requirements').click();
  await saveScreenshot(page, 'membership-requirements');
  await pressButton(page, 'Back');
  await findRow(page, 'Organizations').click();
  await saveScreenshot(page, 'membership-list');
  await findRow(page, 'Lakeside Anesthesia').click();
  await saveScreenshot(page, 'membership-sharing');
});

test('joining and filling a packet', async ({ page }) => {
  const [organization, account] = await Promise.all([createOrganization(), createAccount()]);
  const set = await organization.createRequirementSet(['ACLS', 'BLS', 'NRP', 'PALS']);
  await organization.createFacility({ requirementSetId: set.id });
  await organization.sendRequest('POST', '/invitations', { emails: [account.session.user.email] });
  for (const title of ['ACLS', 'BLS', 'NRP', 'NBCRNA certification']) await account.createCredential({ title });
  await openApp(page, account);
  await pressButton(page, /^View invitation/);
  await saveScreenshot(page, 'membership-invitation');
  await pressButton(page, 'Accept');
  await expectText(page, 'Required');
  await saveScreenshot(page, 'membership-choice');
  await pressButton(page, 'Share 3 credentials');
  await expectText(page, 'Sharing is on');
  await pressButton(page, 'Back');
  await openTab(page, 'Packets');
  await pressButton(page, 'Build your first packet');
  await page.getByRole('radio', { name: 'Mercy Regional' }).click();
  await expectText(page, '3 of 4 filled from your wallet');
  await saveScreenshot(page, 'membership-packet');
});
