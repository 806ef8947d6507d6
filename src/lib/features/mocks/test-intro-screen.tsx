import type { ReactElement } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetMockQuery, type MockDetail } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { ButtonRow } from '@/src/lib/components/button-row';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { openPlayer } from '../attempt/use-start-attempt';
import { LockedNotice } from '../subscription/locked-notice';
import { StartMockButton } from './start-mock-button';
import { TestFormatView } from './test-format-view';
import { useTestSetup } from './test-setup';
import { useOpenAttemptId } from './use-open-attempt-id';

export function TestIntroScreen(): ReactElement {
  const { t } = useTranslation();
  const { mockId } = useLocalSearchParams<{ mockId: string }>();
  const language = useLanguage();
  const mockQuery = useGetMockQuery(mockId);
  return (
    <Screen header={<TopBar title={mockQuery.currentData?.title[language] ?? t('mocks.title')} />}>
      <QueryState query={mockQuery} skeletonHeights={[120, 200, 260]}>
        {(mock) => <TestIntro mock={mock} />}
      </QueryState>
    </Screen>
  );
}

function TestIntro({ mock }: { mock: MockDetail }): ReactElement {
  const { t } = useTranslation();
  const [setup, setSetup] = useTestSetup();
  const openAttemptId = useOpenAttemptId(mock);
  const { lastResult } = mock;

  // Resuming opens the attempt by id. A start request would use quota if the attempt had expired.
  if (openAttemptId) {
    return (
      <>
        <ScreenContent>
          <Banner icon="timer-outline" message={t('mocks.resumeNotice')} />
          <TestFormatView format={mock.format} setup={setup} onChangeSetup={undefined} />
        </ScreenContent>
        <ScreenFooter>
          <Button label={t('attempt.resume')} onPress={() => openPlayer(openAttemptId, true)} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <>
      <ScreenContent>
        {mock.isLocked && <LockedNotice cause={mock.isFree ? 'mockQuota' : 'subscribersOnly'} />}
        <TestFormatView format={mock.format} setup={setup} onChangeSetup={setSetup} />
      </ScreenContent>
      <ScreenFooter>
        <ButtonRow>
          {lastResult && (
            <Button
              fill
              variant="secondary"
              label={t('mocks.lastResult')}
              onPress={() => router.push(`/result/${lastResult.attemptId}`)}
            />
          )}
          <StartMockButton mock={mock} setup={setup} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
