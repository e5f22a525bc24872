import { convertMinorToDecimal, formatMoney, getCurrencyExponent } from './money';

test.each([
  ['EUR', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['IDR', 2],
])('%s has the ISO 4217 exponent %i', (currency, expected) => {
  expect(getCurrencyExponent(currency)).toBe(expected);
});

test.each([
  [1250, 'EUR', '12.50'],
  [5, 'EUR', '0.05'],
  [-5, 'EUR', '-0.05'],
  [0, 'EUR', '0.00'],
  [4500, 'JPY', '4500'],
  [1005, 'KWD', '1.005'],
  [Number.MAX_SAFE_INTEGER, 'EUR', '90071992547409.91'],
])('%i minor units of %s are exactly %s', (amountMinor, currency, expected) => {
  expect(convertMinorToDecimal(amountMinor, currency)).toBe(expected);
});

test.each([
  [418200, 'EUR', '€4,182.00'],
  [-73800, 'EUR', '−€738.00'],
  [4500, 'JPY', 'JP¥4,500'],
  [1005, 'KWD', 'KWD\u00a01.005'],
  [15000050, 'IDR', 'IDR\u00a0150,000.50'],
])('%i minor units of %s are formatted as %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

test('a negated zero fee has no sign', () => {
  expect(formatMoney(-0, 'EUR')).toBe('€0.00');
});

test.each([
  [4500, '€45'],
  [4550, '€45.50'],
])('omitZeroFraction formats %i as %s', (amountMinor, expected) => {
  expect(formatMoney(amountMinor, 'EUR', { omitZeroFraction: true })).toBe(expected);
});
