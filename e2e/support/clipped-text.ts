import type { Page } from '@playwright/test';

/** Runs in the page. It compares the ink of each word with the boxes that contain it. */
function inspectWords(): string[] {
  const TOLERANCE_PX = 1;
  /** `measureText` rounds to whole pixels, which is too coarse at the size of body text. */
  const MEASURING_SIZE_PX = 200;
  /** Longer words, and those with digits or symbols such as an email address, may wrap anywhere. */
  const UNBREAKABLE_WORD = /^[\p{L}\p{M}]{1,14}[.,:?।]?$/u;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;
  const canvas = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  const viewport = document.documentElement.getBoundingClientRect();

  /** A line box is taller than most glyphs, and shorter than a stack of Devanagari marks. */
  function getInkBox(word: string, lineBox: DOMRect, style: CSSStyleDeclaration): DOMRect {
    canvas.font = `${MEASURING_SIZE_PX}px ${style.fontFamily}`;
    const scale = parseFloat(style.fontSize) / MEASURING_SIZE_PX;
    const metrics = canvas.measureText(word);
    const topGap = (metrics.fontBoundingBoxAscent - metrics.actualBoundingBoxAscent) * scale;
    const height = (metrics.actualBoundingBoxAscent + metrics.actualBoundingBoxDescent) * scale;
    return new DOMRect(lineBox.left, lineBox.top + topGap, lineBox.width, height);
  }

  function findOverflow(ink: DOMRect, textElement: Element): string | undefined {
    // On a phone, only a negative margin lets a text be wider than its parent.
    const hasNegativeMargin = parseFloat(getComputedStyle(textElement).marginLeft) < 0;
    const widthLimit = hasNegativeMargin ? null : textElement.parentElement;
    for (const { start, end, overflow } of AXES) {
      const exceeds = (box: DOMRect): boolean =>
        ink[start] < box[start] - TOLERANCE_PX || ink[end] > box[end] + TOLERANCE_PX;
      for (let element: Element | null = textElement; element; element = element.parentElement) {
        const style = getComputedStyle(element);
        if (['auto', 'scroll'].includes(style[overflow])) break;
        // Android clips a text to its own bounds, whatever its `overflow`.
        const isBoundary =
          element === textElement ||
          (element === widthLimit && start === 'left') ||
          style[overflow] !== 'visible' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)';
        if (isBoundary && exceeds(element.getBoundingClientRect())) {
          return exceeds(viewport) && start === 'left' ? 'runs off the screen' : 'is clipped';
        }
      }
    }
    return undefined;
  }

  function inspectWord(range: Range, parent: Element): string | undefined {
    const word = range.toString();
    const textElement = parent.closest('[dir]') ?? parent;
    const [lineBox, ...otherLineBoxes] = range.getClientRects();
    if (!lineBox) return undefined;
    const isPreview = getComputedStyle(textElement).webkitLineClamp !== 'none';
    const lineCenter = (lineBox.top + lineBox.bottom) / 2;
    if (isPreview && lineCenter > textElement.getBoundingClientRect().bottom) return undefined;
    if (otherLineBoxes.some(({ top }) => top > lineCenter)) {
      return UNBREAKABLE_WORD.test(word) ? 'breaks across lines' : undefined;
    }
    return findOverflow(getInkBox(word, lineBox, getComputedStyle(parent)), textElement);
  }

  const findings = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (!parent?.checkVisibility() || !getComputedStyle(parent).fontFamily.includes('Hind')) {
      continue;
    }
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const defect = inspectWord(range, parent);
      if (defect) findings.add(`"${word}" ${defect} in "${parent.textContent.slice(0, 40)}"`);
    }
  }
  return [...findings];
}

/**
 * Describes each word that its box clips, that runs off the screen or that breaks across lines.
 * Text that scrolling reveals, and the hidden lines of a `numberOfLines` preview, are not findings.
 */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(inspectWords);
}
