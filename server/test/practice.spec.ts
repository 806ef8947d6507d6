import { intersection } from 'es-toolkit';
import { MINUTE_MS } from '../src/common/time.js';
import { buildChapter, buildExam, createChapter, seedContent } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let chapter, user;

beforeEach(async () => {
  chapter = await createChapter(server, { easy: 20, medium: 10 });
  user = await server.createUser({ freeMocksUsed: 5 });
});

function takePracticeSet(outcomes, fields = {}) {
  server.clock.advance(MINUTE_MS);
  return user.takeTest('practice', chapter.id, outcomes, { level: 'easy', ...fields });
}

async function getChapterProgress() {
  const { subjects } = await user.get('/practice');
  return subjects.flatMap((subject) => subject.chapters).find(({ id }) => id === chapter.id);
}

function getQuestionIds({ keys }) {
  return keys.map((key) => key.questionId);
}

describe('levels', () => {
  it('acceptance 6: 14 correct of 20 unlock Medium', async () => {
    await takePracticeSet('cccccccwww');

    expect((await takePracticeSet('cccccccwww')).unlockedLevel).toBe('medium');
    expect((await getChapterProgress()).levels.map((level) => level.unlocked)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  it('acceptance 6: 13 correct of 20 leave Medium locked', async () => {
    await takePracticeSet('cccccccwww');
    await takePracticeSet('ccccccwwww');

    const request = { kind: 'practice', refId: chapter.id, level: 'medium' };
    expect(await user.getError('POST', '/attempts', request)).toBe('403 level_locked');
    expect((await getChapterProgress()).nextUnlock).toMatchObject({
      level: 'medium',
      missingAnswerCount: 0,
      missingCorrectCount: 4,
    });
  });

  it('do not count skipped questions', async () => {
    await takePracticeSet('cccccccccc');
    await takePracticeSet('ccccccccc-');

    expect((await getChapterProgress()).nextUnlock).toMatchObject({
      level: 'medium',
      missingAnswerCount: 1,
    });
  });

  it('stay unlocked when accuracy falls', async () => {
    await takePracticeSet('cccccccwww');
    await takePracticeSet('cccccccwww');
    await takePracticeSet('wwwwwwwwww');

    expect((await getChapterProgress()).levels[1].unlocked).toBe(true);
  });

  it('count a set once when it is submitted twice', async () => {
    await user.submit(await takePracticeSet('cccccccccc'));

    expect((await getChapterProgress()).levels[0].answered).toBe(10);
  });

  it('default to the highest unlocked one', async () => {
    await takePracticeSet('cccccccccc');
    await takePracticeSet('cccccccccc');

    expect((await user.startAttempt('practice', chapter.id)).level).toBe('medium');
  });
});

describe('question order', () => {
  it('takes unseen questions first', async () => {
    const [first, second] = [await takePracticeSet('wwwwwwwwww'), await takePracticeSet('')];

    expect(second.questionCount).toBe(10);
    expect(intersection(getQuestionIds(first), getQuestionIds(second))).toEqual([]);
  });

  it('then takes wrong answers, then the least recently seen', async () => {
    const [first, second] = [
      await takePracticeSet('cccccccccc'),
      await takePracticeSet('wwwccccccc'),
    ];

    const thirdIds = getQuestionIds(await takePracticeSet(''));

    expect(new Set(thirdIds.slice(0, 3))).toEqual(new Set(getQuestionIds(second).slice(0, 3)));
    expect(getQuestionIds(first)).toEqual(expect.arrayContaining(thirdIds.slice(3)));
  });

  it('starts with the requested topic', async () => {
    chapter = await createChapter(server, { easy: 10 }, { topicCount: 3 });
    const topicId = chapter.topics[1].id;

    const questionIds = getQuestionIds(await takePracticeSet('', { topicId }));

    expect(questionIds.filter((id) => id.startsWith(topicId))).toHaveLength(10);
  });
});

it('lists the subjects of the target exams first', async () => {
  const hindiChapter = buildChapter({ easy: 1 }, { subjectId: 'hindi' });
  const exam = buildExam([hindiChapter.id]);
  await seedContent(server, { chapters: [chapter, hindiChapter], exams: [exam] });
  user = await server.createUser({ targetExamIds: [exam.id] });

  expect((await user.get('/practice')).subjects.map(({ id }) => id)).toEqual(['hindi', 'maths']);
});
