import { isTransientError } from './base-query';
import { generatedApi } from './generated-endpoints';

export * from './generated-endpoints';

export const TAG_TYPES = [
  /** The profile, and everything that depends on the quota or the subscription. */
  'Account',
  /** Everything that changes when an attempt finishes. */
  'Attempts',
  'Bookmarks',
  /** Exams, mocks and questions, which editors change. */
  'Content',
  /** Everything that changes when an attempt starts: the quota and the attempts in progress. */
  'OpenAttempts',
  /** The user's own reports. */
  'Reports',
] as const;

const PERSISTED = { persistence: 'revalidated' } as const;
const TEST_TAGS = ['Account', 'Attempts', 'Content', 'OpenAttempts'] as const;
const READS_CONTENT = { providesTags: ['Content'] } as const;
const CHANGES_CONTENT = { invalidatesTags: ['Content'] } as const;

/** A spreadsheet of 50 MB or 20,000 rows takes far longer than an ordinary request. */
export const SPREADSHEET_OPTIONS = { timeoutMs: 120_000 };

/** The generated endpoints with their cache tags and persistence. */
export const api = generatedApi.enhanceEndpoints({
  addTagTypes: TAG_TYPES,
  endpoints: {
    // The user waits for this request, and the device signs out whether or not it succeeds.
    signOut: { extraOptions: { timeoutMs: 3000 } },
    getProfile: { providesTags: ['Account', 'OpenAttempts'], extraOptions: PERSISTED },
    updateProfile: { invalidatesTags: ['Account'] },
    validateReceipt: { invalidatesTags: ['Account'] },

    listExams: { providesTags: ['Content'], extraOptions: PERSISTED },
    listMocks: { providesTags: TEST_TAGS, extraOptions: PERSISTED },
    getMock: { providesTags: TEST_TAGS, extraOptions: PERSISTED },

    startAttempt: {
      // All participants of a live exam start at once, so only a refusal refetches immediately.
      // See deferred-refresh-slice.ts.
      invalidatesTags: (_attempt, error, { kind }) =>
        kind === 'live' && (!error || isTransientError(error)) ? [] : ['OpenAttempts'],
    },
    listOpenAttempts: { providesTags: ['Attempts', 'OpenAttempts'] },
    getPaper: { providesTags: ['Content'], extraOptions: { persistence: 'immutable' } },

    listLiveExams: { providesTags: TEST_TAGS, extraOptions: PERSISTED },
    getLiveExam: { providesTags: TEST_TAGS, extraOptions: PERSISTED },
    registerForLiveExam: { invalidatesTags: ['Account'] },

    getPracticeCatalog: {
      providesTags: ['Account', 'Attempts', 'Content'],
      extraOptions: PERSISTED,
    },
    getDailyTest: {
      providesTags: ['Account', 'Attempts', 'OpenAttempts'],
      extraOptions: PERSISTED,
    },
    getAnalysis: { providesTags: ['Attempts'], extraOptions: PERSISTED },
    addBookmark: { invalidatesTags: ['Bookmarks'] },
    removeBookmark: { invalidatesTags: ['Bookmarks'] },

    listResults: { providesTags: ['Attempts'], extraOptions: PERSISTED },
    getResult: { providesTags: ['Attempts'] },
    listSolutions: { providesTags: ['Content'] },

    createReport: { invalidatesTags: ['Reports'] },

    getEditorOverview: READS_CONTENT,
    getCatalog: READS_CONTENT,
    listEditorExams: READS_CONTENT,
    getEditorExam: READS_CONTENT,
    previewPattern: READS_CONTENT,
    countQuestions: READS_CONTENT,
    getEditorQuestion: READS_CONTENT,
    listEditorMocks: READS_CONTENT,
    getEditorMock: READS_CONTENT,
    getEditorLiveExam: READS_CONTENT,
    getReportQueue: { providesTags: ['Content', 'Reports'] },
    getReportedQuestion: READS_CONTENT,
    dryRunImport: { ...READS_CONTENT, extraOptions: SPREADSHEET_OPTIONS },
    createImportCatalogEntries: { ...CHANGES_CONTENT, extraOptions: SPREADSHEET_OPTIONS },
    createChapter: CHANGES_CONTENT,
    renameChapter: CHANGES_CONTENT,
    createTopic: CHANGES_CONTENT,
    renameTopic: CHANGES_CONTENT,
    updateExam: CHANGES_CONTENT,
    createQuestion: CHANGES_CONTENT,
    updateQuestion: CHANGES_CONTENT,
    setQuestionStatus: CHANGES_CONTENT,
    setQuestionStatuses: CHANGES_CONTENT,
    createMock: CHANGES_CONTENT,
    updateMock: CHANGES_CONTENT,
    deleteMock: CHANGES_CONTENT,
    fillMock: CHANGES_CONTENT,
    replaceMockQuestion: CHANGES_CONTENT,
    setMockStatus: CHANGES_CONTENT,
    scheduleLiveExam: CHANGES_CONTENT,
    rescheduleLiveExam: CHANGES_CONTENT,
    cancelLiveExam: CHANGES_CONTENT,
    resolveReports: { invalidatesTags: ['Content', 'Reports'] },
  },
});
