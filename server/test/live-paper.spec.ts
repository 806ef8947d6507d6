import { HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { useEditor } from './support/editor.js';
import { createLiveExam, createMock } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);

function withdrawQuestions(mock) {
  const questionIds = mock.questionIds['section-0'];
  return editor.call('POST', '/editor/questions/status', { status: 'withdrawn', questionIds });
}

async function getLiveStatus(exam) {
  return (await editor.get(`/live/${exam.id}`)).status;
}

describe('a live exam whose questions were all withdrawn before its start', () => {
  async function openEmptyExam() {
    const exam = await createLiveExam(server, { startsInMin: 1 });
    await withdrawQuestions(exam.mock);
    server.clock.advance(MINUTE_MS);
    return exam;
  }

  it('refuses entry', async () => {
    const [exam, user] = [await openEmptyExam(), await server.createUser()];

    expect(await user.getError('POST', '/attempts', { kind: 'live', refId: exam.id })).toBe(
      '409 no_questions',
    );
  });

  it('can be cancelled', async () => {
    const exam = await openEmptyExam();

    expect((await editor.call('POST', `/editor/live/${exam.id}/cancel`)).status).toBe('cancelled');
  });

  it('is ranked without participants', async () => {
    const exam = await openEmptyExam();

    server.clock.advance(2 * HOUR_MS);
    await server.runDueWork();

    expect(await editor.get(`/live/${exam.id}`)).toMatchObject({
      status: 'ranked',
      participantCount: 0,
    });
  });
});

describe('the scheduled job', () => {
  it('ranks the other exams when one fails', async () => {
    const [corruptExam, exam] = [await createLiveExam(server), await createLiveExam(server)];
    await server.query(`update live_exams set snapshots = '[]', stage = 'closed' where id = $1`, [
      corruptExam.id,
    ]);
    onTestFinished(() => server.query('delete from live_exams where id = $1', [corruptExam.id]));

    server.clock.advance(2 * HOUR_MS);
    await expect(server.runDueWork()).rejects.toThrow(TypeError);

    expect(await getLiveStatus(exam)).toBe('ranked');
  });
});

describe('an open live exam', () => {
  it('shows the totals of its frozen paper after a pattern edit', async () => {
    const exam = await createLiveExam(server);

    await editor.editPattern(exam.mock.examId, ({ sections }) =>
      Object.assign(sections[0], { questionCount: 5, marksCorrect: '3' }),
    );

    const totals = { questionCount: 10, maxScore: 20 };
    expect(await editor.get(`/live/${exam.id}`)).toMatchObject({
      ...totals,
      format: { variants: [totals] },
    });
  });

  it('holds only reserved questions when a replacement overlaps its start', async () => {
    const { id, mock } = await createLiveExam(server, { startsInMin: 1, spareCount: 1 });
    const connection = await server.database.$client.connect();
    await connection.query('begin');
    await connection.query('select from mock_tests where id = $1 for no key update', [mock.id]);
    const replacement = editor.call('POST', `/editor/mocks/${mock.id}/replace-question`, {
      questionId: mock.questionIds['section-0'][0],
    });
    await server.waitUntilQueryIsBlocked();

    server.clock.advance(MINUTE_MS);
    await server.runDueWork();
    await connection.query('commit');
    connection.release();
    await replacement;

    const { keys } = await (await server.createUser()).startAttempt('live', id);
    expect((await editor.getQuestion(keys[0].questionId)).isReserved).toBe(true);
  });
});

describe('exposure of a live paper', () => {
  it('replaces a withdrawn question with an unseen one, whatever its level', async () => {
    const { mock } = await createLiveExam(server, { startsInMin: 60, spareCount: 1 });
    await (await server.createUser()).startAttempt('practice', mock.chapter.id);
    const unseen = await editor.createQuestion(mock.chapter, { level: 'medium' });
    await editor.setQuestionStatus(unseen.id, 'published');

    await editor.setQuestionStatus(mock.questionIds['section-0'][0], 'withdrawn');

    expect((await editor.listMockQuestionIds(mock.id))[0]).toBe(unseen.id);
  });

  it('counts the questions that another live exam has reserved', async () => {
    const mock = await createMock(server);
    const otherMock = await editor.createFilledMock(mock.examId);
    await editor.call('PUT', `/editor/mocks/${mock.id}/status`, { status: 'draft' });

    await editor.call('POST', '/editor/live', {
      mockTestId: mock.id,
      startsAt: '2027-03-02T10:00:00Z',
      confirmedExposedCount: 10,
    });

    expect((await editor.getMock(otherMock.id)).exposedQuestionCount).toBe(10);
  });
});
