import { useState, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ImportReport } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { ScreenFooter } from '@/src/lib/components/screen';
import { formatNumber } from '@/src/lib/i18n/format';
import { getFileErrors } from './get-file-errors';
import { PickFileButton } from './pick-file-button';

interface DryRunFooterProps {
  report: ImportReport;
  disabled: boolean;
  onCommit: () => void;
}

/** Offers the commit, or another file when this one has defects or changes nothing. */
export function DryRunFooter({ report, disabled, onCommit }: DryRunFooterProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const changedCount = report.createdCount + report.updatedCount;
  const isValid = report.errorCount === 0;
  const isUnchanged = isValid && changedCount === 0;

  if (isUnchanged || getFileErrors(report).totalCount > 0) {
    return (
      <ScreenFooter>
        {isUnchanged && <Banner tone="success" message={t('editorImport.unchanged')} />}
        <PickFileButton
          label={t(isUnchanged ? 'editorImport.pickAnother' : 'editorImport.pickCorrected')}
          onUpload={(params) => router.setParams(params)}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        label={
          isValid
            ? t('editorImport.commit', { count: changedCount, number: formatNumber(changedCount) })
            : t('editorImport.title')
        }
        disabled={disabled || !isValid}
        onPress={report.updatedPublishedCount > 0 ? () => setIsConfirming(true) : onCommit}
      />
      <ConfirmationDialog
        visible={isConfirming}
        title={t('editorImport.published.title')}
        message={t('editorImport.published.message', { count: report.updatedPublishedCount })}
        confirmLabel={t('editorImport.published.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onCommit();
        }}
      />
    </ScreenFooter>
  );
}
