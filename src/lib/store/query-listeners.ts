import { isFulfilled, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { api } from '../api/api';
import { getBackoffDelayMs } from '../api/backoff';
import { isTransientError, type ApiError, type ResponseMeta } from '../api/base-query';
import { selectIsForeground, selectIsOnline } from '../api/device-slice';
import { getRetryAfterMs } from '../i18n/error-message';
import type { AppThunk, RootState, StartListening } from './store-types';

/** The `meta.arg` of the actions that RTK Query dispatches for a query. */
interface QueryRequest {
  endpointName: string;
  queryCacheKey: string;
  originalArgs: unknown;
  /** Set when an infinite query requests its next page. */
  direction?: 'forward';
  refetchCachedPages?: boolean;
}

interface QueryMeta {
  arg: QueryRequest;
  baseQueryMeta?: ResponseMeta;
}

/** The endpoint is known only at run time, which the typed signature cannot express. */
interface UntypedEndpoint {
  initiate: (args: unknown, options: object) => AppThunk<Promise<unknown>>;
}

function isQueryAction(action: UnknownAction): boolean {
  return action.type.startsWith(`${api.reducerPath}/executeQuery/`);
}

function repeatRequest(request: QueryRequest): AppThunk<Promise<unknown>> {
  const { endpointName, originalArgs, direction, refetchCachedPages } = request;
  const endpoint = Reflect.get(api.endpoints, endpointName) as UntypedEndpoint;
  const options = { subscribe: false, forceRefetch: true, direction, refetchCachedPages };
  return endpoint.initiate(originalArgs, options);
}

/** Returns the error of a query that a screen shows and that a later request can resolve. */
function getRetryableError({ queryCacheKey }: QueryRequest): AppThunk<ApiError | undefined> {
  return (dispatch, getState) => {
    const query = getState().api.queries[queryCacheKey];
    const isShown = dispatch(api.util.getMiddlewareState())?.getSubscriptionCount(queryCacheKey);
    const error = query?.status === QueryStatus.rejected ? (query.error as ApiError) : undefined;
    return isShown && error && isTransientError(error) ? error : undefined;
  };
}

function canSendRequests(state: RootState): boolean {
  return selectIsOnline(state) && selectIsForeground(state);
}

/** Requests fresh data for every query that the read cache answered. */
export function startCacheRevalidation(startListening: StartListening): void {
  startListening({
    predicate: (action) => isFulfilled(action) && isQueryAction(action),
    effect: (action, { dispatch }) => {
      const { arg, baseQueryMeta } = action.meta as QueryMeta;
      if (baseQueryMeta?.isStale) void dispatch(repeatRequest(arg));
    },
  });
}

/**
 * Repeats a failed query with backoff for as long as a screen shows it. A weak connection drops
 * requests without any connectivity event, and a tab is never mounted a second time.
 */
export function startQueryRetries(startListening: StartListening): void {
  const retryingKeys = new Set<string>();
  startListening({
    predicate: (action) => isRejectedWithValue(action) && isQueryAction(action),
    effect: async (action, listenerApi) => {
      const { dispatch } = listenerApi;
      const { arg: request } = action.meta as QueryMeta;
      if (retryingKeys.has(request.queryCacheKey)) return;
      retryingKeys.add(request.queryCacheKey);

      let error = dispatch(getRetryableError(request));
      for (let failureCount = 1; error; failureCount++) {
        await listenerApi.delay(getRetryAfterMs(error) + getBackoffDelayMs(failureCount));
        if (!canSendRequests(listenerApi.getState())) {
          await listenerApi.condition((_action, state) => canSendRequests(state));
        }
        if (dispatch(getRetryableError(request))) await dispatch(repeatRequest(request));
        error = dispatch(getRetryableError(request));
      }
      retryingKeys.delete(request.queryCacheKey);
    },
  });
}
