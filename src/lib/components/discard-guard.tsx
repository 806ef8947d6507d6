import { useState, type ReactElement } from 'react';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from './dialog';

/** While `hasChanges` is true, asks before any navigation that would remove the screen. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmationDialog
      destructive
      visible={blockedAction !== undefined}
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
