import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';
import { isConnectivityError } from '../i18n/error-message';
import { getUserKeyPrefix } from '../storage/json-storage';
import { selectSession, tokenRejected } from './session-slice';
import type { StoreDependencies } from './store-dependencies';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiError {
  /** The server's error code, or `network_error`, `timeout` or `unknown`. */
  code: string;
  /** The HTTP status; undefined when no valid response arrived. */
  status?: number;
  details?: { path: string; code: string }[];
  retryAfterSeconds?: number;
}

export interface EndpointOptions {
  /**
   * Stores each response in the read cache. A `revalidated` response is shown on the next launch
   * while it is refetched. An `immutable` one is never refetched, and is evicted last.
   */
  persistence?: 'revalidated' | 'immutable';
  timeoutMs?: number;
}

export interface ResponseMeta {
  isStale?: boolean;
}

interface QueryState {
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

type SessionState = Parameters<typeof selectSession>[0];

/** Returns true when a later repeat of the same request can succeed. */
export function isTransientError(error: ApiError): boolean {
  return isConnectivityError(error) || error.status === 429 || (error.status ?? 0) >= 500;
}

function createApiError(error: FetchBaseQueryError): ApiError {
  if (error.status === 'TIMEOUT_ERROR') {
    return { code: 'timeout' };
  }
  // A body that is not JSON comes from a proxy or a captive portal, so the API was not reached.
  if (typeof error.status !== 'number') {
    return { code: 'network_error' };
  }
  const { code = 'unknown', details, retryAfterSeconds } = (error.data ?? {}) as Partial<ApiError>;
  return { code, status: error.status, details, retryAfterSeconds };
}

async function sendRequest(
  args: FetchArgs,
  api: BaseQueryApi,
  timeoutMs: number,
): Promise<{ data: unknown; error?: undefined } | { error: ApiError }> {
  const { services, serverClock } = api.extra as StoreDependencies;
  const token = selectSession(api.getState() as SessionState)?.token;
  const fetchJson = fetchBaseQuery({
    baseUrl: services.apiBaseUrl,
    fetchFn: (request) => services.fetch(request as Request),
    timeout: timeoutMs,
    prepareHeaders: (headers) => {
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  });

  const sentAtMs = serverClock.getTimeMs();
  const { data, error, meta } = await fetchJson(args, api, {});
  const serverTime = meta?.response?.headers.get('X-Server-Time');
  if (serverTime) {
    serverClock.synchronize(
      Date.parse(serverTime),
      Math.max(0, serverClock.getTimeMs() - sentAtMs),
    );
  }
  if (error?.status === 401 && token) {
    api.dispatch(tokenRejected(token));
  }
  return error ? { error: createApiError(error) } : { data };
}

/** Returns the prefix of the read cache keys of all responses from paths that start with `path`. */
export function getResponseKeyPrefix(userId: string, path: string): string {
  return `${getUserKeyPrefix(userId)}response${path}`;
}

function hasDataInStore(api: BaseQueryApi): boolean {
  return (api.getState() as QueryState).api.queries[api.queryCacheKey ?? '']?.data !== undefined;
}

/** Sends a request, or answers the first load of a persisted endpoint from the read cache. */
export const baseQuery: BaseQueryFn<
  FetchArgs,
  unknown,
  ApiError,
  EndpointOptions,
  ResponseMeta
> = async (args, api, options: EndpointOptions | undefined) => {
  const { readCache } = api.extra as StoreDependencies;
  const getUserId = (): string | undefined => selectSession(api.getState() as SessionState)?.userId;
  const userId = getUserId();
  const isImmutable = options?.persistence === 'immutable';
  const cacheKey =
    options?.persistence && userId
      ? getResponseKeyPrefix(userId, args.url) + JSON.stringify(args.params ?? {})
      : undefined;

  if (cacheKey && (isImmutable || !hasDataInStore(api))) {
    const data = await readCache.read(cacheKey);
    if (data !== undefined) {
      return { data, meta: { isStale: !isImmutable } };
    }
  }

  const result = await sendRequest(args, api, options?.timeoutMs ?? REQUEST_TIMEOUT_MS);
  // A response that arrives after sign-out or account deletion must leave nothing on the device.
  if (cacheKey && !result.error && getUserId() === userId) {
    void readCache.write(cacheKey, result.data, isImmutable);
  }
  // A later page is requested with earlier ones in the store, so the read above skipped it.
  if (cacheKey && args.params?.cursor && result.error && result.error.status === undefined) {
    const data = await readCache.read(cacheKey);
    return data === undefined ? result : { data };
  }
  return result;
};
