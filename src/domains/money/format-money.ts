import type { Currency } from '@/infrastructure/api/generated/schema';

/** One amount is a safe integer. The server sends a sum of amounts as a decimal string. */
export type AmountMinor = number | string;

function splitDigits(amountMinor: AmountMinor, { minorDigitCount }: Currency) {
  const digits = String(amountMinor).padStart(minorDigitCount + 1, '0');
  const majorDigitCount = digits.length - minorDigitCount;
  return { majorDigits: digits.slice(0, majorDigitCount), minorDigits: digits.slice(majorDigitCount) };
}

/** "$1,500.00", exact at any size. */
export function formatMoney(amountMinor: AmountMinor, currency: Currency, locale: string): string {
  const { majorDigits, minorDigits } = splitDigits(amountMinor, currency);
  // On Hermes, Intl converts every value to a double. It therefore lays out a placeholder of the same length,
  // whose digits are then replaced.
  const layout = Number('1'.repeat(majorDigits.length)).toLocaleString(locale, {
    style: 'currency',
    currency: currency.code,
    minimumFractionDigits: currency.minorDigitCount,
    maximumFractionDigits: currency.minorDigitCount,
  });
  const digits = [...majorDigits, ...minorDigits];
  return layout.replace(/\d/g, () => digits.shift() ?? '');
}

/** "1500.00", the initial text of an amount field. */
export function formatAmountInput(amountMinor: number, currency: Currency, decimalSeparator: string): string {
  const { majorDigits, minorDigits } = splitDigits(amountMinor, currency);
  return minorDigits ? `${majorDigits}${decimalSeparator}${minorDigits}` : majorDigits;
}
