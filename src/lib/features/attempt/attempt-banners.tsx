import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectHasStorageFailure, selectIsOnline } from '@/src/lib/api/device-slice';
import { reloginPromptToggled, selectIsSessionExpired } from '@/src/lib/api/session-slice';
import { Banner } from '@/src/lib/components/banner';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import type { RootState } from '@/src/lib/store/store-types';
import { selectDiscardedCount, selectHasSyncFailure } from './attempts-slice';

export function selectIsSyncBlocked(state: RootState): boolean {
  return !selectIsOnline(state) || selectHasSyncFailure(state) || selectIsSessionExpired(state);
}

/** Names the most serious reason why answers are not being saved, if there is one. */
export function SyncProblemBanner({ isLive }: { isLive: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasStorageFailure = useAppSelector(selectHasStorageFailure);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isSyncBlocked = useAppSelector(selectIsSyncBlocked);

  if (hasStorageFailure) {
    return <Banner inset tone="danger" message={t('attempt.storageFull')} />;
  }
  if (isSessionExpired) {
    const action = { label: t('auth.signIn'), onPress: () => dispatch(reloginPromptToggled(true)) };
    return <Banner inset tone="warning" message={t('attempt.signedOut')} action={action} />;
  }
  return isSyncBlocked ? (
    <Banner
      inset
      tone="warning"
      icon="wifi-off"
      message={t(isLive ? 'live.offlineInExam' : 'attempt.offline')}
    />
  ) : null;
}

export function DiscardedAnswersBanner({ attemptId }: { attemptId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectDiscardedCount(state, attemptId));
  return count > 0 ? (
    <Banner inset tone="warning" message={t('attempt.discarded', { count })} />
  ) : null;
}
