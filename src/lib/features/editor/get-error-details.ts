import type { ApiError } from '@/src/lib/api/base-query';

/** Returns the code of each field that the server refused, by its dotted path. */
export function getErrorDetails(error: unknown): Map<string, string> {
  const { details = [] } = (error ?? {}) as Partial<ApiError>;
  return new Map(details.map(({ path, code }) => [path, code]));
}
