import type { ReactElement } from 'react';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetLiveExamQuery, type LiveExamDetail } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatDateTime, formatTime } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { Note, TestFormatView, useTestSetup } from '../mocks/test-format-view';
import { ExamCountdown, RegisteredCount } from './live-exam-card';
import { useLiveAttempt, useLivePhase, type LiveAttempt } from './live-phase';
import { LobbyFooter } from './lobby-footer';
import { ReminderBanner } from './reminder-banner';
import { ResumeButton } from './resume-button';

export function LobbyScreen(): ReactElement {
  const { liveExamId } = useLocalSearchParams<{ liveExamId: string }>();
  const language = useLanguage();
  const examQuery = useGetLiveExamQuery(liveExamId);
  return (
    <Screen header={<TopBar title={examQuery.currentData?.title[language]} />}>
      <QueryState query={examQuery} skeletonHeights={[164, 280, 48, 200]}>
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

  if (attempt) {
    return <EnteredView exam={exam} attempt={attempt} />;
  }
  if (phase !== 'upcoming' && phase !== 'open') {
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
        <ScheduleCard exam={exam} />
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
      <LobbyFooter exam={exam} setup={setup} />
    </>
  );
}

function ScheduleCard({ exam }: { exam: LiveExamDetail }): ReactElement {
  const { t } = useTranslation();
  const start = useServerTimeSelector((timeMs) => formatDateTime(t, exam.startsAt, timeMs));
  return (
    <Card>
      <Column align="center">
        <ExamCountdown large exam={exam} />
        <Text variant="small" align="center">
          {t('live.schedule', { start, end: formatTime(t, exam.endsAt) })}
        </Text>
      </Column>
      <Divider />
      <Row wrap justify={exam.isRegistered ? 'space-between' : 'center'}>
        <RegisteredCount exam={exam} />
        {exam.isRegistered && <Badge tone="success" icon="check" label={t('live.youAreIn')} />}
      </Row>
    </Card>
  );
}

function EnteredView({
  exam,
  attempt,
}: {
  exam: LiveExamDetail;
  attempt: LiveAttempt;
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
        <ResumeButton exam={exam} attempt={attempt} />
      </ScreenFooter>
    </>
  );
}
