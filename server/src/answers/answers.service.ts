import { Injectable } from '@nestjs/common';
import { Batcher } from '../common/batcher.js';
import { Clock } from '../common/clock.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { ApiError, requireFound } from '../http/api-error.js';
import { saveAnswers, type AnswerSave, type SaveOutcome } from './answers.repository.js';
import type { AnswerInput, AnswersSaved } from './answers.schemas.js';

@Injectable()
export class AnswersService {
  private readonly saveBatcher = new Batcher<AnswerSave, SaveOutcome | undefined>(async (saves) => {
    const outcomes = await saveAnswers(this.database, saves);
    const outcomesByIndex = new Map(outcomes.map((outcome) => [outcome.saveIndex, outcome]));
    return saves.map((_save, saveIndex) => outcomesByIndex.get(saveIndex));
  });

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Resolves only after the answers are committed. */
  async saveAnswers(
    userId: string,
    attemptId: string,
    answers: AnswerInput[],
  ): Promise<AnswersSaved> {
    const save = { userId, attemptId, answers, receivedAt: this.clock.now() };
    const outcome = requireFound(await this.saveBatcher.run(save), 'attempt', attemptId);
    if (outcome.hasUnknownQuestion) {
      throw new ApiError('question_not_in_attempt', `A questionId is not in attempt ${attemptId}`);
    }
    return { discardedCount: outcome.discardedCount };
  }
}
