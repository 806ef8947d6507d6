import { useEffect, type ReactElement } from 'react';
import { router } from 'expo-router';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetCatalogQuery, type SourceLang } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Column } from '@/src/lib/components/layout';
import { SegmentedControl } from '@/src/lib/components/segmented-control';
import { SelectField } from '@/src/lib/components/select-field';
import { Text } from '@/src/lib/components/text';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { LANGUAGE_NAMES, LANGUAGES } from '@/src/lib/i18n/language';
import { FieldRow } from '../field-row';
import { useQuestionChoices, DEPENDENT_FIELDS } from './question-choices';
import type { Classification, QuestionFormValues } from './question-form-values';

const SOURCE_LANGUAGES: SourceLang[] = ['both', ...LANGUAGES];

export function ClassificationFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<QuestionFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useGetCatalogQuery();
  const [subjectId, chapterId, topicId] = useWatch({
    control,
    name: ['subjectId', 'chapterId', 'topicId'],
  });
  const choices = useQuestionChoices(subjectId, chapterId);
  const onlyTopicId = choices.topicId.length === 1 ? choices.topicId[0]?.value : undefined;

  useEffect(() => {
    if (onlyTopicId && topicId === '') setValue('topicId', onlyTopicId, { shouldValidate: true });
  }, [onlyTopicId, setValue, topicId]);

  const renderField = (name: keyof Classification): ReactElement => (
    <Controller
      control={control}
      name={name}
      rules={{ required: t('editorQuestions.chooseOne') }}
      render={({ field, fieldState }) => (
        <SelectField<string>
          label={t(`editorQuestions.fields.${name}`)}
          placeholder={t('editor.choose')}
          choices={choices[name]}
          value={field.value}
          error={fieldState.error?.message}
          onChange={(value) => {
            if (value === field.value) return;
            field.onChange(value);
            for (const dependentName of DEPENDENT_FIELDS[name]) setValue(dependentName, '');
          }}
        />
      )}
    />
  );

  return (
    <Card>
      {catalogQuery.error && !catalogQuery.data && (
        <Banner
          tone="warning"
          message={getErrorMessage(t, catalogQuery.error)}
          action={{ label: t('common.retry'), onPress: () => void catalogQuery.refetch() }}
        />
      )}
      <FieldRow minFieldWidth={120}>
        {renderField('subjectId')}
        {renderField('level')}
      </FieldRow>
      {subjectId !== '' && renderField('chapterId')}
      {chapterId !== '' && renderField('topicId')}
      {catalogQuery.data && chapterId !== '' && choices.topicId.length === 0 && (
        <Banner
          tone="warning"
          message={t('editorQuestions.noTopics')}
          action={{
            label: t('editorQuestions.addTopic'),
            onPress: () => router.push(`/editor/catalog/${chapterId}`),
          }}
        />
      )}
      <Column>
        <Text variant="small" bold>
          {t('common.language')}
        </Text>
        <Controller
          control={control}
          name="sourceLang"
          render={({ field }) => (
            <SegmentedControl
              fill
              label={t('common.language')}
              segments={SOURCE_LANGUAGES.map((value) => ({
                value,
                label:
                  value === 'both' ? t('editorQuestions.bothLanguages') : LANGUAGE_NAMES[value],
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Column>
    </Card>
  );
}
