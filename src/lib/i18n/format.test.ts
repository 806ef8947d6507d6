import {
  formatDateTime,
  formatDuration,
  formatNumber,
  formatRupees,
  formatRelativeDate,
  formatTime,
  formatTimer,
} from './format';
import { createI18n } from './i18n';

const { t } = createI18n('en');
const NOW_MS = Date.parse('2027-01-10T12:00:00+05:30');

test.each([
  [110, '110'],
  [2380, '2,380'],
  [12345678.5, '1,23,45,678.5'],
  [-1 / 3, '−0.33'],
  [-0.001, '0'],
])('formatNumber(%d) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [702_000, '11:42'],
  [1, '0:01'],
  [-5000, '0:00'],
  [8_049_000, '2:14:09'],
])('formatTimer(%d) is %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test.each([
  [0, '0 sec'],
  [725_000, '12 min 5 sec'],
  [5_415_000, '1 hr 30 min'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(t, durationMs)).toBe(expected);
});

test('the date changes at midnight IST', () => {
  expect(formatDateTime(t, '2027-01-10T18:29:00Z', NOW_MS)).toBe('Today, 11:59 pm');
  expect(formatDateTime(t, '2027-01-10T18:30:00Z', NOW_MS)).toBe('Tomorrow, 12:00 am');
});

test('a date in another year includes the year', () => {
  expect(formatRelativeDate(t, '2026-12-06T06:00:00Z', NOW_MS)).toBe('6 Dec 2026');
});

test('a Hindi time names the period of the day', () => {
  expect(formatTime(createI18n('hi').t, '2027-01-10T13:30:00Z')).toBe('शाम 7:00 बजे');
});

test('rupees have no decimals or two', () => {
  expect([99, 3.3, 1.367, 1499].map(formatRupees)).toEqual(['₹99', '₹3.30', '₹1.37', '₹1,499']);
});
