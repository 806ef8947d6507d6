import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Divider, Row } from '@/src/lib/components/layout';
import { Touchable } from '@/src/lib/components/touchable';
import { spacing } from '@/src/lib/theme/tokens';
import { LiveExamSummary } from './live-exam-summary';
import { useLivePhase } from './live-phase';
import { RegisterButton } from './register-button';
import { RegisteredCount } from './registered-count';
import { ResumeButton } from './resume-button';
import { useLiveAttempt } from './use-live-attempt';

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
});
