import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Text } from '@/src/lib/components/text';

/** With `linksToSources`, the whole card opens the list of official sources. */
export function NonGovernmentNotice({
  linksToSources = false,
}: {
  linksToSources?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={linksToSources ? () => router.push('/sources') : undefined} style={styles.card}>
      <Icon name="information-outline" size={18} color="warning" />
      <Text variant="small" style={styles.text}>
        {t('profile.nonGovernmentNotice')}{' '}
        {linksToSources && (
          <Text variant="small" bold color="primary">
            {t('profile.officialSources')}
          </Text>
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
});
