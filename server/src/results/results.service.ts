import { Injectable } from '@nestjs/common';
import { AttemptLoader } from '../attempts/attempt-loader.js';
import { getAttemptState } from '../attempts/attempt-timing.js';
import {
  countAnsweredQuestions,
  type AttemptWithSnapshot,
} from '../attempts/attempts.repository.js';
import { Batcher, createLookupBatcher } from '../common/batcher.js';
import { Clock } from '../common/clock.js';
import { createPage, type PageQuery } from '../common/pagination.js';
import type { Database } from '../database/database.js';
import { InjectDatabase } from '../database/database.module.js';
import { convertToScore } from '../exams/marks.js';
import { requireFound } from '../http/api-error.js';
import { getRankingTime } from '../live/live-schedule.js';
import { listPublishedRankings } from '../live/rankings.repository.js';
import { mapOptionIndex } from '../questions/option-mapping.js';
import { createSolvedQuestion } from '../questions/solved-question.js';
import { scoreDueAttemptsById, scoreDueAttemptsOfUser } from '../scoring/scoring.repository.js';
import { getSnapshot } from '../snapshots/snapshots.repository.js';
import { listResultBreakdowns } from './result-breakdown.repository.js';
import {
  createFinishedAttempt,
  createInsight,
  createResultSummary,
  createSectionResults,
} from './result-figures.js';
import {
  findMockComparison,
  listScoredAttempts,
  listSolutionRows,
  type SolutionRow,
} from './results.repository.js';
import type {
  Result,
  ResultPage,
  ScoredResult,
  Solution,
  SolutionList,
} from './results.schemas.js';
import { requireFinished, sealAttempt } from './seal-attempt.js';

@Injectable()
export class ResultsService {
  // Every participant of a live exam requests a result at the same time, so each step is batched.
  private readonly scoringBatcher = new Batcher<string, void>(async (attemptIds) => {
    await scoreDueAttemptsById(this.database, attemptIds, this.clock.now());
    return attemptIds.map(() => undefined);
  });
  private readonly answeredCountBatcher = createLookupBatcher(
    (attemptIds) => countAnsweredQuestions(this.database, attemptIds),
    (row) => row.attemptId,
  );
  private readonly breakdownBatcher = createLookupBatcher(
    (attemptIds) => listResultBreakdowns(this.database, attemptIds),
    (row) => row.attemptId,
  );
  private readonly rankingBatcher = createLookupBatcher(
    (attemptIds) => listPublishedRankings(this.database, attemptIds),
    (row) => row.attemptId,
  );

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly attemptLoader: AttemptLoader,
  ) {}

  async listResults(userId: string, query: PageQuery): Promise<ResultPage> {
    await scoreDueAttemptsOfUser(this.database, userId, this.clock.now());
    const summaries = (await listScoredAttempts(this.database, userId, query)).map(
      createResultSummary,
    );
    return createPage(summaries, query, (summary) => [summary.submittedAt, summary.id]);
  }

  async getResult(userId: string, attemptId: string): Promise<Result> {
    const now = this.clock.now();
    let attempt = await this.attemptLoader.getOwnAttempt(userId, attemptId);
    if (attempt.dueAt && attempt.dueAt <= now) {
      await this.scoringBatcher.run(attempt.id);
      attempt = await this.attemptLoader.getOwnAttempt(userId, attemptId);
    }
    requireFinished(attempt, now);
    const { scoreUnits, deadline, dueAt } = attempt;
    if (scoreUnits !== null || !deadline || !dueAt) return this.createScoredResult(attempt);

    const answers = await this.answeredCountBatcher.run(attempt.id);
    return {
      ...createFinishedAttempt(attempt),
      status: 'pending',
      state: getAttemptState(attempt, now),
      answeredCount: answers?.answeredCount ?? 0,
      scoreAvailableAt: dueAt,
      rankingAt: getRankingTime(deadline),
    };
  }

  async listSolutions(userId: string, attemptId: string): Promise<SolutionList> {
    const attempt = await this.database.transaction((transaction) =>
      sealAttempt(transaction, userId, attemptId, this.clock.now()),
    );
    const { outline, marksScale } = await getSnapshot(this.database, attempt.snapshotId);
    const rows = await listSolutionRows(this.database, attempt);
    return {
      sections: outline.sections,
      items: rows.map((row) => createSolution(row, marksScale)),
    };
  }

  private async createScoredResult(attempt: AttemptWithSnapshot): Promise<ScoredResult> {
    const { id, kind, refId, deadline, snapshot } = attempt;
    const [breakdown, mockComparison, ranking] = await Promise.all([
      this.breakdownBatcher.run(id).then((row) => requireFound(row, 'attempt', id)),
      kind === 'mock' ? findMockComparison(this.database, refId) : null,
      attempt.state === 'ranked' ? this.rankingBatcher.run(id) : undefined,
    ]);
    const summary = ranking?.summary;
    return {
      ...createResultSummary(attempt),
      status: 'scored',
      sections: createSectionResults(snapshot, breakdown),
      comparison: summary?.participantCount
        ? { ...summary, attemptCount: summary.participantCount }
        : mockComparison,
      insight: createInsight(breakdown, snapshot.marksScale),
      unlockedLevel: attempt.unlockedLevel,
      rankingAt: kind === 'live' && deadline ? getRankingTime(deadline) : null,
      rank: ranking?.rank ?? null,
      percentile: ranking?.percentile ?? null,
      participantCount: summary?.participantCount ?? null,
      distribution: summary?.distribution ?? [],
    };
  }
}

/** Shows the current version of the question with the outcome that the attempt was scored on. */
function createSolution(row: SolutionRow, marksScale: number): Solution {
  const { earlierContent, content, chosenIndex } = row;
  return {
    ...row,
    question: createSolvedQuestion(row),
    chosenIndex:
      earlierContent && chosenIndex !== null
        ? mapOptionIndex(earlierContent, content, chosenIndex)
        : chosenIndex,
    score: convertToScore(row.scoreUnits, marksScale),
    isCorrected: earlierContent !== null,
  };
}
