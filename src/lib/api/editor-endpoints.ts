import {
  api,
  type CountQuestionsApiArg,
  type EditorLiveExamPage,
  type ListMockCandidatesApiArg,
  type QuestionPage,
} from './api';
import { infiniteQueryOptions, type Cursor } from './paging';

/** The infinite queries of the Editor area. */
const editorPagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchQuestionPages: build.infiniteQuery<QuestionPage, CountQuestionsApiArg, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: '/editor/questions',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Content'],
    }),
    listMockCandidatePages: build.infiniteQuery<QuestionPage, ListMockCandidatesApiArg, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg: { id, sectionId, ...params }, pageParam }) => ({
        url: `/editor/mocks/${id}/sections/${sectionId}/candidates`,
        params: { ...params, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Content'],
    }),
    listEditorLiveExamPages: build.infiniteQuery<EditorLiveExamPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({
        url: '/editor/live',
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Content'],
    }),
  }),
});

export const {
  useSearchQuestionPagesInfiniteQuery,
  useListMockCandidatePagesInfiniteQuery,
  useListEditorLiveExamPagesInfiniteQuery,
} = editorPagedApi;
