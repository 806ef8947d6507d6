import { verifyEquation } from '../support/equation-verifiers.test-support.js';
import { createRange } from '../support/integer-math.js';
import { isClose, parseNumber } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './speed-and-distance.js';

const getMetresCovered = (kilometresPerHour, seconds) =>
  (kilometresPerHour * 1000 * seconds) / 3600;

verifyKeys(generator, {
  'distance-covered': verifyEquation(({ speed, hours, minutes }, distance) => [
    (distance / speed) * 60,
    hours * 60 + minutes,
  ]),
  'train-and-pole': verifyEquation(({ speed, length }, seconds) => [
    getMetresCovered(speed, seconds),
    length,
  ]),
  'stream-speed': verifyEquation(({ downstream, upstream }, stream) => [
    downstream - stream,
    upstream + stream,
  ]),
  'round-trip-average': verifyEquation(({ out, back }, average) => [
    100 / out + 100 / back,
    200 / average,
  ]),
  'platform-length': verifyEquation(({ speed, seconds, length }, platform) => [
    getMetresCovered(speed, seconds),
    length + platform,
  ]),
  pursuit: verifyEquation(({ thief, police, gap }, distance) => [
    distance / thief,
    (distance + gap) / police,
  ]),
  'late-and-early': verifyEquation(({ slow, fast, late, early }, distance) => [
    (distance / slow) * 60 - late,
    (distance / fast) * 60 + early,
  ]),
  'two-trains': verifyEquation(({ length, otherLength, seconds, overtakeSeconds }, fast) => {
    const total = length + otherLength;
    const slow = total / getMetresCovered(1, seconds) - fast;
    return [getMetresCovered(fast - slow, overtakeSeconds), total];
  }),
  'boat-round-trip': verifyEquation(({ boat, stream, hours }, distance) => [
    distance / (boat + stream) + distance / (boat - stream),
    hours,
  ]),
  'two-boat-trips': ({ trips }, option) => {
    const boat = parseNumber(option);
    return createRange(1, boat - 1).some((stream) =>
      trips.every(([up, down, hours]) =>
        isClose(up / (boat - stream) + down / (boat + stream), hours),
      ),
    );
  },
  'times-after-meeting': verifyEquation(({ speed, minutes, otherMinutes }, distance) => {
    const meetingToQ = (speed * minutes) / 60;
    const meetingToP = distance - meetingToQ;
    const otherSpeed = (meetingToP * 60) / otherMinutes;
    return [meetingToP / speed, meetingToQ / otherSpeed];
  }),
  'engine-fault': verifyEquation(
    ({ before, numerator, denominator, delay, further, laterDelay }, distance) => {
      const getDelayAtUnitSpeed = (faultAt) =>
        faultAt + ((distance - faultAt) * denominator) / numerator - distance;
      return [
        getDelayAtUnitSpeed(before) / getDelayAtUnitSpeed(before + further),
        delay / laterDelay,
      ];
    },
  ),
});
