import { isClose, parseNumber, parseSignedChange } from './option-parsing.test-support.js';

type Values = Record<string, any>;
type Verifier = (parameters: Values, optionText: string) => boolean;
type Equation = (parameters: Values, optionValue: number) => [number, number];

/** Accepts an option whose numeric value satisfies `predicate`. */
export function verifyCondition(
  predicate: (parameters: Values, optionValue: number) => boolean,
): Verifier {
  return (parameters, optionText) => predicate(parameters, parseNumber(optionText));
}

/** Accepts an option whose numeric value makes both sides of `getSides` equal. */
export function verifyEquation(getSides: Equation): Verifier {
  return verifyCondition((parameters, optionValue) =>
    isClose(...getSides(parameters, optionValue)),
  );
}

/** As `verifyEquation`, with a loss or a decrease parsed as a negative value. */
export function verifySignedEquation(getSides: Equation): Verifier {
  return (parameters, optionText) =>
    isClose(...getSides(parameters, parseSignedChange(optionText)));
}

/** Accepts an option whose numeric value equals the result of `computeExpected`. */
export function verifyValue(computeExpected: (parameters: Values) => number): Verifier {
  return verifyEquation((parameters, optionValue) => [optionValue, computeExpected(parameters)]);
}

/** Applies each signed percentage change to `value` in order. */
export function applyChanges(value: number, ...percents: number[]): number {
  return percents.reduce((current, percent) => current + (current * percent) / 100, value);
}

/** Linear search for the least integer from `min` upwards that satisfies `predicate`. */
export function findInteger(predicate: (value: number) => boolean, min = 1): number {
  const max = min + 1_000_000;
  for (let value = min; value <= max; value++) {
    if (predicate(value)) return value;
  }
  throw new Error(`No integer from ${min} to ${max} satisfies the predicate`);
}
