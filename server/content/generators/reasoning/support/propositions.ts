import type { BilingualText } from '../../../../src/common/localized-text.js';
import { createRange } from '../../support/integer-math.js';

export type Form = 'all' | 'no' | 'some' | 'someNot' | 'onlyFew';

export const CONCLUSION_FORMS: Form[] = ['all', 'no', 'some', 'someNot'];

/** `subject` and `predicate` are indexes into the nouns of a problem. */
export interface Proposition {
  form: Form;
  subject: number;
  predicate: number;
}

export interface Noun {
  singular: BilingualText;
  plural: BilingualText;
}

export const NOUNS: Noun[] = [
  'book books किताब किताबें',
  'pen pens कलम कलमें',
  'chair chairs कुर्सी कुर्सियाँ',
  'table tables मेज़ मेज़ें',
  'flower flowers फूल फूल',
  'tree trees पेड़ पेड़',
  'river rivers नदी नदियाँ',
  'road roads सड़क सड़कें',
  'box boxes डिब्बा डिब्बे',
  'key keys चाबी चाबियाँ',
  'lock locks ताला ताले',
  'coin coins सिक्का सिक्के',
  'kite kites पतंग पतंगें',
  'fan fans पंखा पंखे',
  'watch watches घड़ी घड़ियाँ',
  'bottle bottles बोतल बोतलें',
].map((entry) => {
  const [en, enPlural, hi, hiPlural] = entry.split(' ');
  return { singular: { en, hi }, plural: { en: enPlural, hi: hiPlural } };
});

const MAX_TERM_COUNT = 4;
const REGIONS = createRange(0, 2 ** MAX_TERM_COUNT - 1);

/** For each term, a bit mask of the Venn regions inside it. */
const TERM_MASKS = createRange(0, MAX_TERM_COUNT - 1).map((term) =>
  REGIONS.reduce((mask, region) => (region & (1 << term) ? mask | (1 << region) : mask), 0),
);

const NEGATED_FORMS: Partial<Record<Form, Form>> = {
  all: 'someNot',
  someNot: 'all',
  no: 'some',
  some: 'no',
};

/** The contradictory of a proposition of any form but `onlyFew`. */
export function negateProposition(proposition: Proposition): Proposition {
  const form = NEGATED_FORMS[proposition.form];
  if (!form) throw new Error(`Form ${proposition.form} has no single contradictory proposition`);
  return { ...proposition, form };
}

/** Every term is assumed to be non-empty, as in exam papers. */
export function isSatisfiable(propositions: Proposition[]): boolean {
  let emptyMask = 0;
  const occupiedMasks = [...TERM_MASKS];
  for (const { form, subject, predicate } of propositions) {
    const overlap = TERM_MASKS[subject] & TERM_MASKS[predicate];
    const remainder = TERM_MASKS[subject] & ~TERM_MASKS[predicate];
    if (form === 'all') emptyMask |= remainder;
    if (form === 'no') emptyMask |= overlap;
    if (form === 'some' || form === 'onlyFew') occupiedMasks.push(overlap);
    if (form === 'someNot' || form === 'onlyFew') occupiedMasks.push(remainder);
  }
  return occupiedMasks.every((mask) => (mask & ~emptyMask) !== 0);
}

export function isEntailed(statements: Proposition[], conclusion: Proposition): boolean {
  return !isSatisfiable([...statements, negateProposition(conclusion)]);
}

/** Every proposition of `forms` on two different terms below `termCount`. */
export function listPropositions(termCount: number, forms: Form[]): Proposition[] {
  const terms = createRange(0, termCount - 1);
  return terms.flatMap((subject) =>
    terms
      .filter((predicate) => predicate !== subject)
      .flatMap((predicate) => forms.map((form) => ({ form, subject, predicate }))),
  );
}

/** The sentence without a full stop. */
export function formatProposition(proposition: Proposition, nouns: Noun[]): BilingualText {
  const [subject, predicate] = [nouns[proposition.subject], nouns[proposition.predicate]];
  const [subjects, predicates] = [subject.plural, predicate.plural];
  const hiTerms = `${subjects.hi}, ${predicates.hi}`;
  const sentences: Record<Form, BilingualText> = {
    all: { en: `All ${subjects.en} are ${predicates.en}`, hi: `सभी ${hiTerms} हैं` },
    no: {
      en: `No ${subject.singular.en} is a ${predicate.singular.en}`,
      hi: `कोई भी ${subject.singular.hi}, ${predicate.singular.hi} नहीं है`,
    },
    some: { en: `Some ${subjects.en} are ${predicates.en}`, hi: `कुछ ${hiTerms} हैं` },
    someNot: { en: `Some ${subjects.en} are not ${predicates.en}`, hi: `कुछ ${hiTerms} नहीं हैं` },
    onlyFew: {
      en: `Only a few ${subjects.en} are ${predicates.en}`,
      hi: `केवल कुछ ${hiTerms} हैं`,
    },
  };
  return sentences[proposition.form];
}
