import dayjs from 'dayjs';
import 'dayjs/locale/es';
import { getCalendars, getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { es } from './locales/es';

const resources = { en: { translation: en }, es: { translation: es } };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first of the phone's languages that the app has. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode ?? '');
  return languageCodes.find((code): code is Language => code in resources) ?? 'en';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export const i18n = createInstance();

export function getAppLanguage(): Language {
  return i18n.language as Language;
}

i18n.on('languageChanged', (language) => dayjs.locale(language));
void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, and a value must not be interpolated a second time.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
