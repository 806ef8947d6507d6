import { useState, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Row } from '@/src/lib/components/layout';
import { ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Sheet } from '@/src/lib/components/sheet';
import { Heading } from '@/src/lib/components/text';
import { ConflictDialog } from '../conflict-dialog';
import { type FormExit, FormExitGuard } from '../form-exit-guard';
import { BilingualField } from './bilingual-field';
import { ClassificationFields } from './classification-fields';
import { OptionFields } from './option-fields';
import { type QuestionControl, createQuestionInput } from './question-form-values';
import { type PreviewQuestion, QuestionPreview } from './question-preview';
import { StimulusFields } from './stimulus-fields';
import { type QuestionFormOptions, useQuestionForm } from './use-question-form';

export const FORM_SKELETON_HEIGHTS = [72, 280, 300];

interface QuestionFormProps extends QuestionFormOptions {
  saveLabel: string;
  exit?: FormExit;
  header?: ReactNode;
  renderExtraFields?: (control: QuestionControl) => ReactNode;
  /** Offered in place of Save while nothing is changed. A defect is shown instead of calling it. */
  onPublish?: () => void;
}

/** A new question starts with its classification, and a stored one with its text. */
export function QuestionForm({
  saveLabel,
  exit,
  header,
  renderExtraFields,
  onPublish,
  ...options
}: QuestionFormProps): ReactElement {
  const { t } = useTranslation();
  const { question } = options;
  const scrollRef = useRef<ScrollView>(null);
  const [preview, setPreview] = useState<PreviewQuestion>();
  const {
    form,
    isOutdated,
    hasDefects,
    isConflictVisible,
    dismissConflict,
    submitForm,
    showDefects,
  } = useQuestionForm(options, () =>
    question ? scrollRef.current?.scrollToEnd() : scrollRef.current?.scrollTo({ y: 0 }),
  );
  const { control, formState } = form;

  const showPreview = (): void => {
    const input = createQuestionInput(form.getValues());
    setPreview({ ...input, stimulus: { ...input.stimulus, figure: question?.stimulus?.figure } });
  };

  return (
    <>
      {isOutdated && (
        <Banner
          inset
          tone="warning"
          message={t('editor.conflict.title')}
          action={{ label: t('editorQuestions.seeTheirs'), onPress: () => setPreview(question) }}
        />
      )}
      <ScreenContent
        ref={scrollRef}
        contentContainerStyle={formState.isSubmitting && styles.locked}
      >
        {header}
        {!question && <ClassificationFields form={form} />}
        <StimulusFields control={control} question={question} />
        <Card>
          <Heading variant="body">{t('editorQuestions.stem')}</Heading>
          <BilingualField
            control={control}
            name="stem"
            title={t('editorQuestions.stem')}
            maxLength={5000}
          />
        </Card>
        <OptionFields control={control} />
        <Card>
          <Heading variant="body">{t('questions.solution')}</Heading>
          <BilingualField
            control={control}
            name="solution"
            title={t('questions.solution')}
            maxLength={10_000}
          />
        </Card>
        {renderExtraFields?.(control)}
        {question && <ClassificationFields form={form} />}
      </ScreenContent>
      <ScreenFooter>
        <Row align="stretch">
          <Button
            fill
            variant="secondary"
            label={t('editorQuestions.preview')}
            onPress={showPreview}
          />
          {onPublish && !formState.isDirty ? (
            <Button
              fill
              label={t('editorQuestions.change.published.action')}
              onPress={hasDefects ? showDefects : onPublish}
            />
          ) : (
            <Button
              fill
              label={saveLabel}
              loading={formState.isSubmitting}
              onPress={() => void submitForm()}
            />
          )}
        </Row>
      </ScreenFooter>
      {preview && (
        <Sheet visible title={t('editorQuestions.preview')} onClose={() => setPreview(undefined)}>
          <QuestionPreview question={preview} />
        </Sheet>
      )}
      <ConflictDialog
        visible={isConflictVisible}
        onOverwrite={() => void submitForm({ overwrite: true })}
        onClose={dismissConflict}
      />
      <FormExitGuard hasChanges={formState.isDirty} exit={exit} />
    </>
  );
}

const styles = StyleSheet.create({
  // A save can close the form, which would discard anything typed while it was pending.
  locked: { pointerEvents: 'none' },
});
