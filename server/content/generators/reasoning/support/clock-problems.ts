import { Fraction } from 'fraction.js';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatDegrees } from '../../number-format.js';
import type { Problem } from '../../problem-type.js';
import { composeText, joinLines } from '../../support/bilingual-text.js';
import { getModulo } from '../../support/integer-math.js';
import { drawDistractors } from '../../support/numeric-choices.js';
import type { Generate } from './level-types.js';

const MINUTES_PER_DIAL = 720;
const MINUTES: BilingualText = { en: 'minutes', hi: 'मिनट' };

/** Minutes after 12 o'clock as "h:mm" on a 12-hour dial. */
/** The Hindi name of the part of the day, for a time from noon in `minutes` since midnight. */
function getDayPeriod(minutes: number): string {
  if (minutes < 16 * 60) return 'दोपहर';
  return minutes < 20 * 60 ? 'शाम' : 'रात';
}

function formatTime(minuteCount: number): string {
  const dialMinutes = getModulo(minuteCount, MINUTES_PER_DIAL);
  return `${Math.floor(dialMinutes / 60) || 12}:${String(dialMinutes % 60).padStart(2, '0')}`;
}

export function generateMirrorTime(random: Random): Problem | undefined {
  const shown = 5 * random.integer(13, 131);
  if (shown % 30 === 0) return;
  const actual = MINUTES_PER_DIAL - shown;
  const hourError = random.pick([60, -60]);
  const unmirroredMinutes = actual - (actual % 60) + (shown % 60);
  return {
    parameters: { shown: formatTime(shown) },
    stem: {
      en: `Seen in a vertical mirror, a clock appears to show ${formatTime(shown)}. What is the actual time?`,
      hi: `एक ऊर्ध्वाधर दर्पण में देखने पर घड़ी में ${formatTime(shown)} का समय दिखाई देता है। वास्तविक समय क्या है?`,
    },
    answer: formatTime(actual),
    distractors: [actual + hourError, unmirroredMinutes, unmirroredMinutes + hourError].map(
      formatTime,
    ),
    solution: joinLines(
      {
        en: 'The actual time and its mirror image add up to 12 hours, that is 11:60.',
        hi: 'वास्तविक समय और दर्पण के समय का योग 12 घंटे, अर्थात 11:60 होता है।',
      },
      `11:60 − ${formatTime(shown)} = ${formatTime(actual)}`,
    ),
  };
}

export function generateHandRotation(random: Random): Problem {
  const isHourHand = random.bool();
  const start = 60 * random.integer(1, 5);
  const duration = isHourHand ? 30 * random.integer(3, 12) : 5 * random.integer(2, 11);
  const rate = isHourHand ? 0.5 : 6;
  const hand = isHourHand ? { en: 'hour', hi: 'घंटे' } : { en: 'minute', hi: 'मिनट' };
  const [from, to] = [formatTime(start), formatTime(start + duration)];
  const answer = duration * rate;
  return {
    parameters: { from, to, isHourHand },
    stem: {
      en: `Through what angle does the ${hand.en} hand of a clock turn from ${from} to ${to} on the same morning?`,
      hi: `एक ही सुबह ${from} से ${to} तक घड़ी की ${hand.hi} की सुई कितने अंश घूमती है?`,
    },
    answer: formatDegrees(answer),
    distractors: drawDistractors(random, answer, [], { step: 15 }).map(formatDegrees),
    solution: {
      en: `The ${hand.en} hand turns ${rate}° a minute.\nTime = ${duration} minutes\nAngle = ${duration} × ${rate}° = ${answer}°`,
      hi: `${hand.hi} की सुई हर मिनट ${rate}° घूमती है।\nसमय = ${duration} मिनट\nकोण = ${duration} × ${rate}° = ${answer}°`,
    },
  };
}

export function generateHandAngle(random: Random): Problem | undefined {
  const [hour, minute] = [random.integer(1, 11), 10 * random.integer(1, 5)];
  const [hourAngle, minuteAngle] = [30 * hour + minute / 2, 6 * minute];
  const span = Math.abs(hourAngle - minuteAngle);
  const answer = Math.min(span, 360 - span);
  if (answer < 20 || answer > 160) return;
  const time = formatTime(60 * hour + minute);
  const mistakes = [answer + minute / 2, answer - minute / 2].filter((angle) => angle < 180);
  return {
    parameters: { time },
    stem: {
      en: `What is the smaller angle between the hour hand and the minute hand of a clock at ${time}?`,
      hi: `${time} बजे घड़ी की घंटे और मिनट की सुइयों के बीच का छोटा कोण कितना होगा?`,
    },
    answer: formatDegrees(answer),
    distractors: drawDistractors(random, answer, [random.pick([...mistakes, answer])], {
      step: 5,
    }).map(formatDegrees),
    solution: joinLines(
      composeText`${{ en: 'Hour hand', hi: 'घंटे की सुई' }}: ${hour} × 30° + ${minute} × 0.5° = ${hourAngle}°`,
      composeText`${{ en: 'Minute hand', hi: 'मिनट की सुई' }}: ${minute} × 6° = ${minuteAngle}°`,
      composeText`${{ en: 'Difference', hi: 'अंतर' }} = ${span}°`,
      ...(span > 180 ? [`360° − ${span}° = ${answer}°`] : []),
      {
        en: 'A common mistake is to forget that the hour hand also moves with the minutes.',
        hi: 'ध्यान रखें कि मिनटों के साथ घंटे की सुई भी आगे बढ़ती है।',
      },
    ),
  };
}

function describeAngle(angle: number): BilingualText {
  if (angle === 0) return { en: 'coincide', hi: 'एक-दूसरे के ऊपर होंगी' };
  if (angle === 180) return { en: 'point in opposite directions', hi: 'ठीक विपरीत दिशाओं में होंगी' };
  return { en: `first make an angle of ${angle}°`, hi: `पहली बार ${angle}° का कोण बनाएँगी` };
}

export function createTimeOfAngle(angles: number[]): Generate {
  return (random) => {
    const [hour, angle] = [random.integer(1, 10), random.pick(angles)];
    const lead = 30 * hour;
    const gain = Math.min(getModulo(lead - angle, 360), getModulo(lead + angle, 360));
    const step = angle % 30 === 0 ? 30 : 10;
    const isFractional = (degrees: number): boolean => degrees % 11 !== 0 && degrees < 330;
    if (gain < 10 || !isFractional(gain)) return;
    const formatMinutes = (degrees: number): string =>
      new Fraction(2 * degrees, 11).toFraction(true);
    const formatOption = (degrees: number): BilingualText => ({
      en: `${formatMinutes(degrees)} minutes past ${hour}`,
      hi: `${hour} बजकर ${formatMinutes(degrees)} मिनट`,
    });
    const goal = describeAngle(angle);
    const expression = [
      `${lead}° − ${angle}°`,
      `${lead}° + ${angle}°`,
      `${lead}° + ${angle}° − 360°`,
    ][[lead - angle, lead + angle, lead + angle - 360].indexOf(gain)];
    return {
      parameters: { hour, angle },
      stem: {
        en: `At what time between ${hour} and ${hour + 1} o’clock do the hour and minute hands of a clock ${goal.en}?`,
        hi: `${hour} और ${hour + 1} बजे के बीच किस समय घड़ी की घंटे और मिनट की सुइयाँ ${goal.hi}?`,
      },
      answer: formatOption(gain),
      distractors: drawDistractors(random, gain, [], { step })
        .filter(isFractional)
        .map(formatOption),
      solution: joinLines(
        {
          en: `At ${hour} o’clock the hour hand is ${lead}° ahead of the minute hand, which gains 11/2° a minute.`,
          hi: `${hour} बजे घंटे की सुई मिनट की सुई से ${lead}° आगे होती है। मिनट की सुई हर मिनट 11/2° अधिक चलती है।`,
        },
        composeText`${{ en: 'Gain needed', hi: 'आवश्यक बढ़त' }} = ${angle === 0 ? '' : `${expression} = `}${gain}°`,
        composeText`${{ en: 'Time', hi: 'समय' }} = ${gain} × 2/11 = ${formatMinutes(gain)} ${MINUTES}`,
      ),
    };
  };
}

export function generateFaultyClock(random: Random, isTrueTimeAsked: boolean): Problem | undefined {
  const [rate, sign] = [
    isTrueTimeAsked ? random.pick([3, 6]) : random.integer(2, 6),
    random.pick([1, -1]),
  ];
  const startHour = random.integer(6, 10);
  const trueMinutes = isTrueTimeAsked ? 20 * random.integer(18, 36) : 60 * random.integer(6, 12);
  const trueTime = 60 * startHour + trueMinutes;
  const hourCount = trueMinutes / 60;
  const error = (sign * rate * trueMinutes) / 60;
  if (trueTime + Math.min(error, 0) < MINUTES_PER_DIAL + 60) return;
  const [shownText, trueText] = [formatTime(trueTime + error), formatTime(trueTime)];
  const [verb, hiVerb] = sign > 0 ? ['gains', 'आगे'] : ['loses', 'पीछे'];
  const setting = {
    en: `A clock that ${verb} ${rate} minutes in every true hour is set right at ${startHour} a.m.`,
    hi: `एक घड़ी हर वास्तविक घंटे में ${rate} मिनट ${hiVerb} हो जाती है। इसे सुबह ${startHour} बजे सही समय पर मिलाया गया।`,
  };
  const answer = isTrueTimeAsked ? trueTime : trueTime + error;
  const clockMinutes = trueMinutes + error;
  const clockRate = 60 + sign * rate;
  const question = isTrueTimeAsked
    ? {
        en: `What is the true time when it shows ${shownText} p.m. that day?`,
        hi: `उसी दिन जब यह ${getDayPeriod(trueTime + error)} ${shownText} बजे का समय दिखाती है, तब सही समय क्या है?`,
      }
    : {
        en: `What time does it show when the true time is ${trueText} p.m. that day?`,
        hi: `उसी दिन ${getDayPeriod(trueTime)} को जब सही समय ${trueText} है, तब यह क्या समय दिखाएगी?`,
      };
  const solution = isTrueTimeAsked
    ? {
        en: `In one true hour the clock advances ${clockRate} minutes.\nIt has advanced ${clockMinutes} minutes since ${startHour}:00.\nTrue time passed = ${clockMinutes} × 60 ÷ ${clockRate} = ${trueMinutes} minutes\nSo the true time is ${trueText}.`,
        hi: `एक वास्तविक घंटे में घड़ी ${clockRate} मिनट चलती है।\n${startHour}:00 से अब तक यह ${clockMinutes} मिनट चली है।\nबीता हुआ सही समय = ${clockMinutes} × 60 ÷ ${clockRate} = ${trueMinutes} मिनट\nअतः सही समय ${trueText} है।`,
      }
    : {
        en: `True time passed = ${hourCount} hours\nThe clock ${verb} ${hourCount} × ${rate} = ${Math.abs(error)} minutes.\nSo at ${trueText} it shows ${shownText}.`,
        hi: `बीता हुआ सही समय = ${hourCount} घंटे\nघड़ी ${hourCount} × ${rate} = ${Math.abs(error)} मिनट ${hiVerb} हो जाएगी।\nअतः ${trueText} पर यह ${shownText} दिखाएगी।`,
      };
  const distractors = isTrueTimeAsked
    ? drawDistractors(random, answer, [], { step: 10 })
    : drawDistractors(random, answer, [trueTime - error], { step: rate });
  return {
    parameters: {
      startHour,
      gainPerHour: sign * rate,
      time: isTrueTimeAsked ? shownText : trueText,
    },
    stem: composeText`${setting} ${question}`,
    answer: formatTime(answer),
    distractors: distractors.map(formatTime),
    solution,
  };
}
