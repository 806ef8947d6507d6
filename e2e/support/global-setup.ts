import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { promisify } from 'node:util';
import { concurrently } from 'concurrently';
import sirv from 'sirv';
import { EXPO_ENVIRONMENT } from '../../scripts/expo-environment';
import { OUTPUT_DIRECTORY } from '../../scripts/output-directories';

const HOST = '127.0.0.1';
const API_READY_TEXT = 'API on port';
const previewDirectory = path.join(OUTPUT_DIRECTORY, 'preview');

async function listenOnFreePort(
  listener?: RequestListener,
): Promise<{ server: Server; port: number }> {
  const server = createServer(listener).listen(0, HOST);
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

async function exportPreview(): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', previewDirectory, './dev'],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
}

/** Starts the dev server on free ports with a new database, and returns a function that stops it. */
async function startApi(): Promise<() => Promise<void>> {
  const [api, control] = await Promise.all([listenOnFreePort(), listenOnFreePort()]);
  api.server.close();
  control.server.close();
  process.env.E2E_API_URL = `http://${HOST}:${api.port}`;
  process.env.E2E_CONTROL_URL = `http://${HOST}:${control.port}`;

  const databaseName = `kasauti_e2e_${createHash('sha1').update(OUTPUT_DIRECTORY).digest('hex').slice(0, 8)}`;
  const outputStream = new PassThrough({ encoding: 'utf8' });
  const {
    commands: [command],
    result,
  } = concurrently(
    [
      {
        command: `npm run dev --prefix server -- --scratch-database ${databaseName} --host ${HOST}`,
        env: { PORT: api.port, CONTROL_PORT: control.port },
      },
    ],
    { outputStream },
  );
  const exited = Promise.allSettled([result]);
  command?.stderr.subscribe((output) => process.stderr.write(output));
  await new Promise<void>((resolve, reject) => {
    outputStream.on('data', (output: string) => output.includes(API_READY_TEXT) && resolve());
    void exited.then(() => reject(new Error('The API exited before it was ready.')));
  });
  return async () => {
    command?.kill();
    await exited;
  };
}

/**
 * Serves the browser preview and the API. E2E_SKIP_EXPORT reuses the previous export;
 * E2E_API_URL with E2E_CONTROL_URL reuses a running dev server.
 */
export default async function setUpServers(): Promise<() => Promise<void>> {
  if (!process.env.E2E_SKIP_EXPORT) await exportPreview();
  const stopApi = process.env.E2E_API_URL ? undefined : await startApi();
  const preview = await listenOnFreePort(sirv(previewDirectory, { single: true }));
  process.env.E2E_PREVIEW_URL = `http://${HOST}:${preview.port}`;
  return async () => {
    preview.server.close();
    await stopApi?.();
  };
}
