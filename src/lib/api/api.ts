import { generatedApi } from './generated-endpoints';

export * from './generated-endpoints';

export const TAG_TYPES = [
  /** The profile, and everything that depends on the quota or the subscription. */
  'Account',
  /** Everything that changes when an attempt starts or finishes. */
  'Attempts',
  'Bookmarks',
  /** Exams, mocks and questions, which editors change. */
  'Content',
] as const;

const PERSISTED = { persistence: 'revalidated' } as const;

/** The generated endpoints with their cache tags and persistence. */
export const api = generatedApi.enhanceEndpoints({
  addTagTypes: TAG_TYPES,
  endpoints: {
    getProfile: { providesTags: ['Account'], extraOptions: PERSISTED },
    updateProfile: { invalidatesTags: ['Account'] },
    validateReceipt: { invalidatesTags: ['Account'] },

    listExams: { providesTags: ['Content'], extraOptions: PERSISTED },
    listMocks: { providesTags: ['Account', 'Attempts', 'Content'], extraOptions: PERSISTED },
    getMock: { providesTags: ['Account', 'Attempts', 'Content'], extraOptions: PERSISTED },

    startAttempt: { invalidatesTags: ['Account', 'Attempts'] },
    listOpenAttempts: { providesTags: ['Attempts'] },
    getPaper: { providesTags: ['Content'], extraOptions: { persistence: 'immutable' } },

    listLiveExams: { providesTags: ['Account', 'Attempts', 'Content'], extraOptions: PERSISTED },
    getLiveExam: { providesTags: ['Account', 'Attempts', 'Content'], extraOptions: PERSISTED },
    registerForLiveExam: { invalidatesTags: ['Account'] },

    getPracticeCatalog: {
      providesTags: ['Account', 'Attempts', 'Content'],
      extraOptions: PERSISTED,
    },
    getDailyTest: { providesTags: ['Account', 'Attempts'], extraOptions: PERSISTED },
    getAnalysis: { providesTags: ['Attempts'], extraOptions: PERSISTED },
    addBookmark: { invalidatesTags: ['Bookmarks'] },
    removeBookmark: { invalidatesTags: ['Bookmarks'] },

    listResults: { providesTags: ['Attempts'], extraOptions: PERSISTED },
    getResult: { providesTags: ['Attempts'] },
    listSolutions: { providesTags: ['Content'] },
  },
});
