import currencies from '@/constants/currencies.gen.json';

import { deviceLocale } from './locale';
import { memoize } from './memoize';

const exponents = new Map(currencies.map(({ code, exponent }) => [code, exponent]));

/** ISO 4217 minor-unit digits, from the server's table. Intl disagrees for some currencies. */
export function getCurrencyExponent(currency: string): number {
  return exponents.get(currency) ?? 2;
}

/** The exact decimal text of amountMinor: `12.50` for EUR 1250. */
export function convertMinorToDecimal(amountMinor: number, currency: string): `${number}` {
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  const decimal = exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
  return `${amountMinor < 0 ? '-' : ''}${decimal}` as `${number}`;
}

const getFormatter = memoize(
  (currency: string, fractionDigits: number) =>
    new Intl.NumberFormat(deviceLocale.languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
);

/** "€45.00", or "€45" with `omitZeroFraction`. Never rounds. */
export function formatMoney(amountMinor: number, currency: string, { omitZeroFraction = false } = {}): string {
  const exponent = getCurrencyExponent(currency);
  const isWhole = amountMinor % 10 ** exponent === 0;
  const formatter = getFormatter(currency, omitZeroFraction && isWhole ? 0 : exponent);
  return formatter.format(convertMinorToDecimal(amountMinor, currency)).replace('-', '−');
}
