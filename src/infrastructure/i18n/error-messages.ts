import { formatDayAndTime } from './formatters';
import { i18n } from './i18n';
import { isApiError } from '../api/api-error';

/** Translates any caught value into the user's words. An error's `retryAt` is available as `{{retryTime}}`. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.server_error');
  if (!isApiError(error)) return defaultValue;

  const { retryAt } = error.params;
  const retryTime = typeof retryAt === 'string' ? formatDayAndTime(retryAt).toLowerCase() : undefined;
  return i18n.t(`errors.${error.code}`, { ...error.params, retryTime, defaultValue });
}

/** Translates the code of a server-side field error. */
export function getFieldErrorMessage(code: string): string {
  return i18n.t(`fieldErrors.${code}`, { defaultValue: i18n.t('fieldErrors.invalid') });
}
