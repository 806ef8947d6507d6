import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateExamMutation, type EditorExam } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { DiscardGuard } from '@/src/lib/components/discard-guard';
import { SectionHeader } from '@/src/lib/components/list';
import { ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { useTheme } from '@/src/lib/theme/theme';
import { AuditNote } from '../audit-note';
import { ConflictDialog } from '../conflict-dialog';
import { useRevisionedForm } from '../use-revisioned-form';
import {
  createEmptySection,
  createExamInput,
  createPatternValues,
  getTimingGroupIndex,
  type PatternValues,
} from './pattern-form-values';
import { PatternSummary } from './pattern-summary';
import { SectionCard } from './section-card';
import { SourceCard } from './source-card';
import { usePatternCheck } from './use-pattern-check';

interface PatternFormProps {
  exam: EditorExam;
  fetchExam: () => Promise<EditorExam>;
}

export function PatternForm({ exam, fetchExam }: PatternFormProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  // With large text, a fixed summary and the keyboard would leave no room for the fields.
  const isSummaryFixed = !useTheme().hasLargeText;
  const [updateExam, update] = useUpdateExamMutation();

  const sendValues = async (values: PatternValues, revision: number): Promise<EditorExam> => {
    const updateExamRequest = { ...createExamInput(exam.pattern, values), revision };
    const saved = await updateExam({ id: exam.id, updateExamRequest }).unwrap();
    const misfitCount = saved.preview.misfitMocks.length;
    showSnackbar(
      misfitCount === 0
        ? { message: t('editorPatterns.saved') }
        : {
            message: t('editorPatterns.savedWithMisfits', { count: misfitCount }),
            action: {
              label: t('editorPatterns.openMocks'),
              onPress: () =>
                router.push({ pathname: '/editor/mocks', params: { examId: exam.id } }),
            },
          },
    );
    return saved;
  };

  const { form, saveValues, isConflictVisible, dismissConflict } = useRevisionedForm({
    stored: exam,
    createValues: createPatternValues,
    createInput: (values) => createExamInput(exam.pattern, values),
    sendValues,
    fetchStored: fetchExam,
  });
  const sections = useFieldArray({ control: form.control, name: 'sections', keyName: 'key' });
  const values = useWatch({ control: form.control }) as PatternValues;
  const check = usePatternCheck(exam, values, update.error);
  const choiceSectionIds = exam.pattern.choices
    .flatMap((choice) => choice.options)
    .flatMap((option) => option.sections.map((section) => section.sectionId));

  const submitForm = (options?: { overwrite: boolean }): Promise<void> =>
    form.handleSubmit((submittedValues) =>
      saveValues(submittedValues, options).catch((error: unknown) =>
        showSnackbar({ message: getErrorMessage(t, error) }),
      ),
    )();

  return (
    <FormProvider {...form}>
      {isSummaryFixed && <PatternSummary inset check={check} />}
      <ScreenContent>
        {!isSummaryFixed && <PatternSummary check={check} />}
        {sections.fields.map(({ key, id }, index) => (
          <SectionCard
            key={key}
            index={index}
            maxScore={check.preview?.sections.find((section) => section.id === id)?.maxScore}
            hasError={(field) => check.hasError(`pattern.sections.${index}.${field}`)}
            hasDurationError={check.hasError(
              `pattern.timingGroups.${getTimingGroupIndex(values.sections, index)}`,
            )}
            onMoveUp={() => sections.move(index, index - 1)}
            onRemove={
              sections.fields.length > 1 && !choiceSectionIds.includes(id)
                ? () => sections.remove(index)
                : undefined
            }
          />
        ))}
        <Button
          variant="secondary"
          icon="plus"
          label={t('editorPatterns.addSection')}
          onPress={() => sections.append(createEmptySection())}
        />
        <SectionHeader title={t('editorPatterns.source')} />
        <SourceCard hasError={check.hasError} />
        <AuditNote record={exam} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('editor.save')}
          disabled={!form.formState.isDirty}
          loading={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      <ConflictDialog
        visible={isConflictVisible}
        onOverwrite={() => void submitForm({ overwrite: true })}
        onClose={dismissConflict}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </FormProvider>
  );
}
