import { baseApi as api } from './base-api';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/account`, method: 'DELETE' }),
    }),
    getAnalysis: build.query<GetAnalysisApiResponse, GetAnalysisApiArg>({
      query: () => ({ url: `/analysis` }),
    }),
    saveAnswers: build.mutation<SaveAnswersApiResponse, SaveAnswersApiArg>({
      query: (queryArg) => ({
        url: `/attempts/${encodeURIComponent(String(queryArg.id))}/answers`,
        method: 'PUT',
        body: queryArg.saveAnswersRequest,
      }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/code`, method: 'POST', body: queryArg }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/verify`, method: 'POST', body: queryArg }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    listBookmarks: build.query<ListBookmarksApiResponse, ListBookmarksApiArg>({
      query: (queryArg) => ({
        url: `/bookmarks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          subjectId: queryArg.subjectId,
        },
      }),
    }),
    addBookmark: build.mutation<AddBookmarkApiResponse, AddBookmarkApiArg>({
      query: (queryArg) => ({
        url: `/bookmarks/${encodeURIComponent(String(queryArg.questionId))}`,
        method: 'PUT',
        params: {
          createdAt: queryArg.createdAt,
        },
      }),
    }),
    removeBookmark: build.mutation<RemoveBookmarkApiResponse, RemoveBookmarkApiArg>({
      query: (queryArg) => ({
        url: `/bookmarks/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    getDailyTest: build.query<GetDailyTestApiResponse, GetDailyTestApiArg>({
      query: () => ({ url: `/daily-test` }),
    }),
    getCatalog: build.query<GetCatalogApiResponse, GetCatalogApiArg>({
      query: () => ({ url: `/editor/catalog` }),
    }),
    createChapter: build.mutation<CreateChapterApiResponse, CreateChapterApiArg>({
      query: (queryArg) => ({ url: `/editor/chapters`, method: 'POST', body: queryArg }),
    }),
    renameChapter: build.mutation<RenameChapterApiResponse, RenameChapterApiArg>({
      query: (queryArg) => ({
        url: `/editor/chapters/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.renameRequest,
      }),
    }),
    createTopic: build.mutation<CreateTopicApiResponse, CreateTopicApiArg>({
      query: (queryArg) => ({ url: `/editor/topics`, method: 'POST', body: queryArg }),
    }),
    renameTopic: build.mutation<RenameTopicApiResponse, RenameTopicApiArg>({
      query: (queryArg) => ({
        url: `/editor/topics/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.renameRequest,
      }),
    }),
    listEditorMocks: build.query<ListEditorMocksApiResponse, ListEditorMocksApiArg>({
      query: (queryArg) => ({
        url: `/editor/mocks`,
        params: {
          examId: queryArg,
        },
      }),
    }),
    createMock: build.mutation<CreateMockApiResponse, CreateMockApiArg>({
      query: (queryArg) => ({ url: `/editor/mocks`, method: 'POST', body: queryArg }),
    }),
    getEditorMock: build.query<GetEditorMockApiResponse, GetEditorMockApiArg>({
      query: (queryArg) => ({ url: `/editor/mocks/${encodeURIComponent(String(queryArg))}` }),
    }),
    updateMock: build.mutation<UpdateMockApiResponse, UpdateMockApiArg>({
      query: (queryArg) => ({
        url: `/editor/mocks/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.updateMockRequest,
      }),
    }),
    deleteMock: build.mutation<DeleteMockApiResponse, DeleteMockApiArg>({
      query: (queryArg) => ({
        url: `/editor/mocks/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    listMockCandidates: build.query<ListMockCandidatesApiResponse, ListMockCandidatesApiArg>({
      query: (queryArg) => ({
        url: `/editor/mocks/${encodeURIComponent(String(queryArg.id))}/sections/${encodeURIComponent(String(queryArg.sectionId))}/candidates`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          subjectId: queryArg.subjectId,
          chapterId: queryArg.chapterId,
          topicId: queryArg.topicId,
          level: queryArg.level,
          importId: queryArg.importId,
        },
      }),
    }),
    fillMock: build.mutation<FillMockApiResponse, FillMockApiArg>({
      query: (queryArg) => ({
        url: `/editor/mocks/${encodeURIComponent(String(queryArg.id))}/fill`,
        method: 'POST',
        body: queryArg.fillMockRequest,
      }),
    }),
    replaceMockQuestion: build.mutation<ReplaceMockQuestionApiResponse, ReplaceMockQuestionApiArg>({
      query: (queryArg) => ({
        url: `/editor/mocks/${encodeURIComponent(String(queryArg.id))}/replace-question`,
        method: 'POST',
        body: queryArg.replaceMockQuestionRequest,
      }),
    }),
    setMockStatus: build.mutation<SetMockStatusApiResponse, SetMockStatusApiArg>({
      query: (queryArg) => ({
        url: `/editor/mocks/${encodeURIComponent(String(queryArg.id))}/status`,
        method: 'PUT',
        body: queryArg.mockStatusRequest,
      }),
    }),
    searchQuestions: build.query<SearchQuestionsApiResponse, SearchQuestionsApiArg>({
      query: (queryArg) => ({
        url: `/editor/questions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          subjectId: queryArg.subjectId,
          chapterId: queryArg.chapterId,
          topicId: queryArg.topicId,
          level: queryArg.level,
          status: queryArg.status,
          importId: queryArg.importId,
        },
      }),
    }),
    createQuestion: build.mutation<CreateQuestionApiResponse, CreateQuestionApiArg>({
      query: (queryArg) => ({ url: `/editor/questions`, method: 'POST', body: queryArg }),
    }),
    countQuestions: build.query<CountQuestionsApiResponse, CountQuestionsApiArg>({
      query: (queryArg) => ({
        url: `/editor/questions/count`,
        params: {
          search: queryArg.search,
          subjectId: queryArg.subjectId,
          chapterId: queryArg.chapterId,
          topicId: queryArg.topicId,
          level: queryArg.level,
          status: queryArg.status,
          importId: queryArg.importId,
        },
      }),
    }),
    getEditorQuestion: build.query<GetEditorQuestionApiResponse, GetEditorQuestionApiArg>({
      query: (queryArg) => ({ url: `/editor/questions/${encodeURIComponent(String(queryArg))}` }),
    }),
    updateQuestion: build.mutation<UpdateQuestionApiResponse, UpdateQuestionApiArg>({
      query: (queryArg) => ({
        url: `/editor/questions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.updateQuestionRequest,
      }),
    }),
    setQuestionStatus: build.mutation<SetQuestionStatusApiResponse, SetQuestionStatusApiArg>({
      query: (queryArg) => ({
        url: `/editor/questions/${encodeURIComponent(String(queryArg.id))}/status`,
        method: 'PUT',
        body: queryArg.questionStatusRequest,
      }),
    }),
    setQuestionStatuses: build.mutation<SetQuestionStatusesApiResponse, SetQuestionStatusesApiArg>({
      query: (queryArg) => ({ url: `/editor/questions/status`, method: 'POST', body: queryArg }),
    }),
    listEditorLiveExams: build.query<ListEditorLiveExamsApiResponse, ListEditorLiveExamsApiArg>({
      query: (queryArg) => ({
        url: `/editor/live`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    scheduleLiveExam: build.mutation<ScheduleLiveExamApiResponse, ScheduleLiveExamApiArg>({
      query: (queryArg) => ({ url: `/editor/live`, method: 'POST', body: queryArg }),
    }),
    getEditorLiveExam: build.query<GetEditorLiveExamApiResponse, GetEditorLiveExamApiArg>({
      query: (queryArg) => ({ url: `/editor/live/${encodeURIComponent(String(queryArg))}` }),
    }),
    rescheduleLiveExam: build.mutation<RescheduleLiveExamApiResponse, RescheduleLiveExamApiArg>({
      query: (queryArg) => ({
        url: `/editor/live/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.liveWindowRequest,
      }),
    }),
    cancelLiveExam: build.mutation<CancelLiveExamApiResponse, CancelLiveExamApiArg>({
      query: (queryArg) => ({
        url: `/editor/live/${encodeURIComponent(String(queryArg))}/cancel`,
        method: 'POST',
      }),
    }),
    getEditorOverview: build.query<GetEditorOverviewApiResponse, GetEditorOverviewApiArg>({
      query: () => ({ url: `/editor/overview` }),
    }),
    listEditorExams: build.query<ListEditorExamsApiResponse, ListEditorExamsApiArg>({
      query: () => ({ url: `/editor/exams` }),
    }),
    getEditorExam: build.query<GetEditorExamApiResponse, GetEditorExamApiArg>({
      query: (queryArg) => ({ url: `/editor/exams/${encodeURIComponent(String(queryArg))}` }),
    }),
    updateExam: build.mutation<UpdateExamApiResponse, UpdateExamApiArg>({
      query: (queryArg) => ({
        url: `/editor/exams/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.updateExamRequest,
      }),
    }),
    previewPattern: build.query<PreviewPatternApiResponse, PreviewPatternApiArg>({
      query: (queryArg) => ({
        url: `/editor/exams/${encodeURIComponent(String(queryArg.id))}/preview`,
        method: 'POST',
        body: queryArg.previewPatternRequest,
      }),
    }),
    getReportQueue: build.query<GetReportQueueApiResponse, GetReportQueueApiArg>({
      query: () => ({ url: `/editor/reports` }),
    }),
    getReportedQuestion: build.query<GetReportedQuestionApiResponse, GetReportedQuestionApiArg>({
      query: (queryArg) => ({ url: `/editor/reports/${encodeURIComponent(String(queryArg))}` }),
    }),
    resolveReports: build.mutation<ResolveReportsApiResponse, ResolveReportsApiArg>({
      query: (queryArg) => ({
        url: `/editor/reports/${encodeURIComponent(String(queryArg.questionId))}/resolve`,
        method: 'POST',
        body: queryArg.resolveReportsRequest,
      }),
    }),
    listLiveExams: build.query<ListLiveExamsApiResponse, ListLiveExamsApiArg>({
      query: () => ({ url: `/live` }),
    }),
    getLiveExam: build.query<GetLiveExamApiResponse, GetLiveExamApiArg>({
      query: (queryArg) => ({ url: `/live/${encodeURIComponent(String(queryArg))}` }),
    }),
    registerForLiveExam: build.mutation<RegisterForLiveExamApiResponse, RegisterForLiveExamApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg))}/register`,
        method: 'POST',
      }),
    }),
    listExams: build.query<ListExamsApiResponse, ListExamsApiArg>({
      query: () => ({ url: `/exams` }),
    }),
    listMocks: build.query<ListMocksApiResponse, ListMocksApiArg>({
      query: () => ({ url: `/mocks` }),
    }),
    getMock: build.query<GetMockApiResponse, GetMockApiArg>({
      query: (queryArg) => ({ url: `/mocks/${encodeURIComponent(String(queryArg))}` }),
    }),
    getPracticeCatalog: build.query<GetPracticeCatalogApiResponse, GetPracticeCatalogApiArg>({
      query: () => ({ url: `/practice` }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/profile` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/profile`, method: 'PUT', body: queryArg }),
    }),
    exportQuestions: build.query<ExportQuestionsApiResponse, ExportQuestionsApiArg>({
      query: (queryArg) => ({
        url: `/editor/exports/questions`,
        params: {
          search: queryArg.search,
          subjectId: queryArg.subjectId,
          chapterId: queryArg.chapterId,
          topicId: queryArg.topicId,
          level: queryArg.level,
          status: queryArg.status,
          importId: queryArg.importId,
          format: queryArg.format,
        },
      }),
    }),
    exportTemplate: build.query<ExportTemplateApiResponse, ExportTemplateApiArg>({
      query: (queryArg) => ({
        url: `/editor/exports/template`,
        params: {
          format: queryArg,
        },
      }),
    }),
    uploadImportFile: build.mutation<UploadImportFileApiResponse, UploadImportFileApiArg>({
      query: (queryArg) => ({ url: `/editor/imports`, method: 'POST', body: queryArg }),
    }),
    getImport: build.query<GetImportApiResponse, GetImportApiArg>({
      query: (queryArg) => ({ url: `/editor/imports/${encodeURIComponent(String(queryArg))}` }),
    }),
    dryRunImport: build.query<DryRunImportApiResponse, DryRunImportApiArg>({
      query: (queryArg) => ({
        url: `/editor/imports/${encodeURIComponent(String(queryArg.id))}/dry-run`,
        method: 'POST',
        body: queryArg.importOptions,
      }),
    }),
    createImportCatalogEntries: build.mutation<
      CreateImportCatalogEntriesApiResponse,
      CreateImportCatalogEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/editor/imports/${encodeURIComponent(String(queryArg.id))}/catalog-entries`,
        method: 'POST',
        body: queryArg.importCatalogOptions,
      }),
    }),
    commitImport: build.mutation<CommitImportApiResponse, CommitImportApiArg>({
      query: (queryArg) => ({
        url: `/editor/imports/${encodeURIComponent(String(queryArg.id))}/commit`,
        method: 'POST',
        body: queryArg.importOptions,
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({ url: `/reports`, method: 'POST', body: queryArg }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listResults: build.query<ListResultsApiResponse, ListResultsApiArg>({
      query: (queryArg) => ({
        url: `/results`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getResult: build.query<GetResultApiResponse, GetResultApiArg>({
      query: (queryArg) => ({ url: `/results/${encodeURIComponent(String(queryArg))}` }),
    }),
    listSolutions: build.query<ListSolutionsApiResponse, ListSolutionsApiArg>({
      query: (queryArg) => ({ url: `/results/${encodeURIComponent(String(queryArg))}/solutions` }),
    }),
    listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
      query: () => ({ url: `/plans` }),
    }),
    validateReceipt: build.mutation<ValidateReceiptApiResponse, ValidateReceiptApiArg>({
      query: (queryArg) => ({ url: `/entitlements/validate`, method: 'POST', body: queryArg }),
    }),
    startAttempt: build.mutation<StartAttemptApiResponse, StartAttemptApiArg>({
      query: (queryArg) => ({ url: `/attempts`, method: 'POST', body: queryArg }),
    }),
    listOpenAttempts: build.query<ListOpenAttemptsApiResponse, ListOpenAttemptsApiArg>({
      query: () => ({ url: `/attempts` }),
    }),
    getAttempt: build.query<GetAttemptApiResponse, GetAttemptApiArg>({
      query: (queryArg) => ({
        url: `/attempts/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          answers: queryArg.answers,
        },
      }),
    }),
    getPaper: build.query<GetPaperApiResponse, GetPaperApiArg>({
      query: (queryArg) => ({ url: `/attempts/${encodeURIComponent(String(queryArg))}/paper` }),
    }),
    finishTimingGroup: build.mutation<FinishTimingGroupApiResponse, FinishTimingGroupApiArg>({
      query: (queryArg) => ({
        url: `/attempts/${encodeURIComponent(String(queryArg.id))}/finish-timing-group`,
        method: 'POST',
        body: queryArg.finishTimingGroupRequest,
      }),
    }),
    submitAttempt: build.mutation<SubmitAttemptApiResponse, SubmitAttemptApiArg>({
      query: (queryArg) => ({
        url: `/attempts/${encodeURIComponent(String(queryArg.id))}/submit`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetAnalysisApiResponse = /** status 200  */ Analysis;
export type GetAnalysisApiArg = void;
export type SaveAnswersApiResponse = /** status 200  */ AnswersSaved;
export type SaveAnswersApiArg = {
  id: string;
  saveAnswersRequest: SaveAnswersRequest;
};
export type RequestCodeApiResponse = /** status 200  */ CodeSent;
export type RequestCodeApiArg = RequestCodeRequest;
export type VerifyCodeApiResponse = /** status 200  */ SignIn;
export type VerifyCodeApiArg = VerifyCodeRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListBookmarksApiResponse = /** status 200  */ BookmarkPage;
export type ListBookmarksApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
  subjectId?: string;
};
export type AddBookmarkApiResponse = unknown;
export type AddBookmarkApiArg = {
  questionId: string;
  /** The createdAt of a removed bookmark, which restores its position in the list. */
  createdAt?: string;
};
export type RemoveBookmarkApiResponse = unknown;
export type RemoveBookmarkApiArg = string;
export type GetDailyTestApiResponse = /** status 200  */ DailyTest;
export type GetDailyTestApiArg = void;
export type GetCatalogApiResponse = /** status 200  */ Catalog;
export type GetCatalogApiArg = void;
export type CreateChapterApiResponse = /** status 200  */ CatalogEntry;
export type CreateChapterApiArg = CreateChapterRequest;
export type RenameChapterApiResponse = /** status 200  */ CatalogEntry;
export type RenameChapterApiArg = {
  id: string;
  renameRequest: RenameRequest;
};
export type CreateTopicApiResponse = /** status 200  */ CatalogEntry;
export type CreateTopicApiArg = CreateTopicRequest;
export type RenameTopicApiResponse = /** status 200  */ CatalogEntry;
export type RenameTopicApiArg = {
  id: string;
  renameRequest: RenameRequest;
};
export type ListEditorMocksApiResponse = /** status 200  */ EditorMockList;
export type ListEditorMocksApiArg = string | undefined;
export type CreateMockApiResponse = /** status 200  */ EditorMock;
export type CreateMockApiArg = CreateMockRequest;
export type GetEditorMockApiResponse = /** status 200  */ EditorMock;
export type GetEditorMockApiArg = string;
export type UpdateMockApiResponse = /** status 200  */ EditorMock;
export type UpdateMockApiArg = {
  id: string;
  updateMockRequest: UpdateMockRequest;
};
export type DeleteMockApiResponse = unknown;
export type DeleteMockApiArg = string;
export type ListMockCandidatesApiResponse = /** status 200  */ QuestionPage;
export type ListMockCandidatesApiArg = {
  id: string;
  sectionId: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
  /** Words in either language, or an id. */
  search?: string;
  subjectId?: string;
  chapterId?: string;
  topicId?: string;
  level?: Level;
  /** The questions that this import created or updated. */
  importId?: string;
};
export type FillMockApiResponse = /** status 200  */ EditorMock;
export type FillMockApiArg = {
  id: string;
  fillMockRequest: FillMockRequest;
};
export type ReplaceMockQuestionApiResponse = /** status 200  */ EditorMock;
export type ReplaceMockQuestionApiArg = {
  id: string;
  replaceMockQuestionRequest: ReplaceMockQuestionRequest;
};
export type SetMockStatusApiResponse = /** status 200  */ EditorMock;
export type SetMockStatusApiArg = {
  id: string;
  mockStatusRequest: MockStatusRequest;
};
export type SearchQuestionsApiResponse = /** status 200  */ QuestionPage;
export type SearchQuestionsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
  /** Words in either language, or an id. */
  search?: string;
  subjectId?: string;
  chapterId?: string;
  topicId?: string;
  level?: Level;
  status?: QuestionStatus;
  /** The questions that this import created or updated. */
  importId?: string;
};
export type CreateQuestionApiResponse = /** status 200  */ EditorQuestion;
export type CreateQuestionApiArg = CreateQuestionRequest;
export type CountQuestionsApiResponse = /** status 200  */ QuestionCount;
export type CountQuestionsApiArg = {
  /** Words in either language, or an id. */
  search?: string;
  subjectId?: string;
  chapterId?: string;
  topicId?: string;
  level?: Level;
  status?: QuestionStatus;
  /** The questions that this import created or updated. */
  importId?: string;
};
export type GetEditorQuestionApiResponse = /** status 200  */ EditorQuestion;
export type GetEditorQuestionApiArg = string;
export type UpdateQuestionApiResponse = /** status 200  */ EditorQuestion;
export type UpdateQuestionApiArg = {
  id: string;
  updateQuestionRequest: UpdateQuestionRequest;
};
export type SetQuestionStatusApiResponse = /** status 200  */ StatusChange;
export type SetQuestionStatusApiArg = {
  id: string;
  questionStatusRequest: QuestionStatusRequest;
};
export type SetQuestionStatusesApiResponse = /** status 200  */ StatusChange;
export type SetQuestionStatusesApiArg = BulkStatusRequest;
export type ListEditorLiveExamsApiResponse = /** status 200  */ EditorLiveExamPage;
export type ListEditorLiveExamsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ScheduleLiveExamApiResponse = /** status 200  */ EditorLiveExam;
export type ScheduleLiveExamApiArg = ScheduleLiveExamRequest;
export type GetEditorLiveExamApiResponse = /** status 200  */ EditorLiveExam;
export type GetEditorLiveExamApiArg = string;
export type RescheduleLiveExamApiResponse = /** status 200  */ EditorLiveExam;
export type RescheduleLiveExamApiArg = {
  id: string;
  liveWindowRequest: LiveWindowRequest;
};
export type CancelLiveExamApiResponse = /** status 200  */ EditorLiveExam;
export type CancelLiveExamApiArg = string;
export type GetEditorOverviewApiResponse = /** status 200  */ EditorOverview;
export type GetEditorOverviewApiArg = void;
export type ListEditorExamsApiResponse = /** status 200  */ EditorExamList;
export type ListEditorExamsApiArg = void;
export type GetEditorExamApiResponse = /** status 200  */ EditorExam;
export type GetEditorExamApiArg = string;
export type UpdateExamApiResponse = /** status 200  */ EditorExam;
export type UpdateExamApiArg = {
  id: string;
  updateExamRequest: UpdateExamRequest;
};
export type PreviewPatternApiResponse = /** status 200  */ PatternPreview;
export type PreviewPatternApiArg = {
  id: string;
  previewPatternRequest: PreviewPatternRequest;
};
export type GetReportQueueApiResponse = /** status 200  */ ReportQueue;
export type GetReportQueueApiArg = void;
export type GetReportedQuestionApiResponse = /** status 200  */ ReportedQuestion;
export type GetReportedQuestionApiArg = string;
export type ResolveReportsApiResponse = /** status 200  */ ReportResolution;
export type ResolveReportsApiArg = {
  questionId: string;
  resolveReportsRequest: ResolveReportsRequest;
};
export type ListLiveExamsApiResponse = /** status 200  */ LiveExamList;
export type ListLiveExamsApiArg = void;
export type GetLiveExamApiResponse = /** status 200  */ LiveExamDetail;
export type GetLiveExamApiArg = string;
export type RegisterForLiveExamApiResponse = /** status 200  */ LiveExamDetail;
export type RegisterForLiveExamApiArg = string;
export type ListExamsApiResponse = /** status 200  */ ExamList;
export type ListExamsApiArg = void;
export type ListMocksApiResponse = /** status 200  */ MockList;
export type ListMocksApiArg = void;
export type GetMockApiResponse = /** status 200  */ MockDetail;
export type GetMockApiArg = string;
export type GetPracticeCatalogApiResponse = /** status 200  */ PracticeCatalog;
export type GetPracticeCatalogApiArg = void;
export type GetProfileApiResponse = /** status 200  */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200  */ Profile;
export type UpdateProfileApiArg = UpdateProfileRequest;
export type ExportQuestionsApiResponse = /** status 200  */ Blob;
export type ExportQuestionsApiArg = {
  /** Words in either language, or an id. */
  search?: string;
  subjectId?: string;
  chapterId?: string;
  topicId?: string;
  level?: Level;
  status?: QuestionStatus;
  /** The questions that this import created or updated. */
  importId?: string;
  format: SpreadsheetFormat;
};
export type ExportTemplateApiResponse = /** status 200  */ Blob;
export type ExportTemplateApiArg = SpreadsheetFormat;
export type UploadImportFileApiResponse = /** status 200  */ QuestionImport;
export type UploadImportFileApiArg = {
  file: Blob;
};
export type GetImportApiResponse = /** status 200  */ QuestionImport;
export type GetImportApiArg = string;
export type DryRunImportApiResponse = /** status 200  */ ImportReport;
export type DryRunImportApiArg = {
  id: string;
  importOptions: ImportOptions;
};
export type CreateImportCatalogEntriesApiResponse = /** status 200  */ ImportReport;
export type CreateImportCatalogEntriesApiArg = {
  id: string;
  importCatalogOptions: ImportCatalogOptions;
};
export type CommitImportApiResponse = /** status 200  */ QuestionImport;
export type CommitImportApiArg = {
  id: string;
  importOptions: ImportOptions;
};
export type CreateReportApiResponse = /** status 200  */ Report;
export type CreateReportApiArg = CreateReportRequest;
export type ListReportsApiResponse = /** status 200  */ ReportPage;
export type ListReportsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListResultsApiResponse = /** status 200  */ ResultPage;
export type ListResultsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetResultApiResponse = /** status 200  */ Result;
export type GetResultApiArg = string;
export type ListSolutionsApiResponse = /** status 200  */ SolutionList;
export type ListSolutionsApiArg = string;
export type ListPlansApiResponse = /** status 200  */ PlanList;
export type ListPlansApiArg = void;
export type ValidateReceiptApiResponse = /** status 200  */ Entitlement;
export type ValidateReceiptApiArg = ValidateReceiptRequest;
export type StartAttemptApiResponse = /** status 200  */ Attempt;
export type StartAttemptApiArg = StartAttemptRequest;
export type ListOpenAttemptsApiResponse = /** status 200  */ OpenAttemptList;
export type ListOpenAttemptsApiArg = void;
export type GetAttemptApiResponse = /** status 200  */ Attempt;
export type GetAttemptApiArg = {
  id: string;
  /** With none, answers is empty: enough to check the state at the deadline. */
  answers?: 'all' | 'none';
};
export type GetPaperApiResponse = /** status 200  */ Paper;
export type GetPaperApiArg = string;
export type FinishTimingGroupApiResponse = /** status 200  */ Attempt;
export type FinishTimingGroupApiArg = {
  id: string;
  finishTimingGroupRequest: FinishTimingGroupRequest;
};
export type SubmitAttemptApiResponse = /** status 200  */ Attempt;
export type SubmitAttemptApiArg = {
  id: string;
  body: SubmitAttemptRequest;
};
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'invalid_receipt'
  | 'question_not_in_attempt'
  | 'unauthenticated'
  | 'quota_exhausted'
  | 'subscription_required'
  | 'editor_required'
  | 'level_locked'
  | 'solution_not_open'
  | 'not_found'
  | 'already_reported'
  | 'attempt_in_progress'
  | 'client_id_reused'
  | 'daily_test_expired'
  | 'duplicate_title'
  | 'edit_conflict'
  | 'exposure_not_confirmed'
  | 'live_entry_closed'
  | 'live_not_editable'
  | 'live_not_started'
  | 'mock_does_not_fit'
  | 'mock_in_use'
  | 'no_questions'
  | 'receipt_already_used'
  | 'question_incomplete'
  | 'question_unavailable'
  | 'score_pending'
  | 'timing_group_locked'
  | 'payload_too_large'
  | 'rate_limited'
  | 'too_many_code_tries'
  | 'internal_error'
  | 'mail_unavailable'
  | 'service_unavailable';
export type ErrorResponse = {
  code: ErrorCode;
  /** Technical text, not for display. */
  message: string;
  details?: {
    path: string;
    code: string;
  }[];
  retryAfterSeconds?: number;
};
export type BilingualText = {
  hi: string;
  en: string;
};
export type SubjectAnalysis = {
  id: string;
  title: BilingualText;
  answeredCount: number;
  accuracy: number;
  averageTimeMs: number;
};
export type WeakTopic = {
  id: string;
  title: BilingualText;
  answeredCount: number;
  accuracy: number;
  chapterId: string;
};
export type TrendPoint = {
  attemptId: string;
  title: BilingualText;
  submittedAt: string;
  score: number;
  maxScore: number;
  /** Of maxScore; negative marking can make it negative. */
  percent: number;
};
export type Analysis = {
  answeredCount: number;
  /** Below this count the app shows the empty state. */
  requiredAnswerCount: number;
  /** The answers that a topic needs to be ranked. */
  weakTopicAnswerCount: number;
  subjects: SubjectAnalysis[];
  weakTopics: WeakTopic[];
  /** The last mocks, oldest first. */
  trend: TrendPoint[];
};
export type AnswersSaved = {
  /** Questions whose new answer came too late to be stored. */
  discardedCount: number;
};
export type AnswerInput = {
  questionId: string;
  chosenIndex: number | null;
  markedForReview: boolean;
  clientSeq: number;
  /** Server-adjusted time. */
  answeredAt: string;
  /** Cumulative for the question. */
  timeSpentMs: number;
};
export type SaveAnswersRequest = {
  answers: AnswerInput[];
};
export type CodeSent = {
  expiresInSeconds: number;
};
export type Language = 'hi' | 'en';
export type RequestCodeRequest = {
  email: string;
  language?: Language;
};
export type SignIn = {
  token: string;
  userId: string;
  /** True until the user has completed Onboarding. */
  firstSignIn: boolean;
};
export type VerifyCodeRequest = {
  email: string;
  code: string;
};
export type SourceLang = 'hi' | 'en' | 'both';
export type LocalizedText = {
  hi?: string;
  en?: string;
};
export type Stimulus = {
  passage?: LocalizedText;
  /** Rows of cells; the first row is the header. */
  table?: LocalizedText[][];
  figure?: {
    /** A complete SVG document with a viewBox, drawn in currentColor. */
    svg: string;
    /** Text for screen readers. */
    description: LocalizedText;
  };
};
export type Level = 'easy' | 'medium' | 'hard' | 'advanced';
export type SolvedQuestion = {
  sourceLang: SourceLang;
  stimulus?: Stimulus;
  stem: LocalizedText;
  options: LocalizedText[];
  correctIndex: number;
  solution: LocalizedText;
  id: string;
  subjectId: string;
  chapterId: string;
  topicTitle: BilingualText;
  level: Level;
  isWithdrawn: boolean;
};
export type Bookmark = {
  question: SolvedQuestion;
  createdAt: string;
};
export type BookmarkSubject = {
  id: string;
  title: BilingualText;
  bookmarkCount: number;
};
export type BookmarkPage = {
  items: Bookmark[];
  nextCursor: string | null;
  /** Of all bookmarks, whatever the filter. */
  subjects: BookmarkSubject[];
};
export type DailyTest = {
  /** The IST date, and the refId that starts the test. */
  date: string;
  expiresAt: string;
  state: 'not_started' | 'in_progress' | 'done';
  attemptId: string | null;
  questionCount: number;
  /** Null until the test is done. */
  correctCount: number | null;
  /** True for a user without weak topics. */
  isMixed: boolean;
  /** The weak topics, or all topics of a mix. */
  topicTitles: BilingualText[];
  streakDayCount: number;
};
export type CatalogTopic = {
  id: string;
  title: BilingualText;
  questionCount: number;
};
export type CatalogChapter = {
  id: string;
  title: BilingualText;
  questionCount: number;
  topics: CatalogTopic[];
};
export type CatalogSubject = {
  id: string;
  title: BilingualText;
  questionCount: number;
  chapters: CatalogChapter[];
};
export type Catalog = {
  subjects: CatalogSubject[];
};
export type CatalogEntry = {
  id: string;
  title: BilingualText;
};
export type TitleInput = {
  hi: string;
  en: string;
};
export type CreateChapterRequest = {
  title: TitleInput;
  subjectId: string;
};
export type RenameRequest = {
  title: TitleInput;
};
export type CreateTopicRequest = {
  title: TitleInput;
  chapterId: string;
};
export type MockStatus = 'draft' | 'published';
export type EditorMockSummary = {
  id: string;
  examId: string;
  examShortName: string;
  title: BilingualText;
  status: MockStatus;
  isFree: boolean;
  /** Its questions are held back for a live exam. */
  isReserved: boolean;
  /** Published or scheduled, but does not fit its pattern. */
  isFlagged: boolean;
  /** Its live exam that has not closed. */
  liveExamId: string | null;
  fitsPattern: boolean;
  questionCount: number;
  /** Of all sections, including those that are a choice. */
  expectedCount: number;
  missingCount: number;
  surplusCount: number;
};
export type EditorMockList = {
  items: EditorMockSummary[];
};
export type QuestionStatus = 'draft' | 'published' | 'withdrawn';
export type QuestionSummary = {
  id: string;
  stem: LocalizedText;
  sourceLang: SourceLang;
  chapterTitle: BilingualText;
  topicTitle: BilingualText;
  level: Level;
  status: QuestionStatus;
  isReserved: boolean;
  isComplete: boolean;
  updatedAt: string;
};
export type EditorMockSection = {
  id: string;
  title: BilingualText;
  shortTitle: BilingualText;
  expectedCount: number;
  questions: QuestionSummary[];
};
export type EditorMock = {
  id: string;
  examId: string;
  examShortName: string;
  title: BilingualText;
  status: MockStatus;
  isFree: boolean;
  /** Its questions are held back for a live exam. */
  isReserved: boolean;
  /** Published or scheduled, but does not fit its pattern. */
  isFlagged: boolean;
  /** Its live exam that has not closed. */
  liveExamId: string | null;
  fitsPattern: boolean;
  questionCount: number;
  /** Of all sections, including those that are a choice. */
  expectedCount: number;
  missingCount: number;
  surplusCount: number;
  updatedAt: string;
  /** Null for the seed and for a deleted account. */
  updatedByName: string | null;
  durationMin: number;
  /** A live exam on it must last exactly durationMin. */
  isDurationFixed: boolean;
  /** Questions that users have seen or can see. */
  exposedQuestionCount: number;
  /** Its live exam is open, so its questions cannot change. */
  isFrozen: boolean;
  canDelete: boolean;
  sections: EditorMockSection[];
};
export type CreateMockRequest = {
  title: TitleInput;
  isFree: boolean;
  examId: string;
  /** True for a live exam. */
  isReserved: boolean;
  /** Makes a retried request idempotent. */
  clientId?: string;
};
export type UpdateMockRequest = {
  title: TitleInput;
  isFree: boolean;
};
export type QuestionPage = {
  /** Last changed first. */
  items: QuestionSummary[];
  nextCursor: string | null;
};
export type FillMockRequest = {
  /** Discards the current questions first. */
  replaceAll?: boolean;
};
export type ReplaceMockQuestionRequest = {
  questionId: string;
  /** Without it, the server selects one. */
  replacementId?: string;
};
export type MockStatusRequest = {
  status: MockStatus;
};
export type QuestionDefect = {
  path: string;
  code: 'missing_text' | 'duplicate_option';
};
export type EditorQuestion = {
  id: string;
  stem: LocalizedText;
  sourceLang: SourceLang;
  chapterTitle: BilingualText;
  topicTitle: BilingualText;
  level: Level;
  status: QuestionStatus;
  isReserved: boolean;
  isComplete: boolean;
  updatedAt: string;
  stimulus?: Stimulus;
  options: LocalizedText[];
  correctIndex: number;
  solution: LocalizedText;
  /** Null for the seed and for a deleted account. */
  updatedByName: string | null;
  subjectId: string;
  chapterId: string;
  topicId: string;
  externalId: string | null;
  revision: number;
  version: number;
  /** The questions that share its stimulus, itself included. */
  groupSize: number;
  /** What prevents publication. */
  defects: QuestionDefect[];
  mocks: CatalogEntry[];
};
export type CreateQuestionRequest = {
  topicId: string;
  level: Level;
  sourceLang: SourceLang;
  /** Applies to the whole group. A stored figure is kept. */
  stimulus?: {
    passage?: {
      hi?: string;
      en?: string;
    };
    table?: {
      hi?: string;
      en?: string;
    }[][];
  };
  stem: {
    hi?: string;
    en?: string;
  };
  options: {
    hi?: string;
    en?: string;
  }[];
  correctIndex: number;
  solution: {
    hi?: string;
    en?: string;
  };
  /** Makes a retried request idempotent. */
  clientId?: string;
};
export type QuestionCount = {
  matchCount: number;
  isBulkAllowed: boolean;
};
export type UpdateQuestionRequest = {
  topicId: string;
  level: Level;
  sourceLang: SourceLang;
  /** Applies to the whole group. A stored figure is kept. */
  stimulus?: {
    passage?: {
      hi?: string;
      en?: string;
    };
    table?: {
      hi?: string;
      en?: string;
    }[][];
  };
  stem: {
    hi?: string;
    en?: string;
  };
  options: {
    hi?: string;
    en?: string;
  }[];
  correctIndex: number;
  solution: {
    hi?: string;
    en?: string;
  };
  /** As last read; a stale one gets edit_conflict. */
  revision: number;
};
export type StatusChange = {
  changedCount: number;
  /** Not published, because they have defects. */
  incompleteCount: number;
  /** Positions in mocks that received another question. */
  replacedCount: number;
  /** Mocks for which no replacement exists. */
  shortMocks: CatalogEntry[];
};
export type QuestionStatusRequest = {
  status: QuestionStatus;
};
export type BulkStatusRequest = {
  status: QuestionStatus;
  questionIds?: string[];
  filter?: {
    /** Words in either language, or an id. */
    search?: string;
    subjectId?: string;
    chapterId?: string;
    topicId?: string;
    level?: Level;
    status?: QuestionStatus;
    /** The questions that this import created or updated. */
    importId?: string;
    /** As the editor confirmed it. */
    matchCount: number;
  };
};
export type LiveStatus = 'scheduled' | 'open' | 'closed' | 'ranked' | 'cancelled';
export type EditorLiveExam = {
  updatedAt: string;
  /** Null for the seed and for a deleted account. */
  updatedByName: string | null;
  id: string;
  mockTestId: string;
  examShortName: string;
  title: BilingualText;
  status: LiveStatus;
  startsAt: string;
  endsAt: string;
  registeredCount: number;
  /** Registrations that used a free live exam. */
  freeRegistrationCount: number;
  /** Users who have entered so far. */
  participantCount: number;
  canReschedule: boolean;
  canCancel: boolean;
};
export type EditorLiveExamPage = {
  /** Latest start first. */
  items: EditorLiveExam[];
  nextCursor: string | null;
};
export type ScheduleLiveExamRequest = {
  startsAt: string;
  /** Defaults to startsAt plus the mock's duration. */
  endsAt?: string;
  mockTestId: string;
  /** The mock's exposedQuestionCount, as the editor confirmed it. Defaults to 0. */
  confirmedExposedCount?: number;
};
export type LiveWindowRequest = {
  startsAt: string;
  /** Defaults to startsAt plus the mock's duration. */
  endsAt?: string;
};
export type EditorOverview = {
  publishedQuestionCount: number;
  draftQuestionCount: number;
  reportedQuestionCount: number;
  mockCount: number;
  /** Published or scheduled mocks that do not fit their pattern. */
  misfitMockCount: number;
  scheduledLiveExamCount: number;
};
export type EditorExamSummary = {
  id: string;
  name: string;
  shortName: string;
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  patternYear: number;
  mockCount: number;
  misfitMockCount: number;
};
export type EditorExamList = {
  items: EditorExamSummary[];
};
export type QuestionSource = {
  chapterIds: string[];
  topicIds?: string[];
  questionCount: number;
};
export type PatternSection = {
  id: string;
  title: TitleInput;
  shortTitle: TitleInput;
  questionCount: number;
  /** 2, 0.25 or 1/3. */
  marksCorrect: string;
  /** 2, 0.25 or 1/3. */
  marksWrong: string;
  timingGroupIndex: number;
  sources: QuestionSource[];
  isOrderedBySource?: boolean;
};
export type PatternChoice = {
  id: string;
  title: TitleInput;
  options: {
    id: string;
    title: TitleInput;
    sections: {
      sectionId: string;
      title: TitleInput;
    }[];
  }[];
};
export type ExamPattern = {
  year: number;
  notes: {
    hi: string;
    en: string;
  }[];
  timingGroups: {
    durationMin: number;
  }[];
  sections: PatternSection[];
  choices: PatternChoice[];
  levelWeights: {
    easy: number;
    medium: number;
    hard: number;
    advanced: number;
  };
};
export type PatternDefect = {
  /** A dotted path into the pattern. */
  path: string;
  code:
    | 'duplicate_id'
    | 'empty_source'
    | 'empty_timing_group'
    | 'marks_too_fine'
    | 'no_level_weight'
    | 'timing_group_order'
    | 'too_many_questions'
    | 'unknown_section'
    | 'unknown_timing_group'
    | 'zero_marks';
};
export type PatternPreview = {
  /** Of one attempt, with the default section choices. */
  totals: {
    questionCount: number;
    maxScore: number;
    /** Null for a test without a fixed duration. */
    durationMin: number | null;
  };
  sections: {
    id: string;
    maxScore: number;
  }[];
  misfitMocks: EditorMockSummary[];
  /** What prevents saving. */
  defects: PatternDefect[];
};
export type EditorExam = {
  id: string;
  name: string;
  shortName: string;
  updatedAt: string;
  /** Null for the seed and for a deleted account. */
  updatedByName: string | null;
  conductingBody: BilingualText;
  officialUrl: string;
  pattern: ExamPattern;
  revision: number;
  preview: PatternPreview;
};
export type UpdateExamRequest = {
  pattern: ExamPattern;
  /** As last read; a stale one gets edit_conflict. */
  revision: number;
  conductingBody: TitleInput;
  officialUrl: string;
};
export type PreviewPatternRequest = {
  pattern: ExamPattern;
};
export type ReportReason = 'wrong_answer' | 'wrong_question' | 'translation_error' | 'other';
export type ReportQueueItem = {
  questionId: string;
  stem: LocalizedText;
  reportCount: number;
  topReason: ReportReason;
  firstReportedAt: string;
};
export type ReportQueue = {
  /** The 100 most reported questions, then oldest first. */
  items: ReportQueueItem[];
  questionCount: number;
};
export type AnswerSplit = {
  answeredCount: number;
  skippedCount: number;
  /** In the order of the current options; percent is of answeredCount. */
  options: {
    answerCount: number;
    percent: number;
  }[];
};
export type ReportedQuestion = {
  question: EditorQuestion;
  reportCount: number;
  /** The latest open reports. */
  reports: {
    id: string;
    reason: ReportReason;
    note: string;
    createdAt: string;
  }[];
  answerSplit: AnswerSplit;
};
export type ReportResolution = {
  /** Positions in mocks that received another question. */
  replacedCount: number;
  /** Mocks for which no replacement exists. */
  shortMocks: CatalogEntry[];
  resolvedCount: number;
};
export type ReportAction = 'fix' | 'withdraw' | 'reject';
export type ResolveReportsRequest = {
  action: ReportAction;
  /** The reply. Required to reject. */
  editorNote?: string;
  question?: UpdateQuestionRequest;
};
export type AttemptState = 'in_progress' | 'submitted' | 'auto_submitted' | 'ranked';
export type LiveExam = {
  id: string;
  mockTestId: string;
  examId: string;
  title: BilingualText;
  status: LiveStatus;
  startsAt: string;
  endsAt: string;
  entryClosesAt: string;
  rankingAt: string;
  questionCount: number;
  maxScore: number;
  durationMin: number;
  registeredCount: number;
  /** Null until the exam is ranked. */
  participantCount: number | null;
  /** Entry, final save and result request are spread over it. */
  spreadWindowMs: number;
  isRegistered: boolean;
  /** Registering needs a subscription. */
  isLocked: boolean;
  /** Registering uses one free live exam. */
  usesFreeQuota: boolean;
  attempt: {
    id: string;
    state: AttemptState;
  } | null;
  rank: number | null;
  percentile: number | null;
};
export type LiveExamList = {
  /** Latest start first; none is cancelled. */
  items: LiveExam[];
};
export type SectionChoice = {
  id: string;
  title: BilingualText;
  options: {
    id: string;
    title: BilingualText;
  }[];
};
export type TimingGroup = {
  durationMin: number;
};
export type Section = {
  id: string;
  title: BilingualText;
  shortTitle: BilingualText;
  questionCount: number;
  marksCorrect: number;
  /** Subtracted for a wrong answer; never negative. */
  marksWrong: number;
  /** The exact value: 2, 0.5 or 6/7. */
  marksCorrectText: string;
  marksWrongText: string;
  maxScore: number;
  timingGroupIndex: number;
};
export type TestVariant = {
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  timingGroups: TimingGroup[];
  sections: Section[];
  sectionChoices: {
    [key: string]: string;
  };
};
export type TestFormat = {
  patternYear: number;
  notes: BilingualText[];
  choices: SectionChoice[];
  /** One for each combination of choices; the first is the default. */
  variants: TestVariant[];
};
export type LiveExamDetail = {
  id: string;
  mockTestId: string;
  examId: string;
  title: BilingualText;
  status: LiveStatus;
  startsAt: string;
  endsAt: string;
  entryClosesAt: string;
  rankingAt: string;
  questionCount: number;
  maxScore: number;
  durationMin: number;
  registeredCount: number;
  /** Null until the exam is ranked. */
  participantCount: number | null;
  /** Entry, final save and result request are spread over it. */
  spreadWindowMs: number;
  isRegistered: boolean;
  /** Registering needs a subscription. */
  isLocked: boolean;
  /** Registering uses one free live exam. */
  usesFreeQuota: boolean;
  attempt: {
    id: string;
    state: AttemptState;
  } | null;
  rank: number | null;
  percentile: number | null;
  format: TestFormat;
};
export type Exam = {
  id: string;
  name: string;
  shortName: string;
  conductingBody: BilingualText;
  officialSourceLabel: string;
  officialUrl: string;
  patternYear: number;
};
export type ExamList = {
  items: Exam[];
};
export type MockSummary = {
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  id: string;
  examId: string;
  title: BilingualText;
  isFree: boolean;
  /** Starting needs a subscription. */
  isLocked: boolean;
  /** Starting uses one free mock. */
  usesFreeQuota: boolean;
  openAttemptId: string | null;
  lastResult: {
    attemptId: string;
    score: number;
    maxScore: number;
  } | null;
};
export type MockList = {
  items: MockSummary[];
};
export type MockDetail = {
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  id: string;
  examId: string;
  title: BilingualText;
  isFree: boolean;
  /** Starting needs a subscription. */
  isLocked: boolean;
  /** Starting uses one free mock. */
  usesFreeQuota: boolean;
  openAttemptId: string | null;
  lastResult: {
    attemptId: string;
    score: number;
    maxScore: number;
  } | null;
  format: TestFormat;
};
export type LevelProgress = {
  level: Level;
  answered: number;
  correct: number;
  accuracy: number;
  unlocked: boolean;
  /** The level has met the unlock rule. */
  passed: boolean;
};
export type NextUnlock = {
  level: Level;
  /** The level whose answers unlock `level`. */
  fromLevel: Level;
  requiredAnswerCount: number;
  requiredAccuracy: number;
  missingAnswerCount: number;
  /** Correct answers in a row that reach requiredAccuracy. */
  missingCorrectCount: number;
  /** From 0 to 1. */
  progress: number;
};
export type PracticeChapter = {
  id: string;
  title: BilingualText;
  topicTitles: BilingualText[];
  levels: LevelProgress[];
  nextUnlock: NextUnlock | null;
};
export type PracticeSubject = {
  id: string;
  title: BilingualText;
  isInTargetExams: boolean;
  chapters: PracticeChapter[];
};
export type PracticeCatalog = {
  /** Target-exam subjects come first. */
  subjects: PracticeSubject[];
};
export type Entitlement = {
  active: boolean;
  plan: string | null;
  expiresAt: string | null;
};
export type Profile = {
  userId: string;
  email: string;
  displayName: string;
  /** Empty until Onboarding is complete. */
  targetExamIds: string[];
  language: Language;
  isEditor: boolean;
  freeMocksUsed: number;
  freeMockLimit: number;
  freeLiveUsed: number;
  freeLiveLimit: number;
  entitlement: Entitlement;
  createdAt: string;
};
export type UpdateProfileRequest = {
  targetExamIds: string[];
  language: Language;
  displayName?: string;
};
export type SpreadsheetFormat = 'csv' | 'xlsx';
export type ImportState = 'uploaded' | 'running' | 'completed' | 'rejected' | 'failed';
export type ImportIssueCode =
  | 'file_too_large'
  | 'too_many_rows'
  | 'not_utf8'
  | 'unsupported_format'
  | 'malformed_csv'
  | 'header_not_found'
  | 'no_rows'
  | 'missing_column'
  | 'duplicate_column'
  | 'extra_cells'
  | 'extra_option'
  | 'missing_question'
  | 'missing_option'
  | 'missing_text'
  | 'duplicate_option'
  | 'missing_key'
  | 'numeric_key'
  | 'invalid_key'
  | 'date_cell'
  | 'rounded_number'
  | 'formula_error'
  | 'legacy_font'
  | 'damaged_text'
  | 'lost_superscript'
  | 'text_too_long'
  | 'invalid_table'
  | 'invalid_figure'
  | 'invalid_language'
  | 'invalid_level'
  | 'missing_level'
  | 'missing_chapter'
  | 'unknown_chapter'
  | 'ambiguous_chapter'
  | 'unknown_topic'
  | 'duplicate_external_id'
  | 'conflicting_row'
  | 'duplicate_row'
  | 'group_mismatch'
  | 'group_incomplete'
  | 'would_lose_text'
  | 'published_incomplete'
  | 'stored_version_kept'
  | 'status_ignored'
  | 'row_skipped'
  | 'sheet_skipped';
export type ImportIssue = {
  code: ImportIssueCode;
  /** Present for a workbook with several sheets. */
  sheet?: string;
  /** As a spreadsheet numbers it; absent for the whole file. */
  row?: number;
  /** The file's header text, or else the template's. */
  column?: string;
  /** The start of the cell text. */
  value?: string;
};
export type UnknownChapter = {
  name: string;
  /** From the file's subject column. */
  subjectId?: string;
  rowCount: number;
};
export type UnknownTopic = {
  name: string;
  chapterName: string;
  /** Absent when the chapter is unknown too. */
  chapterId?: string;
  rowCount: number;
};
export type ImportReport = {
  rowCount: number;
  createdCount: number;
  updatedCount: number;
  /** Updates that users see at once. */
  updatedPublishedCount: number;
  /** Includes skipped duplicates. */
  unchangedCount: number;
  /** Nothing is imported unless this is 0. */
  errorCount: number;
  warningCount: number;
  /** At most 500. */
  errors: ImportIssue[];
  /** At most 500. */
  warnings: ImportIssue[];
  needsDefaultChapter: boolean;
  needsDefaultLevel: boolean;
  unknownChapters: UnknownChapter[];
  unknownTopics: UnknownTopic[];
  ignoredColumns: string[];
  /** The first questions, as they were read. */
  preview: {
    sourceLang: SourceLang;
    stimulus?: Stimulus;
    stem: LocalizedText;
    options: LocalizedText[];
    correctIndex: number;
    solution: LocalizedText;
  }[];
};
export type QuestionImport = {
  id: string;
  state: ImportState;
  processedRowCount: number;
  /** Null until the commit has read the file. */
  rowCount: number | null;
  /** Present when `completed` or `rejected`. */
  report?: ImportReport;
  expiresAt: string;
};
export type ImportOptions = {
  /** For new questions without a chapter. */
  defaultChapterId?: string;
  /** For new questions without a level. */
  defaultLevel?: Level;
};
export type ImportCatalogOptions = {
  /** For new questions without a chapter. */
  defaultChapterId?: string;
  /** For new questions without a level. */
  defaultLevel?: Level;
  /** For unknown chapters that have no `subjectId`. */
  subjectId?: string;
};
export type ReportStatus = 'open' | 'accepted' | 'rejected';
export type Report = {
  id: string;
  questionId: string;
  stem: LocalizedText;
  reason: ReportReason;
  note: string;
  status: ReportStatus;
  editorNote: string | null;
  createdAt: string;
  resolvedAt: string | null;
};
export type CreateReportRequest = {
  questionId: string;
  reason: ReportReason;
  note?: string;
};
export type ReportPage = {
  items: Report[];
  nextCursor: string | null;
};
export type AttemptKind = 'mock' | 'live' | 'practice' | 'daily' | 'retry';
export type ResultSummary = {
  id: string;
  kind: AttemptKind;
  refId: string;
  level: Level | null;
  title: BilingualText;
  state: AttemptState;
  startedAt: string;
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  submittedAt: string;
  timeUsedMs: number;
  score: number;
  correct: number;
  wrong: number;
  skipped: number;
  negativeLost: number;
  /** Percent of the answered questions. */
  accuracy: number;
};
export type ResultPage = {
  items: ResultSummary[];
  nextCursor: string | null;
};
export type SectionResult = {
  score: number;
  maxScore: number;
  correct: number;
  wrong: number;
  skipped: number;
  negativeLost: number;
  /** Percent of the answered questions. */
  accuracy: number;
  id: string;
  title: BilingualText;
  shortTitle: BilingualText;
  timeSpentMs: number;
};
export type Comparison = {
  averageScore: number;
  topScore: number;
  attemptCount: number;
};
export type ResultInsight = {
  /** Wrong answers given in under quickAnswerSeconds. */
  quickWrongCount: number;
  quickAnswerSeconds: number;
  costliestTopics: {
    topicId: string;
    chapterId: string;
    title: BilingualText;
    /** Marks not gained plus penalties, of wrong answers. */
    marksLost: number;
  }[];
};
export type ScoreBucket = {
  minScore: number;
  maxScore: number;
  participantCount: number;
};
export type ScoredResult = {
  id: string;
  kind: AttemptKind;
  refId: string;
  level: Level | null;
  title: BilingualText;
  state: AttemptState;
  startedAt: string;
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  submittedAt: string;
  timeUsedMs: number;
  score: number;
  correct: number;
  wrong: number;
  skipped: number;
  negativeLost: number;
  /** Percent of the answered questions. */
  accuracy: number;
  status: 'scored';
  sections: SectionResult[];
  comparison: Comparison | null;
  insight: ResultInsight;
  unlockedLevel: Level | null;
  /** Null unless the attempt is live. */
  rankingAt: string | null;
  rank: number | null;
  percentile: number | null;
  participantCount: number | null;
  /** Empty until a live exam is ranked. */
  distribution: ScoreBucket[];
};
export type PendingResult = {
  id: string;
  kind: AttemptKind;
  refId: string;
  level: Level | null;
  title: BilingualText;
  state: AttemptState;
  startedAt: string;
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  submittedAt: string;
  timeUsedMs: number;
  status: 'pending';
  answeredCount: number;
  scoreAvailableAt: string;
  rankingAt: string;
};
export type Result = ScoredResult | PendingResult;
export type Outcome = 'correct' | 'wrong' | 'skipped';
export type Solution = {
  question: SolvedQuestion;
  questionIndex: number;
  sectionIndex: number;
  chosenIndex: number | null;
  outcome: Outcome;
  score: number;
  timeSpentMs: number;
  /** The question was edited after this attempt was created. */
  isCorrected: boolean;
  isBookmarked: boolean;
};
export type SolutionList = {
  sections: {
    title: BilingualText;
    shortTitle: BilingualText;
  }[];
  items: Solution[];
};
export type Plan = {
  id: string;
  durationDays: number;
  /** Whole rupees, tax included. */
  priceInr: number;
};
export type PlanList = {
  items: Plan[];
  codeInstructions: BilingualText;
  codePurchaseUrl: string | null;
};
export type ValidateReceiptRequest = {
  receipt: string;
};
export type SavedAnswer = {
  questionId: string;
  chosenIndex: number | null;
  markedForReview: boolean;
  clientSeq: number;
  timeSpentMs: number;
  savedAt: string;
};
export type Attempt = {
  id: string;
  kind: AttemptKind;
  refId: string;
  level: Level | null;
  title: BilingualText;
  state: AttemptState;
  startedAt: string;
  /** Null for an untimed attempt. */
  deadline: string | null;
  timingGroupEnds: string[];
  sectionChoices: {
    [key: string]: string;
  };
  answers: SavedAnswer[];
  serverTime: string;
};
export type StartAttemptRequest = {
  kind: AttemptKind;
  /** The id of the mock, live exam, chapter or attempt to retry; for a daily test, its date. */
  refId: string;
  clientId?: string;
  /** Practice only. Defaults to the highest unlocked level. */
  level?: Level;
  /** Practice only. This topic’s questions come first. */
  topicId?: string;
  sectionChoices?: {
    [key: string]: string;
  };
};
export type OpenAttempt = {
  id: string;
  kind: AttemptKind;
  refId: string;
  level: Level | null;
  title: BilingualText;
  state: AttemptState;
  startedAt: string;
  deadline: string | null;
  questionCount: number;
  answeredCount: number;
};
export type OpenAttemptList = {
  items: OpenAttempt[];
};
export type PaperQuestion = {
  sourceLang: SourceLang;
  stimulus?: Stimulus;
  stem: LocalizedText;
  options: LocalizedText[];
  id: string;
  sectionIndex: number;
};
export type Paper = {
  questionCount: number;
  maxScore: number;
  /** Null for a test without a fixed duration. */
  durationMin: number | null;
  timingGroups: TimingGroup[];
  sections: Section[];
  title: BilingualText;
  questions: PaperQuestion[];
};
export type FinishTimingGroupRequest = {
  timingGroupIndex: number;
  finishedAt: string;
};
export type SubmitAttemptRequest = {
  /** When a queued submit was made. */
  submittedAt?: string;
};
export const {
  useDeleteAccountMutation,
  useGetAnalysisQuery,
  useSaveAnswersMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useListBookmarksQuery,
  useAddBookmarkMutation,
  useRemoveBookmarkMutation,
  useGetDailyTestQuery,
  useGetCatalogQuery,
  useCreateChapterMutation,
  useRenameChapterMutation,
  useCreateTopicMutation,
  useRenameTopicMutation,
  useListEditorMocksQuery,
  useCreateMockMutation,
  useGetEditorMockQuery,
  useUpdateMockMutation,
  useDeleteMockMutation,
  useListMockCandidatesQuery,
  useFillMockMutation,
  useReplaceMockQuestionMutation,
  useSetMockStatusMutation,
  useSearchQuestionsQuery,
  useCreateQuestionMutation,
  useCountQuestionsQuery,
  useGetEditorQuestionQuery,
  useUpdateQuestionMutation,
  useSetQuestionStatusMutation,
  useSetQuestionStatusesMutation,
  useListEditorLiveExamsQuery,
  useScheduleLiveExamMutation,
  useGetEditorLiveExamQuery,
  useRescheduleLiveExamMutation,
  useCancelLiveExamMutation,
  useGetEditorOverviewQuery,
  useListEditorExamsQuery,
  useGetEditorExamQuery,
  useUpdateExamMutation,
  usePreviewPatternQuery,
  useGetReportQueueQuery,
  useGetReportedQuestionQuery,
  useResolveReportsMutation,
  useListLiveExamsQuery,
  useGetLiveExamQuery,
  useRegisterForLiveExamMutation,
  useListExamsQuery,
  useListMocksQuery,
  useGetMockQuery,
  useGetPracticeCatalogQuery,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useExportQuestionsQuery,
  useExportTemplateQuery,
  useUploadImportFileMutation,
  useGetImportQuery,
  useDryRunImportQuery,
  useCreateImportCatalogEntriesMutation,
  useCommitImportMutation,
  useCreateReportMutation,
  useListReportsQuery,
  useListResultsQuery,
  useGetResultQuery,
  useListSolutionsQuery,
  useListPlansQuery,
  useValidateReceiptMutation,
  useStartAttemptMutation,
  useListOpenAttemptsQuery,
  useGetAttemptQuery,
  useGetPaperQuery,
  useFinishTimingGroupMutation,
  useSubmitAttemptMutation,
} = injectedRtkApi;
