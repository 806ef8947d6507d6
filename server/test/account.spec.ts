import { computeSha256 } from '../src/common/hash.js';
import { MINUTE_MS } from '../src/common/time.js';
import { runDueWork } from '../src/jobs/run-due-work.js';
import { issueActivationCodes } from '../src/subscription/activation-codes.js';
import { useEditor } from './support/editor.js';
import { createChapter, createLiveExam, createMock, createTitle } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);

/** Returns one `{ user, attempt }` per entry of `outcomesList`, with the clock at ranking time. */
async function takeLiveExam(outcomesList) {
  const liveExam = await createLiveExam(server);
  const participants = [];
  for (const outcomes of outcomesList) {
    const user = await server.createUser();
    const attempt = await user.startAttempt('live', liveExam.id);
    await user.saveOutcomes(attempt, outcomes);
    participants.push({ user, attempt });
  }
  server.clock.advance(90 * MINUTE_MS);
  return participants;
}

function listRankings({ refId }) {
  return server.query(
    `select rank, attempt_id is null as "isAnonymous" from live_rankings
     where live_exam_id = $1 order by rank`,
    [refId],
  );
}

async function useEveryFeature(user) {
  const mock = await createMock(server);
  const chapter = await createChapter(server, { easy: 30 });
  await user.call('PUT', '/profile', { targetExamIds: [mock.exam.id], language: 'hi' });
  const result = await user.takeTest('mock', mock.id, 'ccww');
  await user.takeTest('retry', result.id, 'c');
  await user.takeTest('practice', chapter.id, 'cw', { level: 'easy' });
  await user.takeTest('daily', (await user.get('/daily-test')).date, 'c');
  await user.call('PUT', `/bookmarks/${result.keys[0].questionId}`);
  await user.call('POST', '/reports', { questionId: result.keys[0].questionId, reason: 'other' });
  await user.get('/analysis');
  const plan = { id: 'monthly', durationDays: 30, priceInr: 99 };
  const [receipt] = await issueActivationCodes(server.database, plan, 1, server.clock.now());
  await user.call('POST', '/entitlements/validate', { receipt });
  await server.guest.call('POST', '/auth/code', { email: user.email });
}

describe('account deletion', () => {
  it('leaves the id and the email of the user in no table', async () => {
    const [{ user, attempt }] = await takeLiveExam(['cc']);
    await server.runDueWork();
    await useEveryFeature(user);
    expect(await server.findTablesContaining(user.userId)).toEqual(
      expect.arrayContaining([
        'answer_history',
        'bookmarks',
        'daily_tests',
        'redemptions',
        'reports',
      ]),
    );

    await user.call('DELETE', '/account');

    for (const text of [user.userId, user.email, computeSha256(user.email), attempt.id]) {
      expect(await server.findTablesContaining(text)).toEqual([]);
    }
  });

  it("leaves an editor's work without the editor's id", async () => {
    const mock = await createMock(server);
    const questionId = mock.chapter.questions[0].id;
    await editor.editQuestion(questionId, { level: 'hard', solution: createTitle('New') });
    await editor.editPattern(mock.exam.id, (pattern) => pattern.year++);
    expect(await server.findTablesContaining(editor.userId)).toEqual(
      expect.arrayContaining(['exams', 'questions', 'question_versions']),
    );

    await editor.call('DELETE', '/account');

    expect(await server.findTablesContaining(editor.userId)).toEqual([]);
    expect(await server.query('select level from questions where id = $1', [questionId])).toEqual([
      { level: 'hard' },
    ]);
  });

  it('revokes every session of the user', async () => {
    const user = await server.createUser();
    const otherDevice = await server.createUser({ email: user.email });

    await user.call('DELETE', '/account');

    expect(await otherDevice.getError('GET', '/profile')).toBe('401 unauthenticated');
  });

  it('deletes a personalized snapshot once no other user shares it', async () => {
    const mock = await createMock(server);
    const users = [await server.createUser(), await server.createUser()];
    const retries = [];
    for (const user of users) {
      const result = await user.takeTest('mock', mock.id, 'cww');
      retries.push(await user.startAttempt('retry', result.id));
    }
    const [{ id: snapshotId }] = await server.query(
      'select snapshot_id as id from attempts where id = $1',
      [retries[0].id],
    );

    await users[0].call('DELETE', '/account');
    expect((await users[1].get(`/attempts/${retries[1].id}/paper`)).questions).toHaveLength(2);
    await users[1].call('DELETE', '/account');
    expect(await server.findTablesContaining(snapshotId)).toEqual([]);
  });

  it('changes no published rank, percentile or participant count', async () => {
    const [first, second] = await takeLiveExam(['ccc', 'cc', 'c']);
    await server.runDueWork();

    await first.user.call('DELETE', '/account');

    expect(await second.user.getResult(second.attempt)).toMatchObject({
      rank: 2,
      percentile: 33.33,
      participantCount: 3,
    });
  });

  it('waits for a ranking in progress, which keeps an anonymous row', async () => {
    const [first] = await takeLiveExam(['ccc', 'cc']);

    const { deletion } = await server.database.transaction(async (transaction) => {
      await runDueWork(transaction, server.clock.now());
      const request = first.user.call('DELETE', '/account');
      await server.waitUntilQueryIsBlocked();
      return { deletion: request };
    });
    await deletion;

    expect(await listRankings(first.attempt)).toEqual([
      { rank: 1, isAnonymous: true },
      { rank: 2, isAnonymous: false },
    ]);
  });

  it('ranks the others without a participant who left before the ranking', async () => {
    const [first] = await takeLiveExam(['ccc', 'cc']);

    await first.user.call('DELETE', '/account');
    await server.runDueWork();

    expect(await listRankings(first.attempt)).toEqual([{ rank: 1, isAnonymous: false }]);
  });
});

describe('a write that overlaps the deletion of its account', () => {
  it('is answered as unauthenticated', async () => {
    const [user, mock] = [await server.createUser(), await createMock(server)];
    const { keys } = await user.takeTest('mock', mock.id, 'c');
    const connection = await server.database.$client.connect();
    await connection.query('begin');
    await connection.query('delete from users where id = $1', [user.userId]);

    const error = user.getError('PUT', `/bookmarks/${keys[0].questionId}`);
    await server.waitUntilQueryIsBlocked();
    await connection.query('commit');
    connection.release();

    expect(await error).toBe('401 unauthenticated');
  });
});
