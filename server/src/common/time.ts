export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India has no daylight saving time, so the offset is constant. */
const IST_OFFSET_MS = 330 * MINUTE_MS;

export function addMs(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}

export function clampTime(time: Date, earliest: Date, latest: Date): Date {
  return new Date(Math.max(earliest.getTime(), Math.min(time.getTime(), latest.getTime())));
}

/** Returns the IST calendar date of `time` as `YYYY-MM-DD`. */
export function getIstDate(time: Date): string {
  return addMs(time, IST_OFFSET_MS).toISOString().slice(0, 10);
}

export function getIstDayStart(istDate: string): Date {
  return addMs(new Date(istDate), -IST_OFFSET_MS);
}

/** Returns the midnight that ends `istDate`. */
export function getIstDayEnd(istDate: string): Date {
  return addMs(getIstDayStart(istDate), DAY_MS);
}
