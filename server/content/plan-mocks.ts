import { range } from 'es-toolkit';
import type { BilingualText } from '../src/common/localized-text.js';
import { selectMockQuestions, type MockCandidate } from '../src/mocks/select-mock-questions.js';
import type { ContentChapter } from './content-types.js';
import type { ExamDefinition } from './exams/exam-definition.js';

export const PUBLISHED_MOCK_COUNT = 6;

export interface ContentMock {
  id: string;
  examId: string;
  title: BilingualText;
  /** A draft is for a live exam, and its questions are reserved. */
  status: 'draft' | 'published';
  /** Question ids by section id. */
  questionIds: Record<string, string[]>;
}

type Candidate = MockCandidate & { isReserved: boolean };

/** Selects the questions of every seeded mock. The result depends only on the arguments. */
export function planMocks(exams: ExamDefinition[], chapters: ContentChapter[]): ContentMock[] {
  const candidates: Candidate[] = chapters.flatMap((chapter) =>
    chapter.questions.map(({ id, topicId, level, groupId, problemTypeId, isReserved }) => ({
      id,
      chapterId: chapter.id,
      topicId,
      level,
      groupId,
      problemTypeId,
      isReserved,
      useCount: 0,
    })),
  );
  const reservedPool = new Set(candidates.filter((question) => question.isReserved));
  const liveMocks = exams
    .filter((exam) => exam.hasLiveMock)
    .map((exam) =>
      takeMock(exam, reservedPool, {
        id: `${exam.id}-live-1`,
        title: { en: `${exam.shortName} Live 1`, hi: `${exam.shortName} लाइव 1` },
        status: 'draft',
      }),
    );
  // Reserved candidates that no live mock took join the general bank.
  const available = candidates.filter((item) => !item.isReserved || reservedPool.has(item));
  const publishedMocks = exams.flatMap((exam) => {
    const examPool = new Set(available);
    return range(1, PUBLISHED_MOCK_COUNT + 1).map((ordinal) =>
      takeMock(exam, examPool, {
        id: `${exam.id}-mock-${ordinal}`,
        title: { en: `${exam.shortName} Mock ${ordinal}`, hi: `${exam.shortName} मॉक ${ordinal}` },
        status: 'published',
      }),
    );
  });
  return [...publishedMocks, ...liveMocks];
}

/** Selects a mock from `pool` and removes its questions from `pool`. */
function takeMock(
  exam: ExamDefinition,
  pool: Set<Candidate>,
  mock: Pick<ContentMock, 'id' | 'title' | 'status'>,
): ContentMock {
  const questionIds = selectMockQuestions(exam.pattern, [...pool], mock.id);
  const takenIds = new Set(Object.values(questionIds).flat());
  for (const candidate of pool) {
    if (!takenIds.has(candidate.id)) continue;
    candidate.useCount++;
    pool.delete(candidate);
  }
  return { ...mock, examId: exam.id, questionIds };
}
