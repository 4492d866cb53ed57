/** The card issuer prefix that the NPI's Luhn check includes. */
const NPI_PREFIX = '80840';

export function isValidNpi(npi: string): boolean {
  const digits = [...`${NPI_PREFIX}${npi}`].reverse().map(Number);
  const weighted = digits.map((digit, index) => (index % 2 === 0 ? digit : digit * 2));
  const sum = weighted.reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return /^\d{10}$/.test(npi) && sum % 10 === 0;
}

/** A DEA number has two characters and seven digits. A hospital can append a suffix after a dash. */
export function isValidDeaNumber(number: string): boolean {
  const match = /^[A-Z][A-Z9](\d{6})(\d)(-.+)?$/i.exec(number.trim());
  if (!match?.[1]) return false;
  const sum = [...match[1]].reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 2), 0);
  return sum % 10 === Number(match[2]);
}
