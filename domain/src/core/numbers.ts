// Written out rather than left to Intl, whose output differs from phone to phone
// and omits the separator in four-digit Spanish numbers.

/** `20.440` or `220,5`: Chilean separators, in both languages. */
export function formatNumber(value: number, maxDecimals = 2): string {
  const [whole = '', fraction = ''] = Math.abs(value)
    .toFixed(maxDecimals)
    .split('.');
  const decimals = fraction.replace(/0+$/, '');
  const digits =
    whole.replace(/\B(?=(\d{3})+$)/g, '.') + (decimals && `,${decimals}`);
  return value < 0 && digits !== '0' ? `-${digits}` : digits;
}

/** `$122.060` or `-$5.045`. Only unit prices need decimals. */
export function formatPesos(amountClp: number, maxDecimals = 0): string {
  return formatNumber(amountClp, maxDecimals).replace(
    /^-?/,
    sign => `${sign}$`,
  );
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
