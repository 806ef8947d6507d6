import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttemptKind, ScoredResult } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';

export function hasNegativeMarking(kind: AttemptKind): boolean {
  return kind === 'mock' || kind === 'live';
}

export function NegativeMarksCard({ result }: { result: ScoredResult }): ReactElement | null {
  const { t } = useTranslation();
  const { kind, negativeLost, insight } = result;
  if (!hasNegativeMarking(kind)) {
    return null;
  }
  const hasLoss = negativeLost > 0;
  const quickWrongMessage =
    insight.quickWrongCount > 0
      ? t('results.quickWrong', {
          count: insight.quickWrongCount,
          seconds: insight.quickAnswerSeconds,
        })
      : undefined;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('results.negativeLost')}: ${formatNumber(negativeLost)}`}
      accessibilityHint={quickWrongMessage}
      tone={hasLoss ? 'danger' : undefined}
    >
      <Row gap="md">
        <Text variant="title" bold color={hasLoss ? 'danger' : 'textMuted'}>
          {formatNumber(-negativeLost)}
        </Text>
        <Column fill>
          <Text variant="small" bold>
            {t('results.negativeLost')}
          </Text>
          {quickWrongMessage && <Text variant="small">{quickWrongMessage}</Text>}
        </Column>
      </Row>
    </Card>
  );
}
