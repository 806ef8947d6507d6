import type {
  BilingualText,
  Exam,
  Paper,
  PaperQuestion,
  Section,
  SolvedQuestion,
  TestFormat,
} from '@/src/lib/api/generated-endpoints';

export const MOCK_ID = 'ssc-cgl-mock-1';
export const MOCK_TITLE: BilingualText = { en: 'SSC CGL Mock 1', hi: 'SSC CGL मॉक 1' };
const QUESTIONS_PER_SECTION = 6;

export const EXAM: Exam = {
  id: 'ssc-cgl',
  name: 'SSC CGL Tier 1',
  shortName: 'SSC CGL',
  conductingBody: { en: 'Staff Selection Commission', hi: 'कर्मचारी चयन आयोग' },
  officialSourceLabel: 'ssc.gov.in',
  officialUrl: 'https://ssc.gov.in',
  patternYear: 2026,
};

const SECTION_TITLES: BilingualText[] = [
  { en: 'Reasoning', hi: 'तर्कशक्ति' },
  { en: 'Awareness', hi: 'सामान्य ज्ञान' },
  { en: 'Maths', hi: 'गणित' },
  { en: 'Hindi', hi: 'हिंदी' },
];

function createSection(title: BilingualText, index: number): Section {
  return {
    id: `section-${index}`,
    title,
    shortTitle: title,
    questionCount: QUESTIONS_PER_SECTION,
    marksCorrect: 2,
    marksWrong: 0.5,
    marksCorrectText: '2',
    marksWrongText: '0.5',
    maxScore: 2 * QUESTIONS_PER_SECTION,
    timingGroupIndex: index,
  };
}

/** Question n has id "qn" and stem "Stem n". Those of the last section are in Hindi only. */
function createQuestion(index: number): PaperQuestion {
  const sectionIndex = Math.floor(index / QUESTIONS_PER_SECTION);
  const isHindiOnly = sectionIndex === SECTION_TITLES.length - 1;
  const localize = (en: string, hi: string): PaperQuestion['stem'] =>
    isHindiOnly ? { hi } : { en, hi };
  return {
    id: `q${index + 1}`,
    sectionIndex,
    sourceLang: isHindiOnly ? 'hi' : 'both',
    stem: localize(`Stem ${index + 1}`, `कथन ${index + 1}`),
    options: [1, 2, 3, 4].map((number) => localize(`Option ${number}`, `विकल्प ${number}`)),
  };
}

/** Questions with an odd number are in Maths, the others in English. */
export function createSolvedQuestion(question: PaperQuestion, index: number): SolvedQuestion {
  return {
    ...question,
    correctIndex: 0,
    solution: { en: `Solution ${index + 1}`, hi: `हल ${index + 1}` },
    subjectId: index % 2 === 0 ? 'maths' : 'english',
    chapterId: 'percentage',
    topicTitle: { en: 'Percentage', hi: 'प्रतिशत' },
    level: 'easy',
    isWithdrawn: false,
  };
}

/** Four sections of six questions, each in its own timing group of 15 minutes. */
export const TIMED_PAPER: Paper = {
  title: MOCK_TITLE,
  questionCount: 24,
  maxScore: 48,
  durationMin: 60,
  timingGroups: SECTION_TITLES.map(() => ({ durationMin: 15 })),
  sections: SECTION_TITLES.map(createSection),
  questions: Array.from({ length: 24 }, (_value, index) => createQuestion(index)),
};

export const TEST_FORMAT: TestFormat = {
  patternYear: EXAM.patternYear,
  notes: [],
  choices: [],
  variants: [{ ...TIMED_PAPER, sectionChoices: {} }],
};

/** The first section of `TIMED_PAPER`, without a timer. */
export const UNTIMED_PAPER: Paper = {
  title: { en: 'Practice set', hi: 'अभ्यास सेट' },
  questionCount: QUESTIONS_PER_SECTION,
  maxScore: 12,
  durationMin: null,
  timingGroups: [],
  sections: TIMED_PAPER.sections.slice(0, 1),
  questions: TIMED_PAPER.questions.slice(0, QUESTIONS_PER_SECTION),
};

/** The figures of every result, whatever was answered. */
export const SCORE_FIGURES = {
  score: 7,
  maxScore: 48,
  correct: 4,
  wrong: 2,
  skipped: 18,
  negativeLost: 1,
  accuracy: 66.67,
};
