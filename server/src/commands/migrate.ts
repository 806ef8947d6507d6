import { parseDatabaseUrl } from '../config/server-config.js';
import { migrateDatabase, withDatabase } from '../database/database.js';

await withDatabase(parseDatabaseUrl(process.env), migrateDatabase);
console.log('The database schema is up to date.');
