import { test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { confirmDialog, expectText, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization, createOrganizationWithMember } from '../support/organizations';
import { saveScreenshot } from '../support/screenshots';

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
  await findRow(page, 'Not on file').click();
  await saveScreenshot(page, 'membership-hand-pick');
  await pressButton(page, 'Close sheet');
  await pressButton(page, 'Back');
  await findRow(page, 'Organizations').click();
  await saveScreenshot(page, 'membership-list');
  await findRow(page, 'Lakeside Anesthesia').click();
  await saveScreenshot(page, 'membership-sharing');
  await page.getByRole('switch', { name: 'Share with this organization' }).click();
  await saveScreenshot(page, 'membership-withdrawal');
  await confirmDialog(page, 'Cancel');
  await findRow(page, 'Access history').click();
  await saveScreenshot(page, 'membership-access-history');
  await page.getByRole('radio', { name: 'All activity' }).click();
  await saveScreenshot(page, 'membership-access-history-all');
});

test('a checklist that the wallet can fill', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await organization.assignChecklist(member, ['PALS', 'ACLS', 'BLS']);
  for (const title of ['ACLS', 'BLS']) await member.account.createCredential({ title });
  await openApp(page, member.account);
  await pressButton(page, 'Review');
  await saveScreenshot(page, 'membership-requirements-unshared');
  await pressButton(page, 'Share all');
  await pressButton(page, 'Share 2 credentials');
  await expectText(page, 'Submitted');
  await saveScreenshot(page, 'membership-requirements-submitted');
});

test('a user without an organization', async ({ page }) => {
  await openApp(page, await createAccount());
  await openTab(page, 'More');
  await findRow(page, 'Requirements').click();
  await saveScreenshot(page, 'membership-requirements-empty');
  await pressButton(page, 'See my organizations');
  await saveScreenshot(page, 'membership-list-empty');
  await findRow(page, 'Set up an organization').click();
  await pressButton(page, 'Create organization');
  await saveScreenshot(page, 'membership-new-organization-errors');
});

test('joining and filling a packet', async ({ page }) => {
  const [organization, account] = await Promise.all([createOrganization(), createAccount()]);
  await organization.createFacilityRequiring(['ACLS', 'BLS', 'NRP', 'PALS']);
  await organization.inviteAccount(account);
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
