import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Badge } from '@/src/lib/components/badge';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { formatDateTime } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { formatTestSize } from '../mocks/format-test-size';
import { ExamCountdown } from './countdown';
import { useLivePhase } from './live-phase';

/** The start time, title and countdown of an upcoming or running exam. */
export function LiveExamSummary({ exam }: { exam: LiveExam }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hasLargeText } = useTheme();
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
      <Row wrap={hasLargeText}>
        <Column fill={!hasLargeText} style={hasLargeText && styles.fullWidth}>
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

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, fullWidth: { width: '100%' } });
