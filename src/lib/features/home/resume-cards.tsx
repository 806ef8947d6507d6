import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useListOpenAttemptsQuery, type Attempt } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { Icon, IconTile } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useRemainingMs, useServerTime } from '@/src/lib/hooks/use-server-time';
import { formatTimer, MINUTE_MS } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useFocusedSelector } from '@/src/lib/store/use-focused-selector';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import { selectLocalAttempts } from '../attempt/attempts-slice';
import { formatAttemptTitle } from '../attempt/format-attempt-title';
import { countAnswered, getDeadlineMs } from '../attempt/local-attempt';
import { openPlayer } from '../attempt/use-start-attempt';

const MAX_CARD_COUNT = 3;

interface ResumableAttempt extends Pick<Attempt, 'id' | 'kind' | 'title' | 'level'> {
  answeredCount: number;
  /** Infinity for an untimed attempt. */
  deadlineMs: number;
  isSubmitted: boolean;
}

/** The unfinished attempts on this device and on the server, nearest deadline first. */
export function ResumeCards(): ReactElement {
  const localAttempts = useFocusedSelector(selectLocalAttempts);
  const nowMs = useServerTime(MINUTE_MS);
  const { data, isFetching, isError } = useListOpenAttemptsQuery();
  // A list that is being replaced, or failed to be, can name an attempt that has just finished.
  const serverAttempts = isFetching || isError ? [] : (data?.items ?? []);

  const attempts: ResumableAttempt[] = [
    ...Object.values(localAttempts).map((attempt) => ({
      ...attempt.header,
      answeredCount: countAnswered(attempt),
      deadlineMs: getDeadlineMs(attempt.progress),
      isSubmitted: attempt.progress.submittedAt !== null,
    })),
    ...serverAttempts
      .filter((attempt) => !(attempt.id in localAttempts))
      .map((attempt) => ({
        ...attempt,
        deadlineMs: attempt.deadline ? Date.parse(attempt.deadline) : Infinity,
        isSubmitted: false,
      })),
  ];

  return (
    <>
      {attempts
        // The daily test has its own card until midnight.
        .filter(({ kind, deadlineMs }) => kind !== 'daily' || deadlineMs <= nowMs)
        // Two infinite deadlines differ by NaN.
        .sort((first, second) => first.deadlineMs - second.deadlineMs || 0)
        .slice(0, MAX_CARD_COUNT)
        .map((attempt) => (
          <ResumeCard key={attempt.id} attempt={attempt} />
        ))}
    </>
  );
}

function ResumeCard({ attempt }: { attempt: ResumableAttempt }): ReactElement {
  const { t } = useTranslation();
  const { colors, hasLargeText } = useTheme();
  const language = useLanguage();
  const remainingMs = useRemainingMs(attempt.deadlineMs);
  const isFinished = attempt.isSubmitted || remainingMs === 0;
  const details = [
    t('home.answeredCount', { count: attempt.answeredCount }),
    !isFinished &&
      Number.isFinite(remainingMs) &&
      t('attempt.timeLeft', { time: formatTimer(remainingMs) }),
  ];
  return (
    <Card
      onPress={() => openPlayer(attempt.id)}
      style={[styles.card, { borderColor: colors.primary }]}
    >
      {!hasLargeText && <IconTile name={isFinished ? 'cloud-upload-outline' : 'play'} />}
      <Column fill>
        <Text variant="caption" bold color="primary">
          {t(isFinished ? 'home.waitingToSubmit' : 'attempt.resume')}
        </Text>
        <Text bold>{formatAttemptTitle(t, language, attempt)}</Text>
        <Text variant="small" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
