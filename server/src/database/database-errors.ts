import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** SQLSTATE classes 08 (connection), 40 (rollback), 53 (resources), 57 (shutdown); socket errors. */
const TRANSIENT_CODE_PATTERN = /^(08|40|53|57)...$|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

/** node-postgres gives these errors no code. */
const TRANSIENT_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? TRANSIENT_CODE_PATTERN.test(String(cause.code))
    : TRANSIENT_MESSAGE_PATTERN.test(cause.message);
}

/** True when a row could not be written because the user that it references has been deleted. */
export function isDeletedUserError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    (cause.constraint?.endsWith('_users_id_fk') ?? false)
  );
}

/** Returns text that is safe to log: a stack trace without query parameters or row values. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? (cause.stack ?? cause.message) : String(cause);
}

/** The message of a DrizzleQueryError lists the query parameters, which can hold an email. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
