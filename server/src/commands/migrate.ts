import { parseDatabaseUrl } from '../config/server-config.js';
import { migrateDatabase, withDatabase } from '../database/database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await withDatabase(parseDatabaseUrl(process.env), migrateDatabase);
  console.log('The database schema is up to date.');
});
