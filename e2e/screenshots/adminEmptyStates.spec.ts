import { test } from '@playwright/test';

import { getDateFromToday } from '../support/api';
import { expectText, findRow, pressButton } from '../support/app';
import { createAttestation, createPlan } from '../support/forms';
import { createOrganization, createOrganizationWithMember } from '../support/organizations';
import { openScreenPath, saveScreenshot } from '../support/screenshots';

test('the roster’s forms in a new organization', async ({ page }) => {
  await openScreenPath(page, (await createOrganization({ type: 'program' })).admin, ['Roster']);
  for (const { action, name, emptyText } of [
    { action: 'Assign a checklist', name: 'admin-assign-checklist', emptyText: 'No requirement sets yet' },
    { action: 'Start onboarding', name: 'onboarding-start', emptyText: 'No plans yet' },
    { action: 'Send an announcement', name: 'messages-announcement', emptyText: 'No members yet' },
    { action: 'Assign a milestone', name: 'member-record-assign-milestone', emptyText: 'No members yet' },
  ]) {
    await pressButton(page, 'More actions');
    await findRow(page, action).click();
    await expectText(page, emptyText);
    await saveScreenshot(page, `${name}-empty`);
    await pressButton(page, 'Close');
  }
});

test('people', async ({ page }) => {
  await openScreenPath(page, (await createOrganization()).admin, ['More', 'Details and admins', 'Invitations']);
  await expectText(page, 'No open invitations');
  await saveScreenshot(page, 'admin-people-empty');
  await page.getByRole('radio', { name: 'Former members' }).click();
  await expectText(page, 'Nobody has left');
  await saveScreenshot(page, 'admin-people-former-empty');
  await page.getByRole('radio', { name: 'Admins' }).click();
  await page.getByRole('searchbox').fill('Morgan');
  await expectText(page, 'No matches');
  await saveScreenshot(page, 'admin-people-no-results');
});

test('people without credentials to show', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await member.account.sendRequest('DELETE', `/memberships/${member.id}`);
  await openScreenPath(page, organization.admin, ['More', 'Details and admins', 'Invitations']);
  for (const { group, person, name, emptyText } of [
    { group: 'Admins', person: 'Alex Rivera', name: 'admin-member-nonclinical', emptyText: 'No credentials needed' },
    { group: 'Former members', person: 'Dana Whitfield', name: 'admin-member-former', emptyText: 'Sharing has ended' },
  ]) {
    await page.getByRole('radio', { name: group }).click();
    await findRow(page, person).click();
    await expectText(page, emptyText);
    await saveScreenshot(page, name);
    await pressButton(page, 'Back');
  }
});

test('a search for recipients without results', async ({ page }) => {
  const { organization } = await createOrganizationWithMember();
  await openScreenPath(page, organization.admin, ['Roster', 'More actions', 'Send an announcement']);
  await page.getByRole('searchbox', { name: 'Search people' }).fill('Morgan');
  await findRow(page, 'Show everything').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'messages-announcement-no-results');
});

test('a plan that nobody has started, and no past assignments', async ({ page }) => {
  const organization = await createOrganization();
  await createPlan(organization, { name: 'New clinician', templateIds: [(await createAttestation(organization)).id] });
  await openScreenPath(page, organization.admin, ['More', 'Plans and progress']);
  await expectText(page, 'No one is onboarding');
  await saveScreenshot(page, 'onboarding-pipeline-not-started');
  await pressButton(page, 'Back');
  await findRow(page, 'Who is placed where').click();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expectText(page, 'No past assignments');
  await saveScreenshot(page, 'assignments-past-empty');
});

test('expirations after the last one is withdrawn', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await member.shareCredential({ expiresOn: getDateFromToday(45) });
  await openScreenPath(page, organization.admin, ['Dashboard', 'See all expirations']);
  await expectText(page, /^ACLS\s· /);
  await member.updateSharing({ shareConsent: false });
  await expectText(page, 'Nothing is expiring');
  await saveScreenshot(page, 'admin-expirations-empty');
});
