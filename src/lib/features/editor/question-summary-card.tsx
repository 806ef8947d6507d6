import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionSummary } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { getLocalizedText } from '../questions/question-language';

interface QuestionSummaryCardProps {
  question: QuestionSummary;
  leading?: ReactNode;
  /** Shown after the topic and level, for badges. */
  details?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function QuestionSummaryCard({
  question,
  leading,
  details,
  trailing,
  onPress,
}: QuestionSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <Column fill gap="xs">
          <Text numberOfLines={2}>{getLocalizedText(question.stem, language)}</Text>
          <Row wrap>
            <Text variant="caption" color="textMuted">
              {`${question.topicTitle[language]} · ${t(`common.levels.${question.level}`)}`}
            </Text>
            {details}
          </Row>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}
