import { inArray, sql } from 'drizzle-orm';
import { countBy, keyBy, partition, sortBy } from 'es-toolkit';
import { mockQuestions, mockTests } from '../../database/schema/content.js';
import {
  matchesSource,
  type ExamPattern,
  type PatternSection,
  type QuestionSource,
} from '../../exams/exam-pattern.js';
import { selectMockQuestions } from '../../mocks/select-mock-questions.js';
import type { EditContext } from '../edit-runner.js';
import {
  listEditorMocks,
  listMockSlots,
  storeMockSlots,
  updateMock,
  type EditorMockRow,
  type MockSlot,
} from './editor-mocks.repository.js';
import { sampleCandidates } from './mock-candidates.repository.js';

/** Each pass supplies what the earlier ones could not. The first nearly always suffices. */
const SELECTION_PASSES = [
  { allowsRepeats: false, allowsFullSources: false },
  { allowsRepeats: false, allowsFullSources: true },
  { allowsRepeats: true, allowsFullSources: true },
];

export interface ReplacementSummary {
  replacedCount: number;
  /** The mocks in which a removed question has no replacement. */
  shortMocks: EditorMockRow[];
}

/** Removes the questions that the pattern has no position for, and adds the missing ones. */
export async function fillMock(context: EditContext, mock: EditorMockRow): Promise<void> {
  const slots = await listMockSlots(context.transaction, mock.id);
  const composed: MockSlot[] = [];
  for (const section of mock.pattern.sections) {
    const kept = slots
      .filter((slot) => slot.sectionId === section.id)
      .slice(0, section.questionCount);
    const added = await selectAdditions(context, mock, section, kept, [...slots, ...composed]);
    composed.push(...orderSection(section, [...kept, ...added]));
  }
  await saveComposition(context, mock, composed);
}

/** Replaces `questionIds` in one mock, and returns how many were removed and how many added. */
export async function replaceInMock(
  context: EditContext,
  mock: EditorMockRow,
  questionIds: ReadonlySet<string>,
): Promise<{ removedCount: number; addedCount: number }> {
  const slots = await listMockSlots(context.transaction, mock.id);
  const composed: MockSlot[] = [];
  const counts = { removedCount: 0, addedCount: 0 };
  for (const section of mock.pattern.sections) {
    const sectionSlots = slots.filter((slot) => slot.sectionId === section.id);
    const [removed, kept] = partition(sectionSlots, (slot) => questionIds.has(slot.id));
    const added = await selectAdditions(
      context,
      { ...mock, pattern: preferLevelsOf(removed, mock.pattern) },
      { ...section, questionCount: sectionSlots.length },
      kept,
      [...slots, ...composed],
    );
    const index = findInsertionIndex(kept, sectionSlots.indexOf(removed[0]));
    composed.push(...orderSection(section, kept.toSpliced(index, 0, ...added)));
    counts.removedCount += removed.length;
    counts.addedCount += added.length;
  }
  await saveComposition(context, mock, composed);
  return counts;
}

/** Keeps `mock_questions` free of questions that are no longer published. */
export async function replaceInAllMocks(
  context: EditContext,
  questionIds: string[],
): Promise<ReplacementSummary> {
  const mockIds = context.transaction
    .select({ id: mockQuestions.mockId })
    .from(mockQuestions)
    .where(sql`${mockQuestions.questionId} = any(${sql.param(questionIds)})`);
  const summary: ReplacementSummary = { replacedCount: 0, shortMocks: [] };
  for (const mock of await listEditorMocks(context.transaction, inArray(mockTests.id, mockIds))) {
    const { removedCount, addedCount } = await replaceInMock(context, mock, new Set(questionIds));
    summary.replacedCount += addedCount;
    if (addedCount < removedCount) summary.shortMocks.push(mock);
  }
  return summary;
}

export async function saveComposition(
  { transaction, audit }: EditContext,
  mock: EditorMockRow,
  slots: Pick<MockSlot, 'id' | 'sectionId'>[],
): Promise<void> {
  await storeMockSlots(transaction, mock, slots);
  await updateMock(transaction, mock.id, audit);
}

/** Selects what `kept` lacks of `section`. */
async function selectAdditions(
  { transaction, now }: EditContext,
  mock: EditorMockRow,
  section: PatternSection,
  kept: MockSlot[],
  excluded: MockSlot[],
): Promise<MockSlot[]> {
  const seed = `${mock.id} ${section.id} ${now.getTime()}`;
  const added: MockSlot[] = [];
  for (const { allowsRepeats, allowsFullSources } of SELECTION_PASSES) {
    const held = [...kept, ...added];
    const questionCount = section.questionCount - held.length;
    if (questionCount <= 0) break;
    const sources = subtractFromSources(section.sources, held);
    const candidates = await sampleCandidates(transaction, mock, {
      sources: sources.filter((source) => allowsFullSources || source.questionCount > 0),
      questionCount,
      allowsRepeats,
      excludedUnitIds: [...excluded, ...added].map(getUnitId),
      seed,
    });
    const pattern = { ...mock.pattern, sections: [{ ...section, questionCount, sources }] };
    const ids = selectMockQuestions(pattern, candidates, seed, held);
    const candidatesById = keyBy(candidates, (candidate) => candidate.id);
    added.push(...ids[section.id].map((id) => ({ ...candidatesById[id], sectionId: section.id })));
  }
  return added;
}

function getUnitId({ id, groupId }: Pick<MockSlot, 'id' | 'groupId'>): string {
  return groupId ?? id;
}

/** Returns the topic mix that remains to be selected when `slots` are in the section. */
function subtractFromSources(sources: QuestionSource[], slots: MockSlot[]): QuestionSource[] {
  const remaining = sources.map((source) => ({ ...source }));
  for (const slot of slots) {
    const source = remaining.find((item) => item.questionCount > 0 && matchesSource(item, slot));
    if (source) source.questionCount--;
  }
  return remaining;
}

function preferLevelsOf(slots: MockSlot[], pattern: ExamPattern): ExamPattern {
  const levelCounts: Partial<ExamPattern['levelWeights']> = countBy(slots, (slot) => slot.level);
  return { ...pattern, levelWeights: { easy: 0, medium: 0, hard: 0, advanced: 0, ...levelCounts } };
}

/** Returns the first index from `vacantIndex` at which an insertion splits no question group. */
function findInsertionIndex(slots: MockSlot[], vacantIndex: number): number {
  const index = slots.findIndex(
    (slot, slotIndex) =>
      slotIndex >= vacantIndex &&
      (slotIndex === 0 || getUnitId(slot) !== getUnitId(slots[slotIndex - 1])),
  );
  return index === -1 ? slots.length : index;
}

function orderSection(
  { isOrderedBySource, sources }: PatternSection,
  slots: MockSlot[],
): MockSlot[] {
  if (!isOrderedBySource) return slots;
  return sortBy(slots, [
    (slot): number => sources.findIndex((source) => matchesSource(source, slot)),
  ]);
}
