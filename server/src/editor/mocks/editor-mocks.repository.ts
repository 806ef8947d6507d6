import { and, eq, getTableColumns, isNull, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { attempts } from '../../database/schema/attempts.js';
import {
  chapters,
  exams,
  mockQuestions,
  mockTests,
  questions,
  questionVersions,
  topics,
} from '../../database/schema/content.js';
import { liveExams } from '../../database/schema/live.js';
import { requireFound } from '../../http/api-error.js';
import { scheduledMockIdColumn } from '../../live/live-exams.repository.js';
import {
  sectionCountsColumn,
  type MockWithCounts,
  type MockWithPattern,
} from '../../mocks/mocks.repository.js';
import type { MockCandidate } from '../../mocks/select-mock-questions.js';
import type { SourceLang } from '../../questions/question-content.js';
import { isCurrentVersion, stemColumn } from '../../questions/questions.repository.js';
import { selectEditorName } from '../editor-name.js';
import type { QuestionSummary } from '../questions/editor-questions.schemas.js';

export interface EditorMockRow extends MockWithPattern, MockWithCounts {
  examShortName: string;
  updatedByName: string | null;
  liveExamId: string | null;
  isFrozen: boolean;
}

export interface MockSlot extends Omit<MockCandidate, 'useCount'> {
  sectionId: string;
}

export const slotColumns = {
  id: questions.id,
  chapterId: topics.chapterId,
  topicId: questions.topicId,
  level: questions.level,
  groupId: questions.groupId,
  problemTypeId: questions.problemTypeId,
};

export const isInSnapshot = sql`exists (select from snapshot_questions where question_id = questions.id)`;

export function listEditorMocks(executor: Executor, condition?: SQL): Promise<EditorMockRow[]> {
  return executor
    .select({
      ...getTableColumns(mockTests),
      pattern: exams.pattern,
      examShortName: exams.shortName,
      sectionCounts: sectionCountsColumn,
      updatedByName: selectEditorName(mockTests.updatedBy),
      liveExamId: liveExams.id,
      isFrozen: sql<boolean>`${liveExams.snapshots} is not null`,
    })
    .from(mockTests)
    .innerJoin(exams, eq(exams.id, mockTests.examId))
    .leftJoin(
      liveExams,
      and(eq(liveExams.mockTestId, mockTests.id), eq(liveExams.stage, 'scheduled')),
    )
    .where(condition)
    .orderBy(exams.position, mockTests.position);
}

export async function getEditorMock(executor: Executor, mockId: string): Promise<EditorMockRow> {
  const mocks = await listEditorMocks(executor, eq(mockTests.id, mockId));
  return requireFound(mocks.at(0), 'mock', mockId);
}

export async function updateMock(
  executor: Executor,
  mockId: string,
  values: Partial<typeof mockTests.$inferInsert>,
): Promise<void> {
  await executor.update(mockTests).set(values).where(eq(mockTests.id, mockId));
}

export function listMockSlots(executor: Executor, mockId: string): Promise<MockSlot[]> {
  return executor
    .select({ ...slotColumns, sectionId: mockQuestions.sectionId })
    .from(mockQuestions)
    .innerJoin(questions, eq(questions.id, mockQuestions.questionId))
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .where(eq(mockQuestions.mockId, mockId))
    .orderBy(mockQuestions.position);
}

export function listMockQuestions(
  executor: Executor,
  mockId: string,
): Promise<(QuestionSummary & { sectionId: string })[]> {
  const { id, level, status, updatedAt } = questions;
  return executor
    .select({
      id,
      level,
      status,
      updatedAt,
      sectionId: mockQuestions.sectionId,
      stem: stemColumn,
      sourceLang: sql<SourceLang>`${questionVersions.content} ->> 'sourceLang'`,
      chapterTitle: chapters.title,
      topicTitle: topics.title,
      isReserved: sql<boolean>`${questions.reservedMockId} is not null`,
      // A mock holds only published questions, so their content need not be read and checked.
      isComplete: sql<boolean>`true`,
    })
    .from(mockQuestions)
    .innerJoin(questions, eq(id, mockQuestions.questionId))
    .innerJoin(questionVersions, isCurrentVersion)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .innerJoin(chapters, eq(chapters.id, topics.chapterId))
    .where(eq(mockQuestions.mockId, mockId))
    .orderBy(mockQuestions.position);
}

/** Makes `slots` the questions of the mock, and moves its reservation to them. */
export async function storeMockSlots(
  transaction: Executor,
  mock: EditorMockRow,
  slots: Pick<MockSlot, 'id' | 'sectionId'>[],
): Promise<void> {
  const isFrozen = await lockAndCheckFrozen(transaction, mock.id);
  await writeMockQuestions(transaction, mock.id, slots);
  // A question removed from a frozen mock is still in the paper, so it stays reserved until the close.
  if (!isFrozen) {
    const slotIds = slots.map((slot) => slot.id);
    await transaction
      .update(questions)
      .set({ reservedMockId: scheduledMockIdColumn })
      .where(and(eq(questions.reservedMockId, mock.id), notInArray(questions.id, slotIds)));
  }
  if (mock.isReserved) await reserveMockQuestions(transaction, mock.id);
}

/** Writes only the rows that differ, so that replacing one question does not rewrite the mock. */
async function writeMockQuestions(
  transaction: Executor,
  mockId: string,
  slots: Pick<MockSlot, 'id' | 'sectionId'>[],
): Promise<void> {
  const rows = slots.map(({ id, sectionId }, position) => ({ id, sectionId, position }));
  const slotRows = sql`select * from json_to_recordset(${JSON.stringify(rows)})
    as slot("sectionId" text, position smallint, id text)`;
  await transaction.execute(sql`
    delete from mock_questions
    where mock_id = ${mockId} and (section_id, position, question_id) not in (${slotRows})`);
  await transaction.execute(sql`
    insert into mock_questions (mock_id, section_id, position, question_id)
    select ${mockId}, slot.* from (${slotRows}) slot
    on conflict (mock_id, section_id, position) do nothing`);
}

/** Delays the freeze of the mock's live exam until the commit, and returns whether it is frozen. */
async function lockAndCheckFrozen(transaction: Executor, mockId: string): Promise<boolean> {
  const rows = await transaction
    .select({ snapshots: liveExams.snapshots })
    .from(liveExams)
    .where(and(eq(liveExams.mockTestId, mockId), eq(liveExams.stage, 'scheduled')))
    .for('no key update');
  return rows.some((row) => row.snapshots !== null);
}

/** A question that another mock has reserved passes to this one when that mock releases it. */
export async function reserveMockQuestions(transaction: Executor, mockId: string): Promise<void> {
  await transaction
    .update(questions)
    .set({ reservedMockId: mockId })
    .where(and(matchMockQuestions(mockId), isNull(questions.reservedMockId)));
}

function matchMockQuestions(mockId: string): SQL {
  return sql`${questions.id} in (select question_id from mock_questions where mock_id = ${mockId})`;
}

/** Counts the questions that the mock has not reserved, or that a published mock or a test holds. */
export function countExposedQuestions(executor: Executor, mockId: string): Promise<number> {
  const isNotReserved = sql`${questions.reservedMockId} is distinct from ${mockId}`;
  const isInPublishedMock = sql`exists (
    select from mock_questions join mock_tests on mock_tests.id = mock_id
    where question_id = questions.id and mock_tests.status = 'published')`;
  return executor.$count(
    questions,
    and(matchMockQuestions(mockId), or(isNotReserved, isInPublishedMock, isInSnapshot)),
  );
}

/** Only a draft that no attempt or live exam refers to can be deleted. */
export async function canDeleteMock(executor: Executor, mock: EditorMockRow): Promise<boolean> {
  const isMockAttempt = and(eq(attempts.refId, mock.id), eq(attempts.kind, 'mock'));
  return (
    mock.status === 'draft' &&
    (await executor.$count(liveExams, eq(liveExams.mockTestId, mock.id))) === 0 &&
    (await executor.$count(attempts, isMockAttempt)) === 0
  );
}
