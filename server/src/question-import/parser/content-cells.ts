import { LANGUAGES, type LocalizedText } from '../../common/localized-text.js';
import { OPTION_LETTERS, type QuestionContent } from '../../questions/question-content.js';
import { OPTION_FIELDS, type Cells, type Column, type TextField } from './columns.js';
import { formatTableText } from './table-text.js';

/** Returns the non-empty cells that hold `content`. Two contents are equal if their cells are. */
export function formatContentCells(content: QuestionContent): Cells {
  return {
    ...formatPromptCells(content),
    ...formatTextCells('solution', content.solution),
    answer: OPTION_LETTERS[content.correctIndex],
    language: content.sourceLang,
  };
}

/** The cells that identify a question which has no external id. */
export function formatPromptCells(content: QuestionContent): Cells {
  const cells = { ...formatStimulusCells(content), ...formatTextCells('question', content.stem) };
  OPTION_FIELDS.forEach((field, index) => {
    Object.assign(cells, formatTextCells(field, content.options[index]));
  });
  return cells;
}

export function formatStimulusCells({ stimulus }: QuestionContent): Cells {
  if (!stimulus) return {};
  const { passage, table = [], figure } = stimulus;
  const tableText: LocalizedText = {};
  for (const language of LANGUAGES) {
    if (!table.flat().some((cell) => cell[language])) continue;
    tableText[language] = formatTableText(
      table.map((row) => row.map((cell) => cell[language] ?? '')),
    );
  }
  return {
    ...formatTextCells('passage', passage),
    ...formatTextCells('table', tableText),
    ...(figure && { figure_svg: figure.svg }),
    ...formatTextCells('figure_description', figure?.description),
  };
}

/** Returns the column for a `QuestionDefect` path, such as `option_c_hi` for `options.2.hi`. */
export function getDefectColumn(path: string): Column {
  const parts = path.split('.');
  const fields: Record<string, TextField> = {
    stem: 'question',
    options: OPTION_FIELDS[Number(parts[1])],
    solution: 'solution',
    passage: 'passage',
    table: 'table',
    figure: 'figure_description',
  };
  return `${fields[parts[0] === 'stimulus' ? parts[1] : parts[0]]}_${parts.at(-1)}` as Column;
}

function formatTextCells(field: TextField, text: LocalizedText = {}): Cells {
  const cells: Cells = {};
  for (const language of LANGUAGES) {
    const value = text[language]?.trim();
    if (value) cells[`${field}_${language}`] = value;
  }
  return cells;
}
