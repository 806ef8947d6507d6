import { countBy } from 'es-toolkit';
import { loadChapters } from '../load-chapters.js';
import { findContentDefects, getLongestKeyShare } from './content-defects.js';

const chapters = await loadChapters(process.argv.slice(2));
console.table(
  chapters.map(({ id, questions }) => ({
    chapter: id,
    ...countBy(questions, (question) => (question.isReserved ? 'reserved' : question.level)),
    longestKeyShare: Number(getLongestKeyShare(questions).toFixed(2)),
  })),
);
const defects = findContentDefects(chapters);
defects.forEach((defect) => console.error(defect));
console.log(`${defects.length} defects`);
process.exitCode = defects.length === 0 ? 0 : 1;
