import { ConsoleLogger } from '@nestjs/common';
import { SystemClock } from './common/clock.js';
import { parseServerConfig } from './config/server-config.js';
import { createApp } from './create-app.js';
import { JobsModule } from './jobs/jobs.module.js';

const config = parseServerConfig(process.env);
const app = await createApp(
  { config, clock: new SystemClock(), imports: [JobsModule] },
  { logger: new ConsoleLogger({ json: true }) },
);
app.enableShutdownHooks();
await app.listen(config.PORT, '0.0.0.0');
