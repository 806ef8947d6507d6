import type { ReactElement } from 'react';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { ListGroup, ListRow, SectionHeader } from '@/src/lib/components/list';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { Skeleton } from '@/src/lib/components/skeleton';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { getErrorMessage, isConnectivityError } from '@/src/lib/i18n/error-message';
import { NonGovernmentNotice } from '../profile/non-government-notice';
import { SubscriptionRow } from '../subscription/subscription-row';
import { DeleteAccountRow } from './delete-account-row';
import { ColorSchemeRow, LanguageRow, TargetExamsRow } from './preference-rows';
import { ProfileRow } from './profile-row';
import { SignOutRow } from './sign-out-row';

/** Rows that need no profile stay usable when it cannot be loaded. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: profile, error, refetch } = useGetProfileQuery();
  const isOffline = isConnectivityError(error);
  return (
    <Screen header={<TopBar title={t('settings.title')} />}>
      <ScreenContent>
        {error && (
          <Banner
            tone="warning"
            icon={isOffline ? 'wifi-off' : undefined}
            message={profile && isOffline ? t('common.offlineCached') : getErrorMessage(t, error)}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        )}
        {!profile && !error && <Skeleton height={130} />}
        {profile && (
          <ListGroup>
            <ProfileRow profile={profile} />
            <SubscriptionRow entitlement={profile.entitlement} />
          </ListGroup>
        )}

        <ListGroup>
          <ListRow
            icon="alert-circle-outline"
            title={t('reports.title')}
            subtitle={t('reports.settingsSubtitle')}
            onPress={() => router.push('/reports')}
          />
          {profile?.isEditor && (
            <ListRow
              icon="pencil-ruler"
              title={t('editor.title')}
              subtitle={t('editor.settingsSubtitle')}
              onPress={() => router.push('/editor')}
            />
          )}
        </ListGroup>

        <SectionHeader title={t('settings.preferences')} />
        <ListGroup>
          {profile && <TargetExamsRow />}
          {profile && <LanguageRow profile={profile} />}
          <ColorSchemeRow />
        </ListGroup>

        <SectionHeader title={t('settings.information')} />
        <ListGroup>
          <ListRow
            icon="web"
            title={t('profile.officialSources')}
            onPress={() => router.push('/sources')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            onPress={() => router.push('/settings/about')}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('settings.data.title')}
            onPress={() => router.push('/settings/data')}
          />
          <ListRow
            icon="text-box-outline"
            title={t('settings.licenses.title')}
            onPress={() => router.push('/settings/licenses')}
          />
        </ListGroup>
        <NonGovernmentNotice />

        <SectionHeader title={t('settings.account')} />
        <ListGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
        <Text variant="small" color="textMuted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
