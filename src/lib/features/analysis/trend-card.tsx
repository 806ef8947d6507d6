import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { TrendPoint } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Card } from '@/src/lib/components/card';
import { Row } from '@/src/lib/components/layout';
import { ListRow } from '@/src/lib/components/list';
import { ValueWithSuffix } from '@/src/lib/components/statistic';
import { PromptCard } from '@/src/lib/components/prompt-card';
import { Heading, Text } from '@/src/lib/components/text';
import { formatDate, formatNumber, formatPercent } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';
import { TrendChart } from './trend-chart';

export function TrendCard({ points }: { points: TrendPoint[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedAttemptId, setSelectedAttemptId] = useState<string | null>(null);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return <EmptyTrendCard />;
  }
  const selectedPoint = points.find((point) => point.attemptId === selectedAttemptId) ?? lastPoint;
  const hasTrend = points.length > 1;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Heading>{t('analysis.trendTitle', { count: points.length })}</Heading>
        {hasTrend && <ChangeBadge from={firstPoint.percent} to={lastPoint.percent} />}
      </Row>
      {hasTrend ? (
        <TrendChart
          points={points}
          selectedPoint={selectedPoint}
          onSelect={(point) => setSelectedAttemptId(point.attemptId)}
        />
      ) : (
        <Text variant="small" color="textMuted">
          {t('analysis.oneMockMessage')}
        </Text>
      )}
      <View style={styles.selection}>
        <ListRow
          title={selectedPoint.title[language]}
          subtitle={`${formatDate(t, selectedPoint.submittedAt)} · ${t('analysis.percentOfMarks', { percent: formatPercent(selectedPoint.percent) })}`}
          trailing={
            <ValueWithSuffix
              value={formatNumber(selectedPoint.score)}
              suffix={`/ ${formatNumber(selectedPoint.maxScore)}`}
            />
          }
          onPress={() => router.push(`/result/${selectedPoint.attemptId}`)}
        />
      </View>
    </Card>
  );
}

function ChangeBadge({ from, to }: { from: number; to: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('analysis.change', { from: formatPercent(from), to: formatPercent(to) });
  const change = Math.round(to) - Math.round(from);
  if (change === 0) {
    return <Badge icon="trending-neutral" label={label} />;
  }
  return change > 0 ? (
    <Badge tone="success" icon="trending-up" label={label} />
  ) : (
    <Badge tone="warning" icon="trending-down" label={label} />
  );
}

function EmptyTrendCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptCard
      illustration="chart"
      title={t('analysis.noTrendTitle')}
      message={t('analysis.noTrendMessage')}
      action={{ label: t('analysis.takeMock'), onPress: () => router.navigate('/mocks') }}
    />
  );
}

const styles = StyleSheet.create({
  selection: { marginHorizontal: -spacing.md, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
