import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/lib/components/list';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="delete-outline"
      title={t('settings.deletion.title')}
      titleColor="danger"
      onPress={() => router.push('/settings/delete-account')}
    />
  );
}
