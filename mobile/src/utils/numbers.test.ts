import { formatCents, parseCents } from './numbers';

it.each([
  ['$1,234.5', '$1,234.50'],
  [' $ 12 ', '$12.00'],
  ['1,200', '$1,200.00'],
  ['8,5', '$8.50'],
  ['24,99', '$24.99'],
  ['.5', '$0.50'],
  ['7.', '$7.00'],
  ['1.15', '$1.15'],
  ['19.990', '$19.99'],
])('reads %p as %s', (text, expected) => {
  expect(formatCents(parseCents(text))).toBe(expected);
});

it.each(['', '.', '1.200,50', '0,500', '12,34.00', '1.005', '-4', '1e3', '0x10', '12 dollars'])(
  'refuses %p',
  (text) => {
    expect(parseCents(text)).toBeNaN();
  },
);
