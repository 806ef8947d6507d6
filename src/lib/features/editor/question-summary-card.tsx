import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionSummary } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { getLocalizedText } from '../questions/question-language';

interface QuestionSummaryCardProps {
  question: QuestionSummary;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  leading?: ReactNode;
  /** Shown after the topic and level, for badges. */
  details?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
}

export function QuestionSummaryCard({
  question,
  isSelected,
  leading,
  details,
  trailing,
  onPress,
}: QuestionSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        {isSelected !== undefined && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        )}
        {leading}
        <Column fill gap="xs">
          <Text numberOfLines={2}>
            {getLocalizedText(question.stem, language) || t('editorQuestions.noStem')}
          </Text>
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
