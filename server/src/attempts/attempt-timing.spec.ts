import fc from 'fast-check';
import { computeTimingGroupEnds, endTimingGroupEarly } from './attempt-timing.js';

const startedAt = new Date(0);
const caseArbitrary = fc
  .tuple(fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 }), fc.nat(), fc.integer())
  .map(([durations, pick, finishedMs]) => ({
    timingGroupEnds: computeTimingGroupEnds(
      startedAt,
      durations.map((durationMin) => ({ durationMin })),
    ),
    groupIndex: pick % durations.length,
    finishedAt: new Date(finishedMs % 20_000_000),
  }));

function getDurations(groupEnds) {
  return groupEnds.map((end, index) => end - (groupEnds[index - 1] ?? startedAt));
}

describe('endTimingGroupEarly', () => {
  it('shortens only the finished group, and never below zero', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ timingGroupEnds, groupIndex, finishedAt }) => {
        const before = getDurations(timingGroupEnds);
        const after = getDurations(
          endTimingGroupEarly({ startedAt, timingGroupEnds }, groupIndex, finishedAt),
        );

        expect(after.toSpliced(groupIndex, 1)).toEqual(before.toSpliced(groupIndex, 1));
        expect(after[groupIndex]).toBeGreaterThanOrEqual(0);
        expect(after[groupIndex]).toBeLessThanOrEqual(before[groupIndex]);
      }),
      { seed: 3 },
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ timingGroupEnds, groupIndex, finishedAt }) => {
        const once = endTimingGroupEarly({ startedAt, timingGroupEnds }, groupIndex, finishedAt);

        expect(
          endTimingGroupEarly({ startedAt, timingGroupEnds: once }, groupIndex, finishedAt),
        ).toEqual(once);
      }),
      { seed: 4 },
    );
  });
});
