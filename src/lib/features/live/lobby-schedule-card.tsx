import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Card } from '@/src/lib/components/card';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatDateTime, formatTime } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import { ExamCountdown } from './countdown';
import { RegisteredCount } from './registered-count';

export function LobbyScheduleCard({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startTime = useServerTimeSelector((timeMs) => formatDateTime(t, exam.startsAt, timeMs));
  return (
    <Card style={styles.card}>
      <Column align="center" style={[styles.schedule, { backgroundColor: colors.primary }]}>
        <ExamCountdown large inverse exam={exam} />
        <Text variant="small" color="onPrimary" align="center">
          {t('live.schedule', { start: startTime, end: formatTime(t, exam.endsAt) })}
        </Text>
      </Column>
      <Row wrap justify={exam.isRegistered ? 'space-between' : 'center'} style={styles.footer}>
        <RegisteredCount exam={exam} />
        {exam.isRegistered && <Badge tone="success" icon="check" label={t('live.youAreIn')} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  schedule: { padding: spacing.lg },
  footer: { padding: spacing.md },
});
