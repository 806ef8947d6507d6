import { sum } from 'es-toolkit';
import { createRange, getDigits, isConstant, isPrime } from '../../support/integer-math.js';
import { getPositions, getShift } from './alphabet.js';
import { fitsCommonNumberRule } from './number-rules.js';

/** Whether all the given items share one property. */
type SharedPropertyTest<Item> = (items: Item[]) => boolean;

function createEqualityTest<Item>(getFeature: (item: Item) => unknown): SharedPropertyTest<Item> {
  return (items) => isConstant(items.map(getFeature));
}

function isPower(value: number, exponent: number): boolean {
  return Math.round(value ** (1 / exponent)) ** exponent === value;
}

export function getGaps(cluster: string): number[] {
  const positions = getPositions(cluster);
  return positions.slice(1).map((position, index) => getShift(positions[index], position));
}

export const NUMBER_PROPERTIES: SharedPropertyTest<number>[] = [
  ...[
    isPrime,
    (value: number) => isPower(value, 2),
    (value: number) => isPower(value, 3),
    (value: number) => value % 2,
    (value: number) => value % 5 === 0,
    (value: number) => value % 10,
    (value: number) => sum(getDigits(value)),
  ].map(createEqualityTest),
  ...createRange(3, 19).map(
    (divisor) => (values: number[]) => values.every((value) => value % divisor === 0),
  ),
  ...[2, 3].flatMap((exponent) =>
    [-2, -1, 1, 2].map(
      (offset) => (values: number[]) => values.every((value) => isPower(value - offset, exponent)),
    ),
  ),
];

export const TUPLE_PROPERTIES: SharedPropertyTest<number[]>[] = [
  fitsCommonNumberRule,
  createEqualityTest((tuple) => tuple[0] % 2),
  createEqualityTest((tuple) => tuple[tuple.length - 1] % 2),
  createEqualityTest((tuple) => tuple[tuple.length - 1] % tuple[0] === 0),
];

export const CLUSTER_PROPERTIES: SharedPropertyTest<string>[] = [
  createEqualityTest((cluster) => /[AEIOU]/.test(cluster)),
  createEqualityTest((cluster) => /^[AEIOU]/.test(cluster)),
  createEqualityTest((cluster) => new Set(cluster).size),
  createEqualityTest((cluster) => sum(getPositions(cluster))),
  ...[0, 1, 2].map((gapIndex) => createEqualityTest<string>((text) => getGaps(text)[gapIndex])),
];

/** True when one of `properties` singles out an item other than the first, which is the key. */
export function hasSecondOutlier<Item>(
  items: Item[],
  properties: SharedPropertyTest<Item>[],
): boolean {
  return properties.some(
    (isShared) =>
      !isShared(items) &&
      createRange(1, items.length - 1).some((index) => isShared(items.toSpliced(index, 1))),
  );
}
