import { type Page, test } from '@playwright/test';

import { getDateFromToday, logIn } from '../support/api';
import { findRow, openApp, openTab, pickDate, pressButton } from '../support/app';
import { drawSignature } from '../support/forms';
import { createOrganization } from '../support/organizations';
import { saveScreenshot } from '../support/screenshots';

async function pressAndCapture(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await saveScreenshot(page, `onboarding-${name}`);
}

test('a member’s checklist and forms', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Inbox');
  await findRow(page, 'New clinician').waitFor();
  await saveScreenshot(page, 'onboarding-member-inbox');
  await pressAndCapture(page, /^Malpractice insurance.*To upload/, 'member-upload');
  await pressButton(page, 'Close');
  await pressAndCapture(page, /^New clinician/, 'member-checklist');
  await pressAndCapture(page, /^Privacy agreement/, 'member-signed');
  await pressAndCapture(page, /^Privacy agreement.pdf/, 'member-signed-pdf');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await findRow(page, 'Health attestation').click();
  await pressAndCapture(page, 'Sign and submit', 'member-fill-errors');
  await pickDate(page, 'Date of last physical', getDateFromToday(-89));
  await page.getByRole('checkbox').click();
  await drawSignature(page);
  await saveScreenshot(page, 'onboarding-member-fill');
  await pressAndCapture(page, 'Type instead', 'member-fill-typed');
});

test('a member’s messages', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Inbox');
  await pressAndCapture(page, /^Messages/, 'member-messages');
  await pressAndCapture(page, /^Lakeside/, 'member-conversation');
  await pressAndCapture(page, 'Attach a document', 'member-conversation-attach');
});

test('the pipeline and plans', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await pressAndCapture(page, /^Onboarding/, 'admin-pipeline');
  await pressAndCapture(page, 'Start onboarding', 'admin-start');
  await pressButton(page, 'Close');
  await pressAndCapture(page, 'Onboarding plans', 'admin-plans');
  await pressAndCapture(page, /^New clinician/, 'admin-plan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressAndCapture(page, /^Elena Vasquez/, 'admin-hire');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Open member');
  await page.getByRole('radio', { name: 'Forms' }).click();
  await saveScreenshot(page, 'onboarding-admin-member-forms');
});

test('forms and requests', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await pressAndCapture(page, /Forms out$/, 'admin-requests');
  await pressAndCapture(page, /^Malpractice insurance/, 'admin-request');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await pressAndCapture(page, /^Forms/, 'admin-forms');
  await pressAndCapture(page, /^Privacy agreement/, 'admin-form');
  await pressAndCapture(page, 'Assign', 'admin-send');
  await pressButton(page, 'Close');
  await pressAndCapture(page, 'Edit', 'admin-builder');
  await pressAndCapture(page, /^Full name/, 'admin-builder-field');
});

test('an admin’s messages', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await openTab(page, 'Inbox');
  await pressAndCapture(page, /^Messages/, 'admin-messages');
  await pressAndCapture(page, 'New announcement', 'admin-announcement');
});

test('empty states', async ({ page }) => {
  await openApp(page, (await createOrganization()).admin);
  await openTab(page, 'More');
  for (const title of ['Onboarding', 'Forms', 'Requests']) {
    await pressAndCapture(page, new RegExp(`^${title}`), `empty-${title.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});
