import type { ResultSummary } from '@/src/lib/api/api';

/** Returns the time that dates `result`. An unfinished daily test is submitted on the next day. */
export function getResultTimestamp(
  result: Pick<ResultSummary, 'kind' | 'startedAt' | 'submittedAt'>,
): string {
  return result.kind === 'daily' ? result.startedAt : result.submittedAt;
}
