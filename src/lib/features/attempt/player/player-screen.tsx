import { useEffect, useState, type ReactElement } from 'react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useGetPaperQuery } from '@/src/lib/api/api';
import { selectIsForeground } from '@/src/lib/api/device-slice';
import { ErrorState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { SkeletonList } from '@/src/lib/components/skeleton';
import { TopBar } from '@/src/lib/components/top-bar';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { attemptOpened, selectAttemptHeader, selectAttemptProgress } from '../attempts-slice';
import { getOpenGroupIndex } from '../local-attempt';
import { fetchAttempt } from '../sync-attempt';
import { Player } from './player';

const SKELETON_HEIGHTS = [36, 96, 52, 52, 52, 52];

/** Loads the attempt and its paper, from the device when possible, and leaves when it finishes. */
export function PlayerScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const header = useAppSelector((state) => selectAttemptHeader(state, attemptId));
  const progress = useAppSelector((state) => selectAttemptProgress(state, attemptId));
  const openGroupIndex = useServerTimeSelector(
    (timeMs) => progress && getOpenGroupIndex(progress, timeMs),
  );
  const paperQuery = useGetPaperQuery(attemptId, { refetchOnFocus: false });
  const isForeground = useAppSelector(selectIsForeground);
  const [loadError, setLoadError] = useState<unknown>();
  const [retryCount, setRetryCount] = useState(0);
  const [wasLoaded, setWasLoaded] = useState(false);
  if (header && !wasLoaded) {
    setWasLoaded(true);
  }

  // The server's copy has the answers from before a reinstall, or from another device.
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    let isMounted = true;
    dispatch(fetchAttempt(attemptId)).then((attempt) => {
      if (isMounted)
        dispatch(attemptOpened({ attempt, options: { language, finalSyncDelayMs: 0 } }));
    }, setLoadError);
    return () => {
      isMounted = false;
    };
  }, [attemptId, dispatch, isForeground, language, retryCount]);

  // The sync loop removes an attempt from the device once it is finished.
  if (openGroupIndex === null || (wasLoaded && !header)) {
    return <Redirect href={`/result/${attemptId}`} />;
  }
  if (header && progress && openGroupIndex !== undefined && paperQuery.currentData) {
    return (
      <Player
        header={header}
        progress={progress}
        paper={paperQuery.currentData}
        openGroupIndex={openGroupIndex}
      />
    );
  }

  const error = (header ? undefined : loadError) ?? paperQuery.error;
  const retry = (): void => {
    setLoadError(undefined);
    setRetryCount(retryCount + 1);
    void paperQuery.refetch();
  };
  return (
    <Screen header={<TopBar title={header?.title[language]} />}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <SkeletonList heights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
