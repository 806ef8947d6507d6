import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery, type MockDetail } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { useStartAttempt } from '../attempt/use-start-attempt';
import type { TestSetup } from './test-setup';

/** Starts a new attempt of the mock, and asks first when that uses a free mock. */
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
  const needsConfirmation = mock.usesFreeQuota && !mock.isLocked;

  const startMock = (): void => {
    setIsConfirming(false);
    void startAttempt(
      { kind: 'mock', refId: mock.id, sectionChoices: setup.sectionChoices },
      { language: setup.language, replace: true },
    );
  };

  return (
    <>
      <Button
        fill
        label={t(mock.lastResult ? 'mocks.retake' : 'mocks.start')}
        icon={mock.isLocked ? 'lock-outline' : undefined}
        loading={isStarting}
        onPress={needsConfirmation ? () => setIsConfirming(true) : startMock}
      />
      <ConfirmationDialog
        visible={isConfirming}
        title={t('mocks.useFreeMockTitle')}
        message={
          profile &&
          t('mocks.useFreeMockMessage', { count: profile.freeMockLimit - profile.freeMocksUsed })
        }
        confirmLabel={t('mocks.startNow')}
        onConfirm={startMock}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
