import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoredResult } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { formatTime } from '@/src/lib/i18n/format';
import { PublicationCountdown } from './countdown';

/** Explains why the scored result of a live attempt has no rank. Renders nothing for other results. */
export function RankStatusCard({ result }: { result: ScoredResult }): ReactElement | null {
  const { t } = useTranslation();
  if (result.rankingAt === null || result.rank !== null) {
    return null;
  }
  if (result.state === 'ranked') {
    return <Banner message={t('live.notRanked')} />;
  }
  return (
    <Card tone="primary">
      <Row gap="md">
        <Column fill>
          <Text bold>{t('results.rankPending')}</Text>
          <Text variant="small">
            {t('live.provisional', { time: formatTime(t, result.rankingAt) })}
          </Text>
        </Column>
        <PublicationCountdown publishedAt={result.rankingAt} />
      </Row>
    </Card>
  );
}
