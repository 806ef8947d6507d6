import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { AttemptKind, ResultSummary } from '@/src/lib/api/api';
import { useListResultPagesInfiniteQuery } from '@/src/lib/api/paged-endpoints';
import { PAGED_QUERY_OPTIONS } from '@/src/lib/api/paging';
import { EmptyState } from '@/src/lib/components/empty-state';
import type { IconName } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { ListGroup, SectionHeader } from '@/src/lib/components/list';
import { PagedList } from '@/src/lib/components/paged-list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useServerTime } from '@/src/lib/hooks/use-server-time';
import { formatRelativeDate, getIstDayStartMs, MINUTE_MS } from '@/src/lib/i18n/format';
import { ResultRow } from '../results/result-row';
import { getResultTimestamp } from '../results/result-timestamp';

const kindIcons: Record<AttemptKind, IconName> = {
  mock: 'file-document-edit-outline',
  live: 'access-point',
  practice: 'dumbbell',
  daily: 'calendar-check-outline',
  retry: 'restore',
};

/** A list item is a whole day, so FlatList's default of 10 items could be 100 rows. */
const DAYS_PER_RENDER = 3;

function groupByDay(results: ResultSummary[]): [dayStartMs: number, results: ResultSummary[]][] {
  const resultsByDay = new Map<number, ResultSummary[]>();
  for (const result of results) {
    const dayStartMs = getIstDayStartMs(getResultTimestamp(result));
    resultsByDay.set(dayStartMs, [...(resultsByDay.get(dayStartMs) ?? []), result]);
  }
  return [...resultsByDay];
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const resultsQuery = useListResultPagesInfiniteQuery(undefined, PAGED_QUERY_OPTIONS);
  return (
    <Screen header={<TopBar title={t('history.title')} />}>
      <QueryState query={resultsQuery} skeletonHeights={[28, 128, 28, 192, 28, 128]}>
        {({ pages }) => (
          <PagedList
            query={resultsQuery}
            data={groupByDay(pages.flatMap((page) => page.items))}
            initialNumToRender={DAYS_PER_RENDER}
            maxToRenderPerBatch={DAYS_PER_RENDER}
            keyExtractor={([dayStartMs]) => String(dayStartMs)}
            renderItem={({ item: [dayStartMs, results] }) => (
              <Column gap="sm">
                <SectionHeader title={formatRelativeDate(t, dayStartMs, nowMs)} />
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
