import {
  isFulfilled,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api';
import type { ResponseMeta } from './base-query';

interface QueryActionMeta {
  arg?: { endpointName: string; originalArgs: unknown };
  baseQueryMeta?: ResponseMeta;
}

interface UntypedApiUtil {
  prefetch: (endpointName: string, args: unknown, options: { force: true }) => UnknownAction;
}

/** Requests fresh data for every query that the read cache answered. */
export const cacheRevalidationMiddleware: Middleware<
  object,
  unknown,
  ThunkDispatch<unknown, unknown, UnknownAction>
> = (store) => (next) => (action) => {
  const result = next(action);
  if (isFulfilled(action)) {
    const { arg, baseQueryMeta } = action.meta as QueryActionMeta;
    if (arg && baseQueryMeta?.isStale) {
      // The endpoint is known only at run time, which the typed signature cannot express.
      const { prefetch } = api.util as unknown as UntypedApiUtil;
      store.dispatch(prefetch(arg.endpointName, arg.originalArgs, { force: true }));
    }
  }
  return result;
};
