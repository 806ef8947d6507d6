import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation, useGetProfileQuery } from '@/src/lib/api/api';
import { selectSession } from '@/src/lib/api/session-slice';
import { Banner } from '@/src/lib/components/banner';
import { BulletList } from '@/src/lib/components/bullet-list';
import { Button } from '@/src/lib/components/button';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { TextField } from '@/src/lib/components/text-field';
import { TopBar } from '@/src/lib/components/top-bar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { formatDateWithYear } from '@/src/lib/i18n/format';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { eraseLocalUserData } from '../auth/session-thunks';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useAppSelector(selectSession)?.email;
  const entitlement = useGetProfileQuery().data?.entitlement;
  const subscriptionItem =
    entitlement?.active && entitlement.expiresAt
      ? t('settings.deletion.activeSubscription', {
          date: formatDateWithYear(t, entitlement.expiresAt),
        })
      : t('settings.deletion.subscription');
  return (
    <Screen header={<TopBar title={t('settings.deletion.title')} />}>
      <ScreenContent>
        <Banner tone="warning" message={t('settings.deletion.warning', { email })} />
        <BulletList
          title={t('settings.deletion.erasedTitle')}
          icon="close"
          iconColor="danger"
          items={[
            t('settings.data.profile'),
            t('settings.data.tests'),
            t('settings.data.activity'),
            subscriptionItem,
          ]}
        />
        <BulletList
          title={t('settings.deletion.keptTitle')}
          items={[t('settings.deletion.ranking'), t('settings.deletion.backups')]}
        />
      </ScreenContent>
      <ConfirmationFooter />
    </Screen>
  );
}

function ConfirmationFooter(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const [typedText, setTypedText] = useState('');

  const confirmDeletion = async (): Promise<void> => {
    if ((await deleteAccount()).error) return;
    showSnackbar({ message: t('settings.deletion.done') });
    await dispatch(eraseLocalUserData());
  };

  return (
    <ScreenFooter>
      {error && <Banner tone="danger" message={getErrorMessage(t, error)} />}
      <TextField
        label={t('settings.deletion.confirmLabel', { word: CONFIRMATION_WORD })}
        value={typedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setTypedText}
      />
      <Button
        variant="danger"
        label={t('settings.deletion.action')}
        disabled={typedText.trim() !== CONFIRMATION_WORD}
        loading={isLoading}
        onPress={() => void confirmDeletion()}
      />
    </ScreenFooter>
  );
}
