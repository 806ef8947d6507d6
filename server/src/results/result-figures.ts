import { groupBy, orderBy, sumBy } from 'es-toolkit';
import type { AttemptWithSnapshot } from '../attempts/attempts.repository.js';
import { computePercent } from '../common/percent.js';
import { SECOND_MS } from '../common/time.js';
import type { TestSnapshot } from '../database/schema/attempts.js';
import { convertToScore } from '../exams/marks.js';
import { createOutlineView } from '../exams/outline-view.js';
import type { GradedQuestion } from './results.repository.js';
import type {
  FinishedAttempt,
  ResultInsight,
  ResultSummary,
  ScoreFigures,
  SectionResult,
} from './results.schemas.js';

const QUICK_ANSWER_SECONDS = 15;
const COSTLIEST_TOPIC_COUNT = 3;

interface ScoreTotals {
  questionCount: number;
  correctCount: number;
  wrongCount: number;
  scoreUnits: number;
  negativeUnits: number;
  maxScoreUnits: number;
}

function createScoreFigures(totals: ScoreTotals, marksScale: number): ScoreFigures {
  const answeredCount = totals.correctCount + totals.wrongCount;
  return {
    score: convertToScore(totals.scoreUnits, marksScale),
    maxScore: convertToScore(totals.maxScoreUnits, marksScale),
    correct: totals.correctCount,
    wrong: totals.wrongCount,
    skipped: totals.questionCount - answeredCount,
    negativeLost: convertToScore(totals.negativeUnits, marksScale),
    accuracy: computePercent(totals.correctCount, answeredCount),
  };
}

export function createFinishedAttempt(attempt: AttemptWithSnapshot): FinishedAttempt {
  const submittedAt = attempt.submittedAt ?? attempt.deadline ?? attempt.startedAt;
  return {
    ...attempt,
    ...createOutlineView(attempt.snapshot.outline),
    title: attempt.snapshot.title,
    submittedAt,
    timeUsedMs: submittedAt.getTime() - attempt.startedAt.getTime(),
  };
}

export function createResultSummary(attempt: AttemptWithSnapshot): ResultSummary {
  const finished = createFinishedAttempt(attempt);
  const { maxScoreUnits, marksScale } = attempt.snapshot;
  const { questionCount } = finished;
  const totals = { ...attempt, scoreUnits: attempt.scoreUnits ?? 0, questionCount, maxScoreUnits };
  return { ...finished, ...createScoreFigures(totals, marksScale) };
}

export function createSectionResults(
  { outline, marksScale }: TestSnapshot,
  gradedQuestions: GradedQuestion[],
): SectionResult[] {
  return outline.sections.map(({ id, title, shortTitle }, sectionIndex) => {
    const rows = gradedQuestions.filter((row) => row.sectionIndex === sectionIndex);
    const wrongRows = rows.filter((row) => row.outcome === 'wrong');
    const totals = {
      questionCount: rows.length,
      correctCount: rows.filter((row) => row.outcome === 'correct').length,
      wrongCount: wrongRows.length,
      scoreUnits: sumBy(rows, (row) => row.scoreUnits),
      negativeUnits: -sumBy(wrongRows, (row) => row.scoreUnits),
      maxScoreUnits: sumBy(rows, (row) => row.correctUnits),
    };
    const timeSpentMs = sumBy(rows, (row) => row.timeSpentMs);
    return { id, title, shortTitle, timeSpentMs, ...createScoreFigures(totals, marksScale) };
  });
}

export function createInsight(
  gradedQuestions: GradedQuestion[],
  marksScale: number,
): ResultInsight {
  const wrongRows = gradedQuestions.filter((row) => row.outcome === 'wrong');
  const topicLosses = Object.values(groupBy(wrongRows, (row) => row.topicId)).map((rows) => ({
    topicId: rows[0].topicId,
    chapterId: rows[0].chapterId,
    title: rows[0].topicTitle,
    marksLost: convertToScore(
      sumBy(rows, (row) => row.correctUnits - row.scoreUnits),
      marksScale,
    ),
  }));
  return {
    quickAnswerSeconds: QUICK_ANSWER_SECONDS,
    quickWrongCount: wrongRows.filter((row) => row.timeSpentMs < QUICK_ANSWER_SECONDS * SECOND_MS)
      .length,
    costliestTopics: orderBy(topicLosses, ['marksLost'], ['desc']).slice(0, COSTLIEST_TOPIC_COUNT),
  };
}
