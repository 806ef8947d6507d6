import type {
  Outcome,
  Result,
  ResultPage,
  ResultSummary,
  ScoredResult,
  SolutionList,
} from '@/src/lib/api/generated-endpoints';
import { createPage } from '../create-page';
import { FakeApiError, type FakeAttempt, type RouteContext, type Routes } from '../fake-api-types';
import { createSolvedQuestion, SCORE_FIGURES } from '../fixtures';
import { applyLiveStage } from '../live-exams';
import { getAttemptState, getOwnAttempt, getPaper } from './attempt-routes';

/** The outcomes of the first questions of every attempt; the others are skipped. */
const OUTCOMES: Outcome[] = ['correct', 'wrong', 'correct', 'wrong', 'correct', 'correct'];
const ANSWERS_BY_OUTCOME = {
  correct: { chosenIndex: 0, score: 2 },
  wrong: { chosenIndex: 1, score: -0.5 },
  skipped: { chosenIndex: null, score: 0 },
};

function getFinishedAttempt(context: RouteContext<unknown>): FakeAttempt {
  const attempt = getOwnAttempt(context);
  if (getAttemptState(attempt, context.nowMs) === 'in_progress') {
    throw new FakeApiError(409, 'attempt_in_progress');
  }
  return attempt;
}

function createSummary(attempt: FakeAttempt, nowMs: number): ResultSummary {
  const { questionCount, durationMin } = getPaper(attempt.kind);
  return {
    ...attempt,
    ...SCORE_FIGURES,
    state: getAttemptState(attempt, nowMs),
    questionCount,
    durationMin,
    submittedAt: attempt.startedAt,
    timeUsedMs: 600_000,
  };
}

export const resultRoutes: Routes = {
  'GET /results': ({ state, getProfile, nowMs, query }): ResultPage => {
    const { userId } = getProfile();
    const summaries = [...state.attempts.values()]
      .filter((attempt) => attempt.userId === userId)
      .map((attempt) => createSummary(attempt, nowMs));
    return createPage(
      summaries.filter((summary) => summary.state !== 'in_progress').reverse(),
      query,
    );
  },

  'GET /results/:id': (context): Result => {
    const attempt = getFinishedAttempt(context);
    const result: ScoredResult = {
      ...createSummary(attempt, context.nowMs),
      status: 'scored',
      sections: getPaper(attempt.kind).sections.map((section) => ({
        ...section,
        ...SCORE_FIGURES,
        timeSpentMs: 150_000,
      })),
      comparison: null,
      insight: { quickWrongCount: 1, quickAnswerSeconds: 15, costliestTopics: [] },
      unlockedLevel: null,
      rankingAt: null,
      rank: null,
      percentile: null,
      participantCount: null,
      distribution: [],
    };
    return attempt.kind === 'live' ? applyLiveStage(result, attempt, context) : result;
  },

  'GET /results/:id/solutions': (context): SolutionList => {
    const { sections, questions } = getPaper(getFinishedAttempt(context).kind);
    const items = questions.map((question, questionIndex) => {
      const outcome = OUTCOMES[questionIndex] ?? 'skipped';
      return {
        question: createSolvedQuestion(question, questionIndex),
        questionIndex,
        sectionIndex: question.sectionIndex,
        outcome,
        ...ANSWERS_BY_OUTCOME[outcome],
        timeSpentMs: 48_000,
        isCorrected: false,
        isBookmarked: context.state.bookmarkTimesByQuestionId.has(question.id),
      };
    });
    return { sections, items };
  },
};
