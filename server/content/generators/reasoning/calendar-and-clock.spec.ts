import { Fraction } from 'fraction.js';
import { createRange } from '../support/integer-math.js';
import generator from './calendar-and-clock.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

const MILLISECONDS_PER_DAY = 86_400_000;
const weekdayFormat = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

const parseDate = (text, dayCount = 0) =>
  new Date(Date.parse(`${text} UTC`) + dayCount * MILLISECONDS_PER_DAY);
const getWeekday = (text, dayCount) => weekdayFormat.format(parseDate(text, dayCount));
const getCalendarKey = (year) => getWeekday(`1 January ${year}`) + getWeekday(`1 March ${year}`);

function parseTime(text) {
  const [hour, minute] = text.split(':').map(Number);
  return (hour % 12) * 60 + minute;
}

const getHandAngles = (minutes) => [(minutes / 720) * 360, ((minutes % 60) / 60) * 360];
const isClose = (first, second) => Math.abs(first - second) < 1e-4;

function getAngleBetweenHands(minutes) {
  const [hourAngle, minuteAngle] = getHandAngles(minutes);
  return (Math.acos(Math.cos(((hourAngle - minuteAngle) * Math.PI) / 180)) * 180) / Math.PI;
}

function showsTime({ startHour, gainPerHour }, trueTime, shownTime) {
  const getElapsed = (time) => parseTime(time) + 720 - startHour * 60;
  return getElapsed(shownTime) * 60 === getElapsed(trueTime) * (60 + gainPerHour);
}

verifyKeysByPrefix(generator, {
  'day-offset': ({ today, dayCount }, option) => {
    const date = createRange(1, 7)
      .map((day) => `${day} May 2020`)
      .find((text) => getWeekday(text) === today);
    return getWeekday(date, dayCount) === option;
  },
  weekday: ({ knownDate, knownWeekday, date }, option) =>
    (!knownDate || getWeekday(knownDate) === knownWeekday) && getWeekday(date) === option,
  'repeated-calendar': ({ year }, option) =>
    createRange(year + 1, year + 40).find(
      (other) => getCalendarKey(other) === getCalendarKey(year),
    ) === Number(option),
  'last-weekday': ({ year, weekday }, option) => {
    const date = `${option} ${year}`;
    return getWeekday(date) === weekday && parseDate(date, 7).getUTCDate() <= 7;
  },
  'mirror-time': ({ shown }, option) => {
    const shownAngles = getHandAngles(parseTime(shown));
    return getHandAngles(parseTime(option)).every((angle, hand) =>
      isClose(angle, 360 - shownAngles[hand]),
    );
  },
  'hand-rotation': ({ from, to, isHourHand }, option) => {
    const [start, end] = [from, to].map(
      (time) => getHandAngles(parseTime(time))[isHourHand ? 0 : 1],
    );
    return isClose(end - start, parseInt(option));
  },
  'hand-angle': ({ time }, option) =>
    isClose(getAngleBetweenHands(parseTime(time)), parseInt(option)),
  'time-of': ({ hour, angle }, option) => {
    const firstEleventh = createRange(1, 660).find((eleventh) =>
      isClose(getAngleBetweenHands(hour * 60 + eleventh / 11), angle),
    );
    return new Fraction(option.split(' minutes')[0]).equals(firstEleventh, 11);
  },
  'shown-time': (parameters, option) => showsTime(parameters, parameters.time, option),
  'true-time': (parameters, option) => showsTime(parameters, option, parameters.time),
});
