import { isValidDeaNumber, isValidNpi } from './checkDigits';

it.each([
  ['1234567893', true],
  ['1111111112', true],
  ['1234567890', false],
])('checks NPI %s', (npi, expected) => {
  expect(isValidNpi(npi)).toBe(expected);
});

it.each([
  ['AB1234563', true],
  ['ab1234563-012', true],
  ['AB1234567', false],
])('checks DEA number %s', (number, expected) => {
  expect(isValidDeaNumber(number)).toBe(expected);
});
