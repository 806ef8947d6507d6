import type { ReactElement } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetMockQuery, type MockDetail } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Row } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { LockedNotice } from '../subscription/locked-notice';
import { StartMockButton } from './start-mock-button';
import { TestFormatView, useTestSetup } from './test-format-view';

export function TestIntroScreen(): ReactElement {
  const { mockId } = useLocalSearchParams<{ mockId: string }>();
  const language = useLanguage();
  const mockQuery = useGetMockQuery(mockId);
  return (
    <Screen header={<TopBar title={mockQuery.currentData?.title[language]} />}>
      <QueryState query={mockQuery} skeletonHeights={[280, 48, 200]}>
        {(mock) => <TestIntro mock={mock} />}
      </QueryState>
    </Screen>
  );
}

function TestIntro({ mock }: { mock: MockDetail }): ReactElement {
  const { t } = useTranslation();
  const [setup, setSetup] = useTestSetup();
  const { lastResult } = mock;
  return (
    <>
      <ScreenContent>
        {mock.isLocked && <LockedNotice isFree={mock.isFree} />}
        <TestFormatView format={mock.format} setup={setup} onChangeSetup={setSetup} />
      </ScreenContent>
      <ScreenFooter>
        <Row align="stretch">
          {lastResult && (
            <Button
              fill
              variant="secondary"
              label={t('mocks.lastResult')}
              onPress={() => router.push(`/result/${lastResult.attemptId}`)}
            />
          )}
          <StartMockButton mock={mock} setup={setup} />
        </Row>
      </ScreenFooter>
    </>
  );
}
