import { z } from 'zod';

/** Every stable error code, with its HTTP status. The app translates the code into user text. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  question_not_in_attempt: 400,

  unauthenticated: 401,

  quota_exhausted: 402,
  subscription_required: 402,

  editor_required: 403,
  level_locked: 403,
  solution_not_open: 403,

  not_found: 404,

  already_reported: 409,
  attempt_in_progress: 409,
  client_id_reused: 409,
  daily_test_expired: 409,
  duplicate_title: 409,
  edit_conflict: 409,
  exposure_not_confirmed: 409,
  live_entry_closed: 409,
  live_not_editable: 409,
  live_not_started: 409,
  mock_does_not_fit: 409,
  mock_in_use: 409,
  no_questions: 409,
  receipt_already_used: 409,
  question_incomplete: 409,
  question_unavailable: 409,
  score_pending: 409,
  timing_group_locked: 409,

  payload_too_large: 413,

  rate_limited: 429,
  too_many_code_tries: 429,

  internal_error: 500,

  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Technical text, not for display.'),
    details: z.array(z.object({ path: z.string(), code: z.string() })).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields: Pick<ErrorResponse, 'details' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
  }
}

/** Returns `row`, or throws `not_found`. A row of another user is reported in the same way. */
export function requireFound<Row>(row: Row | undefined, entityName: string, id: string): Row {
  if (row === undefined) throw new ApiError('not_found', `No ${entityName} has id ${id}`);
  return row;
}
