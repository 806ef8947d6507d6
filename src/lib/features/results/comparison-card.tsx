import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoredResult } from '@/src/lib/api/api';
import { BarList, type Bar } from '@/src/lib/components/bar-list';
import { Card } from '@/src/lib/components/card';
import { Heading, Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import type { ColorName } from '@/src/lib/theme/tokens';

export function ComparisonCard({ result }: { result: ScoredResult }): ReactElement | null {
  const { t } = useTranslation();
  const { comparison, maxScore } = result;
  if (!comparison) {
    return result.kind === 'mock' ? (
      <Card>
        <Heading variant="body">{t('results.comparisonTitle')}</Heading>
        <Text variant="small" color="textMuted">
          {t('results.comparisonPending')}
        </Text>
      </Card>
    ) : null;
  }
  const createBar = (label: string, score: number, color: ColorName): Bar => ({
    label,
    color,
    progress: score / maxScore,
    value: formatNumber(score),
  });
  return (
    <Card>
      <Heading variant="body">{t('results.comparisonTitle')}</Heading>
      <BarList
        bars={[
          createBar(t('results.you'), result.score, 'primary'),
          createBar(t('results.average'), comparison.averageScore, 'textMuted'),
          createBar(t('results.topScore'), comparison.topScore, 'success'),
        ]}
      />
      <Text variant="caption" color="textMuted">
        {t('results.comparisonBasis', {
          count: comparison.attemptCount,
          total: formatNumber(comparison.attemptCount),
        })}
      </Text>
    </Card>
  );
}
