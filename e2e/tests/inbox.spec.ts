import { expect, test } from '@playwright/test';

import { createAccount } from '../support/api';
import { expectText, openApp, openTab, pressButton } from '../support/app';
import { createOrganization } from '../support/organizations';

test('marking the Inbox read clears its badge', async ({ page }) => {
  const [account, organization] = await Promise.all([createAccount(), createOrganization()]);
  await organization.inviteAccount(account);
  await openApp(page, account);
  await openTab(page, 'Inbox tab, 1 unread');
  await expectText(page, /invited you$/);

  await pressButton(page, 'Mark all as read');

  await expect(page.getByRole('tab', { name: 'Inbox tab', exact: true })).toBeVisible();
});
