import { createMix, type ExamDefinition } from './exam-definition.js';
import { LEVEL_WEIGHTS, SHORT_TITLES } from './shared-values.js';

export const CTET: ExamDefinition = {
  id: 'ctet-paper-1',
  name: 'CTET Paper 1',
  shortName: 'CTET',
  conductingBody: { en: 'Central Board of Secondary Education', hi: 'केंद्रीय माध्यमिक शिक्षा बोर्ड' },
  officialUrl: 'https://ctet.nic.in',
  hasLiveMock: false,
  pattern: {
    year: 2026,
    notes: [
      {
        en: 'The real exam offers more languages. This mock has Hindi and English.',
        hi: 'असली परीक्षा में और भाषाएँ भी चुनी जा सकती हैं। इस मॉक में हिंदी और अंग्रेज़ी हैं।',
      },
    ],
    timingGroups: [{ durationMin: 150 }],
    levelWeights: LEVEL_WEIGHTS.even,
    choices: [
      {
        id: 'language-1',
        title: { en: 'Language I', hi: 'भाषा-I' },
        options: [
          {
            id: 'hindi',
            title: SHORT_TITLES.hindi,
            sections: [
              { sectionId: 'hindi', title: { en: 'Language I: Hindi', hi: 'भाषा-I: हिंदी' } },
              { sectionId: 'english', title: { en: 'Language II: English', hi: 'भाषा-II: अंग्रेज़ी' } },
            ],
          },
          {
            id: 'english',
            title: SHORT_TITLES.english,
            sections: [
              { sectionId: 'english', title: { en: 'Language I: English', hi: 'भाषा-I: अंग्रेज़ी' } },
              { sectionId: 'hindi', title: { en: 'Language II: Hindi', hi: 'भाषा-II: हिंदी' } },
            ],
          },
        ],
      },
    ],
    sections: [
      {
        id: 'child-development',
        title: { en: 'Child Development and Pedagogy', hi: 'बाल विकास व शिक्षाशास्त्र' },
        shortTitle: { en: 'Pedagogy', hi: 'बाल विकास' },
        questionCount: 30,
        marksCorrect: '1',
        marksWrong: '0',
        timingGroupIndex: 0,
        sources: createMix({ 'child-development': 15, 'inclusive-education': 5, learning: 10 }),
        isOrderedBySource: true,
      },
      {
        id: 'maths',
        title: { en: 'Mathematics', hi: 'गणित' },
        shortTitle: SHORT_TITLES.maths,
        questionCount: 30,
        marksCorrect: '1',
        marksWrong: '0',
        timingGroupIndex: 0,
        sources: createMix({ measurement: 15, 'maths-pedagogy': 15 }),
        isOrderedBySource: true,
      },
      {
        id: 'environment',
        title: { en: 'Environmental Studies', hi: 'पर्यावरण अध्ययन' },
        shortTitle: { en: 'EVS', hi: 'पर्यावरण' },
        questionCount: 30,
        marksCorrect: '1',
        marksWrong: '0',
        timingGroupIndex: 0,
        sources: createMix({ environment: 15, 'evs-pedagogy': 15 }),
        isOrderedBySource: true,
      },
      {
        id: 'hindi',
        title: { en: 'Hindi', hi: 'हिंदी' },
        shortTitle: SHORT_TITLES.hindi,
        questionCount: 30,
        marksCorrect: '1',
        marksWrong: '0',
        timingGroupIndex: 0,
        sources: createMix({ 'hindi-comprehension': 15, 'hindi-pedagogy': 15 }),
        isOrderedBySource: true,
      },
      {
        id: 'english',
        title: { en: 'English', hi: 'अंग्रेज़ी' },
        shortTitle: SHORT_TITLES.english,
        questionCount: 30,
        marksCorrect: '1',
        marksWrong: '0',
        timingGroupIndex: 0,
        sources: createMix({ 'english-comprehension': 15, 'english-pedagogy': 15 }),
        isOrderedBySource: true,
      },
    ],
  },
};
