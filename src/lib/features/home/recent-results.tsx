import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListResultsQuery } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Column } from '@/src/lib/components/layout';
import { ListGroup, SectionHeader } from '@/src/lib/components/list';
import { PromptCard } from '@/src/lib/components/prompt-card';
import { Skeleton } from '@/src/lib/components/skeleton';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { ResultRow } from '../results/result-row';

const RECENT_RESULT_COUNT = 3;

export function RecentResults(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useListResultsQuery({ limit: RECENT_RESULT_COUNT });

  if (!data) {
    return error ? (
      <>
        <SectionHeader title={t('home.recentResults')} />
        <Banner
          tone="warning"
          message={getErrorMessage(t, error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      </>
    ) : (
      <Skeleton height={192} />
    );
  }
  const hasNoMock =
    data.nextCursor === null && data.items.every(({ kind }) => kind !== 'mock' && kind !== 'live');
  return (
    <>
      {hasNoMock && (
        <PromptCard
          illustration="answerSheet"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
          action={{ label: t('home.takeFirstMock'), onPress: () => router.navigate('/mocks') }}
        />
      )}
      {data.items.length > 0 && (
        <Column gap="xs">
          <SectionHeader
            title={t('home.recentResults')}
            action={
              <Button
                variant="text"
                label={t('history.seeAll')}
                onPress={() => router.push('/history')}
              />
            }
          />
          <ListGroup>
            {data.items.map((result) => (
              <ResultRow key={result.id} result={result} />
            ))}
          </ListGroup>
        </Column>
      )}
    </>
  );
}
