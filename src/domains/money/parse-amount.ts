import type { Currency } from '@/infrastructure/api/generated/schema';

export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

export type AmountErrorCause = 'notAnAmount' | 'negative' | 'tooManyDecimals' | 'aboveMaximum';
type ParsedAmount = { amountMinor: number } | { errorCause: AmountErrorCause };

const CURRENCY_SYMBOL = '[A-Z]{0,2}[$¢£¥₠-₿]';
const PLAIN_INTEGER = /^\d*$/;
// Groups of two digits are the Indian convention: 1,50,000.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

/** Removes the currency, and converts full-width and Arabic keypad characters to ASCII. */
function normalizeAmountText(text: string, currency: Currency): string {
  const currencyMark = `(${currency.code}|${CURRENCY_SYMBOL})`;
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim()
    .replace(new RegExp(`^${currencyMark}|${currencyMark}$`, 'i'), '')
    .trim();
}

/** "1,500" is 1500 unless the comma is the phone's decimal separator. "19,99" has decimals on every phone. */
function splitAtDecimalSeparator(text: string, decimalSeparator: string) {
  const [, integerText, separator, decimalDigits] = /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  if (integerText === undefined || separator === undefined || decimalDigits === undefined) {
    return { integerText: text, decimalDigits: '' };
  }
  const isRepeated = integerText.includes(separator);
  const isGrouping = isRepeated || (separator !== decimalSeparator && GROUPED_INTEGER.test(text));
  return isGrouping ? { integerText: text, decimalDigits: '' } : { integerText, decimalDigits };
}

export function parseAmount(input: string, currency: Currency, decimalSeparator: string): ParsedAmount {
  const text = normalizeAmountText(input, currency);
  if (/^[-−–]/.test(text)) return { errorCause: 'negative' };

  const { integerText, decimalDigits } = splitAtDecimalSeparator(text, decimalSeparator);
  const hasValidInteger = PLAIN_INTEGER.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!hasValidInteger || !/\d/.test(text)) return { errorCause: 'notAnAmount' };
  if (decimalDigits.length > currency.minorDigitCount) return { errorCause: 'tooManyDecimals' };

  const amountMinor = Number(integerText.replace(/\D/g, '') + decimalDigits.padEnd(currency.minorDigitCount, '0'));
  return amountMinor > MAX_AMOUNT_MINOR ? { errorCause: 'aboveMaximum' } : { amountMinor };
}
