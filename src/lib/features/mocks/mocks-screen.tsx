import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery, useListMocksQuery, type MockSummary } from '@/src/lib/api/api';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { screenListProps } from '@/src/lib/components/screen';
import { useRefresh } from '@/src/lib/hooks/use-refresh';
import { useTargetExams } from '../profile/use-target-exams';
import { TabScreen } from '../shell/tab-screen';
import { LockedNotice } from '../subscription/locked-notice';
import { ExamMocksCard } from './exam-mocks-card';

export function MocksScreen(): ReactElement {
  const mocksQuery = useListMocksQuery();
  return (
    <TabScreen>
      <QueryState query={mocksQuery} skeletonHeights={[456, 456]}>
        {({ items }) => <MockList mocks={items} onRefresh={mocksQuery.refetch} />}
      </QueryState>
    </TabScreen>
  );
}

/** Groups the mocks by exam: the selected exam, then the other target exams, then the rest. */
function MockList({
  mocks,
  onRefresh,
}: {
  mocks: MockSummary[];
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useRefresh(onRefresh);
  const { data: exams } = useListExamsQuery();
  const { selectedExam, targetExams } = useTargetExams();
  const examIds = new Set([
    selectedExam?.id,
    ...targetExams.map((exam) => exam.id),
    ...mocks.map((mock) => mock.examId),
  ]);
  const groups = [...examIds]
    .map((examId) => ({
      examId,
      exam: exams?.items.find(({ id }) => id === examId),
      mocks: mocks.filter((mock) => mock.examId === examId),
    }))
    .filter((group) => group.mocks.length > 0);

  return (
    <FlatList
      // The key scrolls back to the top when another exam is selected.
      key={selectedExam?.id}
      data={groups}
      keyExtractor={(group) => String(group.examId)}
      initialNumToRender={2}
      {...screenListProps}
      {...refreshProps}
      renderItem={({ item }) => (
        <ExamMocksCard
          examName={item.exam?.name}
          mocks={item.mocks}
          isSelected={item.examId === selectedExam?.id}
        />
      )}
      ListHeaderComponent={
        mocks.some((mock) => mock.isLocked && mock.isFree) ? (
          <LockedNotice cause="mockQuota" />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          illustration="answerSheet"
          title={t('mocks.emptyTitle')}
          message={t('mocks.emptyMessage')}
          action={{
            label: t('mocks.practiseMeanwhile'),
            onPress: () => router.navigate('/practice'),
          }}
        />
      }
    />
  );
}
