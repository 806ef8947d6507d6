import type { Language } from '../../src/common/localized-text.js';
import { getLanguages, OPTION_LETTERS } from '../../src/questions/question-content.js';
import type { ContentQuestion } from '../content-types.js';

export interface FormatOptions {
  /** Omits the key and the solution. */
  isBlind: boolean;
  hasStimulus: boolean;
}

export function formatQuestion(question: ContentQuestion, options: FormatOptions): string {
  const key = options.isBlind ? '' : ` key ${OPTION_LETTERS[question.correctIndex]}`;
  const lines = getLanguages(question.sourceLang).flatMap((language) => [
    ...(options.hasStimulus ? formatStimulus(question, language) : []),
    question.stem[language],
    question.options.map((text, index) => `(${OPTION_LETTERS[index]}) ${text[language]}`).join(' '),
    options.isBlind ? undefined : `> ${question.solution[language]}`,
  ]);
  return [`# ${question.id} ${question.level}${key}`, ...lines].filter(Boolean).join('\n');
}

function formatStimulus({ stimulus }: ContentQuestion, language: Language): (string | undefined)[] {
  return [
    stimulus?.passage?.[language],
    ...(stimulus?.table ?? []).map((row) => row.map((cell) => cell[language]).join(' | ')),
    stimulus?.figure && `[${stimulus.figure.description[language]}]`,
  ];
}
