import { type Page, test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization, openMemberDetail } from '../support/organizations';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

function selectChip(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('the dashboard', async ({ page }) => {
  const admin = await logIn('admin@example.com');
  await saveRequestStates(page, 'admin-dashboard', /\/dashboard$/, () => openApp(page, admin));
  await expectText(page, 'Expirations ahead');
  await saveScreenshot(page, 'admin-dashboard');
  await page
    .getByRole('button', { name: /Expiring$/ })
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'admin-dashboard-attention');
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
  await pressButton(page, 'See all expirations');
  await saveScreenshot(page, 'admin-expirations');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite people');
  await saveScreenshot(page, 'admin-invite');
  await fillField(page, 'Email addresses', 'jo.alvarez@example.com\nlee.park@example');
  await pressButton(page, 'Send invitation');
  await saveScreenshot(page, 'admin-invite-errors');
});

test('the roster', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await saveRequestStates(page, 'admin-roster', /\/roster\?/, () => openTab(page, 'Roster'));
  await saveScreenshot(page, 'admin-roster');
  await pressButton(page, 'Filter');
  await saveScreenshot(page, 'admin-roster-filter');
  await selectChip(page, 'Resident');
  await pressButton(page, 'Apply');
  await expectText(page, 'No matches');
  await saveScreenshot(page, 'admin-roster-no-results');
  await pressButton(page, 'More actions');
  await saveScreenshot(page, 'admin-roster-menu');
  await findRow(page, 'Assign a checklist').click();
  await saveScreenshot(page, 'admin-assign-checklist');
});

test('member detail', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await openTab(page, 'Roster');
  await page.getByRole('searchbox').fill('dana');
  await findRow(page, 'Dana Whitfield').click();
  await saveScreenshot(page, 'admin-member-credentials');
  await findRow(page, 'DEA registration').click();
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await saveScreenshot(page, 'admin-member-credential');
  await pressButton(page, 'Back');
  for (const tab of ['Checklists', 'Files', 'Activity']) {
    await selectChip(page, tab);
    await saveScreenshot(page, `admin-member-${tab.toLowerCase()}`);
  }
  for (const [button, name] of [
    ['Assign', 'assign'],
    ['Build packet', 'packet-source'],
    ['More actions', 'menu'],
  ]) {
    await pressButton(page, button);
    await saveScreenshot(page, `admin-member-${name}`);
    await pressButton(page, 'Close sheet');
  }
});

test('a member with long names who then stops sharing', async ({ page }) => {
  const name = 'Alexandria Featherstonehaugh-Villanueva de la Cruz';
  const [organization, account] = await Promise.all([createOrganization(), createAccount({ name })]);
  const member = await organization.addMember(account);
  await organization.createFacilityRequiring(['ACLS', 'BLS', 'NRP', 'PALS'], {
    name: 'Our Lady of the Lake Regional Medical Center and Children’s Hospital',
  });
  await member.shareCredential({ title: 'Advanced Perioperative Transesophageal Echocardiography certification' });
  await openMemberDetail(page, organization, name);
  await saveScreenshot(page, 'admin-member-long-text');
  await findRow(page, 'Advanced Perioperative').click();
  await saveScreenshot(page, 'admin-member-credential-without-file');
  await pressButton(page, 'Back');
  await member.updateSharing({ shareConsent: false });
  await expectText(page, 'Their credentials appear here when they turn sharing on.');
  await saveScreenshot(page, 'admin-member-not-sharing');
  await pressButton(page, 'Build packet');
  await saveScreenshot(page, 'admin-member-packet-permission');
});
