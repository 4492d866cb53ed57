import { randomUUID } from 'node:crypto';

import type { RequirementStatus } from '@/api/schema.gen';

import { countDistinctItems } from './requirementRules';

function buildLicenseItem(title: string, requiredState: string): RequirementStatus {
  const flags = { isMet: false, isWaived: false, isHandPicked: false };
  return { ...flags, itemId: randomUUID(), itemIndex: 0, category: 'license', title, requiredState, state: 'missing' };
}

it('counts an item of two checklists once', () => {
  expect(countDistinctItems([buildLicenseItem('RN license', 'TX'), buildLicenseItem('rn license', 'TX')])).toBe(1);
});

it('counts a license once for each state', () => {
  expect(countDistinctItems([buildLicenseItem('RN license', 'TX'), buildLicenseItem('RN license', 'OH')])).toBe(2);
});
