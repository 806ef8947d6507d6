import { range } from 'es-toolkit';
import { copyResult } from '../dev/test-history.js';
import { useEditor } from './support/editor.js';
import { createMock, createTitle } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);
let mock, questionId, user, result;

beforeEach(async () => {
  mock = await createMock(server, { spareCount: 1 });
  questionId = mock.chapter.questions[0].id;
  user = await server.createUser();
  result = await user.takeTest('mock', mock.id, 'w');
});

function sendReport(reporter, fields = {}) {
  return reporter.send('POST', '/reports', { questionId, reason: 'wrong_answer', ...fields });
}

async function createParticipant(outcomes) {
  const participant = await server.createUser();
  await participant.takeTest('mock', mock.id, outcomes);
  return participant;
}

function sendResolution(request) {
  return editor.send('POST', `/editor/reports/${questionId}/resolve`, request);
}

describe('reporting', () => {
  it('acceptance 8: refuses a second report of the same question', async () => {
    expect((await sendReport(user)).body).toMatchObject({ status: 'open', note: '' });

    expect(await sendReport(user)).toMatchObject({
      status: 409,
      body: { code: 'already_reported' },
    });
  });

  it('stores one of several parallel reports', async () => {
    const responses = await Promise.all(range(4).map(() => sendReport(user)));

    expect(responses.map(({ status }) => status).toSorted((left, right) => left - right)).toEqual([
      200, 409, 409, 409,
    ]);
  });

  it.each([
    [500, 200],
    [501, 400],
  ])('answers a note of %i characters with %i', async (length, expectedStatus) => {
    expect((await sendReport(user, { note: 'क'.repeat(length) })).status).toBe(expectedStatus);
  });

  it('is refused while the solution is not open', async () => {
    const participant = await server.createUser();
    await participant.startAttempt('mock', mock.id);

    expect((await sendReport(participant)).body.code).toBe('solution_not_open');
  });

  it('is possible again after a resolution', async () => {
    await sendReport(user);
    await sendResolution({ action: 'reject', editorNote: 'The key is right.' });

    expect((await sendReport(user)).status).toBe(200);
  });

  it("does not list another user's report", async () => {
    await sendReport(await createParticipant(''));

    expect((await user.get('/reports')).items).toEqual([]);
  });

  it('is erased with the account', async () => {
    await sendReport(user);

    await user.call('DELETE', '/account');

    expect((await editor.get(`/editor/reports/${questionId}`)).reportCount).toBe(0);
  });
});

describe('report queue', () => {
  it('groups reports by question, most reported first', async () => {
    const otherId = mock.chapter.questions[1].id;
    await sendReport(user);
    await sendReport(user, { questionId: otherId, reason: 'translation_error' });
    await sendReport(await createParticipant(''), {
      questionId: otherId,
      reason: 'translation_error',
    });

    const { items } = await editor.get('/editor/reports');

    expect(items.filter((item) => item.questionId.startsWith(mock.chapter.id))).toMatchObject([
      { questionId: otherId, reportCount: 2, topReason: 'translation_error' },
      { questionId, reportCount: 1, topReason: 'wrong_answer' },
    ]);
  });

  it('splits the answers over the options in their current order', async () => {
    for (const outcomes of ['w', 'w', 'c', '']) await createParticipant(outcomes);
    const { options } = mock.chapter.questions[0];
    await editor.editQuestion(questionId, { options: options.toReversed(), correctIndex: 3 });

    expect((await editor.get(`/editor/reports/${questionId}`)).answerSplit).toEqual({
      answeredCount: 4,
      skippedCount: 1,
      options: [
        { answerCount: 0, percent: 0 },
        { answerCount: 0, percent: 0 },
        { answerCount: 3, percent: 75 },
        { answerCount: 1, percent: 25 },
      ],
    });
  });

  it('splits the answers of the latest 500 attempts', async () => {
    // The copies are older than the attempt, and have no answers.
    await copyResult(server.database, result.id, 505);

    expect((await editor.get(`/editor/reports/${questionId}`)).answerSplit).toMatchObject({
      answeredCount: 1,
      skippedCount: 499,
    });
  });
});

describe('resolution', () => {
  beforeEach(() => sendReport(user));

  it('acceptance 9: a withdrawal leaves new attempts and accepts the report', async () => {
    await sendResolution({ action: 'withdraw' });

    const { keys } = await user.startAttempt('mock', mock.id);
    expect(keys).toHaveLength(10);
    expect(keys.map((key) => key.questionId)).not.toContain(questionId);
    expect((await user.get('/reports')).items).toMatchObject([{ status: 'accepted' }]);
  });

  it('keeps a past score after a withdrawal, and labels the solution', async () => {
    await sendResolution({ action: 'withdraw' });

    expect((await user.getResult(result)).score).toBe(-0.5);
    expect((await user.get(`/results/${result.id}/solutions`)).items[0].question.isWithdrawn).toBe(
      true,
    );
  });

  it('keeps a past score after a fix, and shows the corrected solution', async () => {
    const question = await editor.getQuestion(questionId);

    await sendResolution({
      action: 'fix',
      question: { ...question, correctIndex: 1, solution: createTitle('Fixed') },
    });

    expect((await user.getResult(result)).score).toBe(-0.5);
    expect((await user.get(`/results/${result.id}/solutions`)).items[0]).toMatchObject({
      isCorrected: true,
      question: { correctIndex: 1, solution: { en: 'Fixed' } },
    });
  });

  it('leaves the reports open when the fix is stale', async () => {
    const question = await editor.getQuestion(questionId);
    await editor.editQuestion(questionId, { level: 'hard' });

    expect((await sendResolution({ action: 'fix', question })).body.code).toBe('edit_conflict');
    expect((await user.get('/reports')).items).toMatchObject([{ status: 'open' }]);
  });

  it('sends the reply to every reporter', async () => {
    const participant = await createParticipant('');
    await sendReport(participant);

    await sendResolution({ action: 'reject', editorNote: 'उत्तर सही है।' });

    for (const reporter of [user, participant]) {
      expect((await reporter.get('/reports')).items).toMatchObject([
        { status: 'rejected', editorNote: 'उत्तर सही है।' },
      ]);
    }
  });

  it.each([
    [{ action: 'reject', editorNote: ' ' }, 'editorNote'],
    [{ action: 'fix' }, 'question'],
  ])('refuses %j', async (request, expectedPath) => {
    expect((await sendResolution(request)).body.details).toMatchObject([{ path: expectedPath }]);
  });

  it('refuses a second resolution', async () => {
    await sendResolution({ action: 'reject', editorNote: 'No.' });

    expect((await sendResolution({ action: 'withdraw' })).body.code).toBe('edit_conflict');
  });
});
