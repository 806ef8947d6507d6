/** SQLSTATE classes 08 (connection), 40 (rollback), 53 (resources), 57 (shutdown); socket errors. */
const TRANSIENT_CODE_PATTERN = /^(08|40|53|57)...$|^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

/** node-postgres gives these errors no code. */
const TRANSIENT_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? TRANSIENT_CODE_PATTERN.test(String(error.code))
    : TRANSIENT_MESSAGE_PATTERN.test(error.message);
}
