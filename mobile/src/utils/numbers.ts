/** Some regions' keypads have a comma and no period. Before one or two last digits, it cannot separate thousands. */
const DECIMAL_COMMA_PATTERN = /^(\d*),(\d\d?)$/;
/** Any other comma must separate thousands. */
const DECIMAL_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** Reads typed text with at most `maxDecimalCount` decimals. Anything else is NaN, which fails every comparison. */
export function parseDecimal(text: string, maxDecimalCount: number): number {
  const [, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(text.trim().replace(DECIMAL_COMMA_PATTERN, '$1.$2')) ?? [];
  if (whole + fraction === '' || fraction.replace(/0+$/, '').length > maxDecimalCount) return NaN;
  return Number(`${whole.replaceAll(',', '')}.${fraction}`);
}

/** Reads dollars, such as "$1,234.5", as whole cents or NaN. */
export function parseCents(text: string): number {
  return Math.round(parseDecimal(text.trim().replace(/^\$/, ''), 2) * 100);
}

export function formatCents(amountCents: number): string {
  return dollarFormat.format(amountCents / 100);
}

export function formatNumber(value: number): string {
  return decimalFormat.format(value);
}
