import type { BilingualText } from '../src/common/localized-text.js';
import type { SourceLang } from '../src/questions/question-content.js';

export interface ContentSubject {
  id: string;
  title: BilingualText;
  sourceLang: SourceLang;
}

/** In display order. */
export const SUBJECTS: ContentSubject[] = [
  { id: 'maths', title: { en: 'Maths', hi: 'गणित' }, sourceLang: 'both' },
  { id: 'reasoning', title: { en: 'Reasoning', hi: 'तर्कशक्ति' }, sourceLang: 'both' },
  { id: 'english', title: { en: 'English', hi: 'अंग्रेज़ी' }, sourceLang: 'en' },
  { id: 'gk', title: { en: 'GK', hi: 'सामान्य ज्ञान' }, sourceLang: 'both' },
  { id: 'science', title: { en: 'Science', hi: 'विज्ञान' }, sourceLang: 'both' },
  { id: 'hindi', title: { en: 'Hindi', hi: 'हिंदी' }, sourceLang: 'hi' },
  {
    id: 'pedagogy',
    title: { en: 'Child Development & Pedagogy', hi: 'बाल विकास एवं शिक्षाशास्त्र' },
    sourceLang: 'both',
  },
];
