import type { Language } from '@/infrastructure/i18n/i18n';

/** Each language is named in itself, so that its speakers can find it in any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
