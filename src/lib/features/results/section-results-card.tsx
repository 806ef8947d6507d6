import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SectionResult } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { DataTable } from '@/src/lib/components/data-table';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';

export function SectionResultsCard({
  sections,
}: {
  sections: SectionResult[];
}): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (sections.length < 2) {
    return null;
  }
  return (
    <Card>
      <DataTable
        items={sections}
        columns={[
          { title: t('common.section'), getValue: (section) => section.shortTitle[language] },
          {
            title: t('common.correct'),
            getValue: (section) => section.correct,
            color: 'success',
            width: 44,
          },
          { title: t('common.wrong'), getValue: (section) => section.wrong, color: 'danger' },
          {
            title: t('common.skipped'),
            getValue: (section) => section.skipped,
            color: 'textMuted',
            width: 54,
          },
          {
            title: t('results.score'),
            getValue: (section) => formatNumber(section.score),
            bold: true,
          },
        ]}
      />
    </Card>
  );
}
