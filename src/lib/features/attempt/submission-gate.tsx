import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { reloginPromptToggled, selectIsSessionExpired } from '@/src/lib/api/session-slice';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { selectIsSyncBlocked } from './attempt-banners';
import { selectLocalAttempt } from './attempts-slice';
import { isAttemptFinished, type LocalAttempt } from './local-attempt';
import { syncRequested } from './sync-loop';

/**
 * Renders `children` once the device has nothing left to send for the attempt. A result requested
 * earlier could miss answers, and serving the solutions makes the server refuse late ones.
 */
export function SubmissionGate({
  attemptId,
  children,
}: PropsWithChildren<{ attemptId: string }>): ReactNode {
  const attempt = useAppSelector((state) => selectLocalAttempt(state, attemptId));
  return attempt ? <PendingSubmission attempt={attempt} /> : children;
}

function PendingSubmission({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const isSyncBlocked = useAppSelector(selectIsSyncBlocked);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isFinished = useServerTimeSelector((timeMs) => isAttemptFinished(attempt.progress, timeMs));

  useEffect(() => {
    dispatch(syncRequested());
  }, [dispatch]);

  if (!isFinished) {
    return <Redirect href={`/attempt/${attempt.header.id}`} />;
  }
  const action = isSessionExpired
    ? { label: t('auth.signIn'), onPress: () => dispatch(reloginPromptToggled(true)) }
    : { label: t('common.retry'), onPress: () => dispatch(syncRequested()) };
  const waitingMessageKey =
    attempt.header.kind === 'live' ? 'attempt.waitingLiveMessage' : 'attempt.waitingMessage';

  return (
    <Screen header={<TopBar title={attempt.header.title[language]} />}>
      <ScreenContent>
        {isSyncBlocked ? (
          <EmptyState
            illustration="offline"
            title={t(isSessionExpired ? 'auth.reloginTitle' : 'attempt.waitingTitle')}
            message={t(waitingMessageKey)}
            action={action}
          />
        ) : (
          <EmptyState
            illustration="timer"
            title={t(attempt.progress.submittedAt ? 'attempt.submitting' : 'attempt.timeUp')}
            message={t('attempt.submittingMessage')}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
