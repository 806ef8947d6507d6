import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { ProgressBar } from '@/src/lib/components/progress';
import { ValueWithSuffix } from '@/src/lib/components/statistic';
import { Text } from '@/src/lib/components/text';
import { usePaywall } from '../subscription/use-paywall';

/** In dp at a font scale of 1. */
const MIN_CARD_WIDTH = 120;

export function QuotaCards({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  if (profile.entitlement.active) {
    return <Banner tone="success" icon="infinity" message={t('home.unlimited')} />;
  }
  return (
    <Row wrap gap="md" align="stretch">
      <QuotaCard
        title={t('home.freeMocks')}
        usedCount={profile.freeMocksUsed}
        limit={profile.freeMockLimit}
      />
      <QuotaCard
        title={t('home.freeLiveExams')}
        usedCount={profile.freeLiveUsed}
        limit={profile.freeLiveLimit}
      />
    </Row>
  );
}

interface QuotaCardProps {
  title: string;
  usedCount: number;
  limit: number;
}

function QuotaCard({ title, usedCount, limit }: QuotaCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { openPaywall } = usePaywall();
  const remainingCount = Math.max(0, limit - usedCount);
  const suffix = t('home.quotaSuffix', { limit });
  return (
    <Card
      aria-label={`${title}, ${remainingCount} ${suffix}, ${t('home.seePlans')}`}
      onPress={() => openPaywall()}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <Text variant="small" color="textMuted">
        {title}
      </Text>
      <ValueWithSuffix value={String(remainingCount)} suffix={suffix} />
      {remainingCount > 0 ? (
        <Column justify="center" style={styles.bar}>
          <ProgressBar label={title} progress={remainingCount / limit} />
        </Column>
      ) : (
        <Row gap="xs">
          <Icon name="lock-outline" size={16} color="primary" />
          <Text variant="small" bold color="primary">
            {t('home.seePlans')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 0 },
  bar: { flexGrow: 1 },
});
