import type { BilingualText } from '../../../../src/common/localized-text.js';
import { appendFullStop, composeText, joinTexts } from '../../support/bilingual-text.js';
import type { Conclusion } from './conclusions.js';
import {
  CONCLUSION_FORMS,
  formatProposition,
  isEntailed,
  listPropositions,
  negateProposition,
  type Noun,
  type Proposition,
} from './propositions.js';

export interface Argument {
  nouns: Noun[];
  /** `statements[index]` links the terms `index` and `index + 1`. */
  statements: Proposition[];
}

export interface Candidate {
  proposition: Proposition;
  isPossibility: boolean;
  pairId: string;
  follows: boolean;
}

const ONLY_FEW_NOTE: BilingualText = {
  en: ' (that is, some are and some are not)',
  hi: ' (अर्थात कुछ हैं और कुछ नहीं हैं)',
};

function quotePropositions(propositions: Proposition[], nouns: Noun[]): BilingualText {
  return joinTexts(
    propositions.map((proposition) => {
      const note = proposition.form === 'onlyFew' ? ONLY_FEW_NOTE : '';
      return composeText`“${formatProposition(proposition, nouns)}”${note}`;
    }),
    ' + ',
  );
}

/** Derives `goal` from the statements between its two terms, through one lemma if there are three. */
export function explainEntailment(
  { nouns, statements }: Argument,
  goal: Proposition,
): BilingualText {
  const { subject, predicate } = goal;
  const premises = statements.slice(Math.min(subject, predicate), Math.max(subject, predicate));
  const formatStep = (premises: Proposition[], result: Proposition): BilingualText =>
    composeText`${quotePropositions(premises, nouns)} ⇒ ${quotePropositions([result], nouns)}`;
  if (premises.length < 3) return formatStep(premises, goal);
  for (const [first, second, third] of [premises, premises.toReversed()]) {
    const lemma = listPropositions(nouns.length, CONCLUSION_FORMS).find(
      (candidate) => isEntailed([first, second], candidate) && isEntailed([candidate, third], goal),
    );
    if (lemma) {
      return joinTexts(
        [formatStep([first, second], lemma), formatStep([lemma, third], goal)],
        '; ',
      );
    }
  }
  return formatStep(premises, goal);
}

export function explainCandidate(argument: Argument, candidate: Candidate): BilingualText {
  const { proposition, isPossibility, follows } = candidate;
  const negation = negateProposition(proposition);
  if (isEntailed(argument.statements, negation)) {
    const { en, hi } = explainEntailment(argument, negation);
    return { en: `${en}. So this cannot be true.`, hi: `${hi}। इसलिए यह सत्य नहीं हो सकता।` };
  }
  if (follows && !isPossibility) {
    const { en, hi } = explainEntailment(argument, proposition);
    return { en: `${en}. So this follows.`, hi: `${hi}। इसलिए यह अनुसरण करता है।` };
  }
  const { en, hi } = quotePropositions([isPossibility ? proposition : negation], argument.nouns);
  const verdict = isPossibility
    ? { en: 'the possibility follows', hi: 'यह संभावना सही है' }
    : { en: 'this is not certain', hi: 'यह निश्चित नहीं है' };
  return {
    en: `A Venn diagram can satisfy all the statements together with ${en}. So ${verdict.en}.`,
    hi: `ऐसा वेन आरेख बन सकता है जिसमें सभी कथनों के साथ ${hi} भी सत्य हो। इसलिए ${verdict.hi}।`,
  };
}

export function formatCandidate(
  { proposition, isPossibility }: Candidate,
  nouns: Noun[],
): BilingualText {
  const { en, hi } = formatProposition(proposition, nouns);
  if (!isPossibility) return appendFullStop({ en, hi });
  return {
    en: `It is possible that ${en.toLowerCase()}.`,
    hi: `यह संभव है कि ${hi.replace('है', 'हो')}।`,
  };
}

export function toConclusion(argument: Argument, candidate: Candidate): Conclusion {
  return {
    text: formatCandidate(candidate, argument.nouns),
    follows: candidate.follows,
    reason: explainCandidate(argument, candidate),
  };
}
