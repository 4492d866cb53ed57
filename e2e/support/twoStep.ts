import { createHmac } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, PASSWORD } from './api';
import { expectText, fillField, pressButton } from './app';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

/** Computes an RFC 6238 code, independently of the server's library. `stepOffset` 1 gives the next code. */
export function generateCode(secret: string, stepOffset = 0) {
  const keyValue = [...secret].reduce((value, letter) => value * 32n + BigInt(BASE32_ALPHABET.indexOf(letter)), 0n);
  const key = Buffer.from(keyValue.toString(16).padStart(40, '0'), 'hex');
  const counter = Buffer.alloc(8);
  counter.writeUInt32BE(Math.floor(Date.now() / 30_000) + stepOffset, 4);
  const digest = createHmac('sha1', key).update(counter).digest();
  return String((digest.readUInt32BE(digest[19] & 0xf) & 0x7fffffff) % 1_000_000).padStart(6, '0');
}

/** Turns two-step sign-in on through the API. */
export async function enableTwoStep(account: Account) {
  const { secret } = await account.sendRequest('POST', '/me/two-step/setup', { password: PASSWORD });
  const { codes } = await account.sendRequest('POST', '/me/two-step/enable', { code: generateCode(secret) });
  return { secret, recoveryCodes: codes };
}

/** Goes from the two-step screen to the setup key, and returns that key. */
export async function startSetup(page: Page) {
  await pressButton(page, 'Get started');
  await fillField(page, 'Current password', PASSWORD);
  await pressButton(page, 'Continue');
  return (await page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText()).replaceAll(' ', '');
}

export async function finishSetup(page: Page, secret: string) {
  await pressButton(page, 'Enter the code');
  await fillField(page, '6-digit code', generateCode(secret));
  await pressButton(page, 'Turn on');
  await expectText(page, /Save these now/);
}

export async function submitPassword(page: Page, account: Account) {
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', account.session.user.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await expectText(page, 'Open your authenticator');
}
