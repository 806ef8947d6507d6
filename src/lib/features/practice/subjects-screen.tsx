import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPracticeCatalogQuery } from '@/src/lib/api/api';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { ScreenContent } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TabScreen } from '../shell/tab-screen';
import { ChapterBrowser } from './chapter-browser';
import { SubjectList } from './subject-list';

export function SubjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useGetPracticeCatalogQuery();
  const { refetch } = catalogQuery;
  return (
    <TabScreen>
      <QueryState query={catalogQuery} skeletonHeights={[48, 32, 364, 32, 145]}>
        {({ subjects }) =>
          subjects.length === 0 ? (
            <ScreenContent>
              <EmptyState
                illustration="answerSheet"
                title={t('practice.emptyTitle')}
                message={t('practice.emptyMessage')}
                action={{ label: t('common.retry'), onPress: () => void refetch() }}
              />
            </ScreenContent>
          ) : (
            <ChapterBrowser
              subjects={subjects}
              searchLabel={t('practice.searchAll')}
              onRefresh={refetch}
              overview={
                <ScreenContent onRefresh={refetch}>
                  <SubjectList
                    title={t('practice.targetSubjects')}
                    subjects={subjects.filter((subject) => subject.isInTargetExams)}
                  />
                  <SubjectList
                    title={t('practice.otherSubjects')}
                    subjects={subjects.filter((subject) => !subject.isInTargetExams)}
                  />
                  <Text variant="small" color="textMuted" align="center">
                    {t('practice.alwaysFree')}
                  </Text>
                </ScreenContent>
              }
            />
          )
        }
      </QueryState>
    </TabScreen>
  );
}
