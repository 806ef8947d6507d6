import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatDateTime, formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { spacing } from '@/src/lib/theme/tokens';
import { formatTestSize } from '../mocks/format-test-size';
import { Countdown } from './countdown';
import { useLiveAttempt, useLivePhase } from './live-phase';
import { RegisterButton } from './register-button';
import { ResumeButton } from './resume-button';

export function openLobby(exam: LiveExam): void {
  router.push(`/live/${exam.id}`);
}

/** An upcoming or running exam, with the user's next action. */
export function LiveExamCard({ exam }: { exam: LiveExam }): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openLobby(exam)} style={styles.summary}>
        <LiveExamSummary exam={exam} />
      </Touchable>
      <Divider inset={spacing.md} />
      <Row wrap justify="space-between" style={styles.footer}>
        <RegisteredCount exam={exam} />
        <CardAction exam={exam} />
      </Row>
    </Card>
  );
}

export function LiveExamSummary({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isUpcoming = useLivePhase(exam) === 'upcoming';
  const startTime = useServerTimeSelector((timeMs) => formatDateTime(t, exam.startsAt, timeMs));
  return (
    <>
      <Row wrap justify="space-between" gap="xs">
        <Row wrap style={styles.shrink}>
          <Badge
            tone={isUpcoming ? 'primary' : 'danger'}
            icon="access-point"
            label={t(isUpcoming ? 'live.badge' : 'live.liveNow')}
          />
          <Text variant="small" color="textMuted">
            {startTime}
          </Text>
        </Row>
        {exam.isRegistered && isUpcoming && <Badge tone="success" label={t('live.registered')} />}
      </Row>
      <Row>
        <Column fill>
          <Text bold>{exam.title[language]}</Text>
          <Text variant="small" color="textMuted">
            {formatTestSize(t, exam)}
          </Text>
        </Column>
        <ExamCountdown exam={exam} />
      </Row>
    </>
  );
}

/** Counts down to the start of `exam`, and then to its end. */
export function ExamCountdown({ exam, large }: { exam: LiveExam; large?: boolean }): ReactElement {
  const { t } = useTranslation();
  return useLivePhase(exam) === 'upcoming' ? (
    <Countdown large={large} label={t('live.startsIn')} endsAt={exam.startsAt} />
  ) : (
    <Countdown large={large} label={t('live.endsIn')} endsAt={exam.endsAt} color="danger" />
  );
}

export function RegisteredCount({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name="account-multiple-outline" size={20} color="textMuted" />
      <Text variant="small" color="textMuted" style={styles.shrink}>
        {exam.registeredCount === 0
          ? t('live.noRegistrations')
          : t('live.registeredCount', { total: formatNumber(exam.registeredCount) })}
      </Text>
    </Row>
  );
}

function CardAction({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  const phase = useLivePhase(exam);
  const attempt = useLiveAttempt(exam);
  if (attempt) {
    return <ResumeButton exam={exam} attempt={attempt} />;
  }
  if (phase === 'open') {
    return <Button label={t('live.join')} onPress={() => openLobby(exam)} />;
  }
  if (phase !== 'upcoming') {
    return <Badge icon="lock-outline" label={t('live.entryClosed')} />;
  }
  return exam.isRegistered ? (
    <Button variant="secondary" label={t('live.openLobby')} onPress={() => openLobby(exam)} />
  ) : (
    <RegisterButton exam={exam} />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  summary: { padding: spacing.md, gap: spacing.sm },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  shrink: { flexShrink: 1 },
});
