import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import type { TestFile } from './files';
import type { Session } from '../../mobile/src/api/schema.gen';

/** Also the password of the seeded accounts. */
export const PASSWORD = 'capnora-dev';

/** Calls the real API as one user, to arrange data and to check what was stored. */
export class Account {
  constructor(readonly session: Session) {}

  sendRequest(method: string, path: string, body?: object) {
    return sendRequest(method, path, body, { Authorization: `Bearer ${this.session.accessToken}` });
  }

  putRecord(collectionPath: string, fields: object) {
    return this.sendRequest('PUT', `${collectionPath}/${randomUUID()}`, { updatedAt: new Date(), ...fields });
  }

  createCredential(fields: object = {}) {
    return this.putRecord('/credentials', { category: 'certification', title: 'ACLS', ...fields });
  }

  uploadDocument({ name, buffer }: TestFile) {
    const form = new FormData();
    form.append('file', new Blob([buffer]), name);
    return this.sendRequest('POST', '/files', form);
  }

  async listItems(path: string) {
    return (await this.sendRequest('GET', path)).items;
  }
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createAccount({
  email = generateEmail(),
  accountType = 'provider',
  ...profile
}: Record<string, string> = {}) {
  const { challengeId } = await sendRequest('POST', '/auth/signup', { email, password: PASSWORD, accountType });
  const session = await sendRequest('POST', '/auth/code/verify', { challengeId, code: await waitForCode(email) });
  const defaults = { name: 'Dana Whitfield', profession: 'crna', homeState: 'TX', timeZone: 'America/Chicago' };
  const user = await new Account(session).sendRequest('PATCH', '/me', { ...defaults, ...profile });
  return new Account({ ...session, user });
}

export async function logIn(email: string) {
  return new Account(await sendRequest('POST', '/auth/login', { email, password: PASSWORD }));
}

/** Resolves to the code in the nth code email that the address receives. */
export async function waitForCode(email: string, ordinal = 1) {
  let codes: string[] = [];
  await expect(async () => {
    const messages: { to: string; text: string }[] = await sendRequest('GET', '/dev/mail.json');
    codes = messages.filter(({ to }) => to === email).flatMap(({ text }) => text.match(/^\d{6}$/m) ?? []);
    expect(codes).toHaveLength(ordinal);
  }).toPass({ intervals: [100] });
  return codes[0];
}

/** Returns the date `dayCount` days from today in the time zone of the browser and the accounts. */
export function getDateFromToday(dayCount: number) {
  const date = new Date(new Date().toLocaleDateString('en-CA', { timeZone: 'America/Chicago' }));
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

async function sendRequest(method: string, path: string, body?: object, headers = {}) {
  const content =
    body instanceof FormData
      ? { headers, body }
      : { headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(API_URL + path, { method, ...content });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} failed with status ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}
