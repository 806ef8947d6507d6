import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { IconTile } from '@/src/lib/components/icon';
import { Illustration } from '@/src/lib/components/illustration';
import { Column, Row } from '@/src/lib/components/layout';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { spacing } from '@/src/lib/theme/tokens';
import { AppLanguageToggle } from '../profile/app-language-toggle';
import { NonGovernmentNotice } from '../profile/non-government-notice';

const BENEFITS = [
  { key: 'mocks', icon: 'file-document-edit-outline' },
  { key: 'live', icon: 'access-point' },
  { key: 'offline', icon: 'wifi-off' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <Row justify="flex-end">
          <AppLanguageToggle />
        </Row>
        <Column gap="lg" style={styles.introduction}>
          <Illustration name="logo" width={72} height={72} />
          <Column>
            <Heading variant="display">{t('common.appName')}</Heading>
            <Text variant="large" color="textMuted">
              {t('auth.tagline')}
            </Text>
          </Column>
          {BENEFITS.map(({ key, icon }) => (
            <Row key={key} gap="md">
              <IconTile name={icon} />
              <Column fill>
                <Text bold>{t(`auth.benefits.${key}.title`)}</Text>
                <Text variant="small" color="textMuted">
                  {t(`auth.benefits.${key}.detail`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
        <NonGovernmentNotice linksToSources />
      </ScreenContent>
      <ScreenFooter plain>
        <Button
          label={t('auth.signInWithEmail')}
          onPress={() => router.push('/sign-in')}
          style={styles.button}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  introduction: { flexGrow: 1, justifyContent: 'center' },
  button: { marginHorizontal: spacing.xs },
});
