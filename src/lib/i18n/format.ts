import type { TFunction } from 'i18next';

// These formatters use no Intl API, since Hermes implements it only in part.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const IST_OFFSET_MS = 5.5 * HOUR_MS;

const MINUS_SIGN = '−';
const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

/** An ISO 8601 string or epoch milliseconds. */
export type Timestamp = string | number;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns a date whose UTC fields hold the Indian Standard Time of `timestamp`. */
function shiftToIst(timestamp: Timestamp): Date {
  return new Date(new Date(timestamp).getTime() + IST_OFFSET_MS);
}

function getIstDayNumber(timestamp: Timestamp): number {
  return Math.floor(shiftToIst(timestamp).getTime() / DAY_MS);
}

export function getIstDayStartMs(timestamp: Timestamp): number {
  return getIstDayNumber(timestamp) * DAY_MS - IST_OFFSET_MS;
}

function getDayPeriod(hour: number): 'lateNight' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Formats with Indian digit grouping and at most two decimals: 1,23,456.5. */
export function formatNumber(value: number): string {
  const magnitude = Number(Math.abs(value).toFixed(2));
  const [integerDigits = '', fractionDigits] = String(magnitude).split('.');
  const groupedDigits = integerDigits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const sign = value < 0 && magnitude > 0 ? MINUS_SIGN : '';
  return `${sign}${groupedDigits}${fractionDigits ? `.${fractionDigits}` : ''}`;
}

export function formatSignedNumber(value: number): string {
  return `${value > 0 ? '+' : ''}${formatNumber(value)}`;
}

/** Formats as "₹99", or with two decimals when there are paise: "₹3.30". */
export function formatRupees(amountInr: number): string {
  return `₹${formatNumber(amountInr).replace(/\.\d$/, '$&0')}`;
}

/** Formats `percent` (0 to 100) as a whole number. */
export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}

/** Formats as m:ss, or as h:mm:ss from one hour. Partial seconds round up. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats with the two largest units: "45 sec", "12 min 5 sec", "1 hr 30 min". */
export function formatDuration(t: TFunction, durationMs: number): string {
  const totalSeconds = Math.max(0, Math.round(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  const parts = [
    hours > 0 && t('format.hours', { count: hours }),
    minutes > 0 && t('format.minutes', { count: minutes }),
    hours === 0 && (seconds > 0 || minutes === 0) && t('format.seconds', { count: seconds }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Formats the IST date: "6 Jan". */
export function formatDate(t: TFunction, timestamp: Timestamp): string {
  const date = shiftToIst(timestamp);
  return `${date.getUTCDate()} ${t(`format.months.${MONTH_KEYS[date.getUTCMonth()] ?? 'jan'}`)}`;
}

export function formatDateWithYear(t: TFunction, timestamp: Timestamp): string {
  return `${formatDate(t, timestamp)} ${shiftToIst(timestamp).getUTCFullYear()}`;
}

/** Formats the IST time of day: "7:00 pm". */
export function formatTime(t: TFunction, timestamp: Timestamp): string {
  const date = shiftToIst(timestamp);
  const hour = date.getUTCHours();
  const time = `${hour % 12 || 12}:${padTwoDigits(date.getUTCMinutes())}`;
  return t(`format.time.${getDayPeriod(hour)}`, { time });
}

/** Formats the IST date as "Today", "Yesterday" or "Tomorrow" where one applies at `nowMs`. */
export function formatRelativeDate(t: TFunction, timestamp: Timestamp, nowMs: number): string {
  const dayDifference = getIstDayNumber(timestamp) - getIstDayNumber(nowMs);
  if (dayDifference === 0) return t('format.today');
  if (dayDifference === -1) return t('format.yesterday');
  if (dayDifference === 1) return t('format.tomorrow');
  const isSameYear = shiftToIst(timestamp).getUTCFullYear() === shiftToIst(nowMs).getUTCFullYear();
  return isSameYear ? formatDate(t, timestamp) : formatDateWithYear(t, timestamp);
}

/** Formats as "Today, 7:00 pm". */
export function formatDateTime(t: TFunction, timestamp: Timestamp, nowMs: number): string {
  return `${formatRelativeDate(t, timestamp, nowMs)}, ${formatTime(t, timestamp)}`;
}
