import { range } from 'es-toolkit';
import type { BilingualText } from '../../../src/common/localized-text.js';
import { OPTION_COUNT } from '../../../src/questions/question-content.js';
import { drawText, FIGURE_WIDTH } from './svg.js';

export const FIGURE_OPTIONS: BilingualText[] = range(1, OPTION_COUNT + 1).map((number) => ({
  en: `Figure ${number}`,
  hi: `आकृति ${number}`,
}));

/** The x coordinate of the centre of a figure in a row of `columnCount`. */
export function getColumnCentre(index: number, columnCount: number = OPTION_COUNT): number {
  return ((index + 0.5) * FIGURE_WIDTH) / columnCount;
}

/** Draws "(1)" to "(4)" across the figure at height `y`. */
export function drawFigureNumbers(y: number): string[] {
  return range(OPTION_COUNT).map((index) =>
    drawText([getColumnCentre(index), y], `(${index + 1})`),
  );
}
