import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { usePaywall } from './use-paywall';

/** Explains a lock badge and leads to the Paywall. `isFree` is false for a subscribers' test. */
export function LockedNotice({ isFree }: { isFree: boolean }): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const reason = isFree ? 'quota_exhausted' : 'subscription_required';
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      message={t(`subscription.reasons.${reason}`)}
      action={{ label: t('subscription.seePlans'), onPress: () => openPaywall({ reason }) }}
    />
  );
}
