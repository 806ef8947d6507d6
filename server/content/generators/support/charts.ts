import { maxBy, range, sum } from 'es-toolkit';
import {
  DASHED,
  drawCircle,
  drawPath,
  drawText,
  formatPoint,
  getFill,
  getPolarPoint,
  interpolatePoint,
  tracePoints,
  traceRectangle,
  type Drawing,
  type Point,
} from './svg.js';

const PLOT = { left: 36, right: 316, top: 22, bottom: 200 };
const CHART_HEIGHT = 226;
const PIE_CENTRE: Point = [160, 120];
const PIE_RADIUS = 96;
const LABEL_OFFSETS: Point[] = [
  [0, -12],
  [0, 12],
  [14, -10],
  [-14, -10],
  [14, 10],
  [-14, 10],
  [19, 0],
  [-19, 0],
  [28, 0],
  [-28, 0],
];
const SMALL_TEXT = { 'font-size': 12 };

interface ChartData {
  categories: string[];
  /** One or two series, each with one value per category. */
  series: number[][];
}

interface Axes extends Drawing {
  getPoint: (categoryIndex: number, value: number) => Point;
}

function drawAxes({ categories, series }: ChartData): Axes {
  const maxValue = Math.max(...series.flat());
  const tickStep = [20, 50, 100, 200].find((step) => maxValue <= 5 * step) ?? 500;
  const axisMax = Math.ceil(maxValue / tickStep) * tickStep;
  const getPoint: Axes['getPoint'] = (categoryIndex, value) => [
    PLOT.left + ((categoryIndex + 0.5) * (PLOT.right - PLOT.left)) / categories.length,
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * value) / axisMax,
  ];
  const ticks = range(0, axisMax + 1, tickStep).map((value) => [value, getPoint(0, value)[1]]);
  return {
    height: CHART_HEIGHT,
    getPoint,
    shapes: [
      drawPath(
        ticks.map(([, y]) => tracePoints([PLOT.left, y], [PLOT.right, y])),
        { 'stroke-opacity': 0.12 },
      ),
      drawPath([
        tracePoints([PLOT.left, PLOT.top], [PLOT.left, PLOT.bottom], [PLOT.right, PLOT.bottom]),
      ]),
    ],
    labels: [
      ...ticks.map(([value, y]) => drawText([PLOT.left / 2, y], value, SMALL_TEXT)),
      ...categories.map((name, index) => drawText([getPoint(index, 0)[0], PLOT.bottom + 13], name)),
    ],
  };
}

/** The first series is shaded, and the second is outlined. */
export function drawBarChart(data: ChartData): Drawing {
  const { height, shapes, labels, getPoint } = drawAxes(data);
  const barWidth = data.series.length === 1 ? 32 : 24;
  for (const [seriesIndex, values] of data.series.entries()) {
    const offset = (seriesIndex - data.series.length / 2) * barWidth;
    const corners = values.map((value, index): Point => {
      const [x, y] = getPoint(index, value);
      return [x + offset, Math.round(y)];
    });
    const bars = corners.map((corner) => traceRectangle(corner, barWidth, PLOT.bottom - corner[1]));
    shapes.push(drawPath(bars, seriesIndex === 0 ? getFill(0.45) : {}));
    labels.push(
      ...corners.map(([x, y], index) =>
        drawText([x + barWidth / 2, y - 9], values[index], SMALL_TEXT),
      ),
    );
  }
  return { height, shapes, labels };
}

/** The first series is solid, and the second is dashed. */
export function drawLineChart(data: ChartData): Drawing {
  const { height, shapes, labels, getPoint } = drawAxes(data);
  const lines = data.series.map((values) => values.map((value, index) => getPoint(index, value)));
  for (const [seriesIndex, points] of lines.entries()) {
    shapes.push(
      drawPath([tracePoints(...points)], seriesIndex === 0 ? {} : DASHED),
      ...points.map((point) => drawCircle(point, 3, seriesIndex === 0 ? getFill(1) : {})),
    );
    labels.push(
      ...points.map((point, index) =>
        drawText(
          getValueLabelPosition(point, lines, lines[1 - seriesIndex]?.[index]),
          data.series[seriesIndex][index],
          SMALL_TEXT,
        ),
      ),
    );
  }
  return { height, shapes, labels };
}

/** Returns the position next to a data point that is furthest from all of `lines`. */
function getValueLabelPosition([x, y]: Point, lines: Point[][], otherPoint?: Point): Point {
  // Offsets towards `otherPoint`, of the other series, would make the label ambiguous.
  const offsets = LABEL_OFFSETS.filter(([, dy]) => !otherPoint || dy * (otherPoint[1] - y) <= 0);
  const samples = lines.flatMap((points) =>
    points
      .slice(1)
      .flatMap((end, index) =>
        range(0, 17).map((step) => interpolatePoint(points[index], end, step / 16)),
      ),
  );
  const candidates = offsets
    .map(([dx, dy]): Point => [x + dx, y + dy])
    .filter(
      ([labelX, labelY]) =>
        labelY < PLOT.bottom - 7 && labelX > PLOT.left + 10 && labelX < PLOT.right - 8,
    );
  // A label is about twice as wide as it is high.
  const getClearance = ([labelX, labelY]: Point): number =>
    Math.min(
      10,
      ...samples.map(([sampleX, sampleY]) =>
        Math.max(Math.abs(sampleX - labelX) / 2, Math.abs(sampleY - labelY)),
      ),
    );
  return maxBy(candidates, getClearance) ?? [x + 19, y - 6];
}

/** Draws the first series; `suffix` follows each value. */
export function drawPieChart({ categories, series: [values] }: ChartData, suffix: string): Drawing {
  const getDirection = (index: number): number =>
    90 - (360 * sum(values.slice(0, index))) / sum(values);
  const sectors = values.map((value, index) => {
    const [start, end] = [getDirection(index), getDirection(index + 1)];
    const [from, to] = [start, end].map((direction) =>
      formatPoint(getPolarPoint(PIE_CENTRE, PIE_RADIUS, direction)),
    );
    const outline = `M${formatPoint(PIE_CENTRE)} ${from}A${PIE_RADIUS},${PIE_RADIUS} 0 ${start - end > 180 ? 1 : 0} 1 ${to}z`;
    const getLabelPoint = (radius: number): Point =>
      getPolarPoint(PIE_CENTRE, radius, (start + end) / 2);
    return {
      shape: drawPath([outline], getFill([0.04, 0.2, 0.1, 0.26, 0.14][index % 5])),
      labels: [
        drawText(getLabelPoint(68), `${value}${suffix}`),
        drawText(getLabelPoint(PIE_RADIUS + 13), categories[index]),
      ],
    };
  });
  return {
    height: 2 * PIE_CENTRE[1],
    shapes: sectors.map((sector) => sector.shape),
    labels: sectors.flatMap((sector) => sector.labels),
  };
}
