import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { AttemptKind, ResultSummary } from '@/src/lib/api/api';
import { useListResultPagesInfiniteQuery } from '@/src/lib/api/paged-endpoints';
import { EmptyState } from '@/src/lib/components/empty-state';
import type { IconName } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { ListGroup, SectionHeader } from '@/src/lib/components/list';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useServerTime } from '@/src/lib/hooks/use-server-time';
import { formatRelativeDate, MINUTE_MS, type Timestamp } from '@/src/lib/i18n/format';
import { ResultRow } from '../results/result-row';

const kindIcons: Record<AttemptKind, IconName> = {
  mock: 'file-document-edit-outline',
  live: 'access-point',
  practice: 'dumbbell',
  daily: 'calendar-check-outline',
  retry: 'restore',
};

function groupByDate(
  results: ResultSummary[],
  formatDate: (timestamp: Timestamp) => string,
): [date: string, results: ResultSummary[]][] {
  const resultsByDate = new Map<string, ResultSummary[]>();
  for (const result of results) {
    const date = formatDate(result.submittedAt);
    resultsByDate.set(date, [...(resultsByDate.get(date) ?? []), result]);
  }
  return [...resultsByDate];
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const resultsQuery = useListResultPagesInfiniteQuery();
  return (
    <Screen header={<TopBar title={t('history.title')} />}>
      <QueryState query={resultsQuery} skeletonHeights={[28, 128, 28, 192, 28, 128]}>
        {({ pages }) => (
          <PagedList
            query={resultsQuery}
            data={groupByDate(
              pages.flatMap((page) => page.items),
              (timestamp) => formatRelativeDate(t, timestamp, nowMs),
            )}
            keyExtractor={([date]) => date}
            renderItem={({ item: [date, results] }) => (
              <Column gap="sm">
                <SectionHeader title={date} />
                <ListGroup>
                  {results.map((result) => (
                    <ResultRow
                      key={result.id}
                      result={result}
                      icon={kindIcons[result.kind]}
                      hidesDate
                    />
                  ))}
                </ListGroup>
              </Column>
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="answerSheet"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{
                  label: t('home.takeFirstMock'),
                  onPress: () => router.dismissTo('/mocks'),
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
