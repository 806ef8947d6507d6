import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveExamDetail } from '@/src/lib/api/api';
import { selectIsOnline } from '@/src/lib/api/device-slice';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { ScreenFooter } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { formatTime } from '@/src/lib/i18n/format';
import { useAppSelector } from '@/src/lib/store/hooks';
import { useStartAttempt, type StartOptions } from '../attempt/use-start-attempt';
import type { TestSetup } from '../mocks/test-setup';
import { usePaywall } from '../subscription/use-paywall';
import { Countdown } from './countdown';
import { useLivePhase } from './live-phase';
import { RegisterButton } from './register-button';
import { useAutomaticEntry } from './use-automatic-entry';
import { useFreeExamNotice } from './use-free-exam-notice';

/** Registration and entry, for a user without an attempt at an upcoming or open exam. */
export function LobbyFooter({
  exam,
  setup,
}: {
  exam: LiveExamDetail;
  setup: TestSetup;
}): ReactElement {
  const { t } = useTranslation();
  const isUpcoming = useLivePhase(exam) === 'upcoming';
  const isOnline = useAppSelector(selectIsOnline);
  const { startAttempt, isStarting } = useStartAttempt();
  const { openPaywall } = usePaywall();
  const [isConfirming, setIsConfirming] = useState(false);

  const enterExam = (onError?: StartOptions['onError']): Promise<boolean> =>
    startAttempt(
      { kind: 'live', refId: exam.id, sectionChoices: setup.sectionChoices },
      { language: setup.language, replace: true, spreadWindowMs: exam.spreadWindowMs, onError },
    );
  // A failed start refetches `exam`, so a reschedule or a cancellation ends the retries.
  const isEntering = useAutomaticEntry(exam, async () => {
    let error: unknown;
    await enterExam((startError) => (error = startError));
    return { error };
  });

  return (
    <ScreenFooter>
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('live.offline')} />}
      {isUpcoming && !exam.isRegistered && <RegisterButton exam={exam} />}
      {isUpcoming && exam.isRegistered && isOnline && (
        <Banner
          icon="login"
          message={t('live.stayInLobby', { time: formatTime(t, exam.startsAt) })}
        />
      )}
      {!isUpcoming && (
        <Button
          label={t(isEntering && isOnline ? 'live.entering' : 'live.enter')}
          icon={exam.isLocked ? 'lock-outline' : undefined}
          disabled={!isOnline}
          loading={isOnline && (isEntering || isStarting)}
          onPress={() =>
            exam.isLocked ? openPaywall({ reason: 'quota_exhausted' }) : setIsConfirming(true)
          }
        />
      )}
      {isConfirming && (
        <LateEntryDialog
          exam={exam}
          onConfirm={() => {
            setIsConfirming(false);
            void enterExam();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}

interface LateEntryDialogProps {
  exam: LiveExamDetail;
  onConfirm: () => void;
  onClose: () => void;
}

function LateEntryDialog({ exam, onConfirm, onClose }: LateEntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const freeExamNotice = useFreeExamNotice(exam);
  const hasTimingGroups = exam.format.variants.some(({ timingGroups }) => timingGroups.length > 1);
  const sentences = [t('live.lateEntry.message'), hasTimingGroups && t('live.lateEntry.sections')];
  return (
    <ConfirmationDialog
      visible
      title={t('live.lateEntry.title')}
      confirmLabel={t('live.lateEntry.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Countdown large label={t('live.lateEntry.timeLeft')} endsAt={exam.endsAt} color="danger" />
      <Text color="textMuted">{sentences.filter(Boolean).join(' ')}</Text>
      {freeExamNotice && <Banner icon="ticket-outline" message={freeExamNotice} />}
    </ConfirmationDialog>
  );
}
