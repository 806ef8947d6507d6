import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoredResult } from '@/src/lib/api/api';
import { Illustration } from '@/src/lib/components/illustration';
import { Column, Row } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatDateTime } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import { getResultTimestamp } from './result-timestamp';

const MIN_HIGH_SCORE_SHARE = 0.75;
const MIN_MEDIUM_SCORE_SHARE = 0.5;

const verdictIllustrations = { high: 'success', medium: 'chart', low: 'answerSheet' } as const;

export function getVerdict(score: number, maxScore: number): keyof typeof verdictIllustrations {
  const scoreShare = score / maxScore;
  if (scoreShare >= MIN_HIGH_SCORE_SHARE) return 'high';
  return scoreShare >= MIN_MEDIUM_SCORE_SHARE ? 'medium' : 'low';
}

/** An illustrated verdict on the score, with the date of the attempt. */
export function ResultHeadline({ result }: { result: ScoredResult }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const verdict = getVerdict(result.score, result.maxScore);
  const dateTime = useServerTimeSelector((timeMs) =>
    formatDateTime(t, getResultTimestamp(result), timeMs),
  );
  return (
    <Row>
      <Column fill>
        <Heading>{t(`results.verdicts.${verdict}`)}</Heading>
        <Text variant="small" color="textMuted">
          {dateTime}
        </Text>
      </Column>
      {!hasLargeText && <Illustration name={verdictIllustrations[verdict]} width={72} />}
    </Row>
  );
}
