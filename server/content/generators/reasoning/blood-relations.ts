import type { Random } from 'random-js';
import type { BilingualText } from '../../../src/common/localized-text.js';
import type { ChapterGenerator, Problem } from '../problem-type.js';
import {
  appendFullStop,
  capitalizeText,
  composeText,
  joinLines,
  joinTexts,
  stateAnswer,
} from '../support/bilingual-text.js';
import { drawLabels } from './support/alphabet.js';
import {
  KIN_TERMS,
  drawKinChain,
  formatRelation,
  getGenitive,
  getInverseTerm,
  listRelations,
  simplifyRelation,
  stateRelation,
  type KinTerm,
  type Relation,
} from './support/kinship.js';
import { createLevelTypes, type Generate } from './support/level-types.js';

const SYMBOLS = ['+', '−', '×', '÷', '@', '#', '&', '%'];
const RELATIONS_BY_LENGTH = [0, 1, 2, 3].map(listRelations);

/** `names[index + 1]` is the `chain[index]` of `names[index]`. */
interface Family {
  names: string[];
  chain: Relation;
  relation: Relation;
  isOriginMale: boolean;
}

interface Statement {
  subject: string;
  term: KinTerm;
  origin: string;
}

/** A family whose chain of `linkCount` terms simplifies to a length in `relationLengths`. */
function drawFamily(
  random: Random,
  linkCount: number,
  relationLengths: number[],
): Family | undefined {
  const walk = drawKinChain(random, linkCount);
  if (!walk) return;
  const relation = simplifyRelation(walk.chain);
  if (!relationLengths.includes(relation.length)) return;
  return { ...walk, relation, names: drawLabels(random, linkCount + 1) };
}

function getStatements({ names, chain }: Family): Statement[] {
  return chain.map((term, index) => ({ subject: names[index + 1], term, origin: names[index] }));
}

function formatStatements(statements: Statement[]): BilingualText {
  return joinTexts(
    statements.map(({ subject, term, origin }) =>
      appendFullStop(stateRelation(subject, [term], origin)),
    ),
    ' ',
  );
}

function serializeStatements(statements: Statement[]): string[][] {
  return statements.map(({ subject, term, origin }) => [subject, term.en, origin]);
}

/** One line per person, relating that person to the first. */
function explainChain({ names, chain }: Family): BilingualText {
  return joinLines(
    ...chain.map((term, index) => {
      const name = names[index + 1];
      const given = stateRelation(name, [term], names[index]);
      if (index === 0) return appendFullStop(given);
      const derived = stateRelation(name, simplifyRelation(chain.slice(0, index + 1)), names[0]);
      return appendFullStop(composeText`${given}${{ en: ', so', hi: '; इसलिए' }} ${derived}`);
    }),
  );
}

function formatOption(relation: Relation): BilingualText {
  return capitalizeText(formatRelation(relation));
}

/** Relations of the same length and gender as `relation`, the most similar first. */
/** With `isOriginMale`, omits a man's husband and a woman's wife, which no reader would select. */
function createRelationChoices(
  random: Random,
  relation: Relation,
  isOriginMale?: boolean,
): { answer: BilingualText; distractors: BilingualText[] } {
  const countSharedLinks = (other: Relation): number =>
    other.filter((term, index) => term.link === relation[index].link).length;
  const candidates = RELATIONS_BY_LENGTH[relation.length].filter(
    (other) =>
      other.at(-1)?.isMale === relation.at(-1)?.isMale &&
      !(other[0].link === 'spouse' && other[0].isMale === isOriginMale),
  );
  const similar = random
    .shuffle(candidates)
    .sort((first, second) => countSharedLinks(second) - countSharedLinks(first))
    .slice(0, 8);
  return { answer: formatOption(relation), distractors: random.shuffle(similar).map(formatOption) };
}

function askForRelation(subject: string, origin: string): BilingualText {
  return {
    en: `How is ${subject} related to ${origin}?`,
    hi: `${subject} का ${origin} से क्या संबंध है?`,
  };
}

/** States a link from the other side when a marriage still fixes the gender of its subject. */
function invertAfterMarriage(statements: Statement[]): Statement[] {
  return statements.map((statement, index) => {
    const isGenderImplied = statements[index + 1]?.term.link === 'spouse';
    if (index === 0 || !isGenderImplied) return statement;
    const term = getInverseTerm(statement.term, statements[index - 1].term.isMale);
    return { subject: statement.origin, term, origin: statement.subject };
  });
}

function createStatementProblem(linkCount: number, relationLengths: number[]): Generate {
  return (random) => {
    const family = drawFamily(random, linkCount, relationLengths);
    if (!family) return;
    const [origin, subject] = [family.names[0], family.names[linkCount]];
    const statements = random.shuffle(invertAfterMarriage(getStatements(family)));
    return {
      parameters: { statements: serializeStatements(statements), subject, origin },
      stem: joinLines(formatStatements(statements), askForRelation(subject, origin)),
      ...createRelationChoices(random, family.relation),
      solution: explainChain(family),
    };
  };
}

function createPersonProblem(linkCount: number, relationLengths: number[]): Generate {
  return (random) => {
    const family = drawFamily(random, linkCount, [1, 2, 3]);
    if (!family) return;
    const { names, chain } = family;
    const relations = chain.map((_, index) => simplifyRelation(chain.slice(0, index + 1)));
    const answerIndex = random.integer(1, linkCount - 1);
    const relation = relations[answerIndex];
    const { en, hi } = formatRelation(relation);
    const matchCount = relations.filter((other) => formatRelation(other).en === en).length;
    const isSimplified = relation.length <= answerIndex;
    if (matchCount > 1 || !isSimplified || !relationLengths.includes(relation.length)) return;
    const statements = random.shuffle(getStatements(family));
    const answer = names[answerIndex + 1];
    return {
      parameters: { statements: serializeStatements(statements), relation: en, origin: names[0] },
      stem: joinLines(formatStatements(statements), {
        en: `Who is ${names[0]}’s ${en}?`,
        hi: `${names[0]} ${getGenitive(relation, 0)} ${hi} कौन है?`,
      }),
      answer,
      distractors: random.shuffle(names.slice(1).filter((name) => name !== answer)),
      solution: joinLines(
        explainChain({ ...family, chain: chain.slice(0, answerIndex + 1) }),
        stateAnswer(answer),
      ),
    };
  };
}

/**
 * True when the chain could lead back to an earlier person, as "my father's son" does for a man.
 * A spoken chain, unlike a list of named persons, does not exclude that.
 */
function canRevisitPerson({ chain, isOriginMale }: Family): boolean {
  const genders = [isOriginMale, ...chain.map((term) => term.isMale)];
  return genders.some((isMale, start) =>
    chain.some((_, end) => {
      if (end <= start || genders[end + 1] !== isMale) return false;
      const relation = simplifyRelation(chain.slice(start, end + 1));
      return relation.length === 1 && ['sibling', 'spouse'].includes(relation[0].link);
    }),
  );
}

function createPhotographProblem(linkCount: number, relationLengths: number[]): Generate {
  return (random) => {
    const family = drawFamily(random, linkCount, relationLengths);
    if (!family || canRevisitPerson(family)) return;
    const { chain, relation, isOriginMale } = family;
    const speaker = random.pick(
      isOriginMale
        ? [
            { en: 'Mr Verma', hi: 'श्री वर्मा' },
            { en: 'Mr Khan', hi: 'श्री खान' },
          ]
        : [
            { en: 'Ms Nair', hi: 'सुश्री नायर' },
            { en: 'Ms Gill', hi: 'सुश्री गिल' },
          ],
    );
    const [person, pronoun] = chain[linkCount - 1].isMale
      ? [{ en: 'man', hi: 'पुरुष' }, 'He']
      : [{ en: 'woman', hi: 'महिला' }, 'She'];
    const describeOwn = (terms: Relation): BilingualText => {
      const { en, hi } = formatRelation(terms);
      return { en: `my ${en}`, hi: `${getGenitive(terms, 0).replace('क', 'मेर')} ${hi}` };
    };
    const spoken = describeOwn(chain);
    const steps = chain.slice(1).flatMap((term, index) => {
      const before = [...simplifyRelation(chain.slice(0, index + 1)), term];
      const after = simplifyRelation(before);
      if (after.length === before.length) return [];
      return [capitalizeText(composeText`${describeOwn(before)} = ${describeOwn(after)}`)];
    });
    return {
      parameters: { chain: formatRelation(chain).en, isOriginMale },
      stem: {
        en: `Pointing to a ${person.en} in a photograph, ${speaker.en} said, “${pronoun} is ${spoken.en}.” How is the ${person.en} in the photograph related to ${speaker.en}?`,
        hi: `एक तस्वीर में एक ${person.hi} की ओर इशारा करते हुए ${speaker.hi} ने कहा, “यह ${spoken.hi} है।” तस्वीर ${chain[linkCount - 1].isMale ? 'वाले' : 'वाली'} ${person.hi} का ${speaker.hi} से क्या संबंध है?`,
      },
      ...createRelationChoices(random, relation, isOriginMale),
      solution: joinLines(
        {
          en: 'Start from the speaker and take one relation at a time.',
          hi: 'वक्ता से शुरू करके एक-एक संबंध सुलझाइए।',
        },
        ...steps,
        stateAnswer(formatOption(relation)),
      ),
    };
  };
}

interface KinCode {
  terms: KinTerm[];
  legend: BilingualText;
  termsBySymbol: Record<string, string>;
  getSymbol: (term: KinTerm) => string;
}

/** A code for the terms of `chain`, padded with other terms to at least four symbols. */
function drawKinCode(random: Random, chain: Relation): KinCode {
  const termCount = Math.max(4, new Set(chain).size);
  const terms = random.shuffle(
    [...new Set([...chain, ...random.shuffle([...KIN_TERMS])])].slice(0, termCount),
  );
  const getSymbol = (term: KinTerm): string => SYMBOLS[terms.indexOf(term)];
  const meaning = { en: 'means', hi: 'का अर्थ है' };
  return {
    terms,
    getSymbol,
    termsBySymbol: Object.fromEntries(terms.map((term) => [getSymbol(term), term.en])),
    legend: joinLines(
      ...terms.map(
        (term) =>
          composeText`‘A ${getSymbol(term)} B’ ${meaning} ‘${stateRelation('A', [term], 'B')}’`,
      ),
    ),
  };
}

/** The expression starts at the last name, because each symbol relates its left name to its right. */
function formatExpression(names: string[], symbols: string[]): string {
  return symbols.reduce((text, symbol, index) => `${names[index + 1]} ${symbol} ${text}`, names[0]);
}

function explainExpression(family: Family, expression: string): BilingualText {
  return joinLines(
    { en: `Read ${expression} from the right.`, hi: `${expression} को दाईं ओर से पढ़िए।` },
    explainChain(family),
  );
}

function createCodedProblem(linkCount: number, relationLengths: number[]): Generate {
  return (random) => {
    const family = drawFamily(random, linkCount, relationLengths);
    if (!family || family.names.includes('A')) return;
    const { legend, termsBySymbol, getSymbol } = drawKinCode(random, family.chain);
    const expression = formatExpression(family.names, family.chain.map(getSymbol));
    const question = askForRelation(family.names[linkCount], family.names[0]);
    return {
      parameters: { termsBySymbol, expression },
      stem: joinLines(legend, {
        en: `It is given that ${expression}. ${question.en}`,
        hi: `यदि ${expression} है, तो ${question.hi}`,
      }),
      ...createRelationChoices(random, family.relation),
      solution: explainExpression(family, expression),
    };
  };
}

function createMissingSymbolProblem(linkCount: number, relationLengths: number[]): Generate {
  return (random): Problem | undefined => {
    const family = drawFamily(random, linkCount, relationLengths);
    if (!family || family.names.includes('A')) return;
    const { names, chain, relation } = family;
    const { terms, legend, termsBySymbol, getSymbol } = drawKinCode(random, chain);
    const hiddenIndex = random.integer(0, linkCount - 2);
    const relationText = formatRelation(relation).en;
    const wrongTerms = terms.filter(
      (term) => formatRelation(simplifyRelation(chain.with(hiddenIndex, term))).en !== relationText,
    );
    const symbols = chain.map(getSymbol);
    const expression = formatExpression(names, symbols.with(hiddenIndex, '?'));
    const goal = stateRelation(names[linkCount], relation, names[0]);
    return {
      parameters: { termsBySymbol, expression, relation: relationText },
      stem: joinLines(
        legend,
        {
          en: `Which symbol should replace the question mark to show that ${goal.en}?`,
          hi: `प्रश्नचिह्न के स्थान पर कौन-सा चिह्न रखने से यह सिद्ध होगा कि ${goal.hi}?`,
        },
        expression,
      ),
      answer: symbols[hiddenIndex],
      distractors: wrongTerms.map(getSymbol),
      solution: joinLines(
        explainExpression(family, formatExpression(names, symbols)),
        stateAnswer(symbols[hiddenIndex]),
      ),
    };
  };
}

export default {
  id: 'blood-relations',
  subjectId: 'reasoning',
  title: { en: 'Blood Relations', hi: 'रक्त संबंध' },
  topics: [{ id: 'blood-relations', title: { en: 'Blood relations', hi: 'रक्त संबंध' } }],
  problemTypes: [
    ...createLevelTypes('easy', {
      'statements-two': createStatementProblem(2, [1]),
      'photograph-two': createPhotographProblem(2, [1]),
      'coded-two': createCodedProblem(2, [1]),
    }),
    ...createLevelTypes('medium', {
      'statements-three': createStatementProblem(3, [2]),
      'photograph-three': createPhotographProblem(3, [1, 2]),
      'coded-three': createCodedProblem(3, [1, 2]),
      'person-four': createPersonProblem(4, [1]),
    }),
    ...createLevelTypes('hard', {
      'statements-five': createStatementProblem(5, [2]),
      'photograph-four': createPhotographProblem(4, [2]),
      'coded-four': createCodedProblem(4, [2, 3]),
      'symbol-three': createMissingSymbolProblem(3, [2]),
    }),
    ...createLevelTypes('advanced', {
      'statements-seven': createStatementProblem(7, [2, 3]),
      'person-seven': createPersonProblem(7, [2, 3]),
      'coded-six': createCodedProblem(6, [2, 3]),
      'symbol-five': createMissingSymbolProblem(5, [2, 3]),
    }),
  ],
} satisfies ChapterGenerator;
