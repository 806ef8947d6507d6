import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { questions, topics } from '../../database/schema/content.js';
import type { QuestionSource } from '../../exams/exam-pattern.js';
import type { MockCandidate } from '../../mocks/select-mock-questions.js';
import { isAvailable } from '../../questions/questions.repository.js';
import { isInSnapshot, slotColumns, type EditorMockRow } from './editor-mocks.repository.js';

/** How many units of each topic and level are sampled beyond `questionCount`, for variety. */
const SPARE_UNITS_PER_SAMPLE = 10;

export interface CandidateSample {
  sources: QuestionSource[];
  /** How many questions will be selected from the sample. */
  questionCount: number;
  /** A repeat is in another mock of the exam or, for a reserved mock, has been in any test. */
  allowsRepeats: boolean;
  /** Group ids, and ids of questions without a group, that must not enter the sample. */
  excludedUnitIds: string[];
  seed: string;
}

/** Matches the questions of `sources` that may enter `mock`. A reserved mock shares none. */
export function matchCandidates(mock: EditorMockRow, sources: QuestionSource[]): SQL {
  const isInSources = or(
    ...sources.map(({ chapterIds, topicIds }) =>
      and(inArray(topics.chapterId, chapterIds), topicIds && inArray(topics.id, topicIds)),
    ),
  );
  // `not in` hashes the mock's questions. With `not exists`, PostgreSQL estimates one row for a new
  // mock and compares every candidate with each of its questions.
  const isUnused = mock.isReserved
    ? sql`not exists (select from mock_questions where question_id = questions.id)`
    : sql`${questions.id} not in (select question_id from mock_questions where mock_id = ${mock.id})`;
  return sql`${isAvailable}
    and ${questions.topicId} in (select topics.id from topics where ${isInSources ?? sql`false`})
    and ${isUnused}`;
}

/** Returns a sample, fixed by `seed`, of the questions that may enter `mock`. */
export function sampleCandidates(
  executor: Executor,
  mock: EditorMockRow,
  { sources, questionCount, allowsRepeats, excludedUnitIds, seed }: CandidateSample,
): Promise<MockCandidate[]> {
  const isInExamMock = sql`exists (
    select from mock_questions join mock_tests on mock_tests.id = mock_id
    where question_id = questions.id and exam_id = ${mock.examId})`;
  const isRepeat = mock.isReserved ? isInSnapshot : isInExamMock;
  const isCandidate = and(
    matchCandidates(mock, sources),
    allowsRepeats ? undefined : not(isRepeat),
    sql`coalesce(group_id, id) <> all(${sql.param(excludedUnitIds)})`,
  );
  const isSampled = sql`${questions.id} in (
    select id from (
      select id, dense_rank() over (
        -- Each level gets its own sample. A group can span levels and must stay whole.
        partition by topic_id, case when group_id is null then level end
        order by hashtext(coalesce(group_id, id) || ${seed})) as unit_rank
      from questions where ${isCandidate}
    ) ranked where unit_rank <= ${questionCount + SPARE_UNITS_PER_SAMPLE})`;
  return executor
    .select({
      ...slotColumns,
      useCount: sql<number>`(select count(*)::int from mock_questions where question_id = questions.id)`,
    })
    .from(questions)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .where(isSampled);
}
