import type { ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetPracticeCatalogQuery } from '@/src/lib/api/api';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { ChapterBrowser } from './chapter-browser';

export function ChaptersScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const catalogQuery = useGetPracticeCatalogQuery();
  const subject = catalogQuery.currentData?.subjects.find(({ id }) => id === subjectId);
  return (
    <Screen hasTabBar header={<TopBar title={subject?.title[language] ?? t('practice.tab')} />}>
      <QueryState query={catalogQuery} skeletonHeights={[48, 144, 144, 144, 144]}>
        {() =>
          subject ? (
            <ChapterBrowser
              subjects={[subject]}
              searchLabel={t('practice.search')}
              onRefresh={catalogQuery.refetch}
            />
          ) : (
            <ScreenContent>
              <EmptyState
                illustration="search"
                title={t('practice.subjectMissing')}
                action={{ label: t('practice.showSubjects'), onPress: navigateBack }}
              />
            </ScreenContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
