import { range } from 'es-toolkit';
import { MINUTE_MS } from '../src/common/time.js';
import { createMock } from './support/factories.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const server = useTestServer();
let user, attempt;

beforeEach(async () => {
  const sections = range(4).map(() => ({ questionCount: 1 }));
  const mock = await createMock(server, { sections, durationsMin: [15, 15, 15, 15] });
  user = await server.createUser();
  attempt = await user.startAttempt('mock', mock.id);
});

function finishGroup(timingGroupIndex, finishedAt = server.clock.now()) {
  return user.send('POST', `/attempts/${attempt.id}/finish-timing-group`, {
    timingGroupIndex,
    finishedAt,
  });
}

async function getEndMinutes() {
  const { timingGroupEnds } = await user.startAttempt('mock', attempt.refId);
  return timingGroupEnds.map((end) => (Date.parse(end) - START_TIME.getTime()) / MINUTE_MS);
}

it('keeps the group ends on a resume at minute 31', async () => {
  server.clock.advance(31 * MINUTE_MS);

  expect(await getEndMinutes()).toEqual([15, 30, 45, 60]);
});

it('discards an answer to a group that has ended', async () => {
  server.clock.advance(15 * MINUTE_MS + 1000);

  expect(await user.saveOutcomes(attempt, 'cc')).toEqual({ discardedCount: 1 });
});

it('gives the next group its own duration after an early finish', async () => {
  server.clock.advance(5 * MINUTE_MS);
  await finishGroup(0);

  expect(await getEndMinutes()).toEqual([5, 20, 35, 50]);
});

it('uses the time at which a queued finish was made', async () => {
  server.clock.advance(5 * MINUTE_MS);
  const finishedAt = server.clock.now();
  server.clock.advance(20 * MINUTE_MS);

  await finishGroup(0, finishedAt);
  await finishGroup(0, finishedAt);

  expect(await getEndMinutes()).toEqual([5, 20, 35, 50]);
});

it('does not finish a group that has not opened', async () => {
  expect((await finishGroup(1)).body.code).toBe('timing_group_locked');
});

it('auto-submits at the earlier deadline', async () => {
  await finishGroup(0);
  server.clock.advance(45 * MINUTE_MS);

  expect(await user.getResult(attempt)).toMatchObject({
    state: 'auto_submitted',
    timeUsedMs: 2_700_000,
  });
});
