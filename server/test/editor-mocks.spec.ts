import { intersection } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { listQuestionIds, useEditor } from './support/editor.js';
import {
  buildChapter,
  buildExam,
  createChapter,
  createMock,
  createTitle,
  seedContent,
} from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);

async function countReserved(mockId) {
  return (await server.query('select from questions where reserved_mock_id = $1', [mockId])).length;
}

function sendReplacement(mock, request) {
  return editor.send('POST', `/editor/mocks/${mock.id}/replace-question`, request);
}

it('lists a question of a mock as the search does', async () => {
  const mock = await createMock(server);
  const [question] = (await editor.getMock(mock.id)).sections[0].questions;

  expect((await editor.get(`/editor/questions?search=${question.id}`)).items).toEqual([question]);
});

it('creates one mock for a repeated clientId', async () => {
  const { examId } = await createMock(server);
  const request = { examId, isFree: true, isReserved: false, clientId: randomUUID() };

  for (const title of ['First', 'Second'].map(createTitle)) {
    await editor.call('POST', '/editor/mocks', { ...request, title });
  }

  const { items } = await editor.get(`/editor/mocks?examId=${examId}`);
  expect(items.map((mock) => mock.title.en)).toEqual(['Test mock', 'Second']);
});

it('applies the changed exam and reservation of a retried creation', async () => {
  const [first, second] = [await createMock(server), await createMock(server)];
  const request = { title: createTitle('Mock'), isFree: true, clientId: randomUUID() };
  await editor.call('POST', '/editor/mocks', {
    ...request,
    examId: first.examId,
    isReserved: false,
  });

  const fields = { examId: second.examId, isReserved: true };
  const mock = await editor.call('POST', '/editor/mocks', { ...request, ...fields });

  expect(mock).toMatchObject(fields);
});

it('leaves a filled mock unchanged by a repeated clientId', async () => {
  const { examId } = await createMock(server);
  const clientId = randomUUID();
  const filled = await editor.createFilledMock(examId, { clientId });

  const request = { examId, title: createTitle('Late'), isFree: false, isReserved: true, clientId };
  const mock = await editor.call('POST', '/editor/mocks', request);

  expect(mock).toEqual(filled);
});

describe('filling', () => {
  it("avoids the questions of the exam's other mocks", async () => {
    const first = await createMock(server, { spareCount: 10 });

    const second = await editor.createFilledMock(first.examId);

    expect(second.fitsPattern).toBe(true);
    expect(intersection(listQuestionIds(second), first.questionIds['section-0'])).toEqual([]);
  });

  it('repeats only as many questions as it lacks', async () => {
    const first = await createMock(server, { spareCount: 7 });

    const second = await editor.createFilledMock(first.examId);

    expect(intersection(listQuestionIds(second), first.questionIds['section-0'])).toHaveLength(3);
  });

  it('finds the few repeats that complete a large section', async () => {
    const first = await createMock(server, { sections: [{ questionCount: 5 }], spareCount: 95 });
    await editor.editPattern(first.examId, ({ sections: [section] }) => {
      section.questionCount = section.sources[0].questionCount = 100;
    });

    expect((await editor.createFilledMock(first.examId)).questionCount).toBe(100);
  });

  it('reserves the questions of a live mock, and runs short rather than share one', async () => {
    const first = await createMock(server, { spareCount: 7 });

    const second = await editor.createFilledMock(first.examId, { isReserved: true });

    expect(second).toMatchObject({ questionCount: 7, missingCount: 3, exposedQuestionCount: 0 });
    expect(await countReserved(second.id)).toBe(7);
  });

  it('takes no question that another mock has reserved', async () => {
    const reserved = await createMock(server, { status: 'draft', spareCount: 2 });

    expect((await editor.createFilledMock(reserved.examId)).questionCount).toBe(2);
  });

  it('trims a surplus and keeps the other questions', async () => {
    const mock = await createMock(server, { status: 'draft', sections: [{}, {}] });
    await editor.editPattern(mock.examId, (pattern) => {
      pattern.sections = [{ ...pattern.sections[0], questionCount: 8 }];
    });

    const filled = await editor.call('POST', `/editor/mocks/${mock.id}/fill`, {});

    expect(listQuestionIds(filled)).toEqual(mock.questionIds['section-0'].slice(0, 8));
    expect(await countReserved(mock.id)).toBe(8);
  });

  it("follows the section's new chapters with replaceAll", async () => {
    const mock = await createMock(server);
    const chapter = await createChapter(server, { easy: 10 });
    await editor.editPattern(mock.examId, (pattern) => {
      pattern.sections[0].sources[0].chapterIds = [chapter.id];
    });

    const filled = await editor.call('POST', `/editor/mocks/${mock.id}/fill`, { replaceAll: true });

    expect(listQuestionIds(filled).toSorted()).toEqual(chapter.questions.map(({ id }) => id));
  });
});

describe('publication', () => {
  it('is refused until the mock fits', async () => {
    const { examId } = await createMock(server, { status: 'draft', spareCount: 9 });
    const { id } = await editor.createFilledMock(examId);

    expect(
      await editor.getError('PUT', `/editor/mocks/${id}/status`, { status: 'published' }),
    ).toBe('409 mock_does_not_fit');
  });

  it('shows the mock to aspirants and ends its reservation', async () => {
    const { id } = await createMock(server, { status: 'draft' });

    await editor.call('PUT', `/editor/mocks/${id}`, { title: createTitle('Final'), isFree: false });
    await editor.call('PUT', `/editor/mocks/${id}/status`, { status: 'published' });

    expect(await (await server.createUser()).get(`/mocks/${id}`)).toMatchObject({
      title: { en: 'Final' },
      isLocked: true,
    });
    expect(await countReserved(id)).toBe(0);
  });
});

describe('deletion', () => {
  it("releases a draft's questions", async () => {
    const { id, examId } = await createMock(server, { status: 'draft' });

    await editor.call('DELETE', `/editor/mocks/${id}`);

    expect((await editor.createFilledMock(examId)).questionCount).toBe(10);
  });

  it('is refused for a mock that has an attempt', async () => {
    const { id } = await createMock(server);
    await (await server.createUser()).startAttempt('mock', id);
    await editor.call('PUT', `/editor/mocks/${id}/status`, { status: 'draft' });

    expect(await editor.getError('DELETE', `/editor/mocks/${id}`)).toBe('409 mock_in_use');
  });
});

describe('replacing a question', () => {
  it('puts a listed candidate in the same position and moves the reservation', async () => {
    const mock = await createMock(server, { status: 'draft', spareCount: 2 });
    const questionId = mock.chapter.questions[4].id;
    const { items } = await editor.get(`/editor/mocks/${mock.id}/sections/section-0/candidates`);

    const { body } = await sendReplacement(mock, { questionId, replacementId: items[0].id });

    expect(items).toHaveLength(2);
    expect(body.sections[0].questions[4]).toMatchObject({ id: items[0].id, isReserved: true });
    expect((await editor.getQuestion(questionId)).isReserved).toBe(false);
  });

  it("refuses a question from outside the section's chapters", async () => {
    const mock = await createMock(server);
    const replacementId = (await createChapter(server, { easy: 1 })).questions[0].id;

    const { body } = await sendReplacement(mock, {
      questionId: mock.chapter.questions[0].id,
      replacementId,
    });

    expect(body.code).toBe('question_unavailable');
  });

  it('refuses a question that is not in the mock', async () => {
    const mock = await createMock(server, { spareCount: 2 });

    const { body } = await sendReplacement(mock, { questionId: mock.chapter.questions[10].id });

    expect(body.code).toBe('not_found');
  });

  it('keeps the question when no replacement exists', async () => {
    const mock = await createMock(server);

    const { body } = await sendReplacement(mock, { questionId: mock.chapter.questions[0].id });

    expect(body.code).toBe('no_questions');
    expect(await editor.listMockQuestionIds(mock.id)).toEqual(mock.questionIds['section-0']);
  });
});

describe.each(['draft', 'withdrawn'])('a question that becomes %s', (status) => {
  it('is replaced in position by a question that is then reserved', async () => {
    const mock = await createMock(server, { status: 'draft', spareCount: 1 });

    await editor.setQuestionStatus(mock.chapter.questions[3].id, status);

    expect((await editor.getMock(mock.id)).sections[0].questions[3]).toMatchObject({
      id: mock.chapter.questions[10].id,
      isReserved: true,
    });
  });

  it('leaves each of its mocks short and flagged when no replacement exists', async () => {
    const mock = await createMock(server);
    const second = await editor.createFilledMock(mock.examId);

    const { shortMocks } = await editor.setQuestionStatus(mock.chapter.questions[0].id, status);

    expect(shortMocks).toMatchObject([{ id: mock.id }, { id: second.id }]);
    expect(await editor.getMock(mock.id)).toMatchObject({ isFlagged: true, missingCount: 1 });
    expect((await (await server.createUser()).get(`/mocks/${mock.id}`)).maxScore).toBe(18);
  });
});

describe('withdrawal', () => {
  async function seedMock(chapter, questionCount) {
    const exam = buildExam([chapter.id], { sections: [{ questionCount }] });
    const ids = chapter.questions.map((question) => question.id);
    const questionIds = { 'section-0': ids.slice(0, questionCount) };
    const mock = {
      id: `mock-${chapter.id}`,
      examId: exam.id,
      title: createTitle('Mock'),
      status: 'published',
      questionIds,
    };
    await seedContent(server, { chapters: [chapter], exams: [exam], mocks: [mock] });
    return { mockId: mock.id, ids };
  }

  it('does not split a question group', async () => {
    const chapter = buildChapter({ easy: 5 });
    for (const question of chapter.questions.slice(0, 3)) question.groupId = chapter.id;
    const { mockId, ids } = await seedMock(chapter, 4);

    await editor.setQuestionStatus(ids[1], 'withdrawn');

    expect(await editor.listMockQuestionIds(mockId)).toEqual([ids[0], ids[2], ids[4], ids[3]]);
  });

  it.each([
    ['its own part of the topic mix', 2, 0],
    ['another part when its own is exhausted', 1, 1],
  ])('takes the replacement from %s', async (_name, firstChapterSize, expectedChapterIndex) => {
    const chapters = [firstChapterSize, 20].map((easy) => buildChapter({ easy }));
    const sources = chapters.map(({ id }) => ({ chapterIds: [id], questionCount: 1 }));
    const exam = buildExam([], { sections: [{ questionCount: 2, sources }] });
    await seedContent(server, { chapters, exams: [exam] });
    const mock = await editor.createFilledMock(exam.id);
    const index = listQuestionIds(mock).findIndex((id) => id.startsWith(chapters[0].id));

    await editor.setQuestionStatus(listQuestionIds(mock)[index], 'withdrawn');

    expect((await editor.listMockQuestionIds(mock.id))[index]).toContain(
      chapters[expectedChapterIndex].id,
    );
  });

  it('prefers a replacement of the same level', async () => {
    const { mockId, ids } = await seedMock(buildChapter({ hard: 2, easy: 20, medium: 20 }), 1);

    await editor.setQuestionStatus(ids[0], 'withdrawn');

    expect(await editor.listMockQuestionIds(mockId)).toEqual([ids[1]]);
  });
});

describe('the problem types of a replacement', () => {
  it('excludes a type that the section already holds twice', async () => {
    const mock = await createMock(server, { spareCount: 1 });
    const ids = mock.chapter.questions.map(({ id }) => id);
    await server.query(`update questions set problem_type_id = 'ratio' where id = any($1)`, [
      [ids[1], ids[2], ids[10]],
    ]);
    const other = await editor.createQuestion(mock.chapter, { level: 'medium' });
    await editor.setQuestionStatus(other.id, 'published');

    await editor.setQuestionStatus(ids[0], 'withdrawn');

    expect((await editor.listMockQuestionIds(mock.id))[0]).toBe(other.id);
  });
});
