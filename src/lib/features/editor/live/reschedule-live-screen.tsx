import { useState, type ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useGetEditorLiveExamQuery,
  useGetEditorMockQuery,
  type EditorLiveExam,
} from '@/src/lib/api/api';
import { useRescheduleLiveExamMutation } from '@/src/lib/api/editor-endpoints';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Heading } from '@/src/lib/components/text';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { AuditNote } from '../audit-note';
import { useEditorRequest } from '../use-editor-request';
import { createWindowRequest, type LiveWindow } from './live-window';
import { LiveWindowFields } from './live-window-fields';

const SKELETON_HEIGHTS = [32, 72, 56];

export function RescheduleLiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { liveExamId } = useLocalSearchParams<{ liveExamId: string }>();
  const examQuery = useGetEditorLiveExamQuery(liveExamId);
  return (
    <Screen header={<TopBar title={t('editorLive.reschedule')} />}>
      <QueryState query={examQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(exam) => <RescheduleForm key={exam.updatedAt} exam={exam} />}
      </QueryState>
    </Screen>
  );
}

function RescheduleForm({ exam }: { exam: EditorLiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runRequest = useEditorRequest();
  const mockQuery = useGetEditorMockQuery(exam.mockTestId);
  const [rescheduleLiveExam, rescheduling] = useRescheduleLiveExamMutation();
  const startMs = Date.parse(exam.startsAt);
  const [liveWindow, setLiveWindow] = useState<LiveWindow>({
    startMs,
    durationMs: Date.parse(exam.endsAt) - startMs,
  });

  const saveWindow = async (): Promise<void> => {
    const request = rescheduleLiveExam({
      id: exam.id,
      liveWindowRequest: createWindowRequest(liveWindow),
    });
    if (await runRequest(request, t('editorLive.rescheduled'))) navigateBack();
  };

  return (
    <QueryState query={mockQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {(mock) => (
        <>
          <ScreenContent>
            <Heading>{exam.title[language]}</Heading>
            <LiveWindowFields
              mock={mock}
              value={liveWindow}
              error={rescheduling.error}
              onChange={(nextWindow) => {
                rescheduling.reset();
                setLiveWindow(nextWindow);
              }}
            />
            {exam.registeredCount > 0 && (
              <Banner
                tone="warning"
                icon="bell-outline"
                message={t('editorLive.reminderNote', { count: exam.registeredCount })}
              />
            )}
            <AuditNote record={exam} />
          </ScreenContent>
          <ScreenFooter>
            <Button
              label={t('editor.save')}
              loading={rescheduling.isLoading}
              onPress={() => void saveWindow()}
            />
          </ScreenFooter>
        </>
      )}
    </QueryState>
  );
}
