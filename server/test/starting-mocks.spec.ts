import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { createMock, subscribeUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let mock;

beforeEach(async () => {
  mock = await createMock(server);
});

function getStartError(user, fields = {}) {
  return user.getError('POST', '/attempts', { kind: 'mock', refId: mock.id, ...fields });
}

async function getFreeMocksUsed(user) {
  return (await user.get('/profile')).freeMocksUsed;
}

describe('free quota', () => {
  it('acceptance 2: a sixth free mock is refused and creates no attempt', async () => {
    const user = await server.createUser({ freeMocksUsed: 5 });

    expect(await getStartError(user)).toBe('402 quota_exhausted');
    expect((await user.get('/attempts')).items).toEqual([]);
  });

  it('creates one attempt from 10 parallel starts', async () => {
    const user = await server.createUser({ freeMocksUsed: 4 });

    const attempts = await Promise.all(range(10).map(() => user.startAttempt('mock', mock.id)));

    expect(new Set(attempts.map((attempt) => attempt.id)).size).toBe(1);
    expect(await getFreeMocksUsed(user)).toBe(5);
  });

  it('gives the last free mock to one of two parallel starts', async () => {
    const user = await server.createUser({ freeMocksUsed: 4 });
    const otherMock = await createMock(server);

    const errors = await Promise.all([
      getStartError(user),
      getStartError(user, { refId: otherMock.id }),
    ]);

    expect(errors.toSorted((a, b) => a.localeCompare(b))).toEqual([
      '200 undefined',
      '402 quota_exhausted',
    ]);
  });

  it('counts a retake', async () => {
    const user = await server.createUser();
    await user.takeTest('mock', mock.id, 'c');
    await user.startAttempt('mock', mock.id);

    expect(await getFreeMocksUsed(user)).toBe(2);
  });

  it('returns the finished attempt for a repeated clientId', async () => {
    const user = await server.createUser();
    const clientId = randomUUID();
    const first = await user.takeTest('mock', mock.id, 'c', { clientId });

    expect((await user.startAttempt('mock', mock.id, { clientId })).id).toBe(first.id);
  });

  it('is not used by a subscriber', async () => {
    const user = await server.createUser({ freeMocksUsed: 2 });
    await subscribeUser(server, user, '2027-04-01T00:00:00Z');
    await user.startAttempt('mock', mock.id);

    expect(await getFreeMocksUsed(user)).toBe(2);
  });

  it('applies again when the entitlement has expired', async () => {
    const user = await server.createUser({ freeMocksUsed: 5 });
    await subscribeUser(server, user, server.clock.now());

    expect(await getStartError(user)).toBe('402 quota_exhausted');
  });

  it('does not cover a subscribers-only mock', async () => {
    await server.query('update mock_tests set is_free = false where id = $1', [mock.id]);

    expect(await getStartError(await server.createUser())).toBe('402 subscription_required');
  });

  it('is not used by a start with an unknown section choice', async () => {
    const user = await server.createUser();

    expect(await getStartError(user, { sectionChoices: { part: 'x' } })).toBe(
      '400 invalid_request',
    );
    expect(await getFreeMocksUsed(user)).toBe(0);
  });
});

describe('mock list', () => {
  it('locks every mock but the open one when the quota is spent', async () => {
    const user = await server.createUser({ freeMocksUsed: 4 });
    const otherMock = await createMock(server);
    const attempt = await user.startAttempt('mock', mock.id);

    expect(await user.get(`/mocks/${mock.id}`)).toMatchObject({
      isLocked: false,
      openAttemptId: attempt.id,
    });
    expect(await user.get(`/mocks/${otherMock.id}`)).toMatchObject({
      isLocked: true,
      openAttemptId: null,
    });
  });

  it('shows the totals and the last result', async () => {
    const user = await server.createUser();
    await user.takeTest('mock', mock.id, 'ccw');

    const { items } = await user.get('/mocks');

    expect(items.find(({ id }) => id === mock.id)).toMatchObject({
      questionCount: 10,
      durationMin: 60,
      maxScore: 20,
      lastResult: { score: 3.5, maxScore: 20 },
    });
  });

  it('does not offer a draft', async () => {
    const draft = await createMock(server, { status: 'draft' });

    expect(await getStartError(await server.createUser(), { refId: draft.id })).toBe(
      '404 not_found',
    );
  });
});

describe('paper', () => {
  it('holds no key or solution', async () => {
    const user = await server.createUser();
    const attempt = await user.startAttempt('mock', mock.id);

    const paper = await user.get(`/attempts/${attempt.id}/paper`);

    expect(paper.questions).toHaveLength(10);
    expect(JSON.stringify(paper)).not.toMatch(/correctIndex|solution|Explanation/);
  });

  it('is compressed for a client that accepts gzip', async () => {
    const user = await server.createUser();
    const url = `/attempts/${(await user.startAttempt('mock', mock.id)).id}/paper`;

    const { rawBody } = await user.send('GET', url, undefined, { 'accept-encoding': 'gzip' });

    expect(JSON.parse(gunzipSync(rawBody).toString())).toEqual(await user.get(url));
  });
});

describe('a published mock without questions', () => {
  it('is not listed', async () => {
    const [user, mock] = [await server.createUser(), await createMock(server)];

    await server.query('delete from mock_questions where mock_id = $1', [mock.id]);

    expect((await user.get('/mocks')).items.map(({ id }) => id)).not.toContain(mock.id);
  });
});
