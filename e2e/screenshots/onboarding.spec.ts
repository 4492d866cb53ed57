import { test } from '@playwright/test';

import { createAccount, logIn } from '../support/api';
import { confirmDialog, findRow, openApp, openTab, pressButton } from '../support/app';
import { createAttestation, createPlan, LONG_NAME, LONG_TITLE } from '../support/forms';
import { createOrganization } from '../support/organizations';
import { pressAndCapture, saveRequestStates, saveScreenshot } from '../support/screenshots';

/** Starts a plan of two forms. The member signs the first, and the admin cancels the second. */
async function createBlockedOnboarding() {
  const organization = await createOrganization();
  const member = await organization.addMember(await createAccount({ name: LONG_NAME }));
  const templates = [
    await createAttestation(organization),
    await createAttestation(organization, { title: LONG_TITLE }),
  ];
  const plan = await createPlan(organization, { name: LONG_TITLE, templateIds: templates.map(({ id }) => id) });
  const started = await organization.sendRequest('POST', '/onboardings', { planId: plan.id, memberIds: [member.id] });
  const onboardingPath = `/onboardings/${started.onboardingIds[0]}`;
  const [signed, canceled] = (await member.account.sendRequest('GET', onboardingPath)).requests;
  await member.account.sendRequest('POST', `/requests/${signed.id}/submission`, {
    values: { name: LONG_NAME },
    typedSignature: LONG_NAME,
  });
  await organization.admin.sendRequest('POST', `/requests/${canceled.id}/cancel`);
  return { organization, member, blockedStepPath: `${onboardingPath}/blocked-steps/${canceled.id}` };
}

test('a member’s checklist', async ({ page }) => {
  await openApp(page, await logIn('dana@example.com'));
  await openTab(page, 'Inbox');
  await findRow(page, 'New clinician').waitFor();
  await saveScreenshot(page, 'onboarding-member-inbox');
  await saveRequestStates(page, 'onboarding-member', '**/onboardings/*', () => pressButton(page, /^New clinician/));
  await findRow(page, 'Privacy agreement').waitFor();
  await saveScreenshot(page, 'onboarding-member');
});

test('the pipeline and plans', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await saveRequestStates(page, 'onboarding-pipeline', '**/onboarding-plans', () => pressButton(page, /^Onboarding/));
  await findRow(page, 'Elena Vasquez').waitFor();
  await saveScreenshot(page, 'onboarding-pipeline');
  await page.getByLabel('Search people and plans').fill('zzz');
  await saveScreenshot(page, 'onboarding-pipeline-no-results');
  await pressButton(page, 'Show everything');
  await pressAndCapture(page, 'Send a reminder', 'onboarding-reminder');
  await pressButton(page, 'Close');
  await pressAndCapture(page, 'Start onboarding', 'onboarding-start');
  await pressAndCapture(page, 'Send plan', 'onboarding-start-errors');
  await pressButton(page, 'Close');
  await pressAndCapture(page, 'Onboarding plans', 'onboarding-plans');
  await pressAndCapture(page, /^New clinician/, 'onboarding-plan');
  await pressAndCapture(page, 'Delete plan', 'onboarding-plan-delete');
});

test('one hire', async ({ page }) => {
  await openApp(page, await logIn('admin@example.com'));
  await pressButton(page, /^Onboarding/);
  await pressAndCapture(page, /^Elena Vasquez/, 'onboarding-hire');
  await pressButton(page, 'More actions');
  await pressAndCapture(page, 'Remove from pipeline', 'onboarding-hire-remove');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Open member');
  await page.getByRole('radio', { name: 'Forms' }).click();
  await saveScreenshot(page, 'onboarding-hire-forms');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: 'Invited' }).click();
  await pressAndCapture(page, /^kim.tran/, 'onboarding-hire-invited');
});

test('a blocked step, for the admin', async ({ page }) => {
  await openApp(page, (await createBlockedOnboarding()).organization.admin);
  await pressAndCapture(page, /^Onboarding/, 'onboarding-pipeline-long');
  await pressAndCapture(page, /1 on hold/, 'onboarding-hire-blocked');
  await pressAndCapture(page, /Send it again or waive it/, 'onboarding-hire-blocked-menu');
  await pressAndCapture(page, 'Waive this step', 'onboarding-hire-waive');
});

test('a blocked step and completion, for the member', async ({ page }) => {
  const { organization, member, blockedStepPath } = await createBlockedOnboarding();
  await openApp(page, member.account);
  await openTab(page, 'Inbox');
  await pressAndCapture(page, /1 on hold/, 'onboarding-member-blocked');
  await organization.admin.sendRequest('DELETE', blockedStepPath);
  await page.getByRole('img', { name: 'Stage: Complete' }).waitFor();
  await saveScreenshot(page, 'onboarding-member-complete');
});

test('an organization without plans', async ({ page }) => {
  await openApp(page, (await createOrganization()).admin);
  await openTab(page, 'More');
  await pressAndCapture(page, /^Onboarding/, 'onboarding-pipeline-empty');
  await pressAndCapture(page, 'Onboarding plans', 'onboarding-plans-empty');
  await pressAndCapture(page, 'Create a plan', 'onboarding-plan-new');
  await pressAndCapture(page, 'Save plan', 'onboarding-plan-errors');
});
