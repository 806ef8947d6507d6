import { api, type ReportPage } from './api';
import { infiniteQueryOptions, type Cursor } from './paging';

const reportPagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listReportPages: build.infiniteQuery<ReportPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/reports', params: { cursor: pageParam ?? undefined } }),
      providesTags: ['Reports'],
    }),
  }),
});

export const { useListReportPagesInfiniteQuery } = reportPagedApi;
