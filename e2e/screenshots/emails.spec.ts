import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import {
  type Account,
  createAccount,
  generateEmail,
  getDateFromToday,
  logIn,
  PASSWORD,
  waitForCode,
} from '../support/api';
import { createOrganization, Organization } from '../support/organizations';
import { createShift } from '../support/schedules';
import { saveDesktopScreenshot, saveScreenshot } from '../support/screenshots';
import { enableTwoStep } from '../support/twoStep';

const LONG_ORGANIZATION_NAME = 'Greater Southwestern Regional Anesthesia and Perioperative Medicine Associates, PLLC';

interface Email {
  to: string;
  subject: string;
  html: string;
}

/** Shows the newest email whose subject matches, to `recipient` if one is given. */
async function openEmail(page: Page, subjectPattern: RegExp, recipient?: string) {
  await expect(async () => {
    const emails: Email[] = await (await fetch(`${API_URL}/dev/mail.json`)).json();
    const email = emails.find(({ to, subject }) => subjectPattern.test(subject) && to === (recipient ?? to));
    if (!email) throw new Error(`no email has a subject that matches ${subjectPattern}`);
    await page.setContent(email.html);
  }).toPass({ intervals: [250], timeout: 30_000 });
}

/** Saves the phone variants and screenshots/desktop/<name>.png. */
async function saveEmail(page: Page, name: string, subjectPattern: RegExp, recipient?: string) {
  await openEmail(page, subjectPattern, recipient);
  await saveDesktopScreenshot(page, name);
  await saveScreenshot(page, name);
}

function requestEmailChange(account: Account, newEmail: string) {
  return account.sendRequest('POST', '/me/email/request', { newEmail, proof: { password: PASSWORD } });
}

test('emailed codes', async ({ page }) => {
  const account = await createAccount();
  const { email } = account.session.user;
  await saveEmail(page, 'email-code', /code/, email);
  await account.sendRequest('POST', '/me/identity-code');
  await waitForCode(email, 2);
  await saveEmail(page, 'email-identity-code', /code/, email);
  await account.sendRequest('POST', '/auth/code/request', { email: generateEmail() });
  await saveEmail(page, 'email-no-account', /^Signing in/);
  await requestEmailChange(await createAccount(), email);
  await saveEmail(page, 'email-address-in-use', /^Changing/, email);
});

test('emails about account changes', async ({ page }) => {
  const account = await createAccount();
  const newEmail = `a.very.long.address.without.any.spaces.${generateEmail().replaceAll('-', '')}`;
  const { challengeId } = await requestEmailChange(account, newEmail);
  await account.sendRequest('POST', '/me/email/verify', { challengeId, code: await waitForCode(newEmail) });
  await saveEmail(page, 'email-address-changed', /address changed/, account.session.user.email);
  await account.sendRequest('PUT', '/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD });
  await saveEmail(page, 'email-password-changed', /new password/, newEmail);
  const renewedAccount = await logIn(newEmail);
  await enableTwoStep(renewedAccount);
  await saveEmail(page, 'email-two-step', /^Two-step/, newEmail);
  await renewedAccount.sendRequest('DELETE', '/me', { password: PASSWORD });
  await saveEmail(page, 'email-account-deleted', /deleted/, newEmail);
});

test('emails from an organization', async ({ page }) => {
  const organization = await createOrganization({ name: LONG_ORGANIZATION_NAME });
  const invitee = await createAccount();
  const { email } = invitee.session.user;
  const { memberIds } = await organization.sendRequest('POST', '/invitations', { emails: [email], role: 'admin' });
  await saveEmail(page, 'email-invitation', /invited you/, email);
  await invitee.sendRequest('POST', `/memberships/${memberIds[0]}/accept`);
  await organization.sendRequest('PUT', '/owner', { memberId: memberIds[0] });
  await saveEmail(page, 'email-ownership', /^You now own/, email);
  await page.goto(`${API_URL}/open?path=/inbox`);
  await saveScreenshot(page, 'email-link-page');
});

test('emails about expirations', async ({ page }) => {
  await saveEmail(page, 'email-reminder', /expires/);
  await saveEmail(page, 'email-several-reminders', /need renewing/);
  await saveEmail(page, 'email-digest', /^Expirations at/);
});

test('an email with several entries', async ({ page }) => {
  const [admin, account] = await Promise.all([createAccount({ accountType: 'admin' }), createAccount()]);
  const hours = { kind: 'regular', startTime: '07:00', endTime: '15:00' };
  for (const { name, date } of [
    { name: 'Lakeside Anesthesia', date: getDateFromToday(-2) },
    { name: LONG_ORGANIZATION_NAME, date: getDateFromToday(-1) },
  ]) {
    const punch = { inDate: date, inTime: '07:00', outDate: date, outTime: '15:00', reason: 'From the paper log' };
    const organization = new Organization(randomUUID(), admin);
    await organization.sendRequest('PUT', '', { name, type: 'group', timeZone: 'America/Chicago' });
    const shiftId = await createShift(organization, await organization.addMember(account), 0, { date, hours });
    await organization.sendRequest('POST', `/shifts/${shiftId}/corrections`, punch);
  }
  await account.sendRequest('DELETE', '/me', { password: PASSWORD });
  await saveEmail(page, 'email-several-entries', /^2 updates/, admin.session.user.email);
});
