import { getErrorCode } from '@/src/lib/i18n/error-message';

interface Request {
  unwrap: () => Promise<unknown>;
}

/** Treats `not_found` as the success of a removal, whose earlier response may have been lost. */
export function ignoreNotFound(request: Request): Request {
  return {
    unwrap: () =>
      request.unwrap().catch((error: unknown) => {
        if (getErrorCode(error) !== 'not_found') throw error;
      }),
  };
}
