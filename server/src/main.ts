import { ConsoleLogger, Logger } from '@nestjs/common';
import { runCommand } from './commands/run-command.js';
import { SystemClock } from './common/clock.js';
import { parseServerConfig } from './config/server-config.js';
import { createApp } from './create-app.js';
import { JobsModule } from './jobs/jobs.module.js';

await runCommand(async () => {
  const config = parseServerConfig(process.env);
  const app = await createApp(
    { config, clock: new SystemClock(), imports: [JobsModule] },
    { logger: new ConsoleLogger({ json: true }) },
  );
  app.enableShutdownHooks([], { useProcessExit: true });
  await app.listen(config.PORT, config.HOST);
  new Logger('Main').log(`Listening on ${await app.getUrl()}`);
});
