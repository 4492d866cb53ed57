import { test } from '@playwright/test';

import { createAccount, getDateFromToday } from '../support/api';
import { expectText, fillField, findRow, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';
import { createCase, createTrainee, openMemberRecord, openTile } from '../support/professionalRecord';
import { saveRequestStates, saveScreenshot } from '../support/screenshots';

for (const { tile, name, path } of [
  { tile: 'Case log', name: 'cases', path: 'case-logs' },
  { tile: 'Continuing education', name: 'credits', path: 'target-sets' },
  { tile: 'Career', name: 'career', path: 'work-history' },
  { tile: 'Expenses', name: 'expenses', path: 'expenses' },
]) {
  test(`${tile}: loading, failed and empty`, async ({ page }) => {
    const account = await createAccount();
    await saveRequestStates(page, name, `**/${path}?*`, () => openTile(page, account, tile));
    await expectText(page, /^No \w+ yet|Start your timeline/);
    await saveScreenshot(page, `${name}-empty`);
  });
}

test('Progress: loading, failed and empty', async ({ page }) => {
  const account = await createTrainee();
  await saveRequestStates(page, 'progress', '**/milestones?*', async () => {
    await openApp(page, account);
    await openTab(page, 'Progress');
  });
  await expectText(page, 'Next milestones');
  await saveScreenshot(page, 'progress-empty');
  await findRow(page, 'Add a milestone').click();
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'progress-milestone-form-errors');
});

test('a member’s record: loading, failed and empty', async ({ page }) => {
  const program = await createOrganization({ type: 'program' });
  const trainee = await program.addMember(await createTrainee());
  await trainee.updateSharing({ sharesResume: true, sharesCaseTotals: true, sharesMilestones: true });
  await openMemberRecord(page, program.admin, 'Dana Whitfield');
  for (const { row, name, path } of [
    { row: 'Case totals', name: 'member-record-case-totals', path: 'case-totals' },
    { row: 'Milestones', name: 'member-record-milestones', path: 'milestones' },
    { row: 'Resume', name: 'member-record-resume', path: 'career' },
  ]) {
    await saveRequestStates(page, name, `**/members/*/${path}*`, () => findRow(page, row).click());
    await expectText(page, /^No[\w ]+ yet$/);
    await saveScreenshot(page, `${name}-empty`);
    await pressButton(page, 'Back');
  }
});

test('case errors, deletion and a filter without results', async ({ page }) => {
  const account = await createAccount();
  await createCase(account);
  await openTile(page, account, 'Case log');
  await pressButton(page, 'Add case');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'cases-form-errors');
  await pressButton(page, 'Close');
  await findRow(page, 'Intra-abdominal').click();
  await pressButton(page, 'Delete case');
  await saveScreenshot(page, 'cases-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'MAC' }).click();
  await pressButton(page, 'Apply');
  await saveScreenshot(page, 'cases-no-results');
});

test('a first career entry', async ({ page }) => {
  await openTile(page, await createAccount(), 'Career');
  await findRow(page, 'Your resume').click();
  await saveScreenshot(page, 'career-resume-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add work or education');
  await saveScreenshot(page, 'career-add');
  await findRow(page, 'Position').click();
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'career-position-form-errors');
});

test('expense errors and a year without entries', async ({ page }) => {
  const account = await createAccount();
  const entry = { date: getDateFromToday(-400), kind: 'expense', amountCents: 28500, taxCategory: 'Dues' };
  await account.putRecord('/expenses', entry);
  await openTile(page, account, 'Expenses');
  await findRow(page, 'Tax summary').click();
  await saveScreenshot(page, 'expenses-tax-summary-empty');
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: 'Still owed to you' }).click();
  await saveScreenshot(page, 'expenses-nothing-owed');
  await pressButton(page, 'Log a trip or expense');
  await fillField(page, 'Cents per mile', '0.70');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'expenses-trip-form-errors');
});
