import { inArray, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { computeSha256 } from '../../src/common/hash.js';
import type { Executor } from '../../src/database/database.js';
import { lockEdits } from '../../src/database/edit-lock.js';
import {
  chapters,
  exams,
  mockQuestions,
  mockTests,
  questions,
  subjects,
  topics,
} from '../../src/database/schema/content.js';
import { listAvailableKeys } from '../../src/questions/questions.repository.js';
import type { ExamDefinition } from '../exams/exam-definition.js';
import type { ContentBank } from '../load-bank.js';
import type { ContentMock } from '../plan-mocks.js';
import { seedQuestions } from './seed-questions.js';

export interface SeedSummary {
  writtenQuestionCount: number;
  insertedMockCount: number;
}

/** Loads `bank` in one transaction. It is idempotent by id and never overwrites an editor's change. */
export function seedBank(executor: Executor, bank: ContentBank, now: Date): Promise<SeedSummary> {
  return executor.transaction(async (transaction) => {
    await lockEdits(transaction);
    await seedCatalog(transaction, bank);
    await seedExams(transaction, bank.exams);
    const contentQuestions = bank.chapters.flatMap((chapter) => chapter.questions);
    const writtenQuestionCount = await seedQuestions(transaction, contentQuestions, now);
    if (writtenQuestionCount > 0)
      await transaction.execute(sql`analyze questions, question_versions`);

    let insertedMockCount = 0;
    for (const mock of bank.mocks) {
      if (await insertMockIfAbsent(transaction, mock)) insertedMockCount++;
    }
    return { writtenQuestionCount, insertedMockCount };
  });
}

async function seedCatalog(transaction: Executor, bank: ContentBank): Promise<void> {
  await transaction
    .insert(subjects)
    .values(bank.subjects.map((subject, position) => ({ ...subject, position })))
    .onConflictDoNothing();
  await transaction
    .insert(chapters)
    .values(bank.chapters.map((chapter, position) => ({ ...chapter, position })))
    .onConflictDoNothing();
  await transaction
    .insert(topics)
    .values(
      bank.chapters.flatMap((chapter) =>
        chapter.topics.map((topic) => ({ ...topic, chapterId: chapter.id })),
      ),
    )
    .onConflictDoNothing();
}

async function seedExams(transaction: Executor, definitions: ExamDefinition[]): Promise<void> {
  for (const [position, definition] of definitions.entries()) {
    const exam = { ...omit(definition, ['hasLiveMock']), position };
    const row = { ...exam, seedHash: computeSha256(JSON.stringify(exam)) };
    await transaction
      .insert(exams)
      .values(row)
      .onConflictDoUpdate({
        target: exams.id,
        set: row,
        setWhere: sql`${exams.seedHash} <> excluded.seed_hash`,
      });
  }
}

async function insertMockIfAbsent(transaction: Executor, mock: ContentMock): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(mockTests)
    .values({ ...mock, isReserved: mock.status === 'draft' })
    .onConflictDoNothing();
  if (rowCount === 0) return false;

  const available = await listAvailableKeys(transaction, Object.values(mock.questionIds).flat());
  const availableIds = available.map((question) => question.id);
  const rows = Object.entries(mock.questionIds).flatMap(([sectionId, questionIds]) =>
    questionIds
      .filter((questionId) => availableIds.includes(questionId))
      .map((questionId, position) => ({ mockId: mock.id, sectionId, position, questionId })),
  );
  if (rows.length > 0) await transaction.insert(mockQuestions).values(rows);
  if (mock.status === 'draft') {
    await transaction
      .update(questions)
      .set({ reservedMockId: mock.id })
      .where(inArray(questions.id, availableIds));
  }
  return true;
}
