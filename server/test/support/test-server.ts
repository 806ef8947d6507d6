import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import { AdjustableClock } from '../../dev/adjustable-clock.js';
import { FakeSmtpServer } from '../../dev/fake-smtp-server.js';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getLocalDatabaseUrl,
} from '../../dev/local-database.js';
import { signInTestUser } from '../../dev/test-users.js';
import { parseServerConfig } from '../../src/config/server-config.js';
import { createApp } from '../../src/create-app.js';
import { DATABASE } from '../../src/database/database.module.js';
import { runDueWork } from '../../src/jobs/run-due-work.js';
import { ApiClient } from './api-client.js';

/** 10:00 IST. The clock is reset to it before each test. */
export const START_TIME = new Date('2027-03-01T04:30:00.000Z');

class TestServer {
  clock = new AdjustableClock(false);
  smtpServer = new FakeSmtpServer();
  databaseUrl = getLocalDatabaseUrl(`kasauti_test_${randomUUID()}`);
  smtpUrl;
  app;
  database;
  /** A client without a session. */
  guest = new ApiClient(this);

  async start(appOptions) {
    await createDatabaseIfAbsent(this.databaseUrl, inject('templateUrl'));
    this.smtpUrl = await this.smtpServer.listen();
    const config = parseServerConfig({
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: this.smtpUrl,
      MAIL_FROM: 'sign-in@kasauti.test',
    });
    this.app = await createApp({ config, clock: this.clock, ...appOptions }, { logger: ['error'] });
    await this.app.init();
    await this.app.getHttpAdapter().getInstance().ready();
    this.database = this.app.get(DATABASE);
  }

  async stop() {
    await this.app?.close();
    await this.smtpServer.close();
    await dropDatabase(this.databaseUrl);
  }

  /** Returns a client of a new user; `values` are columns of `users`. */
  async createUser(values = {}) {
    return new ApiClient(this, await signInTestUser(this.database, values, this.clock.now()));
  }

  /** Runs what the scheduler runs every second. Tests have no scheduler. */
  runDueWork() {
    return runDueWork(this.database, this.clock.now());
  }

  /** Scans every column of every table, and returns the names of the tables that hold `text`. */
  async findTablesContaining(text) {
    const tables = await this.query(`select tablename from pg_tables where schemaname = 'public'`);
    const tableNames = [];
    for (const { tablename } of tables) {
      const rows = await this.query(
        `select from "${tablename}" entry where strpos(entry::text, $1) > 0 limit 1`,
        [text],
      );
      if (rows.length > 0) tableNames.push(tablename);
    }
    return tableNames;
  }

  /** Resolves once a query on this database waits for a lock. */
  waitUntilQueryIsBlocked() {
    const text = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return vi.waitUntil(async () => (await this.query(text)).length > 0, { timeout: 20_000 });
  }

  async query(text, values = []) {
    return (await this.database.$client.query(text, values)).rows;
  }
}

/** Runs the API on its own database for the tests of one file. */
export function useTestServer(appOptions = {}) {
  const server = new TestServer();
  server.clock.set(START_TIME);
  beforeAll(() => server.start(appOptions));
  beforeEach(() => server.clock.set(START_TIME));
  afterAll(() => server.stop());
  return server;
}
