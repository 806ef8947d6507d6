import { range } from 'es-toolkit';
import { addMs, DAY_MS, MINUTE_MS } from '../src/common/time.js';
import { useEditor } from './support/editor.js';
import { createLiveExam, createMock, subscribeUser } from './support/factories.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const STARTS_AT = '2027-03-01T18:00:00+05:30';

const server = useTestServer();
const editor = useEditor(server);

function sendSchedule(mock, fields = {}) {
  return editor.send('POST', '/editor/live', {
    mockTestId: mock.id,
    startsAt: STARTS_AT,
    ...fields,
  });
}

function sendCancellation(exam) {
  return editor.send('POST', `/editor/live/${exam.id}/cancel`);
}

async function isMockReserved(mock) {
  const { sections } = await editor.getMock(mock.id);
  return sections[0].questions.every((question) => question.isReserved);
}

describe('scheduling', () => {
  it('creates an exam that an aspirant enters at its start', async () => {
    const { examId } = await createMock(server, { spareCount: 10 });
    const { body: exam } = await sendSchedule(
      await editor.createFilledMock(examId, { isReserved: true }),
    );

    server.clock.set(new Date(STARTS_AT));
    const attempt = await (await server.createUser()).startAttempt('live', exam.id);

    expect(attempt.deadline).toBe('2027-03-01T13:30:00.000Z');
    expect(await editor.get(`/editor/live/${exam.id}`)).toMatchObject({
      status: 'open',
      registeredCount: 1,
      freeRegistrationCount: 1,
      participantCount: 1,
    });
  });

  it('needs a confirmation of the questions that users can see', async () => {
    const mock = await createMock(server);

    expect((await editor.getMock(mock.id)).exposedQuestionCount).toBe(10);
    expect((await sendSchedule(mock, { confirmedExposedCount: 9 })).body.code).toBe(
      'exposure_not_confirmed',
    );
  });

  it('counts a reserved question that was practised earlier as exposed', async () => {
    const { id, examId, chapter } = await createMock(server, { status: 'draft', spareCount: 4 });
    await (await server.createUser()).startAttempt('practice', chapter.id, { level: 'easy' });
    await editor.editPattern(examId, ({ sections }) => (sections[0].questionCount = 12));

    expect((await editor.call('POST', `/editor/mocks/${id}/fill`, {})).exposedQuestionCount).toBe(
      2,
    );
  });

  it('hides a published mock and reserves its questions', async () => {
    const mock = await createMock(server);

    await sendSchedule(mock, { confirmedExposedCount: 10 });

    expect(await editor.getError('GET', `/mocks/${mock.id}`)).toBe('404 not_found');
    expect(await isMockReserved(mock)).toBe(true);
  });

  it('schedules a mock once for parallel requests', async () => {
    const mock = await createMock(server, { status: 'draft' });

    const responses = await Promise.all(range(2).map(() => sendSchedule(mock)));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['mock_in_use']);
  });

  it('refuses a mock that does not fit', async () => {
    const mock = await createMock(server, { status: 'draft' });
    await editor.setQuestionStatus(mock.chapter.questions[0].id, 'withdrawn');

    expect((await sendSchedule(mock)).body.code).toBe('mock_does_not_fit');
  });

  it.each([
    [[60], { startsAt: '2027-03-01T09:59:00+05:30' }, 'in_past'],
    [[60], { endsAt: '2027-03-01T18:10:00+05:30' }, 'too_short'],
    [[60], { endsAt: '2027-03-02T18:01:00+05:30' }, 'too_long'],
    [[30, 30], { endsAt: '2027-03-01T19:01:00+05:30' }, 'duration_fixed'],
  ])('with timing groups %j refuses %j', async (durationsMin, fields, expectedCode) => {
    const mock = await createMock(server, { status: 'draft', sections: [{}, {}], durationsMin });

    expect((await sendSchedule(mock, fields)).body.details).toMatchObject([{ code: expectedCode }]);
  });

  it('prevents the publication of the draft', async () => {
    const { mock } = await createLiveExam(server, { startsInMin: 30 });

    expect(
      await editor.getError('PUT', `/editor/mocks/${mock.id}/status`, { status: 'published' }),
    ).toBe('409 mock_in_use');
  });
});

describe('rescheduling', () => {
  it('keeps registrations', async () => {
    const exam = await createLiveExam(server, { startsInMin: 30 });
    const user = await server.createUser();
    await user.call('POST', `/live/${exam.id}/register`);

    await editor.call('PUT', `/editor/live/${exam.id}`, { startsAt: STARTS_AT });

    expect(await user.get(`/live/${exam.id}`)).toMatchObject({
      startsAt: '2027-03-01T12:30:00.000Z',
      isRegistered: true,
    });
  });

  it('is refused once the exam has opened', async () => {
    const exam = await createLiveExam(server);

    expect(await editor.getError('PUT', `/editor/live/${exam.id}`, { startsAt: STARTS_AT })).toBe(
      '409 live_not_editable',
    );
  });
});

describe('cancellation', () => {
  it('returns free quota once, and only where it was used', async () => {
    const exam = await createLiveExam(server, { startsInMin: 30 });
    const freeUser = await server.createUser({ freeLiveUsed: 2 });
    const subscriber = await server.createUser({ freeLiveUsed: 3 });
    await subscribeUser(server, subscriber, addMs(START_TIME, DAY_MS));
    for (const user of [freeUser, subscriber]) await user.call('POST', `/live/${exam.id}/register`);

    await sendCancellation(exam);
    await sendCancellation(exam);

    expect((await freeUser.get('/profile')).freeLiveUsed).toBe(2);
    expect((await subscriber.get('/profile')).freeLiveUsed).toBe(3);
  });

  it('deletes the attempts of an open exam', async () => {
    const exam = await createLiveExam(server);
    const user = await server.createUser();
    const attempt = await user.startAttempt('live', exam.id);
    await user.saveOutcomes(attempt, 'cc');

    await sendCancellation(exam);

    expect(await user.getError('GET', `/results/${attempt.id}`)).toBe('404 not_found');
    expect(await user.getError('POST', '/attempts', { kind: 'live', refId: exam.id })).toBe(
      '409 live_entry_closed',
    );
  });

  it('leaves no attempt or used quota when users enter at the same time', async () => {
    const exam = await createLiveExam(server);
    await server.runDueWork();
    const users = await Promise.all(range(8).map(() => server.createUser()));
    for (const user of users.slice(0, 4)) await user.call('POST', `/live/${exam.id}/register`);

    const entries = users.map((user) =>
      user.send('POST', '/attempts', { kind: 'live', refId: exam.id }),
    );
    const [cancellation] = await Promise.all([sendCancellation(exam), ...entries]);

    expect(cancellation.body).toMatchObject({ status: 'cancelled', participantCount: 0 });
    for (const user of users) expect((await user.get('/profile')).freeLiveUsed).toBe(0);
  });

  it.each([
    ['draft', true],
    ['published', false],
  ])('leaves the reservation of a %s mock at %s', async (status, expectedIsReserved) => {
    const mock = await createMock(server, { status });
    const { body: exam } = await sendSchedule(mock, { confirmedExposedCount: 10 });

    await sendCancellation(exam);

    expect(await isMockReserved(mock)).toBe(expectedIsReserved);
  });

  it('is refused once scores are visible', async () => {
    const exam = await createLiveExam(server);
    server.clock.set(addMs(exam.endsAt, 121_000));

    expect((await sendCancellation(exam)).body.code).toBe('live_not_editable');
  });
});

describe('an open exam', () => {
  it('keeps its paper when a question is withdrawn before anyone enters', async () => {
    const exam = await createLiveExam(server, { spareCount: 1 });

    await editor.setQuestionStatus(exam.mock.chapter.questions[0].id, 'withdrawn');

    const { keys } = await (await server.createUser()).startAttempt('live', exam.id);
    expect(keys.map((key) => key.questionId)).toEqual(exam.mock.questionIds['section-0']);
  });

  it('keeps a question reserved that is unpublished and published again', async () => {
    const exam = await createLiveExam(server);
    const questionId = exam.mock.chapter.questions[0].id;

    await editor.setQuestionStatus(questionId, 'draft');
    await editor.setQuestionStatus(questionId, 'published');

    expect((await editor.getQuestion(questionId)).isReserved).toBe(true);
  });

  it('refuses a change of its mock', async () => {
    const { mock } = await createLiveExam(server);

    expect(await editor.getError('POST', `/editor/mocks/${mock.id}/fill`, {})).toBe(
      '409 live_not_editable',
    );
  });
});

describe('review of a live question', () => {
  let exam, questionId, participants;

  // On the first question, one participant chooses the key (0) and the other option 1.
  beforeEach(async () => {
    exam = await createLiveExam(server, { spareCount: 1 });
    questionId = exam.mock.chapter.questions[0].id;
    participants = [];
    for (const outcomes of ['cc', 'wc']) {
      const user = await server.createUser();
      const attempt = await user.startAttempt('live', exam.id);
      await user.saveOutcomes(attempt, outcomes);
      participants.push({ user, attempt });
    }
    await runUntil(3);
  });

  async function runUntil(minutesAfterEnd) {
    server.clock.set(addMs(exam.endsAt, minutesAfterEnd * MINUTE_MS));
    await server.runDueWork();
  }

  function listResults() {
    return Promise.all(participants.map(({ user, attempt }) => user.getResult(attempt)));
  }

  it('applies a correction before ranking to every participant', async () => {
    await editor.editQuestion(questionId, { correctIndex: 1 });
    await runUntil(30);

    expect(await listResults()).toMatchObject([
      { score: 1.5, rank: 2 },
      { score: 4, rank: 1 },
    ]);
  });

  it('scores a question withdrawn before ranking as 0 for everyone', async () => {
    await editor.setQuestionStatus(questionId, 'withdrawn');
    await runUntil(30);

    expect(await listResults()).toMatchObject([
      { score: 2, rank: 1 },
      { score: 2, rank: 1 },
    ]);
  });

  it.each([
    ['correction', () => editor.editQuestion(questionId, { correctIndex: 1 })],
    ['withdrawal', () => editor.setQuestionStatus(questionId, 'withdrawn')],
  ])('keeps scores and ranks after a %s that follows ranking', async (_name, applyReview) => {
    await runUntil(30);
    await applyReview();
    await runUntil(60);

    expect(await listResults()).toMatchObject([
      { score: 4, rank: 1 },
      { score: 1.5, rank: 2 },
    ]);
  });
});
