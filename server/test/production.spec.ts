import { computeSha256 } from '../src/common/hash.js';
import { DAY_MS } from '../src/common/time.js';
import { createLiveExam } from './support/factories.js';
import { spawnEntry, startProductionServer } from './support/production-process.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function issueCodes(commandArguments, environment = {}) {
  const command = spawnEntry(
    'src/commands/issue-codes.ts',
    { DATABASE_URL: server.databaseUrl, ...environment },
    commandArguments,
  );
  return { exitCode: await command.exitCode, lines: command.output.trim().split('\n') };
}

describe('the production entry', () => {
  it('has no fake receipt, test login or dev clock', async () => {
    const api = await startProductionServer(server, { NODE_ENV: 'development' });
    const { headers } = await api.signIn('aspirant@kasauti.test');

    const receipt = await api.postJson(
      '/entitlements/validate',
      { receipt: 'fake:yearly:1' },
      headers,
    );
    const testLogin = await api.postJson('/users', { email: 'editor@kasauti.test' }, headers);
    const clock = await api.postJson('/clock', { advanceMs: DAY_MS }, headers);

    expect(receipt.body.code).toBe('invalid_receipt');
    expect([testLogin.status, clock.status]).toEqual([404, 404]);
    expect(Date.parse(clock.headers.get('x-server-time'))).toBeLessThanOrEqual(Date.now());
  });

  it('redeems a code that the command issued for a configured plan', async () => {
    const environment = { SUBSCRIPTION_PLANS: 'weekly:7:29' };
    const [api, { lines }] = await Promise.all([
      startProductionServer(server, environment),
      issueCodes(['weekly', '2'], environment),
    ]);
    const { headers } = await api.signIn('bina@kasauti.test');

    const { body } = await api.postJson('/entitlements/validate', { receipt: lines[1] }, headers);

    expect(lines).toHaveLength(2);
    expect(body).toMatchObject({ active: true, plan: 'weekly' });
  });

  it('sends security headers', async () => {
    const { headers } = await server.guest.send('GET', '/health/live');

    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('issues no code for an unknown plan', async () => {
    expect(await issueCodes(['lifetime'])).toEqual({
      exitCode: 1,
      lines: ['Usage: codes:issue <monthly|half-yearly|yearly> [count, 1 to 10000]'],
    });
  });

  it('names each bad variable and exits without a stack trace', async () => {
    const entry = spawnEntry('src/main.ts', {
      DATABASE_URL: 'mysql://user:secret@127.0.0.1/kasauti',
      MAIL_FROM: 'sign-in@kasauti.test',
      TRUSTED_PROXIES: '10.0.0.0/8, gateway',
    });

    expect(await entry.exitCode).toBe(1);
    expect(entry.output.trim().split('\n')).toEqual([
      'Missing or invalid environment variables:',
      '  DATABASE_URL: Expected a postgres:// URL',
      '  SMTP_URL: Expected an smtp:// or smtps:// URL',
      '  TRUSTED_PROXIES.1: Expected an IP address or a CIDR range',
    ]);
  });

  it('logs JSON without a token, code, email or query parameter when queries fail', async () => {
    const email = 'chetan@kasauti.test';
    const api = await startProductionServer(server);
    const { code, token } = await api.signIn(email);
    await server.query('alter table users rename to users_renamed');
    await server.query('alter table attempts rename to attempts_renamed');
    onTestFinished(async () => {
      await server.query('alter table users_renamed rename to users');
      await server.query('alter table attempts_renamed rename to attempts');
    });

    await api.signIn(email);
    await api.waitForOutput(/users\\" does not exist.*\n/);
    await api.waitForOutput(/attempts\\" does not exist.*\n/);

    const lines = api.output.split('\n').slice(0, -1);
    const messages = lines.map((line) => JSON.parse(line).message).join('\n');
    for (const secret of [email, code, token, 'params:']) expect(messages).not.toContain(secret);
  });

  it('finishes a running job on SIGTERM, then exits with 0', async () => {
    const api = await startProductionServer(server);
    const liveExam = await createLiveExam(server);
    await server.query(
      `update live_exams set starts_at = now() + interval '1 day', ends_at = now() + interval '2 days'`,
    );

    // The job blocks in its first step; ranking is a later transaction of the same run.
    await server.database.transaction(async (transaction) => {
      await transaction.execute('lock table attempts');
      await server.waitUntilQueryIsBlocked();
      await transaction.execute(
        `update live_exams set starts_at = now() - interval '2 days', ends_at = now() - interval '1 day'`,
      );
      api.child.kill('SIGTERM');
      await api.waitForOutput(/Stopping after [12] running jobs/);
    });

    expect(await api.exitCode).toBe(0);
    expect(await server.query('select stage from live_exams where id = $1', [liveExam.id])).toEqual(
      [{ stage: 'ranked' }],
    );
  });

  it.each([
    ['counts the forwarded address of a trusted proxy', '127.0.0.1', '203.0.113.1', 1],
    ['ignores the forwarded address of another peer', '10.0.0.0/8', '203.0.113.2', 0],
  ])('%s', async (_name, trustedProxies, clientIp, expectedRowCount) => {
    const api = await startProductionServer(server, { TRUSTED_PROXIES: trustedProxies });

    await api.postJson(
      '/auth/code',
      { email: 'dev@kasauti.test' },
      { 'x-forwarded-for': clientIp },
    );

    const keyHash = computeSha256(`codes-per-ip:${clientIp}`);
    expect(await server.findTablesContaining(keyHash)).toHaveLength(expectedRowCount);
  });
});
