import type { ContentChapter } from './content-types.js';
import type { ExamDefinition } from './exams/exam-definition.js';
import { EXAMS } from './exams/index.js';
import { loadChapters } from './load-chapters.js';
import { planMocks, type ContentMock } from './plan-mocks.js';
import { SUBJECTS, type ContentSubject } from './subjects.js';

export interface ContentBank {
  subjects: ContentSubject[];
  chapters: ContentChapter[];
  exams: ExamDefinition[];
  mocks: ContentMock[];
}

export async function loadBank(): Promise<ContentBank> {
  const chapters = await loadChapters();
  return { subjects: SUBJECTS, chapters, exams: EXAMS, mocks: planMocks(EXAMS, chapters) };
}
