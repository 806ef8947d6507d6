import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { selectIsPurchaseBusy, selectPurchase } from './purchase-slice';
import { restorePurchases } from './purchase-thunks';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRestoring = useAppSelector(selectPurchase).status === 'restoring';
  const isBusy = useAppSelector(selectIsPurchaseBusy);
  return (
    <Button
      variant="text"
      label={t('subscription.restore')}
      loading={isRestoring}
      disabled={isBusy && !isRestoring}
      onPress={() => void dispatch(restorePurchases())}
    />
  );
}
