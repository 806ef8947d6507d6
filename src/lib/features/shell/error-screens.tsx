import type { ReactElement, ReactNode } from 'react';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { selectSession } from '@/src/lib/api/session-slice';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useAppSelector } from '@/src/lib/store/hooks';
import type { RootState } from '@/src/lib/store/store-types';

/** The router ignores a navigation to a route that the session's guard protects. */
function selectFirstScreenPath(state: RootState): string {
  const session = selectSession(state);
  if (!session) return '/welcome';
  return session.isOnboarded ? '/' : '/onboarding';
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const firstScreenPath = useAppSelector(selectFirstScreenPath);
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          illustration="search"
          title={t('shell.notFoundTitle')}
          message={t('shell.notFoundMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.dismissTo(firstScreenPath) }}
        />
      </ScreenContent>
    </Screen>
  );
}

/** Replaces the whole app after an exception in a layout, when no navigator remains. */
export function CrashScreen({
  retry,
  header,
}: ErrorBoundaryProps & { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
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

/** Replaces only the screen that threw, so that Back leads away from an exception that recurs. */
export function RouteCrashScreen(props: ErrorBoundaryProps): ReactElement {
  return <CrashScreen {...props} header={<TopBar />} />;
}
