import { z } from 'zod';

import type { Currency } from '@/infrastructure/api/generated/schema';
import { i18n } from '@/infrastructure/i18n/i18n';

import { findCurrency } from './currencies.service';
import { formatAmountInput, formatMoney } from './format-money';
import { getDecimalSeparator, getDeviceCurrencyCode, getMoneyLocale } from './money-locale';
import { type AmountErrorCause, MAX_AMOUNT_MINOR, parseAmount } from './parse-amount';

const FALLBACK_CURRENCY_CODE = 'USD';

interface Money {
  amountMinor: number;
  currency: string;
}

/** The value of a `FormMoneyField`. */
export interface MoneyInput {
  amountText: string;
  currency: string;
}

/** A form's default value: `money`, or else no amount in the currency of the phone's region. */
export function createMoneyInput(currencies: Currency[], money?: Money): MoneyInput {
  const currency = findCurrency(currencies, money?.currency ?? getDeviceCurrencyCode());
  return {
    amountText: money && currency ? formatAmountInput(money.amountMinor, currency, getDecimalSeparator()) : '',
    currency: currency?.code ?? FALLBACK_CURRENCY_CODE,
  };
}

function getAmountErrorMessage(errorCause: AmountErrorCause, currency: Currency): string {
  const isWholeCurrency = errorCause === 'tooManyDecimals' && currency.minorDigitCount === 0;
  return i18n.t(`money.errors.${isWholeCurrency ? 'noDecimals' : errorCause}`, {
    code: currency.code,
    digitCount: currency.minorDigitCount,
    example: formatAmountInput(25 * 10 ** currency.minorDigitCount, currency, getDecimalSeparator()),
    maximum: formatMoney(MAX_AMOUNT_MINOR, currency, getMoneyLocale()),
  });
}

/** Parses a `MoneyInput` into `Money`. With `isOptional`, an empty amount is zero. */
export function createMoneySchema(currencies: Currency[], { isOptional = false } = {}) {
  return z.object({ amountText: z.string().trim(), currency: z.string() }).transform((input, context): Money => {
    const currency = findCurrency(currencies, input.currency);
    if (!currency) {
      context.addIssue(i18n.t('money.errors.unknownCurrency'));
      return z.NEVER;
    }
    const amountText = input.amountText === '' && isOptional ? '0' : input.amountText;
    const parsedAmount = parseAmount(amountText, currency, getDecimalSeparator());
    if ('errorCause' in parsedAmount) {
      context.addIssue(getAmountErrorMessage(parsedAmount.errorCause, currency));
      return z.NEVER;
    }
    return { amountMinor: parsedAmount.amountMinor, currency: currency.code };
  });
}
