import type { ReactElement } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetLiveExamQuery, type LiveExamDetail } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { formatTime } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { Note } from '../mocks/note';
import { TestFormatView } from '../mocks/test-format-view';
import { useTestSetup } from '../mocks/test-setup';
import { LockedNotice } from '../subscription/locked-notice';
import { ExamCountdown } from './countdown';
import { isEntryPossible, useLivePhase } from './live-phase';
import { LobbyFooter } from './lobby-footer';
import { LobbyScheduleCard } from './lobby-schedule-card';
import { ReminderBanner } from './reminder-banner';
import { useLiveAttempt, type LiveAttempt } from './use-live-attempt';
import { useLiveEntry, type LiveEntry } from './use-live-entry';

export function LobbyScreen(): ReactElement {
  const { t } = useTranslation();
  const { liveExamId } = useLocalSearchParams<{ liveExamId: string }>();
  const language = useLanguage();
  const examQuery = useGetLiveExamQuery(liveExamId);
  return (
    <Screen header={<TopBar title={examQuery.currentData?.title[language] ?? t('live.title')} />}>
      <QueryState query={examQuery} skeletonHeights={[168, 120, 200, 260]}>
        {(exam) => <Lobby key={exam.id} exam={exam} onRefresh={examQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}

function Lobby({
  exam,
  onRefresh,
}: {
  exam: LiveExamDetail;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const phase = useLivePhase(exam);
  const attempt = useLiveAttempt(exam);
  const [setup, setSetup] = useTestSetup();
  // Entry continues in `EnteredView` when a refetch reveals a start whose response was lost.
  const entry = useLiveEntry(exam, setup);

  if (attempt) {
    return <EnteredView exam={exam} attempt={attempt} entry={entry} />;
  }
  if (!isEntryPossible(phase)) {
    return (
      <ScreenContent onRefresh={onRefresh}>
        <EmptyState
          illustration={phase === 'entryClosed' ? 'locked' : 'timer'}
          title={t(`live.unavailable.${phase}.title`)}
          message={t(`live.unavailable.${phase}.message`, {
            time: formatTime(t, exam.entryClosesAt),
          })}
          action={{ label: t('live.seeAll'), onPress: () => router.dismissTo('/live') }}
        />
      </ScreenContent>
    );
  }
  return (
    <>
      <ScreenContent onRefresh={onRefresh}>
        <LobbyScheduleCard exam={exam} />
        {exam.isLocked && <LockedNotice cause="liveQuota" />}
        {exam.isRegistered && <ReminderBanner exam={exam} />}
        <TestFormatView format={exam.format} setup={setup} onChangeSetup={setSetup}>
          <Note
            icon="account-group-outline"
            text={t('live.rules.deadline', { time: formatTime(t, exam.endsAt) })}
          />
          <Note
            icon="login"
            text={t('live.rules.entry', { time: formatTime(t, exam.entryClosesAt) })}
          />
          <Note
            icon="podium"
            text={t('live.rules.ranking', { time: formatTime(t, exam.rankingAt) })}
          />
        </TestFormatView>
      </ScreenContent>
      <LobbyFooter exam={exam} entry={entry} />
    </>
  );
}

function EnteredView({
  exam,
  attempt,
  entry,
}: {
  exam: LiveExamDetail;
  attempt: LiveAttempt;
  entry: LiveEntry;
}): ReactElement {
  const { t } = useTranslation();
  const status = attempt.isFinished ? 'finished' : 'inProgress';
  return (
    <>
      <ScreenContent>
        <EmptyState
          illustration={attempt.isFinished ? 'success' : 'answerSheet'}
          title={t(`live.entered.${status}.title`)}
          message={t(`live.entered.${status}.message`)}
        >
          {!attempt.isFinished && <ExamCountdown large exam={exam} />}
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        {attempt.isFinished ? (
          <Button
            label={t('live.viewResult')}
            onPress={() => router.replace(`/result/${attempt.id}`)}
          />
        ) : (
          <Button label={t('live.resume')} loading={entry.isStarting} onPress={entry.enterExam} />
        )}
      </ScreenFooter>
    </>
  );
}
