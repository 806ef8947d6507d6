import { maxBy } from 'es-toolkit';
import type { Stimulus } from '../../../src/questions/question-content.js';
import {
  createFigure,
  drawCircle,
  drawPath,
  drawText,
  FIGURE_WIDTH,
  formatPoint,
  getFill,
  getPolarPoint,
  interpolatePoint,
  tracePoints,
  type Point,
} from './svg.js';

const MARGIN = 26;
const MAX_CONTENT_HEIGHT = 200;
const VERTEX_LABEL_OFFSET = 14;
const ARC_RADIUS = 15;

export const ORIGIN: Point = [0, 0];

interface Diagram {
  /** Screen orientation (y grows downwards), at any scale. Names are single letters. */
  points: Record<string, Point>;
  /** Point names joined in order: 'ABCA' is a triangle. Name every point on a segment. */
  polylines: string[];
  /** The centre is marked only if it is also in `points`. */
  circles?: { centre: Point; radius: number }[];
  /** Labels by angle name, such as { ABC: '40°' }. */
  angles?: Record<string, string>;
}

/** The intersection of the lines ab and cd. */
export function findIntersection(a: Point, b: Point, c: Point, d: Point): Point {
  const getSide = ([x, y]: Point): number =>
    (d[0] - c[0]) * (y - c[1]) - (d[1] - c[1]) * (x - c[0]);
  return interpolatePoint(a, b, getSide(a) / (getSide(a) - getSide(b)));
}

/** A triangle on the horizontal base BC, with side a opposite A and so on. */
export function constructTriangleBySides(
  a: number,
  b: number,
  c: number,
): Record<'A' | 'B' | 'C', Point> {
  const x = (a * a + c * c - b * b) / (2 * a);
  return { A: [x, -Math.sqrt(c * c - x * x)], B: ORIGIN, C: [a, 0] };
}

/** A triangle on the horizontal base BC of length 1; the angles are in degrees. */
export function constructTriangleByAngles(
  angleB: number,
  angleC: number,
): Record<'A' | 'B' | 'C', Point> {
  const C: Point = [1, 0];
  const A = findIntersection(
    ORIGIN,
    getPolarPoint(ORIGIN, 1, angleB),
    C,
    getPolarPoint(C, 1, 180 - angleC),
  );
  return { A, B: ORIGIN, C };
}

export function drawDiagram(diagram: Diagram): Stimulus {
  const { points, circles, height } = fitDiagram(diagram);
  const marks = Object.entries(diagram.angles ?? {}).map(([name, label]) => {
    const [start, vertex, end] = name.split('').map((letter) => points[letter]);
    return { vertexName: name[1], ...markAngle(start, vertex, end, label) };
  });
  const vertexLabels = Object.entries(points).map(([name, point]) => {
    const neighbours = diagram.polylines.flatMap((polyline) => listNeighbours(polyline, name));
    const tangents = circles
      .filter(({ centre, radius }) => Math.abs(getDistance(centre, point) - radius) < 1)
      .flatMap(({ centre }) => [-80, 0, 80].map((offset) => getDirection(point, centre) + offset));
    const position = getVertexLabelPosition(point, [
      ...neighbours.map((neighbour) => getDirection(point, points[neighbour])),
      ...tangents,
      ...marks.filter((mark) => mark.vertexName === name).map((mark) => mark.bisector),
    ]);
    return drawText(position, name);
  });
  const shapes = [
    drawPath(
      diagram.polylines.map((names) => tracePoints(...names.split('').map((name) => points[name]))),
    ),
    drawPath(
      marks.map((mark) => mark.arc),
      { 'stroke-width': 1 },
    ),
    ...circles.map(({ centre, radius }) => drawCircle(centre, radius)),
    ...Object.values(points).map((point) => drawCircle(point, 1, getFill(1))),
  ];
  const segments = diagram.polylines.map((names) => names.split('').join('–')).join(', ');
  return createFigure(
    { height, shapes, labels: [...vertexLabels, ...marks.map((mark) => mark.text)] },
    {
      en: `A diagram in which line segments join these points in order: ${segments}.`,
      hi: `एक आरेख, जिसमें ये बिंदु क्रम से रेखाखंडों द्वारा जुड़े हैं: ${segments}।`,
    },
  );
}

/** Scales and centres the diagram in the viewBox. */
function fitDiagram({
  points,
  circles = [],
}: Diagram): Required<Pick<Diagram, 'points' | 'circles'>> & { height: number } {
  const extremes = [
    ...Object.values(points),
    ...circles.flatMap(({ centre, radius }) =>
      [0, 90, 180, 270].map((degrees) => getPolarPoint(centre, radius, degrees)),
    ),
  ];
  const [[left, width], [top, height]] = [0, 1].map((axis) => {
    const values = extremes.map((point) => point[axis]);
    return [Math.min(...values), Math.max(...values) - Math.min(...values)];
  });
  const scale = Math.min((FIGURE_WIDTH - 2 * MARGIN) / width, MAX_CONTENT_HEIGHT / height);
  const project = ([x, y]: Point): Point => [
    FIGURE_WIDTH / 2 + (x - left - width / 2) * scale,
    MARGIN + (y - top) * scale,
  ];
  return {
    points: Object.fromEntries(
      Object.entries(points).map(([name, point]) => [name, project(point)]),
    ),
    circles: circles.map(({ centre, radius }) => ({
      centre: project(centre),
      radius: radius * scale,
    })),
    height: height * scale + 2 * MARGIN,
  };
}

function markAngle(
  start: Point,
  vertex: Point,
  end: Point,
  label: string,
): { arc: string; text: string; bisector: number } {
  const startDirection = getDirection(vertex, start);
  const sweep = getTurn(startDirection, getDirection(vertex, end));
  const bisector = startDirection + sweep / 2;
  const [from, to] = [0, sweep].map((turn) =>
    formatPoint(getPolarPoint(vertex, ARC_RADIUS, startDirection + turn)),
  );
  // A narrow angle leaves room for its label only further from the vertex.
  const labelOffset = Math.max(31, 15 / Math.sin((Math.abs(sweep) * Math.PI) / 360));
  return {
    arc: `M${from}A${ARC_RADIUS},${ARC_RADIUS} 0 0 ${sweep > 0 ? 0 : 1} ${to}`,
    text: drawText(getPolarPoint(vertex, labelOffset, bisector), label, { 'font-size': 13 }),
    bisector,
  };
}

function listNeighbours(polyline: string, name: string): string[] {
  return polyline
    .split('')
    .filter((_, index) => polyline[index - 1] === name || polyline[index + 1] === name);
}

/** Returns a position in the widest gap between `occupiedDirections`, further out in a narrow one. */
function getVertexLabelPosition(vertex: Point, occupiedDirections: number[]): Point {
  const candidates = Array.from({ length: 48 }, (_, index) => 90 + 7.5 * index);
  const getClearance = (direction: number): number =>
    Math.min(180, ...occupiedDirections.map((occupied) => Math.abs(getTurn(direction, occupied))));
  const direction = maxBy(candidates, getClearance) ?? 90;
  return getPolarPoint(
    vertex,
    Math.max(VERTEX_LABEL_OFFSET, 580 / getClearance(direction)),
    direction,
  );
}

function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

function getDirection([x1, y1]: Point, [x2, y2]: Point): number {
  return (Math.atan2(y1 - y2, x2 - x1) * 180) / Math.PI;
}

/** The signed turn in degrees, from −180 to 180. */
function getTurn(from: number, to: number): number {
  return ((to - from + 900) % 360) - 180;
}
