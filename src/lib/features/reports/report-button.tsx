import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/lib/components/button';
import type { ColorName } from '@/src/lib/theme/tokens';
import { ReportSheet } from './report-sheet';

export function ReportButton({
  questionId,
  color,
}: {
  questionId: string;
  color?: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="alert-circle-outline"
        color={color}
        label={t('reports.report')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReportSheet questionId={questionId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
