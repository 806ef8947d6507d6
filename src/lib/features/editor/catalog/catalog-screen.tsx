import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useCreateChapterMutation,
  useGetCatalogQuery,
  type CatalogSubject,
} from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Chip, ChipRow } from '@/src/lib/components/chip';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, screenListProps, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useRefresh } from '@/src/lib/hooks/use-refresh';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { CatalogEntryRow } from './catalog-entry-row';
import { TitleDialog } from './title-dialog';
import { useRepeatableCreation } from './use-repeatable-creation';

function openChapter({ id }: { id: string }): void {
  router.push(`/editor/catalog/${id}`);
}

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalogQuery = useGetCatalogQuery();
  const [subjectId, setSubjectId] = useState<string>();
  return (
    <Screen header={<TopBar title={t('editor.areas.catalog.title')} />}>
      <QueryState query={catalogQuery} skeletonHeights={[36, 64, 64, 64, 64, 64]}>
        {({ subjects }) => {
          const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
          return (
            <>
              <ChipRow>
                {subjects.map(({ id, title }) => (
                  <Chip
                    key={id}
                    label={title[language]}
                    selected={id === subject?.id}
                    onPress={() => setSubjectId(id)}
                  />
                ))}
              </ChipRow>
              {subject && (
                <ChapterList key={subject.id} subject={subject} onRefresh={catalogQuery.refetch} />
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}

function ChapterList({
  subject,
  onRefresh,
}: {
  subject: CatalogSubject;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const refreshProps = useRefresh(onRefresh);
  const [createChapter] = useCreateChapterMutation();
  const addChapter = useRepeatableCreation(subject.id, (title) =>
    createChapter({ subjectId: subject.id, title }).unwrap(),
  );
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <FlatList
        {...refreshProps}
        data={subject.chapters}
        {...screenListProps}
        renderItem={({ item }) => (
          <CatalogEntryRow entry={item} onPress={() => openChapter(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="answerSheet"
            title={t('editorCatalog.noChapters')}
            message={t('editorCatalog.noChaptersMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('editorCatalog.addChapter')}
          onPress={() => setIsAdding(true)}
        />
      </ScreenFooter>
      {isAdding && (
        <TitleDialog
          heading={t('editorCatalog.newChapter', { subject: subject.title[language] })}
          onSave={(title) => addChapter(title).then(openChapter)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
