import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';

type Link = 'parent' | 'child' | 'sibling' | 'spouse';

export interface KinTerm extends BilingualText {
  link: Link;
  isMale: boolean;
  /** The Hindi postposition before the term: "A के पिता", "A की माता". */
  genitive: string;
}

/** Terms applied in order from one person: [father, sister] is that person's father's sister. */
export type Relation = KinTerm[];

export const KIN_TERMS: KinTerm[] = [
  { en: 'father', hi: 'पिता', link: 'parent', isMale: true, genitive: 'का' },
  { en: 'mother', hi: 'माता', link: 'parent', isMale: false, genitive: 'की' },
  { en: 'son', hi: 'पुत्र', link: 'child', isMale: true, genitive: 'का' },
  { en: 'daughter', hi: 'पुत्री', link: 'child', isMale: false, genitive: 'की' },
  { en: 'brother', hi: 'भाई', link: 'sibling', isMale: true, genitive: 'का' },
  { en: 'sister', hi: 'बहन', link: 'sibling', isMale: false, genitive: 'की' },
  { en: 'husband', hi: 'पति', link: 'spouse', isMale: true, genitive: 'का' },
  { en: 'wife', hi: 'पत्नी', link: 'spouse', isMale: false, genitive: 'की' },
];

/** Two consecutive links that equal one link, given that the three persons are distinct. */
const LINK_COMPOSITIONS: Record<string, Link | undefined> = {
  'sibling sibling': 'sibling',
  'sibling parent': 'parent',
  'child sibling': 'child',
  'parent spouse': 'parent',
  'spouse child': 'child',
  'parent child': 'sibling',
  'child parent': 'spouse',
};

const INVERSE_LINKS: Record<Link, Link> = {
  parent: 'child',
  child: 'parent',
  sibling: 'sibling',
  spouse: 'spouse',
};

/** Nuclear families, each as husband, wife and children. The prefix of an id is the gender. */
const FAMILIES = [
  'm1 f1 m2 f2 m3 f3',
  'm4 f4 m5 f5 m6 f6',
  'm2 f5 m7 f7 m8 f8',
  'm9 f2 m10 f10',
  'm3 f9 m11 f11',
  'm5 f12 m12 f13',
  'm7 f14 m13 f15',
  'm14 f7 m15 f16',
].map((family) => family.split(' '));

function getTerm(link: Link, isMale: boolean): KinTerm {
  return KIN_TERMS.filter((term) => term.link === link && term.isMale === isMale)[0];
}

/** What a person of the given gender is to their `term`: a father's inverse is son or daughter. */
export function getInverseTerm(term: KinTerm, isMale: boolean): KinTerm {
  return getTerm(INVERSE_LINKS[term.link], isMale);
}

function getRelatives(personId: string): { id: string; term: KinTerm }[] {
  return FAMILIES.filter((family) => family.includes(personId)).flatMap((family) => {
    const links: Link[] =
      family.indexOf(personId) < 2 ? ['spouse', 'child'] : ['parent', 'sibling'];
    return family
      .map((id, index) => ({ id, term: getTerm(links[index < 2 ? 0 : 1], id.startsWith('m')) }))
      .filter(({ id }) => id !== personId);
  });
}

/** A walk over distinct members of one family, so that the terms never contradict each other. */
export function drawKinChain(
  random: Random,
  length: number,
): { chain: Relation; isOriginMale: boolean } | undefined {
  const visitedIds = [random.pick(FAMILIES.flat())];
  const chain: Relation = [];
  while (chain.length < length) {
    const relatives = getRelatives(visitedIds[chain.length]).filter(
      ({ id }) => !visitedIds.includes(id),
    );
    if (relatives.length === 0) return;
    const { id, term } = random.pick(relatives);
    visitedIds.push(id);
    chain.push(term);
  }
  return { chain, isOriginMale: visitedIds[0].startsWith('m') };
}

/** The shortest equivalent of a `chain` over distinct persons. */
export function simplifyRelation(chain: Relation): Relation {
  for (let index = 1; index < chain.length; index++) {
    const link = LINK_COMPOSITIONS[`${chain[index - 1].link} ${chain[index].link}`];
    if (link) {
      return simplifyRelation(chain.toSpliced(index - 1, 2, getTerm(link, chain[index].isMale)));
    }
  }
  return chain;
}

/** All relations of `length` terms that cannot be simplified and have opposite-gender spouses. */
export function listRelations(length: number): Relation[] {
  if (length === 0) return [[]];
  return listRelations(length - 1).flatMap((prefix) => {
    const previous = prefix.at(-1);
    return KIN_TERMS.filter(
      (term) =>
        !previous ||
        term.link !== 'spouse' ||
        (previous.link !== 'spouse' && previous.isMale !== term.isMale),
    )
      .map((term) => [...prefix, term])
      .filter((relation) => simplifyRelation(relation).length === length);
  });
}

/** The Hindi postposition before `relation[index]`; masculine non-final terms take the oblique. */
export function getGenitive(relation: Relation, index: number): string {
  const term = relation[index];
  return term.isMale && index < relation.length - 1 ? 'के' : term.genitive;
}

/** "father's sister", "पिता की बहन" */
export function formatRelation(relation: Relation): BilingualText {
  return {
    en: relation.map((term) => term.en).join('’s '),
    hi: relation
      .map((term, index) => (index === 0 ? term.hi : `${getGenitive(relation, index)} ${term.hi}`))
      .join(' '),
  };
}

/** "A is B's father's sister", without a full stop. */
export function stateRelation(subject: string, relation: Relation, origin: string): BilingualText {
  const { en, hi } = formatRelation(relation);
  return {
    en:
      relation.length > 1
        ? `${subject} is ${origin}’s ${en}`
        : `${subject} is the ${en} of ${origin}`,
    hi: `${subject}, ${origin} ${getGenitive(relation, 0)} ${hi} है`,
  };
}
