import type {
  Attempt,
  OpenAttemptList,
  Profile,
  StartAttemptRequest,
} from '@/src/lib/api/generated-endpoints';

export interface TestUser {
  userId: string;
  email: string;
  token: string;
}

export interface AnswerKey {
  questionId: string;
  correctIndex: number;
}

export type UserValues = Partial<
  Pick<
    Profile,
    | 'email'
    | 'displayName'
    | 'targetExamIds'
    | 'language'
    | 'isEditor'
    | 'freeMocksUsed'
    | 'freeLiveUsed'
  >
>;

async function sendJson<Result>(
  method: string,
  url: string,
  body?: unknown,
  token?: string,
): Promise<Result> {
  const headers = new Headers();
  if (body !== undefined) headers.set('Content-Type', 'application/json');
  if (token) headers.set('Authorization', `Bearer ${token}`);
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Result;
}

/** Calls the API as `user`. */
export function callApi<Result>(
  user: TestUser,
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  return sendJson(method, `${process.env.E2E_API_URL}${path}`, body, user.token);
}

/** Calls a control route of the dev server. */
export function callControl<Result>(method: string, path: string, body?: unknown): Promise<Result> {
  return sendJson(method, `${process.env.E2E_CONTROL_URL}${path}`, body);
}

export function createUser(values: UserValues = {}): Promise<TestUser> {
  return callControl('POST', '/users', { targetExamIds: ['ssc-cgl'], ...values });
}

export async function getSignInCode(email: string): Promise<string> {
  return (await callControl<{ code: string }>('GET', `/mailbox/${email}`)).code;
}

/** Moves the server's clock for this and all later tests, and runs the jobs that became due. */
export async function advanceServerClock(advanceMs: number): Promise<void> {
  await callControl('POST', '/clock', { advanceMs });
}

export function getAnswerKeys(attemptId: string): Promise<AnswerKey[]> {
  return callControl('GET', `/attempts/${attemptId}/keys`);
}

export async function getOpenAttempt(user: TestUser): Promise<Attempt> {
  const { items } = await callApi<OpenAttemptList>(user, 'GET', '/attempts');
  return callApi(user, 'GET', `/attempts/${items[0]?.id}`);
}

/** `outcomes` has one character per question: c for correct, w for wrong, anything else to skip. */
export function getChosenIndexes(keys: AnswerKey[], outcomes: string): (number | null)[] {
  return keys.map(({ correctIndex }, index) => {
    if (outcomes[index] === 'c') return correctIndex;
    return outcomes[index] === 'w' ? (correctIndex + 1) % 4 : null;
  });
}

/** Starts, answers and submits an attempt through the API. See `getChosenIndexes` for `outcomes`. */
export async function completeAttempt(
  user: TestUser,
  request: StartAttemptRequest,
  outcomes: string,
): Promise<Attempt> {
  const attempt = await callApi<Attempt>(user, 'POST', '/attempts', request);
  const keys = await getAnswerKeys(attempt.id);
  const answers = getChosenIndexes(keys, outcomes).map((chosenIndex, index) => ({
    questionId: keys[index]?.questionId,
    chosenIndex,
    markedForReview: false,
    clientSeq: index + 1,
    answeredAt: attempt.startedAt,
    timeSpentMs: 8000 + (index % 7) * 8000,
  }));
  await callApi(user, 'PUT', `/attempts/${attempt.id}/answers`, { answers });
  return callApi(user, 'POST', `/attempts/${attempt.id}/submit`, {});
}
