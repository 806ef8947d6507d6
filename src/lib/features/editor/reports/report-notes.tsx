import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ReportedQuestion } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Column, Row } from '@/src/lib/components/layout';
import { ListGroup } from '@/src/lib/components/list';
import { Text } from '@/src/lib/components/text';
import { formatDateWithYear } from '@/src/lib/i18n/format';
import { spacing } from '@/src/lib/theme/tokens';

const COLLAPSED_REPORT_COUNT = 3;

export function ReportNotes({ reports }: Pick<ReportedQuestion, 'reports'>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  return (
    <ListGroup>
      {visibleReports.map(({ id, reason, note, createdAt }) => (
        <Column key={id} accessible style={styles.report}>
          <Row wrap justify="space-between" style={styles.header}>
            <Text bold>{t(`reports.reasons.${reason}`)}</Text>
            <Text variant="caption" color="textMuted">
              {formatDateWithYear(t, createdAt)}
            </Text>
          </Row>
          {note ? <Text variant="small">{note}</Text> : null}
        </Column>
      ))}
      {visibleReports.length < reports.length && (
        <Button
          variant="text"
          trailingIcon="chevron-down"
          label={t('editorReports.showMore', { number: reports.length - visibleReports.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ report: { padding: spacing.md }, header: { rowGap: 0 } });
