import { getUserKeyPrefix, readJson, readJsonByPrefix } from '@/src/lib/storage/json-storage';
import type { AppThunk } from '@/src/lib/store/store-types';
import { attemptsRestored, type AttemptsState } from './attempts-slice';
import type { AttemptHeader, AttemptProgress, LocalAnswer, LocalAttempt } from './local-attempt';

// One key per answer keeps the write after a selection to a few hundred bytes.

function getAttemptKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}attempt/`;
}

function getDiscardedCountsKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}discardedCounts`;
}

export function getAttemptEntries(userId: string, state: AttemptsState): [string, unknown][] {
  const entries: [string, unknown][] = [[getDiscardedCountsKey(userId), state.discardedCounts]];
  for (const { header, progress, answers } of Object.values(state.byId)) {
    const prefix = `${getAttemptKeyPrefix(userId)}${header.id}/`;
    entries.push([`${prefix}header`, header], [`${prefix}progress`, progress]);
    for (const answer of Object.values(answers)) {
      entries.push([`${prefix}answer/${answer.questionId}`, answer]);
    }
  }
  return entries;
}

export function restoreAttempts(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [values, discardedCounts = {}] = await Promise.all([
      readJsonByPrefix(getAttemptKeyPrefix(userId)),
      readJson<Record<string, number>>(getDiscardedCountsKey(userId)),
    ]);
    const byId: Record<string, LocalAttempt> = {};
    for (const [key, value] of values) {
      const [attemptId = '', part, questionId = ''] = key.split('/');
      const header = values.get(`${attemptId}/header`) as AttemptHeader | undefined;
      const progress = values.get(`${attemptId}/progress`) as AttemptProgress | undefined;
      if (header && progress) {
        const attempt = (byId[attemptId] ??= { header, progress, answers: {} });
        if (part === 'answer') attempt.answers[questionId] = value as LocalAnswer;
      }
    }
    dispatch(attemptsRestored({ byId, discardedCounts }));
  };
}
