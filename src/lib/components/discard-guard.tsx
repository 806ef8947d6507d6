import { useState, type ReactElement } from 'react';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from './dialog';

interface DiscardDialogProps {
  visible: boolean;
  title?: string;
  message?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      destructive
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      {...props}
    />
  );
}

/** While `hasChanges` is true, asks before any navigation that would remove the screen. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardDialog
      visible={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
