import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery, type MockDetail } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { useStartAttempt } from '../attempt/use-start-attempt';
import type { TestSetup } from './test-format-view';

/** Starts or resumes the mock, and asks first when that uses a free mock. */
export function StartMockButton({
  mock,
  setup,
}: {
  mock: MockDetail;
  setup: TestSetup;
}): ReactElement {
  const { t } = useTranslation();
  const { data: profile } = useGetProfileQuery();
  const { startAttempt, isStarting } = useStartAttempt();
  const [isConfirming, setIsConfirming] = useState(false);
  const isResuming = mock.openAttemptId !== null;
  const needsConfirmation = mock.usesFreeQuota && !mock.isLocked && !isResuming;

  const start = (): void => {
    setIsConfirming(false);
    void startAttempt(
      { kind: 'mock', refId: mock.id, sectionChoices: setup.sectionChoices },
      { language: setup.language, replace: true },
    );
  };

  const startLabel = t(mock.lastResult ? 'mocks.retake' : 'mocks.start');
  return (
    <>
      <Button
        fill
        label={isResuming ? t('attempt.resume') : startLabel}
        icon={mock.isLocked && !isResuming ? 'lock-outline' : undefined}
        loading={isStarting}
        onPress={needsConfirmation ? () => setIsConfirming(true) : start}
      />
      <ConfirmationDialog
        visible={isConfirming}
        title={t('mocks.useFreeMockTitle')}
        message={
          profile &&
          t('mocks.useFreeMockMessage', { count: profile.freeMockLimit - profile.freeMocksUsed })
        }
        confirmLabel={t('mocks.startNow')}
        onConfirm={start}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
