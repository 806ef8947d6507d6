import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useCreateTopicMutation,
  useGetCatalogQuery,
  useRenameChapterMutation,
  useRenameTopicMutation,
  type CatalogChapter,
  type CatalogTopic,
} from '@/src/lib/api/api';
import { Button, IconButton } from '@/src/lib/components/button';
import { EmptyState } from '@/src/lib/components/empty-state';
import { IconTile } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { ListGroup, ListRow, SectionHeader } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, screenListProps, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { CatalogEntryRow } from './catalog-entry-row';
import { TitleDialog } from './title-dialog';
import { useRepeatableCreation } from './use-repeatable-creation';

export function CatalogChapterScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  const catalogQuery = useGetCatalogQuery();
  const [renameChapter] = useRenameChapterMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const chapter = catalogQuery.data?.subjects
    .flatMap(({ chapters }) => chapters)
    .find(({ id }) => id === chapterId);
  const error =
    catalogQuery.error ?? (catalogQuery.isSuccess && !chapter ? { code: 'not_found' } : undefined);
  const header = (
    <TopBar title={chapter?.title[language] ?? t('editor.areas.catalog.title')}>
      {chapter && (
        <IconButton
          icon="pencil-outline"
          label={t('editorCatalog.renameChapter')}
          onPress={() => setIsRenaming(true)}
        />
      )}
    </TopBar>
  );
  return (
    <Screen header={header}>
      <QueryState
        query={{ ...catalogQuery, currentData: chapter, error }}
        skeletonHeights={[28, 64, 64, 64]}
      >
        {(loadedChapter) => <TopicList chapter={loadedChapter} />}
      </QueryState>
      {isRenaming && (
        <TitleDialog
          heading={t('editorCatalog.renameChapter')}
          defaultTitle={chapter?.title}
          onSave={(title) => renameChapter({ id: chapterId, renameRequest: { title } }).unwrap()}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

function TopicList({ chapter }: { chapter: CatalogChapter }): ReactElement {
  const { t } = useTranslation();
  const [createTopic] = useCreateTopicMutation();
  const addTopic = useRepeatableCreation(chapter.id, (title) =>
    createTopic({ chapterId: chapter.id, title }).unwrap(),
  );
  const [renameTopic] = useRenameTopicMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedTopic, setSelectedTopic] = useState<CatalogTopic>();
  return (
    <>
      <FlatList
        data={chapter.topics}
        {...screenListProps}
        ListHeaderComponent={
          chapter.topics.length > 0 ? <TopicListHeader chapter={chapter} /> : null
        }
        renderItem={({ item }) => (
          <CatalogEntryRow
            entry={item}
            accessory="pencil-outline"
            onPress={() => setSelectedTopic(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="answerSheet"
            title={t('editorCatalog.noTopics')}
            message={t('editorCatalog.noTopicsMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button icon="plus" label={t('editorCatalog.addTopic')} onPress={() => setIsAdding(true)} />
      </ScreenFooter>
      {isAdding && (
        <TitleDialog
          heading={t('editorCatalog.newTopic')}
          onSave={addTopic}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedTopic && (
        <TitleDialog
          heading={t('editorCatalog.renameTopic')}
          defaultTitle={selectedTopic.title}
          onSave={(title) =>
            renameTopic({ id: selectedTopic.id, renameRequest: { title } }).unwrap()
          }
          onClose={() => setSelectedTopic(undefined)}
        />
      )}
    </>
  );
}

function TopicListHeader({ chapter }: { chapter: CatalogChapter }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <ListGroup>
        <ListRow
          leading={<IconTile name="help-box-multiple-outline" />}
          title={t('editorCatalog.openQuestions')}
          subtitle={t('common.questionCount', { count: chapter.questionCount })}
          onPress={() =>
            router.push({ pathname: '/editor/questions', params: { chapterId: chapter.id } })
          }
        />
      </ListGroup>
      <SectionHeader title={t('editorCatalog.topics')} />
    </Column>
  );
}
