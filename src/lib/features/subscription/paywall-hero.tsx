import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Illustration } from '@/src/lib/components/illustration';
import { Column } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { formatDateWithYear } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import type { PaywallReason } from './use-paywall';

/** States what a subscription gives, with the current one's expiry or the reason for the visit. */
export function PaywallHero({ reason }: { reason: PaywallReason | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entitlement = useGetProfileQuery().data?.entitlement;
  const date = entitlement?.expiresAt && formatDateWithYear(t, entitlement.expiresAt);

  const getMessage = (): string => {
    if (date)
      return entitlement.active
        ? t('subscription.extendHint')
        : t('subscription.endedOn', { date });
    return t(reason ? `subscription.reasons.${reason}` : 'subscription.pitch');
  };

  return (
    <Card style={[styles.card, { backgroundColor: colors.primary, borderColor: colors.primary }]}>
      <Column fill gap="xs">
        <Heading variant="title" color="onPrimary">
          {entitlement?.active
            ? t('subscription.activeUntil', { date })
            : t('subscription.headline')}
        </Heading>
        <Text variant="small" color="onPrimary">
          {getMessage()}
        </Text>
      </Column>
      <Illustration name="bubbleGrid" width={88} color="onPrimary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
