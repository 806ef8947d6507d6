import { sumBy } from 'es-toolkit';
import type { AttemptWithSnapshot } from '../attempts/attempts.repository.js';
import { computePercent } from '../common/percent.js';
import type { TestSnapshot } from '../database/schema/attempts.js';
import { convertToScore } from '../exams/marks.js';
import { createOutlineView } from '../exams/outline-view.js';
import {
  QUICK_ANSWER_SECONDS,
  type ResultBreakdown,
  type ScoreTotals,
} from './result-breakdown.repository.js';
import type {
  FinishedAttempt,
  ResultInsight,
  ResultSummary,
  ScoreFigures,
  SectionResult,
} from './results.schemas.js';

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
  { sections }: ResultBreakdown,
): SectionResult[] {
  return outline.sections.map(({ id, title, shortTitle }, sectionIndex) => {
    const totals = sections[sectionIndex];
    const { timeSpentMs } = totals;
    return { id, title, shortTitle, timeSpentMs, ...createScoreFigures(totals, marksScale) };
  });
}

export function createInsight(
  { sections, costliestTopics }: ResultBreakdown,
  marksScale: number,
): ResultInsight {
  return {
    quickAnswerSeconds: QUICK_ANSWER_SECONDS,
    quickWrongCount: sumBy(sections, (section) => section.quickWrongCount),
    costliestTopics: costliestTopics.map(({ lostUnits, ...topic }) => ({
      ...topic,
      marksLost: convertToScore(lostUnits, marksScale),
    })),
  };
}
