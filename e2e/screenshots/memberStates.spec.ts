import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { createAccount, getDateFromToday, logIn } from '../support/api';
import { confirmDialog, expectText, findRow, pressButton } from '../support/app';
import { buildPdf } from '../support/files';
import { createOrganization, createOrganizationWithMember } from '../support/organizations';
import { createTrainee } from '../support/professionalRecord';
import { openScreenPath, saveRequestStates, saveScreenshot } from '../support/screenshots';

const CREDENTIALS_URL = /\/credentials\?/;
const MEMBERSHIPS_URL = /\/memberships(\?|$)/;
const REQUIREMENTS_URL = /\/requirements$/;
const PAGE_IMAGE_URL = /\/pages\/\d+/;
const LAKESIDE_PATH = ['More', 'Who sees what', 'Lakeside Anesthesia'];
const PACKET_PATH = ['Packets', 'Mercy Regional packet'];

/** The picture's name, the request that the screen waits for, and the tab and rows that open it. */
const SCREENS: [name: string, urlPattern: RegExp, screenPath: string[]][] = [
  ['career-resume', CREDENTIALS_URL, ['More', 'Resume and history', 'Your resume']],
  ['membership-access-history', /\/activity\?/, [...LAKESIDE_PATH, 'Access history']],
  ['membership-choice', REQUIREMENTS_URL, [...LAKESIDE_PATH, 'Credentials']],
  ['membership-list', MEMBERSHIPS_URL, ['More', 'Who sees what']],
  ['membership-requirements', REQUIREMENTS_URL, ['More', 'What’s asked of you']],
  ['packets-builder', CREDENTIALS_URL, [...PACKET_PATH, 'More actions', 'Rename or edit']],
  ['packets-link-history', /\/share-links\/.*\/events/, [...PACKET_PATH, 'Medical staff office']],
  ['packets-preview', /\/contents$/, [...PACKET_PATH, 'Generate PDF']],
  ['wallet-credential', CREDENTIALS_URL, ['Inbox', 'ACLS expires in 60 days']],
  ['wallet-earlier-versions', /\/versions$/, ['Wallet', 'ACLS', 'Earlier versions']],
];

for (const [name, urlPattern, screenPath] of SCREENS) {
  test(`${name}: loading and failed`, async ({ page }) => {
    const account = await logIn('dana@example.com');
    await saveRequestStates(page, name, urlPattern, () => openScreenPath(page, account, screenPath));
  });
}

test('a new packet: loading, failed, empty and without search results', async ({ page }) => {
  const account = await createAccount();
  await saveRequestStates(page, 'packets-new', CREDENTIALS_URL, () =>
    openScreenPath(page, account, ['Packets', 'Build your first packet']),
  );
  await findRow(page, 'Add a credential').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'packets-new-empty');
  await account.createCredential();
  await openScreenPath(page, account, ['Packets', 'Build your first packet']);
  await page.getByRole('searchbox').fill('Passport');
  await findRow(page, 'Show everything').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'packets-new-no-results');
});

test('a packet that no longer exists', async ({ page }) => {
  await page.route(/\/packets\/[\w-]+$/, (route) => route.fulfill({ status: 404, json: { code: 'not_found' } }));
  const account = await createAccount();
  await account.putRecord('/packets', { name: 'Mercy Regional packet' });
  await openScreenPath(page, account, PACKET_PATH);
  await expectText(page, 'This is no longer here');
  await saveScreenshot(page, 'missing-record');
});

test('a packet whose files are being prepared', async ({ page }) => {
  await page.route(/\/contents$/, async (route) => {
    const contents = await (await route.fetch()).json();
    await route.fulfill({ json: { ...contents, hasPendingFiles: true } });
  });
  await openScreenPath(page, await logIn('dana@example.com'), [...PACKET_PATH, 'Generate PDF']);
  await expectText(page, 'Preparing your files');
  await saveScreenshot(page, 'packets-preview-preparing');
  await page.unrouteAll({ behavior: 'wait' });
});

test('a document’s page: loading and failed', async ({ page }) => {
  const account = await createAccount();
  await account.uploadDocument(await buildPdf(page, 'Diploma'));
  await saveRequestStates(page, 'documents-preview', PAGE_IMAGE_URL, () =>
    openScreenPath(page, account, ['More', 'All your files', 'Diploma']),
  );
});

test('a shared document’s page: loading and failed', async ({ page }) => {
  const account = await logIn('dana@example.com');
  await openScreenPath(page, account, ['More', 'Forms and uploads']);
  await page.getByRole('radio', { name: 'Done' }).click();
  await pressButton(page, /^Privacy agreement/);
  await saveRequestStates(page, 'requests-signed-pdf', PAGE_IMAGE_URL, () =>
    pressButton(page, /^Privacy agreement.pdf/),
  );
});

test('an invitation from a notification: loading and failed', async ({ page }) => {
  const [organization, account] = await Promise.all([createOrganization(), createAccount()]);
  await organization.inviteAccount(account);
  await saveRequestStates(page, 'membership-invitation', MEMBERSHIPS_URL, () =>
    openScreenPath(page, account, ['Inbox', 'Nothing is shared until']),
  );
});

test('a member with nothing to share, no history and no sent forms', async ({ page }) => {
  const { member } = await createOrganizationWithMember();
  await openScreenPath(page, member.account, [...LAKESIDE_PATH, 'Credentials']);
  await expectText(page, 'Nothing to share yet');
  await saveScreenshot(page, 'membership-choice-empty');
  await pressButton(page, 'Close');
  await findRow(page, 'Access history').click();
  await expectText(page, 'Nothing yet');
  await saveScreenshot(page, 'membership-access-history-empty');
  await openScreenPath(page, member.account, ['More', 'Forms and uploads']);
  await page.getByRole('radio', { name: 'Done' }).click();
  await expectText(page, 'Nothing sent yet');
  await saveScreenshot(page, 'requests-member-done-empty');
});

test('a renewal from Requirements: loading and failed', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await organization.assignChecklist(member, ['ACLS']);
  await member.shareCredential({ expiresOn: getDateFromToday(-1) });
  await saveRequestStates(page, 'wallet-renew', CREDENTIALS_URL, async () => {
    await openScreenPath(page, member.account, ['More', 'What’s asked of you']);
    await pressButton(page, /^Renew/);
  });
});

test('a correction from Requirements: loading and failed', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await organization.assignChecklist(member, ['ACLS']);
  const credential = await member.shareCredential();
  const [{ reviewToken }] = (await organization.sendRequest('GET', '/reviews')).items;
  const review = { decision: 'rejected', reviewToken, note: 'Please attach the card.' };
  await organization.sendRequest('PUT', `/members/${member.id}/reviews/${credential.id}`, review);
  await saveRequestStates(page, 'wallet-edit', CREDENTIALS_URL, async () => {
    await openScreenPath(page, member.account, ['More', 'What’s asked of you']);
    await pressButton(page, /^Fix/);
  });
});

test('milestones from a notification: loading and failed', async ({ page }) => {
  const program = await createOrganization({ type: 'program' });
  const trainee = await program.addMember(await createTrainee());
  const assignment = { id: randomUUID(), title: 'Take the SEE', memberIds: [trainee.id] };
  await program.sendRequest('POST', '/milestone-assignments', assignment);
  await saveRequestStates(page, 'progress-milestones', /\/milestones\?/, () =>
    openScreenPath(page, trainee.account, ['Inbox', 'assigned a milestone']),
  );
});

test('milestones after the last one is deleted', async ({ page }) => {
  const trainee = await createTrainee();
  await trainee.putRecord('/milestones', { title: 'Take the SEE' });
  await openScreenPath(page, trainee, ['Progress', 'See all milestones', 'Take the SEE', 'Delete milestone']);
  await confirmDialog(page, 'Delete');
  await expectText(page, 'No milestones yet');
  await saveScreenshot(page, 'progress-milestones-empty');
});
