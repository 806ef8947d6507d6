import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalizedText } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Row } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import type { Language } from '@/src/lib/i18n/language';
import { getLocalizedText } from './question-language';

interface SolutionCardProps {
  solution: LocalizedText;
  language: Language;
  /** The topic and level, shown beside the heading. */
  caption?: string;
}

export function SolutionCard({ solution, language, caption }: SolutionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap justify="space-between" gap="xs">
        <Row gap="xs">
          <Icon name="lightbulb-on-outline" size={18} color="warning" />
          <Heading variant="body">{t('questions.solution')}</Heading>
        </Row>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Row>
      <Text>{getLocalizedText(solution, language)}</Text>
    </Card>
  );
}
