import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnswerSplit } from '@/src/lib/api/api';
import { BarList } from '@/src/lib/components/bar-list';
import { Card } from '@/src/lib/components/card';
import { Column } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { formatNumber, formatPercent } from '@/src/lib/i18n/format';
import { OPTION_LETTERS } from '../../questions/option-row';

export function AnswerSplitCard({
  split,
  correctIndex,
}: {
  split: AnswerSplit;
  correctIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Heading variant="body">{t('editorReports.answerSplit')}</Heading>
        <Text variant="small" color="textMuted">
          {t('editorReports.answerCounts', {
            answered: formatNumber(split.answeredCount),
            skipped: formatNumber(split.skippedCount),
          })}
        </Text>
      </Column>
      {split.answeredCount > 0 && (
        <BarList
          bars={split.options.map(({ percent }, index) => ({
            label: t(
              index === correctIndex ? 'editorReports.keyOption' : 'editorQuestions.option',
              { letter: OPTION_LETTERS[index] },
            ),
            progress: percent / 100,
            value: formatPercent(percent),
            color: index === correctIndex ? 'success' : 'textMuted',
          }))}
        />
      )}
    </Card>
  );
}
