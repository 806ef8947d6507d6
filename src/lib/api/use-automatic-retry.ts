import { useEffect, useRef } from 'react';
import { getRetryAfterMs } from '../i18n/error-message';
import { getBackoffDelayMs } from './backoff';
import type { ApiError } from './base-query';

interface RetryableQuery {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

function isTransientError(error: unknown): boolean {
  const { status } = error as ApiError;
  return status === undefined || status === 429 || status >= 500;
}

/** While `isEnabled`, repeats a first load that failed for a transient reason, with backoff. */
export function useAutomaticRetry(query: RetryableQuery, isEnabled: boolean): void {
  const { currentData, error, isFetching, refetch } = query;
  const failureCount = useRef(0);
  const needsRetry =
    isEnabled && currentData === undefined && !isFetching && !!error && isTransientError(error);

  useEffect(() => {
    if (!needsRetry) {
      return;
    }
    failureCount.current += 1;
    const delayMs = getRetryAfterMs(error) + getBackoffDelayMs(failureCount.current);
    const timeoutId = setTimeout(() => void refetch(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [error, needsRetry, refetch]);
}
