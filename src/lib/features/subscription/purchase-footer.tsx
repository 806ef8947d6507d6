import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { ScreenFooter } from '@/src/lib/components/screen';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { formatRupees } from '@/src/lib/i18n/format';
import type { BillingPlan } from '@/src/lib/services/billing';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { selectPurchase, type PurchaseState } from './purchase-slice';
import { purchasePlan, resendReceipts } from './purchase-thunks';

interface PurchaseFooterProps {
  plan: BillingPlan;
  usesActivationCode: boolean;
}

export function PurchaseFooter({ plan, usesActivationCode }: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const purchase = useAppSelector(selectPurchase);
  const { status } = purchase;
  const isRetry = ['paymentFailed', 'refused', 'validationFailed'].includes(status);
  const purchaseLabel = usesActivationCode
    ? t('subscription.enterCode')
    : t('subscription.pay', { price: formatRupees(plan.priceInr) });

  // A receipt that awaits validation is sent again; a second purchase would charge twice.
  const continuePurchase = (): void =>
    void dispatch(
      purchase.status === 'validationFailed'
        ? resendReceipts(purchase.receipts)
        : purchasePlan(plan.id),
    );

  return (
    <ScreenFooter>
      <PurchaseBanner purchase={purchase} />
      <Button
        label={isRetry ? t('common.retry') : purchaseLabel}
        loading={status === 'purchasing' || status === 'validating'}
        disabled={status === 'restoring'}
        onPress={continuePurchase}
      />
    </ScreenFooter>
  );
}

function PurchaseBanner({ purchase }: { purchase: PurchaseState }): ReactElement | null {
  const { t } = useTranslation();
  switch (purchase.status) {
    case 'purchasing':
    case 'validating':
      return <Banner icon="timer-sand" message={t(`subscription.status.${purchase.status}`)} />;
    case 'cancelled':
    case 'nothingToRestore':
      return <Banner tone="neutral" message={t(`subscription.status.${purchase.status}`)} />;
    case 'paymentFailed':
      return <Banner tone="danger" message={t('subscription.status.paymentFailed')} />;
    case 'validationFailed': {
      const reason = getErrorMessage(t, purchase.error);
      return (
        <Banner tone="danger" message={t('subscription.status.validationFailed', { reason })} />
      );
    }
    case 'refused':
    case 'restoreFailed':
      return <Banner tone="danger" message={getErrorMessage(t, purchase.error)} />;
    default:
      return null;
  }
}
