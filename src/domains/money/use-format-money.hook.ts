import { findCurrency, useCurrenciesQuery } from './currencies.service';
import { type AmountMinor, formatMoney } from './format-money';
import { getMoneyLocale } from './money-locale';

/** Returns a formatter. It shows no digits until the currency table has loaded, because they could be misplaced. */
export function useFormatMoney() {
  const { data: currencies = [] } = useCurrenciesQuery();

  return (amountMinor: AmountMinor, currencyCode: string): string => {
    const currency = findCurrency(currencies, currencyCode);
    return currency ? formatMoney(amountMinor, currency, getMoneyLocale()) : `… ${currencyCode}`;
  };
}
