import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { selectIsForeground } from '@/src/lib/api/device-slice';
import { Banner } from '@/src/lib/components/banner';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatTime } from '@/src/lib/i18n/format';
import { useServices } from '@/src/lib/services/services';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { enableReminder, getReminderTimeMs } from './reminders';

/** Until its time, states whether the reminder of a registered exam will be delivered. */
export function ReminderBanner({ exam }: { exam: LiveExam }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [isPermitted, setIsPermitted] = useState<boolean>();
  const reminderTimeMs = getReminderTimeMs(exam);
  const isPast = useServerTimeSelector((timeMs) => timeMs >= reminderTimeMs);

  // The system prompt and the system settings both take the app out of the foreground.
  useEffect(() => {
    reminders.getPermission().then(
      (permission) => setIsPermitted(permission === 'granted'),
      () => setIsPermitted(undefined),
    );
  }, [isForeground, reminders]);

  if (isPast || isPermitted === undefined) {
    return null;
  }
  return isPermitted ? (
    <Banner
      tone="success"
      icon="bell-check-outline"
      message={t('live.reminder.set', { time: formatTime(t, reminderTimeMs) })}
    />
  ) : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('live.reminder.off')}
      action={{
        label: t('live.reminder.turnOn'),
        onPress: () => void dispatch(enableReminder(exam, true)).then(setIsPermitted),
      }}
    />
  );
}
