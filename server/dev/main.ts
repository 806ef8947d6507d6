import { parseArgs } from 'node:util';
import { DatabaseUnreachableError } from './local-database.js';
import { startDevServer } from './start-dev-server.js';

const { values } = parseArgs({
  options: {
    'scratch-database': { type: 'string' },
    // All interfaces, so that a phone on the same network reaches the API.
    host: { type: 'string', default: '0.0.0.0' },
  },
});

try {
  await startDevServer({ scratchDatabaseName: values['scratch-database'], host: values.host });
} catch (error) {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
}
