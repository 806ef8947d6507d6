import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/src/lib/components/text';
import { formatDateWithYear, formatTime } from '@/src/lib/i18n/format';

/** Says who last changed a record. It renders nothing for seeded content. */
export function AuditNote({
  record,
}: {
  record: { updatedAt: string; updatedByName: string | null };
}): ReactElement | null {
  const { t } = useTranslation();
  if (record.updatedByName === null) return null;
  const time = `${formatDateWithYear(t, record.updatedAt)}, ${formatTime(t, record.updatedAt)}`;
  return (
    <Text variant="caption" color="textMuted">
      {t('editor.changedBy', { name: record.updatedByName, time })}
    </Text>
  );
}
