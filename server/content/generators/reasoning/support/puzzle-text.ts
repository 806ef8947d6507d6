import type { BilingualText } from '../../../../src/common/localized-text.js';
import {
  appendFullStop,
  capitalizeText,
  composeText,
  formatCardinal,
  joinLines,
  joinList,
  joinTexts,
} from '../../support/bilingual-text.js';
import type { Clue, Placement, Puzzle } from './arrangement-puzzle.js';
import type { Layout } from './puzzle-layouts.js';

/** The names of the entities: the persons, then their colours, if any. */
export interface EntityNames {
  labels: string[];
  colours: BilingualText[];
}

function getEntityName(
  { labels, colours }: EntityNames,
  entity: number,
  isOblique: boolean,
): BilingualText {
  if (entity < labels.length) return { en: labels[entity], hi: labels[entity] };
  const { en, hi } = colours[entity - labels.length];
  return {
    en: `the person who likes ${en}`,
    hi: `${hi} रंग पसंद करने ${isOblique ? 'वाले' : 'वाला'} व्यक्ति`,
  };
}

/** The adverbial phrase of a clue that has the form "subject, verb, phrase". */
export function describeLocation(
  layout: Layout,
  entityNames: EntityNames,
  clue: Clue,
): BilingualText {
  const { kind, value } = clue;
  const size = entityNames.labels.length;
  const other = getEntityName(entityNames, clue.other, true);
  if (kind === 'offset') return layout.describeOffset(value, other, size);
  if (kind === 'gap' || kind === 'apart') return layout.describeAdjacency(other);
  if (kind === 'parity') {
    return value === 0
      ? { en: 'on an odd-numbered floor', hi: 'विषम संख्या वाली मंज़िल पर' }
      : { en: 'on an even-numbered floor', hi: 'सम संख्या वाली मंज़िल पर' };
  }
  if (!layout.line) throw new Error(`Clue kind ${kind} requires a linear layout`);
  if (kind === 'at') return layout.line.describePosition(value, size);
  return kind === 'before' ? layout.line.describeBefore(other) : layout.line.end;
}

/** The sentence without a full stop. */
export function stateClue(layout: Layout, entityNames: EntityNames, clue: Clue): BilingualText {
  const { singular, plural, negative } = layout.verbs;
  const [first, second] = [clue.subject, clue.other].map((item) =>
    getEntityName(entityNames, item, true),
  );
  if (clue.kind === 'same') {
    const colour = entityNames.colours[clue.other - entityNames.labels.length];
    return { en: `${first.en} likes ${colour.en}`, hi: `${first.hi} को ${colour.hi} रंग पसंद है` };
  }
  if (clue.kind === 'gap' && clue.value > 0) {
    const count = formatCardinal(clue.value);
    const [noun, verb] = clue.value === 1 ? ['person', singular] : ['persons', plural];
    return {
      en: `Exactly ${count.en} ${noun} ${verb.en} between ${first.en} and ${second.en}`,
      hi: `${first.hi} और ${second.hi} के बीच ठीक ${count.hi} व्यक्ति ${verb.hi}`,
    };
  }
  if (clue.kind === 'mirror' && layout.line) {
    const [lower, higher] = layout.line.sides;
    return {
      en: `As many persons ${plural.en} ${lower.en} ${first.en} as ${higher.en} ${second.en}`,
      hi: `जितने व्यक्ति ${first.hi} ${lower.hi} ${plural.hi}, उतने ही ${second.hi} ${higher.hi} ${plural.hi}`,
    };
  }
  const subject = getEntityName(entityNames, clue.subject, false);
  const verb = clue.kind === 'apart' ? negative : singular;
  const location = describeLocation(layout, entityNames, clue);
  const separator = clue.subject === clue.other ? '' : ',';
  return capitalizeText({
    en: `${subject.en} ${verb.en} ${location.en}`,
    hi: `${subject.hi}${separator} ${location.hi} ${verb.hi}`,
  });
}

export function introducePuzzle(layout: Layout, { labels, colours }: EntityNames): BilingualText {
  const count = capitalizeText(formatCardinal(labels.length));
  const names = joinList(labels.toSorted());
  const setting = layout.describeSetting(labels.length);
  const introduction = {
    en: `${count.en} persons, ${names.en}, ${setting.en}`,
    hi: `${count.hi} व्यक्ति ${names.hi} ${setting.hi}`,
  };
  if (colours.length === 0) return introduction;
  const colourList = joinList(colours);
  return composeText`${introduction} ${{
    en: `Each likes a different one of the colours ${colourList.en}.`,
    hi: `प्रत्येक को इनमें से एक अलग रंग पसंद है: ${colourList.hi}।`,
  }}`;
}

export function formatPlacement(
  { labels, colours }: EntityNames,
  placement: Placement,
): BilingualText {
  const cells = labels.map((_, position) => {
    const label = labels[placement.slice(0, labels.length).indexOf(position)] ?? '_';
    const colour = colours[placement.slice(labels.length).indexOf(position)];
    return colour ? composeText`${label} (${colour})` : label;
  });
  return joinTexts(cells, colours.length > 0 ? ', ' : ' ');
}

/** Each clue in solving order, followed by the cases that remain after it. */
export function explainPuzzle(
  { steps }: Puzzle,
  entityNames: EntityNames,
  readingOrder: BilingualText,
  formatClue: (clue: Clue) => BilingualText,
): BilingualText {
  const formatCases = (cases: Placement[]): BilingualText[] =>
    cases.map(
      (placement, index) =>
        composeText`${index === 0 ? '→' : { en: 'or', hi: 'या' }} ${formatPlacement(entityNames, placement)}`,
    );
  return joinLines(
    {
      en: `Write the places ${readingOrder.en}. After each clue, keep every case that still fits. When one place is left, it goes to the remaining person.`,
      hi: `स्थानों को ${readingOrder.hi} लिखिए। हर शर्त के बाद सभी संभव स्थितियाँ रखिए; एक ही स्थान खाली बचे, तो वहाँ शेष व्यक्ति आएगा।`,
    },
    ...steps.flatMap(({ clue, cases }) => [
      appendFullStop(formatClue(clue)),
      ...formatCases(cases),
    ]),
  );
}
