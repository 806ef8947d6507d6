import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '@/src/lib/components/dialog';

interface ConflictDialogProps {
  visible: boolean;
  onOverwrite: () => void;
  onClose: () => void;
}

export function ConflictDialog({
  visible,
  onOverwrite,
  onClose,
}: ConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      visible={visible}
      title={t('editor.conflict.title')}
      message={t('editor.conflict.message')}
      confirmLabel={t('editor.conflict.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      onConfirm={onOverwrite}
      onClose={onClose}
    />
  );
}
