import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getLocalDatabaseUrl,
} from '../../dev/local-database.js';
import { migrateDatabase, withDatabase } from '../../src/database/database.js';

/** Creates the migrated, empty database that each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = getLocalDatabaseUrl(`kasauti_template_${randomUUID()}`);
  await createDatabaseIfAbsent(templateUrl);
  await withDatabase(templateUrl, migrateDatabase);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
