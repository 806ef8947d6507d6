import { sum, sumBy } from 'es-toolkit';
import type { ExamPattern } from '../../exams/exam-pattern.js';
import { ApiError } from '../../http/api-error.js';
import type { EditorMockRow } from './editor-mocks.repository.js';
import type { EditorMockSummary, MockFit } from './editor-mocks.schemas.js';

/** A mock fits when each section holds exactly its count. All choices of section are counted. */
export function computeMockFit(
  { sections }: ExamPattern,
  sectionCounts: Record<string, number>,
): MockFit {
  const counts = new Map(Object.entries(sectionCounts));
  const questionCount = sum([...counts.values()]);
  const expectedCount = sumBy(sections, (section) => section.questionCount);
  const usedCount = sumBy(sections, (section) =>
    Math.min(section.questionCount, counts.get(section.id) ?? 0),
  );
  return {
    fitsPattern: usedCount === expectedCount && usedCount === questionCount,
    questionCount,
    expectedCount,
    missingCount: expectedCount - usedCount,
    surplusCount: questionCount - usedCount,
  };
}

export function requireFit({ id, pattern, sectionCounts }: EditorMockRow): void {
  const { fitsPattern, missingCount, surplusCount } = computeMockFit(pattern, sectionCounts);
  if (!fitsPattern) {
    throw new ApiError(
      'mock_does_not_fit',
      `Mock ${id} has missingCount ${missingCount} and surplusCount ${surplusCount}`,
    );
  }
}

/** Whether aspirants get, or will get, a mock that differs from its pattern. */
export function isFlagged(mock: EditorMockRow): boolean {
  const isInUse = mock.status === 'published' || mock.liveExamId !== null;
  return isInUse && !computeMockFit(mock.pattern, mock.sectionCounts).fitsPattern;
}

export function createMockSummary(mock: EditorMockRow): EditorMockSummary {
  return {
    ...mock,
    ...computeMockFit(mock.pattern, mock.sectionCounts),
    isFlagged: isFlagged(mock),
  };
}
