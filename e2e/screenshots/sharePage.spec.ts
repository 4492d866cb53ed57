import { type Page, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { createAccount, getDateFromToday, logIn } from '../support/api';
import { pressButton } from '../support/app';
import { createLinkUrl, createPacketWithGaps } from '../support/packets';
import { saveDesktopScreenshot, saveScreenshot } from '../support/screenshots';

const PASSCODE = 'K7M2QX';
const MAX_ATTEMPT_COUNT = 5;

async function submitPasscode(page: Page, passcode: string) {
  await page.getByLabel('Passcode').fill(passcode);
  await Promise.all([page.waitForEvent('load'), pressButton(page, 'Open packet')]);
}

async function openProtectedLink(page: Page) {
  const account = await logIn('dana@example.com');
  const packet = (await account.listItems('/packets')).find(({ name }) => name === 'Mercy Regional packet');
  await page.goto(await createLinkUrl(account, packet.id, { passcode: PASSCODE }));
}

/** Also saves the whole page in screenshots/desktop, since most recipients are at a desk. */
async function savePage(page: Page, name: string) {
  await saveScreenshot(page, name);
  await saveDesktopScreenshot(page, name);
}

test('a link with a passcode', async ({ page }) => {
  await openProtectedLink(page);
  await savePage(page, 'share-passcode');
  await submitPasscode(page, '000000');
  await savePage(page, 'share-wrong-passcode');
  await submitPasscode(page, PASSCODE);
  await savePage(page, 'share-contents');
});

test('a link that does not open', async ({ page }) => {
  await page.goto(`${API_URL}/share/unknown`);
  await savePage(page, 'share-unavailable');
  await openProtectedLink(page);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) await submitPasscode(page, '000000');
  await savePage(page, 'share-locked');
});

test('a shared packet with gaps', async ({ page }) => {
  const account = await createAccount();
  await page.goto(await createLinkUrl(account, (await createPacketWithGaps(page, account)).id));
  await page.getByRole('rowheader', { name: 'PALS' }).scrollIntoViewIfNeeded();
  await savePage(page, 'share-gaps');
});

test('a shared packet with long text and a career', async ({ page }) => {
  const account = await createAccount({ name: 'Maximiliana-Guadalupe Featherstonehaugh-Nguyễn' });
  const title = 'Advanced perioperative transesophageal echocardiography certification with pediatric endorsement';
  const credentials = [
    await account.createCredential({ title, issuer: title, number: '8'.repeat(40), expiresOn: getDateFromToday(-3) }),
    await account.createCredential({
      category: 'ceu',
      title: 'Difficult airway workshop',
      issuer: 'AANA',
      ceuHours: 6.5,
    }),
  ];
  await account.putRecord('/work-history', {
    title: 'Staff CRNA',
    employer: 'Lakeside Anesthesia',
    start: '2023-09-01',
  });
  const packet = await account.putRecord('/packets', {
    name: title,
    credentialIds: credentials.map(({ id }) => id),
    sections: ['work_history', 'education'],
  });
  await page.goto(await createLinkUrl(account, packet.id));
  await savePage(page, 'share-long-text');
});
