import { screen } from '@testing-library/react-native';

import type { Credential, CreditType, TargetSet } from '@/api/schema.gen';
import { buildCredential } from '@test/factories';
import { buildRecord, renderTile, TODAY } from '@test/professionalRecord';

import { BOARDS } from './boards';
import { findCurrentCycle, measureCreditTargets } from './creditRules';

const [NBCRNA, NCCAA, ABA] = BOARDS;

function buildCredit(creditType: CreditType, ceuHours: number, overrides: Partial<Credential> = {}) {
  return buildCredential({ category: 'ceu', title: 'Course', creditType, ceuHours, issuedOn: TODAY, ...overrides });
}

it('counts surplus Class A credits as Class B', () => {
  const meters = measureCreditTargets(NBCRNA, [buildCredit('class_a', 72.1), buildCredit('class_b', 27.9)]);

  expect(meters).toMatchObject([{ value: '60' }, { value: '40', isTargetMet: true }]);
});

it('counts anesthesia credits toward both NCCAA targets', () => {
  const meters = measureCreditTargets(NCCAA, [buildCredit('category_1_anesthesia', 30), buildCredit('category_1', 5)]);

  expect(meters).toMatchObject([{ value: '35' }, { value: '30' }]);
});

it('finds the current five years of a ten-year ABA certificate', () => {
  const certification = buildCredential({ title: 'ABA certification', expiresOn: '2034-12-31' });

  expect(findCurrentCycle(ABA, undefined, [certification], TODAY)).toMatchObject({
    startsOn: '2025-01-01',
    endsOn: '2029-12-31',
  });
});

it('ends the cycle on an expiry date of February 28 in a leap year', () => {
  const certification = buildCredential({ title: 'NCCAA certification', expiresOn: '2028-02-28' });

  expect(findCurrentCycle(NCCAA, undefined, [certification], TODAY).endsOn).toBe('2028-02-28');
});

it('starts the next cycle once the user’s own dates have passed', () => {
  const targetSet: TargetSet = buildRecord({
    standard: 'nccaa',
    minimums: [],
    cycleStartsOn: '2025-03-01',
    cycleEndsOn: '2027-01-08',
  });

  expect(findCurrentCycle(NCCAA, targetSet, [], TODAY)).toMatchObject({ startsOn: TODAY, endsOn: '2029-01-08' });
});

it('estimates a cycle that ends today when no date is known', () => {
  expect(findCurrentCycle(NBCRNA, undefined, [], TODAY)).toEqual({
    startsOn: '2023-01-10',
    endsOn: TODAY,
    isEstimated: true,
  });
});

it('counts only the credits earned in the certification’s cycle', async () => {
  const credentials = [
    buildCredential({ title: 'NBCRNA certification', expiresOn: '2029-07-31' }),
    buildCredit('class_a', 14.5, { issuedOn: '2025-08-01' }),
    buildCredit('class_a', 20, { issuedOn: '2025-07-31' }),
  ];

  await renderTile('Continuing education', { '/credentials': credentials });

  expect(await screen.findByText('14.5 of 60')).toBeVisible();
});
