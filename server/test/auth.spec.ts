import { randomUUID } from 'node:crypto';
import { AuthService } from '../src/auth/auth.service.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/common/time.js';
import { createMock } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const { guest } = server;
let email;

beforeEach(() => {
  email = `${randomUUID()}@kasauti.test`;
  server.smtpServer.isFailing = false;
});

async function requestCode(fields = {}) {
  await guest.call('POST', '/auth/code', { email, ...fields });
  return server.smtpServer.findLatestMail(email).code;
}

function verifyCode(code) {
  return guest.send('POST', '/auth/verify', { email, code });
}

async function sendWrongCodes(code, tryCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < tryCount; index++) await verifyCode(wrongCode);
}

describe('sign-in', () => {
  it('opens a session with the mailed code', async () => {
    const { body } = await verifyCode(await requestCode());

    const profile = await guest.send('GET', '/profile', undefined, {
      authorization: `Bearer ${body.token}`,
    });

    expect(body.firstSignIn).toBe(true);
    expect(profile.body).toMatchObject({ email, freeMocksUsed: 0, targetExamIds: [] });
  });

  it('is not a first sign-in once Onboarding is complete', async () => {
    await server.createUser({ email, targetExamIds: ['ssc-cgl'] });

    expect((await verifyCode(await requestCode())).body.firstSignIn).toBe(false);
  });

  it('ignores the case and surrounding spaces of an email', async () => {
    const code = await requestCode({ email: `  ${email.toUpperCase()} ` });

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('writes the mail in the requested language', async () => {
    const code = await requestCode({ language: 'hi' });

    expect(server.smtpServer.findLatestMail(email).subject).toBe(
      `${code} आपका कसौटी साइन-इन कोड है`,
    );
  });

  it('accepts a code once among parallel tries', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 400, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1000, 200],
    [10 * MINUTE_MS, 400],
  ])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
    const code = await requestCode();
    server.clock.advance(ageMs);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('answers the right code after %i wrong tries with %i', async (tryCount, expectedStatus) => {
    const code = await requestCode();
    await sendWrongCodes(code, tryCount);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it('refuses a sixth code in an hour, with the wait time', async () => {
    for (let index = 0; index < 5; index++) await requestCode();
    server.clock.advance(20 * MINUTE_MS);

    const { status, body, headers } = await guest.send('POST', '/auth/code', { email });

    expect([status, body.code, body.retryAfterSeconds]).toEqual([429, 'rate_limited', 2400]);
    expect(headers['retry-after']).toBe('2400');
  });

  it('refuses even the right code after 20 failed tries in a day', async () => {
    for (let index = 0; index < 4; index++) await sendWrongCodes(await requestCode(), 5);
    server.clock.advance(HOUR_MS);

    expect((await verifyCode(await requestCode())).body.code).toBe('rate_limited');
  });

  it('does not count a mail that the SMTP server refused', async () => {
    server.smtpServer.isFailing = true;
    for (let index = 0; index < 6; index++) {
      expect(await guest.getError('POST', '/auth/code', { email })).toBe('503 mail_unavailable');
    }
    server.smtpServer.isFailing = false;

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  it('stores neither the email of a pending code nor a token', async () => {
    const { body } = await verifyCode(await requestCode());
    await requestCode();

    const rows = await server.query(
      `select t::text from sign_in_codes t union all select t::text from sessions t
       union all select t::text from rate_limits t`,
    );

    expect(JSON.stringify(rows)).not.toContain(email);
    expect(JSON.stringify(rows)).not.toContain(body.token);
  });
});

describe('sessions', () => {
  it('expires after 30 days', async () => {
    const user = await server.createUser();
    server.clock.advance(30 * DAY_MS);

    expect(await user.getError('GET', '/profile')).toBe('401 unauthenticated');
  });

  it('is renewed by starting an attempt', async () => {
    const [user, mock] = [await server.createUser(), await createMock(server)];
    server.clock.advance(29 * DAY_MS);
    await user.startAttempt('mock', mock.id);
    server.clock.advance(29 * DAY_MS);

    expect((await user.send('GET', '/profile')).status).toBe(200);
  });

  it('is revoked by signing out', async () => {
    const user = await server.createUser();
    await user.call('DELETE', '/auth/session');

    expect(await user.getError('GET', '/profile')).toBe('401 unauthenticated');
  });

  it('removes expired codes, sessions and counters', async () => {
    await verifyCode(await requestCode());
    await requestCode();
    server.clock.advance(100 * DAY_MS);

    await server.app.get(AuthService).deleteExpiredRows();

    expect(
      await server.query(
        'select 1 from sessions union select 2 from sign_in_codes union select 3 from rate_limits',
      ),
    ).toEqual([]);
  });
});
