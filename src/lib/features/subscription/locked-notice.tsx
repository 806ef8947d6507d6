import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { usePaywall } from './use-paywall';

const causes = {
  mockQuota: { reason: 'quota_exhausted', messageKey: 'mocks.quotaExhausted' },
  liveQuota: { reason: 'quota_exhausted', messageKey: 'live.quotaExhausted' },
  subscribersOnly: {
    reason: 'subscription_required',
    messageKey: 'subscription.reasons.subscription_required',
  },
} as const;

/** Explains why a test is locked, and leads to the Paywall. */
export function LockedNotice({ cause }: { cause: keyof typeof causes }): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const { reason, messageKey } = causes[cause];
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      message={t(messageKey)}
      action={{ label: t('subscription.seePlans'), onPress: () => openPaywall({ reason }) }}
    />
  );
}
