import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListEditorLiveExamPagesInfiniteQuery } from '@/src/lib/api/editor-endpoints';
import { PAGED_QUERY_OPTIONS } from '@/src/lib/api/paging';
import { Button } from '@/src/lib/components/button';
import { EmptyState } from '@/src/lib/components/empty-state';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { LiveExamCard } from './live-exam-card';

export function EditorLiveListScreen(): ReactElement {
  const { t } = useTranslation();
  const examsQuery = useListEditorLiveExamPagesInfiniteQuery(undefined, PAGED_QUERY_OPTIONS);
  return (
    <Screen header={<TopBar title={t('editor.areas.live.title')} />}>
      <QueryState query={examsQuery} skeletonHeights={[190, 190, 140]}>
        {({ pages }) => (
          <PagedList
            query={examsQuery}
            data={pages.flatMap((page) => page.items)}
            keyExtractor={(exam) => exam.id}
            renderItem={({ item }) => <LiveExamCard exam={item} />}
            ListEmptyComponent={
              <EmptyState
                illustration="timer"
                title={t('editorLive.emptyTitle')}
                message={t('editorLive.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('editorLive.schedule')}
          onPress={() => router.push('/editor/live/new')}
        />
      </ScreenFooter>
    </Screen>
  );
}
