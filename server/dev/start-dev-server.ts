import { once } from 'es-toolkit';
import { loadValidBank } from '../content/report/bank-defects.js';
import { seedBank } from '../content/seed/seed-bank.js';
import { parseServerConfig } from '../src/config/server-config.js';
import { createApp, SERVER_TIME_HEADER } from '../src/create-app.js';
import { migrateDatabase, type Database } from '../src/database/database.js';
import { DATABASE } from '../src/database/database.module.js';
import { JobsModule } from '../src/jobs/jobs.module.js';
import { AdjustableClock } from './adjustable-clock.js';
import { createControlServer } from './control-server.js';
import { DEMO_EMAILS, seedDemoData } from './demo/seed-demo-data.js';
import { FakeReceiptValidator } from './fake-receipt-validator.js';
import { FakeSmtpServer } from './fake-smtp-server.js';
import { createDatabaseIfAbsent, dropDatabase, getLocalDatabaseUrl } from './local-database.js';

const DEFAULT_CONTROL_PORT = 3001;

export interface DevServerOptions {
  /** A database that exists only while the server runs, instead of the one in `DATABASE_URL`. */
  scratchDatabaseName?: string;
  host: string;
}

export async function startDevServer({
  scratchDatabaseName,
  host,
}: DevServerOptions): Promise<void> {
  const databaseUrl = getLocalDatabaseUrl(scratchDatabaseName);
  if (scratchDatabaseName) await dropDatabase(databaseUrl);
  await createDatabaseIfAbsent(databaseUrl);

  const clock = new AdjustableClock(true);
  const smtpServer = new FakeSmtpServer(({ to, code }) =>
    console.log(`Sign-in code for ${to}: ${code}`),
  );
  const config = parseServerConfig({
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: await smtpServer.listen(),
    MAIL_FROM: 'Kasauti <sign-in@kasauti.test>',
  });
  const options = { config, clock, receiptValidator: FakeReceiptValidator, imports: [JobsModule] };
  const app = await createApp(options, { logger: ['warn', 'error'], forceCloseConnections: true });
  // The browser preview is served from another port.
  app.enableCors({ methods: '*', exposedHeaders: [SERVER_TIME_HEADER], maxAge: 3600 });

  if (scratchDatabaseName) {
    runOnTermination(async () => {
      await app.close();
      await dropDatabase(databaseUrl);
    });
  }

  const database = app.get<Database>(DATABASE);
  await migrateDatabase(database);
  await seedBank(database, await loadValidBank(), clock.now());
  await seedDemoData(database, options);

  const controlPort = Number(process.env.CONTROL_PORT ?? DEFAULT_CONTROL_PORT);
  await createControlServer({ database, clock, smtpServer }).listen({
    port: controlPort,
    host: '127.0.0.1',
  });
  await app.listen(config.PORT, host);
  console.log(`API on port ${config.PORT}; dev controls on http://127.0.0.1:${controlPort}`);
  console.log(`Sign in with any email, or with ${DEMO_EMAILS.join(' or ')}. The code prints here.`);
}

/** npm forwards a signal that its process group has also received, so one can arrive twice. */
function runOnTermination(cleanUp: () => Promise<void>): void {
  const handleSignal = once(() => void cleanUp().then(() => process.exit(0)));
  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}
