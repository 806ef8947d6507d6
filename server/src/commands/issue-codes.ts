import { z } from 'zod';
import { ConfigError, parseDatabaseUrl, parsePlans } from '../config/server-config.js';
import { withDatabase } from '../database/database.js';
import { issueActivationCodes, MAX_ISSUE_COUNT } from '../subscription/activation-codes.js';
import { runCommand } from './run-command.js';

const codeCountSchema = z.coerce.number().int().min(1).max(MAX_ISSUE_COUNT).default(1);

await runCommand(async () => {
  const [planId, countText] = process.argv.slice(2);
  const plans = parsePlans(process.env);
  const plan = plans.find(({ id }) => id === planId);
  const { data: codeCount } = codeCountSchema.safeParse(countText);
  if (!plan || !codeCount) {
    const planIds = plans.map(({ id }) => id).join('|');
    throw new ConfigError(`Usage: codes:issue <${planIds}> [count, 1 to ${MAX_ISSUE_COUNT}]`);
  }
  const codes = await withDatabase(parseDatabaseUrl(process.env), (database) =>
    issueActivationCodes(database, plan, codeCount, new Date()),
  );
  console.log(codes.join('\n'));
});
