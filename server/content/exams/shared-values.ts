export const SHORT_TITLES = {
  reasoning: { en: 'Reasoning', hi: 'तर्कशक्ति' },
  awareness: { en: 'Awareness', hi: 'सामान्य ज्ञान' },
  gk: { en: 'GK', hi: 'सामान्य ज्ञान' },
  quant: { en: 'Quant', hi: 'गणित' },
  maths: { en: 'Maths', hi: 'गणित' },
  english: { en: 'English', hi: 'अंग्रेज़ी' },
  hindi: { en: 'Hindi', hi: 'हिंदी' },
  science: { en: 'Science', hi: 'विज्ञान' },
};

export const LEVEL_WEIGHTS = {
  class10: { easy: 11, medium: 8, hard: 1, advanced: 0 },
  class12: { easy: 5, medium: 10, hard: 4, advanced: 1 },
  graduate: { easy: 2, medium: 7, hard: 8, advanced: 3 },
  banking: { easy: 0, medium: 8, hard: 9, advanced: 3 },
  even: { easy: 1, medium: 1, hard: 1, advanced: 1 },
};

export const INDICATIVE_SPLIT_NOTE = {
  en: 'The number of questions in each section is indicative. It can differ in the real exam.',
  hi: 'हर खंड में प्रश्नों की संख्या सांकेतिक है। असली परीक्षा में यह अलग हो सकती है।',
};

export const ARITHMETIC_CHAPTER_IDS = [
  'number-system',
  'lcm-and-hcf',
  'simplification',
  'percentage',
  'ratio',
  'average',
  'profit-and-loss',
  'interest',
  'time-and-work',
  'speed-and-distance',
];

export const VERBAL_REASONING_CHAPTER_IDS = [
  'analogy',
  'classification',
  'series',
  'coding-decoding',
  'blood-relations',
  'directions',
  'ranking',
  'calendar-and-clock',
];

export const SCIENCE_CHAPTER_IDS = ['physics', 'chemistry', 'biology'];

export const STATIC_GK_CHAPTER_IDS = [
  'history',
  'national-movement',
  'geography',
  'polity',
  'economy',
  'culture',
  'sports-and-organisations',
];

export const ENGLISH_USAGE_CHAPTER_IDS = [
  'english-vocabulary',
  'english-phrases',
  'english-grammar',
  'english-sentences',
];

export const HINDI_USAGE_CHAPTER_IDS = [
  'hindi-letters-and-words',
  'hindi-vocabulary',
  'hindi-sandhi-and-samas',
  'hindi-usage',
];
