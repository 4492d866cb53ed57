import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, createAccount } from './api';
import { findRow, openApp, openTab } from './app';

/** A user with one of their memberships. */
export class Member {
  constructor(
    readonly id: string,
    readonly account: Account,
  ) {}

  updateSharing(patch: object) {
    return this.account.sendRequest('PATCH', `/memberships/${this.id}`, patch);
  }

  async shareCredential(fields: object = {}) {
    const credential = await this.account.createCredential(fields);
    await this.updateSharing({ grantCredentialIds: [credential.id] });
    return credential;
  }
}

/** Calls an organization's routes as its owner. `openApp(page, organization.admin)` opens its workspace. */
export class Organization {
  constructor(
    readonly id: string,
    readonly admin: Account,
  ) {}

  sendRequest(method: string, subpath: string, body?: object) {
    return this.admin.sendRequest(method, `/organizations/${this.id}${subpath}`, body);
  }

  /** Resolves to the account's invitation, not yet accepted. */
  async inviteAccount(account: Account) {
    const { memberIds } = await this.sendRequest('POST', '/invitations', { emails: [account.session.user.email] });
    return new Member(memberIds[0], account);
  }

  /** Adds the account, or a new CRNA, as an active member with consent on and nothing granted. */
  async addMember(existingAccount?: Account) {
    const member = await this.inviteAccount(existingAccount ?? (await createAccount()));
    await member.account.sendRequest('POST', `/memberships/${member.id}/accept`);
    await member.updateSharing({ shareConsent: true });
    return member;
  }

  /** Creates a set that requires certifications with the given titles. */
  createRequirementSet(titles: string[]) {
    const items = titles.map((titleMatch) => ({
      id: randomUUID(),
      category: 'certification',
      titleMatch,
      mustBeUnexpiredOnDays: 0,
    }));
    return this.sendRequest('PUT', `/requirement-sets/${randomUUID()}`, { name: 'CRNA requirements', items });
  }

  createFacility(fields: object = {}) {
    return this.sendRequest('PUT', `/facilities/${randomUUID()}`, { name: 'Mercy Regional', state: 'TX', ...fields });
  }

  /** Creates a facility with a set of its own that requires certifications with the given titles. */
  async createFacilityRequiring(titles: string[], fields: object = {}) {
    return this.createFacility({ requirementSetId: (await this.createRequirementSet(titles)).id, ...fields });
  }

  /** Assigns the member a new set that requires certifications with the given titles. */
  async assignChecklist(member: Member, titles: string[]) {
    const { id: requirementSetId } = await this.createRequirementSet(titles);
    await this.sendRequest('POST', '/checklists', { memberIds: [member.id], requirementSetId });
  }
}

export async function createOrganization(fields: object = {}) {
  const organization = new Organization(
    randomUUID(),
    await createAccount({ accountType: 'admin', name: 'Alex Rivera' }),
  );
  await organization.sendRequest('PUT', '', {
    name: 'Lakeside Anesthesia',
    type: 'group',
    timeZone: 'America/Chicago',
    ...fields,
  });
  return organization;
}

/** Creates an organization whose one member is Dana Whitfield. */
export async function createOrganizationWithMember(fields: object = {}) {
  const [organization, account] = await Promise.all([createOrganization(fields), createAccount()]);
  return { organization, member: await organization.addMember(account) };
}

/** Opens the app as the organization's owner, on the given tab. */
export async function openAdminTab(page: Page, organization: Organization, tabLabel: string) {
  await openApp(page, organization.admin);
  await openTab(page, tabLabel);
}

export async function openMemberDetail(page: Page, organization: Organization, memberName = 'Dana Whitfield') {
  await openAdminTab(page, organization, 'Roster');
  await findRow(page, memberName).click();
}
