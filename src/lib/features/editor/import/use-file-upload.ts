import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadSpreadsheetMutation } from '@/src/lib/api/file-endpoints';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { useServices } from '@/src/lib/services/services';

/** The server's limit, checked first to spare the editor an upload that would be refused. */
const MAX_FILE_BYTES = 50 * 1024 * 1024;

export type UploadedFile = { importId: string; fileName: string };

interface FileUpload {
  /** Resolves with undefined after a cancellation or a failure. */
  pickAndUploadFile: () => Promise<UploadedFile | undefined>;
  isUploading: boolean;
  errorMessage: string | undefined;
}

export function useFileUpload(): FileUpload {
  const { t } = useTranslation();
  const { files } = useServices();
  const [uploadSpreadsheet] = useUploadSpreadsheetMutation();
  const [isUploading, setIsUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const pickAndUploadFile = async (): Promise<UploadedFile | undefined> => {
    setErrorMessage(undefined);
    setIsUploading(true);
    try {
      const file = await files.pickFile();
      if (!file) return undefined;
      if (file.content.size > MAX_FILE_BYTES) {
        setErrorMessage(t('editorImport.issues.file_too_large'));
        return undefined;
      }
      const { data, error } = await uploadSpreadsheet(file.content);
      if (error) setErrorMessage(getErrorMessage(t, error));
      return data && { importId: data.id, fileName: file.name };
    } catch {
      setErrorMessage(t('editorImport.pickFailed'));
      return undefined;
    } finally {
      setIsUploading(false);
    }
  };

  return { pickAndUploadFile, isUploading, errorMessage };
}
