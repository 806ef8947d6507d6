import { buildChapter, buildExam, createMock, seedContent } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

function changeKey(chapter) {
  return {
    ...chapter,
    questions: chapter.questions.with(0, { ...chapter.questions[0], correctIndex: 3 }),
  };
}

it('writes nothing when it runs again', async () => {
  const mock = await createMock(server);

  expect(
    await seedContent(server, { chapters: [mock.chapter], exams: [mock.exam], mocks: [mock] }),
  ).toEqual({
    writtenQuestionCount: 0,
    insertedMockCount: 0,
  });
});

it('adds a version for changed content, and past results keep their score', async () => {
  const [mock, user] = [await createMock(server), await server.createUser()];
  const result = await user.takeTest('mock', mock.id, 'c');

  await seedContent(server, { chapters: [changeKey(mock.chapter)] });

  expect((await user.getResult(result)).score).toBe(2);
  expect((await user.get(`/results/${result.id}/solutions`)).items[0]).toMatchObject({
    isCorrected: true,
    question: { correctIndex: 3 },
  });
});

it('leaves a question that an editor changed', async () => {
  const chapter = buildChapter({ easy: 1 });
  await seedContent(server, { chapters: [chapter] });
  await server.query('update questions set seed_hash = null where id = $1', [
    chapter.questions[0].id,
  ]);

  expect((await seedContent(server, { chapters: [changeKey(chapter)] })).writtenQuestionCount).toBe(
    0,
  );
});

it('leaves an exam that an editor changed', async () => {
  const chapters = [buildChapter({ easy: 1 })];
  const exam = buildExam([]);
  await seedContent(server, { chapters, exams: [exam] });
  await server.query(`update exams set name = 'Edited', seed_hash = null where id = $1`, [exam.id]);

  await seedContent(server, { chapters, exams: [{ ...exam, name: 'Reseeded' }] });

  expect(await server.query('select name from exams where id = $1', [exam.id])).toEqual([
    { name: 'Edited' },
  ]);
});
