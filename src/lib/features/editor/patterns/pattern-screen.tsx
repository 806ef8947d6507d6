import { useState, type ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useGetEditorExamQuery,
  usePreviewPatternQuery,
  useUpdateExamMutation,
  type EditorExam,
} from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { DiscardGuard } from '@/src/lib/components/discard-guard';
import { SectionHeader } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useDebouncedValue } from '@/src/lib/hooks/use-debounced-value';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import { AuditNote } from '../audit-note';
import { getErrorDetails } from '../get-error-details';
import { useEditorRequest } from '../use-editor-request';
import {
  createEmptySection,
  createPattern,
  createPatternValues,
  getTimingGroupIndex,
  type PatternValues,
} from './pattern-form-values';
import { PatternTotals, PatternWarnings } from './pattern-summary';
import { SectionCard } from './section-card';
import { SourceCard } from './source-card';

export function PatternScreen(): ReactElement {
  const { examId } = useLocalSearchParams<{ examId: string }>();
  const examQuery = useGetEditorExamQuery(examId, { refetchOnMountOrArgChange: true });
  return (
    <Screen header={<TopBar title={examQuery.currentData?.name} />}>
      <QueryState query={examQuery} skeletonHeights={[64, 220, 220]}>
        {(exam) => <PatternForm exam={exam} />}
      </QueryState>
    </Screen>
  );
}

function PatternForm({ exam }: { exam: EditorExam }): ReactElement {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const form = useForm<PatternValues>({ defaultValues: createPatternValues(exam) });
  const sections = useFieldArray({ control: form.control, name: 'sections', keyName: 'key' });
  const values = useWatch({ control: form.control }) as PatternValues;
  // The revision that the form's values started from; `exam` moves on when another editor saves.
  const [baseRevision, setBaseRevision] = useState(exam.revision);
  const [updateExam, update] = useUpdateExamMutation();

  const previewQuery = usePreviewPatternQuery({
    id: exam.id,
    previewPatternRequest: { pattern: createPattern(exam.pattern, useDebouncedValue(values)) },
  });
  const preview = previewQuery.error ? undefined : (previewQuery.data ?? exam.preview);
  const errorPaths = [
    ...getErrorDetails(previewQuery.error).keys(),
    ...[...getErrorDetails(update.error).keys()].filter((path) => !path.startsWith('pattern')),
    ...(preview?.defects.map((defect) => `pattern.${defect.path}`) ?? []),
  ];
  const hasError = (path: string): boolean =>
    errorPaths.some((errorPath) => `${errorPath}.`.startsWith(`${path}.`));
  const choiceSectionIds = exam.pattern.choices
    .flatMap((choice) => choice.options)
    .flatMap((option) => option.sections.map((section) => section.sectionId));

  const save = async (revision: number): Promise<void> => {
    const { conductingBody, officialUrl } = values;
    const updateExamRequest = {
      revision,
      conductingBody,
      officialUrl,
      pattern: createPattern(exam.pattern, values),
    };
    const saved = await runRequest(
      updateExam({ id: exam.id, updateExamRequest }),
      t('editorPatterns.saved'),
    );
    if (!saved) return;
    setBaseRevision(saved.data.revision);
    form.reset(createPatternValues(saved.data));
  };

  return (
    <FormProvider {...form}>
      <PatternTotals totals={preview?.totals} />
      <ScreenContent>
        {preview && <PatternWarnings preview={preview} />}
        {sections.fields.map(({ key, id }, index) => (
          <SectionCard
            key={key}
            index={index}
            maxScore={preview?.sections.find((section) => section.id === id)?.maxScore}
            hasError={(field) => hasError(`pattern.sections.${index}.${field}`)}
            hasDurationError={hasError(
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
        <SourceCard hasError={hasError} />
        <AuditNote record={exam} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('editor.save')}
          disabled={!form.formState.isDirty}
          loading={update.isLoading}
          onPress={() => void save(baseRevision)}
        />
      </ScreenFooter>
      <ConfirmationDialog
        visible={getErrorCode(update.error) === 'edit_conflict'}
        title={t('editor.conflict.title')}
        message={t('editor.conflict.message')}
        confirmLabel={t('editor.conflict.confirm')}
        onConfirm={() => void save(exam.revision)}
        onClose={update.reset}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </FormProvider>
  );
}
