import type { AttemptPlan, PlanContext } from '../attempts/attempt-planner.js';
import { ApiError, requireFound } from '../http/api-error.js';
import { listAvailableKeys } from '../questions/questions.repository.js';
import { recordAnswerHistory } from '../scoring/answer-history.repository.js';
import { storeUntimedSnapshot } from '../snapshots/snapshots.repository.js';
import { createLevelProgress } from './level-progress.js';
import { listLevelTotals } from './level-progress.repository.js';
import { findChapterTitle, selectPracticeQuestionIds } from './practice.repository.js';

const SET_SIZE = 10;

export async function planPracticeAttempt(context: PlanContext): Promise<AttemptPlan> {
  const { transaction, account, request, now } = context;
  const chapterId = request.refId;
  const title = requireFound(await findChapterTitle(transaction, chapterId), 'chapter', chapterId);

  const unlockedLevels = createLevelProgress(
    await listLevelTotals(transaction, account.id, chapterId),
  )
    .filter((progress) => progress.unlocked)
    .map((progress) => progress.level);
  const level = request.level ?? unlockedLevels[unlockedLevels.length - 1];
  if (!unlockedLevels.includes(level)) {
    throw new ApiError('level_locked', `Level ${level} of chapter ${chapterId} is locked`);
  }

  await recordAnswerHistory(transaction, account.id, now);
  const questionIds = await selectPracticeQuestionIds(transaction, {
    userId: account.id,
    chapterId,
    level,
    preferredTopicId: request.topicId,
    questionCount: SET_SIZE,
    seed: `${account.id}:${now.getTime()}`,
  });
  const questions = await listAvailableKeys(transaction, questionIds);
  if (questions.length === 0) {
    throw new ApiError('no_questions', `Chapter ${chapterId} has no question at level ${level}`);
  }
  const snapshotId = await storeUntimedSnapshot(transaction, title, questions);
  return { snapshotId, level, timingGroupEnds: [] };
}
