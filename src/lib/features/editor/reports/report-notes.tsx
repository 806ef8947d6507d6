import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportedQuestion } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { Text } from '@/src/lib/components/text';
import { formatDateWithYear } from '@/src/lib/i18n/format';

const COLLAPSED_REPORT_COUNT = 3;

export function ReportNotes({ reports }: Pick<ReportedQuestion, 'reports'>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  return (
    <ListGroup>
      {visibleReports.map(({ id, reason, note, createdAt }) => (
        <ListRow
          key={id}
          title={t(`reports.reasons.${reason}`)}
          subtitle={note}
          trailing={
            <Text variant="caption" color="textMuted">
              {formatDateWithYear(t, createdAt)}
            </Text>
          }
        />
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
