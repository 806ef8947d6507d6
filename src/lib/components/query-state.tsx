import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage, isConnectivityError } from '../i18n/error-message';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { ScreenContent } from './screen';
import { SkeletonList } from './skeleton';
import { navigateBack } from './top-bar';

const DEFAULT_SKELETON_HEIGHTS = [120, 72, 72, 72];

/** The fields of an RTK Query hook result that `QueryState` reads. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Heights of the skeleton blocks, approximating the loaded layout. */
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/**
 * Renders the body of a `Screen` from a query: a skeleton, an error with retry, or `children`.
 * Cached data stays visible under a banner when its refresh fails.
 */
export function QueryState<Data>({
  query,
  skeletonHeights = DEFAULT_SKELETON_HEIGHTS,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = query;

  if (currentData === undefined) {
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      <SkeletonList heights={skeletonHeights} />
    );
  }
  const isOffline = isConnectivityError(error);
  return (
    <>
      {error !== undefined && (
        <Banner
          inset
          tone="warning"
          icon={isOffline ? 'wifi-off' : undefined}
          message={t(isOffline ? 'common.offlineCached' : 'common.refreshFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {children(currentData)}
    </>
  );
}

export function ErrorState({
  error,
  isRetrying,
  onRetry,
}: {
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  if (getErrorCode(error) === 'not_found') {
    return (
      <ScreenContent>
        <EmptyState
          illustration="search"
          title={t('errors.not_found')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      </ScreenContent>
    );
  }
  const isOffline = isConnectivityError(error);
  return (
    <ScreenContent>
      <EmptyState
        illustration={isOffline ? 'offline' : 'error'}
        title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
        message={getErrorMessage(t, error)}
        action={{ label: t('common.retry'), loading: isRetrying, onPress: () => void onRetry() }}
      />
    </ScreenContent>
  );
}
