import { countBy, groupBy } from 'es-toolkit';
import { getLanguages, LEVELS, OPTION_LETTERS } from '../../src/questions/question-content.js';
import { findQuestionDefects, listTexts } from '../../src/questions/question-defects.js';
import type { ContentChapter, ContentQuestion } from '../content-types.js';
import { SUBJECTS } from '../subjects.js';

const MIN_QUESTIONS_PER_LEVEL = 20;
const MIN_QUESTIONS_PER_TOPIC = 20;
const MIN_PROBLEM_TYPES_PER_LEVEL = 3;
const MIN_KEY_SHARE = 0.2;
const MAX_KEY_SHARE = 0.3;
const MAX_LONGEST_KEY_SHARE = 0.35;
const UNFORMATTED_VALUE_PATTERN = /\bundefined\b|\bNaN\b|Infinity|\[object |\.\d{10}/;

/** Returns one message per defect in `chapters`, which may be any part of the bank. */
export function findContentDefects(chapters: ContentChapter[]): string[] {
  const questions = chapters.flatMap((chapter) => chapter.questions);
  const topics = chapters.flatMap((chapter) => chapter.topics);
  const subjectEntries = Object.entries(groupBy(chapters, (chapter) => chapter.subjectId));
  return [
    ...chapters.flatMap(findCountDefects),
    ...chapters.flatMap((chapter) =>
      chapter.questions.flatMap((question) => findTextDefects(chapter, question)),
    ),
    ...findDuplicates('topic id', topics, (topic) => topic.id),
    ...findDuplicates('question id', questions, (question) => question.id),
    ...findDuplicates('question', questions, getQuestionSignature),
    ...subjectEntries.flatMap(([subjectId, subjectChapters]) =>
      findKeyBias(
        subjectId,
        subjectChapters.flatMap((chapter) => chapter.questions),
      ),
    ),
  ];
}

function findCountDefects(chapter: ContentChapter): string[] {
  const defects: string[] = [];
  const questions = chapter.questions.filter((question) => !question.isReserved);
  for (const level of LEVELS) {
    const levelQuestions = questions.filter((question) => question.level === level);
    if (levelQuestions.length < MIN_QUESTIONS_PER_LEVEL) {
      defects.push(`${chapter.id}: level ${level} has only ${levelQuestions.length} questions`);
    }
    const typeCount = new Set(levelQuestions.flatMap((item) => item.problemTypeId ?? [])).size;
    if (typeCount > 0 && typeCount < MIN_PROBLEM_TYPES_PER_LEVEL) {
      defects.push(`${chapter.id}: level ${level} has only ${typeCount} problem types`);
    }
  }
  for (const topic of chapter.topics) {
    const questionCount = questions.filter((question) => question.topicId === topic.id).length;
    if (questionCount < MIN_QUESTIONS_PER_TOPIC) {
      defects.push(`${chapter.id}: topic ${topic.id} has only ${questionCount} questions`);
    }
  }
  return defects;
}

function findTextDefects(chapter: ContentChapter, question: ContentQuestion): string[] {
  const defects = findQuestionDefects(question).map(({ path, code }) => `${code} at ${path}`);
  const expectedLang = SUBJECTS.find((subject) => subject.id === chapter.subjectId)?.sourceLang;
  if (question.sourceLang !== expectedLang) {
    defects.push(`sourceLang is ${question.sourceLang}, expected ${expectedLang}`);
  }
  if (!chapter.topics.some((topic) => topic.id === question.topicId)) {
    defects.push(`unknown topicId ${question.topicId}`);
  }
  for (const [path, { en, hi }] of listTexts(question)) {
    if (en && hi && listNumerals(en) !== listNumerals(hi)) {
      defects.push(`${path} has numerals [${listNumerals(en)}] in en, [${listNumerals(hi)}] in hi`);
    }
    if (UNFORMATTED_VALUE_PATTERN.test([hi, en].join())) {
      defects.push(`${path} contains an unformatted value`);
    }
  }
  return defects.map((defect) => `${question.id}: ${defect}`);
}

function listNumerals(text: string): string {
  return [...new Set(text.match(/\d+(?:[.,]\d+)*/g))].sort().join(' ');
}

function getQuestionSignature(question: ContentQuestion): string {
  const answer = question.options[question.correctIndex];
  const texts = [question.stem.en ?? question.stem.hi, answer.en ?? answer.hi];
  return JSON.stringify([question.stimulus, texts]);
}

function findDuplicates<Item extends { id: string }>(
  label: string,
  items: Item[],
  getKey: (item: Item) => string,
): string[] {
  return Object.values(groupBy(items, getKey))
    .filter((group) => group.length > 1)
    .map((group) => `duplicate ${label}: ${group.map((item) => item.id).join(', ')}`);
}

function findKeyBias(subjectId: string, questions: ContentQuestion[]): string[] {
  const defects: string[] = [];
  const keyCounts = countBy(questions, (question) => question.correctIndex);
  for (const [index, letter] of OPTION_LETTERS.entries()) {
    const share = (keyCounts[index] ?? 0) / questions.length;
    if (share < MIN_KEY_SHARE || share > MAX_KEY_SHARE) {
      defects.push(`${subjectId}: key ${letter} has a share of ${share.toFixed(2)}`);
    }
  }
  const longestKeyShare = getLongestKeyShare(questions);
  if (longestKeyShare > MAX_LONGEST_KEY_SHARE) {
    defects.push(`${subjectId}: the key is longest in a share of ${longestKeyShare.toFixed(2)}`);
  }
  return defects;
}

/** The share of questions whose key is the single longest option, in the worse language. */
export function getLongestKeyShare(questions: ContentQuestion[]): number {
  const counts = getLanguages('both').map(
    (language) =>
      questions.filter(({ options, correctIndex }) => {
        const lengths = options.map((option) => option[language]?.length ?? 0);
        return lengths.filter((length) => length >= lengths[correctIndex]).length === 1;
      }).length,
  );
  return Math.max(...counts) / questions.length;
}
