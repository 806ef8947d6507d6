import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { seedBank } from '../../content/seed/seed-bank.js';
import { addMs, MINUTE_MS } from '../../src/common/time.js';
import { liveExams } from '../../src/database/schema/live.js';

export function createTitle(text) {
  return { en: text, hi: `${text} (हिंदी)` };
}

/** Returns a chapter for `seedBank`, with `counts[level]` questions in each of its topics. */
export function buildChapter(counts, { subjectId = 'maths', topicCount = 1 } = {}) {
  const id = `chapter-${randomUUID()}`;
  const topics = range(topicCount).map((index) => ({
    id: `${id}-topic-${index}`,
    title: createTitle(`Topic ${index}`),
  }));
  const questions = topics.flatMap((topic) =>
    Object.entries(counts).flatMap(([level, count]) =>
      range(count).map((index) => ({
        id: `${topic.id}-${level}-${String(index).padStart(3, '0')}`,
        topicId: topic.id,
        level,
        sourceLang: 'both',
        stem: createTitle(`Stem ${level} ${index}`),
        options: range(4).map((optionIndex) => createTitle(`Option ${optionIndex}`)),
        correctIndex: index % 4,
        solution: createTitle(`Explanation ${index}`),
      })),
    ),
  );
  return { id, subjectId, title: createTitle('Chapter'), topics, questions };
}

/** Returns an exam for `seedBank` whose sections draw on `chapterIds`. */
export function buildExam(chapterIds, { sections = [{}], durationsMin = [60] } = {}) {
  return {
    id: `exam-${randomUUID()}`,
    name: 'Test exam',
    shortName: 'Test',
    conductingBody: createTitle('Test board'),
    officialUrl: 'https://board.example',
    pattern: {
      year: 2027,
      notes: [],
      choices: [],
      levelWeights: { easy: 1, medium: 1, hard: 1, advanced: 1 },
      timingGroups: durationsMin.map((durationMin) => ({ durationMin })),
      sections: sections.map(({ questionCount = 10, ...section }, index) => ({
        id: `section-${index}`,
        title: createTitle(`Section ${index}`),
        shortTitle: createTitle(`S${index}`),
        questionCount,
        marksCorrect: '2',
        marksWrong: '1/2',
        timingGroupIndex: Math.min(index, durationsMin.length - 1),
        sources: [{ chapterIds, questionCount }],
        ...section,
      })),
    },
  };
}

export function seedContent(server, { chapters, exams = [], mocks = [] }) {
  const subjects = chapters.map(({ subjectId }) => ({
    id: subjectId,
    title: createTitle(subjectId),
  }));
  return seedBank(server.database, { subjects, chapters, exams, mocks }, server.clock.now());
}

export async function createChapter(server, counts, options = {}) {
  const chapter = buildChapter(counts, options);
  await seedContent(server, { chapters: [chapter] });
  return chapter;
}

/**
 * Creates a mock with its own exam and chapter. By default it has 10 questions at +2 and −1/2 and
 * lasts 60 minutes. A `draft` mock reserves its questions. `spareCount` questions stay outside it.
 */
export async function createMock(
  server,
  { status = 'published', spareCount = 0, ...pattern } = {},
) {
  const sectionSizes = (pattern.sections ?? [{}]).map((section) => section.questionCount ?? 10);
  const chapter = buildChapter({
    easy: sectionSizes.reduce((sum, size) => sum + size, spareCount),
  });
  const exam = buildExam([chapter.id], pattern);
  const remainingIds = chapter.questions.map((question) => question.id);
  const mock = {
    id: `mock-${randomUUID()}`,
    examId: exam.id,
    title: createTitle('Test mock'),
    status,
    questionIds: Object.fromEntries(
      exam.pattern.sections.map(({ id, questionCount }) => [
        id,
        remainingIds.splice(0, questionCount),
      ]),
    ),
  };
  await seedContent(server, { chapters: [chapter], exams: [exam], mocks: [mock] });
  return { ...mock, exam, chapter };
}

/** Schedules a new draft mock, to start `startsInMin` minutes from now. */
export async function createLiveExam(server, { startsInMin = 0, ...mockOptions } = {}) {
  const mock = await createMock(server, { status: 'draft', ...mockOptions });
  const durationMin = mock.exam.pattern.timingGroups.reduce(
    (sum, group) => sum + group.durationMin,
    0,
  );
  const startsAt = addMs(server.clock.now(), startsInMin * MINUTE_MS);
  const [liveExam] = await server.database
    .insert(liveExams)
    .values({ mockTestId: mock.id, startsAt, endsAt: addMs(startsAt, durationMin * MINUTE_MS) })
    .returning();
  return { ...liveExam, mock };
}

export function subscribeUser(server, user, expiresAt) {
  return server.query(
    `insert into entitlements (user_id, plan, expires_at) values ($1, 'monthly', $2)`,
    [user.userId, expiresAt],
  );
}
