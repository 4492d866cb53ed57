import { expect, type Page, test } from '@playwright/test';

import { createAccount } from '../support/api';
import {
  expectText,
  fillField,
  findRow,
  findText,
  pickDate,
  pressButton,
  readDownload,
  selectOption,
} from '../support/app';
import { openTile } from '../support/professionalRecord';

async function logTrip(page: Page, miles: string, rate: string, date?: string) {
  await openTile(page, await createAccount(), 'Expenses');
  await pressButton(page, 'Log a trip or expense');
  await fillField(page, 'Miles', miles);
  await fillField(page, 'Cents per mile', rate);
  if (date) await pickDate(page, 'Date', date);
  await pressButton(page, 'Save');
}

function findMonthlyTotal(page: Page) {
  return findText(page, 'This month').locator('..');
}

test('acceptance check 8: 120 miles at 67 cents is $80.40 in the monthly total', async ({ page }) => {
  await logTrip(page, '120', '67');

  await expect(findRow(page, '120 mi at 67¢')).toContainText('$80.40');
  await expect(findMonthlyTotal(page)).toContainText('$80.40');
});

test('120 miles at 72.5 cents is $87.00', async ({ page }) => {
  await logTrip(page, '120', '72.5');

  await expect(findMonthlyTotal(page)).toContainText('$87.00');
});

test('"$1,234.5" is read as $1,234.50', async ({ page }) => {
  await openTile(page, await createAccount(), 'Expenses');
  await pressButton(page, 'Log a trip or expense');
  await page.getByRole('radio', { name: 'Expense' }).click();
  await fillField(page, 'Amount', '$1,234.5');
  await selectOption(page, 'Tax category', 'Travel');
  await pressButton(page, 'Save');

  await expect(findMonthlyTotal(page)).toContainText('$1,234.50');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an entry on December 31 stays in its year', async ({ page }) => {
      await logTrip(page, '10', '70', '2025-12-31');
      await expectText(page, 'December 2025');
      await findRow(page, 'Tax summary').click();
      await page.getByRole('radio', { name: '2025' }).click();

      const csv = await readDownload(page, () => pressButton(page, 'Export 2025 as CSV'));

      expect(csv.toString()).toContain('2025-12-31,Mileage,Car,,,10,70,7.00');
    });
  });
}
