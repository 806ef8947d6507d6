import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoredResult } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { useStartAttempt } from '../attempt/use-start-attempt';

export function RetryMistakesButton({ result }: { result: ScoredResult }): ReactElement | null {
  const { t } = useTranslation();
  const { startAttempt, isStarting } = useStartAttempt();
  if (result.wrong === 0) {
    return null;
  }
  return (
    <Button
      fill
      variant="secondary"
      label={t('practice.retryMistakes')}
      loading={isStarting}
      onPress={() => void startAttempt({ kind: 'retry', refId: result.id })}
    />
  );
}
