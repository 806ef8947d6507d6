import { expect } from 'vitest';

export class ApiClient {
  userId;
  email;
  token;
  #server;
  #clientSeq = 0;

  constructor(server, user = {}) {
    this.#server = server;
    Object.assign(this, user);
  }

  /** Returns `{ status, body, headers, rawBody }` whatever the status. */
  async send(method, url, payload?, headers = {}) {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const response = await this.#server.app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson =
      response.headers['content-type']?.includes('json') && !response.headers['content-encoding'];
    return {
      status: response.statusCode,
      body: isJson ? response.json() : undefined,
      headers: response.headers,
      rawBody: response.rawPayload,
    };
  }

  /** Returns the body of a request that must succeed. */
  async call(method, url, payload?) {
    const { status, body } = await this.send(method, url, payload);
    expect(status, `${method} ${url}: ${status >= 300 && JSON.stringify(body)}`).toBeLessThan(300);
    return body;
  }

  /** Returns `"<status> <code>"`, for asserting on a refusal. */
  async getError(method, url, payload?) {
    const { status, body } = await this.send(method, url, payload);
    return `${status} ${body?.code}`;
  }

  get(url) {
    return this.call('GET', url);
  }

  /** Starts an attempt, and adds `keys`: the `{ questionId, correctIndex }` of its questions. */
  async startAttempt(kind, refId, fields = {}) {
    const attempt = await this.call('POST', '/attempts', { kind, refId, ...fields });
    const keys = await this.#server.query(
      `select question_id as "questionId", correct_index as "correctIndex"
       from snapshot_questions join attempts using (snapshot_id)
       where attempts.id = $1 order by question_index`,
      [attempt.id],
    );
    return { ...attempt, keys };
  }

  /** Returns a correct answer to one question, given now, unless `fields` says otherwise. */
  createAnswer(attempt, questionIndex, fields = {}) {
    const { questionId, correctIndex } = attempt.keys[questionIndex];
    return {
      questionId,
      chosenIndex: correctIndex,
      markedForReview: false,
      clientSeq: ++this.#clientSeq,
      answeredAt: this.#server.clock.now().toISOString(),
      timeSpentMs: 30_000,
      ...fields,
    };
  }

  /** `outcomes` has one character per question: `c` correct, `w` wrong, `-` skipped. */
  createAnswers(attempt, outcomes, fields = {}) {
    return outcomes.split('').flatMap((outcome, index) => {
      if (outcome === '-') return [];
      const chosenIndex = (attempt.keys[index].correctIndex + (outcome === 'c' ? 0 : 1)) % 4;
      return [this.createAnswer(attempt, index, { chosenIndex, ...fields })];
    });
  }

  saveAnswers(attempt, answers) {
    return this.call('PUT', `/attempts/${attempt.id}/answers`, { answers });
  }

  saveOutcomes(attempt, outcomes, fields = {}) {
    return this.saveAnswers(attempt, this.createAnswers(attempt, outcomes, fields));
  }

  submit(attempt) {
    return this.call('POST', `/attempts/${attempt.id}/submit`);
  }

  getResult(attempt) {
    return this.get(`/results/${attempt.id}`);
  }

  /** Starts, answers and submits an attempt, and returns its result with `keys`. */
  async takeTest(kind, refId, outcomes, fields = {}) {
    const attempt = await this.startAttempt(kind, refId, fields);
    if (/[cw]/.test(outcomes)) await this.saveOutcomes(attempt, outcomes);
    await this.submit(attempt);
    return { ...(await this.getResult(attempt)), keys: attempt.keys };
  }
}
