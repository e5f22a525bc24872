import { deviceLocale } from './locale';
import { convertMinorToDecimal, formatMoney, getCurrencyExponent } from './money';
import { normalizeNumberText } from './numberText';

/** `ambiguous`: a separator may mark decimals or thousands. `too_precise`: the currency has fewer decimals. */
type MoneyInputError = 'invalid' | 'ambiguous' | 'too_precise';

type ParsedMoney = { amountMinor: number; error?: never } | { amountMinor?: never; error: MoneyInputError };

/** Plain digits, or digits grouped in threes (or twos, as in India) by one kind of separator. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([., '’])(\d{2,3}\2)*\d{3})$/;
/** `1,250` and `1.250`. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUP_SIZE = 3;

/** "€", or the code where the phone's locale has no symbol. */
export function getCurrencySymbol(currency: string): string {
  const text = normalizeNumberText(formatMoney(0, currency, { omitZeroFraction: true }));
  return text.replace(/[\d\s\u200e\u200f]/g, '');
}

/** The text that parseMoney reads back as amountMinor. It is empty for 0, which means "not set". */
export function formatMoneyInput(
  amountMinor: number,
  currency: string,
  decimalSeparator = deviceLocale.decimalSeparator,
): string {
  if (amountMinor === 0) return '';
  return convertMinorToDecimal(amountMinor, currency).replace(/\.0+$/, '').replace('.', decimalSeparator);
}

/** Removes the currency's code or symbol from either end of upperCaseText. */
function stripCurrency(upperCaseText: string, currency: string): string {
  for (const affix of [currency, getCurrencySymbol(currency).toUpperCase()]) {
    if (upperCaseText.startsWith(affix)) return upperCaseText.slice(affix.length).trim();
    if (upperCaseText.endsWith(affix)) return upperCaseText.slice(0, -affix.length).trim();
  }
  return upperCaseText;
}

/** Reads an amount with either decimal separator and any digit grouping. Never rounds and never guesses. */
export function parseMoney(
  text: string,
  currency: string,
  decimalSeparator = deviceLocale.decimalSeparator,
): ParsedMoney {
  const exponent = getCurrencyExponent(currency);
  const numberText = stripCurrency(normalizeNumberText(text).toUpperCase(), currency);

  const separatorIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const separator = numberText.charAt(separatorIndex);
  // A separator that occurs twice groups digits.
  let hasFraction = separatorIndex >= 0 && numberText.indexOf(separator) === separatorIndex;
  if (AMBIGUOUS_PATTERN.test(numberText)) {
    // The phone's locale and the currency's number of decimals must lead to the same reading.
    hasFraction = separator === normalizeNumberText(decimalSeparator);
    if (hasFraction !== exponent >= GROUP_SIZE) return { error: 'ambiguous' };
  }

  const integerText = hasFraction ? numberText.slice(0, separatorIndex) : numberText;
  const fractionText = hasFraction ? numberText.slice(separatorIndex + 1) : '';
  if (!INTEGER_PATTERN.test(integerText) || !/^\d*$/.test(fractionText)) return { error: 'invalid' };
  if (/[1-9]/.test(fractionText.slice(exponent))) return { error: 'too_precise' };
  const minorDigits = fractionText.padEnd(exponent, '0').slice(0, exponent);
  return { amountMinor: Number(integerText.replace(/\D/g, '') + minorDigits) };
}
