import { expect, test } from '@playwright/test';

import { generateEmail, waitForCode } from '../support/api';
import {
  confirmDialog,
  expectText,
  fillField,
  findRow,
  findText,
  openApp,
  openTab,
  pressButton,
  readDownload,
  selectOption,
} from '../support/app';
import { createOrganizationWithMember, openMemberDetail } from '../support/organizations';

test('acceptance check 7: flags the missing item', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await organization.createRequirementSet(['ACLS', 'BLS', 'NRP', 'PALS']);
  for (const title of ['ACLS', 'bls', 'NRP']) await member.account.createCredential({ title });
  await openApp(page, member.account);
  await openTab(page, 'Packets');

  await pressButton(page, 'Build your first packet');
  await page.getByRole('radio', { name: 'CRNA requirements' }).click();

  await expectText(page, '3 of 4 filled from your wallet');
  await expectText(page, 'Missing');
  await expectText(page, 'PALS');
  expect((await member.account.listItems('/packets'))[0].credentialIds).toHaveLength(3);
});

test('acceptance check 11: turning consent off empties the member detail', async ({ page, browser }) => {
  const { organization, member } = await createOrganizationWithMember();
  await member.shareCredential();
  await openMemberDetail(page, organization);
  await expectText(page, 'ACLS');
  await pressButton(page, 'Back');

  const memberPage = await browser.newPage();
  await openApp(memberPage, member.account);
  await openTab(memberPage, 'More');
  await findRow(memberPage, 'Organizations').click();
  await findRow(memberPage, 'Lakeside Anesthesia').click();
  await memberPage.getByRole('switch', { name: 'Share with this organization' }).click();
  await confirmDialog(memberPage, 'Stop sharing');
  await expectText(memberPage, 'Sharing turned off');
  await findRow(page, 'Dana Whitfield').click();

  await expectText(page, 'Their credentials appear here when they turn sharing on.');
  await expect(findText(page, 'ACLS')).toHaveCount(0);
});

test('an agency admin has a facility’s packet link in 5 taps', async ({ page, request }) => {
  const { organization: agency, member } = await createOrganizationWithMember({ type: 'agency' });
  await agency.createFacilityRequiring(['ACLS']);
  await member.shareCredential();
  await member.updateSharing({ allowsPackets: true });
  await openMemberDetail(page, agency);

  await pressButton(page, 'Build packet');
  await page.getByRole('radio', { name: 'Mercy Regional' }).click();
  await pressButton(page, 'Create link');
  await pressButton(page.getByRole('dialog'), 'Create link');
  await pressButton(page, 'Copy link');

  await expectText(page, 'Link copied');
  await expect(await request.get(await page.evaluate(() => navigator.clipboard.readText()))).toBeOK();
});

test('an admin signs up and completes the setup steps', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await page.getByRole('radio', { name: 'Organization admin' }).click();
  await fillField(page, 'Email', email);
  await pressButton(page, 'Continue');
  await page
    .getByLabel('Code digit')
    .first()
    .fill(await waitForCode(email));
  await fillField(page, 'Your name', 'Alex Rivera');
  await fillField(page, 'Organization name', 'Lakeside Anesthesia');
  await pressButton(page, 'Open my dashboard');

  await findRow(page, 'Say what you require').click();
  await findRow(page, 'CRNA requirements').click();
  await pressButton(page, 'Save set');
  await pressButton(page, 'Back');
  await findRow(page, 'Add your facilities').click();
  await fillField(page, 'Name', 'Mercy Regional');
  await selectOption(page, 'State', 'Alabama');
  await pressButton(page, 'Save');
  await findRow(page, 'Invite your people').click();
  await fillField(page, 'Email addresses', `${generateEmail()}\nDana <${generateEmail()}>`);
  await pressButton(page, 'Send 2 invitations');

  await expectText(page, /^3 of 3 steps done/);
});

test('a member adds a missing item and shares it', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await organization.assignChecklist(member, ['PALS']);
  await openApp(page, member.account);

  await findRow(page, 'Asked for by Lakeside Anesthesia').click();
  await page.getByRole('switch', { name: 'Does not expire' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Review');
  await pressButton(page, 'Share');

  await expectText(page, 'Submitted');
  expect((await organization.sendRequest('GET', '/reviews')).items).toMatchObject([{ title: 'PALS' }]);
});

test('a rejection and a waiver appear in the compliance report', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await organization.createRequirementSet(['ACLS', 'PALS']);
  await member.shareCredential();
  await openMemberDetail(page, organization);
  await pressButton(page, 'Reject');
  await fillField(page, 'Reason', 'The scan is cut off');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Assign');
  await findRow(page, 'A checklist').click();
  await selectOption(page, 'Checklist', 'CRNA requirements');
  await pressButton(page, 'Assign');
  await page.getByRole('radio', { name: 'Checklists' }).click();
  await findRow(page, 'PALS').click();
  await findRow(page, 'Waive this item').click();
  await fillField(page, 'Reason', 'Adults only');
  await pressButton(page, 'Waive');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await pressButton(page, 'Reports');

  const report = String(await readDownload(page, () => pressButton(page, 'Export compliance')));

  expect(report).toContain('ACLS,Rejected,ACLS,,The scan is cut off');
  expect(report).toContain('PALS,Waived,,,Adults only');
});
