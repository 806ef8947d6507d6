import { useEffect, useState, type ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BulletList } from '@/src/lib/components/bullet-list';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { playHaptic } from '@/src/lib/components/haptics';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { formatDateWithYear } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import type { PlanCatalog } from '@/src/lib/services/billing';
import { useAppSelector } from '@/src/lib/store/hooks';
import { useOpenLink } from '../profile/use-open-link';
import { ActivationCodeDialog } from './activation-code-dialog';
import { useGetPlanCatalogQuery } from './billing-api';
import { PaywallHero } from './paywall-hero';
import { PlanPicker, PriceList } from './plan-lists';
import { PurchaseFooter } from './purchase-footer';
import { selectIsPurchaseBusy, selectPurchase } from './purchase-slice';
import { RestoreButton } from './restore-button';
import { parsePaywallReason, type PaywallReason } from './use-paywall';

const FREE_FEATURES = ['practice', 'dailyTest', 'solutions'] as const;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const reason = parsePaywallReason(useLocalSearchParams().reason);
  const purchase = useAppSelector(selectPurchase);
  const catalogQuery = useGetPlanCatalogQuery();
  return (
    <Screen header={<TopBar title={t('subscription.title')} />}>
      {purchase.status === 'succeeded' ? (
        <PurchaseSuccess expiresAt={purchase.expiresAt} returnsToTest={reason !== undefined} />
      ) : (
        <QueryState query={catalogQuery} skeletonHeights={[128, 64, 64, 64, 140]}>
          {(catalog) => <Offer catalog={catalog} reason={reason} />}
        </QueryState>
      )}
    </Screen>
  );
}

function Offer({
  catalog,
  reason,
}: {
  catalog: PlanCatalog;
  reason: PaywallReason | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openLink = useOpenLink();
  const isBusy = useAppSelector(selectIsPurchaseBusy);
  const [selectedId, setSelectedId] = useState<string>();
  const { items: plans, codeInstructions, codePurchaseUrl } = catalog;
  const plan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  return (
    <>
      <ScreenContent>
        <PaywallHero reason={reason} />
        {codeInstructions ? (
          <PriceList plans={plans} />
        ) : (
          <PlanPicker
            plans={plans}
            selectedId={plan?.id}
            disabled={isBusy}
            onChange={setSelectedId}
          />
        )}
        <Text variant="small" color="textMuted" align="center">
          {t('subscription.noRenewal')}
        </Text>
        {codeInstructions && (
          <Card>
            <Heading variant="body">{t('subscription.howToGetCode')}</Heading>
            <Text variant="small" selectable>
              {codeInstructions[language]}
            </Text>
            {codePurchaseUrl ? (
              <Button
                variant="secondary"
                label={t('subscription.buyCode')}
                trailingIcon="open-in-new"
                onPress={() => openLink(codePurchaseUrl)}
              />
            ) : null}
          </Card>
        )}
        <BulletList
          title={t('subscription.alwaysFree')}
          icon="check"
          iconColor="success"
          items={FREE_FEATURES.map((feature) => t(`subscription.freeFeatures.${feature}`))}
        />
        <RestoreButton />
      </ScreenContent>
      {plan && <PurchaseFooter plan={plan} usesActivationCode={codeInstructions !== undefined} />}
      <ActivationCodeDialog />
    </>
  );
}

function PurchaseSuccess({
  expiresAt,
  returnsToTest,
}: {
  expiresAt: string;
  returnsToTest: boolean;
}): ReactElement {
  const { t } = useTranslation();
  useEffect(() => playHaptic('success'), []);
  return (
    <>
      <ScreenContent aria-live="polite">
        <EmptyState
          illustration="success"
          title={t('subscription.successTitle')}
          message={t('subscription.successMessage', { date: formatDateWithYear(t, expiresAt) })}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(returnsToTest ? 'subscription.backToTest' : 'common.continue')}
          onPress={navigateBack}
        />
      </ScreenFooter>
    </>
  );
}
