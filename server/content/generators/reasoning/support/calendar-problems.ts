import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { OptionText, Problem } from '../../problem-type.js';
import { composeText, joinLines, stateAnswer } from '../../support/bilingual-text.js';
import { createRange, getModulo } from '../../support/integer-math.js';
import { drawDistractors } from '../../support/numeric-choices.js';
import type { Generate } from './level-types.js';
import { WEEKDAYS } from './weekdays.js';

const MONTH_NAMES = {
  en: 'January February March April May June July August September October November December',
  hi: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर',
};

/** `month` is 0-based. */
interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

function isLeapYear(year: number): boolean {
  return year % 400 === 0 || (year % 4 === 0 && year % 100 !== 0);
}

function getMonthLengths(year: number): number[] {
  return [31, isLeapYear(year) ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
}

function getMonthName(month: number): BilingualText {
  return { en: MONTH_NAMES.en.split(' ')[month], hi: MONTH_NAMES.hi.split(' ')[month] };
}

function formatDate({ year, month, day }: CalendarDate): BilingualText {
  return composeText`${day} ${getMonthName(month)} ${year}`;
}

function getWeekday(weekday: number): BilingualText {
  return WEEKDAYS[getModulo(weekday, 7)];
}

function drawDate(random: Random, minYear: number, maxYear: number): CalendarDate {
  return {
    year: random.integer(minYear, maxYear),
    month: random.integer(0, 11),
    day: random.integer(1, 28),
  };
}

/** The weekday (0 is Monday) by the odd-days method, with its steps. */
function deriveWeekday({ year, month, day }: CalendarDate): {
  weekday: number;
  steps: BilingualText;
} {
  const centuryYears = Math.floor((year - 1) / 100) * 100;
  const centuryOddDays = [0, 5, 3, 1][(centuryYears / 100) % 4];
  const yearCount = year - 1 - centuryYears;
  const leapCount = Math.floor(yearCount / 4);
  const dayCounts = [...getMonthLengths(year).slice(0, month), day];
  const parts = [centuryOddDays, (yearCount + leapCount) % 7, sum(dayCounts) % 7];
  const oddDays = sum(parts) % 7;
  const weekday = getModulo(oddDays - 1, 7);
  const daySum = month === 0 ? day : `${dayCounts.join(' + ')} = ${sum(dayCounts)}`;
  return {
    weekday,
    steps: {
      en: `Odd days are the remainder on dividing by 7.\nFirst ${centuryYears} years: ${parts[0]}\nCompleted years after that (${yearCount}) plus their leap days (${leapCount}): ${yearCount + leapCount} → ${parts[1]}\nDays of ${year}: ${daySum} → ${parts[2]}\nIn all: ${parts.join(' + ')} → ${oddDays}\nWith 0 as Sunday, ${oddDays} is ${getWeekday(weekday).en}.`,
      hi: `7 से भाग देने पर बचा शेषफल विषम दिन कहलाता है।\nपहले ${centuryYears} वर्ष: ${parts[0]}\nउसके बाद के पूरे वर्ष (${yearCount}) और उनके लीप दिन (${leapCount}): ${yearCount + leapCount} → ${parts[1]}\n${year} के दिन: ${daySum} → ${parts[2]}\nकुल: ${parts.join(' + ')} → ${oddDays}\n0 को रविवार मानने पर ${oddDays} का अर्थ ${getWeekday(weekday).hi} है।`,
    },
  };
}

function createWeekdayChoices(
  random: Random,
  weekday: number,
): { answer: OptionText; distractors: OptionText[] } {
  const lowestOffset = random.integer(-3, 0);
  const offsets = random.shuffle(createRange(lowestOffset, lowestOffset + 3));
  return {
    answer: getWeekday(weekday),
    distractors: offsets.map((offset) => getWeekday(weekday + offset)),
  };
}

function explainShift(weekday: number, dayCount: number): BilingualText {
  const magnitude = Math.abs(dayCount);
  const sign = dayCount < 0 ? '−' : '+';
  return joinLines(
    composeText`${magnitude} = 7 × ${Math.floor(magnitude / 7)} + ${magnitude % 7}; ${{
      en: 'full weeks do not change the day.',
      hi: 'पूरे सप्ताहों से दिन नहीं बदलता।',
    }}`,
    composeText`${getWeekday(weekday)} ${sign} ${magnitude % 7} = ${getWeekday(weekday + dayCount)}`,
  );
}

export function generateDayOffset(random: Random): Problem {
  const weekday = random.integer(0, 6);
  const [magnitude, isFuture] = [random.integer(16, 100), random.bool()];
  const dayCount = isFuture ? magnitude : -magnitude;
  const { en, hi } = getWeekday(weekday);
  return {
    parameters: { today: en, dayCount },
    stem: {
      en: `Today is ${en}. What day of the week ${isFuture ? `will it be ${magnitude} days from today` : `was it ${magnitude} days ago`}?`,
      hi: `आज ${hi} है। आज से ${magnitude} दिन ${isFuture ? 'बाद कौन-सा दिन होगा' : 'पहले कौन-सा दिन था'}?`,
    },
    ...createWeekdayChoices(random, weekday + dayCount),
    solution: explainShift(weekday, dayCount),
  };
}

function createRelativeDateProblem(
  random: Random,
  [start, end]: CalendarDate[],
  dayCount: number,
  countingStep: BilingualText,
): Problem {
  const { weekday } = deriveWeekday(start);
  const [from, to, known] = [formatDate(start), formatDate(end), getWeekday(weekday)];
  return {
    parameters: { knownDate: from.en, knownWeekday: known.en, date: to.en },
    stem: {
      en: `${from.en} was a ${known.en}. What day of the week was ${to.en}?`,
      hi: `${from.hi} को ${known.hi} था। ${to.hi} को सप्ताह का कौन-सा दिन था?`,
    },
    ...createWeekdayChoices(random, weekday + dayCount),
    solution: joinLines(countingStep, explainShift(weekday, dayCount)),
  };
}

export function createLaterDate(minMonthCount: number, maxMonthCount: number): Generate {
  return (random) => {
    const start = drawDate(random, 2001, 2024);
    const month = start.month + random.integer(minMonthCount, maxMonthCount);
    const end = { ...start, month, day: random.integer(1, 28) };
    const monthLengths = getMonthLengths(start.year).slice(start.month, month);
    const dayCount = sum(monthLengths) + end.day - start.day;
    if (month > 11 || dayCount < 9) return;
    const [firstLength, ...fullMonths] = monthLengths;
    const expression =
      monthLengths.length === 0
        ? `${end.day} − ${start.day}`
        : [`(${firstLength} − ${start.day})`, ...fullMonths, end.day].join(' + ');
    const label = { en: 'Days between the dates', hi: 'दोनों तिथियों का अंतर (दिनों में)' };
    const step = composeText`${label} = ${expression} = ${dayCount}`;
    return createRelativeDateProblem(random, [start, end], dayCount, step);
  };
}

export function generateYearShift(random: Random): Problem {
  const earlier = drawDate(random, 1985, 2012);
  const yearCount = random.integer(5, 12);
  const later = { ...earlier, year: earlier.year + yearCount };
  const firstFebruary = earlier.month < 2 ? earlier.year : earlier.year + 1;
  const leapYears = createRange(firstFebruary, firstFebruary + yearCount - 1).filter(isLeapYear);
  const shift = yearCount + leapYears.length;
  const sumText = `${yearCount} + ${leapYears.length} = ${shift}`;
  const step = {
    en: `Each year moves the day by 1, and each 29 February by 1 more.\n29 February falls between the dates in: ${leapYears.join(', ')}\nTotal shift = ${sumText}`,
    hi: `हर वर्ष दिन 1 खिसकता है और हर 29 फ़रवरी से 1 और।\nइन तिथियों के बीच 29 फ़रवरी वाले वर्ष: ${leapYears.join(', ')}\nकुल अंतर = ${sumText}`,
  };
  return random.bool()
    ? createRelativeDateProblem(random, [earlier, later], shift, step)
    : createRelativeDateProblem(random, [later, earlier], -shift, step);
}

export function generateWeekdayOfDate(random: Random): Problem {
  const date = drawDate(random, 1905, 2024);
  const { weekday, steps } = deriveWeekday(date);
  const { en, hi } = formatDate(date);
  return {
    parameters: { date: en },
    stem: { en: `What day of the week was ${en}?`, hi: `${hi} को सप्ताह का कौन-सा दिन था?` },
    ...createWeekdayChoices(random, weekday),
    solution: steps,
  };
}

export function generateRepeatedCalendar(random: Random): Problem | undefined {
  const year = random.integer(1990, 2060);
  if (isLeapYear(year)) return;
  const oddDays: number[] = [];
  do {
    oddDays.push(isLeapYear(year + oddDays.length) ? 2 : 1);
  } while (sum(oddDays) % 7 !== 0 || isLeapYear(year + oddDays.length));
  const answer = year + oddDays.length;
  const sumText = `${oddDays.join(' + ')} = ${sum(oddDays)}`;
  return {
    parameters: { year },
    stem: {
      en: `Which is the first year after ${year} with exactly the same calendar as ${year}?`,
      hi: `${year} के बाद सबसे पहले किस वर्ष का कैलेंडर ठीक ${year} के कैलेंडर जैसा होगा?`,
    },
    answer: String(answer),
    distractors: drawDistractors(random, answer, [year + 6, year + 11, year + 12], { step: 1 }).map(
      String,
    ),
    solution: {
      en: `An ordinary year has 1 odd day and a leap year has 2. Add them until the sum is a multiple of 7 and the next year is ordinary, like ${year}.\n${year} to ${answer - 1}: ${sumText}\nSo the calendar repeats in ${answer}.`,
      hi: `साधारण वर्ष में 1 और लीप वर्ष में 2 विषम दिन होते हैं। इन्हें जोड़ते जाइए। कैलेंडर तब दोहराता है जब योग 7 का गुणज हो और अगला वर्ष भी ${year} की तरह साधारण हो।\n${year} से ${answer - 1} तक: ${sumText}\nअतः वही कैलेंडर ${answer} में आएगा।`,
    },
  };
}

export function generateLastWeekday(random: Random): Problem {
  const { year, month } = drawDate(random, 1850, 2024);
  const lastDate = { year, month, day: getMonthLengths(year)[month] };
  const { weekday, steps } = deriveWeekday(lastDate);
  const daysBack = random.integer(1, 6);
  const answer = lastDate.day - daysBack;
  const [target, monthName] = [getWeekday(weekday - daysBack), getMonthName(month)];
  const lastText = formatDate(lastDate);
  const formatOption = (day: number): BilingualText => composeText`${day} ${monthName}`;
  return {
    parameters: { year, weekday: target.en },
    stem: {
      en: `On which date did the last ${target.en} of ${monthName.en} ${year} fall?`,
      hi: `${monthName.hi} ${year} का अंतिम ${target.hi} किस तारीख को था?`,
    },
    answer: formatOption(answer),
    distractors: random.shuffle(createRange(lastDate.day - 6, lastDate.day)).map(formatOption),
    solution: joinLines(
      { en: `First find the day on ${lastText.en}.`, hi: `पहले ${lastText.hi} का दिन निकालिए।` },
      steps,
      composeText`${{ en: 'Count back to', hi: 'पीछे गिनने पर' }} ${target}: ${lastDate.day} − ${daysBack} = ${answer}`,
      stateAnswer(formatOption(answer)),
    ),
  };
}
