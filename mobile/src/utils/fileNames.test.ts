import { buildFileName } from './fileNames';

it.each([
  ['ACLS card.PDF', 'ACLS card.pdf'],
  ['../TX: RN/APRN', 'TX RN APRN.pdf'],
  ['???', 'Document.pdf'],
])('turns %s into a safe file name', (name, expected) => {
  expect(buildFileName(name, 'application/pdf')).toBe(expected);
});
