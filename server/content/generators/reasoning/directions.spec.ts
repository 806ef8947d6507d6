import generator from './directions.js';
import { verifyKeysByPrefix } from './support/verify-by-prefix.test-support.js';

function toVector(direction) {
  const hasPart = (part) => Number(direction.toLowerCase().includes(part));
  return [hasPart('east') - hasPart('west'), hasPart('north') - hasPart('south')];
}

function toAngle(direction) {
  const [x, y] = toVector(direction);
  return Math.round((Math.atan2(y, x) * 180) / Math.PI);
}

function parseTurn(turn) {
  if (turn === 'left' || turn === 'right') return turn === 'left' ? 90 : -90;
  return parseInt(turn) * (turn.includes('anticlockwise') ? 1 : -1);
}

function isFinalDirection(start, turns, end) {
  const angle = turns.reduce((sum, turn) => sum + parseTurn(turn), toAngle(start));
  return (angle - toAngle(end)) % 360 === 0;
}

function simulateWalk(walk) {
  let [x, y, stepX, stepY] = [0, 0, 0, 0];
  for (const [instruction, length] of walk) {
    [stepX, stepY] =
      { left: [-stepY, stepX], right: [stepY, -stepX] }[instruction] ?? toVector(instruction);
    [x, y] = [x + stepX * length, y + stepY * length];
  }
  return [x, y];
}

function describesOffset(option, x, y) {
  const [optionX, optionY] = toVector(option);
  const hasNoDirection = optionX === 0 && optionY === 0;
  const isDirectionCorrect = optionX === Math.sign(x) && optionY === Math.sign(y);
  const isDistanceCorrect = !/\d/.test(option) || parseInt(option) ** 2 === x * x + y * y;
  return (hasNoDirection || isDirectionCorrect) && isDistanceCorrect;
}

verifyKeysByPrefix(generator, {
  facing: ({ start, turns }, option) => isFinalDirection(start, turns, option),
  'initial-facing': ({ end, turns }, option) => isFinalDirection(option, turns, end),
  shadow: ({ isMorning, side }, option) =>
    isFinalDirection(option, ['180° clockwise', side], isMorning ? 'west' : 'east'),
  'renamed-compass': ({ from, to, asked }, option) =>
    (toAngle(to) - toAngle(from) - toAngle(option) + toAngle(asked)) % 360 === 0,
  walk: ({ walks }, option) => {
    const [[x, y], [originX, originY] = [0, 0]] = walks.map(simulateWalk);
    return describesOffset(option, x - originX, y - originY);
  },
  points: ({ placements, from, to }, option) => {
    const points = { [from]: [0, 0] };
    while (!points[to]) {
      for (const [subject, direction, length, origin] of placements) {
        const move = (point, sign) =>
          point?.map((value, axis) => value + sign * length * toVector(direction)[axis]);
        points[subject] ??= move(points[origin], 1);
        points[origin] ??= move(points[subject], -1);
      }
    }
    return describesOffset(option, ...points[to]);
  },
});
