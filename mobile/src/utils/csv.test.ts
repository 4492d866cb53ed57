import { buildCsv } from './csv';

function encodeCell(value: string) {
  return buildCsv([value], { Value: (item) => item }).replace('\uFEFFValue\r\n', '');
}

it('quotes commas and quotation marks', () => {
  expect(encodeCell('Ear, "nose"')).toBe('"Ear, ""nose"""');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('keeps %p as text in a spreadsheet', (value) => {
  expect(encodeCell(value)).toBe(`"'${value}"`);
});
