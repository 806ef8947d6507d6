import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCatalogQuery, type ImportOptions, type ImportReport } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { QueryState } from '@/src/lib/components/query-state';
import { SelectField } from '@/src/lib/components/select-field';
import { Heading, Text } from '@/src/lib/components/text';
import { useQuestionChoices } from '../questions/question-choices';

interface ImportDefaultsCardProps {
  report: ImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** Asks for the chapter and the level of rows that have none. */
export function ImportDefaultsCard({
  report,
  options,
  onChange,
}: ImportDefaultsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const catalogQuery = useGetCatalogQuery();
  const [subjectId, setSubjectId] = useState<string>();
  const choices = useQuestionChoices(subjectId);
  const hasChapterFields = report.needsDefaultChapter || subjectId !== undefined;
  const hasLevelField = report.needsDefaultLevel || options.defaultLevel !== undefined;
  if (!hasChapterFields && !hasLevelField) return null;
  return (
    <Card>
      <Heading variant="body">{t('editorImport.defaults.title')}</Heading>
      <Text variant="small" color="textMuted">
        {t('editorImport.defaults.message')}
      </Text>
      {hasChapterFields && (
        <QueryState query={catalogQuery} skeletonHeights={[72]}>
          {() => (
            <>
              <SelectField
                label={t('editorQuestions.fields.subjectId')}
                placeholder={t('editor.choose')}
                choices={choices.subjectId}
                value={subjectId}
                onChange={(newSubjectId) => {
                  setSubjectId(newSubjectId);
                  if (newSubjectId !== subjectId)
                    onChange({ ...options, defaultChapterId: undefined });
                }}
              />
              {subjectId !== undefined && (
                <SelectField
                  label={t('editorQuestions.fields.chapterId')}
                  placeholder={t('editor.choose')}
                  choices={choices.chapterId}
                  value={options.defaultChapterId}
                  onChange={(defaultChapterId) => onChange({ ...options, defaultChapterId })}
                />
              )}
            </>
          )}
        </QueryState>
      )}
      {hasLevelField && (
        <SelectField
          label={t('editorQuestions.fields.level')}
          placeholder={t('editor.choose')}
          choices={choices.level}
          value={options.defaultLevel}
          onChange={(defaultLevel) => onChange({ ...options, defaultLevel })}
        />
      )}
    </Card>
  );
}
