import type { TFunction } from 'i18next';
import type { LevelProgress, PracticeChapter } from '@/src/lib/api/api';
import { formatPercent } from '@/src/lib/i18n/format';

/** Rounds down, so that 69.6% is not shown as the 70% that unlocks a level. */
export function formatLevelAccuracy({ accuracy }: LevelProgress): string {
  return formatPercent(Math.floor(accuracy));
}

export function isChapterStarted({ levels }: PracticeChapter): boolean {
  return levels.some((level) => level.answered > 0);
}

/** Returns one line that names what the next level of `chapter` still needs. */
export function formatChapterStatus(
  t: TFunction,
  chapter: PracticeChapter,
  hasUnfinishedSet: boolean,
): string {
  const { nextUnlock, levels } = chapter;
  if (!nextUnlock) {
    return t(levels.every(({ passed }) => passed) ? 'practice.allCleared' : 'practice.allUnlocked');
  }
  if (!isChapterStarted(chapter)) {
    return t(hasUnfinishedSet ? 'practice.setInProgress' : 'practice.notStarted');
  }
  const level = t(`common.levels.${nextUnlock.level}`);
  return nextUnlock.missingAnswerCount > 0
    ? t('practice.needsAnswers', { level, count: nextUnlock.missingAnswerCount })
    : t('practice.needsAccuracy', { level, percent: formatPercent(nextUnlock.requiredAccuracy) });
}
