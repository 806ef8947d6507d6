import type { TFunction } from 'i18next';
import en from '@/locales/en.json';
import { formatDuration, SECOND_MS } from './format';

type TranslatedErrorCode = keyof typeof en.errors;

function getErrorField(error: unknown, field: 'code' | 'retryAfterSeconds'): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, field) : undefined;
}

function isTranslatedErrorCode(code: unknown): code is TranslatedErrorCode {
  return typeof code === 'string' && code in en.errors;
}

/** Returns the stable `code` of an API error, or undefined for any other value. */
export function getErrorCode(error: unknown): string | undefined {
  const code = getErrorField(error, 'code');
  return typeof code === 'string' ? code : undefined;
}

export function getRetryAfterMs(error: unknown): number {
  return Number(getErrorField(error, 'retryAfterSeconds') ?? 0) * SECOND_MS;
}

/** Returns true when the request got no response. */
export function isConnectivityError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network_error' || code === 'timeout';
}

/** Translates the `code` of `error` through the `errors` key of the locale files. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const code = getErrorCode(error);
  const waitTime = formatDuration(t, getRetryAfterMs(error));
  return t(`errors.${isTranslatedErrorCode(code) ? code : 'unknown'}`, { waitTime });
}
