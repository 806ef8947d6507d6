import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entitlement } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { IconTile } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list';
import { formatDateWithYear } from '@/src/lib/i18n/format';
import { usePaywall } from './use-paywall';

/** Shows the subscription's status, and opens the Paywall to buy, extend or restore it. */
export function SubscriptionRow({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const { active, expiresAt } = entitlement;
  return (
    <ListRow
      leading={<IconTile name="infinity" tone={active ? 'success' : 'neutral'} />}
      title={t('subscription.title')}
      subtitle={
        active && expiresAt
          ? t('subscription.activeUntil', { date: formatDateWithYear(t, expiresAt) })
          : t('settings.freePlan')
      }
      trailing={!active && <Badge tone="primary" label={t('subscription.seePlans')} />}
      onPress={() => openPaywall()}
    />
  );
}
