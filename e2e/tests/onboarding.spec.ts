import { expect, type Page, test as base } from '@playwright/test';

import { createAccount, getDateFromToday } from '../support/api';
import {
  confirmDialog,
  expectText,
  fillField,
  findRow,
  openApp,
  openTab,
  pickDate,
  pickFile,
  pressButton,
  readDownload,
  selectOption,
} from '../support/app';
import { buildPdf } from '../support/files';
import { createAttestation, createPlan, drawSignature } from '../support/forms';
import { createOrganization } from '../support/organizations';

/** `page` is the member's phone, and `adminPage` is the admin's. */
const test = base.extend<{ adminPage: Page }>({
  async adminPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

async function openAssignedForm(page: Page, introduction?: string) {
  const organization = await createOrganization();
  const member = await organization.addMember();
  const template = await createAttestation(organization, { introduction });
  await organization.sendRequest('POST', '/requests', { templateId: template.id, memberIds: [member.id] });
  await openApp(page, member.account);
  await openTab(page, 'Inbox');
  await findRow(page, 'Health attestation').click();
}

async function saveCredentialWithFile(page: Page, fileTitle: string) {
  await pickDate(page, 'Expires', getDateFromToday(400));
  await pickFile(page, 'Files', await buildPdf(page, fileTitle));
  await pressButton(page, 'Save');
}

test('acceptance check 9: blocks an unsigned form, and shows the signed one to the admin', async ({
  page,
  adminPage,
}) => {
  const organization = await createOrganization();
  const member = await organization.addMember();
  await createAttestation(organization);
  await openApp(adminPage, organization.admin);
  await openTab(adminPage, 'Roster');
  await findRow(adminPage, 'Dana Whitfield').click();
  await adminPage.getByRole('radio', { name: 'Forms' }).click();
  await pressButton(adminPage, 'Assign a form');
  await selectOption(adminPage, 'Form', 'Health attestation');
  await pressButton(adminPage, 'Send request');
  await openApp(page, member.account);
  await openTab(page, 'Inbox');
  await findRow(page, 'Health attestation').click();

  await pressButton(page, 'Sign and submit');
  await expectText(page, 'Sign the form to submit it.');
  await expect(findRow(adminPage, 'Health attestation')).toContainText('To sign');

  await drawSignature(page);
  await pressButton(page, 'Sign and submit');
  await expect(findRow(adminPage, 'Health attestation')).toContainText('Signed');

  await adminPage.getByRole('radio', { name: 'Files' }).click();
  const [memberCopy, vaultCopy] = await Promise.all(
    [page, adminPage].map(async (side) => {
      await findRow(side, 'Health attestation.pdf').click();
      return readDownload(side, () => pressButton(side, 'Download'));
    }),
  );
  expect(memberCopy.subarray(0, 5).toString()).toBe('%PDF-');
  expect(vaultCopy.equals(memberCopy)).toBe(true);
});

test('refuses a tap as a signature', async ({ page }) => {
  await openAssignedForm(page);

  await page.getByRole('img', { name: 'Signature pad' }).click();
  await pressButton(page, 'Sign and submit');

  await expectText(page, 'The signature is blank. Sign your name and try again.');
});

test('does not scroll a long form while the member signs', async ({ page }) => {
  await openAssignedForm(page, 'A line of the policy.\n'.repeat(60));
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  const expected = await pad.boundingBox();

  await drawSignature(page);

  expect(await pad.boundingBox()).toEqual(expected);
});

test('answers an upload request with a credential added for it', async ({ page }) => {
  const organization = await createOrganization();
  const member = await organization.addMember();
  await organization.sendRequest('POST', '/requests', {
    upload: { title: 'PALS', category: 'certification' },
    memberIds: [member.id],
  });
  await openApp(page, member.account);
  await openTab(page, 'Inbox');
  await findRow(page, 'PALS').click();

  await pressButton(page, 'Add a new credential');
  await saveCredentialWithFile(page, 'PALS card');
  await pressButton(page, 'Share and send');
  await confirmDialog(page, 'Share');

  await expectText(page, 'Document sent');
  expect((await organization.sendRequest('GET', `/members/${member.id}/compliance`)).credentials).toMatchObject([
    { title: 'PALS' },
  ]);
});

test('takes a hire from the invitation through a rejection to complete', async ({ page, adminPage }) => {
  const organization = await createOrganization();
  const hire = await createAccount();
  await createPlan(organization, {
    name: 'New CRNA',
    requirementSetId: (await organization.createRequirementSet(['ACLS', 'BLS'])).id,
    templateIds: [(await createAttestation(organization)).id],
  });
  const expectStage = (stage: string) => expect(adminPage.getByRole('img', { name: `Stage: ${stage}` })).toBeVisible();

  await test.step('the admin invites with the plan', async () => {
    await openApp(adminPage, organization.admin);
    await adminPage.getByRole('button', { name: 'Invite people' }).first().click();
    await fillField(adminPage, 'Email addresses', hire.session.user.email);
    await selectOption(adminPage, 'Onboarding plan (optional)', 'New CRNA');
    await pressButton(adminPage, 'Send invitation');
    await pressButton(adminPage, /^Onboarding.*1 invited/);
    await findRow(adminPage, 'New CRNA').click();
    await expectStage('Invited');
  });

  await test.step('the hire accepts', async () => {
    await openApp(page, hire);
    await pressButton(page, 'View invitation from Lakeside Anesthesia');
    await pressButton(page, 'Accept');
    await pressButton(page, /^Share 0|^Turn on sharing/);
    await pressButton(page, 'Back');
    await expectStage('In progress');
  });

  await test.step('the hire uploads both cards', async () => {
    await openTab(page, 'Inbox');
    await findRow(page, 'New CRNA').click();
    for (const [index, title] of ['BLS', 'ACLS'].entries()) {
      await pressButton(page, 'Add');
      await saveCredentialWithFile(page, `${title} card`);
      await pressButton(page, 'Share');
      await expectText(page, `0 of 3 done · ${index + 1} in review`);
    }
  });

  await test.step('the admin approves one and rejects the other', async () => {
    await findRow(adminPage, 'BLS').click();
    await pressButton(adminPage, 'Approve');
    await expectText(adminPage, 'BLS approved');
    await findRow(adminPage, 'ACLS').click();
    await pressButton(adminPage, 'Reject');
    await fillField(adminPage, 'Reason', 'The back of the card is missing');
    await pressButton(adminPage, 'Reject');
    await expectText(adminPage, 'ACLS rejected');
  });

  await test.step('the hire corrects it and signs', async () => {
    await expectText(page, /The back of the card is missing/);
    await pressButton(page, 'Fix');
    await saveCredentialWithFile(page, 'ACLS card, back');
    await findRow(page, 'Health attestation').click();
    await drawSignature(page);
    await pressButton(page, 'Sign and submit');
    await expectText(page, 'Form signed');
    await pressButton(page, 'Close');
    await expectStage('In review');
  });

  await findRow(adminPage, 'ACLS').click();
  await pressButton(adminPage, 'Approve');
  await expectText(adminPage, 'ACLS approved');

  await expectStage('Complete');
  await expectText(page, /You’re all set/);
});

test('a program and a trainee exchange a message and a document without reloading', async ({ page, adminPage }) => {
  const program = await createOrganization({ name: 'Riverbend Nurse Anesthesia', type: 'program' });
  const trainee = await program.addMember(
    await createAccount({ accountType: 'trainee', profession: 'srna', name: 'Marcus Lee' }),
  );
  for (const [side, account] of [
    [page, trainee.account],
    [adminPage, program.admin],
  ] as const) {
    await openApp(side, account);
    await openTab(side, 'Inbox');
    await findRow(side, 'Messages').click();
  }
  await findRow(page, 'Riverbend').click();
  await expectText(page, 'No messages yet');
  await pressButton(adminPage, 'New message');
  await adminPage.getByRole('radio', { name: 'Marcus Lee' }).click();

  await fillField(adminPage, 'Message', 'Please send your evaluation.');
  await pressButton(adminPage, 'Send');
  await expectText(page, 'Please send your evaluation.');
  await expectText(adminPage, /· Read$/);

  await fillField(page, 'Message', 'Here it is.');
  await pressButton(page, 'Attach a document');
  await pickFile(page, 'Files', await buildPdf(page, 'Evaluation'));
  await expectText(page, 'Evaluation.pdf');
  await pressButton(page, 'Send');
  await expectText(adminPage, 'Here it is.');
  await findRow(adminPage, 'Evaluation.pdf').click();
  await expect(adminPage.getByRole('img', { name: 'Page 1' })).toBeVisible();
});
