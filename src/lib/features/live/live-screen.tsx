import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { router, useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { api, useListLiveExamsQuery, type LiveExam } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Column } from '@/src/lib/components/layout';
import { SectionHeader } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { screenListProps } from '@/src/lib/components/screen';
import { useRefresh } from '@/src/lib/hooks/use-refresh';
import { TabScreen } from '../shell/tab-screen';
import { LiveExamCard } from './live-exam-card';
import { PastExamRow } from './past-exam-row';
import { useExamGroups } from './use-exam-groups';

const MAX_LIST_AGE_SECONDS = 30;

export function LiveScreen(): ReactElement {
  const examsQuery = useListLiveExamsQuery();
  const prefetchExams = api.usePrefetch('listLiveExams', { ifOlderThan: MAX_LIST_AGE_SECONDS });
  // A tab stays mounted, and editors change the schedule without any action by this user.
  useFocusEffect(useCallback(() => void prefetchExams(), [prefetchExams]));
  return (
    <TabScreen>
      <QueryState query={examsQuery} skeletonHeights={[32, 168, 32, 168, 64]}>
        {({ items }) => <LiveExamList exams={items} onRefresh={examsQuery.refetch} />}
      </QueryState>
    </TabScreen>
  );
}

function LiveExamList({
  exams,
  onRefresh,
}: {
  exams: LiveExam[];
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useRefresh(onRefresh);
  const { running, upcoming, past } = useExamGroups(exams);
  const titlesByFirstExam = new Map([
    [running[0], t('live.sections.running')],
    [upcoming[0], t('live.sections.upcoming')],
    [past[0], t('live.sections.past')],
  ]);

  const emptyState = (
    <EmptyState
      illustration="timer"
      title={t('live.emptyTitle')}
      message={t('live.emptyMessage')}
      action={{ label: t('live.takeMock'), onPress: () => router.navigate('/mocks') }}
    />
  );
  const hasOnlyPastExams = past.length > 0 && past.length === exams.length;

  return (
    <FlatList
      data={[...running, ...upcoming, ...past]}
      {...screenListProps}
      {...refreshProps}
      ListHeaderComponent={hasOnlyPastExams ? <Card>{emptyState}</Card> : null}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => {
        const title = titlesByFirstExam.get(item);
        return (
          <Column gap="sm">
            {title && <SectionHeader title={title} />}
            {past.includes(item) ? <PastExamRow exam={item} /> : <LiveExamCard exam={item} />}
          </Column>
        );
      }}
    />
  );
}
