import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { getDateFromToday, logIn } from '../support/api';
import { expectText, openApp } from '../support/app';
import { buildPdf } from '../support/files';
import { createOrganization, createOrganizationWithMember, openMemberDetail } from '../support/organizations';
import { createShift } from '../support/schedules';
import { openScreenPath, saveRequestStates, saveScreenshot } from '../support/screenshots';

const COMPLIANCE_URL = /\/compliance$/;
const FACILITIES_URL = /\/facilities$/;
const MEMBERS_URL = /\/members\?/;
const PLANS_URL = /\/onboarding-plans$/;
const SETS_URL = /\/requirement-sets$/;

/** By sample account: the picture's name, the request that the screen waits for, and the tab and rows that open it. */
const SCREENS_BY_EMAIL: Record<string, [name: string, urlPattern: RegExp, screenPath: string[]][]> = {
  'admin@example.com': [
    ['admin-activity', /\/activity\?/, ['More', 'Who did what']],
    ['admin-assign-checklist', SETS_URL, ['Roster', 'More actions', 'Assign a checklist']],
    ['admin-closure', /\/closure-summary$/, ['More', 'Details and admins', 'Close organization']],
    ['admin-expirations', /\/expirations\?/, ['Dashboard', 'See all expirations']],
    ['admin-facilities', FACILITIES_URL, ['More', 'Where people work']],
    ['admin-people', MEMBERS_URL, ['More', 'Details and admins', 'Invitations']],
    ['admin-review-queue', /\/reviews\?/, ['Dashboard', 'To review']],
    ['admin-sets', SETS_URL, ['More', 'Requirement sets']],
    ['messages-announcement', MEMBERS_URL, ['Roster', 'More actions', 'Send an announcement']],
    ['onboarding-hire', /\/onboardings\/[\w-]+$/, ['More', 'Plans and progress', 'Elena Vasquez']],
    ['onboarding-plan', /\/form-templates$/, ['More', 'Details and admins', 'Onboarding plans', 'New plan']],
    ['onboarding-plans', PLANS_URL, ['More', 'Details and admins', 'Onboarding plans']],
    ['onboarding-start', PLANS_URL, ['Roster', 'More actions', 'Start onboarding']],
    ['requests-admin-open', /\/requests\/[\w-]+$/, ['More', 'What you asked for', 'Malpractice insurance']],
    ['requests-send', MEMBERS_URL, ['Roster', 'More actions', 'Request a form or a document']],
    ['scheduler-form', FACILITIES_URL, ['Schedule', 'New shift']],
  ],
  'agency@example.com': [
    ['admin-member', COMPLIANCE_URL, ['Roster', 'Brooke Sandoval']],
    ['admin-packets', /organizations\/.*\/packets\?/, ['More', 'Sent for members']],
    ['admin-packet', /\/packets\/[\w-]+$/, ['More', 'Sent for members', 'Hill Country Memorial packet']],
    ['admin-vault-file', /\/files\/[\w-]+$/, ['More', 'Every document', '.pdf']],
  ],
  'program@example.com': [
    ['member-record-assign-milestone', MEMBERS_URL, ['Roster', 'More actions', 'Assign a milestone']],
    ['rotations-form', FACILITIES_URL, ['Rotations', 'New rotation']],
  ],
};

for (const [email, screens] of Object.entries(SCREENS_BY_EMAIL)) {
  for (const [name, urlPattern, screenPath] of screens) {
    test(`${name}: loading and failed`, async ({ page }) => {
      const admin = await logIn(email);
      await saveRequestStates(page, name, urlPattern, () => openScreenPath(page, admin, screenPath));
    });
  }
}

test('the workspace: loading and failed', async ({ page }) => {
  const { admin } = await createOrganization();
  await saveRequestStates(page, 'admin-workspace', /\/memberships(\?|$)/, () => openApp(page, admin));
});

test('the facility form: loading and failed', async ({ page }) => {
  const { admin } = await createOrganization();
  await saveRequestStates(page, 'admin-facility-form', SETS_URL, () =>
    openScreenPath(page, admin, ['Dashboard', 'Add your facilities']),
  );
});

test('a shift: loading and failed', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await createShift(organization, member, 0, { date: getDateFromToday(0) });
  await saveRequestStates(page, 'scheduler-shift', /\/timecard$/, () =>
    openScreenPath(page, organization.admin, ['Schedule', 'Dana Whitfield']),
  );
});

test('the dashboard without its shifts at risk', async ({ page }) => {
  const { organization } = await createOrganizationWithMember();
  await page.route(/\/shift-risks\?/, (route) => route.fulfill({ status: 503 }));
  await openApp(page, organization.admin);
  await page.getByText('We couldn’t check for shifts at risk.').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'scheduler-dashboard-error');
});

test('the tabs of a member: loading, failed and empty', async ({ page }) => {
  await openMemberDetail(page, (await createOrganizationWithMember()).organization);
  const selectTab = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await expectText(page, 'Nothing shared yet');
  await saveScreenshot(page, 'admin-member-credentials-empty');
  await selectTab('Checklists');
  await expectText(page, 'No checklist yet');
  await saveScreenshot(page, 'admin-member-checklists-empty');
  for (const { tab, urlPattern, emptyText } of [
    { tab: 'Forms', urlPattern: /\/requests\?/, emptyText: 'No forms or requests' },
    { tab: 'Schedule', urlPattern: /\/shifts\?/, emptyText: 'Nothing scheduled' },
    { tab: 'Files', urlPattern: /\/files\?/, emptyText: 'No files yet' },
  ]) {
    const name = `admin-member-${tab.toLowerCase()}`;
    await saveRequestStates(page, name, urlPattern, () => selectTab(tab));
    await expectText(page, emptyText);
    await saveScreenshot(page, `${name}-empty`);
  }
  await saveRequestStates(page, 'admin-member-activity', /\/activity\?/, () => selectTab('Activity'));
});

test('a credential that a member sent: loading and failed', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  const upload = { title: 'ACLS', category: 'certification' };
  const { requestIds } = await organization.sendRequest('POST', '/requests', { upload, memberIds: [member.id] });
  const file = await member.account.uploadDocument(await buildPdf(page, 'ACLS card'));
  const credential = await member.account.createCredential({ fileIds: [file.id] });
  await member.account.sendRequest('POST', `/requests/${requestIds[0]}/answer`, { credentialId: credential.id });
  await saveRequestStates(page, 'admin-member-credential', COMPLIANCE_URL, () =>
    openScreenPath(page, organization.admin, ['Inbox', 'sent a document', 'Open to review']),
  );
});

test('a conversation from a notification: loading and failed', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await member.account.sendRequest('POST', `/conversations/${member.id}/messages`, { id: randomUUID(), body: 'Hello' });
  await saveRequestStates(page, 'messages-admin-conversation', /\/conversations\/[\w-]+$/, () =>
    openScreenPath(page, organization.admin, ['Inbox', 'New message from Dana']),
  );
});
