import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ScoreBucket, ScoredResult } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';

const MAX_BAR_HEIGHT = 88;
/** Keeps a bucket with few participants distinguishable from an empty one. */
const MIN_BAR_HEIGHT = 3;

/** A histogram of all participants' scores, which marks the user's bucket. */
export function ScoreDistributionCard({ result }: { result: ScoredResult }): ReactElement | null {
  const { t } = useTranslation();
  const { distribution, score, maxScore } = result;
  // The first bucket also holds negative scores.
  const ownBucket =
    distribution.filter((bucket) => bucket.minScore <= score).at(-1) ?? distribution[0];
  if (!ownBucket || result.rank === null) {
    return null;
  }
  const maxCount = Math.max(...distribution.map((bucket) => bucket.participantCount));
  const describeBucket = (bucket: ScoreBucket): string =>
    t('live.distribution.bucket', {
      count: bucket.participantCount,
      total: formatNumber(bucket.participantCount),
      minScore: formatNumber(bucket.minScore),
      maxScore: formatNumber(bucket.maxScore),
    });

  return (
    <Card>
      <Heading variant="body">{t('live.distribution.title')}</Heading>
      <Column accessible role="img" aria-label={distribution.map(describeBucket).join('; ')}>
        <Row gap="xs" align="flex-end">
          {distribution.map((bucket) => (
            <Bar
              key={bucket.minScore}
              share={bucket.participantCount / maxCount}
              isOwn={bucket === ownBucket}
            />
          ))}
        </Row>
        <Divider />
        <Row justify="space-between" style={styles.axis}>
          {[0, maxScore / 2, maxScore].map((tick) => (
            <Text key={tick} variant="caption" color="textMuted">
              {formatNumber(tick)}
            </Text>
          ))}
        </Row>
      </Column>
      <Text variant="small" color="textMuted">
        {t('live.distribution.own', { bucket: describeBucket(ownBucket) })}
      </Text>
    </Card>
  );
}

function Bar({ share, isOwn }: { share: number; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = share === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, share * MAX_BAR_HEIGHT);
  return (
    <Column fill>
      {isOwn && (
        <Text
          variant="caption"
          bold
          color="primary"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.marker}
        >
          {t('results.you')}
        </Text>
      )}
      <View
        style={[styles.bar, { height, backgroundColor: colors.primary }, !isOwn && styles.otherBar]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
  otherBar: { opacity: 0.3 },
  marker: { marginHorizontal: -spacing.md },
  axis: { paddingTop: spacing.xs },
});
