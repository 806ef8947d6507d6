import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { LiveExam } from '@/src/lib/api/api';
import { Column } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useRemainingMs, useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { DAY_MS, formatTimer, HOUR_MS } from '@/src/lib/i18n/format';
import { useTheme } from '@/src/lib/theme/theme';
import type { ColorName } from '@/src/lib/theme/tokens';
import { useLivePhase } from './live-phase';

/** Formats as a timer, or as "1 day 13 hr" from one day. */
function formatCountdown(t: TFunction, remainingMs: number): string {
  if (remainingMs < DAY_MS) return formatTimer(remainingMs);
  const days = t('live.days', { count: Math.floor(remainingMs / DAY_MS) });
  const hourCount = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  return hourCount === 0 ? days : `${days} ${t('format.hours', { count: hourCount })}`;
}

interface CountdownProps {
  label: string;
  endsAt: string;
  color?: ColorName;
  /** Centres the countdown and shows it at display size. */
  large?: boolean;
  /** For use on a surface in the primary colour. */
  inverse?: boolean;
}

/** The time until `endsAt` on the server's clock, under `label`. */
export function Countdown({
  label,
  endsAt,
  color = 'primary',
  large = false,
  inverse = false,
}: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const compactAlignment = useTheme().hasLargeText ? 'flex-start' : 'flex-end';
  const time = useServerTimeSelector((timeMs) => formatCountdown(t, Date.parse(endsAt) - timeMs));
  return (
    <Column
      accessible
      role="timer"
      aria-label={`${label} ${time}`}
      align={large ? 'center' : compactAlignment}
      style={!large && styles.compact}
    >
      <Text
        variant={large ? 'small' : 'caption'}
        color={inverse ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
      <Text
        variant={large ? 'display' : 'large'}
        bold
        color={inverse ? 'onPrimary' : color}
        maxFontSizeMultiplier={1.5}
      >
        {time}
      </Text>
    </Column>
  );
}

/** Counts down to the start of `exam`, and then to its end. */
export function ExamCountdown({
  exam,
  ...props
}: { exam: LiveExam } & Pick<CountdownProps, 'large' | 'inverse'>): ReactElement {
  const { t } = useTranslation();
  return useLivePhase(exam) === 'upcoming' ? (
    <Countdown {...props} label={t('live.startsIn')} endsAt={exam.startsAt} />
  ) : (
    <Countdown {...props} label={t('live.endsIn')} endsAt={exam.endsAt} color="danger" />
  );
}

/** The time until a score or rank is published. */
export function PublicationCountdown({ publishedAt }: { publishedAt: string }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(Date.parse(publishedAt));
  return (
    <Text role="timer" variant="small" bold color="primary" maxFontSizeMultiplier={1.3}>
      {remainingMs === 0
        ? t('live.pending.due')
        : t('attempt.timeLeft', { time: formatTimer(remainingMs) })}
    </Text>
  );
}

// Hind has proportional digits; a minimum width keeps the adjacent text from reflowing each second.
const styles = StyleSheet.create({ compact: { minWidth: 76 } });
