import { sortBy } from 'es-toolkit';
import { addMs, MINUTE_MS } from '../src/common/time.js';
import { useEditor } from './support/editor.js';
import { createChapter, createLiveExam } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const editor = useEditor(server);

/** Runs `task` while the request of `sendEdit` waits for `tableName`, and returns its response. */
async function runDuringEdit(tableName, sendEdit, task) {
  let response;
  await server.database.transaction(async (transaction) => {
    await transaction.execute(`lock table ${tableName}`);
    response = sendEdit();
    await server.waitUntilQueryIsBlocked();
    await task();
  });
  return response;
}

it('closes a live exam after a running edit of its question, without a deadlock', async () => {
  const exam = await createLiveExam(server, { spareCount: 1 });
  const [withdrawn, kept] = exam.mock.chapter.questions;
  await server.runDueWork();
  server.clock.set(addMs(exam.endsAt, 3 * MINUTE_MS));

  // The withdrawal reads `topics` after it locks the question and before it locks the exam.
  const withdrawal = await runDuringEdit(
    'topics',
    () => editor.send('PUT', `/editor/questions/${withdrawn.id}/status`, { status: 'withdrawn' }),
    () => server.runDueWork(),
  );
  await server.runDueWork();

  expect(withdrawal.status).toBe(200);
  expect((await editor.getQuestion(kept.id)).isReserved).toBe(false);
});

it('starts an attempt on a question while an edit of it is uncommitted', async () => {
  const [chapter, user] = [await createChapter(server, { easy: 1 }), await server.createUser()];
  const question = await editor.getQuestion(chapter.questions[0].id);

  // The edit reads `mock_questions` for its response, after it has written the question.
  await runDuringEdit(
    'mock_questions',
    () => editor.send('PUT', `/editor/questions/${question.id}`, { ...question, correctIndex: 1 }),
    async () => {
      const { keys } = await user.startAttempt('practice', chapter.id);
      expect(keys).toEqual([{ questionId: question.id, correctIndex: 0 }]);
    },
  );
});

it('cancels an unfrozen open exam during an entry, without a deadlock', async () => {
  const exam = await createLiveExam(server);
  const users = [await server.createUser(), await server.createUser()];
  for (const user of users) await user.call('POST', `/live/${exam.id}/register`);
  const [lockedUser, entrant] = sortBy(users, ['userId']);

  // The cancellation locks the users in id order, so it waits before it reaches `entrant`.
  const { cancellation } = await server.database.transaction(async (transaction) => {
    await transaction.execute(`select from users where id = '${lockedUser.userId}' for update`);
    const request = editor.call('POST', `/editor/live/${exam.id}/cancel`);
    await server.waitUntilQueryIsBlocked();
    await entrant.startAttempt('live', exam.id);
    return { cancellation: request };
  });

  expect(await cancellation).toMatchObject({ status: 'cancelled', participantCount: 0 });
});
