import fc from 'fast-check';

import { formatAmountInput, formatMoney } from './format-money';
import { MAX_AMOUNT_MINOR, parseAmount } from './parse-amount';

const USD = { code: 'USD', minorDigitCount: 2 };
const EUR = { code: 'EUR', minorDigitCount: 2 };
const JPY = { code: 'JPY', minorDigitCount: 0 };
const CLP = { code: 'CLP', minorDigitCount: 0 };
const JOD = { code: 'JOD', minorDigitCount: 3 };
const IQD = { code: 'IQD', minorDigitCount: 3 };

describe('parseAmount', () => {
  it.each([
    ['1,500.00', '.', USD, 150000],
    ['1500', '.', USD, 150000],
    ['1.500,50', ',', EUR, 150050],
    ['1 500,50', ',', EUR, 150050],
    ['1\u202f500,50 €', ',', EUR, 150050],
    ['19.99', '.', USD, 1999],
    ['19,99', '.', USD, 1999],
    ['19.99', ',', EUR, 1999],
    ['0.05', '.', USD, 5],
    ['.5', '.', USD, 50],
    ['18.', '.', USD, 1800],
    ['$ 18.50', '.', USD, 1850],
    ['usd 18.50', '.', USD, 1850],
    ['1,500', '.', JPY, 1500],
    ['20.125', '.', JOD, 20125],
    ['0,125', '.', JOD, 125],
    ['٢٠٫١٢٥', '٫', JOD, 20125],
    ['1.500', ',', CLP, 1500],
    ['1.500.000', '.', CLP, 1500000],
    ['1,50,000.25', '.', USD, 15000025],
    ['1’500.25', '.', EUR, 150025],
    ['10000000000.00', '.', USD, MAX_AMOUNT_MINOR],
  ])('reads "%s" on a phone whose decimal separator is "%s"', (input, separator, currency, amountMinor) => {
    expect(parseAmount(input, currency, separator)).toEqual({ amountMinor });
  });

  it.each([
    ['1.500', 'tooManyDecimals', USD],
    ['10.5', 'tooManyDecimals', JPY],
    ['-5', 'negative', USD],
    ['$-5', 'negative', USD],
    ['1e3', 'notAnAmount', USD],
    ['', 'notAnAmount', USD],
    ['.', 'notAnAmount', USD],
    ['1.2.3', 'notAnAmount', USD],
    ['12 5', 'notAnAmount', USD],
    ['10000000000.01', 'aboveMaximum', USD],
    ['9'.repeat(40), 'aboveMaximum', USD],
  ])('refuses "%s" as %s', (input, errorCause, currency) => {
    expect(parseAmount(input, currency, '.')).toEqual({ errorCause });
  });

  it('reads back every amount that formatAmountInput writes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
        fc.constantFrom(USD, JPY, JOD),
        fc.constantFrom('.', ','),
        (amountMinor, currency, separator) => {
          const text = formatAmountInput(amountMinor, currency, separator);

          expect(parseAmount(text, currency, separator)).toEqual({ amountMinor });
        },
      ),
    );
  });
});

describe('formatMoney', () => {
  it.each([
    [150000, USD, 'en-US', '$1,500.00'],
    [5, USD, 'en-US', '$0.05'],
    [1500, JPY, 'en-US', '¥1,500'],
    [1500050, EUR, 'es-ES', '15.000,50\xa0€'],
  ])('formats %d minor units for the locale', (amountMinor, currency, locale, expectedText) => {
    expect(formatMoney(amountMinor, currency, locale)).toBe(expectedText);
  });

  it('uses the ISO 4217 digits where those of Intl differ', () => {
    expect(formatMoney(1500, IQD, 'en-US')).toBe('IQD\xa01.500');
  });

  it('keeps every digit of a sum above 2^53', () => {
    expect(formatMoney('90071992547409931', USD, 'en-US')).toBe('$900,719,925,474,099.31');
  });
});
