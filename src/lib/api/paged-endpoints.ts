import { api, type BookmarkPage, type ReportPage, type ResultPage } from './api';
import { infiniteQueryOptions, type Cursor } from './paging';

/** Infinite queries, which the endpoint generator does not produce. */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listResultPages: build.infiniteQuery<ResultPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/results', params: { cursor: pageParam ?? undefined } }),
      providesTags: ['Attempts'],
      extraOptions: { persistence: 'revalidated' },
    }),
    listBookmarkPages: build.infiniteQuery<BookmarkPage, { subjectId?: string }, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: '/bookmarks',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Bookmarks', 'Content'],
      extraOptions: { persistence: 'revalidated' },
    }),
    listReportPages: build.infiniteQuery<ReportPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/reports', params: { cursor: pageParam ?? undefined } }),
      providesTags: ['Reports'],
    }),
  }),
});

export const {
  useListResultPagesInfiniteQuery,
  useListBookmarkPagesInfiniteQuery,
  useListReportPagesInfiniteQuery,
} = pagedApi;
