import { screen } from '@testing-library/react-native';

import { buildLocalFile } from '@test/factories';
import { buildExpense, renderTile } from '@test/professionalRecord';
import { fillField, pressControl, setConnection } from '@test/renderApp';

import { parseMileage } from './expenseForm';
import { computeMileageCents, computeTaxSummary } from './expenseRules';
import vectors from '../../../../server/internal/feature/expense/testdata/mileage.json';

async function openNewEntry(entries = [buildExpense({ date: '2026-12-31' })]) {
  const app = await renderTile('Expenses', { '/expenses': entries });
  await pressControl('Log a trip or expense');
  return app;
}

it.each(vectors)(
  'agrees with the server on $miles miles at $ratePerMileCents cents',
  ({ miles, ratePerMileCents, expectedCents }) => {
    expect(computeMileageCents(miles, ratePerMileCents)).toBe(expectedCents);
  },
);

it('leaves reimbursed amounts out of the tax categories', () => {
  const summary = computeTaxSummary([
    buildExpense({ amountCents: 100 }),
    buildExpense({ amountCents: 20, reimbursable: true }),
    buildExpense({ amountCents: 3, reimbursable: true, reimbursed: true }),
  ]);

  expect(summary).toMatchObject({
    totalCents: 123,
    owedCents: 20,
    outOfPocketCents: 120,
    categories: [{ taxCategory: 'Meals', amountCents: 120 }],
  });
});

it('offers the last rate without filling it in', async () => {
  await openNewEntry([buildExpense({ kind: 'mileage', miles: 10, ratePerMileCents: 72.5 })]);
  expect(await screen.findByLabelText('Cents per mile')).toHaveDisplayValue('');

  await pressControl('Use 72.5¢');

  expect(screen.getByLabelText('Cents per mile')).toHaveDisplayValue('72.5');
});

it('refuses a rate that was typed in dollars', async () => {
  await openNewEntry();
  await fillField('Miles', '120');
  await fillField('Cents per mile', '0.70');

  await pressControl('Save');

  expect(await screen.findByText(/^Enter 1 to 1,000 cents/)).toBeVisible();
});

it('offers the cents of a rate that was typed in dollars', async () => {
  await openNewEntry();
  await fillField('Cents per mile', '.725');

  await pressControl('Use 72.5¢');

  expect(screen.getByLabelText('Cents per mile')).toHaveDisplayValue('72.5');
});

it.each(['72.5', '72,5', '72.5¢', '$0.725'])('reads the rate %p as 72.5 cents', (rateText) => {
  expect(parseMileage('120', rateText).ratePerMileCents).toBe(72.5);
});

it('shows the amount of a trip that is waiting to sync', async () => {
  await setConnection(await openNewEntry(), false);
  await fillField('Miles', '120');
  await fillField('Cents per mile', '72.5');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Waiting to sync' })).toHaveTextContent(/\$87\.00/);
});

it('attaches a photo as the receipt', async () => {
  const { server, services } = await openNewEntry([]);
  services.filePicker.takePhoto.mockResolvedValue([buildLocalFile()]);
  await fillField('Miles', '1');
  await fillField('Cents per mile', '70');
  await pressControl('Camera');

  await pressControl('Save');

  await screen.findByText('Trip saved');
  const [receipt] = server.listRecords<{ id: string }>('/files');
  expect(server.listRecords('/expenses')).toMatchObject([{ receiptFileId: receipt.id }]);
});

it('marks every owed entry as reimbursed at once', async () => {
  const { server } = await renderTile('Expenses', {
    '/expenses': [buildExpense({ reimbursable: true }), buildExpense({ reimbursable: true }), buildExpense()],
  });
  await pressControl('$20.00 Still owed to you', 'checkbox');

  await pressControl('Mark all as repaid');
  await pressControl('Mark repaid');

  await screen.findByText('2 entries marked repaid');
  const expected = { amountCents: 1000, reimbursed: true };
  expect(server.listRequestBodies('PUT /expenses/{id}')).toMatchObject([expected, expected]);
});

it('filters the list to what is still owed', async () => {
  await renderTile('Expenses', {
    '/expenses': [buildExpense({ purpose: 'Hotel', reimbursable: true }), buildExpense({ purpose: 'Lunch' })],
  });

  await pressControl('$10.00 Still owed to you', 'checkbox');

  expect(screen.getByText('Hotel')).toBeVisible();
  expect(screen.queryByText('Lunch')).toBeNull();
});
