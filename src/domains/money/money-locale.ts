import { getLocales } from 'expo-localization';

import { i18n } from '@/infrastructure/i18n/i18n';

/** The app's language with the phone's region, because Mexico writes 1,500.00 and Spain 1.500,00. */
export function getMoneyLocale(): string {
  const { regionCode } = getLocales()[0];
  return regionCode ? `${i18n.language}-${regionCode}` : i18n.language;
}

/** The separator on the phone's decimal keypad. */
export function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator ?? '.';
}

export function getDeviceCurrencyCode(): string | null {
  return getLocales()[0].currencyCode;
}
