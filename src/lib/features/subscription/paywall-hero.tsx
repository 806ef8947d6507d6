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
  const { colors, hasLargeText } = useTheme();
  const { active, expiresAt } = useGetProfileQuery().data?.entitlement ?? {};
  const message = expiresAt
    ? t(active ? 'subscription.extendHint' : 'subscription.endedOn', {
        date: formatDateWithYear(t, expiresAt),
      })
    : t(reason ? `subscription.reasons.${reason}` : 'subscription.pitch');

  return (
    <Card style={[styles.card, { backgroundColor: colors.primary }]}>
      <Column fill>
        <Heading variant="title" maxFontSizeMultiplier={1.6} color="onPrimary">
          {t(active ? 'subscription.successTitle' : 'subscription.headline')}
        </Heading>
        <Text variant="small" color="onPrimary">
          {message}
        </Text>
      </Column>
      {!hasLargeText && <Illustration name="bubbleGrid" width={88} color="onPrimary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 0,
  },
});
