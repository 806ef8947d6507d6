import type { ChapterGenerator } from '../problem-type.js';
import {
  createLaterDate,
  generateDayOffset,
  generateLastWeekday,
  generateRepeatedCalendar,
  generateWeekdayOfDate,
  generateYearShift,
} from './support/calendar-problems.js';
import {
  createTimeOfAngle,
  generateFaultyClock,
  generateHandAngle,
  generateHandRotation,
  generateMirrorTime,
} from './support/clock-problems.js';
import { createLevelTypes } from './support/level-types.js';

export default {
  id: 'calendar-and-clock',
  subjectId: 'reasoning',
  title: { en: 'Calendar and Clock', hi: 'कैलेंडर और घड़ी' },
  topics: [
    { id: 'calendar', title: { en: 'Calendar', hi: 'कैलेंडर' } },
    { id: 'clock', title: { en: 'Clock', hi: 'घड़ी' } },
  ],
  problemTypes: [
    ...createLevelTypes('easy', {
      'day-offset': generateDayOffset,
      'weekday-same-month': createLaterDate(0, 0),
    }),
    ...createLevelTypes(
      'easy',
      { 'mirror-time': generateMirrorTime, 'hand-rotation': generateHandRotation },
      'clock',
    ),
    ...createLevelTypes('medium', { 'weekday-same-year': createLaterDate(2, 6) }),
    ...createLevelTypes(
      'medium',
      {
        'hand-angle': generateHandAngle,
        'shown-time': (random) => generateFaultyClock(random, false),
      },
      'clock',
    ),
    ...createLevelTypes('hard', {
      'weekday-other-year': generateYearShift,
      'repeated-calendar': generateRepeatedCalendar,
      'weekday-of-date': generateWeekdayOfDate,
    }),
    ...createLevelTypes('hard', { 'time-of-alignment': createTimeOfAngle([0, 180]) }, 'clock'),
    ...createLevelTypes('advanced', { 'last-weekday': generateLastWeekday }),
    ...createLevelTypes(
      'advanced',
      {
        'time-of-angle': createTimeOfAngle([40, 50, 60, 70, 80, 90, 100, 120]),
        'true-time': (random) => generateFaultyClock(random, true),
      },
      'clock',
    ),
  ],
} satisfies ChapterGenerator;
