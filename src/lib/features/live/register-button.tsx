import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegisterForLiveExamMutation, type LiveExam } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { playHaptic } from '@/src/lib/components/haptics';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { formatTime } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useServerClock } from '@/src/lib/services/server-clock';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { usePaywall } from '../subscription/use-paywall';
import { enableReminder, getReminderTimeMs } from './reminders';
import { useFreeExamNotice } from './use-free-exam-notice';

/** Registers for an upcoming exam, and asks first when that uses a free live exam. */
export function RegisterButton({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const serverClock = useServerClock();
  const showSnackbar = useSnackbar();
  const { openPaywall, openPaywallForError } = usePaywall();
  const freeExamNotice = useFreeExamNotice(exam);
  const [registerForLiveExam, { isLoading }] = useRegisterForLiveExamMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const submitRegistration = async (): Promise<void> => {
    setIsConfirming(false);
    const { data: registeredExam, error } = await registerForLiveExam(exam.id);
    if (!registeredExam) {
      if (!openPaywallForError(error, () => void submitRegistration())) {
        showSnackbar({ message: getErrorMessage(t, error) });
      }
      return;
    }
    playHaptic('success');
    const isPermitted = await dispatch(enableReminder(registeredExam));
    const hasReminder = isPermitted && getReminderTimeMs(registeredExam) > serverClock.getTimeMs();
    showSnackbar({
      message: hasReminder
        ? t('live.registeredWithReminder')
        : t('live.registeredWithoutReminder', { time: formatTime(t, registeredExam.startsAt) }),
    });
  };

  const handlePress = (): void => {
    if (exam.isLocked) {
      openPaywall({ reason: 'quota_exhausted', onSubscribed: () => void submitRegistration() });
    } else if (exam.usesFreeQuota) {
      setIsConfirming(true);
    } else {
      void submitRegistration();
    }
  };

  return (
    <>
      <Button
        label={t('live.register')}
        aria-label={t('live.registerFor', { title: exam.title[language] })}
        icon={exam.isLocked ? 'lock-outline' : undefined}
        loading={isLoading}
        onPress={handlePress}
      />
      <ConfirmationDialog
        visible={isConfirming}
        title={t('live.useFreeExamTitle')}
        message={freeExamNotice}
        confirmLabel={t('live.register')}
        onConfirm={() => void submitRegistration()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
