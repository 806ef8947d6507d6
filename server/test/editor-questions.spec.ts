import { randomUUID } from 'node:crypto';
import { buildQuestionForm, useEditor } from './support/editor.js';
import { buildChapter, createChapter, createTitle, seedContent } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);
let chapter, questionId;

beforeEach(async () => {
  chapter = await createChapter(server, { easy: 3, hard: 2 }, { subjectId: `s-${randomUUID()}` });
  questionId = chapter.questions[0].id;
});

function searchQuestions(parameters) {
  return editor.get(
    `/editor/questions?${new URLSearchParams({ subjectId: chapter.subjectId, ...parameters })}`,
  );
}

describe('question form', () => {
  it('saves an incomplete question as a draft and lists its defects', async () => {
    expect(
      await editor.createQuestion(chapter, { solution: { en: 'Because', hi: '' } }),
    ).toMatchObject({
      status: 'draft',
      defects: [{ path: 'solution.hi', code: 'missing_text' }],
      updatedByName: editor.email,
    });
  });

  it('creates one question for a repeated clientId', async () => {
    const clientId = randomUUID();
    await editor.createQuestion(chapter, { clientId });
    await editor.createQuestion(chapter, { clientId });

    expect((await searchQuestions({ status: 'draft' })).items).toHaveLength(1);
  });

  it('adds a version and keeps the earlier one', async () => {
    await editor.editQuestion(questionId, { stem: createTitle('10³ = ?') });

    expect(
      await server.query(
        `select content #>> '{stem,en}' as stem from question_versions where question_id = $1 order by version`,
        [questionId],
      ),
    ).toEqual([{ stem: 'Stem easy 0' }, { stem: '10³ = ?' }]);
  });

  it('adds no version when only the level changes', async () => {
    const stimulus = { passage: { hi: '', en: '' }, table: [] };

    expect(await editor.editQuestion(questionId, { level: 'hard', stimulus })).toMatchObject({
      version: 1,
      revision: 2,
    });
  });

  it('accepts one of two concurrent edits', async () => {
    const question = await editor.getQuestion(questionId);

    const responses = await Promise.all(
      ['First', 'Second'].map((text) =>
        editor.send('PUT', `/editor/questions/${questionId}`, {
          ...question,
          stem: createTitle(text),
        }),
      ),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 409, body: { code: 'edit_conflict' } },
    ]);
  });

  it('refuses an edit that makes a published question incomplete', async () => {
    const form = {
      ...(await editor.getQuestion(questionId)),
      options: ['A', 'B', 'C', 'A'].map((en) => ({ en })),
      sourceLang: 'en',
    };

    expect((await editor.send('PUT', `/editor/questions/${questionId}`, form)).body).toMatchObject({
      code: 'question_incomplete',
      details: [{ path: 'options.3.en', code: 'duplicate_option' }],
    });
  });

  it('refuses an unknown topic', async () => {
    expect(
      await editor.getError(
        'POST',
        '/editor/questions',
        buildQuestionForm(chapter, { topicId: 'unknown' }),
      ),
    ).toBe('404 not_found');
  });

  it('is not overwritten by a later seed', async () => {
    await editor.editQuestion(questionId, { stem: createTitle('Edited') });
    chapter.questions[0].stem = createTitle('Reseeded');

    await seedContent(server, { chapters: [chapter] });

    expect((await editor.getQuestion(questionId)).stem.en).toBe('Edited');
  });
});

describe('shared stimulus', () => {
  const figure = { svg: '<svg viewBox="0 0 1 1"/>', description: createTitle('Figure') };
  let groupIds;

  beforeEach(async () => {
    const grouped = buildChapter({ easy: 2 });
    for (const question of grouped.questions) {
      Object.assign(question, {
        groupId: grouped.id,
        stimulus: { passage: createTitle('Old'), figure },
      });
    }
    await seedContent(server, { chapters: [grouped] });
    groupIds = grouped.questions.map((question) => question.id);
  });

  it('changes for the whole group, and keeps its figure', async () => {
    const stimulus = { passage: createTitle('New'), table: [[createTitle('Year')]] };

    await editor.editQuestion(groupIds[0], { stimulus });

    expect(await editor.getQuestion(groupIds[1])).toMatchObject({
      stimulus: { ...stimulus, figure },
      version: 2,
      groupSize: 2,
    });
  });

  it('leaves the group alone when only a stem changes', async () => {
    await editor.editQuestion(groupIds[0], { stem: createTitle('Edited') });

    expect((await editor.getQuestion(groupIds[1])).revision).toBe(1);
  });
});

describe('publication', () => {
  it('is refused for an incomplete question', async () => {
    const { id } = await editor.createQuestion(chapter, { stem: {} });

    expect(
      await editor.getError('PUT', `/editor/questions/${id}/status`, { status: 'published' }),
    ).toBe('409 question_incomplete');
  });

  it('skips incomplete questions in bulk', async () => {
    await editor.createQuestion(chapter);
    await editor.createQuestion(chapter, { stem: {} });
    const { matchCount } = await editor.get(
      `/editor/questions/count?chapterId=${chapter.id}&status=draft`,
    );
    const filter = { chapterId: chapter.id, status: 'draft', matchCount };

    expect(
      await editor.call('POST', '/editor/questions/status', { status: 'published', filter }),
    ).toMatchObject({ changedCount: 1, incompleteCount: 1 });
  });

  it('refuses a filter that matches another count than the confirmed one', async () => {
    const filter = { chapterId: chapter.id, matchCount: 4 };

    expect(
      await editor.getError('POST', '/editor/questions/status', { status: 'withdrawn', filter }),
    ).toBe('409 edit_conflict');
  });

  it('ends for the listed questions', async () => {
    await editor.call('POST', '/editor/questions/status', {
      status: 'draft',
      questionIds: [questionId],
    });

    const { keys } = await (
      await server.createUser()
    ).startAttempt('practice', chapter.id, { level: 'easy' });
    expect(keys).toHaveLength(2);
  });
});

describe('search', () => {
  it.each([
    ['COMPOUND interest', 1],
    ['interest comp', 1],
    ['चक्रवृद्धि', 1],
    ['ब्याज चक्र', 1],
    ['पांच हजार', 1],
    ['simple interest', 0],
    ["' & ! :* \\", 0],
  ])('for %s finds %i', async (text, expectedCount) => {
    const stem = { en: 'Find the compound interest.', hi: 'पाँच हज़ार पर चक्रवृद्धि ब्याज कितना है?' };
    await editor.createQuestion(chapter, { stem });

    expect((await searchQuestions({ search: text })).items).toHaveLength(expectedCount);
  });

  it('finds a question by id', async () => {
    expect((await searchQuestions({ search: questionId })).items).toMatchObject([
      { id: questionId },
    ]);
  });

  it('finds seeded text', async () => {
    expect((await searchQuestions({ search: 'stem hard' })).items).toHaveLength(2);
  });

  it('combines filters', async () => {
    const filter = { topicId: chapter.topics[0].id, level: 'hard', status: 'published' };

    expect((await searchQuestions(filter)).items).toHaveLength(2);
  });

  it('pages through every question once', async () => {
    const first = await searchQuestions({ limit: 3 });
    const second = await searchQuestions({ limit: 3, cursor: first.nextCursor });

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(5);
    expect(second.nextCursor).toBeNull();
  });
});

describe('catalog', () => {
  it('lists an added and renamed chapter with its topic', async () => {
    const { subjectId } = chapter;
    const { id } = await editor.call('POST', '/editor/chapters', {
      subjectId,
      title: createTitle('Ratoi'),
    });
    const topic = await editor.call('POST', '/editor/topics', {
      chapterId: id,
      title: createTitle('Mixtrues'),
    });
    await editor.call('PUT', `/editor/chapters/${id}`, { title: createTitle('Ratio') });
    await editor.call('PUT', `/editor/topics/${topic.id}`, { title: createTitle('Mixtures') });

    const { subjects } = await editor.get('/editor/catalog');

    expect(subjects.find((subject) => subject.id === subjectId).chapters).toMatchObject([
      { questionCount: 5 },
      { title: { en: 'Ratio' }, questionCount: 0, topics: [{ title: { en: 'Mixtures' } }] },
    ]);
  });

  it('counts a question under its current topic', async () => {
    const target = await createChapter(server, { easy: 1 });
    await editor.createQuestion(target);
    await editor.editQuestion(chapter.questions[0].id, { topicId: target.topics[0].id });

    const { subjects } = await editor.get('/editor/catalog');

    const chapters = subjects.flatMap((subject) => subject.chapters);
    expect(chapters.find(({ id }) => id === chapter.id).questionCount).toBe(4);
    expect(chapters.find(({ id }) => id === target.id).questionCount).toBe(3);
  });

  it('refuses a topic title that its chapter has', async () => {
    const request = { chapterId: chapter.id, title: { en: 'TOPIC 0', hi: 'नया' } };

    expect((await editor.send('POST', '/editor/topics', request)).body).toMatchObject({
      code: 'duplicate_title',
      details: [{ path: 'title.en' }],
    });
  });
});
