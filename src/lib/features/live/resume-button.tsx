import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { useStartAttempt } from '../attempt/use-start-attempt';
import type { LiveAttempt } from './use-live-attempt';

/** Returns to the player, or opens the result once `attempt` is finished. */
export function ResumeButton({
  exam,
  attempt,
}: {
  exam: LiveExam;
  attempt: LiveAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const { startAttempt, isStarting } = useStartAttempt();
  return attempt.isFinished ? (
    <Button
      variant="secondary"
      label={t('live.viewResult')}
      onPress={() => router.push(`/result/${attempt.id}`)}
    />
  ) : (
    <Button
      label={t('live.resume')}
      loading={isStarting}
      onPress={() =>
        void startAttempt({ kind: 'live', refId: exam.id }, { spreadWindowMs: exam.spreadWindowMs })
      }
    />
  );
}
