import type { ReactElement } from 'react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/lib/components/card';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useOpenLink } from '../profile/use-open-link';
import licenses from './generated-licenses.json';

export function LicenseScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams<{ name: string }>();
  const openLink = useOpenLink();
  const entry = licenses.packages.find((candidate) => candidate.name === name);
  if (!entry) {
    return <Redirect href="/settings/licenses" />;
  }
  return (
    <Screen header={<TopBar title={name} />}>
      <ScreenContent>
        <ListGroup>
          <ListRow
            title={t('settings.licenses.website')}
            subtitle={`${entry.license} · ${new URL(entry.url).hostname}`}
            accessory="open-in-new"
            onPress={() => openLink(entry.url)}
          />
        </ListGroup>
        <Card>
          <Text variant="small" selectable>
            {licenses.texts[entry.textIndex] || t('settings.licenses.noText')}
          </Text>
        </Card>
      </ScreenContent>
    </Screen>
  );
}
