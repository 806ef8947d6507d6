import {
  createMix,
  takeFromChapters,
  takeFromTopic,
  type ExamDefinition,
} from './exam-definition.js';
import {
  ARITHMETIC_CHAPTER_IDS,
  INDICATIVE_SPLIT_NOTE,
  LEVEL_WEIGHTS,
  SHORT_TITLES,
  STATIC_GK_CHAPTER_IDS,
  VERBAL_REASONING_CHAPTER_IDS,
} from './shared-values.js';

export const AGNIVEER: ExamDefinition = {
  id: 'agniveer-army-gd',
  name: 'Agniveer Army GD',
  shortName: 'Agniveer GD',
  conductingBody: { en: 'Indian Army', hi: 'भारतीय सेना' },
  officialUrl: 'https://joinindianarmy.nic.in',
  hasLiveMock: false,
  pattern: {
    year: 2026,
    notes: [INDICATIVE_SPLIT_NOTE],
    timingGroups: [{ durationMin: 60 }],
    levelWeights: LEVEL_WEIGHTS.class10,
    choices: [],
    sections: [
      {
        id: 'gk',
        title: { en: 'General Knowledge', hi: 'सामान्य ज्ञान' },
        shortTitle: SHORT_TITLES.gk,
        questionCount: 15,
        marksCorrect: '2',
        marksWrong: '1/2',
        timingGroupIndex: 0,
        sources: [
          takeFromChapters(14, ...STATIC_GK_CHAPTER_IDS),
          takeFromChapters(1, 'recent-events'),
        ],
      },
      {
        id: 'science',
        title: { en: 'General Science', hi: 'सामान्य विज्ञान' },
        shortTitle: SHORT_TITLES.science,
        questionCount: 15,
        marksCorrect: '2',
        marksWrong: '1/2',
        timingGroupIndex: 0,
        sources: createMix({ physics: 5, chemistry: 5, biology: 5 }),
      },
      {
        id: 'maths',
        title: { en: 'Mathematics', hi: 'गणित' },
        shortTitle: SHORT_TITLES.maths,
        questionCount: 15,
        marksCorrect: '2',
        marksWrong: '1/2',
        timingGroupIndex: 0,
        sources: [
          takeFromChapters(10, ...ARITHMETIC_CHAPTER_IDS),
          takeFromTopic(2, 'algebra', 'algebra'),
          takeFromChapters(3, 'geometry', 'mensuration'),
        ],
      },
      {
        id: 'reasoning',
        title: { en: 'Logical Reasoning', hi: 'तार्किक क्षमता' },
        shortTitle: SHORT_TITLES.reasoning,
        questionCount: 5,
        marksCorrect: '2',
        marksWrong: '1/2',
        timingGroupIndex: 0,
        sources: [takeFromChapters(5, ...VERBAL_REASONING_CHAPTER_IDS)],
      },
    ],
  },
};
