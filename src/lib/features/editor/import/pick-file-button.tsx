import type { ReactElement } from 'react';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { useFileUpload, type UploadedFile } from './use-file-upload';

interface PickFileButtonProps {
  label: string;
  onUpload: (file: UploadedFile) => void;
}

/** Picks and uploads a spreadsheet, and shows a failure above itself. */
export function PickFileButton({ label, onUpload }: PickFileButtonProps): ReactElement {
  const { pickAndUploadFile, isUploading, errorMessage } = useFileUpload();
  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button
        icon="file-upload-outline"
        label={label}
        loading={isUploading}
        onPress={() => void pickAndUploadFile().then((file) => file && onUpload(file))}
      />
    </>
  );
}
