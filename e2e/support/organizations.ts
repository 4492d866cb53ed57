import { randomUUID } from 'node:crypto';

import { type Account, createAccount } from './api';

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

  /** Adds the account, or a new CRNA, as an active member with consent on and nothing granted. */
  async addMember(existingAccount?: Account) {
    const account = existingAccount ?? (await createAccount());
    const { memberIds } = await this.sendRequest('POST', '/invitations', { emails: [account.session.user.email] });
    const member = new Member(memberIds[0], account);
    await account.sendRequest('POST', `/memberships/${member.id}/accept`);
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
