import { expect, test } from '@playwright/test';

import {
  confirmDialog,
  expectText,
  fillField,
  findRow,
  findText,
  openApp,
  openTab,
  pressButton,
  readDownload,
  selectOption,
} from '../support/app';
import { createOrganizationWithMember, openAdminTab } from '../support/organizations';
import { createShift } from '../support/schedules';

async function scheduleMember(minutesUntilStart: number) {
  const { organization, member } = await createOrganizationWithMember();
  return { organization, account: member.account, shiftId: await createShift(organization, member, minutesUntilStart) };
}

test('acceptance check 10: refuses a second clock-in and shows the open punch', async ({ page, browser }) => {
  const { account } = await scheduleMember(10);
  const secondDevice = await browser.newPage();
  for (const device of [page, secondDevice]) {
    await openApp(device, account);
    await openTab(device, 'Schedule');
    await expectText(device, 'Clock in');
  }

  await pressButton(page, 'Clock in');
  await expectText(page, 'Clocked in');
  await pressButton(secondDevice, 'Clock in');

  await expectText(secondDevice, 'You’re already clocked in. Clock out first.');
  await expectText(secondDevice, 'Clock out');
  expect(await account.listItems('/punches')).toHaveLength(1);
});

test('records the server’s time on a phone whose clock is three days slow', async ({ page }) => {
  const { account } = await scheduleMember(10);
  await page.clock.setSystemTime(Date.now() - 3 * 24 * 60 * 60 * 1000);
  await openApp(page, account);
  await openTab(page, 'Schedule');

  await pressButton(page, 'Clock in');

  await expectText(page, 'Clock out');
  await expectText(page, /^\d min$/);
  expect(await account.listItems('/punches')).toMatchObject([{ isWithinShift: true }]);
});

test('an admin in Chicago schedules 7:00 in New York with an audited override', async ({ page }) => {
  const { organization, member } = await createOrganizationWithMember();
  await organization.createFacilityRequiring(['PALS'], { state: 'NY', timeZone: 'America/New_York' });
  await openAdminTab(page, organization, 'Schedule');
  await pressButton(page, 'Add a shift');
  await selectOption(page, 'Person', 'Dana Whitfield');
  await pressButton(page, 'Schedule');
  await expectText(page, /isn’t ready for Mercy Regional/);

  await fillField(page, 'Reason to schedule anyway', 'Class is booked');
  await pressButton(page, 'Schedule');

  await expectText(page, /^7:00\sAM to 3:00\sPM\sE[SD]T$/);
  const history = await member.account.listItems(`/memberships/${member.id}/activity`);
  expect(history).toContainEqual(expect.objectContaining({ summary: 'Overrode the credential check' }));
});

test('a missed punch reaches payroll after its request is accepted and approved', async ({ page, browser }) => {
  const { organization, account, shiftId } = await scheduleMember(-7 * 24 * 60);
  const { minuteCount } = await account.sendRequest('GET', `/shifts/${shiftId}`);
  await openApp(page, account);
  await openTab(page, 'Schedule');
  await pressButton(page, 'Previous week');
  await findRow(page, 'No punch').click();
  await findRow(page, 'Report a missed punch').click();
  await fillField(page, 'Reason', 'Phone was in my locker');
  await pressButton(page, 'Send request');
  await expectText(page, 'Requested');

  const adminPage = await browser.newPage();
  await openAdminTab(adminPage, organization, 'More');
  await findRow(adminPage, 'Hours and payroll').click();
  await pressButton(adminPage, 'Show');
  await findRow(adminPage, 'Dana Whitfield').click();
  await pressButton(adminPage, 'Accept');
  await pressButton(adminPage, 'Approve 1');
  await confirmDialog(adminPage, 'Approve');
  await expectText(adminPage, 'Approved');
  const payroll = await readDownload(adminPage, () => pressButton(adminPage, 'Export payroll'));

  expect(payroll.toString()).toMatch(new RegExp(`^Total,.*,${minuteCount},0\r$`, 'm'));
});

test('the calendar feed carries a shift until it is turned off', async ({ page }) => {
  const { account, shiftId } = await scheduleMember(120);
  await openApp(page, account);
  await openTab(page, 'Schedule');
  await findRow(page, 'Calendar feed').click();
  await pressButton(page, 'Create private link');
  const url = await findText(page, /shifts\.ics$/).innerText();
  expect(await (await fetch(url)).text()).toContain(`UID:${shiftId}`);

  await pressButton(page, 'Turn off');
  await confirmDialog(page, 'Turn off');

  await expectText(page, 'Create private link');
  expect((await fetch(url)).status).toBe(404);
});
