import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReport } from '@/src/lib/api/api';
import { Row } from '@/src/lib/components/layout';
import { Statistic } from '@/src/lib/components/statistic';
import { formatNumber } from '@/src/lib/i18n/format';

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      {(['createdCount', 'updatedCount', 'unchangedCount'] as const).map((key) => (
        <Statistic
          key={key}
          value={formatNumber(report[key])}
          label={t(`editorImport.counts.${key}`)}
        />
      ))}
    </Row>
  );
}
