import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutMutation } from '@/src/lib/api/api';
import { selectSession } from '@/src/lib/api/session-slice';
import { Banner } from '@/src/lib/components/banner';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { ListRow } from '@/src/lib/components/list';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { selectUnsyncedAnswerCount } from '../attempt/attempts-slice';
import { endSession } from '../auth/session-thunks';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectSession)?.email;
  const unsyncedCount = useAppSelector(selectUnsyncedAnswerCount);
  const [revokeSession, { isLoading }] = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const signOut = async (): Promise<void> => {
    // Without a connection the token stays valid until it expires, but its only copy is erased.
    await revokeSession();
    dispatch(endSession());
  };

  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        visible={isConfirming}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message', { email })}
        confirmLabel={t('settings.signOut.action')}
        destructive={unsyncedCount > 0}
        loading={isLoading}
        onConfirm={() => void signOut()}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Banner
            tone="warning"
            message={t('settings.signOut.unsyncedAnswers', { count: unsyncedCount })}
          />
        )}
      </ConfirmationDialog>
    </>
  );
}
