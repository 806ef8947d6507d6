import { joinLines, joinList, stateAnswer } from '../../support/bilingual-text.js';
import type { Generate } from './level-types.js';

const CODES = 'ka mi zo pu re ta lo ni su fa vi de ju bo'.split(' ');
const SUBJECTS = ['farmers', 'traders', 'children', 'cooks'];
const VERBS = ['buy', 'sell', 'like', 'wash'];
const ADJECTIVES = ['fresh', 'sweet', 'ripe', 'small'];
const OBJECTS = ['mangoes', 'apples', 'guavas', 'grapes'];

/** The asked word is the only one that occurs in exactly its set of sentences. */
export function createSentenceCode(sentenceCount: number): Generate {
  return (random) => {
    const slots = [SUBJECTS, VERBS, ADJECTIVES, OBJECTS].map((words) => random.sample(words, 3));
    const sentences = Array.from({ length: sentenceCount }, () =>
      slots.map((words) => random.pick(words)),
    );
    const words = [...new Set(sentences.flat())];
    const codes = random.sample(CODES, words.length);
    const getCode = (word: string): string => codes[words.indexOf(word)];
    const getSentenceNumbers = (word: string, isPresent = true): string[] =>
      sentences.flatMap((sentence, index) =>
        sentence.includes(word) === isPresent ? [`(${index + 1})`] : [],
      );
    const word = random.pick(words);
    const presentNumbers = getSentenceNumbers(word);
    const absentNumbers = getSentenceNumbers(word, false);
    const otherWords = words.filter((other) => other !== word);
    if (new Set(sentences.map(String)).size < sentenceCount) return;
    if (otherWords.some((other) => getSentenceNumbers(other).join() === presentNumbers.join()))
      return;
    if (presentNumbers.length !== (sentenceCount > 3 ? 1 : 2)) return;

    const codedSentences = sentences.map((sentence) => random.shuffle(sentence.map(getCode)));
    const neighbours = sentences.filter((sentence) => sentence.includes(word)).flat();
    const [present, absent] = [joinList(presentNumbers), joinList(absentNumbers)];
    return {
      parameters: { sentences, codedSentences, word },
      stem: joinLines(
        {
          en: 'In a code language (the codes need not be in the order of the words):',
          hi: 'एक कूट भाषा में (कूटों का शब्दों के क्रम में होना आवश्यक नहीं है):',
        },
        ...sentences.map(
          (sentence, index) =>
            `(${index + 1}) ‘${sentence.join(' ')}’ → ‘${codedSentences[index].join(' ')}’`,
        ),
        { en: `What is the code for ‘${word}’?`, hi: `‘${word}’ का कूट क्या है?` },
      ),
      answer: getCode(word),
      distractors: random.shuffle(neighbours.filter((other) => other !== word)).map(getCode),
      solution: joinLines(
        {
          en: `‘${word}’ is the only word that occurs in ${present.en} but not in ${absent.en}.`,
          hi: `केवल ‘${word}’ ऐसा शब्द है जो ${present.hi} में है, पर ${absent.hi} में नहीं।`,
        },
        {
          en: `‘${getCode(word)}’ is the only code that occurs in ${present.en} but not in ${absent.en}.`,
          hi: `केवल ‘${getCode(word)}’ ऐसा कूट है जो ${present.hi} में है, पर ${absent.hi} में नहीं।`,
        },
        stateAnswer(getCode(word)),
      ),
    };
  };
}
