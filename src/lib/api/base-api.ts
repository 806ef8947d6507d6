import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './base-query';

/** The API without endpoints. `generated-endpoints.ts` injects them. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: 10,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
