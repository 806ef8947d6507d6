import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateImportCatalogEntriesMutation,
  useGetCatalogQuery,
  type ImportOptions,
  type ImportReport,
} from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Column, Divider } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { SelectField } from '@/src/lib/components/select-field';
import { Heading, Text } from '@/src/lib/components/text';
import { useEditorRequest } from '../use-editor-request';
import { useQuestionChoices } from '../questions/question-choices';

const ENTRY_PAGE_SIZE = 8;

interface UnknownEntriesCardProps {
  importId: string;
  report: ImportReport;
  options: ImportOptions;
  disabled: boolean;
}

/** Lists the file's chapters and topics that the catalog lacks, and creates them. */
export function UnknownEntriesCard({
  importId,
  report,
  options,
  disabled,
}: UnknownEntriesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const runRequest = useEditorRequest();
  const catalogQuery = useGetCatalogQuery();
  const [createEntries, { isLoading }] = useCreateImportCatalogEntriesMutation();
  const [subjectId, setSubjectId] = useState<string>();
  const [visibleCount, setVisibleCount] = useState(ENTRY_PAGE_SIZE);
  const choices = useQuestionChoices();
  const needsSubject = report.unknownChapters.some((chapter) => chapter.subjectId === undefined);
  const entries = [
    ...report.unknownChapters.map((chapter) => ({
      ...chapter,
      kindText: t('editorQuestions.fields.chapterId'),
    })),
    ...report.unknownTopics.map((topic) => ({
      ...topic,
      kindText: t('editorImport.unknown.topic', { chapter: topic.chapterName }),
    })),
  ];
  if (entries.length === 0) return null;
  return (
    <Card>
      <Heading variant="body">{t('editorImport.unknown.title')}</Heading>
      <Text variant="small" color="textMuted">
        {t('editorImport.unknown.message')}
      </Text>
      <Divider />
      {entries.slice(0, visibleCount).map(({ name, kindText, rowCount }) => (
        <Column key={`${kindText}:${name}`} accessible>
          <Text>{name}</Text>
          <Text
            variant="caption"
            color="textMuted"
          >{`${kindText} · ${t('common.questionCount', { count: rowCount })}`}</Text>
        </Column>
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t('editorImport.unknown.showMore', { number: entries.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
      {needsSubject && (
        <QueryState query={catalogQuery} skeletonHeights={[72]}>
          {() => (
            <SelectField
              label={t('editorImport.unknown.subject')}
              placeholder={t('editor.choose')}
              choices={choices.subjectId}
              value={subjectId}
              onChange={setSubjectId}
            />
          )}
        </QueryState>
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('editorImport.unknown.create')}
        loading={isLoading}
        disabled={disabled || (needsSubject && subjectId === undefined)}
        onPress={() =>
          void runRequest(
            createEntries({ id: importId, importCatalogOptions: { ...options, subjectId } }),
            t('editorImport.unknown.created'),
          )
        }
      />
    </Card>
  );
}
