import type { BilingualText } from '../../src/common/localized-text.js';
import type { PatternSection, QuestionSource } from '../../src/exams/exam-pattern.js';
import { takeFromChapters, type ExamDefinition } from './exam-definition.js';
import {
  ENGLISH_USAGE_CHAPTER_IDS,
  HINDI_USAGE_CHAPTER_IDS,
  LEVEL_WEIGHTS,
  SCIENCE_CHAPTER_IDS,
  SHORT_TITLES,
  VERBAL_REASONING_CHAPTER_IDS,
} from './shared-values.js';

function createSection(
  id: string,
  title: BilingualText,
  shortTitle: BilingualText,
  source: QuestionSource,
): PatternSection {
  const { questionCount } = source;
  const marks = { marksCorrect: '1', marksWrong: '1/4' };
  return { id, title, shortTitle, questionCount, ...marks, timingGroupIndex: 0, sources: [source] };
}

export const UPSSSC_PET: ExamDefinition = {
  id: 'upsssc-pet',
  name: 'UPSSSC PET',
  shortName: 'UPSSSC PET',
  conductingBody: {
    en: 'Uttar Pradesh Subordinate Services Selection Commission',
    hi: 'उत्तर प्रदेश अधीनस्थ सेवा चयन आयोग',
  },
  officialUrl: 'https://upsssc.gov.in',
  hasLiveMock: false,
  pattern: {
    year: 2025,
    notes: [],
    timingGroups: [{ durationMin: 120 }],
    levelWeights: LEVEL_WEIGHTS.class12,
    choices: [],
    sections: [
      createSection(
        'history',
        { en: 'Indian History', hi: 'भारतीय इतिहास' },
        { en: 'History', hi: 'इतिहास' },
        takeFromChapters(5, 'history'),
      ),
      createSection(
        'national-movement',
        { en: 'Indian National Movement', hi: 'भारतीय राष्ट्रीय आंदोलन' },
        { en: 'Movement', hi: 'राष्ट्रीय आंदोलन' },
        takeFromChapters(5, 'national-movement'),
      ),
      createSection(
        'geography',
        { en: 'Geography', hi: 'भूगोल' },
        { en: 'Geography', hi: 'भूगोल' },
        takeFromChapters(5, 'geography'),
      ),
      createSection(
        'economy',
        { en: 'Indian Economy', hi: 'भारतीय अर्थव्यवस्था' },
        { en: 'Economy', hi: 'अर्थव्यवस्था' },
        takeFromChapters(5, 'economy'),
      ),
      createSection(
        'constitution',
        { en: 'Constitution and Public Administration', hi: 'भारतीय संविधान एवं लोक प्रशासन' },
        { en: 'Constitution', hi: 'संविधान' },
        takeFromChapters(5, 'polity'),
      ),
      createSection(
        'science',
        { en: 'General Science', hi: 'सामान्य विज्ञान' },
        SHORT_TITLES.science,
        takeFromChapters(5, ...SCIENCE_CHAPTER_IDS),
      ),
      createSection(
        'arithmetic',
        { en: 'Elementary Arithmetic', hi: 'प्रारंभिक अंकगणित' },
        { en: 'Arithmetic', hi: 'अंकगणित' },
        takeFromChapters(5, 'number-system', 'simplification', 'percentage', 'average'),
      ),
      createSection(
        'hindi',
        { en: 'General Hindi', hi: 'सामान्य हिंदी' },
        SHORT_TITLES.hindi,
        takeFromChapters(5, ...HINDI_USAGE_CHAPTER_IDS, 'hindi-literature'),
      ),
      createSection(
        'english',
        { en: 'General English', hi: 'सामान्य अंग्रेज़ी' },
        SHORT_TITLES.english,
        takeFromChapters(5, ...ENGLISH_USAGE_CHAPTER_IDS),
      ),
      createSection(
        'reasoning',
        { en: 'Logic and Reasoning', hi: 'तर्क एवं तर्कशक्ति' },
        SHORT_TITLES.reasoning,
        takeFromChapters(5, ...VERBAL_REASONING_CHAPTER_IDS),
      ),
      createSection(
        'current-affairs',
        { en: 'Current Affairs', hi: 'सामयिकी' },
        { en: 'Current affairs', hi: 'सामयिकी' },
        takeFromChapters(10, 'recent-events'),
      ),
      createSection(
        'awareness',
        { en: 'General Awareness', hi: 'सामान्य जागरूकता' },
        SHORT_TITLES.awareness,
        takeFromChapters(10, 'culture', 'sports-and-organisations', 'uttar-pradesh'),
      ),
      createSection(
        'passages',
        { en: 'Unseen Hindi Passages', hi: 'अपठित हिंदी गद्यांश' },
        { en: 'Passages', hi: 'गद्यांश' },
        takeFromChapters(10, 'hindi-comprehension'),
      ),
      createSection(
        'graphs',
        { en: 'Graph Interpretation', hi: 'ग्राफ़ की व्याख्या एवं विश्लेषण' },
        { en: 'Graphs', hi: 'ग्राफ़' },
        takeFromChapters(10, 'graphs'),
      ),
      createSection(
        'tables',
        { en: 'Table Interpretation', hi: 'तालिका की व्याख्या एवं विश्लेषण' },
        { en: 'Tables', hi: 'तालिका' },
        takeFromChapters(10, 'tables'),
      ),
    ],
  },
};
