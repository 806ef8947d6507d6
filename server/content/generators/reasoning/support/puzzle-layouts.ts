import type { BilingualText } from '../../../../src/common/localized-text.js';
import { formatCardinal, formatOrdinal } from '../../support/bilingual-text.js';
import { WEEKDAYS } from './weekdays.js';

/**
 * The wording of one kind of arrangement. Positions increase towards the persons' right, upwards,
 * or in time. Each `other` is a name in the Hindi oblique case.
 */
export interface Layout {
  isCircular: boolean;
  /** The predicate that follows "A, B and C" in the introduction. */
  describeSetting(size: number): BilingualText;
  readingOrder: BilingualText;
  verbs: Record<'singular' | 'plural' | 'negative', BilingualText>;
  describeOffset(offset: number, other: BilingualText, size: number): BilingualText;
  describeAdjacency(other: BilingualText): BilingualText;
  /** Absent for a circle. */
  line?: {
    describePosition(position: number, size: number): BilingualText;
    describeBefore(other: BilingualText): BilingualText;
    end: BilingualText;
    /** The prepositions for the lower and the higher positions. */
    sides: BilingualText[];
  };
}

const SITTING_VERBS: Layout['verbs'] = {
  singular: { en: 'sits', hi: 'बैठा है' },
  plural: { en: 'sit', hi: 'बैठे हैं' },
  negative: { en: 'does not sit', hi: 'नहीं बैठा है' },
};

function describeSeatOffset(offset: number, other: BilingualText): BilingualText {
  const side = offset > 0 ? { en: 'right', hi: 'दाएँ' } : { en: 'left', hi: 'बाएँ' };
  if (Math.abs(offset) === 1) {
    return {
      en: `immediately to the ${side.en} of ${other.en}`,
      hi: `${other.hi} के ठीक ${side.hi}`,
    };
  }
  const ordinal = formatOrdinal(Math.abs(offset));
  return {
    en: `${ordinal.en} to the ${side.en} of ${other.en}`,
    hi: `${other.hi} के ${side.hi} ${ordinal.hi} स्थान पर`,
  };
}

function describeSeatAdjacency(other: BilingualText): BilingualText {
  return { en: `next to ${other.en}`, hi: `${other.hi} के ठीक बगल में` };
}

export const ROW: Layout = {
  isCircular: false,
  describeSetting: () => ({
    en: 'sit in a straight row, all facing north.',
    hi: 'एक सीधी पंक्ति में उत्तर की ओर मुख करके बैठे हैं।',
  }),
  readingOrder: { en: 'from left to right', hi: 'बाएँ से दाएँ' },
  verbs: SITTING_VERBS,
  describeOffset: describeSeatOffset,
  describeAdjacency: describeSeatAdjacency,
  line: {
    describePosition: (position, size) => {
      const isLeft = position < size / 2;
      const side = isLeft ? { en: 'left', hi: 'बाएँ' } : { en: 'right', hi: 'दाएँ' };
      const rank = isLeft ? position + 1 : size - position;
      if (rank === 1) return { en: `at the ${side.en} end`, hi: `${side.hi} छोर पर` };
      const { en, hi } = formatOrdinal(rank);
      return { en: `${en} from the ${side.en} end`, hi: `${side.hi} छोर से ${hi} स्थान पर` };
    },
    describeBefore: ({ en, hi }) => ({
      en: `somewhere to the left of ${en}`,
      hi: `${hi} के बाईं ओर किसी स्थान पर`,
    }),
    end: { en: 'at one of the two ends', hi: 'किसी एक छोर पर' },
    sides: [
      { en: 'to the left of', hi: 'के बाईं ओर' },
      { en: 'to the right of', hi: 'के दाईं ओर' },
    ],
  },
};

function createCircle(facing: BilingualText, readingOrder: BilingualText): Layout {
  return {
    isCircular: true,
    describeSetting: () => ({
      en: `sit at equal distances around a circular table, all facing ${facing.en}.`,
      hi: `एक गोल मेज़ के चारों ओर समान दूरी पर ${facing.hi} की ओर मुख करके बैठे हैं।`,
    }),
    readingOrder,
    verbs: SITTING_VERBS,
    describeOffset: (offset, other, size) =>
      offset === size / 2
        ? { en: `directly opposite ${other.en}`, hi: `${other.hi} के ठीक सामने` }
        : describeSeatOffset(offset, other),
    describeAdjacency: describeSeatAdjacency,
  };
}

export const INWARD_CIRCLE = createCircle(
  { en: 'the centre', hi: 'केंद्र' },
  {
    en: 'anticlockwise, towards each person’s right (the last place is next to the first)',
    hi: 'वामावर्त (हर व्यक्ति के दाईं ओर बढ़ते हुए; अंतिम स्थान पहले के बगल में है)',
  },
);

export const OUTWARD_CIRCLE = createCircle(
  { en: 'away from the centre', hi: 'बाहर' },
  {
    en: 'clockwise, towards each person’s right (the last place is next to the first)',
    hi: 'दक्षिणावर्त (हर व्यक्ति के दाईं ओर बढ़ते हुए; अंतिम स्थान पहले के बगल में है)',
  },
);

/** "immediately above A", "exactly two floors above A" */
function describeUnitOffset(
  offset: number,
  other: BilingualText,
  unit: BilingualText,
  side: BilingualText,
): BilingualText {
  if (Math.abs(offset) === 1) {
    return { en: `immediately ${side.en} ${other.en}`, hi: `${other.hi} के ठीक ${side.hi}` };
  }
  const count = formatCardinal(Math.abs(offset));
  return {
    en: `exactly ${count.en} ${unit.en} ${side.en} ${other.en}`,
    hi: `${other.hi} से ठीक ${count.hi} ${unit.hi} ${side.hi}`,
  };
}

export const BUILDING: Layout = {
  isCircular: false,
  describeSetting: (size) => ({
    en: `live on different floors of a building. The floors are numbered from 1 (bottom) to ${size} (top).`,
    hi: `एक इमारत की अलग-अलग मंज़िलों पर रहते हैं। सबसे निचली मंज़िल की संख्या 1 और सबसे ऊपरी की ${size} है।`,
  }),
  readingOrder: { en: 'from the bottom floor to the top', hi: 'नीचे से ऊपर' },
  verbs: {
    singular: { en: 'lives', hi: 'रहता है' },
    plural: { en: 'live', hi: 'रहते हैं' },
    negative: { en: 'does not live', hi: 'नहीं रहता है' },
  },
  describeOffset: (offset, other) =>
    describeUnitOffset(
      offset,
      other,
      { en: 'floors', hi: 'मंज़िल' },
      offset > 0 ? { en: 'above', hi: 'ऊपर' } : { en: 'below', hi: 'नीचे' },
    ),
  describeAdjacency: ({ en, hi }) => ({
    en: `immediately above or below ${en}`,
    hi: `${hi} के ठीक ऊपर या ठीक नीचे`,
  }),
  line: {
    describePosition: (position) => ({
      en: `on floor ${position + 1}`,
      hi: `मंज़िल संख्या ${position + 1} पर`,
    }),
    describeBefore: ({ en, hi }) => ({
      en: `on some floor below ${en}`,
      hi: `${hi} से नीचे किसी मंज़िल पर`,
    }),
    end: { en: 'on either the top or the bottom floor', hi: 'सबसे ऊपरी या सबसे निचली मंज़िल पर' },
    sides: [
      { en: 'below', hi: 'से नीचे' },
      { en: 'above', hi: 'से ऊपर' },
    ],
  },
};

export const SCHEDULE: Layout = {
  isCircular: false,
  describeSetting: (size) => ({
    en: `each give a lecture on a different day of the same week, from Monday to ${WEEKDAYS[size - 1].en}.`,
    hi: `एक ही सप्ताह में सोमवार से ${WEEKDAYS[size - 1].hi} तक अलग-अलग दिन व्याख्यान देते हैं।`,
  }),
  readingOrder: { en: 'day by day from Monday', hi: 'सोमवार से आगे' },
  verbs: {
    singular: { en: 'lectures', hi: 'व्याख्यान देता है' },
    plural: { en: 'lecture', hi: 'व्याख्यान देते हैं' },
    negative: { en: 'does not lecture', hi: 'व्याख्यान नहीं देता है' },
  },
  describeOffset: (offset, other) =>
    describeUnitOffset(
      offset,
      other,
      { en: 'days', hi: 'दिन' },
      offset > 0 ? { en: 'after', hi: 'बाद' } : { en: 'before', hi: 'पहले' },
    ),
  describeAdjacency: ({ en, hi }) => ({
    en: `immediately before or after ${en}`,
    hi: `${hi} के ठीक पहले या ठीक बाद`,
  }),
  line: {
    describePosition: (position) => ({
      en: `on ${WEEKDAYS[position].en}`,
      hi: `${WEEKDAYS[position].hi} को`,
    }),
    describeBefore: ({ en, hi }) => ({
      en: `on some day before ${en}`,
      hi: `${hi} से पहले किसी दिन`,
    }),
    end: { en: 'on either the first or the last day', hi: 'पहले या अंतिम दिन' },
    sides: [
      { en: 'before', hi: 'से पहले' },
      { en: 'after', hi: 'के बाद' },
    ],
  },
};
