import { DAY_MS, MINUTE_MS } from '../common/time.js';

export const MAX_ROW_COUNT = 20_000;

/** Applies to the file and, for a workbook, to the sum of its unpacked entries. */
export const MAX_FILE_BYTES = 50 * 1024 * 1024;

/** A report counts every error and warning, and lists at most this many of each. */
export const MAX_LISTED_ISSUE_COUNT = 500;

export const UPLOAD_LIFETIME_MS = DAY_MS;

/** A running import without a heartbeat for this long has lost its process. */
export const HEARTBEAT_TIMEOUT_MS = MINUTE_MS;
