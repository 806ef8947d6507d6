import { useState, type ReactElement } from 'react';
import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useGetEditorMockQuery,
  useListEditorMocksQuery,
  useScheduleLiveExamMutation,
  type EditorMockSummary,
} from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { SelectField } from '@/src/lib/components/select-field';
import { TopBar } from '@/src/lib/components/top-bar';
import { useServerClock } from '@/src/lib/services/server-clock';
import { DAY_MS, getIstDayStartMs, HOUR_MS } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useEditorRequest } from '../use-editor-request';
import { createWindowRequest, type LiveWindow } from './live-window';
import { LiveWindowFields } from './live-window-fields';

/** 7:00 pm IST tomorrow, counted from the start of today. */
const DEFAULT_START_OFFSET_MS = DAY_MS + 19 * HOUR_MS;

export function ScheduleLiveScreen(): ReactElement {
  const { t } = useTranslation();
  const mocksQuery = useListEditorMocksQuery(undefined);
  return (
    <Screen header={<TopBar title={t('editorLive.schedule')} />}>
      <QueryState query={mocksQuery} skeletonHeights={[72, 72, 56]}>
        {({ items }) => <ScheduleForm mocks={items} />}
      </QueryState>
    </Screen>
  );
}

function ScheduleForm({ mocks }: { mocks: EditorMockSummary[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const serverClock = useServerClock();
  const runRequest = useEditorRequest();
  const [mockId, setMockId] = useState(useLocalSearchParams<{ mockId?: string }>().mockId);
  const [liveWindow, setLiveWindow] = useState<LiveWindow>(() => ({
    startMs: getIstDayStartMs(serverClock.getTimeMs()) + DEFAULT_START_OFFSET_MS,
  }));
  const [isConfirming, setIsConfirming] = useState(false);
  const [scheduleLiveExam, scheduling] = useScheduleLiveExamMutation();
  const mockQuery = useGetEditorMockQuery(mockId ?? skipToken);
  const mock = mockQuery.currentData;
  const exposedCount = mock?.exposedQuestionCount ?? 0;

  const choices = mocks
    .filter(({ id, fitsPattern, liveExamId }) => id === mockId || (fitsPattern && !liveExamId))
    .sort((first, second) => Number(second.isReserved) - Number(first.isReserved))
    .map(({ id, title, isReserved, status }) => ({
      value: id,
      label: title[language],
      description: t(isReserved ? 'editorMocks.reserved' : `editorMocks.status.${status}`),
    }));

  const changeWindow = (nextWindow: LiveWindow): void => {
    scheduling.reset();
    setLiveWindow(nextWindow);
  };

  const scheduleMock = async (): Promise<void> => {
    if (!mock) return;
    setIsConfirming(false);
    const request = scheduleLiveExam({
      ...createWindowRequest(liveWindow),
      mockTestId: mock.id,
      confirmedExposedCount: exposedCount,
    });
    if (await runRequest(request, t('editorLive.scheduled'))) router.dismissTo('/editor/live');
  };

  // Also reached when the server scheduled the exam and its response was lost.
  if (mock?.liveExamId) {
    return (
      <ScreenContent>
        <EmptyState
          illustration="success"
          title={mock.title[language]}
          message={t('editorLive.alreadyScheduled')}
          action={{
            label: t('editorLive.openList'),
            onPress: () => router.dismissTo('/editor/live'),
          }}
        />
      </ScreenContent>
    );
  }
  if (choices.length === 0) {
    return (
      <ScreenContent>
        <EmptyState
          illustration="answerSheet"
          title={t('editorLive.noMocks')}
          message={t('editorLive.noMocksMessage')}
          action={{
            label: t('editorMocks.create'),
            onPress: () => router.replace('/editor/mocks/new'),
          }}
        />
      </ScreenContent>
    );
  }
  return (
    <>
      <ScreenContent>
        <SelectField
          label={t('editorLive.mock')}
          placeholder={t('editor.choose')}
          choices={choices}
          value={mockId}
          onChange={(id) => {
            setMockId(id);
            changeWindow({ startMs: liveWindow.startMs });
          }}
        />
        {mockId === undefined ? (
          <Banner message={t('editorLive.mockHint')} />
        ) : (
          <QueryState query={mockQuery} skeletonHeights={[72, 56]}>
            {(loadedMock) => (
              <LiveWindowFields
                mock={loadedMock}
                value={liveWindow}
                error={scheduling.error}
                onChange={changeWindow}
              />
            )}
          </QueryState>
        )}
        {exposedCount > 0 && (
          <Banner tone="warning" message={t('editorLive.exposed', { count: exposedCount })} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('editorLive.confirmSchedule')}
          disabled={!mock}
          loading={scheduling.isLoading}
          onPress={() => (exposedCount > 0 ? setIsConfirming(true) : void scheduleMock())}
        />
      </ScreenFooter>
      <ConfirmationDialog
        visible={isConfirming}
        title={t('editorLive.exposedTitle')}
        message={`${t('editorLive.exposed', { count: exposedCount })} ${t('editorLive.exposedEffect')}`}
        confirmLabel={t('editorLive.scheduleAnyway')}
        onConfirm={() => void scheduleMock()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
