import type { BilingualText } from '../../../src/common/localized-text.js';
import type { Stimulus } from '../../../src/questions/question-content.js';

export const FIGURE_WIDTH = 320;

export type Point = readonly [x: number, y: number];
type Attributes = Record<string, string | number>;

export interface Drawing {
  height: number;
  /** Elements that are stroked and not filled by default. */
  shapes: string[];
  /** Results of `drawText`. */
  labels: string[];
}

export const DASHED: Attributes = { 'stroke-dasharray': '5 4' };

export function getFill(opacity: number): Attributes {
  return { fill: 'currentColor', 'fill-opacity': opacity };
}

function createElement(name: string, attributes: Attributes, content?: string): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return content === undefined
    ? `<${name}${attributeText}/>`
    : `<${name}${attributeText}>${content}</${name}>`;
}

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x)},${Math.round(y)}`;
}

/** Path data for straight segments through `points`. */
export function tracePoints(...points: Point[]): string {
  return `M${points.map(formatPoint).join(' ')}`;
}

export function traceRectangle([x, y]: Point, width: number, height: number): string {
  return `M${formatPoint([x, y])}h${Math.round(width)}v${Math.round(height)}h${-Math.round(width)}z`;
}

export function drawPath(subpaths: string[], attributes: Attributes = {}): string {
  if (subpaths.length === 0) return '';
  return createElement('path', { d: subpaths.join(''), ...attributes });
}

export function drawCircle([x, y]: Point, radius: number, attributes: Attributes = {}): string {
  const geometry = { cx: Math.round(x), cy: Math.round(y), r: Math.round(radius) };
  return createElement('circle', { ...geometry, ...attributes });
}

/** The text is centred on the point, horizontally and vertically. */
export function drawText(
  [x, y]: Point,
  text: string | number,
  attributes: Attributes = {},
): string {
  const position = { x: Math.round(x), y: Math.round(y + 5) };
  return createElement('text', { ...position, ...attributes }, String(text));
}

/** `degrees` is measured anticlockwise from the positive x axis, as seen on the screen. */
export function getPolarPoint([x, y]: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y - radius * Math.sin(radians)];
}

export function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, share: number): Point {
  return [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];
}

export function createFigure(
  { height, shapes, labels }: Drawing,
  description: BilingualText,
): Stimulus {
  const shapeGroup = createElement(
    'g',
    { fill: 'none', stroke: 'currentColor', 'stroke-width': 1.5, 'stroke-linejoin': 'round' },
    shapes.join(''),
  );
  const labelGroup = createElement(
    'g',
    { fill: 'currentColor', 'font-family': 'sans-serif', 'font-size': 14, 'text-anchor': 'middle' },
    labels.join(''),
  );
  const svg = createElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${FIGURE_WIDTH} ${Math.round(height)}` },
    shapeGroup + labelGroup,
  );
  return { figure: { svg, description } };
}
