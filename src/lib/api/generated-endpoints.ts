import { baseApi as api } from './base-api';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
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
    startAttempt: build.mutation<StartAttemptApiResponse, StartAttemptApiArg>({
      query: (queryArg) => ({
        url: `/attempts`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    listOpenAttempts: build.query<ListOpenAttemptsApiResponse, ListOpenAttemptsApiArg>({
      query: () => ({ url: `/attempts` }),
    }),
    getAttempt: build.query<GetAttemptApiResponse, GetAttemptApiArg>({
      query: (queryArg) => ({
        url: `/attempts/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    getPaper: build.query<GetPaperApiResponse, GetPaperApiArg>({
      query: (queryArg) => ({
        url: `/attempts/${encodeURIComponent(String(queryArg))}/paper`,
      }),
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
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg,
      }),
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
        url: `/bookmarks/${encodeURIComponent(String(queryArg))}`,
        method: 'PUT',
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
    listExams: build.query<ListExamsApiResponse, ListExamsApiArg>({
      query: () => ({ url: `/exams` }),
    }),
    listLiveExams: build.query<ListLiveExamsApiResponse, ListLiveExamsApiArg>({
      query: () => ({ url: `/live` }),
    }),
    getLiveExam: build.query<GetLiveExamApiResponse, GetLiveExamApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    registerForLiveExam: build.mutation<RegisterForLiveExamApiResponse, RegisterForLiveExamApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg))}/register`,
        method: 'POST',
      }),
    }),
    listMocks: build.query<ListMocksApiResponse, ListMocksApiArg>({
      query: () => ({ url: `/mocks` }),
    }),
    getMock: build.query<GetMockApiResponse, GetMockApiArg>({
      query: (queryArg) => ({
        url: `/mocks/${encodeURIComponent(String(queryArg))}`,
      }),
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
      query: (queryArg) => ({
        url: `/results/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    listSolutions: build.query<ListSolutionsApiResponse, ListSolutionsApiArg>({
      query: (queryArg) => ({
        url: `/results/${encodeURIComponent(String(queryArg))}/solutions`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetAnalysisApiResponse = /** status 200  */ Analysis;
export type GetAnalysisApiArg = void;
export type SaveAnswersApiResponse = /** status 200  */ AnswersSaved;
export type SaveAnswersApiArg = {
  id: string;
  saveAnswersRequest: SaveAnswersRequest;
};
export type StartAttemptApiResponse = /** status 200  */ Attempt;
export type StartAttemptApiArg = StartAttemptRequest;
export type ListOpenAttemptsApiResponse = /** status 200  */ OpenAttemptList;
export type ListOpenAttemptsApiArg = void;
export type GetAttemptApiResponse = /** status 200  */ Attempt;
export type GetAttemptApiArg = string;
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
export type AddBookmarkApiArg = string;
export type RemoveBookmarkApiResponse = unknown;
export type RemoveBookmarkApiArg = string;
export type GetDailyTestApiResponse = /** status 200  */ DailyTest;
export type GetDailyTestApiArg = void;
export type ListExamsApiResponse = /** status 200  */ ExamList;
export type ListExamsApiArg = void;
export type ListLiveExamsApiResponse = /** status 200  */ LiveExamList;
export type ListLiveExamsApiArg = void;
export type GetLiveExamApiResponse = /** status 200  */ LiveExamDetail;
export type GetLiveExamApiArg = string;
export type RegisterForLiveExamApiResponse = /** status 200  */ LiveExamDetail;
export type RegisterForLiveExamApiArg = string;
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
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'question_not_in_attempt'
  | 'unauthenticated'
  | 'quota_exhausted'
  | 'subscription_required'
  | 'editor_required'
  | 'level_locked'
  | 'solution_not_open'
  | 'not_found'
  | 'attempt_in_progress'
  | 'client_id_reused'
  | 'daily_test_expired'
  | 'live_entry_closed'
  | 'live_not_started'
  | 'no_questions'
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
export type AttemptKind = 'mock' | 'live' | 'practice' | 'daily' | 'retry';
export type Level = 'easy' | 'medium' | 'hard' | 'advanced';
export type AttemptState = 'in_progress' | 'submitted' | 'auto_submitted' | 'ranked';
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
export type LiveStatus = 'scheduled' | 'open' | 'closed' | 'ranked' | 'cancelled';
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
export const {
  useGetAnalysisQuery,
  useSaveAnswersMutation,
  useStartAttemptMutation,
  useListOpenAttemptsQuery,
  useGetAttemptQuery,
  useGetPaperQuery,
  useFinishTimingGroupMutation,
  useSubmitAttemptMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useListBookmarksQuery,
  useAddBookmarkMutation,
  useRemoveBookmarkMutation,
  useGetDailyTestQuery,
  useListExamsQuery,
  useListLiveExamsQuery,
  useGetLiveExamQuery,
  useRegisterForLiveExamMutation,
  useListMocksQuery,
  useGetMockQuery,
  useGetPracticeCatalogQuery,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useListResultsQuery,
  useGetResultQuery,
  useListSolutionsQuery,
} = injectedRtkApi;
