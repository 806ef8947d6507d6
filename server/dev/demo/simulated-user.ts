import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Random } from 'random-js';
import type { StartAttemptRequest } from '../../src/attempts/attempts.schemas.js';
import { createSeededRandom } from '../../src/common/seeded-random.js';
import { SECOND_MS } from '../../src/common/time.js';
import type { Database } from '../../src/database/database.js';
import type { User } from '../../src/database/schema/accounts.js';
import { OPTION_COUNT } from '../../src/questions/question-content.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import { listAnswerKeys } from '../answer-keys.js';
import { signInTestUser } from '../test-users.js';

const SKIP_PROBABILITY = 0.12;
const MEAN_ANSWER_TIME_MS = 30 * SECOND_MS;

/** An API instance with a stopped clock of its own, which a simulation moves through the past. */
export interface Simulation {
  app: NestFastifyApplication;
  database: Database;
  clock: AdjustableClock;
}

export interface SimulatedAttempt {
  id: string;
  wrongQuestionIds: string[];
  durationMs: number;
}

/** Takes tests through the real routes, so demo data obeys every rule. */
export class SimulatedUser {
  private constructor(
    private readonly simulation: Simulation,
    private readonly token: string,
    private readonly random: Random,
  ) {}

  static async signIn(simulation: Simulation, values: Partial<User>): Promise<SimulatedUser> {
    const { email, token } = await signInTestUser(
      simulation.database,
      values,
      simulation.clock.now(),
    );
    return new SimulatedUser(simulation, token, createSeededRandom(email));
  }

  /** Starts an attempt and saves answers that are correct with probability `accuracy`. */
  async answerTest(request: StartAttemptRequest, accuracy: number): Promise<SimulatedAttempt> {
    const { id } = JSON.parse(await this.send('POST', '/attempts', request)) as { id: string };
    const keys = await listAnswerKeys(this.simulation.database, id);
    const picks = keys
      .filter(() => !this.random.bool(SKIP_PROBABILITY))
      .map((key) => ({ ...key, difficulty: getDifficulty(key.questionId) }))
      .map((key) => ({ ...key, isCorrect: this.random.bool(accuracy ** key.difficulty) }));
    const answers = picks.map(({ questionId, correctIndex, isCorrect, difficulty }, index) => ({
      questionId,
      chosenIndex:
        ((correctIndex ?? 0) + (isCorrect ? 0 : this.random.integer(1, 3))) % OPTION_COUNT,
      markedForReview: false,
      clientSeq: index + 1,
      answeredAt: this.simulation.clock.now(),
      timeSpentMs: Math.round(MEAN_ANSWER_TIME_MS * difficulty * this.random.real(0.2, 1.8)),
    }));
    await this.send('PUT', `/attempts/${id}/answers`, { answers });
    return {
      id,
      wrongQuestionIds: picks.filter((pick) => !pick.isCorrect).map((pick) => pick.questionId),
      durationMs: keys.length * MEAN_ANSWER_TIME_MS,
    };
  }

  async takeTest(request: StartAttemptRequest, accuracy: number): Promise<SimulatedAttempt> {
    const attempt = await this.answerTest(request, accuracy);
    this.simulation.clock.advance(attempt.durationMs);
    await this.send('POST', `/attempts/${attempt.id}/submit`);
    return attempt;
  }

  async send(method: 'POST' | 'PUT', url: string, payload?: object): Promise<string> {
    const headers = { authorization: `Bearer ${this.token}` };
    const { statusCode, body } = await this.simulation.app.inject({
      method,
      url,
      payload,
      headers,
    });
    if (statusCode >= 300) throw new Error(`${method} ${url} returned ${statusCode}: ${body}`);
    return body;
  }
}

/** A factor around 1 that is equal within a chapter, so simulated users have weak topics. */
function getDifficulty(questionId: string): number {
  const [chapterPrefix] = questionId.split('-');
  return createSeededRandom(chapterPrefix).real(0.3, 1.9);
}
