import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './base-query';

/** The API without endpoints. `generated-endpoints.ts` injects them. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  // By default an invalidation waits until no request is pending, so one stalled request would
  // leave every screen stale until its timeout.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: 10,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
