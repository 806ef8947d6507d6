import { parse, type JsxAST, type XmlAST } from 'react-native-svg';

const NAMED_ENTITIES: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"' };
/** The values that mean the same in `dominant-baseline` and `alignment-baseline`. */
const SHARED_BASELINES: unknown[] = ['central', 'hanging', 'middle'];

function decodeEntities(text: string): string {
  return text.replace(/&(#?)(\w+);/g, (entity, numberSign: string, name: string) =>
    numberSign ? String.fromCodePoint(Number(`0${name}`)) : (NAMED_ENTITIES[name] ?? entity),
  );
}

/** react-native-svg decodes no entity, and its native text has no `dominant-baseline`. */
function adaptElement(element: XmlAST): XmlAST {
  if (SHARED_BASELINES.includes(element.props.dominantBaseline)) {
    element.props.alignmentBaseline = element.props.dominantBaseline;
  }
  element.children = element.children.map((child) =>
    typeof child === 'string' ? decodeEntities(child) : adaptElement(child),
  );
  return element;
}

/** Returns null when `svg` is malformed. */
export function parseFigure(svg: string): JsxAST | null {
  try {
    return parse(svg, adaptElement);
  } catch {
    return null;
  }
}
