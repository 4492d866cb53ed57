import { test } from '@playwright/test';

import { getDateFromToday, logIn } from '../support/api';
import { confirmDialog, findRow, openApp, openTab, pickDate, pressButton } from '../support/app';
import { buildPdf } from '../support/files';
import { createAttestation, drawSignature, LONG_TEXT, LONG_TITLE } from '../support/forms';
import { createOrganization } from '../support/organizations';
import { pressAndCapture, saveRequestStates, saveScreenshot } from '../support/screenshots';

test('a member’s requests', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'More');
  await pressAndCapture(page, /^Requests/, 'requests-member');
  await pressAndCapture(page, /^Malpractice insurance/, 'requests-upload');
  await pressButton(page, 'Close');
  await saveRequestStates(page, 'requests-member', /state=completed/, () =>
    page.getByRole('radio', { name: 'Done' }).click(),
  );
  await pressAndCapture(page, /^Privacy agreement/, 'requests-signed');
  await pressAndCapture(page, /^Privacy agreement.pdf/, 'requests-signed-pdf');
});

test('form fill', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Inbox');
  await saveRequestStates(page, 'requests-fill', '**/requests/*', () => findRow(page, 'Health attestation').click());
  await pressAndCapture(page, 'Sign and submit', 'requests-fill-errors');
  await pickDate(page, 'Date of last physical', getDateFromToday(-89));
  await page.getByRole('checkbox').click();
  await drawSignature(page);
  await saveScreenshot(page, 'requests-fill');
  await pressButton(page, 'Clear signature');
  await pressAndCapture(page, 'Type instead', 'requests-fill-typed');
});

test('a long form', async ({ page }) => {
  const organization = await createOrganization({ name: LONG_TITLE });
  const member = await organization.addMember();
  await openApp(page, member.account);
  await openTab(page, 'More');
  await pressAndCapture(page, /^Requests/, 'requests-member-empty');
  const template = await createAttestation(organization, {
    title: LONG_TITLE,
    fields: [
      { key: 'agreed', label: LONG_TEXT, type: 'check', required: false },
      { key: 'gaps', label: 'Explain any gap in your training', type: 'text', required: true, multiline: true },
    ],
  });
  await organization.sendRequest('POST', '/requests', { templateId: template.id, memberIds: [member.id] });
  await findRow(page, 'To fill in').waitFor();
  await saveScreenshot(page, 'requests-member-long');
  await findRow(page, 'To fill in').click();
  await page.getByRole('textbox').fill(LONG_TEXT);
  await saveScreenshot(page, 'requests-fill-long');
  await pressButton(page, 'Submit');
  await page.getByRole('heading', { name: 'Answers' }).waitFor();
  await saveScreenshot(page, 'requests-submitted-long');
});

test('an upload, from an empty wallet to the admin', async ({ page }) => {
  const organization = await createOrganization();
  const { id, account } = await organization.addMember();
  const upload = { title: 'ACLS', category: 'certification' };
  await organization.sendRequest('POST', '/requests', { upload, memberIds: [id] });
  await openApp(page, account);
  await openTab(page, 'Inbox');
  await pressAndCapture(page, /^ACLS/, 'requests-upload-empty');

  await account.createCredential({ fileIds: [(await account.uploadDocument(await buildPdf(page, 'ACLS card'))).id] });
  await openApp(page, account);
  await openTab(page, 'Inbox');
  await pressButton(page, /^ACLS/);
  await page.getByRole('radio', { name: 'ACLS' }).click();
  await pressAndCapture(page, 'Share and send', 'requests-upload-confirm');
  await confirmDialog(page, 'Share');
  await page.getByText('Document sent').waitFor();

  await openApp(page, organization.admin);
  await openTab(page, 'Inbox');
  await pressAndCapture(page, /sent a document/, 'requests-admin-uploaded');
});

test('an admin’s requests', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await saveRequestStates(page, 'requests-admin', /organizations.*\/requests\?/, () =>
    pressButton(page, /Forms? out$/),
  );
  await findRow(page, 'Malpractice insurance').waitFor();
  await saveScreenshot(page, 'requests-admin');
  await pressAndCapture(page, /^Malpractice insurance/, 'requests-admin-open');
  await pressAndCapture(page, 'Cancel request', 'requests-admin-cancel');
  await confirmDialog(page, 'Keep it');
  await pressButton(page, 'Back');
  await pressAndCapture(page, 'New request', 'requests-send');
  await page.getByRole('radio', { name: 'A document' }).click();
  await pressAndCapture(page, 'Send request', 'requests-send-errors');
});

test('an organization without requests', async ({ page }) => {
  await openApp(page, (await createOrganization()).admin);
  await openTab(page, 'More');
  await pressAndCapture(page, /^Requests/, 'requests-admin-empty');
  await pressAndCapture(page, 'Send a request', 'requests-send-empty');
});
