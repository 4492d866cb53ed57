import { randomUUID } from 'node:crypto';

import type { RequirementStatus } from '@/api/schema.gen';

import { countDistinctItems, sortByPriority } from './requirementRules';

function buildItem(overrides: Partial<RequirementStatus> = {}): RequirementStatus {
  return {
    itemId: randomUUID(),
    itemIndex: 0,
    category: 'license',
    title: 'RN license',
    state: 'missing',
    isMet: false,
    isWaived: false,
    isHandPicked: false,
    ...overrides,
  };
}

it('counts an item of two checklists once', () => {
  expect(countDistinctItems([buildItem({ title: 'RN license' }), buildItem({ title: 'rn license' })])).toBe(1);
});

it('counts a license once for each state', () => {
  expect(countDistinctItems([buildItem({ requiredState: 'TX' }), buildItem({ requiredState: 'OH' })])).toBe(2);
});

it('sorts rejected and unshared items before absent, submitted and met ones', () => {
  const expected = [
    buildItem({ state: 'rejected' }),
    buildItem({ gap: 'not_shared' }),
    buildItem({ gap: 'absent' }),
    buildItem({ state: 'submitted' }),
    buildItem({ state: 'approved', isMet: true }),
  ];

  expect(sortByPriority([...expected].reverse())).toEqual(expected);
});
