import { runCommand } from '../../src/commands/run-command.js';
import { parseDatabaseUrl } from '../../src/config/server-config.js';
import { withDatabase } from '../../src/database/database.js';
import { loadValidBank } from '../report/bank-defects.js';
import { seedBank } from './seed-bank.js';

await runCommand(async () => {
  const summary = await withDatabase(parseDatabaseUrl(process.env), async (database) =>
    seedBank(database, await loadValidBank(), new Date()),
  );
  console.log(
    `Wrote ${summary.writtenQuestionCount} questions and ${summary.insertedMockCount} mocks.`,
  );
});
