import type {
  Analysis,
  Level,
  LevelProgress,
  PracticeCatalog,
  PracticeChapter,
} from '@/src/lib/api/generated-endpoints';

const LEVELS: Level[] = ['easy', 'medium', 'hard', 'advanced'];

export const PERCENTAGE_TITLE = { en: 'Percentage', hi: 'प्रतिशत' };

/** Only Easy is unlocked. It has 9 correct answers of 14. */
function createChapter(
  values: Pick<PracticeChapter, 'id' | 'title' | 'topicTitles'>,
): PracticeChapter {
  const levels = LEVELS.map((level): LevelProgress =>
    level === 'easy'
      ? { level, answered: 14, correct: 9, accuracy: 64.29, unlocked: true, passed: false }
      : { level, answered: 0, correct: 0, accuracy: 0, unlocked: false, passed: false },
  );
  return {
    ...values,
    levels,
    nextUnlock: {
      level: 'medium',
      fromLevel: 'easy',
      requiredAnswerCount: 20,
      requiredAccuracy: 70,
      missingAnswerCount: 6,
      missingCorrectCount: 3,
      progress: 0.64,
    },
  };
}

export const PRACTICE_CATALOG: PracticeCatalog = {
  subjects: [
    {
      id: 'maths',
      title: { en: 'Maths', hi: 'गणित' },
      isInTargetExams: true,
      chapters: [
        createChapter({ id: 'percentage', title: PERCENTAGE_TITLE, topicTitles: [] }),
        createChapter({
          id: 'time-and-work',
          title: { en: 'Time and work', hi: 'समय और कार्य' },
          topicTitles: [{ en: 'Pipes and cisterns', hi: 'पाइप और टंकी' }],
        }),
      ],
    },
    {
      id: 'english',
      title: { en: 'English', hi: 'अंग्रेज़ी' },
      isInTargetExams: false,
      chapters: [
        createChapter({
          id: 'english-grammar',
          title: { en: 'Grammar', hi: 'अंग्रेज़ी व्याकरण' },
          topicTitles: [],
        }),
      ],
    },
  ],
};

export const EMPTY_ANALYSIS: Analysis = {
  answeredCount: 0,
  requiredAnswerCount: 20,
  weakTopicAnswerCount: 10,
  subjects: [],
  weakTopics: [],
  trend: [],
};

export const FULL_ANALYSIS: Analysis = {
  ...EMPTY_ANALYSIS,
  answeredCount: 240,
  subjects: [
    {
      id: 'maths',
      title: { en: 'Maths', hi: 'गणित' },
      answeredCount: 240,
      accuracy: 66,
      averageTimeMs: 48_000,
    },
  ],
  weakTopics: [
    {
      id: 'percentage-change',
      chapterId: 'percentage',
      title: { en: 'Percentage change', hi: 'प्रतिशत परिवर्तन' },
      answeredCount: 16,
      accuracy: 31.25,
    },
  ],
  trend: [38, 60, 55].map((percent, index) => ({
    attemptId: `attempt-${index + 1}`,
    title: { en: `Mock ${index + 1}`, hi: `मॉक ${index + 1}` },
    submittedAt: `2026-01-0${index + 1}T06:00:00.000Z`,
    score: percent * 2,
    maxScore: 200,
    percent,
  })),
};
