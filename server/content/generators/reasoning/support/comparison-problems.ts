import type { BilingualText } from '../../../../src/common/localized-text.js';
import {
  appendFullStop,
  formatCardinal,
  formatOrdinal,
  joinLines,
  joinList,
  joinTexts,
  stateAnswer,
} from '../../support/bilingual-text.js';
import { drawLabels } from './alphabet.js';
import { drawPuzzle, type Clue } from './arrangement-puzzle.js';
import type { Generate } from './level-types.js';
import { explainPuzzle } from './puzzle-text.js';

const SCALES = [
  { more: 'taller', less: 'shorter', order: 'tallest', hi: ['लंबाई', 'की लंबाई'] },
  { more: 'heavier', less: 'lighter', order: 'heaviest', hi: ['वज़न', 'का वज़न'] },
  { more: 'older', less: 'younger', order: 'oldest', hi: ['आयु', 'की आयु'] },
];

/** Shuffled comparisons of each person with the next in the order. */
export function createComparisonChain(personCount: number): Generate {
  return (random) => {
    const labels = drawLabels(random, personCount);
    const { more, less, order, hi } = random.pick(SCALES);
    const comparisons = random.shuffle(
      labels.slice(1).map((lower, index) => {
        const isMore = random.bool();
        const [subject, other] = isMore ? [labels[index], lower] : [lower, labels[index]];
        return { subject, other, isMore };
      }),
    );
    const sentences = comparisons.map(({ subject, other, isMore }) => ({
      en: `${subject} is ${isMore ? more : less} than ${other}.`,
      hi: `${subject} ${hi[1]} ${other} से ${isMore ? 'अधिक' : 'कम'} है।`,
    }));
    const rank = random.integer(1, personCount - 1);
    const ordinal = formatOrdinal(rank);
    return {
      parameters: { comparisons, rank },
      stem: joinLines(joinTexts(sentences, ' '), {
        en: `Who is the ${rank === 1 ? '' : `${ordinal.en} `}${order} among them?`,
        hi: `${hi[0]} के घटते क्रम में ${ordinal.hi} स्थान पर कौन है?`,
      }),
      answer: labels[rank - 1],
      distractors: random.shuffle([...labels]),
      solution: joinLines(
        {
          en: `Join the comparisons, starting from the ${order}:`,
          hi: `सभी तुलनाओं को ${hi[0]} के घटते क्रम में जोड़िए:`,
        },
        labels.join(' > '),
        stateAnswer(labels[rank - 1]),
      ),
    };
  };
}

/** Position 0 is the highest score. */
function stateScoreClue({ kind, subject, other, value }: Clue, labels: string[]): BilingualText {
  const [first, second] = [labels[subject], labels[other]];
  const count = formatCardinal(value);
  const [persons, hiPersons] = value === 1 ? ['person', 'व्यक्ति'] : ['persons', 'व्यक्तियों'];
  if (kind === 'before') {
    return { en: `${first} scored more than ${second}`, hi: `${first} के अंक ${second} से अधिक हैं` };
  }
  if (kind === 'mirror') {
    return {
      en: `As many persons scored more than ${first} as scored less than ${second}`,
      hi: `जितने व्यक्तियों के अंक ${first} से अधिक हैं, उतनों के ही अंक ${second} से कम हैं`,
    };
  }
  const [quantity, hiQuantity, hiVerb] =
    value === 0
      ? ['Nobody', 'किसी', 'नहीं हैं']
      : [`Exactly ${count.en} ${persons}`, `ठीक ${count.hi} ${hiPersons}`, 'हैं'];
  const comparison =
    kind === 'at'
      ? { en: `more than ${first}`, hi: `${first} से अधिक` }
      : { en: `between ${first} and ${second}`, hi: `${first} और ${second} के अंकों के बीच` };
  return {
    en: `${quantity} scored ${comparison.en}`,
    hi: `${hiQuantity} के अंक ${comparison.hi} ${hiVerb}`,
  };
}

export function createScorePuzzle(size: number, maxCaseCount: number): Generate {
  return (random) => {
    const puzzle = drawPuzzle(random, {
      size,
      maxCaseCount,
      isCircular: false,
      hasAttributes: false,
      clueKinds: ['at', 'before', 'before', 'gap', 'mirror'],
    });
    if (!puzzle) return;
    const labels = drawLabels(random, size);
    const clues = random.shuffle(puzzle.steps.map((step) => step.clue));
    const person = random.integer(0, size - 1);
    if (clues.some(({ kind, subject }) => kind === 'at' && subject === person)) return;
    const rank = puzzle.positions[person] + 1;
    const [names, ordinal] = [joinList(labels.toSorted()), formatOrdinal(rank)];
    const formatClue = (clue: Clue): BilingualText => stateScoreClue(clue, labels);
    const readingOrder = { en: 'from the highest score down', hi: 'अंकों के घटते क्रम में' };
    return {
      parameters: { labels, clues, rank },
      stem: joinLines(
        {
          en: `${names.en} all scored different marks in a test.`,
          hi: `एक परीक्षा में ${names.hi} सभी के अंक अलग-अलग हैं।`,
        },
        joinTexts(clues.map(formatClue).map(appendFullStop), ' '),
        {
          en: `Who ranks ${ordinal.en} from the top?`,
          hi: `अंकों के घटते क्रम में ${ordinal.hi} स्थान पर कौन है?`,
        },
      ),
      answer: labels[person],
      distractors: random.shuffle([...labels]),
      solution: joinLines(
        explainPuzzle(puzzle, { labels, colours: [] }, readingOrder, formatClue),
        stateAnswer(labels[person]),
      ),
    };
  };
}
