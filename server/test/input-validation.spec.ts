import { randomUUID } from 'node:crypto';
import openApi from '../openapi.json' with { type: 'json' };
import { createMock } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const PUBLIC_ROUTES = ['POST /auth/code', 'POST /auth/verify', 'GET /exams', 'GET /plans'];
const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => [method.toUpperCase(), path]),
);
const privateRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(route.join(' ')));

describe('every route', () => {
  it.each(privateRoutes)('%s %s requires a session', async (method, path) => {
    const url = path.replaceAll(/\{\w+\}/g, randomUUID());

    expect(await server.guest.getError(method, url)).toBe('401 unauthenticated');
  });

  it.each(routes.filter(([, path]) => path.includes('{')))(
    '%s %s refuses a malformed id',
    async (method, path) => {
      const editor = await server.createUser({ isEditor: true });

      expect(await editor.getError(method, path.replaceAll(/\{\w+\}/g, 'a%00b'))).toBe(
        '400 invalid_request',
      );
    },
  );
});

describe('a request without a body', () => {
  const headers = { 'content-type': 'application/json' };

  it('submits an attempt although it names a content type', async () => {
    const [user, mock] = [await server.createUser(), await createMock(server)];
    const { id } = await user.startAttempt('mock', mock.id);

    const { body } = await user.send('POST', `/attempts/${id}/submit`, '', headers);

    expect(body.state).toBe('submitted');
  });

  it('fills a mock', async () => {
    const editor = await server.createUser({ isEditor: true });
    const mock = await createMock(server);

    expect((await editor.call('POST', `/editor/mocks/${mock.id}/fill`)).questionCount).toBe(10);
  });

  it('signs out although it names a content type', async () => {
    const user = await server.createUser();

    expect((await user.send('DELETE', '/auth/session', undefined, headers)).status).toBe(204);
  });
});

describe('malformed requests', () => {
  it('refuses a live exam that would end after the year 9999', async () => {
    const editor = await server.createUser({ isEditor: true });
    const mock = await createMock(server, { status: 'draft' });
    const request = { mockTestId: mock.id, startsAt: '9999-12-31T23:30:00Z' };

    expect(await editor.getError('POST', '/editor/live', request)).toBe('400 invalid_request');
  });

  it.each([
    ['broken JSON', '{"email":', 'application/json', '400 invalid_request'],
    ['an empty JSON body', '', 'application/json', '400 invalid_request'],
    ['another media type', '<a/>', 'application/xml', '400 invalid_request'],
    [
      'an oversized body',
      JSON.stringify({ email: 'a'.repeat(300_000) }),
      'application/json',
      '413 payload_too_large',
    ],
  ])('refuses %s', async (_label, payload, contentType, expected) => {
    const { status, body } = await server.guest.send('POST', '/auth/code', payload, {
      'content-type': contentType,
    });

    expect(`${status} ${body.code}`).toBe(expected);
  });

  it('names the invalid field', async () => {
    const { body } = await server.guest.send('POST', '/auth/code', { email: 'not-an-email' });

    expect(body.details).toEqual([{ path: 'email', code: 'invalid_format' }]);
  });

  it('answers an unknown path with not_found', async () => {
    expect(await server.guest.getError('GET', '/missing')).toBe('404 not_found');
  });

  it.each([
    ['a NUL in displayName', { displayName: 'a\0b' }],
    ['an unknown exam', { targetExamIds: ['missing'] }],
    ['no exam', { targetExamIds: [] }],
  ])('refuses a profile with %s', async (_label, fields) => {
    const [user, mock] = [await server.createUser(), await createMock(server)];
    const profile = { targetExamIds: [mock.examId], language: 'hi', ...fields };

    expect(await user.getError('PUT', '/profile', profile)).toBe('400 invalid_request');
  });

  it('ignores profile fields that a user may not set', async () => {
    const [user, mock] = [await server.createUser({ freeMocksUsed: 5 }), await createMock(server)];

    const profile = await user.call('PUT', '/profile', {
      targetExamIds: [mock.examId],
      language: 'hi',
      isEditor: true,
      freeMocksUsed: 0,
    });

    expect(profile).toMatchObject({ language: 'hi', isEditor: false, freeMocksUsed: 5 });
  });
});

describe('ownership', () => {
  it.each([
    ['GET', '/attempts/:id'],
    ['GET', '/attempts/:id/paper'],
    ['PUT', '/attempts/:id/answers'],
    ['POST', '/attempts/:id/finish-timing-group'],
    ['POST', '/attempts/:id/submit'],
    ['GET', '/results/:id'],
    ['GET', '/results/:id/solutions'],
  ])('%s %s does not find the attempt of another user', async (method, path) => {
    const [owner, other, mock] = [
      await server.createUser(),
      await server.createUser(),
      await createMock(server),
    ];
    const attempt = await owner.startAttempt('mock', mock.id);
    const payload = {
      answers: other.createAnswers(attempt, 'c'),
      timingGroupIndex: 0,
      finishedAt: attempt.startedAt,
    };

    const error = await other.getError(
      method,
      path.replace(':id', attempt.id),
      method === 'GET' ? undefined : payload,
    );

    expect(error).toBe('404 not_found');
    expect(await owner.get(`/attempts/${attempt.id}`)).toMatchObject({
      state: 'in_progress',
      answers: [],
    });
  });
});
