import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';

const START_TIMEOUT_MS = 50_000;

/** Runs an entry of src/ in a child process that has only the variables of `environment`. */
export function spawnEntry(entryPath, environment, commandArguments = []) {
  const child = spawn(
    process.execPath,
    [
      '--import',
      '@swc-node/register/esm-register',
      '--no-warnings',
      entryPath,
      ...commandArguments,
    ],
    { env: environment },
  );
  const entry = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
    waitForOutput: (pattern) =>
      vi.waitFor(
        () => {
          expect(entry.output).toMatch(pattern);
          return pattern.exec(entry.output);
        },
        { timeout: START_TIMEOUT_MS },
      ),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (entry.output += text));
  }
  onTestFinished(() => void child.kill('SIGKILL'));
  return entry;
}

/** Starts src/main.ts on the database and SMTP server of a test server. */
export async function startProductionServer(server, environment = {}) {
  const entry = spawnEntry('src/main.ts', {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.smtpUrl,
    MAIL_FROM: 'sign-in@kasauti.test',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const [, baseUrl] = await entry.waitForOutput(/Listening on (http:[^"]+)/);

  async function postJson(path, payload, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(payload),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  async function signIn(email) {
    await postJson('/auth/code', { email });
    const { code } = server.smtpServer.findLatestMail(email);
    const { token } = (await postJson('/auth/verify', { email, code })).body;
    return { code, token, headers: { authorization: `Bearer ${token}` } };
  }

  return Object.assign(entry, { postJson, signIn });
}
