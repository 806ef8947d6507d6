import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useForm, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditorQuestion, UpdateQuestionRequest } from '@/src/lib/api/api';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorCode, getErrorMessage } from '@/src/lib/i18n/error-message';
import { getErrorDetails } from '../get-error-details';
import {
  type QuestionFormValues,
  createFormValues,
  createQuestionInput,
} from './question-form-values';

/** Sends the form. It resolves with the stored question, if the response has it, or rejects. */
export type SaveQuestion = (
  request: UpdateQuestionRequest,
  editorNote: string,
) => Promise<EditorQuestion | undefined>;

export interface QuestionFormOptions {
  /** The latest stored question; undefined for a new one. */
  question?: EditorQuestion;
  onSave: SaveQuestion;
  /** Reloads `question`. A conflict is shown only afterwards, so that an overwrite can succeed. */
  refetch?: () => Promise<unknown>;
}

export interface QuestionFormState {
  form: UseFormReturn<QuestionFormValues>;
  /** True when the server has a newer revision than the one that the typed changes started from. */
  isOutdated: boolean;
  /** Whether the stored question lacks something that publishing needs. */
  hasDefects: boolean;
  isConflictVisible: boolean;
  dismissConflict: () => void;
  /** With `overwrite`, replaces the newest revision instead of failing with a conflict. */
  save: (options?: { overwrite: boolean }) => Promise<void>;
  showDefects: () => void;
}

/** Holds the form of `question`, or of a new question, and never replaces unsaved input. */
export function useQuestionForm(
  { question, onSave, refetch }: QuestionFormOptions,
  onUnclassified: () => void,
): QuestionFormState {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [baseQuestion, setBaseQuestion] = useState(question);
  const [isConflictVisible, setIsConflictVisible] = useState(false);
  const form = useForm({ mode: 'onChange', values: createFormValues(baseQuestion) });
  const { isDirty, isSubmitting } = form.formState;
  const baseRevision = baseQuestion?.revision ?? 0;
  const latestRevision = Math.max(question?.revision ?? 0, baseRevision);
  if (latestRevision > baseRevision && !isDirty) setBaseQuestion(question);

  // After a save, the response is newer than `question` until its refetch arrives.
  const defects = (latestRevision > baseRevision ? question : baseQuestion)?.defects ?? [];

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

  const sendValues = async (values: QuestionFormValues, revision: number): Promise<void> => {
    Keyboard.dismiss();
    try {
      const savedQuestion = await onSave(
        { ...createQuestionInput(values), revision },
        values.editorNote,
      );
      if (!savedQuestion) return;
      setBaseQuestion(savedQuestion);
      form.reset(createFormValues(savedQuestion));
    } catch (error) {
      if (getErrorCode(error) === 'edit_conflict') {
        await refetch?.();
        setIsConflictVisible(true);
        return;
      }
      showSnackbar({ message: getErrorMessage(t, error) });
      showFieldErrors([...getErrorDetails(error)]);
    }
  };

  return {
    form,
    isOutdated: latestRevision > baseRevision && !isSubmitting,
    hasDefects: defects.length > 0,
    isConflictVisible,
    dismissConflict: () => setIsConflictVisible(false),
    save: (options) => {
      setIsConflictVisible(false);
      // A server error on a path without an input would otherwise block every later submit.
      form.clearErrors();
      return form.handleSubmit(
        (values) => sendValues(values, options?.overwrite ? latestRevision : baseRevision),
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
