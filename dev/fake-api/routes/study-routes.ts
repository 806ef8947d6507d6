import type {
  Analysis,
  BookmarkPage,
  DailyTest,
  PracticeCatalog,
} from '@/src/lib/api/generated-endpoints';
import { DAY_MS, IST_OFFSET_MS } from '@/src/lib/i18n/format';
import { createPage } from '../create-page';
import type { RouteContext, Routes } from '../fake-api-types';
import { createSolvedQuestion, SCORE_FIGURES, TIMED_PAPER, UNTIMED_PAPER } from '../fixtures';
import { PERCENTAGE_TITLE, PRACTICE_CATALOG } from '../study-fixtures';

function getDailyTest({ state, nowMs, getProfile }: RouteContext<unknown>): DailyTest {
  const { userId } = getProfile();
  const date = new Date(nowMs + IST_OFFSET_MS).toISOString().slice(0, 10);
  const attempt = [...state.attempts.values()].find(
    (candidate) => candidate.userId === userId && candidate.refId === date,
  );
  const isDone = attempt?.state === 'submitted';
  return {
    date,
    expiresAt: new Date(Date.parse(date) + DAY_MS - IST_OFFSET_MS).toISOString(),
    state: isDone ? 'done' : attempt ? 'in_progress' : 'not_started',
    attemptId: attempt?.id ?? null,
    questionCount: UNTIMED_PAPER.questionCount,
    correctCount: isDone ? SCORE_FIGURES.correct : null,
    isMixed: false,
    topicTitles: [PERCENTAGE_TITLE],
    streakDayCount: isDone ? 3 : 2,
  };
}

function listBookmarks({ state, query }: RouteContext<unknown>): BookmarkPage {
  const bookmarks = TIMED_PAPER.questions
    .flatMap((question, index) => {
      const createdAt = state.bookmarkTimesByQuestionId.get(question.id);
      return createdAt ? [{ question: createSolvedQuestion(question, index), createdAt }] : [];
    })
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  const filterBySubject = (subjectId: string | null): typeof bookmarks =>
    bookmarks.filter(({ question }) => subjectId === null || question.subjectId === subjectId);
  return {
    ...createPage(filterBySubject(query.get('subjectId')), query),
    subjects: PRACTICE_CATALOG.subjects
      .map(({ id, title }) => ({ id, title, bookmarkCount: filterBySubject(id).length }))
      .filter(({ bookmarkCount }) => bookmarkCount > 0),
  };
}

export const studyRoutes: Routes = {
  'GET /practice': (): PracticeCatalog => PRACTICE_CATALOG,
  'GET /analysis': ({ state }): Analysis => state.analysis,
  'GET /daily-test': getDailyTest,
  'GET /bookmarks': listBookmarks,

  'PUT /bookmarks/:id': ({ state, id, query, nowMs }): void => {
    state.bookmarkTimesByQuestionId.set(
      id,
      query.get('createdAt') ?? new Date(nowMs).toISOString(),
    );
  },

  'DELETE /bookmarks/:id': ({ state, id }): void => {
    state.bookmarkTimesByQuestionId.delete(id);
  },
};
