import { computePercent } from '../common/percent.js';
import { LEVELS, type Level } from '../questions/question-content.js';
import type { LevelProgress, NextUnlock } from './practice.schemas.js';

const REQUIRED_ANSWER_COUNT = 20;
const REQUIRED_ACCURACY = 70;

/** The totals of a user's finished practice sets at one level of one chapter. */
export interface LevelTotals {
  chapterId: string;
  level: Level | null;
  answered: number;
  correct: number;
  /** Whether one of these sets unlocked the next level. */
  hasUnlockedNext: boolean;
}

export function meetsUnlockRule({
  answered,
  correct,
}: Pick<LevelTotals, 'answered' | 'correct'>): boolean {
  return answered >= REQUIRED_ANSWER_COUNT && correct * 100 >= REQUIRED_ACCURACY * answered;
}

/** Returns the four levels of a chapter from that chapter's totals. */
export function createLevelProgress(chapterTotals: LevelTotals[]): LevelProgress[] {
  const totalsByLevel = LEVELS.map((level) => chapterTotals.find((row) => row.level === level));
  return LEVELS.map((level, index) => {
    const { answered = 0, correct = 0, hasUnlockedNext = false } = totalsByLevel[index] ?? {};
    return {
      level,
      answered,
      correct,
      accuracy: computePercent(correct, answered),
      unlocked: index === 0 || (totalsByLevel[index - 1]?.hasUnlockedNext ?? false),
      passed: hasUnlockedNext || meetsUnlockRule({ answered, correct }),
    };
  });
}

/** Returns what the first locked level still needs, or null when all levels are unlocked. */
export function findNextUnlock(levels: LevelProgress[]): NextUnlock | null {
  const lockedIndex = levels.findIndex((level) => !level.unlocked);
  if (lockedIndex === -1) return null;
  const { level: fromLevel, answered, correct, accuracy } = levels[lockedIndex - 1];
  // The least n with (correct + n) ÷ (answered + n) at the required accuracy.
  const missingCorrectCount = Math.ceil(
    (REQUIRED_ACCURACY * answered - 100 * correct) / (100 - REQUIRED_ACCURACY),
  );
  return {
    level: levels[lockedIndex].level,
    fromLevel,
    requiredAnswerCount: REQUIRED_ANSWER_COUNT,
    requiredAccuracy: REQUIRED_ACCURACY,
    missingAnswerCount: Math.max(REQUIRED_ANSWER_COUNT - answered, 0),
    missingCorrectCount: Math.max(missingCorrectCount, 0),
    progress:
      Math.min(answered / REQUIRED_ANSWER_COUNT, 1) * Math.min(accuracy / REQUIRED_ACCURACY, 1),
  };
}
