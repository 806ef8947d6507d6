import { countBy } from 'es-toolkit';
import { LEVELS } from '../../src/questions/question-content.js';
import type { ContentChapter, ContentQuestion } from '../content-types.js';
import { loadBank, type ContentBank } from '../load-bank.js';
import { loadChapters } from '../load-chapters.js';
import { findBankDefects } from './bank-defects.js';
import { findContentDefects, getLongestKeyShare } from './content-defects.js';

function summarizeQuestions(questions: ContentQuestion[]): Record<string, number> {
  const counts = countBy(questions, (question) =>
    question.isReserved ? 'reserved' : question.level,
  );
  return {
    ...Object.fromEntries([...LEVELS, 'reserved' as const].map((key) => [key, counts[key] ?? 0])),
    total: questions.length,
    longestKeyShare: Number(getLongestKeyShare(questions).toFixed(2)),
  };
}

function printChapters(chapters: ContentChapter[]): void {
  console.table(
    Object.fromEntries(chapters.map(({ id, questions }) => [id, summarizeQuestions(questions)])),
  );
}

function printBank({ subjects, chapters, exams, mocks }: ContentBank): void {
  printChapters(chapters);
  const subjectRows = subjects.map(({ id }) => {
    const subjectChapters = chapters.filter((chapter) => chapter.subjectId === id);
    const questions = subjectChapters.flatMap((chapter) => chapter.questions);
    return [id, { chapters: subjectChapters.length, ...summarizeQuestions(questions) }];
  });
  console.table(Object.fromEntries(subjectRows));
  const examRows = exams.map(({ id }) => {
    const examMocks = mocks.filter((mock) => mock.examId === id);
    const questions = examMocks.flatMap((mock) => Object.values(mock.questionIds).flat()).length;
    return [id, { ...countBy(examMocks, (mock) => mock.status), questions }];
  });
  console.table(Object.fromEntries(examRows));
}

/** Reports on the chapters named by `chapterIds`, or on the whole bank, and returns the defects. */
async function printReport(chapterIds: string[]): Promise<string[]> {
  if (chapterIds.length > 0) {
    const chapters = await loadChapters(chapterIds);
    printChapters(chapters);
    return findContentDefects(chapters);
  }
  const bank = await loadBank();
  printBank(bank);
  return findBankDefects(bank);
}

const defects = await printReport(process.argv.slice(2));
defects.forEach((defect) => console.error(defect));
console.log(`${defects.length} defects`);
process.exitCode = defects.length === 0 ? 0 : 1;
