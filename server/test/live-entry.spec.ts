import { range } from 'es-toolkit';
import { addMs, MINUTE_MS } from '../src/common/time.js';
import { createLiveExam } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let exam, user;

beforeEach(async () => {
  exam = await createLiveExam(server, { startsInMin: 30 });
  user = await server.createUser();
});

function registerUser() {
  return user.call('POST', `/live/${exam.id}/register`);
}

describe('registration', () => {
  it('uses one free live exam however often it is repeated, entry included', async () => {
    await Promise.all(range(5).map(registerUser));
    server.clock.set(exam.startsAt);
    await user.startAttempt('live', exam.id);

    expect((await user.get('/profile')).freeLiveUsed).toBe(1);
  });

  it('happens on entry', async () => {
    server.clock.set(exam.startsAt);
    await user.startAttempt('live', exam.id);

    expect(await user.get(`/live/${exam.id}`)).toMatchObject({
      isRegistered: true,
      registeredCount: 1,
      status: 'open',
    });
  });

  it('is refused after 3 free live exams', async () => {
    user = await server.createUser({ freeLiveUsed: 3 });

    expect(await user.getError('POST', `/live/${exam.id}/register`)).toBe('402 quota_exhausted');
  });

  it('is refused once entry has closed', async () => {
    server.clock.set(addMs(exam.endsAt, -9 * MINUTE_MS));

    expect(await user.getError('POST', `/live/${exam.id}/register`)).toBe('409 live_entry_closed');
  });
});

describe('entry', () => {
  it.each([
    ['startsAt', -1000, 'live_not_started'],
    ['startsAt', 0, undefined],
    ['endsAt', -10 * MINUTE_MS, undefined],
    ['endsAt', -10 * MINUTE_MS + 1000, 'live_entry_closed'],
  ])('at %s + %i ms gives error code %s', async (field, offsetMs, expectedCode) => {
    server.clock.set(addMs(exam[field], offsetMs));

    expect((await user.send('POST', '/attempts', { kind: 'live', refId: exam.id })).body.code).toBe(
      expectedCode,
    );
  });

  it('resumes after entry has closed', async () => {
    server.clock.set(exam.startsAt);
    const attempt = await user.startAttempt('live', exam.id);
    server.clock.set(addMs(exam.endsAt, -1000));

    expect(await user.startAttempt('live', exam.id)).toMatchObject({
      id: attempt.id,
      state: 'in_progress',
    });
  });

  it('acceptance 3: a late entrant is auto-submitted at endsAt', async () => {
    server.clock.set(addMs(exam.endsAt, -20 * MINUTE_MS));
    const attempt = await user.startAttempt('live', exam.id);
    server.clock.set(exam.endsAt);

    expect(await user.getResult(attempt)).toMatchObject({
      state: 'auto_submitted',
      submittedAt: '2027-03-01T06:00:00.000Z',
    });
  });

  it('runs timing groups from startsAt', async () => {
    exam = await createLiveExam(server, { sections: [{}, {}], durationsMin: [20, 20] });
    server.clock.advance(25 * MINUTE_MS);

    expect((await user.startAttempt('live', exam.id)).timingGroupEnds).toEqual([
      '2027-03-01T04:50:00.000Z',
      '2027-03-01T05:10:00.000Z',
    ]);
  });

  it('does not allow finishing a timing group early', async () => {
    server.clock.set(exam.startsAt);
    const attempt = await user.startAttempt('live', exam.id);
    const request = { timingGroupIndex: 0, finishedAt: exam.startsAt };

    expect(
      await user.getError('POST', `/attempts/${attempt.id}/finish-timing-group`, request),
    ).toBe('400 invalid_request');
  });

  it('gives parallel first entrants the same paper', async () => {
    server.clock.set(exam.startsAt);
    const users = await Promise.all(range(20).map(() => server.createUser()));

    await Promise.all(users.map((entrant) => entrant.startAttempt('live', exam.id)));

    expect(
      await server.query('select distinct snapshot_id from attempts where ref_id = $1', [exam.id]),
    ).toHaveLength(1);
  });
});
