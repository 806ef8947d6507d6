import {
  DOMParser,
  Element,
  onWarningStopParsing,
  Text,
  type Attr,
  type Node,
} from '@xmldom/xmldom';

const ELEMENT_NAMES = new Set([
  'g',
  'line',
  'rect',
  'circle',
  'path',
  'polygon',
  'polyline',
  'text',
]);
const COLOR_PATTERN = /^(currentColor|none)$/;
const TRANSFORM_PATTERN = /^(\s*(translate|rotate|scale|matrix)\([-\d\s.,]+\))+\s*$/;
/** Numbers, keywords and path data. It excludes the parentheses and colons of a URL. */
const PLAIN_VALUE_PATTERN = /^[-+\w\s.,%]*$/;
const PLAIN_ATTRIBUTE_NAMES = `viewBox width height x y x1 y1 x2 y2 cx cy r rx ry d points opacity
  fill-opacity fill-rule stroke-width stroke-opacity stroke-dasharray stroke-linecap stroke-linejoin
  font-family font-size font-style font-weight text-anchor dominant-baseline`.split(/\s+/);

const ATTRIBUTE_PATTERNS = new Map<string, RegExp>([
  ['xmlns', /^http:\/\/www\.w3\.org\/2000\/svg$/],
  ['fill', COLOR_PATTERN],
  ['stroke', COLOR_PATTERN],
  ['transform', TRANSFORM_PATTERN],
  ...PLAIN_ATTRIBUTE_NAMES.map((name): [string, RegExp] => [name, PLAIN_VALUE_PATTERN]),
]);
const VIEW_BOX_PATTERN = /^(-?[\d.]+[ ,]+){2}[1-9][\d.]*[ ,]+[1-9][\d.]*$/;

/** True for an SVG of plain shapes and text: no script, style, link, image, entity or colour. */
export function isPlainSvg(svg: string): boolean {
  if (/<[!?]/.test(svg)) return false;
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    const root = parser.parseFromString(svg, 'text/xml').documentElement;
    return (
      root?.tagName === 'svg' &&
      VIEW_BOX_PATTERN.test(root.getAttribute('viewBox') ?? '') &&
      hasPlainContent(root)
    );
  } catch {
    return false;
  }
}

function hasPlainContent(element: Element): boolean {
  return (
    Array.from(element.attributes).every(isPlainAttribute) &&
    Array.from(element.childNodes).every(isPlainNode)
  );
}

function isPlainAttribute({ name, value }: Attr): boolean {
  return ATTRIBUTE_PATTERNS.get(name)?.test(value) ?? false;
}

function isPlainNode(node: Node): boolean {
  if (node instanceof Text) return true;
  return node instanceof Element && ELEMENT_NAMES.has(node.tagName) && hasPlainContent(node);
}
