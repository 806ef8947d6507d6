import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoredResult } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';

export function NegativeMarksCard({ result }: { result: ScoredResult }): ReactElement | null {
  const { t } = useTranslation();
  const { kind, negativeLost, insight } = result;
  // Only mocks and live exams can have negative marking.
  if (kind !== 'mock' && kind !== 'live') {
    return null;
  }
  const hasLoss = negativeLost > 0;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('results.negativeLost')}: ${formatNumber(negativeLost)}`}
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
          {insight.quickWrongCount > 0 && (
            <Text variant="small">
              {t('results.quickWrong', {
                count: insight.quickWrongCount,
                seconds: insight.quickAnswerSeconds,
              })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
