import type { ReactElement } from 'react';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          illustration="search"
          title={t('shell.notFoundTitle')}
          message={t('shell.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
        />
      </ScreenContent>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          illustration="error"
          title={t('common.errorTitle')}
          message={t('shell.crashMessage')}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
      </ScreenContent>
    </Screen>
  );
}
