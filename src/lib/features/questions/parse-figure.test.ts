import { parseFigure } from './parse-figure';

function parseChildProps(element: string) {
  return parseFigure(`<svg viewBox="0 0 9 9">${element}</svg>`).children[0].props;
}

test('named and numeric entities become characters', () => {
  expect(parseChildProps('<text>A &lt; 60&#176; &#x2220;B</text>').children).toEqual([
    'A < 60° ∠B',
  ]);
});

test('a centred baseline is set on the attribute that native text reads', () => {
  expect(parseChildProps('<text dominant-baseline="middle">A</text>').alignmentBaseline).toBe(
    'middle',
  );
});

test('a malformed figure gives null', () => {
  expect(parseFigure('<svg><g></svg>')).toBeNull();
});
