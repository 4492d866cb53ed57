import type { Page } from '@playwright/test';

import { type Account, createAccount, getDateFromToday } from './api';
import { findRow, findText, openApp, openTab } from './app';

/** Opens the app at one of the tiles under More. */
export async function openTile(page: Page, account: Account, title: string) {
  await openApp(page, account);
  await openTab(page, 'More');
  await findRow(page, title).click();
}

export function createTrainee() {
  return createAccount({ accountType: 'trainee', profession: 'srna' });
}

export function createCase(account: Account, fields: object = {}) {
  return account.putRecord('/case-logs', {
    date: getDateFromToday(-1),
    procedureType: 'Intra-abdominal',
    anesthesiaType: 'general',
    asaClass: 3,
    ageBand: 'years_65_and_over',
    role: 'Primary',
    hours: 2.5,
    ...fields,
  });
}

/** Opens an admin's app at the Record tab of a member's detail. */
export async function openMemberRecord(page: Page, admin: Account, memberName: string) {
  await openApp(page, admin);
  await openTab(page, 'Roster');
  await page.getByRole('searchbox').fill(memberName);
  await findRow(page, memberName).click();
  await findText(page, 'Record').click();
}
