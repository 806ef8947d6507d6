import type { CreateReportRequest, Report } from '@/src/lib/api/generated-endpoints';
import { callApi, completeAttempt, getAnswerKeys, type AnswerKey, type TestUser } from './backend';

type TakenQuestion = AnswerKey & { attemptId: string };

/** Completes the mock and returns its first question. See `getChosenIndexes` for `outcomes`. */
export async function takeMock(
  user: TestUser,
  mockId: string,
  outcomes = 'w',
): Promise<TakenQuestion> {
  const attempt = await completeAttempt(user, { kind: 'mock', refId: mockId }, outcomes);
  const [key] = await getAnswerKeys(attempt.id);
  if (!key) throw new Error(`Mock ${mockId} has no question.`);
  return { ...key, attemptId: attempt.id };
}

/** Completes the mock and reports its first question. `stem` is the English text, if there is one. */
export async function reportQuestion(
  user: TestUser,
  mockId: string,
  values: Partial<CreateReportRequest> = {},
): Promise<TakenQuestion & { stem: string }> {
  const question = await takeMock(user, mockId);
  const { stem } = await callApi<Report>(user, 'POST', '/reports', {
    questionId: question.questionId,
    reason: 'wrong_answer',
    ...values,
  });
  return { ...question, stem: stem.en ?? stem.hi ?? '' };
}
