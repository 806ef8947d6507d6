import Fraction from 'fraction.js';

/** Exact marks as a decimal or a fraction: `2`, `0.25`, `1/3`. */
export type Marks = string;

export const MARKS_PATTERN = /^\d{1,2}(\.\d{1,2}|\/[1-9]\d?)?$/;

/** Returns the least number of units per mark that makes every value of `marksList` an integer. */
export function computeMarksScale(marksList: Marks[]): number {
  return marksList
    .reduce((scale, marks) => scale.lcm(new Fraction(marks).d), new Fraction(1))
    .valueOf();
}

export function convertToUnits(marks: Marks, marksScale: number): number {
  return new Fraction(marks).mul(marksScale).valueOf();
}

/** Converts units to marks for a response. This is the only place where marks are rounded. */
export function convertToScore(units: number, marksScale: number): number {
  return roundMarks(new Fraction(units, marksScale));
}

/** Rounds to 2 decimals, halves away from zero. */
export function roundMarks(marks: Marks | Fraction | number): number {
  const exact = new Fraction(marks);
  return exact.abs().round(2).mul(exact.s).valueOf();
}

/** Returns a decimal when 2 decimals are exact, and otherwise a fraction: `0.5`, `1/3`. */
export function formatMarks(marks: Marks): string {
  const exact = new Fraction(marks);
  return exact.equals(exact.round(2)) ? exact.toString() : exact.toFraction();
}
