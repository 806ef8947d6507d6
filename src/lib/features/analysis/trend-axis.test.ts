import { computeTrendAxis } from './trend-axis';

test.each([
  [[38, 56, 47], { min: 35, middle: 50, max: 65 }],
  [[40], { min: 40, middle: 45, max: 50 }],
  [[100], { min: 90, middle: 95, max: 100 }],
  [[-12.5, 30], { min: -15, middle: 10, max: 35 }],
  [[7, 99], { min: 0, middle: 50, max: 100 }],
])('the axis of %j is %j', (percents, expectedAxis) => {
  expect(computeTrendAxis(percents)).toEqual(expectedAxis);
});
