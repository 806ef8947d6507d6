import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Row } from '@/src/lib/components/layout';
import { ProgressBar } from '@/src/lib/components/progress';
import { ValueWithSuffix } from '@/src/lib/components/statistic';
import { Text } from '@/src/lib/components/text';
import { usePaywall } from '../subscription/use-paywall';

export function QuotaCards({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  if (profile.entitlement.active) {
    return <Banner tone="success" icon="infinity" message={t('home.unlimited')} />;
  }
  return (
    <Row align="stretch">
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

function QuotaCard({
  title,
  usedCount,
  limit,
}: {
  title: string;
  usedCount: number;
  limit: number;
}): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const remainingCount = Math.max(0, limit - usedCount);
  return (
    <Card onPress={() => openPaywall()} style={styles.card}>
      <Text variant="small" color="textMuted">
        {title}
      </Text>
      <ValueWithSuffix value={String(remainingCount)} suffix={t('home.quotaSuffix', { limit })} />
      <ProgressBar label={title} progress={remainingCount / limit} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 0, justifyContent: 'space-between' } });
