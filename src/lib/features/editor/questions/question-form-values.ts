import type { Control } from 'react-hook-form';
import type {
  CreateQuestionRequest,
  EditorQuestion,
  Level,
  LocalizedText,
  SourceLang,
} from '@/src/lib/api/api';
import { LANGUAGES, type BilingualText, type Language } from '@/src/lib/i18n/language';
import { OPTION_LETTERS } from '../../questions/option-row';

export type Table = BilingualText[][];

/** Field paths equal those of the API, so that the server's error details address the fields. */
export interface QuestionFormValues {
  subjectId: string;
  chapterId: string;
  topicId: string;
  level: Level;
  sourceLang: SourceLang;
  stimulus: { passage: BilingualText; table: Table };
  stem: BilingualText;
  options: BilingualText[];
  correctIndex: number;
  solution: BilingualText;
  /** The reply to the reporters, when the edit resolves reports. */
  editorNote: string;
}

export type Classification = Partial<
  Pick<QuestionFormValues, 'subjectId' | 'chapterId' | 'topicId' | 'level'>
>;
export type QuestionControl = Control<QuestionFormValues>;
export type QuestionInput = Omit<CreateQuestionRequest, 'clientId'>;

/** The `correctIndex` of a new question until the editor marks an option. */
export const UNSET_INDEX = -1;

export function getSourceLanguages(sourceLang: SourceLang): readonly Language[] {
  return sourceLang === 'both' ? LANGUAGES : [sourceLang];
}

function createFormText(text?: LocalizedText): BilingualText {
  return { hi: text?.hi ?? '', en: text?.en ?? '' };
}

/** Returns `table` cut or padded with empty cells to the given size. */
export function resizeTable(table: Table, rowCount: number, columnCount: number): Table {
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, columnIndex) =>
      createFormText(table[rowIndex]?.[columnIndex]),
    ),
  );
}

/** `classification` prefills a new question. */
export function createFormValues(
  question: EditorQuestion | undefined,
  classification: Classification = question ?? {},
): QuestionFormValues {
  return {
    subjectId: classification.subjectId ?? '',
    chapterId: classification.chapterId ?? '',
    topicId: classification.topicId ?? '',
    level: classification.level ?? 'medium',
    sourceLang: question?.sourceLang ?? 'both',
    stimulus: {
      passage: createFormText(question?.stimulus?.passage),
      table: question?.stimulus?.table?.map((row) => row.map(createFormText)) ?? [],
    },
    stem: createFormText(question?.stem),
    options: OPTION_LETTERS.map((_letter, index) => createFormText(question?.options[index])),
    correctIndex: question?.correctIndex ?? UNSET_INDEX,
    solution: createFormText(question?.solution),
    editorNote: '',
  };
}

/** Keeps the source languages only. A table cell typed in one language applies to both. */
export function createQuestionInput(values: QuestionFormValues): QuestionInput {
  const { topicId, level, sourceLang, correctIndex, stimulus } = values;
  const pickLanguages = (text: BilingualText): LocalizedText =>
    Object.fromEntries(
      getSourceLanguages(sourceLang).map((language) => [language, text[language]]),
    );
  const passage = pickLanguages(stimulus.passage);
  const table = stimulus.table.map((row) =>
    row.map(({ hi, en }) => pickLanguages({ hi: hi || en, en: en || hi })),
  );
  return {
    topicId,
    level,
    sourceLang,
    stimulus: {
      passage: passage.hi || passage.en ? passage : undefined,
      table: table.length > 0 ? table : undefined,
    },
    stem: pickLanguages(values.stem),
    options: values.options.map(pickLanguages),
    correctIndex,
    solution: pickLanguages(values.solution),
  };
}
