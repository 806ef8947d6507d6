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
import { usePaywall } from '../subscription/use-paywall';
import { Countdown } from './countdown';
import { useLivePhase } from './live-phase';
import { RegisterButton } from './register-button';
import { useFreeExamNotice } from './use-free-exam-notice';
import type { LiveEntry } from './use-live-entry';

/** Registration and entry, for a user without an attempt at an upcoming or open exam. */
export function LobbyFooter({
  exam,
  entry: { enterExam, isStarting, isEnteringAutomatically },
}: {
  exam: LiveExamDetail;
  entry: LiveEntry;
}): ReactElement {
  const { t } = useTranslation();
  const isUpcoming = useLivePhase(exam) === 'upcoming';
  const isOnline = useAppSelector(selectIsOnline);
  const { openPaywall } = usePaywall();
  const [isConfirming, setIsConfirming] = useState(false);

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
          label={t(isEnteringAutomatically && isOnline ? 'live.entering' : 'live.enter')}
          icon={exam.isLocked ? 'lock-outline' : undefined}
          disabled={!isOnline}
          loading={isOnline && (isEnteringAutomatically || isStarting)}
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
            enterExam();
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
