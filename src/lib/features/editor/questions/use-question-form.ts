import { Keyboard } from 'react-native';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditorQuestion, UpdateQuestionRequest } from '@/src/lib/api/api';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { getErrorDetails } from '../get-error-details';
import { useRevisionedForm } from '../use-revisioned-form';
import {
  type Classification,
  type QuestionFormValues,
  createFormValues,
  createQuestionInput,
} from './question-form-values';

/** Sends the form. It resolves with the stored question, or with undefined before an exit. */
export type SaveQuestion = (
  request: UpdateQuestionRequest,
  editorNote: string,
) => Promise<EditorQuestion | undefined>;

export interface QuestionFormOptions {
  /** The latest stored question; undefined for a new one. */
  question?: EditorQuestion;
  /** Prefills a new question. */
  classification?: Classification;
  onSave: SaveQuestion;
  fetchQuestion?: () => Promise<EditorQuestion>;
}

interface QuestionFormState {
  form: UseFormReturn<QuestionFormValues>;
  isOutdated: boolean;
  /** Whether the stored question lacks something that publishing needs. */
  hasDefects: boolean;
  isConflictVisible: boolean;
  dismissConflict: () => void;
  submitForm: (options?: { overwrite: boolean }) => Promise<void>;
  showDefects: () => void;
}

/** Holds the form of a question, and shows its validation errors and the server's. */
export function useQuestionForm(
  { question, classification, onSave, fetchQuestion }: QuestionFormOptions,
  onUnclassified: () => void,
): QuestionFormState {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { form, latest, saveValues, ...conflictState } = useRevisionedForm({
    stored: question,
    createValues: (record) => createFormValues(record, classification),
    createInput: createQuestionInput,
    sendValues: (values, revision) =>
      onSave({ ...createQuestionInput(values), revision }, values.editorNote),
    fetchStored: fetchQuestion,
  });
  const defects = latest?.defects ?? [];

  const showFieldErrors = (codesByPath: [path: string, code: string][]): void => {
    codesByPath.forEach(([path, code], index) => {
      const name = path.replace(/^question\./, '') as FieldPath<QuestionFormValues>;
      const errorName = code === 'missing_text' || code === 'duplicate_option' ? code : 'invalid';
      form.setError(
        name,
        { message: t(`editorQuestions.errors.${errorName}`) },
        { shouldFocus: index === 0 },
      );
    });
  };

  const showSaveError = (error: unknown): void => {
    showSnackbar({ message: getErrorMessage(t, error) });
    showFieldErrors([...getErrorDetails(error)]);
  };

  return {
    ...conflictState,
    form,
    hasDefects: defects.length > 0,
    submitForm: (options) => {
      Keyboard.dismiss();
      // A server error on a path without an input would otherwise block every later submit.
      form.clearErrors();
      return form.handleSubmit(
        (values) => saveValues(values, options).catch(showSaveError),
        (errors) => {
          const isClassified = !(errors.subjectId ?? errors.chapterId ?? errors.topicId);
          if (!isClassified) onUnclassified();
          showSnackbar({
            message: t(
              isClassified ? 'editorQuestions.markCorrectOption' : 'editorQuestions.chooseTopic',
            ),
          });
        },
      )();
    },
    showDefects: () => {
      showSnackbar({ message: t('errors.question_incomplete') });
      showFieldErrors(defects.map(({ path, code }) => [path, code]));
    },
  };
}
