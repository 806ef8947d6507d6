import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionImport } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Dialog } from '@/src/lib/components/dialog';
import { ProgressBar } from '@/src/lib/components/progress';
import { Text } from '@/src/lib/components/text';
import { navigateBack } from '@/src/lib/components/top-bar';
import { formatNumber } from '@/src/lib/i18n/format';

interface ImportProgressDialogProps {
  questionImport: QuestionImport;
  /** True while polling fails, when the editor may leave. */
  isDisconnected: boolean;
}

export function ImportProgressDialog({
  questionImport,
  isDisconnected,
}: ImportProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const { state, processedRowCount } = questionImport;
  const rowCount = state === 'running' ? questionImport.rowCount : null;
  const title = t('editorImport.progress.title');
  return (
    <Dialog visible title={title} onClose={isDisconnected ? navigateBack : undefined}>
      <ProgressBar label={title} progress={rowCount ? processedRowCount / rowCount : 0} />
      <Text color="textMuted">
        {rowCount === null
          ? t('editorImport.progress.reading')
          : t('editorImport.progress.rows', {
              processed: formatNumber(processedRowCount),
              total: formatNumber(rowCount),
            })}
      </Text>
      {isDisconnected && (
        <>
          <Banner
            tone="warning"
            icon="wifi-off"
            message={t('editorImport.progress.disconnected')}
          />
          <Button variant="secondary" label={t('common.close')} onPress={navigateBack} />
        </>
      )}
    </Dialog>
  );
}
