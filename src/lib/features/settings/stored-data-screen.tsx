import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BulletList } from '@/src/lib/components/bullet-list';
import { ListGroup } from '@/src/lib/components/list';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { DeleteAccountRow } from './delete-account-row';

const SERVER_ITEMS = ['profile', 'tests', 'activity', 'subscription', 'address'] as const;
const PHONE_ITEMS = ['session', 'unsent', 'cache'] as const;

export function StoredDataScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('settings.data.title')} />}>
      <ScreenContent>
        <BulletList
          title={t('settings.data.serverTitle')}
          items={SERVER_ITEMS.map((item) => t(`settings.data.${item}`))}
        />
        <BulletList
          title={t('settings.data.phoneTitle')}
          items={PHONE_ITEMS.map((item) => t(`settings.data.${item}`))}
        />
        <BulletList
          title={t('settings.data.neverTitle')}
          icon="close"
          items={[t('settings.data.deviceData'), t('settings.data.tracking')]}
        />
        <ListGroup>
          <DeleteAccountRow />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}
