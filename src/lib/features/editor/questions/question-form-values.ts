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

/** Field paths equal those of the API, so that the server's error details address the fields. */
export interface QuestionFormValues {
  subjectId: string;
  chapterId: string;
  topicId: string;
  level: Level;
  sourceLang: SourceLang;
  stimulus: { passage: BilingualText; table: BilingualText[][] };
  stem: BilingualText;
  options: BilingualText[];
  correctIndex: number;
  solution: BilingualText;
  /** The reply to the reporters, when the edit resolves reports. */
  editorNote: string;
}

export type QuestionControl = Control<QuestionFormValues>;
export type QuestionInput = Omit<CreateQuestionRequest, 'clientId'>;

/** The `correctIndex` of a new question until the editor marks an option. */
export const UNSET_INDEX = -1;

export function getSourceLanguages(sourceLang: SourceLang): readonly Language[] {
  return sourceLang === 'both' ? LANGUAGES : [sourceLang];
}

export function createFormText(text?: LocalizedText): BilingualText {
  return { hi: text?.hi ?? '', en: text?.en ?? '' };
}

export function createFormValues(question?: EditorQuestion): QuestionFormValues {
  return {
    subjectId: question?.subjectId ?? '',
    chapterId: question?.chapterId ?? '',
    topicId: question?.topicId ?? '',
    level: question?.level ?? 'medium',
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
