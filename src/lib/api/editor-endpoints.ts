import {
  api,
  type CountQuestionsApiArg,
  type EditorLiveExamPage,
  type EditorLiveExam,
  type EditorMock,
  type ListMockCandidatesApiArg,
  type QuestionPage,
  type ResolveReportsApiArg,
  type SetQuestionStatusApiArg,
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

type CacheUpdate = ReturnType<typeof api.util.updateQueryData>;

interface MutationLifecycle<Data> {
  dispatch: (update: CacheUpdate) => unknown;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Returns the endpoint options that dispatch the result of `createUpdate` after a success. */
function updateCacheOnSuccess<Data, Arg>(
  createUpdate: (data: Data, arg: Arg) => CacheUpdate,
): { onQueryStarted: (arg: Arg, lifecycle: MutationLifecycle<Data>) => Promise<void> } {
  return {
    onQueryStarted: async (arg, { dispatch, queryFulfilled }) => {
      // The caller of the mutation reports a failure.
      const result = await queryFulfilled.catch(() => undefined);
      if (result) dispatch(createUpdate(result.data, arg));
    },
  };
}

const UPDATES_MOCK = updateCacheOnSuccess((mock: EditorMock) =>
  api.util.updateQueryData('getEditorMock', mock.id, () => mock),
);

const UPDATES_LIVE_EXAM = updateCacheOnSuccess((exam: EditorLiveExam) =>
  editorPagedApi.util.updateQueryData('listEditorLiveExamPages', undefined, ({ pages }) => {
    for (const page of pages) {
      page.items = page.items.map((item) => (item.id === exam.id ? exam : item));
    }
  }),
);

/** These mutations show their result at once, since the refetch that follows may be slow or fail. */
const editorApi = editorPagedApi.enhanceEndpoints({
  endpoints: {
    updateMock: UPDATES_MOCK,
    fillMock: UPDATES_MOCK,
    replaceMockQuestion: UPDATES_MOCK,
    setMockStatus: UPDATES_MOCK,
    rescheduleLiveExam: UPDATES_LIVE_EXAM,
    cancelLiveExam: UPDATES_LIVE_EXAM,
    setQuestionStatus: updateCacheOnSuccess(
      (_change, { id, questionStatusRequest }: SetQuestionStatusApiArg) =>
        api.util.updateQueryData('getEditorQuestion', id, (question) => {
          question.status = questionStatusRequest.status;
        }),
    ),
    resolveReports: updateCacheOnSuccess((_resolution, { questionId }: ResolveReportsApiArg) =>
      api.util.updateQueryData('getReportQueue', undefined, (queue) => {
        const items = queue.items.filter((item) => item.questionId !== questionId);
        return { items, questionCount: queue.questionCount - queue.items.length + items.length };
      }),
    ),
  },
});

export const {
  useSearchQuestionPagesInfiniteQuery,
  useListMockCandidatePagesInfiniteQuery,
  useListEditorLiveExamPagesInfiniteQuery,
  useUpdateMockMutation,
  useFillMockMutation,
  useReplaceMockQuestionMutation,
  useSetMockStatusMutation,
  useRescheduleLiveExamMutation,
  useCancelLiveExamMutation,
  useSetQuestionStatusMutation,
  useResolveReportsMutation,
} = editorApi;
