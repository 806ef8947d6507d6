import { sumBy } from 'es-toolkit';
import { matchesSource } from '../../src/exams/exam-pattern.js';
import type { ContentChapter } from '../content-types.js';
import { loadBank, type ContentBank } from '../load-bank.js';
import { findContentDefects } from './content-defects.js';

const MIN_GENERATED_CHAPTER_COUNT = 28;
const MIN_GENERATED_QUESTION_COUNT = 4400;
const MIN_WRITTEN_QUESTION_COUNT = 2400;

/** Returns one message per defect in the whole bank, its totals and its mocks included. */
export function findBankDefects(bank: ContentBank): string[] {
  return [
    ...findContentDefects(bank.chapters),
    ...findTotalDefects(bank),
    ...findMockDefects(bank),
  ];
}

export async function loadValidBank(): Promise<ContentBank> {
  const bank = await loadBank();
  const defects = findBankDefects(bank);
  if (defects.length > 0) throw new Error(`The content has defects:\n${defects.join('\n')}`);
  return bank;
}

function countGeneralQuestions(chapters: ContentChapter[]): number {
  return sumBy(chapters, ({ questions }) => questions.filter((item) => !item.isReserved).length);
}

function findTotalDefects({ chapters }: ContentBank): string[] {
  const generated = chapters.filter((chapter) => chapter.questions[0].problemTypeId);
  const written = chapters.filter((chapter) => !generated.includes(chapter));
  const totals: [label: string, count: number, minCount: number][] = [
    ['generated chapters', generated.length, MIN_GENERATED_CHAPTER_COUNT],
    ['generated questions', countGeneralQuestions(generated), MIN_GENERATED_QUESTION_COUNT],
    ['written questions', countGeneralQuestions(written), MIN_WRITTEN_QUESTION_COUNT],
  ];
  return totals
    .filter(([, count, minCount]) => count < minCount)
    .map(([label, count, minCount]) => `${count} ${label}, expected at least ${minCount}`);
}

/** Every section of every mock must be full and follow its topic mix exactly. */
function findMockDefects({ exams, mocks, chapters }: ContentBank): string[] {
  const locations = new Map(
    chapters.flatMap((chapter) =>
      chapter.questions.map(({ id, topicId }) => [id, { chapterId: chapter.id, topicId }]),
    ),
  );
  const defects: string[] = [];
  for (const exam of exams) {
    for (const mock of mocks.filter(({ examId }) => examId === exam.id)) {
      for (const section of exam.pattern.sections) {
        const selected = mock.questionIds[section.id].flatMap((id) => locations.get(id) ?? []);
        const isMixMet = section.sources.every(
          (source) =>
            selected.filter((item) => matchesSource(source, item)).length === source.questionCount,
        );
        if (selected.length !== section.questionCount || !isMixMet) {
          defects.push(`${mock.id}: section ${section.id} does not fit its count or topic mix`);
        }
      }
    }
  }
  return defects;
}
