import { parseArgs } from 'node:util';
import { emailSchema } from '../auth/auth.schemas.js';
import { parseDatabaseUrl } from '../config/server-config.js';
import { withDatabase } from '../database/database.js';
import { updateUser, upsertUser } from '../profile/users.repository.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean', default: false } },
  });
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email || positionals.length > 1) {
    console.error('Usage: npm run editor:grant -- <email> [--revoke]');
    process.exit(2);
  }

  await withDatabase(parseDatabaseUrl(process.env), async (database) => {
    const user = await upsertUser(database, email, new Date());
    await updateUser(database, user.id, { isEditor: !values.revoke });
  });
  console.log(`${email} is ${values.revoke ? 'not ' : ''}an editor.`);
});
