import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { EditorQuestion, QuestionStatus } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';
import { AuditNote } from '../audit-note';
import { QuestionBadges } from './question-badges';

interface StatusCardProps {
  question: EditorQuestion;
  onChangeStatus: (status: QuestionStatus) => void;
}

export function StatusCard({ question, onChangeStatus }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const titles = question.mocks.map(({ title }) => title[language]).join(', ');
  const statuses = (['draft', 'withdrawn'] as const).filter((status) => status !== question.status);
  return (
    <Card>
      <Row wrap gap="xs" justify="space-between" style={styles.header}>
        <Row wrap gap="xs">
          <QuestionBadges question={question} />
        </Row>
        <Row wrap gap="xs" style={styles.actions}>
          {statuses.map((status) => (
            <Button
              key={status}
              variant="text"
              label={t(`editorQuestions.change.${status}.action`)}
              onPress={() => onChangeStatus(status)}
            />
          ))}
        </Row>
      </Row>
      <Column>
        {titles !== '' && (
          <Text variant="small" color="textMuted">
            {t('editorQuestions.usedIn', { titles })}
          </Text>
        )}
        <Text selectable variant="caption" color="textMuted">
          {t('editorQuestions.identity', {
            id: question.externalId ?? question.id,
            version: question.version,
          })}
        </Text>
        <AuditNote record={question} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  actions: { flexShrink: 1 },
});
