import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDownloadSpreadsheetMutation,
  type SpreadsheetDownload,
} from '@/src/lib/api/file-endpoints';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Row } from '@/src/lib/components/layout';
import { getErrorCode, getErrorMessage } from '@/src/lib/i18n/error-message';

interface DownloadButtonsProps extends Omit<SpreadsheetDownload, 'format'> {
  disabled?: boolean;
}

/** One button per file format. A failure is shown above them. */
export function DownloadButtons({
  kind,
  filter,
  disabled = false,
}: DownloadButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [downloadSpreadsheet, { error, isLoading, originalArgs }] =
    useDownloadSpreadsheetMutation();
  const isTooLarge = getErrorCode(error) === 'payload_too_large';
  return (
    <>
      {error && (
        <Banner
          tone="danger"
          message={isTooLarge ? t('editorExport.tooMany') : getErrorMessage(t, error)}
        />
      )}
      <Row align="stretch">
        {(['xlsx', 'csv'] as const).map((format) => {
          const isDownloading = isLoading && originalArgs?.format === format;
          return (
            <Button
              key={format}
              fill
              variant={kind === 'questions' && format === 'xlsx' ? 'primary' : 'secondary'}
              icon="tray-arrow-down"
              label={t(`editorExport.formats.${format}`)}
              loading={isDownloading}
              disabled={disabled || (isLoading && !isDownloading)}
              onPress={() => void downloadSpreadsheet({ kind, format, filter })}
            />
          );
        })}
      </Row>
    </>
  );
}
