import { ConfigError } from '../config/server-config.js';
import { describeError } from '../database/database-errors.js';

/** Runs an entry point. A failure prints to stderr, with no stack for bad input, and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : describeError(error));
    process.exit(1);
  }
}
