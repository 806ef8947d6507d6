import type {
  EditorExam,
  EditorExamList,
  EditorLiveExam,
  EditorLiveExamPage,
  EditorMock,
  EditorMockList,
  EditorOverview,
  MockStatusRequest,
  PatternPreview,
  QuestionPage,
  QuestionSummary,
} from '@/src/lib/api/generated-endpoints';
import type { RouteContext, Routes } from '../fake-api-types';
import { EXAM, MOCK_ID, MOCK_TITLE } from '../fixtures';

const AUDIT = { updatedAt: '2027-01-05T10:00:00.000Z', updatedByName: null };
const SECTION_TITLE = { en: 'Quantitative Aptitude', hi: 'परिमाणात्मक अभिरुचि' };

const PREVIEW: PatternPreview = {
  totals: { questionCount: 1, maxScore: 2, durationMin: 60 },
  sections: [{ id: 'quant', maxScore: 2 }],
  misfitMocks: [],
  defects: [],
};

const EDITOR_EXAM: EditorExam = {
  ...EXAM,
  ...AUDIT,
  revision: 1,
  preview: PREVIEW,
  pattern: {
    year: EXAM.patternYear,
    notes: [],
    choices: [],
    levelWeights: { easy: 1, medium: 1, hard: 1, advanced: 1 },
    timingGroups: [{ durationMin: 60 }],
    sections: [
      {
        id: 'quant',
        title: SECTION_TITLE,
        shortTitle: SECTION_TITLE,
        questionCount: 1,
        marksCorrect: '2',
        marksWrong: '1/2',
        timingGroupIndex: 0,
        sources: [{ chapterIds: ['percentage'], questionCount: 1 }],
      },
    ],
  },
};

const QUESTION: QuestionSummary = {
  id: 'percentage-1',
  stem: { en: 'What is 20% of 50?', hi: '50 का 20% कितना है?' },
  sourceLang: 'both',
  chapterTitle: { en: 'Percentage', hi: 'प्रतिशत' },
  topicTitle: { en: 'Percentage', hi: 'प्रतिशत' },
  level: 'easy',
  status: 'published',
  isReserved: false,
  isComplete: true,
  updatedAt: AUDIT.updatedAt,
};

const MOCK: EditorMock = {
  ...AUDIT,
  id: MOCK_ID,
  examId: EXAM.id,
  examShortName: EXAM.shortName,
  title: MOCK_TITLE,
  status: 'published',
  isFree: true,
  isReserved: false,
  isFlagged: false,
  liveExamId: null,
  fitsPattern: true,
  questionCount: 1,
  expectedCount: 1,
  missingCount: 0,
  surplusCount: 0,
  durationMin: 60,
  isDurationFixed: false,
  exposedQuestionCount: 1,
  isFrozen: false,
  canDelete: false,
  sections: [
    {
      id: 'quant',
      title: SECTION_TITLE,
      shortTitle: SECTION_TITLE,
      expectedCount: 1,
      questions: [QUESTION],
    },
  ],
};

const LIVE_EXAM: EditorLiveExam = {
  ...AUDIT,
  id: 'live-1',
  mockTestId: MOCK_ID,
  examShortName: EXAM.shortName,
  title: MOCK_TITLE,
  status: 'scheduled',
  startsAt: '2030-01-05T13:30:00.000Z',
  endsAt: '2030-01-05T14:30:00.000Z',
  registeredCount: 12,
  freeRegistrationCount: 9,
  participantCount: 0,
  canReschedule: true,
  canCancel: true,
};

/** Patterns, mocks and live scheduling. Their rules are the server's, so these answer with fixtures. */
export const editorTestRoutes: Routes = {
  'GET /editor/overview': (): EditorOverview => ({
    publishedQuestionCount: 1,
    draftQuestionCount: 0,
    reportedQuestionCount: 0,
    mockCount: 1,
    misfitMockCount: 0,
    scheduledLiveExamCount: 1,
  }),
  'GET /editor/exams': (): EditorExamList => ({
    items: [{ ...EXAM, ...PREVIEW.totals, mockCount: 1, misfitMockCount: 0 }],
  }),
  'GET /editor/exams/:id': (): EditorExam => EDITOR_EXAM,
  'PUT /editor/exams/:id': (): EditorExam => EDITOR_EXAM,
  'POST /editor/exams/:id/preview': (): PatternPreview => PREVIEW,
  'GET /editor/mocks': (): EditorMockList => ({ items: [MOCK] }),
  'GET /editor/mocks/:id': (): EditorMock => MOCK,
  'PUT /editor/mocks/:id/status': ({ body }: RouteContext<MockStatusRequest>): EditorMock => ({
    ...MOCK,
    ...body,
  }),
  'GET /editor/mocks/:id/sections/:sectionId/candidates': (): QuestionPage => ({
    items: [QUESTION],
    nextCursor: null,
  }),
  'GET /editor/live': (): EditorLiveExamPage => ({ items: [LIVE_EXAM], nextCursor: null }),
  'POST /editor/live': (): EditorLiveExam => LIVE_EXAM,
  'GET /editor/live/:id': (): EditorLiveExam => LIVE_EXAM,
  'PUT /editor/live/:id': (): EditorLiveExam => LIVE_EXAM,
};
