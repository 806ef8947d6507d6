import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCatalogQuery, type ImportOptions, type ImportReport } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { QueryState } from '@/src/lib/components/query-state';
import { SelectField } from '@/src/lib/components/select-field';
import { Heading, Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { getCatalogChoices, getLevelChoices } from './catalog-choices';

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
  const language = useLanguage();
  const catalogQuery = useGetCatalogQuery();
  const [subjectId, setSubjectId] = useState<string>();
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
          {({ subjects }) => {
            const subject = subjects.find(({ id }) => id === subjectId);
            return (
              <>
                <SelectField
                  label={t('editorImport.subject')}
                  placeholder={t('editor.choose')}
                  choices={getCatalogChoices(subjects, language)}
                  value={subjectId}
                  onChange={(newSubjectId) => {
                    setSubjectId(newSubjectId);
                    if (newSubjectId !== subjectId)
                      onChange({ ...options, defaultChapterId: undefined });
                  }}
                />
                {subject && (
                  <SelectField
                    label={t('editorImport.chapter')}
                    placeholder={t('editor.choose')}
                    choices={getCatalogChoices(subject.chapters, language)}
                    value={options.defaultChapterId}
                    onChange={(defaultChapterId) => onChange({ ...options, defaultChapterId })}
                  />
                )}
              </>
            );
          }}
        </QueryState>
      )}
      {hasLevelField && (
        <SelectField
          label={t('editorImport.level')}
          placeholder={t('editor.choose')}
          choices={getLevelChoices(t)}
          value={options.defaultLevel}
          onChange={(defaultLevel) => onChange({ ...options, defaultLevel })}
        />
      )}
    </Card>
  );
}
