import { buildCredential } from '@test/factories';

import { omitAddedItems } from './walletGroups';

const ohioLicense = {
  id: 'license',
  prefill: { category: 'license', title: 'RN license', state: 'OH' } as const,
  organizationNames: ['Lakeside'],
};

it.each([
  { name: 'the same title in another case', fields: { title: 'rn license' }, expected: [] },
  { name: 'another state', fields: { state: 'TX' }, expected: [ohioLicense] },
  { name: 'a longer title', fields: { title: 'APRN license' }, expected: [ohioLicense] },
  { name: 'the archived flag', fields: { archived: true }, expected: [ohioLicense] },
])('compares a missing item with a credential that has $name', ({ fields, expected }) => {
  expect(omitAddedItems([ohioLicense], [buildCredential({ ...ohioLicense.prefill, ...fields })])).toEqual(expected);
});
