import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { PatternPreview } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Row } from '@/src/lib/components/layout';
import { Statistic } from '@/src/lib/components/statistic';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';

/** Stays above the scrolling form, so the totals are visible while any field is edited. */
export function PatternTotals({
  totals,
}: {
  totals: PatternPreview['totals'] | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const format = (value: number | null | undefined): string =>
    typeof value === 'number' ? formatNumber(value) : '–';
  return (
    <Card tone="primary" aria-live="polite" style={styles.totals}>
      <Row>
        <Statistic
          value={format(totals?.questionCount)}
          label={t('editorPatterns.fields.questionCount')}
        />
        <Statistic value={format(totals?.maxScore)} label={t('editorPatterns.totalMarks')} />
        <Statistic value={format(totals?.durationMin)} label={t('editorPatterns.minutes')} />
      </Row>
    </Card>
  );
}

export function PatternWarnings({ preview }: { preview: PatternPreview }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const defectCodes = [...new Set(preview.defects.map((defect) => defect.code))];
  const titles = preview.misfitMocks.map((mock) => mock.title[language]).join(', ');
  return (
    <>
      {defectCodes.map((code) => (
        <Banner key={code} tone="danger" message={t(`editorPatterns.defects.${code}`)} />
      ))}
      {preview.misfitMocks.length > 0 && (
        <Banner
          tone="warning"
          message={t('editorPatterns.misfitMocks', { count: preview.misfitMocks.length, titles })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { marginHorizontal: spacing.md, marginBottom: spacing.sm, paddingVertical: spacing.sm },
});
