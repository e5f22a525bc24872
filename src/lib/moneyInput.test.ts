import currencies from '@/constants/currencies.gen.json';

import { limits } from './api/limits.gen';
import { formatMoneyInput, parseMoney } from './moneyInput';

describe.each(['.', ','])('on a phone whose decimal separator is "%s"', (decimalSeparator) => {
  test.each([
    ['JPY', '4500', 4500],
    ['JPY', '4500.00', 4500],
    ['JPY', '４５００', 4500],
    ['EUR', '12,50', 1250],
    ['EUR', '12.5', 1250],
    ['EUR', ',5', 50],
    ['EUR', '12.', 1200],
    ['EUR', ' €12,50 ', 1250],
    ['EUR', '12.50 eur', 1250],
    ['EUR', '١٢٫٥٠', 1250],
    ['EUR', '1.250,00', 125000],
    ['EUR', '1,250.00', 125000],
    ['EUR', '1 250', 125000],
    ['EUR', '1\u202f250,00', 125000],
    ['CHF', '1’250.00', 125000],
    ['IDR', '1.250.000', 125000000],
    ['INR', '1,25,000', 12500000],
    ['KWD', '0,250', 250],
    ['EUR', '', 0],
  ])('%s "%s" is %d minor units', (currency, text, expectedAmountMinor) => {
    expect(parseMoney(text, currency, decimalSeparator)).toEqual({ amountMinor: expectedAmountMinor });
  });

  test.each([
    ['JPY', '4500.5', 'too_precise'],
    ['EUR', '1250,505', 'too_precise'],
    ['EUR', '0.125', 'too_precise'],
    ['EUR', '-5', 'invalid'],
    ['EUR', '1e3', 'invalid'],
    ['EUR', '$12', 'invalid'],
    ['EUR', '12 50', 'invalid'],
    ['EUR', '1.2.3', 'invalid'],
    ['EUR', '1,25.00', 'invalid'],
    ['EUR', '12€50', 'invalid'],
  ])('%s "%s" is %s', (currency, text, expectedError) => {
    expect(parseMoney(text, currency, decimalSeparator)).toEqual({ error: expectedError });
  });

  test('every formatted amount of every currency reads back unchanged', () => {
    // A fixed-seed Lehmer generator, reduced to amounts of 1 to 10 digits.
    let seed = 1;
    const randomAmounts = Array.from({ length: 200 }, (_, index) => {
      seed = (seed * 48_271) % 2_147_483_647;
      return seed % 10 ** (1 + (index % 10));
    });
    const amounts = [0, 1, 1000, 1005, 1250, limits.OfferingInput.priceMinor.maximum, ...randomAmounts];

    for (const { code } of currencies) {
      const texts = amounts.map((amountMinor) => formatMoneyInput(amountMinor, code, decimalSeparator));
      expect(texts.map((text) => parseMoney(text, code, decimalSeparator).amountMinor)).toEqual(amounts);
    }
  });
});

test.each([
  ['EUR', '1,250', '.', { amountMinor: 125000 }],
  ['EUR', '1.250', ',', { amountMinor: 125000 }],
  ['EUR', '1,250', ',', { error: 'ambiguous' }],
  ['JPY', '4.500', '.', { error: 'ambiguous' }],
  ['KWD', '1.005', '.', { amountMinor: 1005 }],
  ['KWD', '1.005', ',', { error: 'ambiguous' }],
])('%s "%s" with the decimal separator "%s" is %j', (currency, text, decimalSeparator, expected) => {
  expect(parseMoney(text, currency, decimalSeparator)).toEqual(expected);
});
