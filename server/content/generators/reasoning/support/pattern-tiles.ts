import type { BilingualText } from '../../../../src/common/localized-text.js';
import {
  drawPath,
  formatPoint,
  getFill,
  getPolarPoint,
  tracePoints,
  traceRectangle,
  type Point,
} from '../../support/svg.js';

export const TILE_SIZE = 70;
/** Directions and positions count clockwise from the top, in steps of 45°. */
export const POSITION_COUNT = 8;
const MARK_OFFSET = 24;

/** Each shape is unchanged by a quarter turn or a reflection. The Hindi names are masculine. */
export const MARK_SHAPES = {
  circle: { en: 'circle', hi: 'वृत्त', outline: 'm-6,0a6,6 0 1 0 12,0a6,6 0 1 0-12,0z' },
  square: { en: 'square', hi: 'वर्ग', outline: 'm-5,-5h10v10h-10z' },
  cross: { en: 'cross', hi: 'क्रॉस', outline: 'm-5,-5l10,10m0,-10l-10,10' },
};

const POSITION_NAMES: BilingualText[] = [
  { en: 'top', hi: 'ऊपर' },
  { en: 'top right', hi: 'ऊपर-दाएँ' },
  { en: 'right', hi: 'दाएँ' },
  { en: 'bottom right', hi: 'नीचे-दाएँ' },
  { en: 'bottom', hi: 'नीचे' },
  { en: 'bottom left', hi: 'नीचे-बाएँ' },
  { en: 'left', hi: 'बाएँ' },
  { en: 'top left', hi: 'ऊपर-बाएँ' },
];

export interface Mark {
  shape: keyof typeof MARK_SHAPES;
  position: number;
  isFilled: boolean;
}

/** A square frame with an arrow in its centre and marks along its border. */
export interface Tile {
  arrow: number;
  marks: Mark[];
}

export function wrapPosition(position: number): number {
  return ((position % POSITION_COUNT) + POSITION_COUNT) % POSITION_COUNT;
}

/** Applies `mapPosition` to the arrow and to every mark. */
export function transformTile(
  { arrow, marks }: Tile,
  mapPosition: (position: number) => number,
): Tile {
  return {
    arrow: wrapPosition(mapPosition(arrow)),
    marks: marks.map((mark) => ({ ...mark, position: wrapPosition(mapPosition(mark.position)) })),
  };
}

/** Exchanges the positions of the first two marks. */
export function swapMarks({ arrow, marks: [first, second, ...others] }: Tile): Tile {
  return {
    arrow,
    marks: [
      { ...first, position: second.position },
      { ...second, position: first.position },
      ...others,
    ],
  };
}

export function hasOverlappingMarks({ marks }: Tile): boolean {
  return new Set(marks.map((mark) => mark.position)).size < marks.length;
}

export function describeTile({ arrow, marks }: Tile): BilingualText {
  const describeIn = (language: 'en' | 'hi', arrowName: string, filledName: string): string =>
    [
      `${arrowName} ${POSITION_NAMES[arrow][language]}`,
      ...marks.map(
        ({ shape, position, isFilled }) =>
          `${isFilled ? `${filledName} ` : ''}${MARK_SHAPES[shape][language]} ${POSITION_NAMES[position][language]}`,
      ),
    ].join(', ');
  return {
    en: describeIn('en', 'arrow to the', 'filled'),
    hi: describeIn('hi', 'तीर की नोक', 'भरा हुआ'),
  };
}

export function drawTiles(positionedTiles: { tile: Tile; centre: Point }[]): string[] {
  const frames = positionedTiles.map(({ centre: [x, y] }) =>
    traceRectangle([x - TILE_SIZE / 2, y - TILE_SIZE / 2], TILE_SIZE, TILE_SIZE),
  );
  const arrows = positionedTiles.map(({ tile, centre }) => traceArrow(centre, tile.arrow));
  const traceMarks = (isFilled: boolean): string[] =>
    positionedTiles.flatMap(({ tile, centre }) =>
      tile.marks
        .filter((mark) => mark.isFilled === isFilled)
        .map((mark) => traceMark(centre, mark)),
    );
  return [
    drawPath(frames, { 'stroke-width': 1 }),
    drawPath([...arrows, ...traceMarks(false)]),
    drawPath(traceMarks(true), getFill(1)),
  ];
}

function traceArrow(centre: Point, position: number): string {
  const direction = 90 - 45 * position;
  const [tail, tip] = [-13, 13].map((radius) => getPolarPoint(centre, radius, direction));
  const [left, right] = [150, -150].map((turn) => getPolarPoint(tip, 9, direction + turn));
  return tracePoints(tail, tip) + tracePoints(left, tip, right);
}

function traceMark(centre: Point, { shape, position }: Mark): string {
  const radius = position % 2 === 0 ? MARK_OFFSET : MARK_OFFSET * Math.SQRT2;
  return `M${formatPoint(getPolarPoint(centre, radius, 90 - 45 * position))}${MARK_SHAPES[shape].outline}`;
}
