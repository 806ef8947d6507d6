import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ScoredResult } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { ProgressRing } from '@/src/lib/components/progress';
import { Statistic, ValueWithSuffix } from '@/src/lib/components/statistic';
import { Text } from '@/src/lib/components/text';
import { formatDuration, formatNumber, formatPercent } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import { ResultHeadline } from './result-headline';

/** A longer score does not fit inside the ring at display size. */
const MAX_DISPLAY_SCORE_LENGTH = 4;

export function ScoreCard({ result }: { result: ScoredResult }): ReactElement {
  const { t } = useTranslation();
  const score = formatNumber(result.score);
  const maxScore = formatNumber(result.maxScore);
  return (
    <Card>
      {!result.unlockedLevel && (
        <>
          <ResultHeadline result={result} />
          <Divider />
        </>
      )}
      <Row gap="lg">
        <ProgressRing progress={result.score / result.maxScore}>
          <Column
            align="center"
            accessible
            role="group"
            aria-label={t('results.scoreLabel', { score, maxScore })}
          >
            <Text
              variant={score.length > MAX_DISPLAY_SCORE_LENGTH ? 'title' : 'display'}
              bold
              maxFontSizeMultiplier={1}
            >
              {score}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.25}
              style={styles.maxScore}
            >
              {t('results.outOf', { total: maxScore })}
            </Text>
          </Column>
        </ProgressRing>
        <Column fill gap="xs">
          <AttemptFigures result={result} />
        </Column>
      </Row>
      <Divider />
      <OutcomeFigures result={result} />
    </Card>
  );
}

function OutcomeFigures({ result }: { result: ScoredResult }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const pairStyle = hasLargeText ? styles.fullRow : styles.halfRow;
  return (
    <Row wrap gap="xs" align="flex-start">
      <Row gap="xs" align="flex-start" style={pairStyle}>
        <Statistic value={String(result.correct)} label={t('common.correct')} color="success" />
        <Statistic value={String(result.wrong)} label={t('common.wrong')} color="danger" />
      </Row>
      <Row gap="xs" align="flex-start" style={pairStyle}>
        <Statistic value={String(result.skipped)} label={t('common.skipped')} color="textMuted" />
        <Statistic value={formatPercent(result.accuracy)} label={t('common.accuracy')} />
      </Row>
    </Row>
  );
}

function AttemptFigures({ result }: { result: ScoredResult }): ReactElement {
  const { t } = useTranslation();
  const { rank, percentile, participantCount } = result;
  if (rank !== null && percentile !== null && participantCount !== null) {
    return (
      <>
        <LabelledFigure
          label={t('live.rank')}
          value={formatNumber(rank)}
          suffix={t('results.outOf', { total: formatNumber(participantCount) })}
        />
        <LabelledFigure label={t('live.percentile')} value={percentile.toFixed(2)} />
      </>
    );
  }
  return (
    <>
      <LabelledFigure
        label={t('results.attempted')}
        value={String(result.correct + result.wrong)}
        suffix={t('results.outOf', { total: result.questionCount })}
      />
      <LabelledFigure label={t('results.timeUsed')} value={formatDuration(t, result.timeUsedMs)} />
    </>
  );
}

function LabelledFigure({
  label,
  value,
  suffix = '',
}: {
  label: string;
  value: string;
  suffix?: string;
}): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value} ${suffix}`.trim()}>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <ValueWithSuffix value={value} suffix={suffix} />
    </Column>
  );
}

const styles = StyleSheet.create({
  maxScore: { marginTop: -spacing.sm },
  halfRow: { flex: 1 },
  fullRow: { width: '100%' },
});
